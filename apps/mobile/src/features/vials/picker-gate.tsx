import type { Plan, Product } from '@yttria/dosimetry';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { VialOrder } from '../../store/cases/order-schema';
import type { Draft } from '../../store/draft/draft-schema';
import { selectDraft, selectPlan } from '../../store/draft/draft-selectors';
import { useAppSelector } from '../../store/hooks';
import { PRODUCT_LABELS } from '../shared/format-labels';
import { UnavailableScreen } from '../shared/unavailable-screen';

export interface PickerProps {
  plan: Plan;
  draft: Draft;
  /** The order that the picker starts from: the attached one, or the cleared one when re-checking. */
  initialOrder: VialOrder | null;
  isRecheck: boolean;
}

/** Renders `Picker` only while the draft has a plan for `product`. */
export function PickerGate({
  product,
  Picker,
}: {
  product: Product;
  Picker: ComponentType<PickerProps>;
}): ReactNode {
  const { order } = useLocalSearchParams<{ order?: 'previous' }>();
  const draft = useAppSelector(selectDraft);
  const plan = useAppSelector(selectPlan);
  if (plan === null || draft.product !== product) {
    return (
      <UnavailableScreen
        headerTitle={`${PRODUCT_LABELS[product]} vials`}
        title={`No ${product} plan yet`}
        message={`Choose ${PRODUCT_LABELS[product]} in Calculate and complete every territory first.`}
      />
    );
  }

  const isRecheck = order === 'previous';
  const initialOrder = isRecheck ? draft.previousVialOrder : draft.vialOrder;
  return (
    <Picker key={draft.id} plan={plan} draft={draft} initialOrder={initialOrder} isRecheck={isRecheck} />
  );
}

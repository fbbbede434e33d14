import { formatDose } from '@yttria/dosimetry';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  selectDraft,
  selectProduct,
  selectOpenCase,
  selectOrderResult,
} from '../../store/draft/draft-selectors';
import { useAppSelector } from '../../store/hooks';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Tile } from '../../ui/tile';
import { formatBothUnits } from '../shared/format-labels';
import { OrderRows } from '../shared/order-rows';
import { useRequirePlan } from './use-require-plan';

function PreviousOrderRow(): ReactNode {
  const requirePlan = useRequirePlan();
  const product = useAppSelector(selectProduct);
  const hasPreviousOrder = useAppSelector(
    (state) => selectDraft(state).previousVialOrder?.product === product,
  );

  return (
    hasPreviousOrder && (
      <ListCard>
        <ListRow
          leading={<Tile content="refresh" />}
          title="Re-check previous vials"
          subtitle="See what they give with the new values"
          onPress={() => requirePlan(() => router.navigate(`/vials/${product}?order=previous`))}
        />
      </ListCard>
    )
  );
}

export function OrderSection(): ReactNode {
  const order = useAppSelector(selectOrderResult);
  const isNewCase = useAppSelector((state) => selectOpenCase(state) === undefined);
  if (order === null) {
    return <PreviousOrderRow />;
  }

  return (
    <Section
      title="Vial order"
      detail={isNewCase ? 'Unsaved changes' : undefined}
      footnote={`In total ${formatBothUnits(order.totalActivityGBq)} · lung ${formatDose(order.lungDoseGy)}`}
    >
      <ListCard>
        <OrderRows order={order} />
      </ListCard>
    </Section>
  );
}

import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import {
  selectDraft,
  selectProduct,
  selectOrderResult,
  selectPlan,
  selectWarnings,
} from '../../store/draft/draft-selectors';
import { changeCaseInputs } from '../../store/draft/draft-slice';
import { useAppSelector } from '../../store/hooks';
import { Anchor } from '../../ui/anchor';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { Logo } from '../../ui/logo';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { PRODUCT_LABELS } from '../shared/format-labels';
import { listCaseGroups } from '../shared/step-groups';
import { StorageNotice } from '../shared/storage-notice';
import { StepGroupList, WorkingCard } from '../shared/working-card';
import { DiscardButton } from './discard-button';
import { DraftWarnings } from './draft-warnings';
import { LabelField } from './label-field';
import { OpenCaseCard } from './open-case-card';
import { OrderSection } from './order-section';
import { TerritoryList } from './territory-list';
import { TotalCard } from './total-card';
import { TreatmentFields } from './treatment-fields';
import { useChangeInput } from './use-change-input';
import { useRequirePlan } from './use-require-plan';
import { useSaveDraft } from './use-save-draft';

const PRODUCT_OPTIONS = [
  { value: 'glass', label: PRODUCT_LABELS.glass },
  { value: 'resin', label: PRODUCT_LABELS.resin },
] as const;

function ProductControl(): ReactNode {
  const changeInput = useChangeInput();
  return (
    <SegmentedControl
      accessibleName="Product"
      options={PRODUCT_OPTIONS}
      value={useAppSelector(selectProduct)}
      onChange={(product) => changeInput(changeCaseInputs({ product }))}
    />
  );
}

function DraftWorking(): ReactNode {
  const plan = useAppSelector(selectPlan);
  const order = useAppSelector(selectOrderResult);
  const warnings = useAppSelector(selectWarnings);
  return (
    plan && (
      <WorkingCard>
        <StepGroupList groups={listCaseGroups({ plan, order, check: null, warnings })} />
      </WorkingCard>
    )
  );
}

function DraftActions({ onSave }: { onSave: () => void }): ReactNode {
  const requirePlan = useRequirePlan();
  const product = useAppSelector(selectProduct);
  const buttonState = useAppSelector((state) => (selectPlan(state) ? 'enabled' : 'dimmed'));
  return (
    <View className="flex-row gap-2.5 px-margin py-2.5">
      <Anchor name="saveButton" className="flex-[3]">
        <Button label="Save" variant="secondary" state={buttonState} onPress={onSave} />
      </Anchor>
      <Anchor name="vialsButton" className="flex-[5]">
        <Button
          label="Vials"
          icon="vial"
          state={buttonState}
          onPress={() => requirePlan(() => router.navigate(`/vials/${product}`))}
        />
      </Anchor>
    </View>
  );
}

function DraftEditor(): ReactNode {
  const labelRef = useRef<TextInput>(null);
  const [isLabelRequired, setIsLabelRequired] = useState(false);
  const saveDraft = useSaveDraft(() => {
    setIsLabelRequired(true);
    labelRef.current?.focus();
  });

  return (
    <Screen
      header={
        <Header
          title="Yttria"
          leading={<Logo size="header" color="primary" />}
          trailing={<DiscardButton />}
        />
      }
      footer={<DraftActions onSave={() => saveDraft('offer')} />}
    >
      <StorageNotice />
      <OpenCaseCard onSave={saveDraft} />
      <Anchor name="total">
        <TotalCard />
      </Anchor>
      <DraftWarnings />
      <OrderSection />
      <Anchor name="product">
        <ProductControl />
      </Anchor>
      <Anchor name="territories">
        <TerritoryList />
      </Anchor>
      <Card>
        <TreatmentFields />
        <LabelField inputRef={labelRef} isRequired={isLabelRequired} />
      </Card>
      <DraftWorking />
    </Screen>
  );
}

export function CalculateScreen(): ReactNode {
  // The key resets the scroll position and the label's error when another case is opened.
  return <DraftEditor key={useAppSelector((state) => selectDraft(state).id)} />;
}

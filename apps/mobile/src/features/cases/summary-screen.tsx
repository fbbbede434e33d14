import {
  evaluateCase,
  formatActivity,
  formatDate,
  formatDose,
  formatTime,
  formatTimeZone,
  hasDangerWarning,
  type CaseResult,
} from '@yttria/dosimetry';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Case } from '../../store/cases/case-schema';
import { selectDraft, selectHasUnsavedChanges } from '../../store/draft/draft-selectors';
import { useAppSelector } from '../../store/hooks';
import { Anchor } from '../../ui/anchor';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Footer } from '../../ui/footer';
import { Header } from '../../ui/header';
import { ResultCard } from '../../ui/result-card';
import { Screen } from '../../ui/screen';
import { TextButton } from '../../ui/text-button';
import { ExportButton } from '../report/export-button';
import { formatActivityResult, joinParts, PRODUCT_LABELS } from '../shared/format-labels';
import { goBack, goToTab } from '../shared/navigation';
import { listCaseGroups } from '../shared/step-groups';
import { TreatmentWindowCard } from '../shared/treatment-window-card';
import { useCaseClock } from '../shared/use-case-clock';
import { WarningList } from '../shared/warning-list';
import { StepGroupList, WorkingCard } from '../shared/working-card';
import { CaseGate } from './case-gate';
import { CheckSummary, OrderSummary, PlanSummary } from './summary-sections';
import { useCaseActions } from './use-case-actions';

function listResultDetails({ plan, order }: CaseResult): { label: string; value: string }[] {
  const plannedLung = { label: 'Lung, planned', value: formatDose(plan.lungDoseGy) };
  return order
    ? [
        { label: 'Vials give', value: formatActivity(order.totalActivityGBq) },
        plannedLung,
        { label: 'Lung, vials', value: formatDose(order.lungDoseGy) },
      ]
    : [plannedLung];
}

function Summary({ savedCase }: { savedCase: Case }): ReactNode {
  const { label, product, treatmentAt, timeZone } = savedCase;
  const actions = useCaseActions();
  const { use24h, zoneNote } = useCaseClock(timeZone);
  const isBeingEdited = useAppSelector(
    (state) => selectDraft(state).id === savedCase.id && selectHasUnsavedChanges(state),
  );
  const result = useMemo(() => evaluateCase(savedCase), [savedCase]);
  const { plan, order, check, warnings } = result;

  async function deleteCase(): Promise<void> {
    if (await actions.confirmAndDeleteCase(savedCase)) {
      goToTab('/cases');
    }
  }

  return (
    <Screen
      header={
        <Header
          title={label}
          onBack={goBack}
          trailing={<TextButton label="Edit" onPress={() => actions.editCase(savedCase)} />}
        />
      }
      footer={
        <Footer>
          <View className="flex-row gap-2.5">
            <Anchor name="duplicateButton" className="grow">
              <Button
                label="Duplicate"
                variant="secondary"
                onPress={() => actions.duplicateCase(savedCase)}
              />
            </Anchor>
            <Anchor name="exportButton" className="shrink grow-[3]">
              <ExportButton savedCase={savedCase} />
            </Anchor>
          </View>
        </Footer>
      }
    >
      <ResultCard
        title={joinParts([
          PRODUCT_LABELS[product],
          formatDate(treatmentAt),
          formatTime(treatmentAt, use24h),
          zoneNote && formatTimeZone(timeZone),
        ])}
        result={formatActivityResult(plan.totalActivityGBq)}
        details={listResultDetails(result)}
        isDanger={hasDangerWarning(warnings)}
      />
      {isBeingEdited && (
        <Banner
          tone="warning"
          title="This case has unsaved changes in Calculate."
          message="The summary and the PDF show it as it was last saved."
        />
      )}
      <WarningList warnings={warnings} />
      <OrderSummary savedCase={savedCase} order={order} />
      {check && <CheckSummary check={check} use24h={use24h} />}
      <PlanSummary savedCase={savedCase} plan={plan} use24h={use24h} />
      {order && (
        <TreatmentWindowCard deliveries={order.deliveries} treatmentAt={treatmentAt} timeZone={timeZone} />
      )}
      <WorkingCard>
        <StepGroupList groups={listCaseGroups(result)} />
      </WorkingCard>
      <View className="items-center">
        <TextButton
          label="Delete"
          accessibleName="Delete this case"
          icon="trash"
          color="danger"
          onPress={deleteCase}
        />
      </View>
    </Screen>
  );
}

export function SummaryScreen(): ReactNode {
  return <CaseGate Content={Summary} />;
}

import {
  convertToZonedDateTime,
  evaluateCase,
  formatDate,
  getLocalDate,
  listAssayItems,
} from '@yttria/dosimetry';
import isEmpty from 'lodash/isEmpty';
import { useMemo, useState, type ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import type { Case } from '../../store/cases/case-schema';
import { saveAssays } from '../../store/cases/case-thunks';
import { useAppDispatch } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChipScroller } from '../../ui/chip-scroller';
import { Footer } from '../../ui/footer';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { useShowToast } from '../../ui/toast';
import { CaseGate } from '../cases/case-gate';
import { goBack } from '../shared/navigation';
import { getLimitGroup, listCheckGroups } from '../shared/step-groups';
import { UnavailableScreen } from '../shared/unavailable-screen';
import { useConfirmLeave } from '../shared/use-confirm-leave';
import { useIsResultCompact } from '../shared/use-is-result-compact';
import { WarningList } from '../shared/warning-list';
import { StepGroupList, WorkingCard } from '../shared/working-card';
import { SAVE_ERROR_MESSAGES } from '../shared/write-error-messages';
import { AfterTreatmentCard, BeforeTreatmentCard } from './assay-fields';
import { AssayResultCard, DeliveredDoses } from './assay-result';
import { ReadingFindings } from './reading-findings';
import { useAssayForms } from './use-assay-forms';

function PlannedDayNotice({ savedCase: { treatmentAt, timeZone, assays } }: { savedCase: Case }): ReactNode {
  const today = getLocalDate(convertToZonedDateTime(useServices().clock.getNow(), timeZone));
  return (
    isEmpty(assays) &&
    today !== getLocalDate(treatmentAt) && (
      <Banner
        tone="warning"
        message={`This treatment is planned for ${formatDate(treatmentAt)}, not today.`}
      />
    )
  );
}

function TreatmentDayCheck({ savedCase }: { savedCase: Case }): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isCompact = useIsResultCompact();
  const { order } = useMemo(() => evaluateCase(savedCase), [savedCase]);
  const { entries, assays, invalidEntry, hasUnsavedChanges } = useAssayForms(
    savedCase,
    order ? listAssayItems(order) : [],
  );
  const [selectedId, setSelectedId] = useState(entries[0]?.item.id);
  useConfirmLeave(hasUnsavedChanges);

  const entry = entries.find(({ item }) => item.id === selectedId);
  if (!entry) {
    return (
      <UnavailableScreen
        headerTitle="Treatment-day check"
        title="No vials to check"
        message="This case has no saved vial order yet."
        destination="Cases"
      />
    );
  }

  const result = evaluateCase({ ...savedCase, assays });
  const { check } = result;
  const checkedItem = check?.items.find(({ id }) => id === selectedId);

  async function saveCheck(): Promise<void> {
    if (invalidEntry) {
      setSelectedId(invalidEntry.item.id);
      showToast({ kind: 'error', message: `Not saved: correct the entry for ${invalidEntry.item.name}.` });
      return;
    }
    const saveResult = await dispatch(saveAssays(savedCase.id, assays));
    showToast(
      saveResult === 'written'
        ? { kind: 'success', message: 'Check saved' }
        : { kind: 'error', message: SAVE_ERROR_MESSAGES[saveResult] },
    );
  }

  return (
    <Screen
      header={<Header title="Treatment-day check" onBack={goBack} />}
      isPinnedCompact={isCompact}
      pinned={<AssayResultCard result={result} item={entry.item} isCompact={isCompact} />}
      footer={
        <Footer>
          <Button label="Save check" state={hasUnsavedChanges ? 'enabled' : 'disabled'} onPress={saveCheck} />
        </Footer>
      }
    >
      <PlannedDayNotice savedCase={savedCase} />
      {entries.length > 1 && (
        <ChipScroller
          accessibleName="Vial or draw"
          options={entries.map(({ item, assay }) => ({
            value: item.id,
            label: item.name,
            isDone: assay !== null,
          }))}
          doneDescription="measured"
          value={entry.item.id}
          onChange={setSelectedId}
        />
      )}
      <BeforeTreatmentCard entry={entry} savedCase={savedCase} />
      {checkedItem && <ReadingFindings item={checkedItem} />}
      <AfterTreatmentCard
        key={entry.item.id}
        entry={entry}
        savedCase={savedCase}
        assumedAdminAt={checkedItem?.adminAt ?? savedCase.treatmentAt}
      />
      <DeliveredDoses result={result} item={entry.item} />
      <WarningList warnings={result.warnings} />
      <WorkingCard>
        <StepGroupList groups={check ? [...listCheckGroups(check), getLimitGroup(result.warnings)] : []} />
      </WorkingCard>
    </Screen>
  );
}

export function AssayScreen(): ReactNode {
  return <CaseGate Content={TreatmentDayCheck} />;
}

import {
  formatActivity,
  formatDateTime,
  formatDeviation,
  formatDose,
  hasDangerWarning,
  type AssayItem,
  type CaseResult,
} from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectUse24h } from '../../store/prefs/prefs-slice';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { ResultCard } from '../../ui/result-card';
import { formatActivityResult } from '../shared/format-labels';

const DOSE_LABELS = { whole: 'Dose', tumour: 'Tumour dose', normal: 'Normal dose' } as const;

interface AssayResultProps {
  result: CaseResult;
  item: AssayItem;
}

/** The territory's sum once all its vials are measured, and until then the selected vial alone. */
export function AssayResultCard({
  result: { check, warnings },
  item,
  isCompact,
}: AssayResultProps & { isCompact: boolean }): ReactNode {
  const use24h = useAppSelector(selectUse24h);
  const checkedItem = check?.items.find(({ id }) => id === item.id);
  const delivery = check?.deliveries.find(({ territoryId }) => territoryId === item.territoryId);
  const activityGBq = (delivery ?? checkedItem)?.activityGBq;
  const targetDose = delivery?.doses[0];

  function getTitle(): string {
    if (!checkedItem) {
      return 'Delivered activity';
    }
    if (!delivery) {
      return 'This vial alone gives';
    }
    return delivery.activityGBq === checkedItem.activityGBq
      ? `Given ${formatDateTime(checkedItem.adminAt, use24h, 'dayMonth')}`
      : 'Together the vials give';
  }

  return (
    <ResultCard
      title={getTitle()}
      result={activityGBq === undefined ? null : formatActivityResult(activityGBq)}
      details={[
        { label: 'Planned', value: delivery ? formatActivity(delivery.requiredActivityGBq) : null },
        {
          label: DOSE_LABELS[targetDose?.compartment ?? 'whole'],
          value: targetDose ? formatDose(targetDose.doseGy) : null,
        },
        { label: 'From target', value: delivery ? formatDeviation(delivery.deviationPct) : null },
      ]}
      isDanger={hasDangerWarning(warnings)}
      isCompact={isCompact}
    />
  );
}

export function DeliveredDoses({ result: { check }, item }: AssayResultProps): ReactNode {
  if (check === null) {
    return null;
  }
  const doses = check.deliveries.find(({ territoryId }) => territoryId === item.territoryId)?.doses;
  const scope = check.isComplete ? 'whole case' : 'measured so far';
  return (
    <ListCard>
      {doses?.map(({ compartment, doseGy }) => (
        <ListRow key={compartment} title={DOSE_LABELS[compartment]} value={formatDose(doseGy)} />
      ))}
      <ListRow
        title={`Activity, ${scope}`}
        value={formatActivity(check.totalActivityGBq)}
        detail={formatActivity(check.totalActivityGBq, 'mCi')}
      />
      <ListRow title={`Lung dose, ${scope}`} value={formatDose(check.lungDoseGy)} />
    </ListCard>
  );
}

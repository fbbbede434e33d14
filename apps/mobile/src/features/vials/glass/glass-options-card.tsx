import { compareTreatmentDays, formatDate } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { useServices } from '../../../services/services-context';
import { useAppSelector } from '../../../store/hooks';
import { selectPrefs } from '../../../store/prefs/prefs-slice';
import { useShowDialog } from '../../../ui/dialog-host';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { SwitchRow } from '../../../ui/switch-row';
import { useSavePrefs } from '../../shared/use-save-prefs';
import { OtherDaysSheet } from './other-days-sheet';
import { useConfirmMove } from './use-confirm-move';
import type { GlassPicker } from './use-glass-picker';

export function GlassOptionsCard({ picker }: { picker: GlassPicker }): ReactNode {
  const { plan, treatmentAt, timeZone, schedule, vialSizesGBq } = picker;
  const { clock } = useServices();
  const showDialog = useShowDialog();
  const hasCustomSizes = useAppSelector((state) => selectPrefs(state).useCustomVialSizes);
  const savePrefs = useSavePrefs();
  const confirmMove = useConfirmMove(treatmentAt);

  async function pickOtherDay(): Promise<void> {
    const proposals = compareTreatmentDays({
      plan,
      treatmentAt,
      timeZone,
      schedule,
      vialSizesGBq,
      now: clock.getNow(),
    });
    const pickedAt = await showDialog<string | null>((close) => (
      <OtherDaysSheet proposals={proposals} plannedAt={treatmentAt} onClose={close} />
    ));
    if (pickedAt !== null && (await confirmMove(pickedAt))) {
      picker.setTreatmentAt(pickedAt);
    }
  }

  return (
    <ListCard>
      <SwitchRow
        title="Custom sizes"
        subtitle={`3–20 GBq in 0.5 GBq steps${hasCustomSizes ? '. Confirm availability with your supplier.' : ''}`}
        value={hasCustomSizes}
        onChange={(useCustomVialSizes) => savePrefs({ useCustomVialSizes })}
      />
      {picker.mode === 'bestFit' && (
        <ListRow
          title="Other days"
          subtitle={`Compare the days around ${formatDate(treatmentAt, 'dayMonth')}`}
          onPress={pickOtherDay}
        />
      )}
    </ListCard>
  );
}

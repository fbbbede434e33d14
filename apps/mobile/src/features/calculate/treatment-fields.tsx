import { formatDate, formatTime } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { selectDraft } from '../../store/draft/draft-selectors';
import { changeCaseInputs } from '../../store/draft/draft-slice';
import { useAppSelector } from '../../store/hooks';
import { FieldRow } from '../../ui/field-row';
import { PickerField } from '../../ui/picker-field';
import { useCaseClock } from '../shared/use-case-clock';
import { useChangeInput } from './use-change-input';

export function TreatmentFields(): ReactNode {
  const changeInput = useChangeInput();
  const treatmentAt = useAppSelector((state) => selectDraft(state).treatmentAt);
  const timeZone = useAppSelector((state) => selectDraft(state).timeZone);
  const { use24h, zoneNote, pickDateTime } = useCaseClock(timeZone);

  async function pickTreatmentAt(mode: 'date' | 'time'): Promise<void> {
    const pickedAt = await pickDateTime(`Treatment ${mode}`, mode, treatmentAt);
    if (pickedAt !== null) {
      await changeInput(changeCaseInputs({ treatmentAt: pickedAt }));
    }
  }

  return (
    <FieldRow firstFlex={1.45}>
      <PickerField
        label="Treatment date"
        icon="calendar"
        value={formatDate(treatmentAt)}
        hint={zoneNote}
        onPress={() => pickTreatmentAt('date')}
      />
      <PickerField
        label="Time"
        icon="clock"
        value={formatTime(treatmentAt, use24h)}
        onPress={() => pickTreatmentAt('time')}
      />
    </FieldRow>
  );
}

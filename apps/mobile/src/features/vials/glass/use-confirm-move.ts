import { calculateElapsedHours, formatDate, formatDateTime } from '@yttria/dosimetry';
import { useServices } from '../../../services/services-context';
import { useAppSelector } from '../../../store/hooks';
import { selectUse24h } from '../../../store/prefs/prefs-slice';
import { useConfirm } from '../../../ui/confirm-sheet';

/** Asks before the picker moves the treatment from `treatmentAt` to another day. */
export function useConfirmMove(treatmentAt: string): (nextTreatmentAt: string) => Promise<boolean> {
  const { clock } = useServices();
  const confirm = useConfirm();
  const use24h = useAppSelector(selectUse24h);

  return (nextTreatmentAt) => {
    const pastNote =
      calculateElapsedHours(clock.getNow(), nextTreatmentAt) < 0 ? ', which is in the past' : '';
    return confirm({
      title: `Move treatment to ${formatDate(nextTreatmentAt, 'dayMonth')}?`,
      message: `It is planned for ${formatDate(treatmentAt)}. Every vial will be recalculated for ${formatDateTime(nextTreatmentAt, use24h)}${pastNote}.`,
      confirmLabel: 'Move treatment',
      cancelLabel: 'Keep the date',
    });
  };
}

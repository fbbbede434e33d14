import type { Plan } from '@yttria/dosimetry';
import { useServices } from '../../services/services-context';
import type { VialOrder } from '../../store/cases/order-schema';
import { attachOrder, fillBlankLungMass } from '../../store/draft/draft-slice';
import { formatFieldText } from '../../store/draft/field-text';
import { useAppDispatch } from '../../store/hooks';
import { useShowToast } from '../../ui/toast';
import { goBack } from '../shared/navigation';
import type { ElapsedHoursField } from './calibration/use-elapsed-hours';
import type { OrderSchedule } from './calibration/use-order-schedule';

/** Attaches an order to the draft and closes the picker, once its time and calibration are settled. */
export function useConfirmOrder(
  plan: Plan,
  orderSchedule: OrderSchedule,
  hoursField: ElapsedHoursField | null,
): (vialOrder: VialOrder, treatmentAt: string) => Promise<void> {
  const { decimalSeparator } = useServices().locale;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return async (vialOrder, treatmentAt) => {
    if (hoursField?.isPending) {
      // `treatmentAt` is still the time from before the last typed digit.
      return;
    }
    if (hoursField?.error) {
      showToast({ kind: 'error', message: 'Correct the hours after calibration first.' });
    } else if (await orderSchedule.requireAnswer()) {
      // From here on, a change of the default lung mass must not alter the order's lung dose.
      dispatch(fillBlankLungMass(formatFieldText(plan.input.lungMassKg, decimalSeparator)));
      dispatch(attachOrder({ vialOrder, treatmentAt }));
      goBack();
    }
  };
}

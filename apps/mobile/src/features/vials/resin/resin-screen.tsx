import {
  addCalendarDays,
  countCalendarDays,
  evaluateResinOrder,
  getCaseWarnings,
  getLocalDate,
  hasDangerWarning,
  isPlausibleInterval,
  resolveSchedule,
} from '@yttria/dosimetry';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../services/services-context';
import { createResinOrder } from '../../../store/cases/create-order';
import { Anchor } from '../../../ui/anchor';
import { Button } from '../../../ui/button';
import { Footer } from '../../../ui/footer';
import { Screen } from '../../../ui/screen';
import { formatElapsedHours, IMPLAUSIBLE_INTERVAL_MESSAGE } from '../../shared/format-labels';
import { getLimitGroup, listOrderGroups } from '../../shared/step-groups';
import { formatGapMessage, useCaseClock } from '../../shared/use-case-clock';
import { WarningList } from '../../shared/warning-list';
import { StepGroupList, WorkingCard } from '../../shared/working-card';
import { CalibrationCard } from '../calibration/calibration-card';
import { ScheduleQuestion } from '../calibration/schedule-question';
import { useElapsedHours } from '../calibration/use-elapsed-hours';
import { useOrderSchedule } from '../calibration/use-order-schedule';
import { PickerGate, type PickerProps } from '../picker-gate';
import { PickerHeader } from '../picker-header';
import { useConfirmOrder } from '../use-confirm-order';
import { OrderingDayCard } from './ordering-day-card';
import { PreviousOrderBanner } from './previous-order-banner';
import { ResinDetails, ResinResultCard } from './resin-figures';

function ResinPicker({ plan, draft, initialOrder, isRecheck }: PickerProps): ReactNode {
  const { timeZone } = draft;
  const { createId } = useServices();
  const { use24h, formatClocks } = useCaseClock(timeZone);
  const startingOrder = initialOrder?.product === 'resin' ? initialOrder : undefined;
  const orderSchedule = useOrderSchedule('resin', startingOrder);
  const { schedule } = orderSchedule;
  const [treatmentAt, setTreatmentAt] = useState(draft.treatmentAt);
  const [orderDay, setOrderDay] = useState(startingOrder?.orderDay ?? getLocalDate(draft.treatmentAt));

  const calibrationAt = resolveSchedule(orderDay, schedule);
  const order =
    calibrationAt !== null && isPlausibleInterval(calibrationAt, treatmentAt)
      ? evaluateResinOrder(
          plan,
          { product: 'resin', calibrationAt, calibrationTimeZone: schedule.timeZone },
          treatmentAt,
        )
      : null;
  const warnings = getCaseWarnings(plan, order);
  const hoursField = useElapsedHours(calibrationAt, treatmentAt, timeZone, setTreatmentAt);
  const confirmOrder = useConfirmOrder(plan, orderSchedule, hoursField);

  function describeInvalidOrderDay(): string {
    return calibrationAt === null
      ? formatGapMessage(`${orderDay}T${schedule.time}`, schedule.timeZone, use24h)
      : IMPLAUSIBLE_INTERVAL_MESSAGE;
  }

  function moveTreatment(nextTreatmentAt: string): void {
    // A vial that has already been bought keeps its calibration date.
    if (!isRecheck) {
      setOrderDay(addCalendarDays(orderDay, countCalendarDays(treatmentAt, nextTreatmentAt)));
    }
    setTreatmentAt(nextTreatmentAt);
  }

  function confirmDraws(): void {
    if (order) {
      // An unchanged order keeps its id, and with it any treatment-day check.
      const isUnchanged =
        !isRecheck && startingOrder?.calibrationAt === calibrationAt && startingOrder.adminAt === treatmentAt;
      const vialOrder = createResinOrder(isUnchanged ? startingOrder.id : createId(), order, treatmentAt);
      void confirmOrder(vialOrder, treatmentAt);
    }
  }

  return (
    <Screen
      header={
        <PickerHeader
          title="Resin vials"
          treatmentAt={treatmentAt}
          timeZone={timeZone}
          onChangeTreatmentAt={moveTreatment}
        />
      }
      footer={
        <Footer>
          <Button label="Confirm order" state={order ? 'enabled' : 'disabled'} onPress={confirmDraws} />
        </Footer>
      }
    >
      <ResinResultCard order={order} isDanger={hasDangerWarning(warnings)} />
      {order && draft.previousVialOrder?.product === 'resin' && (
        <PreviousOrderBanner
          previousOrder={draft.previousVialOrder}
          order={order}
          onUseOrderDay={setOrderDay}
        />
      )}
      <Anchor name="orderingDay">
        <OrderingDayCard
          orderDay={orderDay}
          treatmentAt={treatmentAt}
          schedule={schedule}
          note={order && `${formatClocks(order)}\nGiven ${formatElapsedHours(order.elapsedHours)}`}
          error={order ? null : describeInvalidOrderDay()}
          onChange={setOrderDay}
        />
      </Anchor>
      <WarningList warnings={warnings} />
      <ScheduleQuestion {...orderSchedule} />
      {order && <ResinDetails order={order} />}
      <CalibrationCard
        orderSchedule={orderSchedule}
        calibrationAt={calibrationAt}
        timeZone={timeZone}
        hoursField={hoursField}
      />
      <WorkingCard>
        <StepGroupList groups={order ? [...listOrderGroups(order), getLimitGroup(warnings)] : []} />
      </WorkingCard>
    </Screen>
  );
}

export function ResinScreen(): ReactNode {
  return <PickerGate product="resin" Picker={ResinPicker} />;
}

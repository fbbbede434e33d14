import { getLocalTime, type CalibrationSchedule, type Product } from '@yttria/dosimetry';
import { useState } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectUse24h } from '../../../store/prefs/prefs-slice';
import { Button } from '../../../ui/button';
import { useShowDialog } from '../../../ui/dialog-host';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import type { Calibration } from '../../shared/format-labels';
import { ScheduleSheet } from './schedule-sheet';
import { formatSchedule, useSupplierSchedule } from './use-supplier-schedule';

export const SCHEDULE_QUESTION_TITLE = 'Check the calibration time';

export interface OrderSchedule {
  schedule: CalibrationSchedule;
  /** Null once the user has answered it. */
  question: string | null;
  acceptSchedule: () => void;
  editSchedule: () => Promise<void>;
  /** Asks the question if it is open. Resolves to whether the order may be confirmed as it is shown. */
  requireAnswer: () => Promise<boolean>;
}

/** The calibration time and zone of the order being chosen. An existing order keeps its own. */
export function useOrderSchedule(product: Product, orderCalibration: Calibration | undefined): OrderSchedule {
  const showDialog = useShowDialog();
  const use24h = useAppSelector(selectUse24h);
  const supplier = useSupplierSchedule(product);
  const [schedule, setSchedule] = useState(
    orderCalibration
      ? { time: getLocalTime(orderCalibration.calibrationAt), timeZone: orderCalibration.calibrationTimeZone }
      : supplier.schedule,
  );
  const question = supplier.isConfirmed
    ? null
    : `These figures assume that ${product} vials are calibrated at ${formatSchedule(schedule, use24h)} time. Suppliers differ. Does that match your vial label?`;

  async function editSchedule(): Promise<void> {
    const scope = supplier.isConfirmed ? 'This applies to this order only.' : 'Yttria will remember them.';
    const edited = await showDialog<CalibrationSchedule | null>((close) => (
      <ScheduleSheet
        title="Calibration time"
        message={`Enter the time and zone on the vial label. ${scope}`}
        schedule={schedule}
        onClose={close}
      />
    ));
    if (edited === null) {
      return;
    }
    setSchedule(edited);
    if (!supplier.isConfirmed) {
      supplier.saveSchedule(edited);
    }
  }

  async function requireAnswer(): Promise<boolean> {
    if (question === null) {
      return true;
    }
    const answer = await showDialog<'accept' | 'edit' | null>((close) => (
      <Sheet title={SCHEDULE_QUESTION_TITLE} onDismiss={() => close(null)}>
        <Text className="mb-1">{question}</Text>
        <Button label="Yes, confirm order" onPress={() => close('accept')} />
        <Button label="Change time or zone" variant="secondary" onPress={() => close('edit')} />
      </Sheet>
    ));
    if (answer === 'accept') {
      supplier.saveSchedule(schedule);
    } else if (answer === 'edit') {
      await editSchedule();
    }
    return answer === 'accept';
  }

  return {
    schedule,
    question,
    acceptSchedule: () => supplier.saveSchedule(schedule),
    editSchedule,
    requireAnswer,
  };
}

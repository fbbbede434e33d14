import type { CalibrationSchedule, Product } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectUse24h } from '../../store/prefs/prefs-slice';
import { Badge } from '../../ui/badge';
import { useShowDialog } from '../../ui/dialog-host';
import { ListRow } from '../../ui/list-row';
import { PRODUCT_LABELS } from '../shared/format-labels';
import { ScheduleSheet } from '../vials/calibration/schedule-sheet';
import { formatSchedule, useSupplierSchedule } from '../vials/calibration/use-supplier-schedule';

export function ScheduleRow({ product }: { product: Product }): ReactNode {
  const showDialog = useShowDialog();
  const use24h = useAppSelector(selectUse24h);
  const { schedule, isConfirmed, saveSchedule } = useSupplierSchedule(product);

  async function editSchedule(): Promise<void> {
    const edited = await showDialog<CalibrationSchedule | null>((close) => (
      <ScheduleSheet
        title={`${PRODUCT_LABELS[product]} calibration time`}
        message="Enter the time and zone that your supplier prints on the vial label."
        schedule={schedule}
        onClose={close}
      />
    ));
    if (edited) {
      saveSchedule(edited);
    }
  }

  return (
    <ListRow
      title={PRODUCT_LABELS[product]}
      subtitle={formatSchedule(schedule, use24h)}
      trailing={!isConfirmed && <Badge label="Not confirmed" tone="warning" />}
      onPress={editSchedule}
    />
  );
}

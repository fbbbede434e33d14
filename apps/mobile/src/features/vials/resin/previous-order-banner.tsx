import { formatDate, getLocalDate, type ResinOrderResult } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import type { ResinOrder } from '../../../store/cases/order-schema';
import { Banner } from '../../../ui/banner';
import { formatCount } from '../../shared/format-labels';

interface PreviousOrderBannerProps {
  previousOrder: ResinOrder;
  order: ResinOrderResult;
  onUseOrderDay: (orderDay: string) => void;
}

/** Compares the order with the one that an edit cleared, whose vials may already have been bought. */
export function PreviousOrderBanner({
  previousOrder: { orderDay, vialsNeeded },
  order,
  onUseOrderDay,
}: PreviousOrderBannerProps): ReactNode {
  if (orderDay !== getLocalDate(order.calibrationAt)) {
    const previousDay = formatDate(orderDay, 'dayMonth');
    return (
      <Banner
        tone="warning"
        message={`The previous order was calibrated ${previousDay}. This volume is wrong for that vial.`}
        actions={[{ label: `Use ${previousDay}`, onPress: () => onUseOrderDay(orderDay) }]}
      />
    );
  }
  return (
    <Banner
      tone={order.vialsNeeded > vialsNeeded ? 'warning' : 'info'}
      message={`The previous order had ${formatCount(vialsNeeded, 'vial')}. The current values need ${order.vialsNeeded}.`}
    />
  );
}

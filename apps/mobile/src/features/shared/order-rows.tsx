import {
  formatDate,
  formatMicrolitres,
  formatQuantity,
  formatSphereCount,
  type GlassDelivery,
  type OrderResult,
  type ResinDraw,
} from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { DividedList } from '../../ui/divided-list';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { DeviationBadge } from './deviation-badge';
import {
  formatActivityAndDoses,
  formatCount,
  formatElapsedHours,
  formatVialCalibration,
  joinParts,
} from './format-labels';

export function GlassDeliveryRow({
  delivery,
  onPress,
}: {
  delivery: GlassDelivery;
  onPress?: () => void;
}): ReactNode {
  const { name, vials } = delivery;
  const vialLines = vials.map((vial) =>
    joinParts([vials.length > 1 && `${vial.nominalGBq} GBq`, formatVialCalibration(vial)]),
  );
  return (
    <ListRow
      leading={<Tile content="vial" />}
      title={`${name} · ${vials.map((vial) => vial.nominalGBq).join(' + ')} GBq`}
      subtitle={[...vialLines, formatActivityAndDoses(delivery)].join('\n')}
      badge={<DeviationBadge deviation={delivery} />}
      onPress={onPress}
    />
  );
}

export function ResinDrawRow({ draw, index }: { draw: ResinDraw; index: number }): ReactNode {
  return (
    <ListRow
      leading={<Tile content={index + 1} />}
      title={draw.name}
      subtitle={formatActivityAndDoses(draw)}
      value={formatQuantity(draw.volumeMl, 'mL')}
      detail={formatMicrolitres(draw.volumeMl)}
    />
  );
}

/** A read-only list of what an order gives each territory. */
export function OrderRows({ order }: { order: OrderResult }): ReactNode {
  if (order.product === 'glass') {
    return (
      <DividedList>
        {order.deliveries.map((delivery) => (
          <GlassDeliveryRow key={delivery.territoryId} delivery={delivery} />
        ))}
      </DividedList>
    );
  }

  return (
    <DividedList>
      <ListRow
        leading={<Tile content="vial" />}
        title={`${formatCount(order.vialsNeeded, 'vial')}, calibrated ${formatDate(order.calibrationAt, 'dayMonth')}`}
        subtitle={`${formatElapsedHours(order.elapsedHours)}\n${formatSphereCount(order.sphereCount)} spheres`}
        value={formatQuantity(order.volumeToDrawMl, 'mL')}
        detail={formatMicrolitres(order.volumeToDrawMl)}
      />
      {order.deliveries.map((draw, index) => (
        <ResinDrawRow key={draw.territoryId} draw={draw} index={index} />
      ))}
    </DividedList>
  );
}

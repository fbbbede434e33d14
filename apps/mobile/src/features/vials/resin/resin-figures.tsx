import {
  formatActivity,
  formatDose,
  formatMicrolitres,
  formatSphereCount,
  formatValue,
  type ResinOrderResult,
} from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { Anchor } from '../../../ui/anchor';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { ResultCard } from '../../../ui/result-card';
import { ResinDrawRow } from '../../shared/order-rows';

export function ResinResultCard({
  order,
  isDanger,
}: {
  order: ResinOrderResult | null;
  isDanger: boolean;
}): ReactNode {
  return (
    <Anchor name="resinVolume">
      <ResultCard
        title="Volume to draw"
        result={
          order && {
            value: formatValue(order.volumeToDrawMl, 'mL'),
            unit: 'mL',
            secondary: formatMicrolitres(order.volumeToDrawMl),
          }
        }
        details={[
          { label: 'Vials needed', value: order && String(order.vialsNeeded) },
          { label: 'Spheres', value: order && formatSphereCount(order.sphereCount) },
          { label: 'Activity', value: order && formatActivity(order.totalActivityGBq) },
        ]}
        isDanger={isDanger}
      />
    </Anchor>
  );
}

export function ResinDetails({ order }: { order: ResinOrderResult }): ReactNode {
  return (
    <>
      <Anchor name="resinDraws">
        <ListCard>
          {order.deliveries.map((draw, index) => (
            <ResinDrawRow key={draw.territoryId} draw={draw} index={index} />
          ))}
        </ListCard>
      </Anchor>
      <ListCard>
        <ListRow title="Decay factor" value={formatValue(order.decayFactor, 'factor')} />
        <ListRow
          title="Activity per mL"
          value={formatActivity(order.activityPerMlGBq)}
          detail={formatActivity(order.activityPerMlGBq, 'mCi')}
        />
        <ListRow
          title="Activity drawn"
          value={formatActivity(order.totalActivityGBq)}
          detail={formatActivity(order.totalActivityGBq, 'mCi')}
        />
        <ListRow title="Lung dose" value={formatDose(order.lungDoseGy)} />
      </ListCard>
    </>
  );
}

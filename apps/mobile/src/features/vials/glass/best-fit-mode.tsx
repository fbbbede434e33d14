import { formatActivity, MAX_VIALS_PER_TERRITORY, MIN_PROPOSED_FRACTION } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui/icon';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Tile } from '../../../ui/tile';
import { GlassDeliveryRow } from '../../shared/order-rows';
import type { GlassPicker } from './use-glass-picker';

export function BestFitMode({ picker }: { picker: GlassPicker }): ReactNode {
  return (
    <ListCard>
      {picker.plan.territories.map(({ id, name, activityGBq }) => {
        const delivery = picker.order.deliveries.find(({ territoryId }) => territoryId === id);
        return delivery ? (
          <GlassDeliveryRow key={id} delivery={delivery} onPress={() => picker.editProposal(id)} />
        ) : (
          <ListRow
            key={id}
            leading={<Tile content="warning" />}
            title={name}
            subtitle={`Even ${MAX_VIALS_PER_TERRITORY} vials give less than ${MIN_PROPOSED_FRACTION * 100} % of ${formatActivity(activityGBq)} on this day. Try Other days.`}
            subtitleColor="danger"
            onPress={() => picker.editProposal(id)}
          />
        );
      })}
      {picker.vials.some(({ mode }) => mode !== 'bestFit') && (
        <ListRow
          leading={<Icon name="refresh" color="primary" />}
          title="Undo your changes to the proposal"
          titleColor="primary"
          hasChevron={false}
          onPress={picker.resetProposal}
        />
      )}
    </ListCard>
  );
}

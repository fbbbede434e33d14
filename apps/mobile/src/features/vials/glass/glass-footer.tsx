import { formatActivity, formatCalibrationWeek, formatDose, type GlassDelivery } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Anchor } from '../../../ui/anchor';
import { Button } from '../../../ui/button';
import { Footer } from '../../../ui/footer';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { DeviationBadge } from '../../shared/deviation-badge';
import { formatBothUnits, formatCount, formatDoses, joinParts } from '../../shared/format-labels';
import type { GlassPicker } from './use-glass-picker';

interface Summary {
  title: string;
  subtitle: string;
  delivery?: GlassDelivery;
}

function summarizeDelivery(delivery: GlassDelivery): Summary {
  const { vials, activityGBq, doses } = delivery;
  const sizes = vials.map((vial) => vial.nominalGBq).join(' + ');
  const weeks = new Set(vials.map((vial) => formatCalibrationWeek(vial.elapsedHours)));
  return {
    title: `${sizes} GBq ${vials.length === 1 ? 'vial gives' : 'vials give'} ${formatActivity(activityGBq)}`,
    subtitle: joinParts([
      formatActivity(activityGBq, 'mCi'),
      formatDoses(doses.slice(0, 1)),
      [...weeks].join(' and '),
    ]),
    delivery,
  };
}

function summarizePicker({ mode, order, delivery, target }: GlassPicker): Summary {
  const [firstDelivery] = order.deliveries;
  if (order.isComplete && firstDelivery) {
    return order.deliveries.length === 1
      ? summarizeDelivery(firstDelivery)
      : {
          title: `${formatCount(order.vialCount, 'vial')} for ${order.deliveries.length} territories`,
          subtitle: joinParts([
            formatBothUnits(order.totalActivityGBq),
            `lung ${formatDose(order.lungDoseGy)}`,
          ]),
        };
  }
  if (mode === 'bestFit') {
    return { title: 'No complete order on this day', subtitle: 'Every territory needs a vial.' };
  }
  return delivery
    ? summarizeDelivery(delivery)
    : {
        title: `Choose a vial for ${target.name}`,
        subtitle: `Required ${formatBothUnits(target.requiredActivityGBq)}`,
      };
}

export function GlassFooter({
  picker,
  onConfirm,
}: {
  picker: GlassPicker;
  onConfirm: () => void;
}): ReactNode {
  const { plan, order, warnings } = picker;
  const { title, subtitle, delivery } = summarizePicker(picker);
  const [firstWarning] = warnings;
  const nextTerritory = plan.territories.find(
    ({ id }) => !order.deliveries.some(({ territoryId }) => territoryId === id),
  );
  useAnnouncement(joinParts([title, subtitle, firstWarning?.title]));

  return (
    <Footer>
      <Anchor name="glassSummary" className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="foreground-muted">
            {subtitle}
          </Text>
        </View>
        <View className="items-end gap-0.5">
          {delivery && <DeviationBadge deviation={delivery} />}
          {firstWarning && (
            <View className="flex-row items-center gap-1">
              <Icon name="warning" size="tiny" color={firstWarning.severity} />
              <Text variant="small" font="semibold" color={firstWarning.severity}>
                {formatCount(warnings.length, 'warning')}
              </Text>
            </View>
          )}
        </View>
      </Anchor>
      {!order.isComplete && delivery && nextTerritory ? (
        <Button label={`Next: ${nextTerritory.name}`} onPress={() => picker.selectTarget(nextTerritory.id)} />
      ) : (
        <Button label="Confirm order" state={order.isComplete ? 'enabled' : 'disabled'} onPress={onConfirm} />
      )}
    </Footer>
  );
}

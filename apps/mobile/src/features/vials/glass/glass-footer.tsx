import { formatActivity, formatDose, type GlassDelivery } from '@yttria/dosimetry';
import uniq from 'lodash/uniq';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Anchor } from '../../../ui/anchor';
import { Button } from '../../../ui/button';
import { Footer } from '../../../ui/footer';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { DeviationBadge } from '../../shared/deviation-badge';
import {
  formatBothUnits,
  formatCount,
  formatDoses,
  formatVialCalibration,
  joinParts,
} from '../../shared/format-labels';
import type { GlassPicker } from './use-glass-picker';

const DOUBLE_TAP_MS = 400;

interface Summary {
  title: string;
  subtitle: string;
  delivery?: GlassDelivery;
}

function summarizeDelivery(delivery: GlassDelivery, lungDose: string): Summary {
  const { vials, activityGBq, doses } = delivery;
  const sizes = vials.map((vial) => vial.nominalGBq).join(' + ');
  const calibrations = uniq(vials.map(formatVialCalibration));
  return {
    title: `${sizes} GBq ${vials.length === 1 ? 'vial gives' : 'vials give'} ${formatActivity(activityGBq)}`,
    subtitle: joinParts([
      formatActivity(activityGBq, 'mCi'),
      doses.length > 0 ? formatDoses(doses.slice(0, 1)) : lungDose,
      calibrations.join(' and '),
    ]),
    delivery,
  };
}

function summarizePicker({ mode, order, delivery, target }: GlassPicker): Summary {
  const [firstDelivery] = order.deliveries;
  const lungDose = `lung ${formatDose(order.lungDoseGy)}`;
  if (order.isComplete && firstDelivery) {
    return order.deliveries.length === 1
      ? summarizeDelivery(firstDelivery, lungDose)
      : {
          title: `${formatCount(order.vialCount, 'vial')} for ${order.deliveries.length} territories`,
          subtitle: joinParts([formatBothUnits(order.totalActivityGBq), lungDose]),
        };
  }
  if (mode === 'bestFit') {
    return { title: 'No complete order on this day', subtitle: 'Every territory needs a vial.' };
  }
  return delivery
    ? summarizeDelivery(delivery, lungDose)
    : {
        title: `Choose a vial for ${target.name}`,
        subtitle: `Required ${formatBothUnits(target.requiredActivityGBq)}`,
      };
}

interface GlassFooterProps {
  picker: GlassPicker;
  onConfirm: () => void;
}

function FooterButton({
  picker,
  canAdvance,
  onConfirm,
}: GlassFooterProps & { canAdvance: boolean }): ReactNode {
  const { plan, order } = picker;
  const [isLocked, setIsLocked] = useState(false);
  const nextTerritory = plan.territories.find(
    ({ id }) => !order.deliveries.some(({ territoryId }) => territoryId === id),
  );

  /** The lock keeps a double tap from accepting the next territory's preselected vial unseen. */
  function advanceTo(territoryId: string): void {
    picker.selectTarget(territoryId);
    setIsLocked(true);
    setTimeout(() => setIsLocked(false), DOUBLE_TAP_MS);
  }

  if (!order.isComplete && canAdvance && nextTerritory) {
    return (
      <Button
        label={`Next: ${nextTerritory.name}`}
        state={isLocked ? 'disabled' : 'enabled'}
        onPress={() => advanceTo(nextTerritory.id)}
      />
    );
  }
  return (
    <Button
      label="Confirm order"
      state={order.isComplete && !isLocked ? 'enabled' : 'disabled'}
      onPress={onConfirm}
    />
  );
}

export function GlassFooter({ picker, onConfirm }: GlassFooterProps): ReactNode {
  const { warnings } = picker;
  const { title, subtitle, delivery } = summarizePicker(picker);
  const [firstWarning] = warnings;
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
      <FooterButton picker={picker} canAdvance={delivery !== undefined} onConfirm={onConfirm} />
    </Footer>
  );
}

import {
  formatActivity,
  formatCalibrationWeek,
  formatDate,
  formatQuantity,
  MAX_VIALS_PER_TERRITORY,
  WARNING_THRESHOLDS,
  type CalibrationOption,
} from '@yttria/dosimetry';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { playHaptic } from '../../../ui/haptics';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { DeviationBadge } from '../../shared/deviation-badge';
import { formatBothUnits, formatDoses, joinParts } from '../../shared/format-labels';
import type { GlassPicker } from './use-glass-picker';

const EXCESS_MESSAGES = {
  warning: `More than ${WARNING_THRESHOLDS.deviationWarningPct} % above the target dose.`,
  danger: `${WARNING_THRESHOLDS.deviationDangerPct} % or more above the target dose.`,
};

function OptionHeading({
  option,
  isSelected,
}: {
  option: CalibrationOption;
  isSelected: boolean;
}): ReactNode {
  const { calibrationAt, elapsedHours, requiredAtCalibrationGBq } = option;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="label">Calibrated {formatDate(calibrationAt, 'dayMonth')}</Text>
        <Text variant="caption" color="foreground-muted">
          {joinParts([
            upperFirst(formatCalibrationWeek(elapsedHours)),
            formatQuantity(elapsedHours, 'hours'),
            `needs ${formatActivity(requiredAtCalibrationGBq)} at cal.`,
          ])}
        </Text>
      </View>
      {isSelected && <Icon name="check" color="primary" />}
    </View>
  );
}

function ShortfallNote({ vial }: { vial: CalibrationOption['insufficientVial'] }): ReactNode {
  return (
    vial && (
      <Text variant="caption" color="foreground-muted">
        {vial.nominalGBq} GBq would give {formatActivity(vial.activityAtTreatmentGBq)}, which is too low.
      </Text>
    )
  );
}

export function CalibrationOptionCard({
  option,
  picker,
}: {
  option: CalibrationOption;
  picker: GlassPicker;
}): ReactNode {
  const { calibrationAt, vial, insufficientVial, delivery } = option;
  const { editedVial, otherVials } = picker;

  if (vial === null || delivery === null) {
    const actions = [{ label: 'See best fit', onPress: () => picker.setMode('bestFit') }];
    if (insufficientVial && otherVials.length + 2 <= MAX_VIALS_PER_TERRITORY) {
      actions.unshift({
        label: 'Combine vials',
        onPress: () => picker.chooseVialAndAddNext(insufficientVial.nominalGBq, calibrationAt),
      });
    }
    return (
      <Card className="gap-2 p-card">
        <OptionHeading option={option} isSelected={false} />
        <Banner tone="neutral" message="No single vial suffices; consider multiple vials" actions={actions} />
        <ShortfallNote vial={insufficientVial} />
      </Card>
    );
  }

  const isSelected = editedVial?.calibrationAt === calibrationAt && editedVial.nominalGBq === vial.nominalGBq;
  const targetDose = formatDoses(delivery.doses.slice(0, 1));
  return (
    <Card className="">
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          playHaptic('selection');
          picker.chooseVial(vial.nominalGBq, calibrationAt, picker.treatmentAt);
        }}
        surfaceClassName={`gap-2 rounded-card border-2 p-gap ${isSelected ? 'border-primary' : 'border-transparent'}`}
      >
        <OptionHeading option={option} isSelected={isSelected} />
        <View className="rounded-input bg-surface-muted px-3">
          <ListRow
            leading={<Icon name="vial" size="large" color="primary" />}
            title={`${vial.nominalGBq} GBq vial`}
            subtitle={joinParts([
              formatBothUnits(vial.activityAtTreatmentGBq),
              targetDose && otherVials.length > 0 ? `${targetDose} in all` : targetDose,
            ])}
            badge={<DeviationBadge deviation={delivery} />}
          />
        </View>
        {delivery.severity !== 'none' && (
          <Banner tone={delivery.severity} message={EXCESS_MESSAGES[delivery.severity]} />
        )}
        <ShortfallNote vial={insufficientVial} />
      </Touchable>
    </Card>
  );
}

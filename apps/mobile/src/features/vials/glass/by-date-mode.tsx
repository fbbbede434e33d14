import { listCalibrationOptions, listNonSundayCalibrations } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../ui/banner';
import { Expander } from '../../../ui/expander';
import { ListCard } from '../../../ui/list-card';
import { Text } from '../../../ui/text';
import { CalibrationOptionCard } from './calibration-option-card';
import type { GlassPicker } from './use-glass-picker';

function OptionList({
  picker,
  calibrationDateTimes,
}: {
  picker: GlassPicker;
  calibrationDateTimes: string[];
}): ReactNode {
  const { target, treatmentAt, vialSizesGBq, otherVials } = picker;
  const options = listCalibrationOptions({
    target,
    calibrationDateTimes,
    treatmentAt,
    vialSizesGBq,
    otherVials,
  });
  if (options.length === 0) {
    return (
      <Banner
        tone="info"
        message="The other vials already give the required activity, so this one is not needed."
      />
    );
  }
  return options.map((option) => (
    <CalibrationOptionCard key={option.calibrationAt} option={option} picker={picker} />
  ));
}

/** A component of its own, so that these dates are resolved only once they are expanded. */
function NonSundayOptionList({ picker }: { picker: GlassPicker }): ReactNode {
  return (
    <OptionList
      picker={picker}
      calibrationDateTimes={listNonSundayCalibrations(picker.treatmentAt, picker.schedule)}
    />
  );
}

/** Mode B. */
export function ByDateMode({ picker }: { picker: GlassPicker }): ReactNode {
  return (
    <>
      <OptionList picker={picker} calibrationDateTimes={picker.sundayCalibrations} />
      <ListCard>
        <Expander title="Other calibration dates">
          <Text variant="caption" color="foreground-muted">
            Glass vials are normally calibrated on a Sunday. Confirm any other date with your supplier.
          </Text>
          <View className="-mx-3 -mb-3 gap-2 rounded-card bg-background p-1.5">
            <NonSundayOptionList picker={picker} />
          </View>
        </Expander>
      </ListCard>
    </>
  );
}

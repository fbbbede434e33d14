import { formatDate, formatTime } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { Anchor } from '../../ui/anchor';
import { Header } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useIsNarrow } from '../../ui/use-font-scale';
import { goBack } from '../shared/navigation';
import { useCaseClock } from '../shared/use-case-clock';

interface PickerHeaderProps {
  title: string;
  treatmentAt: string;
  timeZone: string;
  onChangeTreatmentAt: (treatmentAt: string) => void;
}

export function PickerHeader({
  title,
  treatmentAt,
  timeZone,
  onChangeTreatmentAt,
}: PickerHeaderProps): ReactNode {
  const { use24h, pickDateTime } = useCaseClock(timeZone);
  const isNarrow = useIsNarrow();
  const label = `${formatDate(treatmentAt, isNarrow ? 'day' : 'dayMonth')} · ${formatTime(treatmentAt, use24h)}`;

  async function pickTreatmentAt(): Promise<void> {
    const pickedAt = await pickDateTime('Treatment date and time', 'datetime', treatmentAt);
    if (pickedAt !== null) {
      onChangeTreatmentAt(pickedAt);
    }
  }

  const treatmentButton = (
    <Anchor name="treatmentButton">
      <Touchable
        aria-label={`${label}, treatment date and time`}
        onPress={pickTreatmentAt}
        className="min-h-target justify-center"
        surfaceClassName="min-h-tile flex-row items-center gap-1.5 rounded-full border border-border px-3"
      >
        {!isNarrow && <Icon name="calendar" size="small" />}
        <Text variant="caption" font="semibold">
          {label}
        </Text>
      </Touchable>
    </Anchor>
  );
  return <Header title={title} onBack={goBack} trailing={treatmentButton} />;
}

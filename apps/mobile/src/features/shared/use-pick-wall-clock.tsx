import type { DateTimePickerProps } from '../../services/services';
import { useServices } from '../../services/services-context';
import { useAppSelector } from '../../store/hooks';
import { selectUse24h } from '../../store/prefs/prefs-slice';
import { useShowDialog } from '../../ui/dialog-host';

export type PickValue = (
  title: string,
  mode: DateTimePickerProps['mode'],
  value: string,
) => Promise<string | null>;

/** Opens the system picker on a wall clock (`YYYY-MM-DDTHH:mm`). Resolves to a wall clock, or null on cancel. */
export function usePickWallClock(timeZone: string): PickValue {
  const { DateTimePicker } = useServices();
  const showDialog = useShowDialog();
  const use24h = useAppSelector(selectUse24h);

  return (title, mode, localDateTime) =>
    showDialog<string | null>((close) => (
      <DateTimePicker
        title={title}
        mode={mode}
        localDateTime={localDateTime}
        timeZone={timeZone}
        use24h={use24h}
        onClose={close}
      />
    ));
}

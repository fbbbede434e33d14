import { useAppDispatch } from '../../store/hooks';
import type { Prefs } from '../../store/prefs/prefs-schema';
import { savePrefs } from '../../store/prefs/prefs-slice';
import { useShowToast } from '../../ui/toast';

/** Applies preferences at once and reports a failed write. A blocked write already has its own notice. */
export function useSavePrefs(): (changes: Partial<Prefs>) => void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return async (changes) => {
    const result = await dispatch(savePrefs(changes));
    if (result === 'failed' || result === 'tooLarge') {
      showToast({ kind: 'error', message: 'Could not store this setting. It applies until the app closes.' });
    }
  };
}

import { useIsFocused } from 'expo-router';
import { useDispatch, useStore } from 'react-redux';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import type { AppStore } from './create-app-store';
import type { AppDispatch, RootState } from './root-state';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();

function skipSubscription(): () => void {
  return () => {};
}

/** Like `useSelector`, but a hidden screen unsubscribes and keeps its last value until it is shown again. */
export function useAppSelector<Value>(
  selector: (state: RootState) => Value,
  isEqual: (left: Value, right: Value) => boolean = Object.is,
): Value {
  const store = useAppStore();
  const isFocused = useIsFocused();
  return useSyncExternalStoreWithSelector(
    isFocused ? store.subscribe : skipSubscription,
    store.getState,
    null,
    selector,
    (left, right) => !isFocused || isEqual(left, right),
  );
}

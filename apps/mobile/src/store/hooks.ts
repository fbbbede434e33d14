import { useIsFocused } from 'expo-router';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore } from './create-app-store';
import type { AppDispatch, RootState } from './root-state';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Like `useSelector`, but a hidden screen keeps its last value and catches up when it is shown again. */
export function useAppSelector<Value>(
  selector: (state: RootState) => Value,
  isEqual: (left: Value, right: Value) => boolean = Object.is,
): Value {
  const isFocused = useIsFocused();
  return useSelector(selector, (left, right) => !isFocused || isEqual(left, right));
}

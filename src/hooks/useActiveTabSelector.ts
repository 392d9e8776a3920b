import { useNavigationState, useRoute } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { RootState } from '../store/types';
import { useRuntime } from './useRuntime';

function skipSubscription(): () => void {
  return () => {};
}

/**
 * `useAppSelector` for a tab's screen. It unsubscribes while another tab is selected, so that
 * a hidden tab adds no work to a command. `selector` must be memoised.
 */
export function useActiveTabSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const { store } = useRuntime();
  const { key } = useRoute();
  // Unlike `useIsFocused`, this stays true while the tab is visible behind a sheet.
  const isActive = useNavigationState(
    ({ routes, index }) => routes[index]?.key === key,
  );
  return useSyncExternalStore(
    isActive ? store.subscribe : skipSubscription,
    () => selector(store.getState()),
  );
}

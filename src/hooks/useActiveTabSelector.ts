import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { RootState } from '../store/types';
import { useRuntime } from './useRuntime';

/**
 * `useAppSelector` for a tab's screen. It ignores the store while another tab is selected, so
 * that a hidden tab adds no work to a command. `selector` must be memoised.
 */
export function useActiveTabSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const { store } = useRuntime();
  const navigation = useNavigation();
  const { key } = useRoute();

  const subscribe = useCallback(
    (onChange: () => void) => {
      // Unlike `isFocused`, this holds while the tab is visible behind a sheet.
      function notifyIfSelected(): void {
        const tabs = navigation.getState();
        if (tabs?.routes[tabs.index]?.key === key) {
          onChange();
        }
      }
      const unsubscribeFromStore = store.subscribe(notifyIfSelected);
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [key, navigation, store],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

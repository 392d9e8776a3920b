import type { Unsubscribe } from '../services/Subscribable';
import { selectToday } from '../store/selectors/monthSelectors';
import type { AppStore } from '../store/types';

export function subscribeToDayChange(
  store: AppStore,
  listener: () => void,
): Unsubscribe {
  let previousDay = selectToday(store.getState());
  return store.subscribe(() => {
    const currentDay = selectToday(store.getState());
    if (currentDay !== previousDay) {
      previousDay = currentDay;
      listener();
    }
  });
}

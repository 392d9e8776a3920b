import { getDayIndex, type DayIndex } from '../engine/calendar';
import type { Unsubscribe } from '../services/Subscribable';
import type { AppStore, RootState } from '../store/types';

function selectCurrentDay({ environment }: RootState): DayIndex {
  return getDayIndex(environment.now, environment.zone);
}

export function subscribeToDayChange(
  store: AppStore,
  listener: () => void,
): Unsubscribe {
  let previousDay = selectCurrentDay(store.getState());
  return store.subscribe(() => {
    const currentDay = selectCurrentDay(store.getState());
    if (currentDay !== previousDay) {
      previousDay = currentDay;
      listener();
    }
  });
}

import { useEffect, useReducer } from 'react';
import { forecastUse, type UseForecast } from '../engine/forecastUse';
import type { Timestamp } from '../engine/records';
import type { ItemState } from '../engine/replay';
import { MS_PER_MINUTE } from '../engine/timeUnits';
import { selectLedger } from '../store/selectors/dataSelectors';
import { selectZone } from '../store/selectors/environmentSelectors';
import {
  selectItemState,
  selectItemStates,
} from '../store/selectors/itemSelectors';
import { useAppSelector } from './useAppSelector';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

export interface Forecast extends UseForecast {
  readonly itemState: ItemState;
  /** Null for a use made now. */
  readonly earlierTime: Timestamp | null;
  readonly now: Timestamp;
}

/** Re-renders the caller each minute in the foreground, and when the system time is set. */
function useCurrentTime(): Timestamp {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => clock.subscribe(forceRender), [clock]);
  useEffect(() => {
    const timer = isForeground
      ? setInterval(forceRender, MS_PER_MINUTE)
      : undefined;
    return () => clearInterval(timer);
  }, [isForeground]);

  return clock.now();
}

/** What a use at `earlierTime`, or now, would do. Null once the item is deleted. */
export function useForecast(
  itemId: string,
  earlierTime: Timestamp | null,
): Forecast | null {
  const ledger = useAppSelector(state => selectLedger(state, itemId));
  const itemState = useAppSelector(state => selectItemState(state, itemId));
  const states = useAppSelector(selectItemStates);
  const zone = useAppSelector(selectZone);
  const now = useCurrentTime();
  if (ledger === undefined || itemState === undefined) {
    return null;
  }

  const usedAt = Math.min(earlierTime ?? now, now);
  const forecast = forecastUse({ ledger, states, usedAt, now, zone });
  return forecast && { ...forecast, itemState, earlierTime, now };
}

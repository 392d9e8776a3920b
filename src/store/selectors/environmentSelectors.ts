import {
  getMonthIndex,
  type MonthIndex,
  type TimeZone,
} from '../../engine/calendar';
import type { Timestamp } from '../../engine/records';
import type { Preferences } from '../../services/SystemPreferences';
import { createFormatter } from '../../utils/createFormatter';
import type { RootState } from '../types';
import { createAppSelector } from './createAppSelector';

export function selectNow(state: RootState): Timestamp {
  return state.environment.now;
}

export function selectZone(state: RootState): TimeZone {
  return state.environment.zone;
}

export function selectPreferences(state: RootState): Preferences {
  return state.environment.preferences;
}

export function selectIsForeground(state: RootState): boolean {
  return state.environment.isForeground;
}

export const selectCurrentMonth: (state: RootState) => MonthIndex =
  createAppSelector([selectNow, selectZone], getMonthIndex);

export const selectFormatter = createAppSelector(
  [selectPreferences, selectZone],
  ({ locale, uses24HourClock }, zone) =>
    createFormatter({ locale, uses24HourClock, zone }),
);

import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit';
import type { TimeZone } from '../../engine/calendar';
import type { Timestamp } from '../../engine/records';
import type {
  ExactAlarmPermission,
  NotificationPermission,
} from '../../services/Reminders';
import type { Preferences } from '../../services/SystemPreferences';
import { dataStored } from './dataSlice';

/** The device as of the last command or reconcile. Never persisted. */
export interface Environment {
  /** Does not tick. Countdowns read the clock themselves. */
  readonly now: Timestamp;
  readonly zone: TimeZone;
  readonly preferences: Preferences;
  readonly isForeground: boolean;
  readonly notificationPermission: NotificationPermission;
  readonly exactAlarmPermission: ExactAlarmPermission;
}

export const environmentChanged = createAction<Partial<Environment>>(
  'environment/changed',
);

export function createEnvironmentReducer(
  initialState: Environment,
): Reducer<Environment> {
  return createReducer(initialState, builder => {
    builder
      .addCase(environmentChanged, (state, action) => {
        Object.assign(state, action.payload);
      })
      .addCase(dataStored, (state, action) => {
        state.now = action.payload.now;
      });
  });
}

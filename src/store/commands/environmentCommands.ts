import { hasSameElements } from '../../engine/arrays';
import { awaitWithTimeout } from '../../utils/awaitWithTimeout';
import { environmentChanged } from '../slices/environmentSlice';
import type { Command } from '../types';

/** Keeps the identity of an unchanged zone and preferences, which selectors are memoised on. */
export function refreshEnvironment(): Command {
  return (dispatch, getState, { services }) => {
    const current = getState().environment;
    const zone = services.clock.getTimeZone();
    const preferences = services.systemPreferences.getPreferences();
    const hasSamePreferences = hasSameElements(
      Object.values(preferences),
      Object.values(current.preferences),
    );
    dispatch(
      environmentChanged({
        now: services.clock.now(),
        zone: zone.id === current.zone.id ? current.zone : zone,
        preferences: hasSamePreferences ? current.preferences : preferences,
        isForeground: services.lifecycle.isForeground(),
      }),
    );
  };
}

export function refreshPermissions(): Command<Promise<void>> {
  return async (dispatch, _getState, { services: { reminders } }) => {
    const [notificationPermission, exactAlarmPermission] =
      await awaitWithTimeout(
        Promise.all([
          reminders.getPermission(),
          reminders.getExactAlarmPermission(),
        ]),
      );
    dispatch(
      environmentChanged({ notificationPermission, exactAlarmPermission }),
    );
  };
}

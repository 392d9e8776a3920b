import { configureStore } from '@reduxjs/toolkit';
import { DataRepository } from '../repositories/DataRepository';
import type { Services } from '../services/Services';
import { billingSlice } from './slices/billingSlice';
import { dataSlice } from './slices/dataSlice';
import { createEnvironmentReducer } from './slices/environmentSlice';
import { syncSlice } from './slices/syncSlice';
import type { AppStore, CommandContext } from './types';

export function createAppStore(services: Services): AppStore {
  const extraArgument: CommandContext = {
    services,
    repository: new DataRepository(services),
  };
  return configureStore({
    reducer: {
      billing: billingSlice.reducer,
      data: dataSlice.reducer,
      environment: createEnvironmentReducer({
        now: services.clock.now(),
        zone: services.clock.getTimeZone(),
        preferences: services.systemPreferences.getPreferences(),
        isForeground: services.lifecycle.isForeground(),
        notificationPermission: 'notAsked',
        exactAlarmPermission: 'notApplicable',
      }),
      sync: syncSlice.reducer,
    },
    // Both development checks traverse every log on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

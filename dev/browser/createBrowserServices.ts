import { nanoid } from 'nanoid';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeClock } from '../fakes/FakeClock';
import { FakeSyncStore } from '../fakes/FakeSyncStore';
import { FakeSystemPreferences } from '../fakes/FakeSystemPreferences';
import { browserFiles } from './browserFiles';
import { readPreferences, readTimeZoneId } from './browserSettings';
import { createDateTimePicker } from './createDateTimePicker';
import type { BrowserServices } from './Device';
import type { AddressParameters } from './parameters';
import { openCloud, openStorage, persistFake } from './persistence';

export async function createBrowserServices(
  deviceId: string,
  parameters: AddressParameters,
): Promise<BrowserServices> {
  const fakes = createFakeServices({
    clock: new FakeClock({
      now: Date.now(),
      timeZone: readTimeZoneId(),
      isRunning: true,
    }),
    storage: await openStorage(`${deviceId}/storage/`),
    syncStore: new FakeSyncStore(
      window.parent.sharedCloud ?? (await openCloud()),
    ),
    systemPreferences: new FakeSystemPreferences({
      ...readPreferences(),
      currency: parameters.currency,
      fontScale: parameters.textScale,
      isRightToLeft: parameters.rtl,
    }),
  });
  await Promise.all([
    persistFake('clock', fakes.clock),
    persistFake(`${deviceId}/billing`, fakes.billing),
    persistFake(`${deviceId}/reminders`, fakes.reminders),
    persistFake(`${deviceId}/syncStore`, fakes.syncStore),
    persistFake(`${deviceId}/watch`, fakes.watch),
    persistFake(`${deviceId}/widgets`, fakes.widgets),
  ]);
  return {
    ...fakes,
    DateTimePicker: createDateTimePicker(fakes.clock),
    files: browserFiles,
    createId: () => nanoid(),
    logError: (message, error) => {
      fakes.logError(message, error);
      console.warn(message, error);
    },
  };
}

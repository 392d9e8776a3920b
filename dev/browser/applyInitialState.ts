import { createRuntime } from '../../src/runtime/createRuntime';
import { restoreRecords } from '../../src/store/commands/dataCommands';
import { createSample, type SampleName } from '../samples/createSample';
import type { BrowserServices } from './Device';
import type { AddressParameters } from './parameters';
import { readValue, writeValue } from './persistence';

/** Replaces the app's storage with a sample. No runtime may be running on `services`. */
export async function installSample(
  services: BrowserServices,
  name: SampleName,
): Promise<void> {
  const { clock, reminders, storage, systemPreferences } = services;
  storage.clearFailures();
  (await storage.listKeys()).forEach(key => storage.removeKey(key));
  // A user with items has already answered the permission prompt.
  await reminders.requestPermission();
  const records = createSample(
    name,
    clock.now(),
    systemPreferences.getPreferences().currency,
  );
  const runtime = createRuntime(services);
  await runtime.start();
  runtime.store.dispatch(restoreRecords(records));
  await runtime.reconcile();
  runtime.stop();
}

/** Applies only parameters that differ from the last launch, so that a reload keeps later changes. */
export async function applyInitialState(
  deviceId: string,
  services: BrowserServices,
  parameters: AddressParameters,
): Promise<void> {
  const key = `${deviceId}/parameters`;
  const previous = await readValue<AddressParameters>(key);
  const { now, frozen, tier, notifications, sample } = parameters;
  services.clock.setRunning(!frozen);
  if (now !== undefined && now !== previous?.now) {
    services.clock.setTime(now);
  }
  if (tier !== undefined && tier !== previous?.tier) {
    services.billing.setTier(tier);
  }
  if (
    notifications !== undefined &&
    notifications !== previous?.notifications
  ) {
    services.reminders.setPermission(notifications);
  }
  if (sample !== undefined && sample !== previous?.sample) {
    await installSample(services, sample);
  }
  writeValue(key, parameters);
}

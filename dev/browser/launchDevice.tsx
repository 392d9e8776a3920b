import { flushSync } from 'react-dom';
import type { Root } from 'react-dom/client';
import { App } from '../../App';
import { createRuntime } from '../../src/runtime/createRuntime';
import { addItem } from '../../src/store/commands/itemCommands';
import { corruptRoots } from '../fakes/corruptRoots';
import { applyInitialState, installSample } from './applyInitialState';
import { followBrowserSettings } from './browserSettings';
import { setTheme } from './colorScheme';
import { createBrowserServices } from './createBrowserServices';
import {
  DEVICE_LAUNCH_EVENT,
  FIRST_DEVICE_ID,
  type BrowserServices,
  type Device,
} from './Device';
import { parseParameters, type AddressParameters } from './parameters';
import { erasePersistedState } from './persistence';
import { preparePage } from './preparePage';
import { RootView } from './RootView';
import { setTextScale } from './textScale';

const deviceId = window.frameElement?.getAttribute('name') ?? FIRST_DEVICE_ID;

function followFontScale({ systemPreferences }: BrowserServices): void {
  const applyFontScale = (): void =>
    setTextScale(systemPreferences.getPreferences().fontScale);
  applyFontScale();
  systemPreferences.subscribe(applyFontScale);
}

function createDevice(root: Root, services: BrowserServices): Device {
  const unfollowBrowserSettings = followBrowserSettings(services);
  const runtime = createRuntime(services);
  const relaunchApp = (): void => window.location.reload();
  return {
    services,
    runtime,
    setTheme,
    relaunchApp,
    reminders: () =>
      services.reminders
        .getPending()
        .map(({ itemId, kind, fireAt }) => ({ itemId, kind, fireAt })),
    addItem: input => runtime.store.dispatch(addItem(input)),
    advanceTime: durationMs => services.clock.advanceTime(durationMs),
    loadSample: async name => {
      runtime.stop();
      await installSample(services, name);
      relaunchApp();
    },
    uninstallApp: async () => {
      flushSync(() => root.render(null));
      runtime.stop();
      unfollowBrowserSettings();
      await erasePersistedState();
    },
    installApp: async search => {
      window.history.replaceState(null, '', search);
      const parameters = parseParameters(search);
      setTheme(parameters.theme);
      const newServices = await createBrowserServices(deviceId, parameters);
      await launchApp(root, newServices, parameters);
    },
  };
}

/** The browser's counterpart of index.ts: starts the runtime and renders. */
async function launchApp(
  root: Root,
  services: BrowserServices,
  parameters: AddressParameters,
): Promise<void> {
  await applyInitialState(deviceId, services, parameters);
  if (parameters.unreadable) {
    services.storage.failReads(1);
  }
  if (parameters.corrupt) {
    corruptRoots(services.storage);
  }
  followFontScale(services);

  const device = createDevice(root, services);
  const startup = device.runtime.start();
  root.render(
    <RootView systemPreferences={services.systemPreferences}>
      <App runtime={device.runtime} />
    </RootView>,
  );
  await startup;
  window.bide = device;
  window.frameElement?.dispatchEvent(new Event(DEVICE_LAUNCH_EVENT));
}

export async function launchDevice(
  root: Root,
  parameters: AddressParameters,
): Promise<void> {
  const [services] = await Promise.all([
    createBrowserServices(deviceId, parameters),
    preparePage(),
  ]);
  await launchApp(root, services, parameters);
}

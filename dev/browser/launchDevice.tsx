import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import type { Root } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../App';
import { ROOT_KEY, ROOT_MIRROR_KEY } from '../../src/database/keys';
import { createRuntime } from '../../src/runtime/createRuntime';
import { activateOnSpace } from './activateOnSpace';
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
import './device.css';
import { ignoreNativeDriverWarning } from './ignoreNativeDriverWarning';
import { orderFocusByPosition } from './focusOrder';
import type { AddressParameters } from './parameters';
import { RootView } from './RootView';
import { ICON_FONT_FAMILY, setTextScale } from './textScale';

async function loadIconFont(): Promise<void> {
  const font = new FontFace(ICON_FONT_FAMILY, `url(${iconFontUrl})`);
  document.fonts.add(await font.load());
}

function followFontScale({ systemPreferences }: BrowserServices): void {
  const applyFontScale = (): void =>
    setTextScale(systemPreferences.getPreferences().fontScale);
  applyFontScale();
  systemPreferences.subscribe(applyFontScale);
}

function createDevice(services: BrowserServices): Device {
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
    advanceTime: durationMs => services.clock.advanceTime(durationMs),
    loadSample: async name => {
      runtime.stop();
      await installSample(services, name);
      relaunchApp();
    },
  };
}

/** The browser's counterpart of index.ts: builds the services, starts the runtime and renders. */
export async function launchDevice(
  root: Root,
  parameters: AddressParameters,
): Promise<void> {
  const deviceId = window.frameElement?.getAttribute('name') ?? FIRST_DEVICE_ID;
  const [services] = await Promise.all([
    createBrowserServices(deviceId, parameters),
    loadIconFont(),
  ]);
  await applyInitialState(deviceId, services, parameters);
  if (parameters.unreadable) {
    services.storage.failReads(1);
  }
  if (parameters.corrupt) {
    services.storage.setString(ROOT_KEY, '{');
    services.storage.setString(ROOT_MIRROR_KEY, '{');
  }
  followBrowserSettings(services);
  followFontScale(services);
  document.addEventListener('keydown', activateOnSpace);
  // On by default only on phones. Without it, hidden tabs stay in the focus order.
  enableScreens();
  orderFocusByPosition();
  ignoreNativeDriverWarning();

  const device = createDevice(services);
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

import { nanoid } from 'nanoid';
import { Platform } from 'react-native';
import type { Services } from '../services/Services';
import { cacheTextFiles } from './android/cacheTextFiles';
import { createPlayBilling } from './android/createPlayBilling';
import { DialogDateTimePicker } from './android/DialogDateTimePicker';
import { appLifecycle } from './appLifecycle';
import { createDocumentFiles } from './createDocumentFiles';
import { createLocalReminders } from './createLocalReminders';
import { createMmkvStorage } from './createMmkvStorage';
import { createSystemPreferences } from './createSystemPreferences';
import { createDriveSyncStore } from './drive/createDriveSyncStore';
import { homeLink } from './homeLink';
import { CompactDateTimePicker } from './ios/CompactDateTimePicker';
import { createAppStoreBilling } from './ios/createAppStoreBilling';
import { createCloudKitSyncStore } from './ios/createCloudKitSyncStore';
import { createNativeTextFiles } from './ios/createNativeTextFiles';
import NativeCloudKitIOS from './specs/NativeCloudKitIOS';
import NativeDriveAuthAndroid from './specs/NativeDriveAuthAndroid';
import NativePlayBillingAndroid from './specs/NativePlayBillingAndroid';
import NativeReminders from './specs/NativeReminders';
import NativeStoreKitIOS from './specs/NativeStoreKitIOS';
import NativeTextFilesIOS from './specs/NativeTextFilesIOS';
import NativeWidgets from './specs/NativeWidgets';
import { systemClock } from './systemClock';
import { systemHaptics } from './systemHaptics';
import { watchLink } from './watchLink';

type PlatformServices = Pick<
  Services,
  'billing' | 'files' | 'syncStore' | 'DateTimePicker'
>;

function requireModule<T>(nativeModule: T | null, name: string): T {
  if (!nativeModule) {
    throw new Error(
      `TurboModule "${name}" is not registered on ${Platform.OS}`,
    );
  }
  return nativeModule;
}

function createIosServices(): PlatformServices {
  return {
    billing: createAppStoreBilling(
      requireModule(NativeStoreKitIOS, 'NativeStoreKitIOS'),
    ),
    files: createDocumentFiles(
      createNativeTextFiles(
        requireModule(NativeTextFilesIOS, 'NativeTextFilesIOS'),
      ),
    ),
    syncStore: createCloudKitSyncStore(
      requireModule(NativeCloudKitIOS, 'NativeCloudKitIOS'),
    ),
    DateTimePicker: CompactDateTimePicker,
  };
}

function createAndroidServices(): PlatformServices {
  return {
    billing: createPlayBilling(
      requireModule(NativePlayBillingAndroid, 'NativePlayBillingAndroid'),
    ),
    files: createDocumentFiles(cacheTextFiles),
    syncStore: createDriveSyncStore({
      auth: requireModule(NativeDriveAuthAndroid, 'NativeDriveAuthAndroid'),
    }),
    DateTimePicker: DialogDateTimePicker,
  };
}

export function createServices(): Services {
  return {
    ...(Platform.OS === 'ios' ? createIosServices() : createAndroidServices()),
    clock: systemClock,
    haptics: systemHaptics,
    homeLink,
    lifecycle: appLifecycle,
    reminders: createLocalReminders(NativeReminders),
    storage: createMmkvStorage(),
    systemPreferences: createSystemPreferences(),
    watch: watchLink,
    widgets: NativeWidgets,
    createId: () => nanoid(),
    logError: (message, error) => console.warn(message, error),
  };
}

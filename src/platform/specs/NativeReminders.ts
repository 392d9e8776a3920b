import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type PendingReminder = {
  notificationId: string;
  itemId: string;
  kind: 'half' | 'end';
  fireAt: number;
  title: string;
  body: string;
  isSilent: boolean;
};

type DeliveredReminder = {
  notificationId: string;
  itemId: string;
  fireAt: number;
};

export interface Spec extends TurboModule {
  /** Replaces a pending reminder with the same `notificationId`. `fireAt` is epoch milliseconds. */
  schedule(
    notificationId: string,
    itemId: string,
    kind: string,
    fireAt: number,
    title: string,
    body: string,
    isSilent: boolean,
  ): Promise<void>;
  cancel(notificationIds: ReadonlyArray<string>): Promise<void>;
  /** Returns each field exactly as it was passed to `schedule`. */
  listPending(): Promise<PendingReminder[]>;
  listDelivered(): Promise<DeliveredReminder[]>;
  /** `notificationIds` come from `listDelivered`. */
  removeDelivered(notificationIds: ReadonlyArray<string>): Promise<void>;
  getPermission(): Promise<'notAsked' | 'granted' | 'denied'>;
  requestPermission(): Promise<'granted' | 'denied'>;
  getExactAlarmPermission(): Promise<'notApplicable' | 'granted' | 'denied'>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeReminders');

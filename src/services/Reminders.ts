import type { Timestamp } from '../engine/records';
import type {
  Reminder,
  ReminderContent,
  ReminderKind,
} from '../engine/reminder';

export type NotificationPermission = 'notAsked' | 'granted' | 'denied';

/** `notApplicable` on iOS and before Android 12. */
export type ExactAlarmPermission = 'notApplicable' | 'granted' | 'denied';

export interface ScheduledReminder extends Reminder {
  readonly notificationId: string;
}

export interface DeliveredReminder extends Pick<Reminder, 'itemId' | 'fireAt'> {
  /** For `removeDelivered`. Can differ from the id that `schedule` returned. */
  readonly notificationId: string;
}

export interface Reminders {
  /** Replaces any pending reminder of the same item and kind. Returns the notification id. */
  schedule(
    itemId: string,
    kind: ReminderKind,
    fireAt: Timestamp,
    content: ReminderContent,
  ): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  cancelAllForItem(itemId: string): Promise<void>;
  /** Includes reminders that are due but not yet delivered. */
  listPending(): Promise<readonly ScheduledReminder[]>;
  /** The reminders that are still in the notification tray. */
  listDelivered(): Promise<readonly DeliveredReminder[]>;
  /** Leaves pending reminders untouched. */
  removeDelivered(notificationIds: readonly string[]): Promise<void>;
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  getExactAlarmPermission(): Promise<ExactAlarmPermission>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}

import { getReminderKey } from '../engine/reminder';
import type { Reminders } from '../services/Reminders';
import type { Spec } from './specs/NativeReminders';

export function createLocalReminders(nativeModule: Spec): Reminders {
  return {
    schedule: async (itemId, kind, fireAt, { title, body, isSilent }) => {
      const notificationId = getReminderKey(itemId, kind);
      await nativeModule.schedule(
        notificationId,
        itemId,
        kind,
        fireAt,
        title,
        body,
        isSilent,
      );
      return notificationId;
    },
    cancel: notificationId => nativeModule.cancel([notificationId]),
    cancelAllForItem: itemId =>
      nativeModule.cancel([
        getReminderKey(itemId, 'half'),
        getReminderKey(itemId, 'end'),
      ]),
    listPending: () => nativeModule.listPending(),
    listDelivered: () => nativeModule.listDelivered(),
    removeDelivered: notificationIds =>
      nativeModule.removeDelivered(notificationIds),
    getPermission: () => nativeModule.getPermission(),
    requestPermission: () => nativeModule.requestPermission(),
    getExactAlarmPermission: () => nativeModule.getExactAlarmPermission(),
    openNotificationSettings: () => nativeModule.openNotificationSettings(),
    openExactAlarmSettings: () => nativeModule.openExactAlarmSettings(),
  };
}

import type { Timestamp } from '../../src/engine/records';
import {
  getReminderKey,
  type ReminderContent,
  type ReminderKind,
} from '../../src/engine/reminder';
import type { Clock } from '../../src/services/Clock';
import type {
  DeliveredReminder,
  ExactAlarmPermission,
  NotificationPermission,
  Reminders,
  ScheduledReminder,
} from '../../src/services/Reminders';
import { StatefulFake } from './StatefulFake';

interface RemindersState {
  permission: NotificationPermission;
  /** What the user answers when the permission prompt appears. */
  promptAnswer: 'granted' | 'denied';
  exactAlarmPermission: ExactAlarmPermission;
  /** The methods that reject. */
  failingMethods: readonly (keyof Reminders)[];
  /** Sorted by `fireAt`. */
  pending: readonly ScheduledReminder[];
  /** The notification tray, oldest first. */
  delivered: readonly ScheduledReminder[];
}

interface RemindersCall {
  readonly method: keyof Reminders;
  readonly args: readonly unknown[];
}

export class FakeReminders
  extends StatefulFake<RemindersState>
  implements Reminders
{
  calls: RemindersCall[] = [];
  private readonly clock: Clock;

  constructor(clock: Clock, initialState: Partial<RemindersState> = {}) {
    super({
      permission: 'notAsked',
      promptAnswer: 'granted',
      exactAlarmPermission: 'notApplicable',
      failingMethods: [],
      pending: [],
      delivered: [],
      ...initialState,
    });
    this.clock = clock;
  }

  async schedule(
    itemId: string,
    kind: ReminderKind,
    fireAt: Timestamp,
    content: ReminderContent,
  ): Promise<string> {
    this.beginCall('schedule', itemId, kind, fireAt, content);
    const notificationId = getReminderKey(itemId, kind);
    const pending = this.state.pending
      .filter(reminder => reminder.notificationId !== notificationId)
      .concat({ ...content, itemId, kind, fireAt, notificationId })
      .sort((left, right) => left.fireAt - right.fireAt);
    this.setState({ pending });
    return notificationId;
  }

  async cancel(notificationId: string): Promise<void> {
    this.beginCall('cancel', notificationId);
    this.removePending(reminder => reminder.notificationId === notificationId);
  }

  async cancelAllForItem(itemId: string): Promise<void> {
    this.beginCall('cancelAllForItem', itemId);
    this.removePending(reminder => reminder.itemId === itemId);
  }

  async listPending(): Promise<readonly ScheduledReminder[]> {
    this.beginCall('listPending');
    return this.state.pending;
  }

  async listDelivered(): Promise<readonly DeliveredReminder[]> {
    this.beginCall('listDelivered');
    return this.state.delivered;
  }

  async removeDelivered(notificationIds: readonly string[]): Promise<void> {
    this.beginCall('removeDelivered', notificationIds);
    this.setState({
      delivered: this.state.delivered.filter(
        reminder => !notificationIds.includes(reminder.notificationId),
      ),
    });
  }

  async getPermission(): Promise<NotificationPermission> {
    this.beginCall('getPermission');
    return this.state.permission;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    this.beginCall('requestPermission');
    const { permission, promptAnswer } = this.state;
    const result = permission === 'notAsked' ? promptAnswer : permission;
    this.setPermission(result);
    return result;
  }

  async getExactAlarmPermission(): Promise<ExactAlarmPermission> {
    this.beginCall('getExactAlarmPermission');
    return this.state.exactAlarmPermission;
  }

  async openNotificationSettings(): Promise<void> {
    this.beginCall('openNotificationSettings');
  }

  async openExactAlarmSettings(): Promise<void> {
    this.beginCall('openExactAlarmSettings');
  }

  /** Like a change in system settings, which the app reads on its next foreground. */
  setPermission(permission: NotificationPermission): void {
    this.deliverDueReminders();
    this.setState({ permission });
  }

  getPending(): readonly ScheduledReminder[] {
    this.deliverDueReminders();
    return this.state.pending;
  }

  getDelivered(): readonly ScheduledReminder[] {
    this.deliverDueReminders();
    return this.state.delivered;
  }

  countCalls(method: keyof Reminders): number {
    return this.calls.filter(call => call.method === method).length;
  }

  clearCalls(): void {
    this.calls = [];
  }

  /** Without permission a due reminder is discarded. */
  deliverDueReminders(): void {
    const now = this.clock.now();
    const { pending, delivered, permission } = this.state;
    const due = pending.filter(reminder => reminder.fireAt <= now);
    if (due.length > 0) {
      this.setState({
        pending: pending.slice(due.length),
        delivered:
          permission === 'granted' ? [...delivered, ...due] : delivered,
      });
    }
  }

  private beginCall(method: keyof Reminders, ...args: unknown[]): void {
    this.calls.push({ method, args });
    this.deliverDueReminders();
    if (this.state.failingMethods.includes(method)) {
      throw new Error(`Simulated failure of Reminders.${method}`);
    }
  }

  private removePending(
    isMatch: (reminder: ScheduledReminder) => boolean,
  ): void {
    this.setState({
      pending: this.state.pending.filter(reminder => !isMatch(reminder)),
    });
  }
}

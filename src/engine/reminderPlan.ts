import { toWallClock, type TimeZone } from './calendar';
import { compareIds } from './ledger';
import type { Timestamp } from './records';
import type { ReminderKind } from './reminder';
import type { ItemState } from './replay';
import { MS_PER_HOUR } from './timeUnits';

/** The iOS limit, applied on both platforms. */
export const MAX_PENDING_REMINDERS = 64;
const MIN_COOLDOWN_MS_FOR_HALF = 2 * MS_PER_HOUR;
const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 7;

export interface ReminderSettings {
  readonly notifyHalf: boolean;
  readonly notifyEnd: boolean;
}

export interface PlannedReminder {
  readonly state: ItemState;
  readonly kind: ReminderKind;
  readonly fireAt: Timestamp;
}

/** The enabled reminders of the item's latest cycle, past ones included. */
export function getCycleReminders(
  state: ItemState,
  settings: ReminderSettings,
): PlannedReminder[] {
  const { lastUsedAt, cooldownEndsAt } = state;
  if (lastUsedAt === null || cooldownEndsAt === null) {
    return [];
  }
  const cooldownMs = cooldownEndsAt - lastUsedAt;
  const reminders: PlannedReminder[] = [];
  if (settings.notifyHalf && cooldownMs >= MIN_COOLDOWN_MS_FOR_HALF) {
    reminders.push({
      state,
      kind: 'half',
      fireAt: lastUsedAt + cooldownMs / 2,
    });
  }
  if (settings.notifyEnd) {
    reminders.push({ state, kind: 'end', fireAt: cooldownEndsAt });
  }
  return reminders;
}

/** The soonest future reminders, in firing order. */
export function planReminders(
  states: readonly ItemState[],
  settings: ReminderSettings,
  now: Timestamp,
): PlannedReminder[] {
  return states
    .flatMap(state => getCycleReminders(state, settings))
    .filter(reminder => reminder.fireAt > now)
    .sort(
      (left, right) =>
        left.fireAt - right.fireAt ||
        compareIds(left.state.item.id, right.state.item.id),
    )
    .slice(0, MAX_PENDING_REMINDERS);
}

export function isInQuietHours(at: Timestamp, zone: TimeZone): boolean {
  const hour = toWallClock(at, zone).getUTCHours();
  return hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR;
}

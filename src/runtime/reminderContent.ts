import type { TimeZone } from '../engine/calendar';
import { getRemainingMs } from '../engine/countdown';
import type { ReminderContent, ReminderKind } from '../engine/reminder';
import { isInQuietHours, type PlannedReminder } from '../engine/reminderPlan';
import type { ItemState } from '../engine/replay';
import { i18n } from '../locales/i18n';
import type { Formatter } from '../utils/createFormatter';

/** A formatter is replaced when the zone or locale changes, and a state when its item does. */
const contentCache = new WeakMap<
  ItemState,
  { formatter: Formatter } & Partial<Record<ReminderKind, ReminderContent>>
>();

function createReminderContent(
  { state, kind, fireAt }: PlannedReminder,
  formatter: Formatter,
  zone: TimeZone,
): ReminderContent {
  const { name, emoji, currency } = state.item;
  const amount =
    state.upcomingCredits[state.upcomingCredits.length - 1]?.amount ?? 0;
  const values = {
    name,
    emoji,
    saving: formatter.formatMoney({ amount, currency }),
    timeLeft: formatter.formatSpokenTimeLeft(getRemainingMs(state, fireAt)),
  };
  return {
    title: i18n.t(`reminders.${kind}.title`, values),
    body: i18n.t(
      `reminders.${kind}.${amount > 0 ? 'body' : 'bodyWithoutSaving'}`,
      values,
    ),
    isSilent: isInQuietHours(fireAt, zone),
  };
}

/** Cached, because every reconcile compares the text of up to 64 reminders. */
export function getReminderContent(
  reminder: PlannedReminder,
  formatter: Formatter,
  zone: TimeZone,
): ReminderContent {
  let cached = contentCache.get(reminder.state);
  if (cached?.formatter !== formatter) {
    cached = { formatter };
    contentCache.set(reminder.state, cached);
  }
  return (cached[reminder.kind] ??= createReminderContent(
    reminder,
    formatter,
    zone,
  ));
}

import type { TimeZone } from '../engine/calendar';
import { getRemainingMs } from '../engine/countdown';
import type { ReminderContent } from '../engine/reminder';
import { isInQuietHours, type PlannedReminder } from '../engine/reminderPlan';
import { i18n } from '../locales/i18n';
import type { Formatter } from '../utils/createFormatter';

export function getReminderContent(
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

import { getDayStart } from '../engine/calendar';
import { getCacheExpiry } from '../engine/entitlement';
import type { Timestamp } from '../engine/records';
import { MAX_PENDING_REMINDERS, planReminders } from '../engine/reminderPlan';
import { selectSettings } from '../store/selectors/dataSelectors';
import { selectItemStates } from '../store/selectors/itemSelectors';
import { selectToday } from '../store/selectors/monthSelectors';
import { selectEntitlement } from '../store/selectors/tierSelectors';
import type { RootState } from '../store/types';

/** The next instant at which time alone changes `state`. At most a day away. */
export function getNextReconcileTime(state: RootState): Timestamp {
  const { now, zone } = state.environment;
  const itemStates = selectItemStates(state);
  const nextMidnight = getDayStart(selectToday(state) + 1, zone);
  const times = [
    nextMidnight,
    ...itemStates.map(itemState => itemState.validUntil),
  ];

  const entitlement = selectEntitlement(state);
  if (entitlement !== null) {
    times.push(getCacheExpiry(entitlement), entitlement.expiresAt ?? Infinity);
  }
  const plan = planReminders(itemStates, selectSettings(state), now);
  if (plan.length === MAX_PENDING_REMINDERS) {
    // Each delivery frees a slot for a later reminder.
    times.push(...plan.map(reminder => reminder.fireAt));
  }
  return Math.min(...times.filter(time => time > now));
}

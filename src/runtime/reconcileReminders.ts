import { getReminderKey, type Reminder } from '../engine/reminder';
import { getCycleReminders, planReminders } from '../engine/reminderPlan';
import type { Services } from '../services/Services';
import { selectSettings } from '../store/selectors/dataSelectors';
import {
  selectFormatter,
  selectNow,
} from '../store/selectors/environmentSelectors';
import {
  selectItemState,
  selectItemStates,
} from '../store/selectors/itemSelectors';
import type { RootState } from '../store/types';
import { awaitWithTimeout } from '../utils/awaitWithTimeout';
import { getReminderContent } from './reminderContent';

function getExpectedReminders(state: RootState): Reminder[] {
  const { now, zone } = state.environment;
  return planReminders(selectItemStates(state), selectSettings(state), now).map(
    planned => ({
      itemId: planned.state.item.id,
      kind: planned.kind,
      fireAt: planned.fireAt,
      ...getReminderContent(planned, selectFormatter(state), zone),
    }),
  );
}

/** An inexact alarm can be an hour late. Cancelling it in that window would lose the reminder. */
function isAwaitingDelivery(
  { itemId, kind, fireAt }: Reminder,
  state: RootState,
): boolean {
  const itemState = selectItemState(state, itemId);
  return (
    fireAt <= selectNow(state) &&
    itemState !== undefined &&
    getCycleReminders(itemState, selectSettings(state)).some(
      planned => planned.kind === kind && planned.fireAt === fireAt,
    )
  );
}

function isSameReminder(left: Reminder, right: Reminder | undefined): boolean {
  return (
    left.fireAt === right?.fireAt &&
    left.title === right.title &&
    left.body === right.body &&
    left.isSilent === right.isSilent
  );
}

function indexByKey<T extends Reminder>(
  reminders: readonly T[],
): Map<string, T> {
  return new Map(
    reminders.map(reminder => [
      getReminderKey(reminder.itemId, reminder.kind),
      reminder,
    ]),
  );
}

/** Unlike `Promise.all`, waits for the other calls before it rethrows a rejection. */
async function awaitAll(calls: readonly Promise<unknown>[]): Promise<void> {
  await awaitWithTimeout(Promise.allSettled(calls));
  await Promise.all(calls);
}

/** Makes the pending reminders equal the plan, with calls only for those that differ. */
export async function reconcileReminders(
  { clock, reminders }: Pick<Services, 'clock' | 'reminders'>,
  state: RootState,
): Promise<void> {
  const pending = indexByKey(await awaitWithTimeout(reminders.listPending()));
  const expected = indexByKey(getExpectedReminders(state));
  const canSchedule = state.environment.notificationPermission === 'granted';

  const deletedItemIds = new Set<string>();
  const outdatedIds: string[] = [];
  for (const [key, reminder] of pending) {
    if (selectItemState(state, reminder.itemId) === undefined) {
      deletedItemIds.add(reminder.itemId);
      continue;
    }
    // Scheduling replaces a reminder with the same key, which then needs no cancel.
    const isExpected = canSchedule
      ? expected.has(key)
      : isSameReminder(reminder, expected.get(key));
    if (!isExpected && !isAwaitingDelivery(reminder, state)) {
      outdatedIds.push(reminder.notificationId);
    }
  }

  // Cancel first: beyond its cap, iOS drops requests without an error.
  await awaitAll([
    ...Array.from(deletedItemIds, itemId => reminders.cancelAllForItem(itemId)),
    ...outdatedIds.map(notificationId => reminders.cancel(notificationId)),
  ]);
  if (!canSchedule) {
    return;
  }
  // The app may have been suspended since `state` was read. A reminder that was
  // delivered meanwhile is no longer pending, and scheduling it would repeat it.
  const now = clock.now();
  await awaitAll(
    [...expected]
      .filter(([, reminder]) => reminder.fireAt > now)
      .filter(([key, reminder]) => !isSameReminder(reminder, pending.get(key)))
      .map(([, { itemId, kind, fireAt, ...content }]) =>
        reminders.schedule(itemId, kind, fireAt, content),
      ),
  );
}

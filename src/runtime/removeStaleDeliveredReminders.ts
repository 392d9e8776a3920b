import { getCycleReminders } from '../engine/reminderPlan';
import type { DeliveredReminder, Reminders } from '../services/Reminders';
import { selectSettings } from '../store/selectors/dataSelectors';
import { selectItemState } from '../store/selectors/itemSelectors';
import type { RootState } from '../store/types';
import { awaitWithTimeout } from '../utils/awaitWithTimeout';

function isStale(
  { itemId, fireAt }: DeliveredReminder,
  state: RootState,
): boolean {
  const itemState = selectItemState(state, itemId);
  return (
    itemState === undefined ||
    getCycleReminders(itemState, selectSettings(state)).every(
      planned => planned.fireAt !== fireAt,
    )
  );
}

/** Leaves in the notification tray only the enabled reminders of each live item's latest cycle. */
export async function removeStaleDeliveredReminders(
  reminders: Reminders,
  state: RootState,
): Promise<void> {
  const delivered = await awaitWithTimeout(reminders.listDelivered());
  const staleIds = delivered
    .filter(reminder => isStale(reminder, state))
    .map(reminder => reminder.notificationId);
  if (staleIds.length > 0) {
    await awaitWithTimeout(reminders.removeDelivered(staleIds));
  }
}

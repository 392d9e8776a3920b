import { REFUSED_ITEM_ID, type Receipt } from '../engine/watch/answers';
import {
  parseWatchMessage,
  parseWatchMessageId,
  type WatchMessage,
} from '../engine/watch/messages';
import type { WatchLink } from '../services/WatchLink';
import {
  reassessHeldUses,
  receiveWatchMessages,
} from '../store/commands/watchCommands';
import type { AppDispatch } from '../store/types';
import { awaitWithTimeout } from '../utils/awaitWithTimeout';

/** Stores every message in one commit, and only then removes its inbox entry. */
export async function drainWatchInbox(
  watch: WatchLink,
  dispatch: AppDispatch,
): Promise<Receipt[]> {
  const entries = await awaitWithTimeout(watch.readInbox());
  const messages: WatchMessage[] = [];
  const refusals: Receipt[] = [];
  for (const { json } of entries) {
    const message = parseWatchMessage(json);
    if (message !== null) {
      messages.push(message);
      continue;
    }
    const id = parseWatchMessageId(json);
    if (id !== null) {
      refusals.push({ id, itemId: REFUSED_ITEM_ID });
    }
  }

  if (entries.length > 0) {
    dispatch(receiveWatchMessages(messages));
    await awaitWithTimeout(
      watch.removeInboxEntries(entries.map(entry => entry.entryId)),
    );
  }
  // After the last `await`, because any edit or deletion until now can release a held use.
  dispatch(reassessHeldUses());
  return [...refusals, ...messages];
}

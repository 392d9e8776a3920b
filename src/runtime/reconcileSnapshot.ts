import * as v from 'valibot';
import {
  appendReceipts,
  getWatchAnswer,
  type Receipt,
} from '../engine/watch/answers';
import { serializeSnapshot } from '../engine/watch/snapshot';
import type { SnapshotChannel } from '../services/SnapshotChannel';
import {
  selectHeldUses,
  selectLedgers,
} from '../store/selectors/dataSelectors';
import { selectNow } from '../store/selectors/environmentSelectors';
import { selectSections } from '../store/selectors/itemSelectors';
import { selectTier } from '../store/selectors/tierSelectors';
import type { RootState } from '../store/types';
import { awaitWithTimeout } from '../utils/awaitWithTimeout';

const previousSnapshotSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    generatedAt: v.number(),
    answers: v.array(v.object({ id: v.string(), itemId: v.string() })),
  }),
);

/**
 * Publishes `state` unless `channel` already holds it. The snapshot answers
 * `newReceipts` and every message that the previous snapshot answered.
 */
export async function reconcileSnapshot(
  channel: SnapshotChannel,
  state: RootState,
  newReceipts: readonly Receipt[],
): Promise<void> {
  const previousJson = await awaitWithTimeout(channel.readSnapshot());
  const parsed = v.safeParse(previousSnapshotSchema, previousJson);
  const previous = parsed.success
    ? parsed.output
    : { generatedAt: 0, answers: [] };
  const watchState = {
    ledgers: selectLedgers(state),
    heldUses: selectHeldUses(state),
  };
  const source = {
    sections: selectSections(state),
    tier: selectTier(state),
    answers: appendReceipts(previous.answers, newReceipts).map(receipt =>
      getWatchAnswer(receipt, watchState),
    ),
  };
  if (serializeSnapshot(source, previous.generatedAt) !== previousJson) {
    const generatedAt = Math.max(selectNow(state), previous.generatedAt + 1);
    await awaitWithTimeout(
      channel.publishSnapshot(serializeSnapshot(source, generatedAt)),
    );
  }
}

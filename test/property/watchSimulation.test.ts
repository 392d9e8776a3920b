import { listItems } from '../../dev/watch/core/watchQueue';
import {
  selectHeldUses,
  selectLedgers,
} from '../../src/store/selectors/dataSelectors';
import { selectItemStates } from '../../src/store/selectors/itemSelectors';
import { runWatchSimulation } from '../support/runWatchSimulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 100);
const TIMEOUT_PER_RUN_MS = 500;

function describeUse({ id, itemId, usedAt }) {
  return `${id} of ${itemId} at ${usedAt}`;
}

/** Keeps only what the tests compare, so that thousands of runs fit in memory. */
async function summarizeRun(seed: number) {
  const { app, watch, user } = await runWatchSimulation(seed);
  const state = app.getState();
  const logs = selectLedgers(state)
    .flatMap(ledger => ledger.logs)
    .filter(log => !log.deleted);
  const warnedIds = user.uses.filter(use => use.isWarned).map(use => use.id);
  return {
    seed,
    storedUses: logs.map(describeUse).sort(),
    expectedUses: user.uses
      .filter(use => !use.isCancelled)
      .map(describeUse)
      .sort(),
    unwarnedBreaks: logs.filter(
      log => log.kind === 'broken' && !warnedIds.includes(log.id),
    ),
    backlog: [
      ...watch.state.queue.entries,
      ...app.services.watch.state.inbox,
      ...selectHeldUses(state),
    ],
    watchEnds: Object.fromEntries(
      listItems(watch.state.queue).map(item => [item.id, item.cooldownEndsAt]),
    ),
    phoneEnds: Object.fromEntries(
      selectItemStates(state).map(({ item, cooldownEndsAt }) => [
        item.id,
        cooldownEndsAt,
      ]),
    ),
    seenScreens: [...user.seenScreens],
  };
}

describe(`over ${RUN_COUNT} runs that drop, repeat, delay and reorder messages and restart either side`, () => {
  const runs: Awaited<ReturnType<typeof summarizeRun>>[] = [];

  beforeAll(async () => {
    for (let seed = 1; seed <= RUN_COUNT; seed += 1) {
      runs.push(await summarizeRun(seed));
    }
  }, RUN_COUNT * TIMEOUT_PER_RUN_MS);

  test('every use that was not cancelled is stored once, dated at its tap', () => {
    for (const { seed, storedUses, expectedUses } of runs) {
      expect({ seed, uses: storedUses }).toEqual({ seed, uses: expectedUses });
    }
  });

  test('no use is stored as broken without a warning', () => {
    for (const { seed, unwarnedBreaks } of runs) {
      expect({ seed, unwarnedBreaks }).toEqual({ seed, unwarnedBreaks: [] });
    }
  });

  test('nothing stays queued, in the inbox or held', () => {
    for (const { seed, backlog } of runs) {
      expect({ seed, backlog }).toEqual({ seed, backlog: [] });
    }
  });

  test('the watch ends with the cooldowns of the phone', () => {
    for (const { seed, watchEnds, phoneEnds } of runs) {
      expect({ seed, ends: watchEnds }).toEqual({ seed, ends: phoneEnds });
    }
  });

  test('the runs include logged, unanswered and held uses', () => {
    const seenScreens = [...new Set(runs.flatMap(run => run.seenScreens))];

    expect(seenScreens).toEqual(
      expect.arrayContaining(['logged', 'savedOnWatch', 'heldWarning']),
    );
  });
});

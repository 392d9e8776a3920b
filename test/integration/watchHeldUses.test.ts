import { MS_PER_DAY, SECONDS_PER_DAY } from '../../src/engine/timeUnits';
import type { WatchTap } from '../../src/engine/watch/messages';
import { deleteItem } from '../../src/store/commands/itemCommands';
import { deleteLog } from '../../src/store/commands/logCommands';
import {
  confirmHeldUse,
  discardHeldUse,
} from '../../src/store/commands/watchCommands';
import { selectHeldUses } from '../../src/store/selectors/dataSelectors';
import { deferCall } from '../support/deferCall';
import { startTestApp, type TestApp } from '../support/TestApp';
import {
  createTap,
  deliverMessages,
  getAnswer,
  toUndoJson,
  toUseJson,
} from '../support/watchMessages';

let app: TestApp;
let tap: WatchTap;

function getOutcome() {
  return {
    isHeld: selectHeldUses(app.getState()).length > 0,
    kind: app.getItemState(tap.itemId)?.uses.find(use => use.id === tap.id)
      ?.kind,
    status: getAnswer(app, tap)?.status,
  };
}

const HELD = { isHeld: true, kind: undefined, status: 'held' };
const BROKEN = { isHeld: false, kind: 'broken', status: 'logged' };
const DISCARDED = { isHeld: false, kind: undefined, status: 'discarded' };

// The watch sends an unwarned use on day 2 of a 7-day cooldown that its snapshot lacks.
beforeEach(async () => {
  app = await startTestApp();
  const itemId = await app.addCoolingItem();
  await app.advanceTime(2 * MS_PER_DAY);
  tap = createTap(app, itemId);
  await deliverMessages(app, toUseJson(tap));
});

test('an unwarned use of a Cooling item is held, across a restart', async () => {
  await app.restart();

  expect(getOutcome()).toEqual(HELD);
});

test('a held use keeps the time left at its tap after the cooldown ends', async () => {
  await app.advanceTime(30 * MS_PER_DAY);

  expect(getAnswer(app, tap)).toMatchObject({
    status: 'held',
    remainingSeconds: 5 * SECONDS_PER_DAY,
  });
});

test('a repeated use is held once', async () => {
  await deliverMessages(app, toUseJson(tap));

  expect(selectHeldUses(app.getState())).toEqual([tap]);
});

test('Use anyway on the watch logs it as broken', async () => {
  await deliverMessages(app, toUseJson(tap, { warned: true }));

  expect(getOutcome()).toEqual(BROKEN);
});

test('Use anyway wins over an unwarned copy delivered after it', async () => {
  await deliverMessages(app, toUseJson(tap, { warned: true }), toUseJson(tap));

  expect(getOutcome()).toEqual(BROKEN);
});

test('Use anyway on the phone logs it as broken and answers the watch', async () => {
  await app.runCommand(confirmHeldUse(tap));

  expect(getOutcome()).toEqual(BROKEN);
});

test('Wait on the watch discards it', async () => {
  await deliverMessages(app, toUndoJson(tap));

  expect(getOutcome()).toEqual(DISCARDED);
});

test('Wait on the phone wins over a later Use anyway on the watch', async () => {
  await app.runCommand(discardHeldUse(tap));

  await deliverMessages(app, toUseJson(tap, { warned: true }));

  expect(getOutcome()).toEqual(DISCARDED);
});

test('deleting the log that started the cooldown logs it as kept', async () => {
  const [openingLog] = app.getItemState(tap.itemId).uses;

  await app.runCommand(deleteLog(tap.itemId, openingLog.id));

  expect(getOutcome()).toEqual({
    isHeld: false,
    kind: 'kept',
    status: 'logged',
  });
});

test('deleting its item discards it', async () => {
  await app.runCommand(deleteItem(tap.itemId));

  expect(getOutcome()).toEqual(DISCARDED);
});

test('deleting its item during a reconcile discards it', async () => {
  const releaseResult = deferCall(app.services.reminders, 'getPermission');
  const reconciling = app.runtime.reconcile();
  await new Promise(setImmediate);

  app.runtime.store.dispatch(deleteItem(tap.itemId));
  releaseResult();
  await reconciling;
  await new Promise(setImmediate);

  expect(getOutcome()).toEqual(DISCARDED);
});

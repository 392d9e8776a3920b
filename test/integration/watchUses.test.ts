import { START_TIME } from '../../dev/fakes/FakeClock';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/engine/timeUnits';
import { deleteItem } from '../../src/store/commands/itemCommands';
import { deleteLog } from '../../src/store/commands/logCommands';
import { startTestApp, type TestApp } from '../support/TestApp';
import {
  createTap,
  deliverMessages,
  getAnswer,
  toUndoJson,
  toUseJson,
} from '../support/watchMessages';

let app: TestApp;

// On the free tier, because the watch applies its own lock and the phone takes every use.
beforeEach(async () => {
  app = await startTestApp();
});

test('a use becomes a kept log with its id, dated at the tap', async () => {
  const tap = createTap(app, await app.addItem());
  await app.advanceTime(MS_PER_DAY);

  await deliverMessages(app, toUseJson(tap));

  expect(app.getItemState(tap.itemId).uses).toMatchObject([
    { id: tap.id, usedAt: START_TIME, kind: 'kept', actualCost: 2500 },
  ]);
  expect(getAnswer(app, tap)?.status).toBe('logged');
});

test('a use moves the reminders to its own cooldown', async () => {
  const itemId = await app.addCoolingItem();
  await app.advanceTime(MS_PER_DAY);

  await deliverMessages(
    app,
    toUseJson(createTap(app, itemId), { warned: true }),
  );

  expect(app.getReminderTimes()).toEqual([
    START_TIME + 4.5 * MS_PER_DAY,
    START_TIME + 8 * MS_PER_DAY,
  ]);
});

test('a warned use that arrives twice after the cooldown ended is one broken log and no credit', async () => {
  const itemId = await app.addCoolingItem();
  await app.advanceTime(7 * MS_PER_DAY - MS_PER_HOUR);
  const tap = createTap(app, itemId);
  await app.advanceTime(2 * MS_PER_HOUR);

  await deliverMessages(app, toUseJson(tap, { warned: true }));
  await deliverMessages(app, toUseJson(tap, { warned: true }));

  expect(app.getItemState(itemId)).toMatchObject({
    uses: [
      { kind: 'kept' },
      { kind: 'broken', usedAt: tap.tappedAt, remainingSecondsAtUse: 3600 },
    ],
    credits: [],
  });
});

test('of two items called Coffee only the tapped one is used', async () => {
  const firstId = await app.addItem({ name: 'Coffee' });
  const secondId = await app.addItem({ name: 'Coffee' });

  await deliverMessages(app, toUseJson(createTap(app, secondId)));

  expect(app.getItemState(firstId).uses).toHaveLength(0);
  expect(app.getItemState(secondId).uses).toHaveLength(1);
});

test('an undo restores the cooldown and reminders that its use replaced', async () => {
  const itemId = await app.addCoolingItem();
  const expectedReminderTimes = app.getReminderTimes();
  await app.advanceTime(MS_PER_DAY);
  const tap = createTap(app, itemId);
  await deliverMessages(app, toUseJson(tap, { warned: true }));

  await deliverMessages(app, toUndoJson(tap));

  expect(app.getItemState(itemId).cooldownEndsAt).toBe(
    START_TIME + 7 * MS_PER_DAY,
  );
  expect(app.getReminderTimes()).toEqual(expectedReminderTimes);
  expect(getAnswer(app, tap)?.status).toBe('discarded');
});

test('an undo that arrives before its use cancels it, across a restart', async () => {
  const tap = createTap(app, await app.addItem());
  await deliverMessages(app, toUndoJson(tap));
  await app.restart();

  await deliverMessages(app, toUseJson(tap));

  expect(app.getItemState(tap.itemId).uses).toEqual([]);
  expect(getAnswer(app, tap)?.status).toBe('discarded');
});

test('a repeated use does not restore a log that the phone deleted', async () => {
  const tap = createTap(app, await app.addItem());
  await deliverMessages(app, toUseJson(tap));
  await app.runCommand(deleteLog(tap.itemId, tap.id));

  await deliverMessages(app, toUseJson(tap));

  expect(app.getItemState(tap.itemId).uses).toEqual([]);
});

test('a use of a deleted item is discarded', async () => {
  const tap = createTap(app, await app.addItem());
  await app.runCommand(deleteItem(tap.itemId));

  await deliverMessages(app, toUseJson(tap));

  expect(app.getItemState(tap.itemId)).toBeUndefined();
  expect(getAnswer(app, tap)?.status).toBe('discarded');
});

test('a use of an unknown item is discarded', async () => {
  const tap = createTap(app, 'unknown');

  await deliverMessages(app, toUseJson(tap));

  expect(getAnswer(app, tap)?.status).toBe('discarded');
});

test('a use from a watch whose clock is two seconds fast starts its cooldown', async () => {
  const tap = {
    ...createTap(app, await app.addItem()),
    tappedAt: START_TIME + 2000,
  };

  await deliverMessages(app, toUseJson(tap));

  expect(app.getItemState(tap.itemId).cooldownEndsAt).toBe(
    tap.tappedAt + 7 * MS_PER_DAY,
  );
});

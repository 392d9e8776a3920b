import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/engine/timeUnits';
import type { WatchTap } from '../../src/engine/watch/messages';
import { selectLedgers } from '../../src/store/selectors/dataSelectors';
import { startTestApp, type TestApp } from '../support/TestApp';
import {
  createTap,
  deliverMessages,
  getAnswer,
  getSnapshot,
  toUseJson,
} from '../support/watchMessages';

let app: TestApp;
let tap: WatchTap;

beforeEach(async () => {
  app = await startTestApp();
  tap = createTap(app, await app.addItem());
});

function getUseIds() {
  return app.getItemState(tap.itemId).uses.map(use => use.id);
}

function createWarnedUses(useCount: number) {
  return Array.from({ length: useCount }, (_, index) =>
    toUseJson(tap, {
      id: `use${index}`,
      tappedAt: tap.tappedAt + index * MS_PER_MINUTE,
      warned: true,
    }),
  );
}

test('a use that arrived while the app was not running is stored at launch', async () => {
  app.runtime.stop();
  app.services.watch.receiveMessage(toUseJson(tap));

  await app.restart();

  expect(getUseIds()).toEqual([tap.id]);
  expect(app.services.watch.state.inbox).toEqual([]);
});

test.each(['', 'null', '[]', '{"version":1,"type":"us', '{"id":"not an id"}'])(
  'the malformed message %j does not block the next one',
  async json => {
    await deliverMessages(app, json, toUseJson(tap));

    expect(getUseIds()).toEqual([tap.id]);
    expect(app.services.watch.state.inbox).toEqual([]);
  },
);

test.each([{ version: 2 }, { tappedAt: 'now' }, { type: 'snooze' }])(
  'a message with %j is answered as refused',
  async overrides => {
    await deliverMessages(app, toUseJson(tap, overrides));

    expect(getUseIds()).toEqual([]);
    expect(getAnswer(app, tap)).toMatchObject({
      status: 'refused',
      itemId: '',
    });
  },
);

test('a refused id is logged when it arrives again in a readable message', async () => {
  await deliverMessages(app, toUseJson(tap, { version: 2 }));

  await deliverMessages(app, toUseJson(tap));

  expect(getAnswer(app, tap)?.status).toBe('logged');
});

describe.each(['throw', 'drop', 'truncate'] as const)(
  'after a write fails with mode=%s',
  mode => {
    beforeEach(async () => {
      app.services.storage.failWritesFrom(1, mode);
      await deliverMessages(app, toUseJson(tap));
    });

    test('the message stays in the inbox, unanswered', () => {
      expect(app.services.watch.state.inbox).toHaveLength(1);
      expect(getAnswer(app, tap)).toBeUndefined();
    });

    test('the next launch stores the use', async () => {
      app.services.storage.clearFailures();

      await app.restart();

      expect(getUseIds()).toEqual([tap.id]);
    });
  },
);

test('a message stays in the inbox while storage is unreadable', async () => {
  app.services.storage.failReads();
  await app.restart();

  await deliverMessages(app, toUseJson(tap));

  expect(app.services.watch.state.inbox).toHaveLength(1);
});

test.each(['removeInboxEntries', 'publishSnapshot'] as const)(
  'after %s fails, a resent use is stored once and answered',
  async method => {
    const spy = jest
      .spyOn(app.services.watch, method)
      .mockRejectedValue(new Error('Simulated failure'));
    await deliverMessages(app, toUseJson(tap));
    spy.mockRestore();

    await deliverMessages(app, toUseJson(tap));

    expect(getUseIds()).toEqual([tap.id]);
    expect(getAnswer(app, tap)?.status).toBe('logged');
  },
);

test('200 queued uses take one commit, one snapshot and two reminder calls', async () => {
  const { reminders, watch } = app.services;
  await app.advanceTime(MS_PER_DAY);
  const ledgerVersions = new Set([selectLedgers(app.getState())]);
  app.runtime.store.subscribe(() =>
    ledgerVersions.add(selectLedgers(app.getState())),
  );
  const publishCountBefore = watch.publishCount;

  await deliverMessages(app, ...createWarnedUses(200));

  expect({
    useCount: getUseIds().length,
    commitCount: ledgerVersions.size - 1,
    publishCount: watch.publishCount - publishCountBefore,
    scheduleCount: reminders.countCalls('schedule'),
  }).toEqual({
    useCount: 200,
    commitCount: 1,
    publishCount: 1,
    scheduleCount: 2,
  });
});

test('a use beyond the 200 answered ones is answered when it is resent', async () => {
  const messages = createWarnedUses(201);
  const getAnsweredIds = () =>
    getSnapshot(app).answers.map(answer => answer.id);
  await app.advanceTime(MS_PER_DAY);
  await deliverMessages(app, ...messages);
  expect(getAnsweredIds()).not.toContain('use0');

  await deliverMessages(app, messages[0]);

  expect(getAnsweredIds()).toContain('use0');
});

import type { ItemState } from '../../../src/engine/replay';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  SECONDS_PER_HOUR,
} from '../../../src/engine/timeUnits';
import { PROTOCOL_VERSION } from '../../../src/engine/watch/messages';
import { deleteItem, editItem } from '../../../src/store/commands/itemCommands';
import {
  correctLog,
  deleteLog,
  logUse,
  restoreLog,
} from '../../../src/store/commands/logCommands';
import { setSyncEnabled } from '../../../src/store/commands/syncCommands';
import { selectItemStates } from '../../../src/store/selectors/itemSelectors';
import type { TestApp } from '../TestApp';
import type { SyncSimulation } from './SyncSimulation';

type WeightedEvent = [weight: number, runEvent: () => unknown];

const CLOCK_SKEWS_MS = [
  0,
  0,
  MS_PER_HOUR,
  -MS_PER_HOUR,
  20 * MS_PER_DAY,
  -3 * MS_PER_DAY,
];

function listDeviceEvents(
  simulation: SyncSimulation,
  app: TestApp,
): WeightedEvent[] {
  const { lifecycle, syncStore } = app.services;
  const { dispatch } = app.runtime.store;
  return [
    // Not awaited, so that later events interleave with the sync.
    [
      24,
      () => {
        app.runtime.start();
      },
    ],
    [3, () => syncStore.setFailure('offline')],
    [6, () => syncStore.setFailure(null)],
    [3, () => syncStore.interruptNextPush(simulation.pickInteger(0, 3))],
    [3, () => syncStore.loseNextAcknowledgement()],
    [4, () => app.restart()],
    [4, () => lifecycle.setForeground(!lifecycle.isForeground())],
    [
      4,
      () =>
        simulation.setClockSkew(app, simulation.pickElement(CLOCK_SKEWS_MS)),
    ],
    [
      2,
      () =>
        dispatch(setSyncEnabled(simulation.pickElement([true, true, false]))),
    ],
    [1, () => simulation.cloud.eraseRecords()],
    [2, () => addSimulatedItem(simulation, app)],
  ];
}

function listItemEvents(
  simulation: SyncSimulation,
  app: TestApp,
  { item }: ItemState,
): WeightedEvent[] {
  const { clock, createId } = app.services;
  const { dispatch } = app.runtime.store;
  const itemId = item.id;

  function logPhoneUse() {
    const id = createId();
    const usedAt =
      clock.now() - simulation.pickElement([0, 0, 5 * MS_PER_HOUR]);
    dispatch(logUse({ id, itemId, usedAt, warned: true }));
    simulation.itemIdsByLogId.set(id, itemId);
  }

  function logWatchUse() {
    const tap = {
      version: PROTOCOL_VERSION,
      id: createId(),
      itemId,
      tappedAt: clock.now(),
    } as const;
    const warned = simulation.pickElement([true, false]);
    simulation.watchMessages.push({ ...tap, type: 'use', warned });
    simulation.itemIdsByLogId.set(tap.id, itemId);
    if (simulation.pickInteger(1, 5) === 1) {
      simulation.watchMessages.push({ ...tap, type: 'undo' });
      simulation.deletedIds.add(tap.id);
    }
  }

  function renameItem() {
    dispatch(
      editItem(itemId, { name: `Item ${simulation.pickInteger(1, 99)}` }),
    );
    simulation.rewrittenIds.add(itemId);
  }

  function changeTerms() {
    const cooldownSeconds = simulation.pickInteger(1, 12) * SECONDS_PER_HOUR;
    const costPerUse = simulation.pickInteger(0, 9999);
    dispatch(editItem(itemId, { cooldownSeconds, costPerUse }));
  }

  function removeItem() {
    dispatch(deleteItem(itemId));
    simulation.deletedIds.add(itemId);
  }

  return [
    [18, logPhoneUse],
    [app === simulation.apps[0] ? 18 : 0, logWatchUse],
    [4, renameItem],
    [4, changeTerms],
    [1, removeItem],
  ];
}

function listLogEvents(
  simulation: SyncSimulation,
  app: TestApp,
  { uses }: ItemState,
): WeightedEvent[] {
  if (uses.length === 0) {
    return [];
  }
  const { dispatch } = app.runtime.store;
  const { id, itemId } = simulation.pickElement(uses);

  function removeLog() {
    simulation.deletedLogs.push(dispatch(deleteLog(itemId, id))!);
    simulation.deletedIds.add(id);
  }

  function correctCost() {
    dispatch(
      correctLog(itemId, id, { actualCost: simulation.pickInteger(0, 9999) }),
    );
    simulation.rewrittenIds.add(id);
  }

  return [
    [4, removeLog],
    [4, correctCost],
  ];
}

function listEvents(simulation: SyncSimulation, app: TestApp) {
  const events = listDeviceEvents(simulation, app);
  const itemStates = selectItemStates(app.getState());
  if (itemStates.length > 0) {
    const itemState = simulation.pickElement(itemStates);
    events.push(
      ...listItemEvents(simulation, app, itemState),
      ...listLogEvents(simulation, app, itemState),
    );
  }
  if (simulation.watchMessages.length > 0) {
    const message = simulation.pickElement(simulation.watchMessages);
    events.push([8, () => simulation.deliverWatchMessage(message)]);
  }
  if (simulation.deletedLogs.length > 0) {
    const log = simulation.pickElement(simulation.deletedLogs);
    events.push([
      2,
      () => {
        app.runtime.store.dispatch(restoreLog(log));
        simulation.rewrittenIds.add(log.id);
      },
    ]);
  }
  return events;
}

export async function addSimulatedItem(
  simulation: SyncSimulation,
  app: TestApp,
) {
  const cooldownSeconds = simulation.pickInteger(1, 12) * SECONDS_PER_HOUR;
  simulation.itemIds.add(await app.addItem({ cooldownSeconds }));
}

/** Runs one event on one device, and then advances the syncs in flight by a few microtasks. */
export async function runRandomEvent(simulation: SyncSimulation) {
  const events = listEvents(
    simulation,
    simulation.pickElement(simulation.apps),
  );
  const runEvent = simulation.pickElement(
    events.flatMap(([weight, event]) =>
      Array<typeof event>(weight).fill(event),
    ),
  );
  await runEvent();
  simulation.advanceTime(simulation.pickElement([0, 0, 1, 3 * MS_PER_HOUR]));
  for (let count = simulation.pickInteger(0, 20); count > 0; count -= 1) {
    await Promise.resolve();
  }
}

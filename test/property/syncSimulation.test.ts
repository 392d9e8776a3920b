import { compareIds } from '../../src/engine/ledger';
import { listRecords } from '../../src/engine/sync/dirtyRecords';
import { decodeCloudRecord } from '../../src/engine/sync/payloadCodec';
import { SyncError } from '../../src/services/SyncStore';
import { selectLedgers } from '../../src/store/selectors/dataSelectors';
import { selectItemStates } from '../../src/store/selectors/itemSelectors';
import {
  addSimulatedItem,
  runRandomEvent,
} from '../support/sync/simulationEvents';
import { syncInOrder } from '../support/sync/syncedApps';
import { SyncSimulation } from '../support/sync/SyncSimulation';
import type { TestApp } from '../support/TestApp';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 50);
const TIMEOUT_MS_PER_RUN = 1000;
const EVENT_COUNT = 60;

async function runSimulation(seed: number) {
  const simulation = new SyncSimulation(seed);
  await simulation.startApps();
  await addSimulatedItem(simulation, simulation.apps[0]);
  await syncInOrder(...simulation.apps);
  for (let count = 0; count < EVENT_COUNT; count += 1) {
    await runRandomEvent(simulation);
  }
  await simulation.convergeApps();
  simulation.apps.forEach(app => app.stop());
  return simulation;
}

function sortById<T extends { id: string }>(records: T[]) {
  return records.sort((left, right) => compareIds(left.id, right.id));
}

function getVisibleState(app: TestApp) {
  const itemStates = selectItemStates(app.getState());
  return {
    items: sortById(itemStates.map(state => ({ id: state.item.id, ...state }))),
    saved: app.getMonthSummary().saved,
    reminderTimes: app.getReminderTimes(),
  };
}

function expectConvergence({ apps, cloud }: SyncSimulation) {
  const cloudRecords = sortById(
    cloud.getRecords().map(envelope => decodeCloudRecord(envelope)!),
  );
  for (const app of apps) {
    expect(
      sortById(selectLedgers(app.getState()).flatMap(listRecords)),
    ).toEqual(cloudRecords);
    expect(getVisibleState(app)).toEqual(getVisibleState(apps[0]));
  }
}

/** Ignores a record that was both deleted and rewritten, since either write may win. */
function expectNothingLostOrDoubled(simulation: SyncSimulation) {
  const { apps, itemIds, itemIdsByLogId, deletedIds, rewrittenIds } =
    simulation;
  const getRecordAndItemIds = (id: string) => [
    id,
    itemIdsByLogId.get(id) ?? id,
  ];
  const isDeleted = (id: string) =>
    getRecordAndItemIds(id).some(candidate => deletedIds.has(candidate));
  const isContested = (id: string) =>
    getRecordAndItemIds(id).some(
      candidate => deletedIds.has(candidate) && rewrittenIds.has(candidate),
    );

  const expectedIds = [...itemIds, ...itemIdsByLogId.keys()].filter(
    id => !isDeleted(id),
  );
  const actualIds = selectLedgers(apps[0].getState())
    .filter(ledger => !ledger.item!.deleted)
    .flatMap(({ item, logs }) => [item!, ...logs])
    .filter(record => !record.deleted && !isContested(record.id))
    .map(record => record.id);
  expect(actualIds.sort()).toEqual(expectedIds.sort());
}

function expectOnlySimulatedErrors({ apps }: SyncSimulation) {
  const errors = apps.flatMap(app => app.services.loggedErrors);
  expect(errors.filter(({ error }) => !(error instanceof SyncError))).toEqual(
    [],
  );
}

it(
  `converges three devices and a watch in ${RUN_COUNT} runs with faults`,
  async () => {
    for (let seed = 1; seed <= RUN_COUNT; seed += 1) {
      const simulation = await runSimulation(seed);
      try {
        expectConvergence(simulation);
        expectNothingLostOrDoubled(simulation);
        expectOnlySimulatedErrors(simulation);
      } catch (error) {
        throw new Error(`seed=${seed}: ${error}`);
      }
    }
  },
  RUN_COUNT * TIMEOUT_MS_PER_RUN,
);

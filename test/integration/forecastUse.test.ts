import { START_TIME } from '../../dev/fakes/FakeClock';
import { forecastUse } from '../../src/engine/forecastUse';
import { MS_PER_DAY, SECONDS_PER_DAY } from '../../src/engine/timeUnits';
import { editItem } from '../../src/store/commands/itemCommands';
import { selectLedger } from '../../src/store/selectors/dataSelectors';
import { selectItemStates } from '../../src/store/selectors/itemSelectors';
import { startTestApp, type TestApp } from '../support/TestApp';

let app: TestApp;
let itemId: string;

function forecastUseAt(usedAt: number) {
  const state = app.getState();
  const { now, zone } = state.environment;
  const ledger = selectLedger(state, itemId)!;
  const states = selectItemStates(state);
  return forecastUse({ ledger, states, usedAt, now, zone })!;
}

function getForfeitedAmount(day: number) {
  return forecastUseAt(START_TIME + day * MS_PER_DAY).forfeitedAmount;
}

// Day 5 of a 7-day cooldown that is worth 25.
beforeEach(async () => {
  app = await startTestApp();
  itemId = await app.addCoolingItem();
  await app.advanceTime(5 * MS_PER_DAY);
});

test('a use during the running cooldown forfeits its credit', () => {
  expect(getForfeitedAmount(5)).toBe(2500);
});

test('a use after the cooldown forfeits nothing', async () => {
  await app.advanceTime(3 * MS_PER_DAY);
  expect(getForfeitedAmount(7)).toBe(0);
});

test('a use dated inside an ended cooldown forfeits its credit', async () => {
  await app.advanceTime(3 * MS_PER_DAY);
  expect(getForfeitedAmount(6)).toBe(2500);
});

test('a use dated inside an already broken cooldown forfeits nothing', async () => {
  await app.logUse(itemId);
  expect(getForfeitedAmount(4)).toBe(0);
});

test('a use dated before the edit that ended the cooldown forfeits its credit', async () => {
  await app.runCommand(
    editItem(itemId, { cooldownSeconds: 3 * SECONDS_PER_DAY }),
  );
  expect(getForfeitedAmount(4)).toBe(2500);
});

test('the credit of a use under a clock set ahead is not counted', async () => {
  await app.advanceTime(365 * MS_PER_DAY);
  await app.logUse(itemId);
  await app.advanceTime(-365 * MS_PER_DAY);
  expect(getForfeitedAmount(5)).toBe(2500);
});

test('a time before 1970, which a date picker allows, has a forecast', () => {
  expect(forecastUseAt(Date.UTC(1969, 0)).assessment.kind).toBe('kept');
});

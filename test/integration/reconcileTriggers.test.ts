import { FakeClock } from '../../dev/fakes/FakeClock';
import {
  MS_PER_HOUR,
  MS_PER_MINUTE,
  SECONDS_PER_HOUR,
} from '../../src/engine/timeUnits';
import { logUse } from '../../src/store/commands/logCommands';
import { selectSections } from '../../src/store/selectors/itemSelectors';
import { startTestApp, type TestApp } from '../support/TestApp';

const TWO_HOURS_BEFORE_FEBRUARY = Date.parse('2027-01-31T22:00:00-05:00');

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startTestApp({
    clock: new FakeClock({ now: TWO_HOURS_BEFORE_FEBRUARY, isRunning: true }),
  });
});

afterEach(() => jest.useRealTimers());

test('a command triggers a reconcile', async () => {
  const itemId = await app.addItem();
  app.runtime.store.dispatch(logUse({ id: 'use', itemId, warned: false }));
  await jest.advanceTimersByTimeAsync(0);
  expect(app.getReminderTimes()).toHaveLength(2);
});

test('a cooldown that ends with the app open moves to Ready', async () => {
  await app.addCoolingItem({ cooldownSeconds: SECONDS_PER_HOUR });
  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);
  expect(selectSections(app.getState()).ready).toHaveLength(1);
});

test('a month that ends with the app open resets the figures', async () => {
  await app.addCoolingItem();
  expect(app.getComplianceRate()).toBe(100);
  await jest.advanceTimersByTimeAsync(2 * MS_PER_HOUR);
  expect(app.getComplianceRate()).toBeNull();
});

test('a failed step is retried within a minute', async () => {
  const { reminders } = app.services;
  reminders.setState({ failingMethods: ['schedule'] });
  await app.addCoolingItem();
  await jest.advanceTimersByTimeAsync(0);
  reminders.setState({ failingMethods: [] });
  await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);
  expect(app.getReminderTimes()).toHaveLength(2);
});

test('no timer runs in the background', async () => {
  await app.addCoolingItem();
  app.services.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('returning to the foreground credits what ended meanwhile', async () => {
  await app.addCoolingItem({ cooldownSeconds: SECONDS_PER_HOUR });
  app.services.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);
  app.services.lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(app.getMonthSummary().saved).toEqual([
    { amount: 2500, currency: 'USD' },
  ]);
});

test('a reconcile with nothing changed writes nothing', async () => {
  await app.addCoolingItem();
  const { storage, widgets } = app.services;
  const countsBefore = [storage.writeCount, widgets.publishCount];
  await app.advanceTime(MS_PER_HOUR);
  expect([storage.writeCount, widgets.publishCount]).toEqual(countsBefore);
});

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createTimeZone } from '../../../dev/fakes/createTimeZone';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/engine/timeUnits';

test('a zone changes its offset at the instant of the transition', () => {
  const zone = createTimeZone('America/New_York');
  const transition = Date.parse('2027-03-14T07:00Z');
  expect(zone.getUtcOffset(transition - 1)).toBe(-5 * MS_PER_HOUR);
  expect(zone.getUtcOffset(transition)).toBe(-4 * MS_PER_HOUR);
});

test('failWrite counts from the next write and affects only that one', () => {
  const storage = new FakeStorage();
  storage.setString('a', 'full');
  storage.failWrite(2, 'truncate');
  ['b', 'c', 'd'].forEach(key => storage.setString(key, 'full'));
  expect([...storage.entries.values()]).toEqual(['full', 'full', 'fu', 'full']);
});

test('a reminder is delivered when the clock reaches fireAt', async () => {
  const { clock, reminders } = createFakeServices();
  const content = { title: 'Title', body: 'Body', isSilent: false };
  await reminders.requestPermission();
  await reminders.schedule('item', 'end', clock.now() + 1, content);
  expect(reminders.getDelivered()).toEqual([]);

  clock.advanceTime(1);

  expect(reminders.getDelivered()).toMatchObject([{ itemId: 'item' }]);
  expect(reminders.getPending()).toEqual([]);
});

test('a cancelled subscription lasts until the end of its period', () => {
  const { billing, clock } = createFakeServices();
  billing.setTier('pro');
  billing.cancelRenewal();
  clock.advanceTime(30 * MS_PER_DAY - 1);
  expect(billing.getTier()).toBe('pro');

  clock.advanceTime(1);

  expect(billing.getTier()).toBe('free');
});

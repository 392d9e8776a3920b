import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeSystemPreferences } from '../../dev/fakes/FakeSystemPreferences';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_SECOND,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
} from '../../src/engine/timeUnits';
import { deleteItem } from '../../src/store/commands/itemCommands';
import { startTestApp, type TestApp } from '../support/TestApp';
import { advanceTimers, pressButton, renderApp } from './support/renderApp';

async function openTakeoutSheet(app: TestApp) {
  await renderApp(app);
  await pressButton(/^Takeout,/);
}

async function pressImmediately(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Takeout is used in January and is still Cooling in February. */
async function startInMonthWithoutUses() {
  const app = await startTestApp();
  const itemId = await app.addCoolingItem({
    cooldownSeconds: 30 * SECONDS_PER_DAY,
  });
  await app.advanceTime(15 * MS_PER_DAY);
  return { app, itemId };
}

describe('the compliance notice', () => {
  test('gives only the new rate when the month has none yet', async () => {
    const { app } = await startInMonthWithoutUses();

    await openTakeoutSheet(app);

    expect(
      screen.getByText('Your compliance rate will drop'),
    ).toBeOnTheScreen();
    expect(screen.getByText('to 0%')).toBeOnTheScreen();
  });

  test('says when the rate is already 0%', async () => {
    const { app, itemId } = await startInMonthWithoutUses();
    await app.logUse(itemId);

    await openTakeoutSheet(app);

    expect(screen.getByText('already at 0%')).toBeOnTheScreen();
  });

  test('says "under 1%" when rounding hides the drop', async () => {
    const app = await startTestApp();
    const itemId = await app.addItem({ cooldownSeconds: SECONDS_PER_HOUR });
    for (let useCount = 0; useCount < 200; useCount += 1) {
      await app.advanceTime(MS_PER_HOUR);
      await app.logUse(itemId);
    }

    await openTakeoutSheet(app);

    expect(screen.getByText('by under 1%')).toBeOnTheScreen();
  });
});

describe('the second tap of a double tap', () => {
  test.each([false, true])(
    'logs nothing in a sheet that has just opened, with isReduceMotionEnabled=%s',
    async isReduceMotionEnabled => {
      const app = await startTestApp({
        systemPreferences: new FakeSystemPreferences({ isReduceMotionEnabled }),
      });
      const itemId = await app.addItem();
      await openTakeoutSheet(app);

      await pressImmediately('Use now');

      expect(app.getItemState(itemId).uses).toEqual([]);
    },
  );

  test.each(['Confirm', 'Wait'])(
    'does not reach %s after Use anyway',
    async buttonName => {
      const app = await startTestApp();
      await app.addCoolingItem();
      await openTakeoutSheet(app);
      await pressButton('Use anyway');

      await pressImmediately(buttonName);
      await advanceTimers(MS_PER_SECOND);

      expect(screen.getByText('Log Takeout')).toBeOnTheScreen();
    },
  );
});

test('a break plays the warning haptic, then the success haptic', async () => {
  const app = await startTestApp();
  await app.addCoolingItem();
  await openTakeoutSheet(app);

  await pressButton('Use anyway');
  await pressButton('Confirm');

  expect(app.services.haptics.effects).toEqual(['warning', 'success']);
});

test('Use Confirm becomes the warning when another device uses the item', async () => {
  const app = await startTestApp();
  const itemId = await app.addItem();
  await openTakeoutSheet(app);

  await act(() => app.logUse(itemId));

  expect(screen.getByText('Takeout is still cooling')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use now' })).toBeNull();
});

test('Use now warns instead of logging when the clock has moved back unnoticed', async () => {
  const app = await startTestApp();
  const itemId = await app.addCoolingItem();
  await app.advanceTime(8 * MS_PER_DAY);
  await openTakeoutSheet(app);
  app.services.clock.advanceTimeSilently(-2 * MS_PER_DAY);

  await pressButton('Use now');

  expect(screen.getByText('Takeout is still cooling')).toBeOnTheScreen();
  expect(app.getItemState(itemId).uses).toHaveLength(1);
});

test('the sheet closes when its item is deleted', async () => {
  const app = await startTestApp();
  const itemId = await app.addItem();
  await openTakeoutSheet(app);

  await act(() => app.runCommand(deleteItem(itemId)));

  expect(screen.queryByRole('button', { name: 'Use now' })).toBeNull();
  expect(screen.getByText('No cooldowns yet')).toBeOnTheScreen();
});

import { START_TIME } from '../../dev/fakes/FakeClock';
import { MS_PER_DAY } from '../../src/engine/timeUnits';
import { storeTakeout } from './support/addItem';
import { test } from './support/HomePage';
import { expect } from './support/test';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await storeTakeout(page);
});

test.describe('a Ready item', () => {
  test('a double tap logs once', async ({ home }) => {
    await home.getRow().click();

    await home.getButton('Use now').dblclick();

    await expect(home.getRow()).toContainText('7d');
    expect(await home.readLogs()).toHaveLength(1);
  });

  test('a use survives killing the app as the sheet closes', async ({
    app,
    home,
  }) => {
    await home.getRow().click();
    await home.getButton('Use now').click();

    await app.relaunch();

    await expect(home.getRow()).toContainText('7d');
    expect(await home.readLogs()).toHaveLength(1);
  });

  test('a future time is refused', async ({ home }) => {
    await home.getRow().click();

    await home.chooseEarlierTime('2027-01-22T12:00');

    await expect(home.getSheet()).toContainText('That time is in the future');
    await expect(home.getButton('Log use')).toBeDisabled();
  });

  test('a mistyped year is refused', async ({ home }) => {
    await home.getRow().click();

    await home.chooseEarlierTime('1027-01-20T12:00');

    await expect(home.getSheet()).toContainText('That date is before 1970');
    await expect(home.getButton('Log use')).toBeDisabled();
  });
});

test.describe('a Cooling item', () => {
  test.beforeEach(({ home }) => home.logKeptUse());

  test('Undo takes the use and its reminders back', async ({ app, home }) => {
    await home.getButton('Undo').click();

    await expect(home.getRow()).toContainText('Ready');
    await expect(home.getCompliance()).toContainText('—');
    await expect.poll(() => app.getReminders()).toEqual([]);
  });

  test('an open warning becomes Use Confirm at the end, and keeps its note', async ({
    app,
    home,
  }) => {
    await home.openBreakDetails();
    await home.getField('Note').fill('late dinner');

    await app.advanceTime(7 * MS_PER_DAY);
    await home.closeSheetWith('Use now');

    expect((await home.readLogs())[1]).toMatchObject({
      kind: 'kept',
      note: 'late dinner',
    });
  });

  test('a forgotten use is warned of and judged at its own time', async ({
    app,
    home,
  }) => {
    await app.advanceTime(8 * MS_PER_DAY);
    await expect(home.getSavings()).toContainText('$25.00');
    await home.getRow().click();

    await home.chooseEarlierTime('2027-01-26T09:41');
    await expect(home.getSheet()).toContainText('Takeout was still cooling');
    await expect(home.getSheet()).toContainText('gives up $25.00');
    await home.getButton('Use anyway').click();
    await home.closeSheetWith('Confirm');

    await expect(home.getSavings()).toContainText('$0.00');
    await expect(home.getRow()).toContainText('4d');
    expect((await home.readLogs())[1]).toMatchObject({
      kind: 'broken',
      usedAt: START_TIME + 5 * MS_PER_DAY,
    });
  });

  test('a use dated in the future can be removed from the sheet', async ({
    app,
    home,
  }) => {
    await app.advanceTime(-3 * MS_PER_DAY);
    await home.getRow().click();
    await expect(home.getSheet()).toContainText(
      'dated in the future (Jan 21, 9:41 AM)',
    );

    await home.getButton('Remove that use').click();

    await expect(home.getSheet()).not.toContainText('dated in the future');
    expect(await home.readLogs()).toEqual([]);
  });

  test('both buttons can be reached at 320 points, twice the text size and keyboard up', async ({
    app,
    home,
    page,
  }) => {
    const heightAboveKeyboard = 320;
    await home.openBreakDetails();

    await app.setPreferences({ fontScale: 2 });
    await page.setViewportSize({ width: 320, height: heightAboveKeyboard });
    await app.waitUntilIdle();

    for (const name of ['Confirm', 'Wait']) {
      await home.getButton(name).scrollIntoViewIfNeeded();
      await expect(home.getButton(name)).toBeInViewport({ ratio: 1 });
    }
  });

  test('Escape asks before it discards a note', async ({ home, page }) => {
    await home.openBreakDetails();
    await home.getField('Note').fill('late dinner');

    await page.keyboard.press('Escape');
    await home.closeSheetWith('Discard');

    expect(await home.readLogs()).toHaveLength(1);
  });
});

import type { Page } from '@playwright/test';
import { START_TIME } from '../../dev/fakes/FakeClock';
import { MS_PER_DAY, MS_PER_SECOND } from '../../src/engine/timeUnits';
import { storeTakeout } from './support/addItem';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

test.beforeEach(async ({ app }) => {
  await app.open({ bare: false, tier: 'pro', notifications: 'granted' });
  await storeTakeout(app.getPhoneFrame(1));
});

function getWatch(page: Page) {
  return page.getByRole('group', { name: 'Watch screen' });
}

async function pressOnWatch(page: Page, ...names: string[]) {
  for (const name of names) {
    await getWatch(page).getByRole('button', { name }).click();
  }
}

/** Moves the frozen clock past the sending screen. */
async function logOnWatch(app: AppDriver, page: Page, ...names: string[]) {
  await pressOnWatch(page, ...names);
  await app.advanceTime(MS_PER_SECOND);
}

async function logOnPhone(app: AppDriver) {
  const phone = app.getPhoneFrame(1);
  await phone.getByRole('button', { name: 'Takeout, Ready' }).click();
  await phone.getByRole('button', { name: 'Use now' }).click();
  await expectPhoneState(app, {
    row: '7 days left',
    compliance: '100%',
    usedAt: START_TIME,
  });
}

/** Checks Takeout's row and the compliance on Home, and the reminders of a use at `usedAt`. */
async function expectPhoneState(
  app: AppDriver,
  expected: { row: string; compliance: string; usedAt: number | null },
) {
  const { row, compliance, usedAt } = expected;
  const phone = app.getPhoneFrame(1);
  await expect(phone.getByLabel(`Takeout, ${row},`)).toBeVisible();
  await expect(
    phone.getByLabel(new RegExp(`^Compliance,? ${compliance}`)),
  ).toBeVisible();
  await expect
    .poll(async () => (await app.getReminders()).map(({ fireAt }) => fireAt))
    .toEqual(
      usedAt === null
        ? []
        : [usedAt + 3.5 * MS_PER_DAY, usedAt + 7 * MS_PER_DAY],
    );
}

const UNUSED = { row: 'Ready', compliance: 'no uses', usedAt: null };

test('a double tap on Use now logs one kept use', async ({ app, page }) => {
  await pressOnWatch(page, 'Takeout');

  await getWatch(page).getByRole('button', { name: 'Use now' }).dblclick();
  await app.advanceTime(MS_PER_SECOND);

  await expect(getWatch(page)).toContainText(
    'Takeout is ready again on Jan 28',
  );
  await expectPhoneState(app, {
    row: '7 days left',
    compliance: '100%',
    usedAt: START_TIME,
  });
});

test('Undo takes a logged use back', async ({ app, page }) => {
  await logOnWatch(app, page, 'Takeout', 'Use now');
  await expect(getWatch(page)).toContainText('Logged');

  await pressOnWatch(page, 'Undo');

  await expect(getWatch(page).getByRole('button')).toHaveAccessibleName(
    'Takeout, Ready',
  );
  await expectPhoneState(app, UNUSED);
});

test.describe('two days into a cooldown', () => {
  test.beforeEach(async ({ app, page }) => {
    await logOnPhone(app);
    await app.advanceTime(2 * MS_PER_DAY);
    await pressOnWatch(page, 'Takeout, 5 days left');
    await expect(getWatch(page)).toContainText(
      'Your compliance rate will drop',
    );
  });

  test('Use anyway logs a break', async ({ app, page }) => {
    await logOnWatch(app, page, 'Use anyway');

    await expectPhoneState(app, {
      row: '7 days left',
      compliance: '50%',
      usedAt: START_TIME + 2 * MS_PER_DAY,
    });
  });

  test('Wait logs nothing', async ({ app, page }) => {
    await pressOnWatch(page, 'Wait');

    await expect(getWatch(page).getByRole('button')).toHaveAccessibleName(
      'Takeout, 5 days left',
    );
    await expectPhoneState(app, {
      row: '5 days left',
      compliance: '100%',
      usedAt: START_TIME,
    });
  });
});

test('a tap out of reach survives restarts and arrives later, dated at the tap', async ({
  app,
  page,
}) => {
  await page.getByLabel('Phone in reach').uncheck();
  await logOnWatch(app, page, 'Takeout', 'Use now');
  await expect(getWatch(page)).toContainText('Saved on watch');
  await page.getByRole('button', { name: 'Restart' }).click();
  await app.relaunch();
  await app.advanceTime(2 * MS_PER_DAY);
  await expect(getWatch(page).getByRole('button')).toHaveAccessibleName(
    'Takeout, 5 days left, saved on watch',
  );
  await expectPhoneState(app, UNUSED);

  await page.getByLabel('Phone in reach').check();

  await expectPhoneState(app, {
    row: '5 days left',
    compliance: '100%',
    usedAt: START_TIME,
  });
  await expect(page.getByText('Queued: 0')).toBeVisible();
});

test.describe('after an unwarned tap on an old snapshot', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.getByLabel('Phone in reach').uncheck();
    await logOnPhone(app);
    await app.advanceTime(2 * MS_PER_DAY);
    await logOnWatch(app, page, 'Takeout, Ready', 'Use now');
    await app.advanceTime(MS_PER_DAY);
    await page.getByLabel('Phone in reach').check();
    await expect(getWatch(page)).toContainText('5d left when you tapped');
    await expectPhoneState(app, {
      row: '4 days left',
      compliance: '100%',
      usedAt: START_TIME,
    });
  });

  test('Use anyway on the watch logs a break at the tap', async ({
    app,
    page,
  }) => {
    await logOnWatch(app, page, 'Use anyway');

    await expectPhoneState(app, {
      row: '6 days left',
      compliance: '50%',
      usedAt: START_TIME + 2 * MS_PER_DAY,
    });
  });

  test('Wait on the phone closes the warning on the watch', async ({
    app,
    page,
  }) => {
    const phone = app.getPhoneFrame(1);

    await phone.getByRole('button', { name: 'Wait', exact: true }).click();

    await expect(
      getWatch(page).getByRole('button', {
        name: 'Takeout, 4 days left',
        exact: true,
      }),
    ).toBeVisible();
  });
});

test('below Pro the watch lists items and locks logging', async ({
  app,
  page,
}) => {
  await app.evaluateServices(({ billing }) => billing.setTier('plus'));

  await pressOnWatch(page, 'Takeout, Ready');

  await expect(getWatch(page)).toContainText('Logging needs Pro');
  await expect(getWatch(page).getByRole('button')).toHaveText(['Done']);
});

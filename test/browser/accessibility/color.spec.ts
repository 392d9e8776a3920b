import { test } from '../support/StatsPage';
import { expect } from '../support/test';
import { readColorlessAppearance } from './checks/readColorlessAppearance';
import {
  openTab,
  POINTER,
  pressButton,
  pressControl,
  runSteps,
  type Step,
} from './views/steps';

interface Selection {
  description: string;
  role: 'button' | 'radio' | 'switch' | 'tab';
  name: RegExp;
  /** Steps that show the control. */
  steps: Step[];
  /** Steps that show the control again, if pressing it closes its sheet. */
  reopen?: Step[];
}

const OPEN_EMOJI_PICKER = pressButton(/^Change emoji/);
const OPEN_CURRENCY_PICKER = pressButton(/^Currency/);

const SELECTIONS: Selection[] = [
  {
    description: 'a tab',
    role: 'tab',
    name: /^Home/,
    steps: [openTab('Settings')],
  },
  {
    description: 'a chip',
    role: 'radio',
    name: /^3 days/,
    steps: [pressButton('Add Item')],
  },
  {
    description: 'a switch',
    role: 'switch',
    name: /^End reminder/,
    steps: [openTab('Settings')],
  },
  {
    description: 'a month bar',
    role: 'radio',
    name: /^December/,
    steps: [openTab('Stats')],
  },
  {
    description: 'an emoji group',
    role: 'tab',
    name: /^Activities/,
    steps: [pressButton('Add Item'), OPEN_EMOJI_PICKER],
  },
  {
    description: 'an emoji',
    role: 'button',
    name: /^pizza/,
    steps: [pressButton('Add Item'), OPEN_EMOJI_PICKER],
    reopen: [OPEN_EMOJI_PICKER],
  },
  {
    description: 'a currency',
    role: 'radio',
    name: /^EUR/,
    steps: [openTab('Settings'), OPEN_CURRENCY_PICKER],
    reopen: [pressButton('New items only'), OPEN_CURRENCY_PICKER],
  },
];

test.beforeEach(({ app }) => app.open({ sample: 'demo', theme: 'light' }));

for (const { description, role, name, steps, reopen = [] } of SELECTIONS) {
  test(`${description} shows its state by more than colour`, async ({
    app,
    page,
    pageErrors,
  }) => {
    const context = { app, page, pageErrors, input: POINTER };
    const control = page.getByRole(role, { name });
    await runSteps(context, steps);
    const initialAppearance = await readColorlessAppearance(control);

    await runSteps(context, [pressControl(role, name), ...reopen]);

    expect(await readColorlessAppearance(control)).not.toEqual(
      initialAppearance,
    );
  });
}

test('the Ready and Cooling headings have different icons', async ({
  page,
}) => {
  const readIcon = (name: string) =>
    page
      .getByRole('heading', { name })
      .locator('xpath=preceding-sibling::*')
      .textContent();

  expect(await readIcon('Ready')).not.toBe(await readIcon('Cooling'));
});

test('kept and broken days in the calendar have different icons', async ({
  home,
  page,
  stats,
}) => {
  const readIcon = async (name: RegExp) =>
    (await page.getByRole('group', { name }).first().textContent())!.replace(
      /\d/g,
      '',
    );
  await home.logBrokenUse();

  await stats.openDetails();

  expect(await readIcon(/\d, 1 kept$/)).not.toBe(
    await readIcon(/\d, 1 broken$/),
  );
});

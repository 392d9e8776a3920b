import { screen, within } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';
import { MS_PER_DAY } from '../../src/engine/timeUnits';
import { HistoryRow } from '../../src/screens/Stats/components/HistoryRow';
import { startTestApp } from '../support/TestApp';
import { pressButton, pressTab, renderApp } from './support/renderApp';
import { setWindowSize } from './support/setWindowSize';

async function renderCoolingItem() {
  const app = await startTestApp();
  await app.addCoolingItem();
  await renderApp(app);
}

async function renderStatsWithCosts(costs: number[]) {
  const app = await startTestApp();
  for (const costPerUse of costs) {
    await app.addCoolingItem({ costPerUse });
  }
  await app.advanceTime(7 * MS_PER_DAY);
  await renderApp(app);
  await pressTab('Stats');
}

function isInScrollView(buttonName: string) {
  return screen
    .UNSAFE_getAllByType(ScrollView)
    .some(scrollView =>
      within(scrollView).queryByRole('button', { name: buttonName }),
    );
}

test('a row shows its end date on a phone 360 points wide', async () => {
  setWindowSize(360, 740);

  await renderCoolingItem();

  expect(screen.getByText('Jan 28')).toBeOnTheScreen();
});

describe('Stats on a phone 390 points wide', () => {
  beforeEach(() => setWindowSize(390, 844));

  test.each([
    [2550, '$25.50'],
    [29_050, '$291'],
  ])('labels a column of %d hundredths as %s', async (costPerUse, expected) => {
    await renderStatsWithCosts([costPerUse]);

    const column = screen.getByRole('radio', { name: /^January/ });

    expect(within(column).getByText(expected)).toBeOnTheScreen();
  });

  test('stacks every cost in History when one is too wide', async () => {
    await renderStatsWithCosts([450, 124_950]);

    const rows = screen.UNSAFE_getAllByType(HistoryRow.type);

    expect(rows.map(row => row.props.isCostInline)).toEqual([false, false]);
  });
});

test.each([
  ['stay in view without the keyboard', false],
  ['scroll with the fields above the keyboard', true],
])(
  'in landscape, the buttons of a sheet %s',
  async (_behavior, isKeyboardVisible) => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
    setWindowSize(844, 390);
    await renderCoolingItem();
    await pressButton(/^Takeout,/);

    await pressButton('Use anyway');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
    expect(isInScrollView('Confirm')).toBe(isKeyboardVisible);
  },
);

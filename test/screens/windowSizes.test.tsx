import { screen, within } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';
import { startTestApp } from '../support/TestApp';
import { pressButton, renderApp } from './support/renderApp';
import { setWindowSize } from './support/setWindowSize';

beforeEach(() => jest.useFakeTimers());

async function renderCoolingItem() {
  const app = await startTestApp();
  await app.addCoolingItem();
  await renderApp(app);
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

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { FakeSystemPreferences } from '../../dev/fakes/FakeSystemPreferences';
import { MS_PER_DAY, MS_PER_SECOND } from '../../src/engine/timeUnits';
import { updateSettings } from '../../src/store/commands/settingsCommands';
import { startTestApp } from '../support/TestApp';
import { advanceTimers, pressButton, renderApp } from './support/renderApp';

function getSavingsTotals() {
  return within(screen.getByRole('button', { name: /^Saved in/ }))
    .getAllByText(/^[$¥][\d.]+$/)
    .map(text => text.props.children);
}

async function renderArrivingCredit({ isReduceMotionEnabled = false } = {}) {
  const app = await startTestApp({
    systemPreferences: new FakeSystemPreferences({ isReduceMotionEnabled }),
  });
  await app.addCoolingItem();
  await renderApp(app);
  await act(() => app.advanceTime(7 * MS_PER_DAY));
}

test('savings in two currencies are two totals, the user’s currency first', async () => {
  const app = await startTestApp({
    systemPreferences: new FakeSystemPreferences({ currency: 'JPY' }),
  });
  await app.addCoolingItem({ costPerUse: 50_000 });
  await app.runCommand(updateSettings({ currency: 'USD' }));
  await app.addCoolingItem();
  await app.advanceTime(7 * MS_PER_DAY);

  await renderApp(app);

  expect(getSavingsTotals()).toEqual(['$25.00', '¥500']);
});

test('a German device shows German amounts with English dates', async () => {
  const app = await startTestApp({
    systemPreferences: new FakeSystemPreferences({
      locale: 'de-DE',
      currency: 'EUR',
    }),
  });
  await app.addItem();

  await renderApp(app);

  expect(screen.getByText('Saved in January')).toBeOnTheScreen();
  expect(screen.getByText('25,00 € · every week')).toBeOnTheScreen();
});

test('the savings count up to a new credit', async () => {
  await renderArrivingCredit();

  await advanceTimers(100);
  expect(['$0.00', '$25.00']).not.toContain(getSavingsTotals()[0]);

  await advanceTimers(MS_PER_SECOND);
  expect(getSavingsTotals()).toEqual(['$25.00']);
});

test('the savings change at once under reduced motion', async () => {
  await renderArrivingCredit({ isReduceMotionEnabled: true });

  expect(getSavingsTotals()).toEqual(['$25.00']);
});

test('a row’s Edit accessibility action opens the form', async () => {
  const app = await startTestApp();
  await app.addItem();
  await renderApp(app);
  const row = screen.getByRole('button', { name: /^Takeout,/ });
  const [, editAction] = row.props.accessibilityActions;

  fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: editAction.name },
  });

  expect(editAction.label).toBe('Edit');
  expect(await screen.findByText('Edit Item')).toBeOnTheScreen();
});

test('a rendering error shows a way back and loses nothing', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const app = await startTestApp({
    DateTimePicker: () => {
      throw new Error('Simulated rendering error');
    },
  });
  await app.addItem();
  await renderApp(app);
  await pressButton(/^Takeout,/);
  await advanceTimers(MS_PER_SECOND);
  fireEvent.press(screen.getByRole('radio', { name: 'Earlier' }));
  consoleError.mockRestore();

  await pressButton('Back to Home');

  expect(
    screen.getByRole('button', { name: /^Takeout, Ready/ }),
  ).toBeOnTheScreen();
  expect(app.services.loggedErrors).toHaveLength(1);
});

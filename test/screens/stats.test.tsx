import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MS_PER_DAY, MS_PER_SECOND } from '../../src/engine/timeUnits';
import { deleteItem } from '../../src/store/commands/itemCommands';
import { selectMonthStats } from '../../src/store/selectors/statsSelectors';
import { startTestApp } from '../support/TestApp';
import {
  advanceTimers,
  pressButton,
  pressTab,
  renderApp,
} from './support/renderApp';

const HISTORY_ROW = /^Takeout, Kept/;

async function renderStats() {
  const app = await startTestApp();
  app.services.billing.setTier('pro');
  const itemId = await app.addCoolingItem();
  await renderApp(app);
  await pressTab('Stats');
  return { app, itemId };
}

test('the delete accessibility action deletes the entry', async () => {
  const { app, itemId } = await renderStats();
  const row = await screen.findByRole('button', { name: HISTORY_ROW });
  const [{ name: actionName }] = row.props.accessibilityActions;

  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }),
  );

  expect(app.getItemState(itemId).uses).toEqual([]);
});

test('discarding a correction closes its sheet and stores nothing', async () => {
  const { app, itemId } = await renderStats();
  await pressButton(HISTORY_ROW);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Birthday');
  await pressButton('Close');
  await advanceTimers(MS_PER_SECOND);

  // Jest's Modal passes `aria-hidden` on to a nested dialog; the real one does not.
  fireEvent.press(screen.getByText('Discard', { includeHiddenElements: true }));

  await waitFor(() =>
    expect(
      screen.queryByText('Edit entry', { includeHiddenElements: true }),
    ).toBeNull(),
  );
  expect(app.getItemState(itemId).uses).toMatchObject([{ note: null }]);
});

test('a hidden Stats tab recomputes only when it is shown again', async () => {
  const { app, itemId } = await renderStats();
  await pressTab('Home');
  selectMonthStats.resetRecomputations();

  await act(() => app.logUse(itemId));
  expect(selectMonthStats.recomputations()).toBe(0);

  await pressTab('Stats');
  expect(screen.getByText('1 kept · 1 broken')).toBeOnTheScreen();
});

test('Stats moves to the new month when the current one ends', async () => {
  const { app } = await renderStats();

  await act(() => app.advanceTime(11 * MS_PER_DAY));

  expect(await screen.findByText('No uses in February')).toBeOnTheScreen();
});

test('item details close when their item is deleted elsewhere', async () => {
  const { app, itemId } = await renderStats();
  await pressButton(/^Takeout, 1 of 1/);
  expect(await screen.findByText('Total saved')).toBeOnTheScreen();

  await act(() => app.runCommand(deleteItem(itemId)));

  expect(screen.queryByText('Total saved')).toBeNull();
});

test('a form above item details stays open when the item is deleted elsewhere', async () => {
  const { app, itemId } = await renderStats();
  await pressButton(/^Takeout, 1 of 1/);
  await pressButton('Edit');

  await act(() => app.runCommand(deleteItem(itemId)));

  expect(screen.getByDisplayValue('Takeout')).toBeOnTheScreen();
});

test('the entry sheet closes when its item is deleted elsewhere', async () => {
  const { app, itemId } = await renderStats();
  await pressButton(HISTORY_ROW);
  expect(screen.getByText('Edit entry')).toBeOnTheScreen();

  await act(() => app.runCommand(deleteItem(itemId)));
  await advanceTimers(MS_PER_SECOND);

  expect(screen.queryByText('Edit entry')).toBeNull();
});

test('a correction that cannot be stored is reported and keeps its text', async () => {
  const { app } = await renderStats();
  await pressButton(HISTORY_ROW);
  fireEvent.changeText(screen.getByLabelText('Note'), 'late shift');
  app.services.storage.failWritesFrom(1);

  await pressButton('Save');
  await advanceTimers(MS_PER_SECOND);

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('late shift')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { deleteItem, editItem } from '../../src/store/commands/itemCommands';
import { selectItemStates } from '../../src/store/selectors/itemSelectors';
import { startTestApp } from '../support/TestApp';
import { advanceFrame, pressButton, renderApp } from './support/renderApp';

async function renderEditForm() {
  const app = await startTestApp();
  const itemId = await app.addItem();
  await renderApp(app);
  const row = screen.getByRole('button', { name: /^Takeout,/ });
  fireEvent(row, 'longPress');
  await advanceFrame();
  return { app, itemId };
}

test('saving preserves changes stored while the form was open', async () => {
  const { app, itemId } = await renderEditForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ramen');
  await act(() =>
    app.runCommand(editItem(itemId, { emoji: '🍕', costPerUse: 3000 })),
  );
  await pressButton('Save');

  expect(app.getItemState(itemId)).toMatchObject({
    item: { name: 'Ramen', emoji: '🍕' },
    costPerUse: 3000,
  });
});

test('saving an unchanged form writes nothing', async () => {
  const { app } = await renderEditForm();
  const dataBefore = app.getState().data;
  await pressButton('Save');

  expect(screen.queryByText('Edit Item')).toBeNull();
  expect(app.getState().data).toBe(dataBefore);
});

test('an item deleted while the form is open can be saved as a new item', async () => {
  const { app, itemId } = await renderEditForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ramen');
  await act(() => app.runCommand(deleteItem(itemId)));
  await pressButton('Save as new item');

  expect(selectItemStates(app.getState())).toMatchObject([
    { item: { name: 'Ramen', emoji: '🍜' }, costPerUse: 2500 },
  ]);
});

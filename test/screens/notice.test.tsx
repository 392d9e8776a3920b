import { screen } from '@testing-library/react-native';
import { FakeSystemPreferences } from '../../dev/fakes/FakeSystemPreferences';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../src/engine/timeUnits';
import { startTestApp } from '../support/TestApp';
import { advanceTimers, pressButton, renderApp } from './support/renderApp';

async function renderUndoNotice({ isScreenReaderEnabled = false } = {}) {
  const app = await startTestApp({
    systemPreferences: new FakeSystemPreferences({ isScreenReaderEnabled }),
  });
  await app.addItem();
  await renderApp(app);
  await pressButton(/^Takeout,/);
  await pressButton('Use now');
  await advanceTimers(MS_PER_SECOND);
  await screen.findByRole('button', { name: 'Undo' });
  return app;
}

test('Undo times out without a screen reader', async () => {
  await renderUndoNotice();

  await advanceTimers(MS_PER_MINUTE);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo does not time out under a screen reader', async () => {
  await renderUndoNotice({ isScreenReaderEnabled: true });

  await advanceTimers(10 * MS_PER_MINUTE);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('an Undo that cannot be stored says so', async () => {
  const app = await renderUndoNotice();
  app.services.storage.failWritesFrom(1);

  await pressButton('Undo');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('7d')).toBeOnTheScreen();
});

import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { corruptRoots } from '../../dev/fakes/corruptRoots';
import type { FakeStorage } from '../../dev/fakes/FakeStorage';
import { startTestApp } from '../support/TestApp';
import { pressButton } from './support/renderApp';

async function renderAfterFault(injectFault: (storage: FakeStorage) => void) {
  const app = await startTestApp();
  await app.addItem();
  injectFault(app.services.storage);
  await app.restart();
  render(<App runtime={app.runtime} />);
  await screen.findByRole('button', { name: 'Try again' });
  return app;
}

test('a failed read does not offer to start over', async () => {
  await renderAfterFault(storage => storage.failReads());

  expect(screen.queryByRole('button', { name: 'Start over' })).toBeNull();
});

test('starting over from corrupt storage opens Home with the items', async () => {
  await renderAfterFault(corruptRoots);
  await pressButton('Start over');
  await pressButton('Start without history');

  expect(screen.getByRole('button', { name: /^Takeout,/ })).toBeOnTheScreen();
});

test('starting over on a full disk shows a notice', async () => {
  const app = await renderAfterFault(corruptRoots);
  app.services.storage.failWritesFrom(1);
  await pressButton('Start over');
  await pressButton('Start without history');

  expect(screen.getByText(/could not start over/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { START_TIME } from '../../dev/fakes/FakeClock';
import { MS_PER_DAY, MS_PER_SECOND } from '../../src/engine/timeUnits';
import { selectHeldUses } from '../../src/store/selectors/dataSelectors';
import { startTestApp } from '../support/TestApp';
import {
  advanceFrame,
  advanceTimers,
  pressButton,
  renderApp,
} from './support/renderApp';

const TAPPED_AT = START_TIME + 2 * MS_PER_DAY;

async function renderHeldUse() {
  const app = await startTestApp();
  const itemId = await app.addCoolingItem();
  await app.advanceTime(3 * MS_PER_DAY);
  app.services.watch.receiveMessage(
    JSON.stringify({
      version: 1,
      type: 'use',
      id: 'tap',
      itemId,
      tappedAt: TAPPED_AT,
      warned: false,
    }),
  );
  await app.runtime.reconcile();
  await renderApp(app);
  await advanceFrame();
  return { app, itemId };
}

test('the warning shows the time that was left at the tap', async () => {
  await renderHeldUse();

  expect(screen.getByText('Takeout was still cooling')).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: 'Takeout, 5 days left' }),
  ).toBeOnTheScreen();
});

test('Use anyway logs a broken use dated at the tap', async () => {
  const { app, itemId } = await renderHeldUse();

  await pressButton('Use anyway');

  expect(app.getItemState(itemId).uses[1]).toMatchObject({
    kind: 'broken',
    usedAt: TAPPED_AT,
  });
});

test('Wait discards the use', async () => {
  const { app, itemId } = await renderHeldUse();

  await pressButton('Wait');

  expect(app.getItemState(itemId).uses).toHaveLength(1);
  expect(selectHeldUses(app.getState())).toEqual([]);
});

test('a warning closed without an answer can be reopened from Home', async () => {
  await renderHeldUse();
  await pressButton('Close');
  await advanceTimers(MS_PER_SECOND);
  expect(screen.queryByText('Takeout was still cooling')).toBeNull();

  await pressButton('Review');

  expect(screen.getByText('Takeout was still cooling')).toBeOnTheScreen();
});

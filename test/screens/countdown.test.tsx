import { act, screen } from '@testing-library/react-native';
import { FakeClock, START_TIME } from '../../dev/fakes/FakeClock';
import * as gaugeModule from '../../src/components/Gauge';
import {
  MS_PER_MINUTE,
  MS_PER_SECOND,
  SECONDS_PER_HOUR,
} from '../../src/engine/timeUnits';
import { startTestApp } from '../support/TestApp';
import { advanceTimers, pressButton, renderApp } from './support/renderApp';
import { getRenderedTexts, textRenders } from './support/textRenders';

const gaugeRenders = jest.spyOn(gaugeModule, 'Gauge');

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

/** Leaves Coffee with 59m 30s to go and Takeout with 7d. */
async function renderCoolingItems() {
  const app = await startTestApp({ clock: new FakeClock({ isRunning: true }) });
  await app.addCoolingItem();
  await app.addCoolingItem({
    name: 'Coffee',
    emoji: '🧋',
    cooldownSeconds: SECONDS_PER_HOUR,
  });
  await renderApp(app);
  await advanceTimers(30 * MS_PER_SECOND);
  jest.clearAllMocks();
  return app;
}

test('a tick renders only the row whose time changes', async () => {
  await renderCoolingItems();

  await advanceTimers(MS_PER_SECOND);

  expect(new Set(getRenderedTexts())).toEqual(
    new Set(['🧋', 'Coffee', '$25.00 · every hour', '59m 29s']),
  );
  expect(gaugeRenders).toHaveBeenCalledTimes(1);
});

test('a minute that leaves a row’s text unchanged does not render it', async () => {
  await renderCoolingItems();
  await advanceTimers(MS_PER_MINUTE);
  expect(getRenderedTexts()).toContain('6d 23h');
  textRenders.mockClear();

  await advanceTimers(5 * MS_PER_MINUTE);

  expect(getRenderedTexts()).not.toContain('6d 23h');
});

test('ticks write nothing to storage or the store', async () => {
  const app = await renderCoolingItems();
  const { writeCount } = app.services.storage;
  const state = app.getState();

  await advanceTimers(2 * MS_PER_MINUTE);

  expect(screen.getByText('57m 30s')).toBeOnTheScreen();
  expect(app.services.storage.writeCount).toBe(writeCount);
  expect(app.getState()).toBe(state);
});

test('a row’s accessible name does not change each second', async () => {
  await renderCoolingItems();
  const row = screen.getByRole('button', { name: /^Coffee, 1 hour left/ });

  await advanceTimers(20 * MS_PER_SECOND);

  expect(row).toHaveTextContent(/59m 10s/);
  expect(row).toHaveAccessibleName(/^Coffee, 1 hour left/);
});

test('no timer runs in the background, even with a notice and a sheet open', async () => {
  const app = await renderCoolingItems();
  await pressButton(/^Takeout,/);
  await pressButton('Use anyway');
  await pressButton('Confirm');
  await advanceTimers(MS_PER_SECOND);
  await pressButton(/^Coffee,/);
  await advanceTimers(MS_PER_SECOND);
  expect(jest.getTimerCount()).toBeGreaterThan(0);

  await act(async () => app.services.lifecycle.setForeground(false));
  await advanceTimers(MS_PER_SECOND); // Lets running animations finish.

  expect(jest.getTimerCount()).toBe(0);
});

test('returning to the foreground shows the current time left', async () => {
  const app = await renderCoolingItems();
  await act(async () => app.services.lifecycle.setForeground(false));
  await advanceTimers(10 * MS_PER_MINUTE);

  await act(async () => app.services.lifecycle.setForeground(true));

  expect(screen.getByText('49m 30s')).toBeOnTheScreen();
});

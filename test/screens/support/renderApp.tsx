import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { App } from '../../../App';
import { MS_PER_SECOND } from '../../../src/engine/timeUnits';
import type { TestApp } from '../../support/TestApp';

const FRAME_DURATION_MS = 16;

export async function renderApp(app: TestApp) {
  render(<App runtime={app.runtime} />);
  await screen.findByRole('heading', { name: 'Bide' });
  await advanceFrame();
}

type TestElement = typeof screen.root;

function isInsideInertView({ parent }: TestElement): boolean {
  return (
    parent !== null &&
    (StyleSheet.flatten(parent.props.style)?.pointerEvents === 'box-only' ||
      isInsideInertView(parent))
  );
}

/** Waits until the button accepts touches, and returns once the resulting reconcile has finished. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await waitFor(() => expect(isInsideInertView(button)).toBe(false));
  await act(async () => fireEvent.press(button));
  await advanceFrame();
}

export async function pressTab(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
  await advanceTimers(MS_PER_SECOND);
}

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the content of a screen or sheet that has just opened. */
export function advanceFrame() {
  return advanceTimers(FRAME_DURATION_MS);
}

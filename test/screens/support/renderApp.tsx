import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import type { TestApp } from '../../support/TestApp';

export async function renderApp(app: TestApp) {
  render(<App runtime={app.runtime} />);
  await screen.findByRole('heading', { name: 'Bide' });
}

/** Returns once the reconcile that the press starts has finished. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Requires Jest's fake timers. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { lightTheme } from '../../src/theme';
import { deferCall } from '../support/deferCall';
import { pressButton } from './support/renderApp';
import { renderSettings } from './support/renderSettings';

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

async function startSlowPurchase(mode: 'normal' | 'refused' = 'normal') {
  const app = await renderSettings(({ billing }) => billing.setMode(mode));
  const releasePurchase = deferCall(app.services.billing, 'purchase');
  await pressButton(/See plans/);
  // Not `pressButton`, which would await the deferred purchase.
  fireEvent.press(getButton('Buy Pro'));
  return () => act(async () => releasePurchase());
}

test.each([
  [/Widgets/, /Widgets come with Plus/, 'Buy Plus'],
  [/Watch/, /Logging from the watch comes with Pro/, 'Buy Pro'],
])(
  'opened from %s it gives the reason and highlights its tier',
  async (row, reason, buttonName) => {
    await renderSettings();
    await pressButton(row);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(getButton(buttonName)).toHaveStyle({
      backgroundColor: lightTheme.colors.accent,
    });
  },
);

describe('a slow purchase', () => {
  test('shows a spinner and disables every store call', async () => {
    await startSlowPurchase();

    expect(getButton('Buy Pro')).toBeBusy();
    for (const name of ['Buy Pro', 'Buy Plus', 'Restore']) {
      expect(getButton(name)).toBeDisabled();
    }
  });

  test('keeps Buy disabled when the Paywall reopens', async () => {
    await startSlowPurchase();
    await pressButton('Close');
    await pressButton(/See plans/);

    expect(getButton('Buy Plus')).toBeDisabled();
  });

  test('unlocks after the Paywall has closed, and leaves the current screen open', async () => {
    const finishPurchase = await startSlowPurchase();
    await pressButton('Close');
    await pressButton(/Privacy/);
    await finishPurchase();
    await pressButton('Back');

    expect(getButton(/Bide Pro/)).toBeOnTheScreen();
  });

  test('reports a refusal after the Paywall has closed', async () => {
    const finishPurchase = await startSlowPurchase('refused');
    await pressButton('Close');
    await finishPurchase();

    expect(screen.getByText(/The store declined/)).toBeOnTheScreen();
  });
});

test('Try again repeats the purchase that failed', async () => {
  const app = await renderSettings();
  await pressButton(/See plans/);
  app.services.billing.setMode('unreachable');
  await pressButton('Buy Plus');
  app.services.billing.setMode('normal');
  await pressButton('Try again');

  expect(getButton(/Bide Plus/)).toBeOnTheScreen();
});

test('a device without a store gets a message and no retry', async () => {
  await renderSettings(({ billing }) => billing.setMode('unavailable'));
  await pressButton(/See plans/);

  expect(screen.getByText(/Subscriptions are not available/)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('a restore that finds nothing keeps the Paywall open', async () => {
  await renderSettings();
  await pressButton(/See plans/);
  await pressButton('Restore');

  expect(screen.getByText(/nothing to restore/)).toBeOnTheScreen();
  expect(getButton('Buy Plus')).toBeEnabled();
});

test('an approval while Terms is open closes the Paywall on return', async () => {
  const app = await renderSettings(({ billing }) => billing.setMode('pending'));
  await pressButton(/See plans/);
  await pressButton('Buy Pro');
  await pressButton('Terms');
  await act(async () => app.services.billing.approvePendingPurchase());
  await pressButton('Back');

  expect(getButton(/Bide Pro/)).toBeOnTheScreen();
});

describe('on Pro', () => {
  beforeEach(async () => {
    await renderSettings(({ billing }) => billing.setTier('pro'));
    await pressButton(/Change plan/);
  });

  test('the current plan is marked and has no purchase button', () => {
    expect(screen.getByText('Current plan')).toBeOnTheScreen();
    expect(screen.queryByText('Buy Pro')).toBeNull();
  });

  test('a downgrade closes the Paywall and keeps Pro until renewal', async () => {
    await pressButton('Switch to Plus');

    expect(screen.getByText(/You keep Pro until/)).toBeOnTheScreen();
    expect(getButton(/Bide Pro/)).toHaveTextContent(
      /Changes to Bide Plus on Feb 20, 2027/,
    );
  });

  test('a scheduled downgrade is marked and has no purchase button', async () => {
    await pressButton('Switch to Plus');
    await pressButton(/Change plan/);

    expect(screen.getByText('Next plan')).toBeOnTheScreen();
    expect(screen.queryByText('Switch to Plus')).toBeNull();
  });
});

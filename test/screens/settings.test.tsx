import { act, fireEvent, screen } from '@testing-library/react-native';
import { setSyncEnabled } from '../../src/store/commands/syncCommands';
import { pressButton } from './support/renderApp';
import { renderSettings } from './support/renderSettings';

async function toggleSwitch(name: RegExp) {
  await act(async () => fireEvent.press(screen.getByRole('switch', { name })));
}

test.each([
  [/Halfway reminder/, 'end'],
  [/End reminder/, 'half'],
])('turning off %s leaves only the %s reminder', async (name, kind) => {
  const app = await renderSettings();
  await act(() => app.addCoolingItem());
  await toggleSwitch(name);

  expect(app.services.reminders.getPending()).toMatchObject([{ kind }]);
});

test('a toggle that could not be stored keeps its value and shows a notice', async () => {
  const app = await renderSettings();
  app.services.storage.failWritesFrom(1);
  await toggleSwitch(/End reminder/);

  expect(screen.getByRole('switch', { name: /End reminder/ })).toBeChecked();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test.each([
  [
    'openNotificationSettings',
    /Open system settings/,
    { permission: 'denied' },
  ],
  [
    'openExactAlarmSettings',
    /Exact alarms/,
    { exactAlarmPermission: 'denied' },
  ],
] as const)('a denied permission offers %s', async (method, name, state) => {
  const app = await renderSettings(({ reminders }) =>
    reminders.setState(state),
  );
  await pressButton(name);

  expect(app.services.reminders.countCalls(method)).toBe(1);
});

test('the exact alarm row is absent where the permission does not apply', async () => {
  await renderSettings();

  expect(screen.queryByText('Exact alarms')).toBeNull();
});

test.each([
  ['appStore', 'Ends Feb 20, 2027'],
  ['googlePlay', 'Ends after the paid month'],
] as const)(
  'a subscription cancelled in %s reads "%s"',
  async (storeName, expected) => {
    await renderSettings(({ billing }) => {
      billing.setState({ storeName });
      billing.setTier('pro');
      billing.cancelRenewal();
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('Manage opens the store’s subscription management', async () => {
  const app = await renderSettings(({ billing }) => billing.setTier('plus'));
  await pressButton(/Manage/);

  expect(app.services.billing.calls).toContain('openSubscriptionManagement');
});

test('Restore purchases says when there is nothing to restore', async () => {
  await renderSettings();
  await pressButton(/Restore purchases/);

  expect(screen.getByText(/nothing to restore/)).toBeOnTheScreen();
});

test.each([
  ['unavailable', 'pro', 'Not available on this device'],
  ['notInstalled', 'free', 'Install Bide from your watch’s app store'],
  ['installed', 'plus', 'Installed. Logging needs Pro'],
  ['installed', 'pro', 'Installed and ready to log'],
] as const)(
  'watch status %s on %s reads "%s"',
  async (status, tier, expected) => {
    await renderSettings(({ billing, watch }) => {
      billing.setTier(tier);
      watch.setState({ status });
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test.each([
  [false, 'pro', /only this device is erased/],
  [true, 'pro', /is on, so your Bide data also goes from iCloud/],
  [true, 'free', /Once it resumes, your Bide data also goes from iCloud/],
] as const)(
  'Delete all data states its scope with syncEnabled=%s on %s',
  async (syncEnabled, tier, expected) => {
    const app = await renderSettings(({ billing }) => billing.setTier(tier));
    await act(() => app.runCommand(setSyncEnabled(syncEnabled)));
    await pressButton(/Delete all data/);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

import { AppRegistry } from 'react-native';
import { registerBackgroundTasks } from '../../../src/platform/registerBackgroundTasks';

jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  Platform: { OS: 'android' },
}));
jest.mock('react-native-background-fetch', () => {
  throw new Error('RNBackgroundFetch is not linked on Android');
});

it('registers the Android headless task before the bundle finishes loading', async () => {
  const runTask = jest.fn();

  const registration = registerBackgroundTasks(runTask);

  const [[taskName, provideTask]] = jest.mocked(
    AppRegistry.registerHeadlessTask,
  ).mock.calls;
  expect(taskName).toBe('BideReconcile');
  expect(provideTask()).toBe(runTask);
  await expect(registration).resolves.toBeUndefined();
});

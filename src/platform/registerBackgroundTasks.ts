import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

/** Android starts this headless task when a watch message arrives. */
const WATCH_TASK_NAME = 'BideReconcile';
const REFRESH_INTERVAL_MINUTES = 60;

/** Rejects if the user has turned background refresh off. No result depends on it. */
export async function registerBackgroundTasks(
  runTask: () => Promise<void>,
): Promise<void> {
  async function handleRefresh(taskId: string): Promise<void> {
    try {
      await runTask();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  function handleTimeout(taskId: string): void {
    BackgroundFetch.finish(taskId);
  }

  AppRegistry.registerHeadlessTask(WATCH_TASK_NAME, () => runTask);
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? handleTimeout(taskId) : handleRefresh(taskId),
  );
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: REFRESH_INTERVAL_MINUTES,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    handleRefresh,
    handleTimeout,
  );
}

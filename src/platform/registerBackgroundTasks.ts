import { AppRegistry, Platform } from 'react-native';

/** Android starts this task hourly, when the app leaves the screen and when a watch message arrives. */
const HEADLESS_TASK_NAME = 'BideReconcile';
const REFRESH_INTERVAL_MINUTES = 60;

async function configureBackgroundFetch(
  runTask: () => Promise<void>,
): Promise<void> {
  // Not a static import: the library is linked on iOS only, and throws on load without its module.
  const { default: BackgroundFetch } =
    await import('react-native-background-fetch');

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

  await BackgroundFetch.configure(
    { minimumFetchInterval: REFRESH_INTERVAL_MINUTES },
    handleRefresh,
    handleTimeout,
  );
}

/** Rejects on iOS if the user has turned background refresh off. No result depends on it. */
export async function registerBackgroundTasks(
  runTask: () => Promise<void>,
): Promise<void> {
  if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => runTask);
  } else {
    await configureBackgroundFetch(runTask);
  }
}

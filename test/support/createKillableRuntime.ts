import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';
import type { Services } from '../../src/services/Services';

/**
 * A runtime whose `stop` models the death of its process. Its pending promises still run in
 * a test, and would otherwise write to the storage that its successor has opened.
 */
export function createKillableRuntime(services: Services): Runtime {
  let isKilled = false;

  function getStorage() {
    if (isKilled) {
      throw new Error('Storage was accessed after the runtime was killed');
    }
    return services.storage;
  }

  const runtime = createRuntime({
    ...services,
    storage: {
      getString: key => getStorage().getString(key),
      setString: (key, value) => getStorage().setString(key, value),
      removeKey: key => getStorage().removeKey(key),
      listKeys: () => getStorage().listKeys(),
    },
    logError: (message, error) => {
      if (!isKilled) {
        services.logError(message, error);
      }
    },
  });

  function stop() {
    isKilled = true;
    runtime.stop();
  }

  return { ...runtime, stop };
}

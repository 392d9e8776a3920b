import { MS_PER_SECOND } from '../engine/timeUnits';

/** For calls that stay on the device. Half the time limit of an Android background task. */
const DEFAULT_TIMEOUT_MS = 10 * MS_PER_SECOND;

/**
 * Rejects if `call` is still pending after `timeoutMs`, and does not cancel it. Every service
 * call of a serial task needs a timeout, or one lost result would block all later runs.
 */
export function awaitWithTimeout<T>(
  call: Promise<T>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<T> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Service call exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  return Promise.race([call, timeout]).finally(() => clearTimeout(timer));
}

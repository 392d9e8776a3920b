/** Holds the result of the next call of `method` until the returned function is called. */
export function deferCall<Method extends string>(
  service: Record<Method, (...args: any[]) => Promise<unknown>>,
  method: Method,
) {
  const original = service[method];
  let releaseResult = () => {};
  const released = new Promise<void>(resolve => {
    releaseResult = resolve;
  });
  service[method] = (...args) => {
    service[method] = original;
    return service[method](...args).finally(() => released);
  };
  return releaseResult;
}

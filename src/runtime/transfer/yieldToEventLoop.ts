/** Lets pending renders and touches run between two pieces of synchronous work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

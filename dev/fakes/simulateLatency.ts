/** Starts no timer when `latencyMs` is 0. */
export async function simulateLatency(latencyMs: number): Promise<void> {
  if (latencyMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, latencyMs));
  }
}

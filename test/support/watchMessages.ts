import type { WatchTap } from '../../src/engine/watch/messages';
import type { Snapshot } from '../../src/engine/watch/snapshot';
import type { TestApp } from './TestApp';

export function createTap(app: TestApp, itemId: string): WatchTap {
  return {
    id: app.services.createId(),
    itemId,
    tappedAt: app.services.clock.now(),
  };
}

export function toUseJson(tap: WatchTap, overrides: object = {}) {
  return JSON.stringify({
    version: 1,
    type: 'use',
    ...tap,
    warned: false,
    ...overrides,
  });
}

export function toUndoJson(tap: WatchTap) {
  return JSON.stringify({ version: 1, type: 'undo', ...tap });
}

export async function deliverMessages(app: TestApp, ...messages: string[]) {
  messages.forEach(json => app.services.watch.receiveMessage(json));
  await app.runtime.reconcile();
}

export function getSnapshot(
  app: TestApp,
  channel: 'watch' | 'widgets' = 'watch',
): Snapshot {
  return JSON.parse(app.services[channel].state.snapshot!);
}

export function getAnswer(app: TestApp, tap: WatchTap) {
  return getSnapshot(app).answers.find(answer => answer.id === tap.id);
}

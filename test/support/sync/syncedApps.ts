import { FakeBilling } from '../../../dev/fakes/FakeBilling';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeCloud } from '../../../dev/fakes/FakeCloud';
import { FakeSyncStore } from '../../../dev/fakes/FakeSyncStore';
import { enableSync } from '../../../src/runtime/sync/enableSync';
import { selectItemStates } from '../../../src/store/selectors/itemSelectors';
import { startTestApp, type TestApp } from '../TestApp';

export function startProApp(syncStore = new FakeSyncStore()) {
  const clock = new FakeClock();
  const billing = new FakeBilling(clock);
  billing.setTier('pro');
  return startTestApp({ billing, clock, syncStore });
}

export async function turnOnSync(app: TestApp) {
  await app.runCommand(enableSync());
  await app.runtime.sync();
}

export async function startSyncedApp(syncStore = new FakeSyncStore()) {
  const app = await startProApp(syncStore);
  await turnOnSync(app);
  return app;
}

/** Syncs each app as a return to the foreground does, one after another. */
export async function syncInOrder(...apps: TestApp[]) {
  for (const app of apps) {
    await app.runtime.start();
  }
}

/** Two devices that both have the Ready item "Takeout". */
export async function startSyncedPair() {
  const cloud = new FakeCloud();
  const first = await startSyncedApp(new FakeSyncStore(cloud));
  const second = await startSyncedApp(new FakeSyncStore(cloud));
  const itemId = await first.addItem();
  await syncInOrder(first, second);
  return { cloud, first, second, itemId };
}

export function getItemNames(app: TestApp) {
  return selectItemStates(app.getState())
    .map(({ item }) => item.name)
    .sort();
}

/** Runs `action` once the cloud has handled the next `method` call, before the app sees the result. */
export function runDuringNextCall(
  app: TestApp,
  method: 'pull' | 'push',
  action: () => unknown,
) {
  const { syncStore } = app.services;
  const spy = jest
    .spyOn(syncStore, method)
    .mockImplementation(async argument => {
      spy.mockRestore();
      const result = await syncStore[method](argument as never);
      await action();
      return result as never;
    });
}

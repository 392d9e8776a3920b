import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import type { ItemInput } from '../../src/engine/records';
import { getComplianceRate } from '../../src/engine/summary';
import type { Runtime } from '../../src/runtime/createRuntime';
import { addItem } from '../../src/store/commands/itemCommands';
import {
  logUse,
  type LogUseRequest,
} from '../../src/store/commands/logCommands';
import { selectItemState } from '../../src/store/selectors/itemSelectors';
import { selectCurrentMonthSummary } from '../../src/store/selectors/summarySelectors';
import type { Command } from '../../src/store/types';
import { createKillableRuntime } from './createKillableRuntime';
import { TAKEOUT } from './takeout';

const runningApps = new Set<TestApp>();

afterEach(() => runningApps.forEach(app => app.stop()));

/** The real runtime on fake services. Async methods return once the change is reconciled. */
export class TestApp {
  readonly services: FakeServices;
  runtime: Runtime;

  constructor(services: FakeServices) {
    this.services = services;
    this.runtime = createKillableRuntime(services);
    runningApps.add(this);
  }

  getState() {
    return this.runtime.store.getState();
  }

  getItemState(itemId: string) {
    return selectItemState(this.getState(), itemId)!;
  }

  getMonthSummary() {
    return selectCurrentMonthSummary(this.getState());
  }

  getComplianceRate() {
    return getComplianceRate(this.getMonthSummary());
  }

  getReminderTimes() {
    return this.services.reminders
      .getPending()
      .map(reminder => reminder.fireAt);
  }

  async runCommand<Result>(command: Command<Result>) {
    const result = await this.runtime.store.dispatch(command);
    await this.runtime.reconcile();
    return result;
  }

  async addItem(overrides: Partial<ItemInput> = {}) {
    const result = await this.runCommand(addItem({ ...TAKEOUT, ...overrides }));
    if (result.status !== 'added') {
      throw new Error(`addItem returned status "${result.status}"`);
    }
    return result.itemId;
  }

  /** Logs a warned use by default, and returns the log's id. */
  async logUse(itemId: string, overrides: Partial<LogUseRequest> = {}) {
    const id = this.services.createId();
    await this.runCommand(logUse({ id, itemId, warned: true, ...overrides }));
    return id;
  }

  async addCoolingItem(overrides: Partial<ItemInput> = {}) {
    const itemId = await this.addItem(overrides);
    await this.logUse(itemId);
    return itemId;
  }

  async advanceTime(durationMs: number) {
    this.services.clock.advanceTime(durationMs);
    await this.runtime.reconcile();
  }

  async restart() {
    this.runtime.stop();
    this.runtime = createKillableRuntime(this.services);
    await this.runtime.start();
  }

  stop() {
    this.runtime.stop();
    runningApps.delete(this);
  }
}

export async function startTestApp(overrides: Partial<FakeServices> = {}) {
  const app = new TestApp(createFakeServices(overrides));
  await app.runtime.start();
  return app;
}

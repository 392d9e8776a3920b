import { createSyncRun } from '../../../src/runtime/sync/createSyncRun';
import { startTestApp } from '../../support/TestApp';

it('stays cancelled when canSync becomes true again', async () => {
  const app = await startTestApp();
  const canSync = jest.fn(() => true).mockReturnValueOnce(false);
  const run = createSyncRun(app.runtime.store, canSync);
  expect(run.getState).toThrow();
  expect(run.isCancelled()).toBe(true);
});

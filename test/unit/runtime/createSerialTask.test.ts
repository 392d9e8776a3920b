import { createSerialTask } from '../../../src/runtime/createSerialTask';

test('calls during a run share one run that starts after it', async () => {
  const events: string[] = [];
  const runTask = createSerialTask(async () => {
    events.push('start');
    await new Promise(resolve => setImmediate(resolve));
    events.push('end');
  });
  runTask();
  await Promise.resolve();
  await Promise.all([runTask(), runTask(), runTask()]);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a rejected run does not block the next one', async () => {
  const runTask = createSerialTask(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('first'))
      .mockResolvedValue(undefined),
  );
  await expect(runTask()).rejects.toThrow('first');
  await expect(runTask()).resolves.toBeUndefined();
});

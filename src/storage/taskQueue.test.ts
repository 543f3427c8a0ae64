import { delayResult } from '@/test/library';

import { createTaskQueue } from './taskQueue';

jest.useFakeTimers();

it('starts a task after the previous one has resolved', async () => {
  const enqueueTask = createTaskQueue();
  const log = [];

  enqueueTask(async () => log.push(await delayResult('slow', 100)));
  enqueueTask(async () => log.push('fast'));
  await jest.advanceTimersByTimeAsync(100);

  expect(log).toEqual(['slow', 'fast']);
});

it('rejects only the task that fails', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('task failed'))),
    enqueueTask(() => Promise.resolve(2)),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: 2 }]);
});

import { ApiError } from '@/api';

import { RetryingTask } from './RetryingTask';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function createFailingTask(error) {
  const attemptTimesMs = [];
  const task = new RetryingTask(async () => {
    attemptTimesMs.push(Date.now());
    throw error;
  });
  return { task, attemptTimesMs };
}

it('doubles the delay after each failure', async () => {
  const { task, attemptTimesMs } = createFailingTask(new Error('timeout'));

  task.requestRun();
  await jest.advanceTimersByTimeAsync(7000);

  expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000]);
});

it('makes no attempt before retryAfterMs, even on request', async () => {
  const { task, attemptTimesMs } = createFailingTask(new ApiError(429, 'limit', 'limit', 30_000));
  task.requestRun();
  await jest.advanceTimersByTimeAsync(1000);

  task.requestRun();
  await jest.advanceTimersByTimeAsync(29_000);

  expect(attemptTimesMs).toEqual([0, 30_000]);
});

it('runs once more for all requests made during a run', async () => {
  const runTask = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const task = new RetryingTask(runTask);
  task.requestRun();
  await jest.advanceTimersByTimeAsync(50);

  task.requestRun();
  task.requestRun();
  await jest.advanceTimersByTimeAsync(1000);

  expect(runTask).toHaveBeenCalledTimes(2);
});

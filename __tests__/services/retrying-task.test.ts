import {createRetryingTask} from '../../services/retrying-task';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

test('a failing task is retried with capped exponential backoff until it is stopped', async () => {
  const runTimesSec = [];
  const task = createRetryingTask(async () => {
    runTimesSec.push(Date.now() / 1000);
    throw new Error('Injected failure');
  });
  await task.requestRun();
  await jest.advanceTimersByTimeAsync(1_200_000);
  await task.stopTask();
  expect(runTimesSec).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
  expect(jest.getTimerCount()).toBe(0);
});

test('requests during a run cause one further run', async () => {
  const runTask = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, 100)),
  );
  const task = createRetryingTask(runTask);
  task.requestRun();
  await jest.advanceTimersByTimeAsync(50);
  task.requestRun();
  task.requestRun();
  await jest.advanceTimersByTimeAsync(1000);
  expect(runTask).toHaveBeenCalledTimes(2);
});

import { serializeCalls } from './serializeCalls';

const RUN_DURATION_MS = 100;

async function startSlowRun() {
  const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, RUN_DURATION_MS)));
  const runTask = serializeCalls(task);
  void runTask();
  await jest.advanceTimersByTimeAsync(0);
  return { task, runTask };
}

it('starts no run while another is active', async () => {
  const { task, runTask } = await startSlowRun();

  void runTask();
  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS - 1);

  expect(task).toHaveBeenCalledTimes(1);
});

it('coalesces the calls made during a run into one more run', async () => {
  const { task, runTask } = await startSlowRun();

  await Promise.all([runTask(), runTask(), runTask(), jest.runAllTimersAsync()]);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a failed run', async () => {
  const runTask = serializeCalls(jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(1));
  await Promise.allSettled([runTask()]);

  await expect(runTask()).resolves.toBe(1);
});

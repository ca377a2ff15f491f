import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createScheduler } from '../../src/jobs/scheduler.js';
import { createLogger } from '../../src/logger.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createTestScheduler(...batchFunctions) {
  const jobs = batchFunctions.map(processBatch => ({ processBatch, intervalMs: 1_000 }));
  return createScheduler({ logger: createLogger('silent') }, jobs);
}

const createIdleJob = () => vi.fn().mockResolvedValue(0);

const createSlowJob = (durationMs: number) =>
  vi.fn(() => new Promise(resolve => setTimeout(resolve, durationMs, 1)));

it('runs a job at start and then on every interval', async () => {
  const job = createIdleJob();

  createTestScheduler(job).start();
  await vi.advanceTimersByTimeAsync(2_000);

  expect(job).toHaveBeenCalledTimes(3);
});

it('processes batches without a pause until one is empty', async () => {
  const job = createIdleJob().mockResolvedValueOnce(20).mockResolvedValueOnce(5);

  createTestScheduler(job).start();
  await vi.advanceTimersByTimeAsync(0);

  expect(job).toHaveBeenCalledTimes(3);
});

it('ends a run after 100 batches', async () => {
  const job = vi.fn().mockResolvedValue(20);

  createTestScheduler(job).start();
  await vi.advanceTimersByTimeAsync(0);

  expect(job).toHaveBeenCalledTimes(100);
});

it('does not overlap runs of one job', async () => {
  const job = createSlowJob(10_000);

  createTestScheduler(job).start();
  await vi.advanceTimersByTimeAsync(5_000);

  expect(job).toHaveBeenCalledOnce();
});

it('keeps running other jobs while one is slow', async () => {
  const job = createIdleJob();

  createTestScheduler(createSlowJob(10_000), job).start();
  await vi.advanceTimersByTimeAsync(2_000);

  expect(job).toHaveBeenCalledTimes(3);
});

it('runs a job again after it throws', async () => {
  const job = createIdleJob().mockRejectedValueOnce(new Error('The batch failed'));

  createTestScheduler(job).start();
  await vi.advanceTimersByTimeAsync(1_000);

  expect(job).toHaveBeenCalledTimes(2);
});

it('includes work that another job made due in runDueJobs', async () => {
  const consumer = createIdleJob();
  const producer = createIdleJob().mockImplementationOnce(async () => {
    consumer.mockResolvedValueOnce(7);
    return 1;
  });

  await createTestScheduler(consumer, producer).runDueJobs();

  expect(consumer).toHaveResolvedWith(7);
});

it('resolves stop only when the batch in progress has finished', async () => {
  const scheduler = createTestScheduler(createSlowJob(5_000));
  const onStopped = vi.fn();
  scheduler.start();
  await vi.advanceTimersByTimeAsync(0);

  void scheduler.stop().then(onStopped);
  await vi.advanceTimersByTimeAsync(4_999);
  expect(onStopped).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);
  expect(onStopped).toHaveBeenCalledOnce();
});

it('starts no further batch after stop', async () => {
  const job = createSlowJob(500);
  const scheduler = createTestScheduler(job);
  scheduler.start();
  await vi.advanceTimersByTimeAsync(0);

  void scheduler.stop();
  await vi.advanceTimersByTimeAsync(5_000);

  expect(job).toHaveBeenCalledOnce();
});

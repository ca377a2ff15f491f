import pLimit from 'p-limit';
import type { Dependencies } from '../dependencies.js';

const MAX_BATCHES_PER_RUN = 100;
const MAX_PASS_COUNT = 10;

export interface Job {
  intervalMs: number;
  /** Processes one bounded batch and returns the number of rows in it. */
  processBatch: (dependencies: Dependencies) => Promise<number>;
}

export interface Scheduler {
  /** Runs each job now and then on its own timer, so a slow job delays no other. */
  start(): void;
  /** Resolves once no job has due work, including work that other jobs made due. */
  runDueJobs(): Promise<void>;
  /** Resolves once the batches in progress have finished. */
  stop(): Promise<void>;
}

export function createScheduler(dependencies: Dependencies, jobs: Job[]): Scheduler {
  const queuedJobs = jobs.map(job => ({ job, queue: pLimit(1) }));
  let timers: NodeJS.Timeout[] = [];
  let isStopped = false;

  async function runJob({ processBatch }: Job): Promise<number> {
    let batchCount = 0;
    try {
      while (
        !isStopped &&
        batchCount < MAX_BATCHES_PER_RUN &&
        (await processBatch(dependencies)) > 0
      ) {
        batchCount += 1;
      }
    } catch (error) {
      dependencies.logger.error({ err: error, job: processBatch.name }, 'Job failed');
    }
    return batchCount;
  }

  return {
    start() {
      timers = queuedJobs.map(({ job, queue }) => {
        const runJobIfIdle = (): void => {
          if (queue.activeCount === 0) {
            void queue(runJob, job);
          }
        };
        runJobIfIdle();
        return setInterval(runJobIfIdle, job.intervalMs);
      });
    },

    async runDueJobs() {
      for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
        const batchCounts = await Promise.all(
          queuedJobs.map(({ job, queue }) => queue(runJob, job)),
        );
        if (batchCounts.every(batchCount => batchCount === 0)) {
          return;
        }
      }
    },

    async stop() {
      isStopped = true;
      timers.forEach(clearInterval);
      await Promise.all(queuedJobs.map(({ queue }) => queue(() => undefined)));
    },
  };
}

import pLimit from 'p-limit';
import { Piscina } from 'piscina';

/** Garbage is mostly pixel arrays outside the heap; a small heap has them collected soon. */
const HEAP = { maxYoungGenerationSizeMb: 1, maxOldGenerationSizeMb: 32 };
/** One job at work and one ready for each worker. */
const JOBS_PER_WORKER = 2;

export function startPool<Job, Result>(file: string, workers: number, workerData: unknown) {
  const pool = new Piscina<Job, Result>({
    filename: new URL(file, import.meta.url).href,
    workerData,
    execArgv: [],
    minThreads: workers,
    maxThreads: workers,
    resourceLimits: HEAP,
  });
  // A worker that fails between jobs harms no request, and piscina replaces it.
  pool.on('error', () => {});
  const inTurn = pLimit(JOBS_PER_WORKER * workers);
  return {
    /**
     * Jobs wait here unprepared, so that a queue holds no pixels and an abort just skips them.
     * Piscina's own abort would end a busy worker, and its model with it.
     */
    run: (prepare: () => Job | Promise<Job>, signal?: AbortSignal): Promise<Result> =>
      inTurn(async () => {
        signal?.throwIfAborted();
        return pool.run(await prepare());
      }),
    close: () => pool.close(),
  };
}

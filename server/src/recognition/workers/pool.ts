import { Piscina } from 'piscina';

import type { StopFlag } from './stopFlag';
import type { Trade, Work } from './worker';

/** Garbage is mostly pixel arrays outside the heap; a small nursery has them collected soon. */
const NURSERY_MB = 4;

/** Jobs are stopped by a flag, since piscina's own abort would end the worker and its model. */
export async function startPool<T extends Trade>(trade: T, { workers = 1, coresEach = 1 } = {}) {
  const pool = new Piscina({
    filename: new URL('./entry.cjs', import.meta.url).href,
    name: 'work',
    workerData: { trade, cores: coresEach },
    minThreads: workers,
    maxThreads: workers,
    resourceLimits: { maxYoungGenerationSizeMb: NURSERY_MB },
  });
  // An empty job is answered once its worker has loaded.
  await Promise.all(Array.from({ length: workers }, () => pool.run(undefined)));
  // A worker that fails between jobs harms no request, and piscina replaces it.
  pool.on('error', () => {});
  return {
    run: (job: Parameters<Work<T>>[0], stop: StopFlag): Promise<Awaited<ReturnType<Work<T>>>> =>
      pool.run({ job, stop }),
    close: () => pool.close(),
  };
}

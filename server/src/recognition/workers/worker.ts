import { workerData } from 'piscina';

import { loadBarcodeScanner } from '../scanBarcodes';
import type { Area } from '../geometry/area';
import { traceRibbons } from '../geometry/traceRibbons';
import { loadDetector } from '../models/detector';
import { loadStripReader } from '../models/stripReader';
import type { Raster } from '../pixels/raster';
import { readRibbon, type RibbonJob } from '../reading/readRibbon';
import { throwIfRaised, type StopFlag } from './stopFlag';

/** A worker has one trade, so that it holds one model in memory. */
const TRADES = {
  async trace() {
    const detect = await loadDetector(workerData.cores);
    return async ({ view, area }: { view: Raster; area: Area }) =>
      traceRibbons(await detect(view), area);
  },
  async read() {
    const readStrip = await loadStripReader();
    return (job: RibbonJob) => readRibbon(job, readStrip);
  },
  scan: loadBarcodeScanner,
};

export type Trade = keyof typeof TRADES;
export type Work<T extends Trade> = Awaited<ReturnType<(typeof TRADES)[T]>>;

export async function startWorker() {
  const work = await TRADES[workerData.trade as Trade]();
  return (task?: { job: never; stop: StopFlag }) => {
    if (!task) return undefined;
    throwIfRaised(task.stop);
    return work(task.job);
  };
}

import { addAbortListener } from 'node:events';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

import { createPrintFinder } from './findPrint';
import { decodePhoto, newPhotoMemory, type Raster } from './pixels/raster';
import { readLines } from './reading/readLines';
import type { PhotoText, TextRecognizer } from './types';
import { startPool } from './workers/pool';
import { newStopFlag, raise, throwIfRaised, type StopFlag } from './workers/stopFlag';

/** Each reader holds a copy of the model, and one label has too few lines to keep more busy. */
const MAX_CORES = 6;
/** Enough to find the print on one photo while another is read. */
const PHOTOS_AT_ONCE = 3;

/** Resolves once the models are loaded. */
export async function startRecognizer(): Promise<TextRecognizer> {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const cores = Math.min(MAX_CORES, availableParallelism());
  // Finding print is one large job, spread by the runtime; reading is many small ones.
  const pools = await Promise.all([
    startPool('trace', { coresEach: cores }),
    startPool('read', { workers: cores }),
    startPool('scan'),
  ]);
  const [tracer, readers, scanner] = pools;

  async function readPhoto(photo: Raster, stop: StopFlag): Promise<PhotoText> {
    const finder = createPrintFinder(photo, (view, area) => tracer.run({ view, area }, stop));
    const [lines, barcodes] = await Promise.all([
      readLines(finder, (ribbon, take) => readers.run({ photo, ribbon, take }, stop)),
      scanner.run(photo, stop),
    ]);
    return { width: photo.width, height: photo.height, lines, barcodes };
  }

  // Shared memory is freed only when every thread has collected it, so it is reused instead.
  const spareMemory: SharedArrayBuffer[] = [];
  const inTurn = pLimit(PHOTOS_AT_ONCE);
  async function readJpeg(jpeg: Uint8Array, stop: StopFlag): Promise<PhotoText> {
    throwIfRaised(stop);
    const memory = spareMemory.pop() ?? newPhotoMemory();
    try {
      return await readPhoto(await decodePhoto(jpeg, memory), stop);
    } finally {
      spareMemory.push(memory);
    }
  }

  return {
    async recognize(photos, signal) {
      signal.throwIfAborted();
      const stop = newStopFlag();
      let listener: Disposable | undefined;
      try {
        return await new Promise((resolve, reject) => {
          listener = addAbortListener(signal, () => reject(signal.reason));
          Promise.all(photos.map((jpeg) => inTurn(readJpeg, jpeg, stop))).then(resolve, reject);
        });
      } finally {
        raise(stop);
        listener?.[Symbol.dispose]();
      }
    },
    async close() {
      await Promise.all(pools.map((pool) => pool.close()));
    },
  };
}

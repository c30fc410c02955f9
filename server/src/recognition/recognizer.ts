import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

import { decodePhoto, shrinkForDetection } from './raster';
import { readLines } from './readLines';
import type { PhotoText, TextRecognizer } from './types';
import type * as worker from './worker';

type Tasks = typeof worker;

const MAX_WORKERS = 4;

export async function startRecognizer(): Promise<TextRecognizer> {
  const threads = Math.min(MAX_WORKERS, availableParallelism());
  const pool = new Piscina({
    filename: new URL('./workerEntry.js', import.meta.url).href,
    name: 'readRibbon',
    minThreads: threads,
    maxThreads: threads,
  });

  async function recognizePhoto(jpeg: Uint8Array, signal: AbortSignal): Promise<PhotoText> {
    async function run<Name extends keyof Tasks>(
      name: Name,
      input: Parameters<Tasks[Name]>[0],
    ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
      signal.throwIfAborted();
      return pool.run(input, { name });
    }
    const photo = await decodePhoto(jpeg);
    const [lines, barcodes] = await Promise.all([
      shrinkForDetection(photo)
        .then((small) => run('findRibbons', { photo, small }))
        .then((ribbons) => readLines(ribbons, (ribbon) => run('readRibbon', { photo, ribbon }))),
      run('scanBarcodes', photo),
    ]);
    return { width: photo.width, height: photo.height, lines, barcodes };
  }

  return {
    recognize: (photos, signal) => Promise.all(photos.map((jpeg) => recognizePhoto(jpeg, signal))),
    close: () => pool.close(),
  };
}

import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

import { startBarcodeScanner } from './barcodeScanner';
import { startDetector } from './models/detector';
import { startRibbonReader } from './models/ribbonReader';
import { decodePhoto } from './pixels/raster';
import { readPhoto } from './readPhoto';
import type { PhotoText, TextRecognizer } from './types';

/** Each reader holds a copy of the model, and one label has too few lines to keep more busy. */
const MAX_CORES = 6;
/** Enough to find the print on one photo while another is read. */
const PHOTOS_AT_ONCE = 2;

/** Resolves once the models are loaded. Photos are read first come, first served. */
export async function startRecognizer(): Promise<TextRecognizer> {
  const cores = Math.min(MAX_CORES, availableParallelism());
  const scanner = startBarcodeScanner();
  const [detector, reader] = await Promise.all([startDetector(cores), startRibbonReader(cores)]);
  const inTurn = pLimit(PHOTOS_AT_ONCE);

  async function readJpeg(jpeg: Uint8Array, signal: AbortSignal): Promise<PhotoText> {
    signal.throwIfAborted();
    return readPhoto(await decodePhoto(jpeg), {
      detect: (view) => detector.detect(view, signal),
      readerOf: (photo) => (ribbon, take) => reader.read(photo, ribbon, take, signal),
      scan: (photo) => scanner.scan(photo, signal),
    });
  }

  return {
    recognize(photos, signal) {
      // However the request ends, by an abort or by one bad photo, the rest of its work is dropped.
      const work = new AbortController();
      return new Promise<PhotoText[]>((resolve, reject) => {
        signal.throwIfAborted();
        signal.addEventListener('abort', () => reject(signal.reason), { signal: work.signal });
        Promise.all(photos.map((jpeg) => inTurn(readJpeg, jpeg, work.signal))).then(
          resolve,
          reject,
        );
      }).finally(() => work.abort());
    },
    async close() {
      await Promise.all([detector, reader, scanner].map(({ close }) => close()));
    },
  };
}

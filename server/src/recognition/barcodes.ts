import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import type { Point } from '@/core/contract';

import type { Raster } from './raster';
import type { Barcode } from './types';

/** Hands zxing its installed binary, which it would otherwise fetch from a CDN. */
export async function loadBarcodeReader(): Promise<void> {
  const binary = await readFile(
    new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
  );
  await prepareZXingModule({ overrides: { wasmBinary: binary.buffer }, fireImmediately: true });
}

const toPoint = ({ x, y }: { x: number; y: number }): Point => [x, y];

export async function scanBarcodes({ width, height, pixels }: Raster): Promise<Barcode[]> {
  const data = new Uint8ClampedArray(width * height * 4);
  for (let from = 0, to = 0; to < data.length; from += 3, to += 4) {
    data[to] = pixels[from]!;
    data[to + 1] = pixels[from + 1]!;
    data[to + 2] = pixels[from + 2]!;
  }
  const results = await readBarcodes({ data, width, height }, { textMode: 'Plain' });
  return results.map(({ format, text, contentType, position }) => ({
    format,
    text,
    isGs1: contentType === 'GS1',
    corners: [
      toPoint(position.topLeft),
      toPoint(position.topRight),
      toPoint(position.bottomRight),
      toPoint(position.bottomLeft),
    ],
  }));
}

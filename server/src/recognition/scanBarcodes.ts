import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Sharp } from 'sharp';
import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';

import type { Point } from '@/core/contract';

import { partition } from '../transcript/statistics';
import { areaAround, wholeOf, type Area } from './geometry/area';
import { open, type Raster } from './pixels/raster';
import type { Barcode } from './types';

const OPTIONS: ReaderOptions = {
  formats: ['DataMatrix', 'QRCode', 'Code128', 'Code39', 'EAN13', 'UPCA'],
  textMode: 'Plain',
  returnErrors: true,
};
const MAX_RETRIED = 3;
/** A code that was found but not decoded is tried again at these sizes, in pixels. */
const RETRY_SIDES = [240, 400, 640];
const QUIET_ZONE = 24;

/** Scans an image of the photo's `area`. A code that does not decode has no text. */
async function scan(image: Sharp, area: Area): Promise<Barcode[]> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const onPhoto = ({ x, y }: { x: number; y: number }): Point => [
    area.left + (x * area.width) / info.width,
    area.top + (y * area.height) / info.height,
  ];
  const results = await readBarcodes({ ...info, data }, OPTIONS);
  return results.map(({ format, text, isValid, contentType, position }) => ({
    format,
    text: isValid ? text : '',
    isGs1: contentType === 'GS1',
    corners: [
      onPhoto(position.topLeft),
      onPhoto(position.topRight),
      onPhoto(position.bottomRight),
      onPhoto(position.bottomLeft),
    ],
  }));
}

const isDecoded = ({ text }: Barcode) => text !== '';

/** Enlarged, sharpened and pulled square, a small or foreshortened code often decodes. */
async function retry(photo: Raster, { corners }: Barcode): Promise<Barcode[]> {
  const area = areaAround(corners, QUIET_ZONE, photo);
  for (const side of RETRY_SIDES) {
    const closeUp = open(photo).extract(area).resize(side, side, { fit: 'fill' });
    const found = await scan(closeUp.sharpen({ sigma: side / 160, y2: 60, y3: 60 }), area);
    if (found.some(isDecoded)) return found.filter(isDecoded);
  }
  return [];
}

async function scanBarcodes(photo: Raster): Promise<Barcode[]> {
  const [barcodes, failed] = partition(await scan(open(photo), wholeOf(photo)), isDecoded);
  for (const failure of failed.slice(0, MAX_RETRIED)) {
    const found = await retry(photo, failure);
    barcodes.push(...found.filter(({ text }) => !barcodes.some((known) => known.text === text)));
  }
  return barcodes;
}

/** Hands zxing its installed binary, which it would otherwise fetch from a CDN. */
export async function loadBarcodeScanner() {
  const path = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  const { buffer } = await readFile(path);
  await prepareZXingModule({ overrides: { wasmBinary: buffer }, fireImmediately: true });
  return scanBarcodes;
}

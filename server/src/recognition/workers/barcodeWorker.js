import { readFile } from 'node:fs/promises';
import { workerData } from 'piscina';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Unless handed its installed binary, zxing fetches one from a CDN.
const binary = await readFile(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary: binary.buffer } });

/** @param {Uint8Array} png */
export default function scan(png) {
  return readBarcodes(png, workerData);
}

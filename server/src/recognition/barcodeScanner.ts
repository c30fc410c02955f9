import type { ReaderOptions, ReadResult } from 'zxing-wasm/reader';

import type { Point } from '@/core/contract';

import { open, type Raster } from './pixels/raster';
import type { Barcode } from './types';
import { startPool } from './workers/pool';

const OPTIONS: ReaderOptions = {
  formats: ['DataMatrix', 'QRCode', 'Code128', 'Code39', 'EAN13', 'UPCA'],
  textMode: 'Plain',
};

const toPoint = ({ x, y }: { x: number; y: number }): Point => [x, y];

const toBarcode = ({ format, text, contentType, position }: ReadResult): Barcode => ({
  format,
  text,
  isGs1: contentType === 'GS1',
  corners: [
    toPoint(position.topLeft),
    toPoint(position.topRight),
    toPoint(position.bottomRight),
    toPoint(position.bottomLeft),
  ],
});

export function startBarcodeScanner() {
  const pool = startPool<Uint8Array, ReadResult[]>('barcodeWorker.js', 1, OPTIONS);
  return {
    async scan(photo: Raster, signal: AbortSignal): Promise<Barcode[]> {
      const toPng = () =>
        open(photo).extractChannel('green').png({ compressionLevel: 0 }).toBuffer();
      return (await pool.run(toPng, signal)).map(toBarcode);
    },
    close: pool.close,
  };
}

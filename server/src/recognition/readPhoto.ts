import { createPrintFinder, type Detect } from './findPrint';
import type { Raster } from './pixels/raster';
import { turnLevel } from './pixels/turn';
import type { Read } from './reading/glyphs';
import { surveyPrint } from './reading/survey';
import type { Barcode, PhotoText, TextLine } from './types';

export interface Instruments {
  detect: Detect;
  readerOf(photo: Raster): Read;
  scan(photo: Raster): Promise<Barcode[]>;
}

const QUARTER_TURN = Math.PI / 2;
/** Bars are scanned along rows and columns, which leave a long code that slants more than this. */
const MAX_BARCODE_SLANT = Math.PI / 22;

/** All the print and barcodes on a photo, whichever way round it was taken. */
export async function readPhoto(photo: Raster, instruments: Instruments): Promise<PhotoText> {
  const { detect, readerOf, scan } = instruments;
  const survey = (view: Raster) => surveyPrint(createPrintFinder(view, detect), readerOf(view));
  const asTaken = survey(photo);
  const squared = (direction: number) => Math.round(direction / QUARTER_TURN) * QUARTER_TURN;

  async function readText(): Promise<TextLine[]> {
    const { direction, readLines } = await asTaken;
    if (squared(direction) === 0) return readLines();
    // The detector misses much of the print that is not upright.
    const { level, lineBack } = await turnLevel(photo, squared(direction));
    const upright = await survey(level);
    return (await upright.readLines()).map(lineBack);
  }

  async function readBarcodes(): Promise<Barcode[]> {
    const [found, { direction }] = await Promise.all([scan(photo), asTaken]);
    if (Math.abs(direction - squared(direction)) < MAX_BARCODE_SLANT) return found;
    const { level, placeBack } = await turnLevel(photo, direction);
    const isNew = ({ text }: Barcode) => !found.some((known) => known.text === text);
    return [...found, ...(await scan(level)).filter(isNew).map(placeBack)];
  }

  const [lines, barcodes] = await Promise.all([readText(), readBarcodes()]);
  return { width: photo.width, height: photo.height, lines, barcodes };
}

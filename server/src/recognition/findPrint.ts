import { areaAround, wholeOf, type Area } from './geometry/area';
import type { TextMap } from './geometry/blobs';
import { cornersOf, coveredShare, type Ribbon } from './geometry/ribbon';
import { traceRibbons } from './geometry/traceRibbons';
import { cutOut, type Raster } from './pixels/raster';

export type Detect = (view: Raster) => Promise<TextMap>;

const OVERVIEW_PIXELS = 700_000;
const CLOSE_UP_PIXELS = 120_000;
const MAX_ZOOM = 2;
/** A thumbnail is enlarged further, to this. */
const MIN_OVERVIEW_PIXELS = 300_000;
/** A ribbon is shown this high in its close-up. */
const CLOSE_UP_HEIGHT = 64;
/** The detector takes sides that are multiples of this. */
const CELL = 32;

const zoomToFill = (area: Area, pixels: number) => Math.sqrt(pixels / (area.width * area.height));

export function createPrintFinder(photo: Raster, detect: Detect) {
  async function look(area: Area, pixels: number, wantedZoom: number) {
    const zoom = Math.min(wantedZoom, zoomToFill(area, pixels));
    const fit = (side: number) => Math.max(1, Math.round((side * zoom) / CELL)) * CELL;
    const size = { width: fit(area.width), height: fit(area.height) };
    return traceRibbons(await detect(await cutOut(photo, area, size)), area);
  }

  return {
    findAll(): Promise<Ribbon[]> {
      const area = wholeOf(photo);
      return look(area, OVERVIEW_PIXELS, Math.max(MAX_ZOOM, zoomToFill(area, MIN_OVERVIEW_PIXELS)));
    },

    /** The lines that a close-up shows where the whole photo showed one. */
    async findWithin(ribbon: Ribbon): Promise<Ribbon[]> {
      const area = areaAround([...cornersOf(ribbon), ribbon.middle], ribbon.height / 2, photo);
      const zoom = Math.min(MAX_ZOOM, CLOSE_UP_HEIGHT / ribbon.height);
      const found = await look(area, CLOSE_UP_PIXELS, zoom);
      return found.filter((part) => coveredShare(part, [ribbon]) >= 0.5);
    },
  };
}

export type PrintFinder = ReturnType<typeof createPrintFinder>;

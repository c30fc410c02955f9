import { transcriptReader } from '../../builtInReader';
import { photoOf } from '../../transcript/__tests__/print';
import { transcribe } from '../../transcript/transcribe';

const SCALES = { '!': 2.2, '^': 1.5, '~': 0.7 };
const MARGIN = 100;
const LEADING = 24;

/**
 * A photo of a label written as text. A row that starts with ! is huge, with ^ large and with ~
 * fine print; two spaces part columns.
 */
export function photoOfLabel(label, { barcodes = [], warp = (point) => point, sure } = {}) {
  const rows = label.replace(/^\n/, '').split('\n');
  const indent = rows[0].search(/\S/);
  let bottom = MARGIN;
  const lines = rows.flatMap((indented) => {
    const row = indented.slice(indent);
    const scale = SCALES[row[0]] ?? 1;
    const middle = bottom + (scale * LEADING) / 2;
    bottom += scale * LEADING;
    const place = ([x, y]) => warp([MARGIN + (x - MARGIN) * scale, middle + (y - MARGIN) * scale]);
    return photoOf([scale === 1 ? row : row.slice(1)], { warp: place, sure }).lines;
  });
  const corners = lines.flatMap((line) => line.corners);
  return {
    width: Math.max(...corners.map(([x]) => x)) + MARGIN,
    height: Math.max(...corners.map(([, y]) => y)) + MARGIN,
    lines,
    barcodes: barcodes.map((barcode) => ({
      format: 'DataMatrix',
      isGs1: false,
      corners: lines[0].corners,
      ...barcode,
    })),
  };
}

const readTranscript = transcriptReader();

export const readPhotos = (...photos) => readTranscript(transcribe(photos));

export const read = (label, options) => readPhotos(photoOfLabel(label, options));

/** Name, maker, catalog, lot, expiry and size. */
export const valuesOf = (reading) => [
  reading.reagentName,
  reading.manufacturer,
  reading.catalogNumber,
  reading.lotNumber,
  reading.expirationRaw,
  reading.quantity && `${reading.quantity} ${reading.unit}`,
];

import { isDeepStrictEqual } from 'node:util';

import type { PhotoText } from '../recognition/types';
import { flatten } from './flatten';
import { mergeViews } from './mergeViews';
import { inReadingOrder } from './readingOrder';
import { fragmentsOf, strandOf } from './strand';
import type { Transcript, WholeLine } from './types';

const BETWEEN_RUNS = '  ';

/** All the text on the photos of one label, in reading order, with each printed line once. */
export function transcribe(photos: PhotoText[]): Transcript {
  const sheets = photos.flatMap((photo, image) => {
    // The same photo sent twice is no second opinion.
    if (photos.slice(0, image).some((earlier) => isDeepStrictEqual(earlier, photo))) return [];
    return flatten(photo.lines).map((group) => group.map((line) => strandOf(line, photo, image)));
  });

  let rawText = '';
  const lines: WholeLine[] = [];
  for (const row of inReadingOrder(mergeViews(sheets))) {
    for (const [position, strand] of row.entries()) {
      if (rawText) rawText += position === 0 ? '\n' : BETWEEN_RUNS;
      lines.push({ text: strand.text, start: rawText.length, fragments: fragmentsOf(strand) });
      rawText += strand.text;
    }
  }
  return { rawText, lines, photos };
}

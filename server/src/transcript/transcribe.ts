import type { PhotoText } from '../recognition/types';
import { flatten } from './flatten';
import { inReadingOrder } from './readingOrder';
import type { Transcript, WholeLine } from './types';

const BETWEEN_RUNS = '  ';

/** All the text on the photos of one label, in reading order. */
export function transcribe(photos: PhotoText[]): Transcript {
  const sheets = photos.flatMap((photo, image) =>
    flatten(photo.lines).map((group) =>
      group.map(({ line, box }) => ({
        text: line.text,
        box,
        fragments: [{ image, line, indexes: line.glyphs.map((_, index) => index) }],
      })),
    ),
  );
  let rawText = '';
  const lines: WholeLine[] = [];
  for (const row of sheets.flatMap(inReadingOrder)) {
    for (const [position, { text, fragments }] of row.entries()) {
      if (rawText) rawText += position === 0 ? '\n' : BETWEEN_RUNS;
      lines.push({ text, start: rawText.length, fragments });
      rawText += text;
    }
  }
  return { rawText, lines, photos };
}

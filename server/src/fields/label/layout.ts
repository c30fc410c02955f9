import type { Glyph, PhotoText } from '../../recognition/types';
import { flatten, type FlatLine } from '../../transcript/flatten';
import { sum } from '../../transcript/statistics';
import type { Transcript } from '../../transcript/types';
import { remotenessOn } from './body';
import type { LabelLine } from './excerpt';

const WIDE_SCRIPT = /[\u2e80-\ud7af]/;

/** A character's usual width, in line heights. */
function usualWidth(char: string): number {
  if (WIDE_SCRIPT.test(char)) return 0.8;
  if (/[ilIjtfr.,:;'() -]/.test(char)) return 0.27;
  return /[A-Zmw%]/.test(char) ? 0.58 : 0.47;
}

/** The usual distance from the first of these characters to the last, in line heights. */
export function usualSpan(glyphs: Glyph[]): number {
  const widths = glyphs.map(({ char }) => usualWidth(char));
  return (sum(widths.slice(1)) + sum(widths.slice(0, -1))) / 2;
}

/** A detected line's height is coarse, so the width of its characters has an equal say. */
function printSize({ line, offsets }: FlatLine): number {
  if (offsets.length < 4) return line.height;

  const byWidth = (Math.max(...offsets) - Math.min(...offsets)) / usualSpan(line.glyphs);
  return Math.sqrt(line.height * Math.min(byWidth, 1.5 * line.height));
}

function layOutPhoto(photo: PhotoText) {
  const sheets = flatten(photo.lines);
  const sizes = sheets
    .flat()
    .map(printSize)
    .sort((a, b) => a - b);
  const ordinarySize = sizes[Math.floor(sizes.length / 2)] || 1;
  const remoteness = remotenessOn(photo, sheets);
  return sheets.flatMap((sheet) =>
    sheet.map((flat) => ({
      ...flat,
      sheet,
      size: printSize(flat) / ordinarySize,
      remoteness: remoteness(flat),
    })),
  );
}

/** The transcript's lines, with their size and their position among the others. */
export function layOut({ lines, photos }: Transcript): LabelLine[] {
  const laid = new Map(photos.flatMap(layOutPhoto).map((flat) => [flat.line, flat]));
  return lines.map((whole, position) => {
    const fragments = whole.fragments.flatMap((fragment) => {
      const flat = laid.get(fragment.line);
      return flat ? [{ ...fragment, ...flat }] : [];
    });
    return {
      ...whole,
      fragments,
      position,
      size: Math.max(...fragments.map(({ size }) => size)),
      remoteness: Math.min(...fragments.map(({ remoteness }) => remoteness)),
    };
  });
}

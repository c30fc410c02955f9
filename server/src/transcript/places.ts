import type { Place, PlacedLine, Point, Span } from '@/core/contract';
import { turned } from '@/core/photoFrame';

import type { Corners, Glyph, PhotoText, TextLine } from '../recognition/types';
import { angleOf } from './geometry';
import { bestBy, sum } from './statistics';
import type { Transcript, WholeLine } from './types';

/** How one photo shows a span of a whole line. */
export interface Sighting {
  image: number;
  line: TextLine;
  /** What this photo read there, which may have been outvoted. */
  text: string;
  glyphs: Glyph[];
  /** Whether the photo shows the span from its first character to its last. */
  isWhole: boolean;
}

/** From a glyph's centre to just past its side, in line heights. */
const GLYPH_REACH = 0.45;

const allOf = (line: WholeLine): Span => ({ start: 0, end: line.text.length });

/** Each photo's own reading of `whole.text.slice(span.start, span.end)`. */
export function sightingsOf(whole: WholeLine, { start, end } = allOf(whole)): Sighting[] {
  const inSpan = (index: number) => index >= start && index < end;
  return whole.fragments.flatMap(({ image, line, indexes }) => {
    const [from, to] = [indexes.findIndex(inSpan), indexes.findLastIndex(inSpan) + 1];
    if (from < 0) return [];
    const isWhole =
      indexes.some((index) => index >= 0 && index <= start) &&
      indexes.some((index) => index >= end - 1);
    const [text, glyphs] = [line.text.slice(from, to), line.glyphs.slice(from, to)];
    return [{ image, line, text, glyphs, isWhole }];
  });
}

function cornersOf({ line, glyphs }: Sighting): Corners {
  const [first, last] = [glyphs[0], glyphs.at(-1)];
  if (!first || !last) return line.corners;
  const angle =
    first === last ? angleOf(line.corners[0], line.corners[1]) : angleOf(first.at, last.at);
  const level = glyphs.map(({ at }) => turned(at, -angle));
  const [xs, ys] = [level.map(([x]) => x), level.map(([, y]) => y)];
  const left = Math.min(...xs) - GLYPH_REACH * line.height;
  const right = Math.max(...xs) + GLYPH_REACH * line.height;
  const top = Math.min(...ys) - line.height / 2;
  const bottom = Math.max(...ys) + line.height / 2;
  const corner = (x: number, y: number) => turned([x, y], angle);
  return [corner(left, top), corner(right, top), corner(right, bottom), corner(left, bottom)];
}

export function placeOn({ width, height }: PhotoText, image: number, [a, b, c, d]: Corners): Place {
  const share = (pixels: number, side: number) =>
    Number(Math.min(Math.max(pixels / side, 0), 1).toFixed(4));
  const onPhoto = ([x, y]: Point): Point => [share(x, width), share(y, height)];
  return { image, corners: [onPhoto(a), onPhoto(b), onPhoto(c), onPhoto(d)] };
}

/** Where a span of `whole.text` is, on the photo that shows it best. */
export function placeOf(
  { photos }: Transcript,
  whole: WholeLine,
  span = allOf(whole),
): Place | undefined {
  const wanted = whole.text.slice(span.start, span.end);
  const best = bestBy(
    sightingsOf(whole, span),
    ({ text, glyphs }) => sum(glyphs.map((glyph) => glyph.confidence)) * (text === wanted ? 2 : 1),
  );
  const photo = best && photos[best.image];
  return photo && placeOn(photo, best.image, cornersOf(best));
}

/** Where a span of `whole.text` is in the raw text. */
export function rawSpanOf(whole: WholeLine, { start, end } = allOf(whole)): Span {
  return { start: whole.start + start, end: whole.start + end };
}

/** The reply's `lines`. */
export function placedLines(transcript: Transcript): PlacedLine[] {
  return transcript.lines.flatMap((line) => {
    const place = placeOf(transcript, line);
    return place ? [{ span: rawSpanOf(line), place }] : [];
  });
}

import type { LabelReading, Place, PlacedLine, Point, Span } from '../contract';

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Where `text` first stands in the raw text on its own, not as part of a longer word. */
export function spanOfText(rawText: string, text: string): Span | undefined {
  if (!text) return undefined;
  for (let start = rawText.indexOf(text); start >= 0; start = rawText.indexOf(text, start + 1)) {
    const end = start + text.length;
    if (!WORD_CHARACTER.test(rawText.charAt(start - 1) + rawText.charAt(end)))
      return { start, end };
  }
  return undefined;
}

function between([x1, y1]: Point, [x2, y2]: Point, share: number): Point {
  return [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share];
}

/** The top and bottom of a line at an index of the raw text, taking its characters as even. */
function edgeAt({ span, place }: PlacedLine, index: number): [Point, Point] {
  const [topLeft, topRight, bottomRight, bottomLeft] = place.corners;
  const share = Math.min(1, Math.max(0, (index - span.start) / (span.end - span.start)));
  return [between(topLeft, topRight, share), between(bottomLeft, bottomRight, share)];
}

/** Where a stretch of one row of the raw text is on the photos. */
export function placeOfRawText({ lines = [] }: LabelReading, span: Span): Place | undefined {
  const touched = lines.filter((line) => line.span.start < span.end && line.span.end > span.start);
  const [first] = touched;
  if (!first) return undefined;
  const { image } = first.place;
  const last = touched.filter(({ place }) => place.image === image).pop() ?? first;
  // A character of slack at each end, since real characters are not even.
  const [topLeft, bottomLeft] = edgeAt(first, span.start - 1);
  const [topRight, bottomRight] = edgeAt(last, span.end + 1);
  return { image, corners: [topLeft, topRight, bottomRight, bottomLeft] };
}

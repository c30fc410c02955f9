import type { Place, PlacedLine } from '@/core/contract';

import { placeOf } from '../../transcript/places';
import { bestBy } from '../../transcript/statistics';
import type { Transcript } from '../../transcript/types';
import { closestSpan } from './closestSpan';
import type { Likeness, ValueKind } from './valueKinds';

/** The likeness that agrees with the value, or else the one nearest to it. */
export function likeliest<Found extends Likeness>(kind: ValueKind, value: string, found: Found[]) {
  return bestBy(found, ({ reading, errors }) =>
    kind.agrees(value, reading) ? 1 : -errors - Math.abs(reading.length - value.length),
  );
}

/** Where a code, date or size is on the photos, and what the built-in reader sees there. */
export function findOnPhoto(transcript: Transcript, kind: ValueKind, value: string) {
  const found = transcript.lines.flatMap((line) =>
    kind.likenesses(value, line.text).map((likeness) => ({ ...likeness, line })),
  );
  const best = likeliest(kind, value, found);
  return best && { reading: best.reading, place: placeOf(transcript, best.line, best) };
}

/** Where a name is on the photos. Of one that runs over several lines, its longest part. */
export function placeOfName(transcript: Transcript, name: string): Place | undefined {
  const span = closestSpan(name, transcript.rawText);
  if (!span) return undefined;
  const parts = transcript.lines.map((line) => ({
    line,
    start: Math.max(span.start - line.start, 0),
    end: Math.min(span.end - line.start, line.text.length),
  }));
  const longest = bestBy(parts, ({ start, end }) => end - start);
  return longest && placeOf(transcript, longest.line, longest);
}

/** The reply's `lines` for a raw text that the model wrote: its spans, with the photos' places. */
export function placeModelLines(transcript: Transcript, modelText: string): PlacedLine[] {
  const placed: PlacedLine[] = [];
  let unclaimed = modelText;
  // Long lines go first, since a short one could also match a piece of them.
  for (const line of transcript.lines.toSorted((a, b) => b.text.length - a.text.length)) {
    const span = closestSpan(line.text, unclaimed);
    const place = placeOf(transcript, line);
    if (!span || !place) continue;
    const { start, end } = span;
    if (placed.some((other) => other.span.start < end && start < other.span.end)) continue;
    placed.push({ span: { start, end }, place });
    unclaimed = unclaimed.slice(0, start).padEnd(end) + unclaimed.slice(end);
  }
  return placed.sort((a, b) => a.span.start - b.span.start);
}

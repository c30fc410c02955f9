import type { FieldEvidence, Place, Point } from '@/core/contract';
import { turned } from '@/core/photoFrame';

import { angleOf } from '../transcript/geometry';
import { placeOf, placeOn, rawSpanOf } from '../transcript/places';
import type { Candidate } from './candidate';
import type { Excerpt } from './label/excerpt';
import type { Label } from './label/label';

const MOST_ALTERNATIVES = 2;

/** One box around all the lines of a value, on the photo that shows its first line best. */
function placeAround(label: Label, excerpts: Excerpt[]): Place | undefined {
  const places = excerpts.flatMap((excerpt) => placeOf(label, excerpt.line, excerpt) ?? []);
  const [first] = places;
  const photo = first && label.photos[first.image];
  if (!photo || places.length === 1) return first;

  const inPixels = ([x, y]: Point): Point => [x * photo.width, y * photo.height];
  const angle = angleOf(inPixels(first.corners[0]), inPixels(first.corners[1]));
  const points = places
    .filter(({ image }) => image === first.image)
    .flatMap(({ corners }) => corners.map(inPixels));
  const along = points.map((point) => turned(point, -angle)[0]);
  const down = points.map((point) => turned(point, -angle)[1]);
  const corner = (x: typeof Math.min, y: typeof Math.min) =>
    turned([x(...along), y(...down)], angle);
  const { min, max } = Math;
  return placeOn(photo, first.image, [
    corner(min, min),
    corner(max, min),
    corner(max, max),
    corner(min, max),
  ]);
}

/** Where a value is, and any doubt about it, as the reply gives them. */
export function evidenceFor(label: Label, candidate?: Candidate): FieldEvidence {
  if (!candidate) return { doubt: 'notFound' };
  const { value, excerpts, doubt, barcodeAgrees } = candidate;
  const others = [...new Set(candidate.alternatives)].filter((other) => other !== value);
  return {
    place: candidate.place ?? placeAround(label, excerpts),
    spans: excerpts.map((excerpt) => rawSpanOf(excerpt.line, excerpt)),
    ...(doubt && { doubt, alternatives: others.slice(0, MOST_ALTERNATIVES) }),
    ...(barcodeAgrees && { barcodeAgrees }),
  };
}

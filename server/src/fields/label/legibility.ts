import type { Glyph } from '../../recognition/types';
import { sightingsOf, type Sighting } from '../../transcript/places';
import { bestBy, mean } from '../../transcript/statistics';
import { textOf, type Excerpt } from './excerpt';
import type { Label } from './label';

/** Lines lower than this, in pixels, are misread even when the model feels sure. */
const SMALLEST_SAFE_HEIGHT = 13;
/** Print this much narrower than it is high has turned away around a bottle. */
const FORESHORTENED_PITCH = 0.24;

const printed = (glyphs: Glyph[]) => glyphs.filter(({ char }) => char !== ' ');
const confidences = ({ glyphs }: Sighting) => printed(glyphs).map(({ confidence }) => confidence);

/** The views that show all of an excerpt, each with its own reading. */
export const wholeSightings = (excerpt: Excerpt) =>
  sightingsOf(excerpt.line, excerpt).filter(({ isWhole }) => isWhole);

export function clearestSighting(excerpt: Excerpt): Sighting | undefined {
  const agreeing = wholeSightings(excerpt).filter(({ text }) => text === textOf(excerpt));
  return bestBy(agreeing, (sighting) => Math.min(...confidences(sighting)));
}

/** The model's mean confidence, in the view that shows the excerpt best. */
export const clarityOf = (excerpt: Excerpt) =>
  Math.max(
    0,
    ...sightingsOf(excerpt.line, excerpt).map((sighting) => mean(confidences(sighting)) || 0),
  );

/** Whether some character was read with less than this confidence in every view. */
export function isFaint({ line, start, end }: Excerpt, needed: number): boolean {
  const views = line.fragments.filter((view) => view.line.height >= SMALLEST_SAFE_HEIGHT);
  for (let index = start; index < end; index++) {
    const glyphs = views.flatMap((view) => view.line.glyphs[view.indexes.indexOf(index)] ?? []);
    const isClear = glyphs.some(({ confidence }) => confidence >= needed);
    if (!isClear && line.text[index] !== ' ') return true;
  }
  return false;
}

/** Whether the print may go on, past the photo's edge or around the bottle, in every view. */
export function mayBeCutOff({ photos }: Label, excerpt: Excerpt): boolean {
  return wholeSightings(excerpt).every(({ image, line, glyphs }) => {
    const { width = 0, height = 0 } = photos[image] ?? {};
    return [line.glyphs, line.glyphs.toReversed()].some(([last, , thirdLast]) => {
      if (!last || !glyphs.includes(last)) return false;
      const [x, y] = last.at;
      const pitch = thirdLast ? Math.hypot(x - thirdLast.at[0], y - thirdLast.at[1]) / 2 : Infinity;
      const margin = Math.min(x, y, width - x, height - y);
      return margin < 0.7 * line.height || pitch < FORESHORTENED_PITCH * line.height;
    });
  });
}

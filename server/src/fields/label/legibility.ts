import type { Glyph } from '../../recognition/types';
import { sightingsOf, type Sighting } from '../../transcript/places';
import { bestBy, mean } from '../../transcript/statistics';
import { textOf, type Excerpt } from './excerpt';
import type { Label } from './label';
import { usualSpan } from './layout';

/** Lines lower than this, in pixels, are misread even when the model feels sure. */
const SMALLEST_SAFE_HEIGHT = 9;
/** Print whose last characters are this much narrower than the rest is turning round a bottle. */
const FORESHORTENED = 0.6;
const NARROWED = 0.55;
const END_GLYPHS = 4;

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

function pitchOf(glyphs: Glyph[]): number {
  const [[x0, y0] = [0, 0], [x1, y1] = [0, 0]] = [glyphs[0]?.at, glyphs.at(-1)?.at];
  return Math.hypot(x1 - x0, y1 - y0) / usualSpan(glyphs);
}

/** Whether the excerpt ends a narrowed line at the label's far side, where a bottle turns away. */
export function reachesRim({ line, end }: Excerpt): boolean {
  return (
    end === line.text.length &&
    line.fragments.every(({ box, sheet, line: { glyphs } }) => {
      const beside = sheet.filter(
        (other) =>
          Math.abs(other.box.middle - box.middle) < 8 * box.height && other.box.left < box.right,
      );
      const isOutermost = beside.every((other) => other.box.right < box.right + box.height / 2);
      return isOutermost && pitchOf(glyphs.slice(-END_GLYPHS)) < NARROWED * box.height;
    })
  );
}

/** Whether the print may go on, past the photo's edge or around the bottle, in every view. */
export function mayBeCutOff({ photos }: Label, excerpt: Excerpt): boolean {
  return wholeSightings(excerpt).every(({ image, line, glyphs }) => {
    const { width = 0, height = 0 } = photos[image] ?? {};
    return [line.glyphs, line.glyphs.toReversed()].some((inwards) => {
      const [outermost] = inwards;
      if (!outermost || !glyphs.includes(outermost)) return false;
      const [x, y] = outermost.at;
      const isAtEdge = Math.min(x, y, width - x, height - y) < 0.7 * line.height;
      return isAtEdge || pitchOf(inwards.slice(0, END_GLYPHS)) < FORESHORTENED * pitchOf(inwards);
    });
  });
}

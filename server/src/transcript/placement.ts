import type { Anchor, Spot } from './anchors';
import { bestBy, mean, sum } from './statistics';
import type { Strand } from './strand';

/** What takes one view's flat coordinates to another's. */
interface Placement {
  scale: number;
  right: number;
  down: number;
}

const ANCHORS_TRIED = 12;
const ANCHORS_HEARD = 100;
const PLACEMENTS_OFFERED = 4;
const MIN_SUPPORT = 1.5;
const SCALE_TOLERANCE = 0.35;
// In line heights. Places along a row are the less sure, since a bottle's curve squeezes them.
export const ROW_SLACK = 0.6;
export const ALONG_SLACK = 4;

const levelOf = ({ strand }: Spot) => strand.box.middle;
const heightOf = ({ strand }: Spot) => strand.box.height;

/** Rows far apart give the scale better than the height of the print does. */
function placementThrough(a: Anchor, b: Anchor): Placement {
  const byHeight = mean([a, b].map(({ fixed, moving }) => heightOf(fixed) / heightOf(moving)));
  const byRows = (levelOf(a.fixed) - levelOf(b.fixed)) / (levelOf(a.moving) - levelOf(b.moving));
  const scale = Math.abs(byRows / byHeight - 1) < SCALE_TOLERANCE ? byRows : byHeight;
  return {
    scale,
    right: a.fixed.offset - scale * a.moving.offset,
    down: levelOf(a.fixed) - scale * levelOf(a.moving),
  };
}

/** From 1 where a placement lays an anchor's two spots on each other, down to 0. */
function closeness({ fixed, moving }: Anchor, { scale, right, down }: Placement): number {
  const offRow = (scale * levelOf(moving) + down - levelOf(fixed)) / heightOf(fixed) / ROW_SLACK;
  const offAlong = (scale * moving.offset + right - fixed.offset) / heightOf(fixed) / ALONG_SLACK;
  return Math.max(0, 1 - offRow ** 2) / (1 + offAlong ** 2);
}

/** The placements that lay the most anchors on each other, each resting on different ones. */
export function likelyPlacements(
  anchors: Anchor[],
  count = PLACEMENTS_OFFERED,
): (Placement & { support: number })[] {
  const tried = count > 0 ? anchors.slice(0, ANCHORS_TRIED) : [];
  const witnesses = anchors.slice(0, ANCHORS_HEARD);
  const placements = tried
    .flatMap((a) => tried.map((b) => placementThrough(a, b)))
    .map((placement) => ({
      ...placement,
      support: sum(witnesses.map((anchor) => anchor.weight * closeness(anchor, placement))),
    }));
  const best = bestBy(placements, ({ support }) => support);
  if (!best || best.support < MIN_SUPPORT) return [];
  const unexplained = anchors.filter((anchor) => closeness(anchor, best) < 0.5);
  return [best, ...likelyPlacements(unexplained, count - 1)];
}

/** For a view that shows another part of the container: well clear, below the rest. */
export function placementBelow(fixed: Strand[], moving: Strand[]): Placement {
  const bottom = Math.max(...fixed.map(({ box }) => box.middle + 3 * box.height));
  const top = Math.min(...moving.map(({ box }) => box.middle - 3 * box.height));
  return { scale: 1, right: 0, down: bottom - top };
}

export function moved(strands: Strand[], { scale, right, down }: Placement): Strand[] {
  return strands.map(({ text, slots, box }) => ({
    text,
    slots: slots.map((slot) => ({ ...slot, offset: scale * slot.offset + right })),
    box: {
      left: scale * box.left + right,
      right: scale * box.right + right,
      middle: scale * box.middle + down,
      height: scale * box.height,
    },
  }));
}

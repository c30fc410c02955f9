import { sharedWidth } from './geometry';
import { joined, linkBetween, type Link } from './link';
import { anchorsBetween, bestPlacement, moved, placementBelow, ROW_SLACK } from './placement';
import { mean, sum } from './statistics';
import type { Strand } from './strand';

/** The lines that run one way on one or more photos, in one set of flat coordinates. */
type Sheet = Strand[];

const MIN_SUPPORT = 1.5;
const SCRAP_CONFIDENCE = 0.8;

const imagesOf = (sheet: Sheet) =>
  new Set(
    sheet.flatMap(({ slots }) => slots.flatMap(({ votes }) => votes.map(({ image }) => image))),
  );

function shareAPhoto(a: Sheet, b: Sheet): boolean {
  const images = imagesOf(a);
  return [...imagesOf(b)].some((image) => images.has(image));
}

const onOneRow = ({ box: a }: Strand, { box: b }: Strand) =>
  Math.abs(a.middle - b.middle) < ROW_SLACK * Math.max(a.height, b.height);

/** The share of a strand that lies under another. */
const coverage = (strand: Strand, other: Strand) =>
  onOneRow(strand, other)
    ? Math.max(0, sharedWidth(strand.box, other.box)) / (strand.box.right - strand.box.left)
    : 0;

function linksBetween(fixed: Sheet, moving: Sheet): Link[] {
  const inPlace = fixed.flatMap((a) =>
    moving.filter((b) => coverage(a, b) > 0).map((b) => linkBetween(a, b)),
  );
  const elsewhere = anchorsBetween(fixed, moving)
    .filter(
      ({ fixed: a, moving: b, weight }) =>
        coverage(a, b) === 0 && weight >= Math.min(a.text.length, b.text.length) / 4,
    )
    .map((anchor) => linkBetween(anchor.fixed, anchor.moving));
  return [...inPlace, ...elsewhere]
    .filter((link) => link !== undefined)
    .sort((a, b) => b.strength - a.strength);
}

/** Joins the surest links first. A strand may bridge several, so each is checked again in its turn. */
function joinAll(strands: Sheet, links: Link[]): Sheet {
  const current = new Map(strands.map((strand) => [strand, strand]));
  for (const planned of links) {
    const [a, b] = [current.get(planned.a), current.get(planned.b)];
    if (!a || !b || a === b) continue;
    const link = a === planned.a && b === planned.b ? planned : linkBetween(a, b);
    if (!link) continue;
    const whole = joined(link);
    for (const [part, strand] of current)
      if (strand === a || strand === b) current.set(part, whole);
  }
  return [...new Set(current.values())];
}

/** Two sides of a box may share a word, but then the rest of their text collides. */
function fitTogether(fixed: Sheet, moving: Sheet, links: Link[]): boolean {
  const loose = moving.filter((strand) => !links.some(({ b }) => b === strand));
  const colliding = loose.map(
    (strand) =>
      sum(strand.slots.map((slot) => slot.confidence ** 4)) *
      Math.max(...fixed.map((other) => coverage(strand, other))),
  );
  return sum(links.map(({ strength }) => strength)) > 2 + sum(colliding) / 2;
}

function mergeBestPair(sheets: Sheet[]): Sheet[] | undefined {
  const pairs = sheets.flatMap((fixed, at) =>
    sheets.slice(at + 1).flatMap((other) => {
      const fit = !shareAPhoto(fixed, other) && bestPlacement(anchorsBetween(fixed, other));
      return fit && fit.support >= MIN_SUPPORT ? [{ fixed, other, ...fit }] : [];
    }),
  );
  for (const { fixed, other, placement } of pairs.sort((a, b) => b.support - a.support)) {
    const moving = moved(other, placement);
    const links = linksBetween(fixed, moving);
    if (!fitTogether(fixed, moving, links)) continue;
    const merged = joinAll([...fixed, ...moving], links);
    return sheets
      .filter((sheet) => sheet !== other)
      .map((sheet) => (sheet === fixed ? merged : sheet));
  }
  return undefined;
}

const clarity = ({ slots }: Strand) => mean(slots.map(({ confidence }) => confidence));

/** A garbled glimpse, at a bottle's edge, of a line that another view reads well. */
function isScrap(strand: Strand, sheet: Sheet): boolean {
  if (clarity(strand) >= SCRAP_CONFIDENCE) return false;
  return sheet.some(
    (other) =>
      coverage(strand, other) > 0.5 &&
      clarity(other) > clarity(strand) &&
      other.text.length >= strand.text.length &&
      !shareAPhoto([strand], [other]),
  );
}

/** Lays the views over each other, best match first, and joins the lines that they share. */
export function mergeViews(sheets: Sheet[]): Sheet {
  const fewer = mergeBestPair(sheets);
  if (fewer) return mergeViews(fewer);
  const [first = [], ...apart] = sheets;
  const whole = apart.reduce((fixed, other) => {
    const moving = moved(other, placementBelow(fixed, other));
    return joinAll([...fixed, ...moving], linksBetween(fixed, moving));
  }, first);
  return whole.filter((strand) => !isScrap(strand, whole));
}

import { anchorsBetween } from './anchors';
import { sharedWidth } from './geometry';
import { joined, linkBetween, type Link } from './link';
import { likelyPlacements, moved, placementBelow, ROW_SLACK } from './placement';
import { bestBy, mean, sum } from './statistics';
import type { Strand } from './strand';

/** The lines that run one way on one or more photos, in one set of flat coordinates. */
type Sheet = Strand[];

/** A placement with this share of the best one's support is tried too. */
const RIVAL_SUPPORT = 0.3;
const MIN_FIT = 2;
/** Strands in different places are compared only if this share of one recurs in the other. */
const MIN_RECURRENCE = 0.15;
const COLLISION_COST = 0.4;
const SCRAP = { clarity: 0.8, coverage: 0.5 };

const clarity = ({ slots }: Strand) => mean(slots.map(({ confidence }) => confidence));

function imagesOf(sheet: Sheet): Set<number> {
  const images = new Set<number>();
  for (const { slots } of sheet) {
    for (const { votes } of slots) for (const { image } of votes) images.add(image);
  }
  return images;
}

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
  const elsewhere = anchorsBetween(fixed, moving).map((anchor) => {
    const [a, b] = [anchor.fixed.strand, anchor.moving.strand];
    const recurs = anchor.weight >= MIN_RECURRENCE * Math.min(a.text.length, b.text.length);
    return recurs && coverage(a, b) === 0 ? linkBetween(a, b) : undefined;
  });
  return [...inPlace, ...elsewhere]
    .filter((link) => link !== undefined)
    .sort((a, b) => b.strength - a.strength);
}

/** Joins the surest links first. A strand may bridge several, so each is checked again. */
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
function layOver(fixed: Sheet, moving: Sheet) {
  const links = linksBetween(fixed, moving);
  const fitOf = (strand: Strand) => {
    const link = links.find(({ b }) => b === strand);
    if (link?.isInPlace) return link.strength;
    if (clarity(strand) < SCRAP.clarity) return 0;
    const collision = link ? 1 : Math.max(...fixed.map((other) => coverage(strand, other)));
    return -COLLISION_COST * collision * strand.text.length;
  };
  return { moving, links, fit: sum(moving.map(fitOf)) };
}

function mergeBestPair(sheets: Sheet[]): Sheet[] | undefined {
  const pairs = sheets.flatMap((fixed, at) =>
    sheets
      .slice(at + 1)
      .filter((other) => !shareAPhoto(fixed, other))
      .map((other) => {
        const placements = likelyPlacements(anchorsBetween(fixed, other));
        return { fixed, other, placements, support: placements[0]?.support ?? 0 };
      }),
  );
  for (const { fixed, other, placements, support } of pairs.sort((a, b) => b.support - a.support)) {
    const trials = placements
      .filter((placement) => placement.support >= RIVAL_SUPPORT * support)
      .map((placement) => layOver(fixed, moved(other, placement)));
    const best = bestBy(trials, ({ fit }) => fit);
    if (!best || best.fit < MIN_FIT) continue;
    const merged = joinAll([...fixed, ...best.moving], best.links);
    return sheets
      .filter((sheet) => sheet !== other)
      .map((sheet) => (sheet === fixed ? merged : sheet));
  }
  return undefined;
}

/** A garbled glimpse, at a bottle's edge, of a line that another view reads well. */
function isScrap(strand: Strand, sheet: Sheet): boolean {
  if (clarity(strand) >= SCRAP.clarity && strand.text.length > 1) return false;
  return sheet.some(
    (other) =>
      coverage(strand, other) > SCRAP.coverage &&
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

import { alignment, lengthOf, turnedOver, type Ribbon } from './ribbon';
import type { TextLine } from './types';

type ReadRibbon = (ribbon: Ribbon) => Promise<TextLine>;

const VOTERS = 3;
const SURE = 0.8;
const LEGIBLE = 0.5;

const evidence = (line: TextLine) =>
  line.glyphs.reduce((sum, glyph) => sum + (glyph.char === ' ' ? 0 : glyph.confidence ** 4), 0);
const sureness = ({ glyphs }: TextLine) =>
  glyphs.reduce((sum, glyph) => sum + glyph.confidence, 0) / (glyphs.length || 1);

async function readParallel(ribbons: Ribbon[], read: ReadRibbon): Promise<TextLine[]> {
  const votes = await Promise.all(
    ribbons.slice(0, VOTERS).map((ribbon) => Promise.all([read(ribbon), read(turnedOver(ribbon))])),
  );
  const lead = votes.reduce((sum, [up, down]) => sum + evidence(up) - evidence(down), 0);
  const better = ([a, b]: [TextLine, TextLine]) => (evidence(a) >= evidence(b) ? a : b);
  const rest = ribbons.slice(VOTERS).map(async (found) => {
    const ribbon = lead >= 0 ? found : turnedOver(found);
    const line = await read(ribbon);
    if (sureness(line) > SURE) return line;
    const other = await read(turnedOver(ribbon));
    return sureness(other) > SURE ? better([line, other]) : line;
  });
  return [...votes.map(better), ...(await Promise.all(rest))];
}

/** Reads every ribbon the right way up. Print that runs across the main text votes separately. */
export async function readLines(ribbons: Ribbon[], read: ReadRibbon): Promise<TextLine[]> {
  const sorted = ribbons.toSorted((a, b) => lengthOf(b) * b.height - lengthOf(a) * a.height);
  const [leader] = sorted;
  if (!leader) return [];
  const isParallel = (ribbon: Ribbon) => Math.abs(alignment(leader, ribbon)) > Math.SQRT1_2;
  const parallel = sorted
    .filter(isParallel)
    .map((ribbon) => (alignment(leader, ribbon) > 0 ? ribbon : turnedOver(ribbon)));
  const groups = await Promise.all([
    readParallel(parallel, read),
    readLines(
      sorted.filter((ribbon) => !isParallel(ribbon)),
      read,
    ),
  ]);
  return groups.flat().filter((line) => sureness(line) >= LEGIBLE);
}

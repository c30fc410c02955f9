import { hasDigit, isLetterOrDigit, isPrinted, type Overlap, type Pair } from './overlap';
import { mean } from './statistics';
import { EDGE_GLYPHS, type Slot } from './strand';

const WELL_READ = 0.85;
/** Print this much narrower than in another view is turning out of sight. */
const SQUEEZED = 0.85;
/** An overhang this short is another value (5 g and 25 g) sooner than the rest of a line. */
const SHORT_OVERHANG = 2;
/** Lines this long are fine print, which loses characters with no loss of confidence. */
const FINE_PRINT_LENGTH = 30;

const isWellRead = (slot?: Slot): slot is Slot => isPrinted(slot) && slot.confidence >= WELL_READ;
const breadthOf = ({ votes }: Slot) => Math.max(...votes.map(({ breadth }) => breadth));

/** How many characters at one end of the overlap are spoilt by a cut. `shared` starts there. */
function spoiltByCut(shared: Pair[], [beyond]: Pair[]): number {
  const ratios = shared.flatMap(([a, b]) => (a && b ? [breadthOf(a) / breadthOf(b)] : []));
  const ratio = mean(ratios.slice(0, EDGE_GLYPHS));
  // Where both stop together a code gets no excuse: two lots often differ only at the end.
  const isSqueezed = beyond
    ? (beyond[0] ? 1 / ratio : ratio) < SQUEEZED
    : Math.min(ratio, 1 / ratio) < SQUEEZED && !shared.some(hasDigit);
  if (isSqueezed) return EDGE_GLYPHS;
  const lastSeen = beyond && shared[0]?.[beyond[0] ? 1 : 0];
  return lastSeen?.votes.every((vote) => vote.isAtFrame) ? 1 : 0;
}

function lengthensWord([last]: Pair[], overhang: Pair[]): boolean {
  const added = overhang.flat().filter((slot) => slot !== undefined);
  const { length } = added.filter(isLetterOrDigit);
  return (
    length > 0 &&
    length <= SHORT_OVERHANG &&
    added.every(isWellRead) &&
    !!last?.some(isLetterOrDigit)
  );
}

/** Two views that clearly read different things show two values, which are never made one. */
export function disagreeClearly({ before, shared, after }: Overlap): boolean {
  const atStart = spoiltByCut(shared, before);
  const atEnd = spoiltByCut(shared.toReversed(), after);
  if (atStart === 0 && lengthensWord(shared, before)) return true;
  if (atEnd === 0 && lengthensWord(shared.toReversed(), after)) return true;

  const line = [...before, ...shared, ...after];
  const holdsCode = line.length < FINE_PRINT_LENGTH && line.some(hasDigit);
  const differences = shared.filter((pair) => {
    const [a, b] = pair;
    if (a?.shape === b?.shape || !pair.some(isLetterOrDigit)) return false;
    if (pair.every(isPrinted)) return pair.every(isWellRead);
    return holdsCode && pair.some((slot) => isWellRead(slot) && /[A-Z\d]/.test(slot.char));
  });
  // Each cut excuses one confident slip.
  const facing = shared.slice(atStart, shared.length - atEnd);
  const excused = Math.sign(atStart) + Math.sign(atEnd);
  return differences.length > excused || differences.some((pair) => facing.includes(pair));
}

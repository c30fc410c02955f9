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

/** Whether a strand stops here because of a bottle's edge. `shared` runs away from that end. */
function stopsAtEdge(shared: Pair[], [beyond]: Pair[]): boolean {
  const ratios = shared.flatMap(([a, b]) => (a && b ? [breadthOf(a) / breadthOf(b)] : []));
  const ratio = mean(ratios.slice(0, EDGE_GLYPHS));
  if (beyond) return (beyond[0] ? 1 / ratio : ratio) < SQUEEZED;
  // Where both stop together a code gets no excuse: two lots often differ only at the end.
  return Math.min(ratio, 1 / ratio) < SQUEEZED && !shared.some(hasDigit);
}

function lengthensWord([last]: Pair[], overhang: Pair[]): boolean {
  const added = overhang.flat().filter(isLetterOrDigit);
  const isAttached =
    !!last?.some(isLetterOrDigit) && !overhang.flat().some((slot) => slot?.char === ' ');
  return (
    isAttached && added.length > 0 && added.length <= SHORT_OVERHANG && added.every(isWellRead)
  );
}

/** Two views that clearly read different things show two values, which are never made one. */
export function disagreeClearly({ before, shared, after }: Overlap): boolean {
  const cutAtStart = stopsAtEdge(shared, before);
  const cutAtEnd = stopsAtEdge(shared.toReversed(), after);
  if (!cutAtStart && lengthensWord(shared, before)) return true;
  if (!cutAtEnd && lengthensWord(shared.toReversed(), after)) return true;

  const line = [...before, ...shared, ...after];
  const holdsCode = line.length < FINE_PRINT_LENGTH && line.some(hasDigit);
  const differences = shared.filter((pair) => {
    const [a, b] = pair;
    if (a?.shape === b?.shape || !pair.some(isLetterOrDigit)) return false;
    if (pair.every(isPrinted)) return pair.every(isWellRead);
    return holdsCode && pair.some((slot) => isWellRead(slot) && /[A-Z\d]/.test(slot.char));
  });
  // An edge excuses one confident slip.
  const facing = shared.slice(cutAtStart ? EDGE_GLYPHS : 0, cutAtEnd ? -EDGE_GLYPHS : undefined);
  const excused = Number(cutAtStart) + Number(cutAtEnd);
  return differences.length > excused || differences.some((pair) => facing.includes(pair));
}

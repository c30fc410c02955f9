import { bestBy, sum } from '../transcript/statistics';
import { haveSamePrint, PLAUSIBLE, type Candidate } from './candidate';
import { bonesOf } from './wording/skeleton';

const SHORTLIST = 4;

const sameValue = (a: Candidate, b: Candidate) => bonesOf(a.value) === bonesOf(b.value);
const clash = (a?: Candidate, b?: Candidate) => a && b && (haveSamePrint(a, b) || sameValue(a, b));

function shortlist<T extends Candidate>(candidates: T[]): T[] {
  return candidates
    .filter(({ score }) => score >= PLAUSIBLE)
    .sort((a, b) => b.score - a.score)
    .filter(
      (candidate, index, all) => all.findIndex(({ value }) => value === candidate.value) === index,
    )
    .slice(0, SHORTLIST);
}

/** One field's choice, and the other candidates that no other field took. */
export interface Choice<T extends Candidate = Candidate> {
  chosen?: T;
  rivals: T[];
}

/** Chooses for several fields at once, so that no print is two fields and the most evidence is used. */
export function assign<T extends Candidate>(fields: T[][]): Choice<T>[] {
  const shortlists = fields.map(shortlist);
  const combinations = shortlists.reduce<(T | undefined)[][]>(
    (partial, candidates) =>
      partial.flatMap((earlier) =>
        [...candidates, undefined]
          .filter((next) => !earlier.some((other) => clash(next, other)))
          .map((next) => [...earlier, next]),
      ),
    [[]],
  );
  // Squared, so that a field never gives up a sure value to let another have a doubtful one.
  const best = bestBy(combinations, (all) => sum(all.map((one) => (one?.score ?? 0) ** 2))) ?? [];
  return shortlists.map((candidates, field) => ({
    chosen: best[field],
    rivals: candidates.filter(
      (rival) =>
        !best.some((other, index) => (index === field ? other === rival : clash(rival, other))),
    ),
  }));
}

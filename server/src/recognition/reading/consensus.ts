import { partition, sum } from '../../transcript/statistics';
import type { Glyph } from '../types';
import { inkOf, surenessOf } from './glyphs';

/** What each take read at one place of the line; undefined where it read nothing. */
type Column = (Glyph | undefined)[];

/** Takes drop characters far more often than they invent them, so silence is a weak vote. */
const SILENCE_VOTE = 0.45;

const placeOf = (column: Column) => column.find((glyph) => glyph)!.at;

/** Adds a take to the columns of `count` earlier ones, pairing glyphs by character and place. */
function align(columns: Column[], count: number, take: Glyph[], height: number): Column[] {
  function likeness(column: Column, { char, at }: Glyph) {
    const [x, y] = placeOf(column);
    const isSame = column.some((glyph) => glyph?.char === char);
    return (isSame ? 1 : 0.35) - Math.hypot(at[0] - x, at[1] - y) / height;
  }
  const best = Array.from({ length: columns.length + 1 }, () => new Float64Array(take.length + 1));
  const scoreFrom = (i: number, j: number) => best[i]?.[j] ?? -1;
  for (let i = columns.length - 1; i >= 0; i--) {
    for (let j = take.length - 1; j >= 0; j--) {
      const paired = scoreFrom(i + 1, j + 1) + likeness(columns[i]!, take[j]!);
      best[i]![j] = Math.max(paired, scoreFrom(i + 1, j), scoreFrom(i, j + 1));
    }
  }
  const aligned: Column[] = [];
  for (let i = 0, j = 0; i < columns.length || j < take.length;) {
    const score = scoreFrom(i, j);
    if (score === scoreFrom(i + 1, j)) aligned.push([...columns[i++]!, undefined]);
    else if (score === scoreFrom(i, j + 1)) aligned.push([...Array(count), take[j++]]);
    else aligned.push([...columns[i++]!, take[j++]]);
  }
  return aligned;
}

/** A column's likeliest character, and whether it beats the takes that saw none. */
function elect(column: Column, shares: number[]) {
  const votes = new Map<string, number>();
  let silence = 0;
  shares.forEach((share, take) => {
    const glyph = column[take];
    if (!glyph) silence += SILENCE_VOTE * share;
    for (const guess of [glyph, glyph?.runnerUp]) {
      if (guess) votes.set(guess.char, (votes.get(guess.char) ?? 0) + guess.confidence * share);
    }
  });
  const ranked = [...votes]
    .map(([char, confidence]) => ({ char, confidence }))
    .sort((a, b) => b.confidence - a.confidence);
  // Takes often lose a µ and seldom invent one, so one sighting carries it.
  const sawMicro = column.some((glyph) => glyph?.char === 'µ');
  const [winner, runnerUp] = partition(ranked, ({ char }) => sawMicro && char === 'µ').flat();
  const glyph = { ...winner!, runnerUp, at: placeOf(column) };
  return { column, glyph, isKept: sawMicro || glyph.confidence >= silence };
}

/**
 * One line from several takes of it, by a vote on each character. Where they differ, the winner's
 * confidence falls and the loser becomes its runner-up.
 */
export function consensus(takes: Glyph[][], height: number): Glyph[] {
  const weights = takes.map((take) => surenessOf(take) ** 4);
  const shares = weights.map((weight) => weight / sum(weights));
  const columns = takes.reduce<Column[]>(
    (aligned, take, count) => align(aligned, count, inkOf(take), height),
    [],
  );
  const glyphs: Glyph[] = [];
  const elected = columns.map((column) => elect(column, shares));
  for (const [place, { column, glyph, isKept }] of elected.entries()) {
    if (!isKept) continue;
    // A character that was voted out may be real, so the ones beside it carry the doubt.
    for (const beside of [elected[place - 1], elected[place + 1]]) {
      if (beside && !beside.isKept && /\w/.test(beside.glyph.char))
        glyph.confidence *= 1 - beside.glyph.confidence;
    }
    const before = takes.flatMap((take, index) => take[take.indexOf(column[index]!) - 1] ?? []);
    const spaces = before.filter(({ char }) => char === ' ');
    if (spaces[0] && glyphs.length > 0 && 2 * spaces.length >= before.length)
      glyphs.push(spaces[0]);
    glyphs.push(glyph);
  }
  return glyphs;
}

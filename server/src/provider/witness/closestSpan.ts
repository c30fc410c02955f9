import type { Span } from '@/core/contract';
import { plainPrint } from '@/core/plainPrint';

/** With more of its characters different, a piece of text is something else, not a misreading. */
const MAX_ERROR_SHARE = 0.35;

export interface NearSpan extends Span {
  /** Characters changed, added or dropped. */
  errors: number;
}

/** The piece of `text` that is the fewest edits from `wanted`, ignoring case and spaces. */
export function closestSpan(wanted: string, text: string): NearSpan | undefined {
  const marks = [...plainPrint(text).matchAll(/\S/g)];
  const startOf = (mark: number) => marks[mark]?.index ?? text.length;
  // For each prefix of `wanted`, the closest piece of text that ends at the current mark.
  const prefixes = (plainPrint(wanted).match(/\S/g) ?? []).map((char, at) => ({
    char,
    errors: at + 1,
    start: startOf(0),
  }));
  let best: NearSpan | undefined;
  for (const [at, { 0: mark, index }] of marks.entries()) {
    let [diagonalErrors, diagonalStart] = [0, index];
    let shorter = { errors: 0, start: startOf(at + 1) };
    for (const prefix of prefixes) {
      const { errors, start } = prefix;
      const paired = diagonalErrors + (prefix.char === mark ? 0 : 1);
      prefix.errors = Math.min(paired, errors + 1, shorter.errors + 1);
      if (prefix.errors === paired) prefix.start = diagonalStart;
      else if (shorter.errors < errors) prefix.start = shorter.start;
      diagonalErrors = errors;
      diagonalStart = start;
      shorter = prefix;
    }
    const { errors, start } = shorter;
    if (!best || errors < best.errors) best = { start, end: index + 1, errors };
  }
  return best && best.errors < prefixes.length * MAX_ERROR_SHARE ? best : undefined;
}

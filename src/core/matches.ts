import type { Span } from './contract';

/** Like `matchAll`, which copies its pattern, and so compiles a long one again and again. */
export function matchesOf(pattern: RegExp, text: string): RegExpExecArray[] {
  if (!pattern.global) throw new TypeError('The pattern needs the g flag.');
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    if (match[0]) matches.push(match);
    else pattern.lastIndex += String.fromCodePoint(text.codePointAt(match.index) ?? 0).length;
  }
  return matches;
}

export function spansOf(pattern: RegExp, text: string, offset = 0): Span[] {
  return matchesOf(pattern, text).map(({ index, 0: match }) => ({
    start: offset + index,
    end: offset + index + match.length,
  }));
}

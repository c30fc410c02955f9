import type { Glyph } from '../types';
import { textOf } from './glyphs';

/** What the model makes of ® and ™ after a word. */
const MISREAD_MARK = /(?<=\p{L}) ?[?@](?![\p{Ll}\d])|(?<=\p{Ll})( ?TM|Tm)\b/gu;
/** A real question mark or at sign is read more surely than this. */
const SURE = 0.95;

function markFor({ char, confidence, runnerUp }: Glyph): string | undefined {
  if (char === '?') return confidence < SURE ? '®' : undefined;
  if (char === '@') return confidence < SURE && /[?®]/.test(runnerUp?.char ?? '') ? '®' : undefined;
  return '™';
}

export function restoreTrademarks(glyphs: Glyph[]): Glyph[] {
  const restored = [...glyphs];
  for (const { index, 0: misread } of [...textOf(glyphs).matchAll(MISREAD_MARK)].reverse()) {
    const last = glyphs[index + misread.length - 1]!;
    const char = markFor(last);
    if (char) restored.splice(index, misread.length, { ...last, char, runnerUp: undefined });
  }
  return restored;
}

import type { Glyph } from './types';

/** A glyph whose place is still a fraction of its strip's length. */
export type StripGlyph = Omit<Glyph, 'at'> & { along: number };

const BLANK = 0;
/** The model is shy of spaces: far less than an even chance already means one. */
const SPACE_THRESHOLD = 0.03;
const RESPELLINGS: Record<string, string> = {
  '℃': '°C',
  μ: 'µ',
  '：': ':',
  '，': ',',
  '（': '(',
  '）': ')',
  '；': ';',
};

/** Greedy CTC decoding. `alphabet` has the blank first and the space last. */
export function decodeFrames(chances: Float32Array, alphabet: string[]): StripGlyph[] {
  const frames = chances.length / alphabet.length;
  const space = alphabet.length - 1;
  const glyphs: StripGlyph[] = [];
  let previous = BLANK;
  let gap = 0;
  for (let frame = 0; frame < frames; frame++) {
    const row = chances.subarray(frame * alphabet.length, (frame + 1) * alphabet.length);
    let best = 1;
    let second = 2;
    for (let index = 2; index < space; index++) {
      if (row[index]! <= row[second]!) continue;
      if (row[index]! > row[best]!) [second, best] = [best, index];
      else second = index;
    }
    const confidence = row[best]!;
    const along = (frame + 0.5) / frames;
    const last = glyphs.at(-1);
    if (confidence < Math.max(row[BLANK]!, row[space]!)) {
      gap = Math.max(gap, row[space]!);
      previous = BLANK;
      continue;
    }
    const runnerUp = { char: alphabet[second]!, confidence: row[second]! };
    if (best === previous) {
      if (last && confidence > last.confidence) Object.assign(last, { confidence, runnerUp });
      continue;
    }
    if (last && gap > SPACE_THRESHOLD) {
      glyphs.push({ char: ' ', confidence: 1, along: (last.along + along) / 2 });
    }
    for (const char of (RESPELLINGS[alphabet[best]!] ?? alphabet[best]!).split('')) {
      glyphs.push({ char, confidence, runnerUp, along });
    }
    previous = best;
    gap = 0;
  }
  return glyphs;
}

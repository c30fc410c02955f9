import type { Glyph } from '../types';

export type Guess = Pick<Glyph, 'char' | 'confidence'>;

/** The model's guesses for one slice of a strip, best first. */
export type Frame = Guess[];

/** A glyph whose place is still a fraction of its strip's length. */
export type StripGlyph = Omit<Glyph, 'at'> & { along: number };

/** The model's way of saying that no new character starts here. */
export const BLANK = '';

/** The model is shy of spaces: far less than an even chance already means one. */
const SPACE_THRESHOLD = 0.03;
/** It also drops thin letters, so one that is no echo of a neighbour need not beat the blank. */
const BLANK_DISCOUNT = 0.3;
const OFTEN_DROPPED = /[A-Za-z\d°-]/;
const MICRO_THRESHOLD = 0.05;
const CHINESE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u;
const MIN_CHINESE_GLYPHS = 2;
const MIN_CHINESE_CONFIDENCE = 0.8;
/** Where Unicode's own plain form would lose a sign or keep a Chinese one. */
const SPELLINGS: Record<string, string> = {
  μ: 'µ',
  '™': '™',
  '²': '²',
  '´': "'",
  '、': ',',
  '。': '.',
  '∶': ':',
  '【': '[',
  '】': ']',
  Ο: 'O',
  ɡ: 'g',
};

const isDigit = (guess?: Guess) => /\d/.test(guess?.char ?? '');

const chanceOf = (frame: Frame, char: string) =>
  frame.find((guess) => guess.char === char)?.confidence ?? 0;

/** The frame's printable guesses, with the forms of one character counted together. */
function printableGuesses(frame: Frame): Guess[] {
  const guesses: Guess[] = [];
  for (const { char: form, confidence } of frame) {
    const char = SPELLINGS[form] ?? form.normalize('NFKC').trim();
    const twin = guesses.find((guess) => guess.char === char);
    if (twin) twin.confidence += confidence;
    else if (char !== BLANK) guesses.push({ char, confidence });
  }
  return guesses.sort((a, b) => b.confidence - a.confidence);
}

/** The model has seldom seen µ, and a size that loses it is wrong by a million. */
function favourMicro(guesses: Guess[], last?: Guess): Guess[] {
  const micro = guesses.find(
    ({ char, confidence }) => char === 'µ' && confidence > MICRO_THRESHOLD,
  );
  if (!micro || !isDigit(last)) return guesses;
  return [micro, ...guesses.filter((guess) => guess !== micro)];
}

/** The confidence that a guess needs to count as a character of its own. */
function hurdleFor({ char }: Guess, frame: Frame, last?: StripGlyph, next?: Frame): number {
  const mayBeEcho = char === last?.char || char === last?.runnerUp?.char || next?.[0]?.char.trim();
  if (char === 'µ' && isDigit(last)) return MICRO_THRESHOLD;
  const discount = !mayBeEcho && OFTEN_DROPPED.test(char) ? BLANK_DISCOUNT : 1;
  return Math.max(discount * chanceOf(frame, BLANK), chanceOf(frame, ' '));
}

function collapse(frames: Frame[]): StripGlyph[] {
  const glyphs: StripGlyph[] = [];
  let open: StripGlyph | undefined;
  let spaceChance = 0;
  frames.forEach((frame, index) => {
    const last = glyphs.at(-1);
    const [best, runnerUp] = favourMicro(printableGuesses(frame), last);
    const along = (index + 0.5) / frames.length;
    if (!best || best.confidence < hurdleFor(best, frame, last, frames[index + 1])) {
      spaceChance = Math.max(spaceChance, chanceOf(frame, ' '));
      open = undefined;
    } else if (open?.char === best.char) {
      if (best.confidence > open.confidence) Object.assign(open, best, { runnerUp });
    } else {
      if (best.char === '°C' && last?.char === '°') glyphs.pop();
      else if (last && spaceChance > SPACE_THRESHOLD) {
        glyphs.push({ char: ' ', confidence: 1, along: (last.along + along) / 2 });
      }
      open = { ...best, runnerUp, along };
      glyphs.push(open);
      spaceChance = 0;
    }
  });
  return glyphs.flatMap((glyph) => glyph.char.split('').map((char) => ({ ...glyph, char })));
}

/** Greedy CTC decoding. Chinese stays only in a line that is clearly Chinese. */
export function decodeFrames(frames: Frame[]): StripGlyph[] {
  const glyphs = collapse(frames);
  const chinese = glyphs.filter(({ char }) => CHINESE.test(char));
  const sure = chinese.filter(({ confidence }) => confidence >= MIN_CHINESE_CONFIDENCE);
  if (chinese.length === 0 || sure.length >= MIN_CHINESE_GLYPHS) return glyphs;
  return collapse(frames.map((frame) => frame.filter(({ char }) => !CHINESE.test(char))));
}

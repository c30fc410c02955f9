import type { DoubtReason } from '@/core/contract';
import { spansOf } from '@/core/matches';

import { textOf } from '../label/excerpt';
import type { Label } from '../label/label';
import { isFaint, mayBeCutOff } from '../label/legibility';
import { lookUpWord } from '../wording/lexicon';
import { covers } from '../wording/spans';
import { knownShare } from './nameWords';
import type { Piece } from './pieces';
import { isForeign, isUnfinished, joined } from './wrapping';

/** For numbers and unknown words. The vocabulary vouches for the rest. */
const NEEDED_CONFIDENCE = 0.85;

/** "Potassium" or "Reagent" alone is more likely a scrap of a name than all of one. */
export function isScrap(name: Piece[]): boolean {
  const text = joined(name);
  return !/[\d\s-]/.test(text) && (isUnfinished(text) || lookUpWord(text)?.kind === 'product');
}

/** Why a person should compare this name with the label, if they should. */
export function nameDoubt(label: Label, name: Piece[]): DoubtReason | undefined {
  const words = name.flatMap((piece) => piece.words);
  const isVouched = (piece: Piece) =>
    knownShare(piece.words) === 1 && !isForeign(piece) && !/[\d(]/.test(piece.text);
  const isHardToRead = (piece: Piece) =>
    spansOf(/\p{L}+|\d+/gu, piece.line.text)
      .filter((span) => covers(piece, span))
      .some((span) => {
        const word = { line: piece.line, ...span };
        return lookUpWord(textOf(word))?.isGuess !== false && isFaint(word, NEEDED_CONFIDENCE);
      });
  const lostItsStart = ({ line, start }: Piece) => /^[,.-]$/.test(line.text.slice(0, start));

  // Strokes read as letters are easily miscounted, and iron(II) is not iron(III).
  if (/\(I*[l1i][Il1i]*\)/.test(joined(name))) return 'lookAlike';
  if (name.some(isHardToRead)) return 'faint';
  if (
    isUnfinished(joined(name)) ||
    / [a-z]{1,2}$/.test(joined(name)) ||
    name.some((piece) => lostItsStart(piece) || (!isVouched(piece) && mayBeCutOff(label, piece)))
  )
    return 'cutOff';
  // Only grammar and vocabulary tell where a name begins and ends.
  const isSurelyJoined =
    knownShare(words) === 1 || name.slice(0, -1).every(({ text }) => isUnfinished(text));
  const isFamiliar =
    knownShare(words) > 0.7 &&
    !words.some(({ text, known }) => known?.isGuess && known.spelling === text);
  return isSurelyJoined && isFamiliar && !isScrap(name) ? undefined : 'readerUnsure';
}

import { spansOf } from '@/core/matches';

import {
  CAPTIONS,
  COMMONEST_CAPTIONS,
  GS1_CAPTIONS,
  type CaptionKind,
} from '../../knowledge/captions';
import { byHeading, phraseFinder } from '../wording/phraseFinder';
import { bonesOf } from '../wording/skeleton';
import { blanked } from '../wording/spans';
import { nearestTo, trieOf } from '../wording/trie';
import { textOf, type Excerpt, type LabelLine } from './excerpt';

export interface Caption extends Excerpt {
  kind: CaptionKind;
  /** From 0 to 1: how surely these words are a caption. */
  certainty: number;
}

const CERTAINTY = { terse: 0.8, damaged: 0.55, numbered: 0.55, lostPerSlip: 0.15 };
/** A short word where a caption would stand: before a mark or a code, or alone as in a box. */
const CAPTION_PLACE =
  /(?<![\w.-])[A-Za-z][A-Za-z0]{1,4}(?=\.? ?(?:[#:]|No\b))|(?<=^\W?)[A-Za-z][A-Za-z0]{1,4}(?=[.\]]? [A-Z]{0,4}\d\S{3})|(?<=^\W?)[A-Z1][A-Za-z0]?[A-Z](?=\W?$)/g;

/** Words that labels print in their own right. */
const NO_CAPTION = /^(?:at|RT|Ca|Mg|not|hot|low|red)$/i;

const findListed = phraseFinder(byHeading(CAPTIONS));
const commonest = trieOf(COMMONEST_CAPTIONS.map(([word, kind]) => [bonesOf(word), kind]));

export const takesWords = ({ kind }: Caption) => kind === 'name' || kind === 'maker';

function listedCaptions(line: LabelLine): Caption[] {
  return findListed(line.text).map(({ meaning, length, slips, start, end }) => {
    const isTerse = length <= 2 && !/^[^ -~]|^.{2,4} ?[:#]/.test(line.text.slice(start));
    const certainty = (isTerse ? CERTAINTY.terse : 1) - CERTAINTY.lostPerSlip * slips;
    return { line, start, end, kind: meaning, certainty };
  });
}

/** The line under a GS1 barcode numbers its fields. */
const gs1Captions = (line: LabelLine): Caption[] =>
  GS1_CAPTIONS.flatMap(([pattern, kind]) =>
    spansOf(pattern, line.text).map((span) => ({
      line,
      ...span,
      kind,
      certainty: CERTAINTY.numbered,
    })),
  );

/** The commonest captions are too short to be allowed a slip just anywhere. */
function damagedCaptions(line: LabelLine, listed: Caption[]): Caption[] {
  const rest = blanked(
    line.text,
    listed.filter(({ kind }) => kind !== 'perhapsCatalog'),
  );
  return spansOf(CAPTION_PLACE, rest).flatMap((span) => {
    const word = textOf({ line, ...span });
    // "Cot" may be "Lot" or "Cat": the value's own evidence decides.
    const kinds = NO_CAPTION.test(word) ? [] : nearestTo(commonest, bonesOf(word), 1);
    return kinds.map((kind) => ({ line, ...span, kind, certainty: CERTAINTY.damaged }));
  });
}

/** In "after the EXP date marked on the foil", the words caption nothing. */
const isInSentence = ({ line, end }: Excerpt) =>
  /^\.? \p{Ll}{2,} \p{Ll}{2,}/u.test(line.text.slice(end));

/** The "CI" of "30-002-CI" is part of the code. */
const isInCode = ({ line, start, end }: Excerpt) =>
  end - start <= 3 &&
  /\d[A-Z]*[-/]?$|[A-Z]-$/.test(line.text.slice(0, start)) &&
  !/^[.:# ]+\w/.test(line.text.slice(end));

/** The captions in a line, from left to right. */
export function findCaptions(line: LabelLine): Caption[] {
  const listed = listedCaptions(line);
  // A bare "No." heads a catalog number only at the start of its line, not in "Agar No. 2".
  const isBare = (caption: Caption) => caption.kind === 'perhapsCatalog' && caption.start > 2;
  return [...listed, ...gs1Captions(line), ...damagedCaptions(line, listed)]
    .filter((caption) => !isInSentence(caption) && !isInCode(caption) && !isBare(caption))
    .sort((a, b) => a.start - b.start);
}

import type { BarcodeClaim } from '../../barcodes/claims';
import type { Maker } from '../../knowledge/makers/maker';
import { barcodeVerdict } from '../barcodeCheck';
import { PLAUSIBLE, weigh, type Candidate } from '../candidate';
import { captionsOn, slotsHolding, type Label } from '../label/label';
import { clarityOf, wholeSightings } from '../label/legibility';
import { ramp } from '../ramp';
import { codeDoubt } from './codeDoubt';
import { packSuffixOf, withPackSuffixMended } from './packSuffix';
import { findPrintedCodes, type PrintedCode } from './printedCodes';
import { digitsIn, fitsShape, readingThatFits } from './readings';
import { CODE_WEIGHTS, type CodeKind } from './weights';

/** With no lot in sight, the source batch is the nearest thing to one. */
const WEAK_CAPTIONS = { lot: 'source', catalog: 'perhapsCatalog' } as const;
const FIELDS = { lot: 'lotNumber', catalog: 'catalogNumber' } as const;

/** A code made of abbreviations, such as "PBS-1A" or "AB-XT". */
const MNEMONIC = /^[A-Z]{2,4}(?:-[A-Z\d]{1,4}){1,2}(?:\(\w+\)\w*)?$/;

const charactersIn = (text: string) => text.replace(/[^A-Z\d]/gi, '').length;

function fromCaptions(kind: CodeKind, code: PrintedCode, label: Label) {
  const { caption } = captionsOn(label, code, [kind]);
  const either = captionsOn(label, code, [kind, WEAK_CAPTIONS[kind]]);
  const followsHash =
    kind === 'catalog' && /(?<!\p{L} ?)# ?$/u.test(code.line.text.slice(0, code.start));
  return {
    caption,
    weakCaption: Math.max(either.caption, Number(followsHash)) - caption,
    otherCaption: either.otherCaption,
    amongWords: ramp(code.wordsAround, 0, 3) * (1 - either.caption),
  };
}

function fromForm(code: PrintedCode, text: string, caption: number) {
  const [characters, digits] = [charactersIn(text), digitsIn(text)];
  const packSuffix = packSuffixOf(text) !== undefined;
  return {
    codeLike:
      (digits >= 3 ? 1 : MNEMONIC.test(text) ? 0.8 : 0) *
      ramp(characters + Number(digits < text.length), 2.5, 5.5),
    packSuffix,
    short: ramp(characters, 4, 2),
    noDigit: digits === 0 && !MNEMONIC.test(text),
    smallLetters: /[A-Z].*[a-z]/.test(text) && !packSuffix,
    looseGroups: / \S{7}| \D{5}/.test(text) || (/ \D| \S{6}/.test(text) && 1 - 0.7 * caption),
    decoy: code.isDecoy,
    date: code.isDate,
    partial: code.isPartial,
    inBrackets: code.line.text[code.start - 1] === '(',
  };
}

function fromPosition(code: PrintedCode, codes: PrintedCode[], { lines }: Label) {
  const { position, size, remoteness } = code.line;
  const nearby = codes.filter(
    (other) => other.text !== code.text && Math.abs(other.line.position - position) <= 2,
  );
  const comesBefore = (other: PrintedCode) =>
    other.line.start + other.end < code.line.start + code.start;
  const isBareCode = ({ isDate, isDecoy, wordsAround, text }: PrintedCode) =>
    !isDate && !isDecoy && wordsAround === 0 && digitsIn(text) > 3;
  return {
    largePrint: ramp(size, 0.9, 1.4),
    nearTop: ramp(position / lines.length, 0.7, 0.2),
    besideDate: nearby.some((other) => other.isDate),
    afterCode: nearby.some((other) => comesBefore(other) && isBareCode(other)),
    seenAgain: digitsIn(code.text) > 3 && wholeSightings(code).length > 1,
    garbled: ramp(clarityOf(code), 0.92, 0.6),
    remote: ramp(remoteness, 0.1, 1),
  };
}

/** Candidates for the lot and for the catalog number. `makers` are those that the label names. */
export function codeCandidates(label: Label, makers: Maker[], claims: BarcodeClaim[]) {
  const codes = findPrintedCodes(label);

  function candidatesFor(kind: CodeKind): Candidate[] {
    const shapes = makers.flatMap((maker) => maker[kind] ?? []);
    const isNamedInBarcode = claims.some((claim) => claim.kind === kind);
    const claimed = codes
      .filter(({ text }) => digitsIn(text) > 2)
      .flatMap((code) => slotsHolding(label, code));
    const spare = label.captions.filter(
      (caption) =>
        caption.kind === kind &&
        caption.certainty === 1 &&
        !claimed.some((slot) => slot.caption === caption),
    );
    return codes.flatMap((code) => {
      const captions = fromCaptions(kind, code, label);
      const { caption } = captions;
      if (caption === 0 && digitsIn(code.text) === 0 && !MNEMONIC.test(code.text)) return [];

      const text = kind === 'catalog' ? withPackSuffixMended(code.text) : code.text;
      const hasShape = fitsShape(text, shapes);
      const mended = hasShape || code.isDecoy ? undefined : readingThatFits(text, shapes);
      // A few characters fit many a shape by chance.
      const substance = charactersIn(text) + 4 * caption;
      const encoded = barcodeVerdict(FIELDS[kind], text, claims).agrees;
      const score = weigh(CODE_WEIGHTS[kind], {
        ...captions,
        ...fromForm(code, text, caption),
        ...fromPosition(code, caption > 0 ? [] : codes, label),
        spareCaption:
          substance > 4 &&
          spare.some(({ line }) => Math.abs(line.position - code.line.position) <= 4),
        makerShape: hasShape && ramp(substance, 3, 6),
        nearMakerShape: mended !== undefined && ramp(substance, 4, 8),
        barcode: encoded && isNamedInBarcode,
        encoded,
      });
      if (score < PLAUSIBLE) return [];
      const value = mended ?? text;
      const doubt = codeDoubt(label, code, { kind, value, shapes, caption });
      return { value, excerpts: [code], score, ...doubt };
    });
  }

  return { lotNumber: candidatesFor('lot'), catalogNumber: candidatesFor('catalog') };
}

import type { BarcodeClaim } from '../../barcodes/claims';
import type { Maker } from '../../knowledge/makers/maker';
import { barcodeVerdict } from '../barcodeCheck';
import { PLAUSIBLE, weigh, type Candidate } from '../candidate';
import { onLine } from '../label/excerpt';
import { captionsOn, type Label } from '../label/label';
import { clarityOf, wholeSightings } from '../label/legibility';
import { ramp } from '../ramp';
import { codeDoubt } from './codeDoubt';
import { packSuffixOf, withPackSuffixMended } from './packSuffix';
import { findPrintedCodes, type PrintedCode } from './printedCodes';
import { digitsIn, fitsShape, readingThatFits } from './readings';

const SHARED_WEIGHTS = {
  caption: 6,
  otherCaption: -6,
  barcode: 5,
  /** A barcode holds it, without saying what it is. */
  encoded: 1,
  seenAgain: 1,
  makerShape: 2.5,
  nearMakerShape: 1.3,
  decoy: -4.5,
  partial: -1,
  looseGroups: -2.5,
  short: -2.5,
  noDigit: -3,
  smallLetters: -1.5,
  amongWords: -2,
  garbled: -1.5,
  remote: -5,
};
const WEIGHTS = {
  lot: {
    ...SHARED_WEIGHTS,
    weakCaption: 2.5,
    codeLike: 1.6,
    packSuffix: -3,
    largePrint: 0,
    nearTop: 0,
    besideDate: 1.2,
    afterCode: 0.6,
    date: -2.5,
  },
  catalog: {
    ...SHARED_WEIGHTS,
    weakCaption: 3,
    codeLike: 2.3,
    packSuffix: 3,
    largePrint: 1,
    nearTop: 0.8,
    besideDate: 0,
    afterCode: -0.3,
    date: -4,
  },
};
/** With no lot in sight, the source batch is the nearest thing to one. */
const WEAK_CAPTIONS = { lot: 'source', catalog: 'perhapsCatalog' } as const;
const FIELDS = { lot: 'lotNumber', catalog: 'catalogNumber' } as const;

type CodeKind = keyof typeof WEIGHTS;

/** Candidates for the lot and for the catalog number. `makers` are those that the label names. */
export function codeCandidates(label: Label, makers: Maker[], claims: BarcodeClaim[]) {
  const codes = findPrintedCodes(label);

  const dates = codes.filter(({ isDate }) => isDate);
  const leading = codes.filter(
    ({ isDate, isDecoy, text, wordsAround }) =>
      !isDate && !isDecoy && wordsAround === 0 && digitsIn(text) > 3,
  );
  const isNear = (others: PrintedCode[], from: number, to: number) =>
    label.lines.slice(Math.max(from, 0), to + 1).some((line) => onLine(line, others).length > 0);

  const candidateFor = (kind: CodeKind, code: PrintedCode): Candidate[] => {
    const shapes = makers.flatMap((maker) => maker[kind] ?? []);
    const text = kind === 'catalog' ? withPackSuffixMended(code.text) : code.text;
    const characters = text.replace(/[^A-Z\d]/gi, '').length;
    const digits = digitsIn(text);
    const { caption } = captionsOn(label, code, [kind]);
    const either = captionsOn(label, code, [kind, WEAK_CAPTIONS[kind]]);
    if (digits === 0 && (characters < 4 || caption < 0.6)) return [];

    const makerShape = fitsShape(text, shapes);
    const mended = makerShape || code.isDecoy ? undefined : readingThatFits(text, shapes);
    const position = label.lines.indexOf(code.line);
    const followsHash = kind === 'catalog' && /# ?$/.test(code.line.text.slice(0, code.start));
    const score = weigh(WEIGHTS[kind], {
      caption,
      weakCaption: Math.max(either.caption, Number(followsHash)) - caption,
      otherCaption: either.otherCaption,
      barcode: barcodeVerdict(
        FIELDS[kind],
        text,
        claims.filter((claim) => claim.kind === kind),
      ).agrees,
      makerShape: makerShape && ramp(characters + 4 * caption, 3, 6),
      nearMakerShape: mended !== undefined && ramp(characters + 4 * caption, 4, 8),
      codeLike: digits >= 3 && ramp(characters + Number(digits < text.length), 2.5, 5.5),
      packSuffix: packSuffixOf(text) !== undefined,
      largePrint: ramp(code.line.size, 0.9, 1.4),
      nearTop: ramp(position / label.lines.length, 0.7, 0.2),
      besideDate: !caption && isNear(dates, position - 1, position + 1),
      afterCode:
        !caption &&
        isNear(
          leading.filter(
            (other) =>
              other.text !== code.text && (other.line !== code.line || other.end < code.start),
          ),
          position - 2,
          position,
        ),
      seenAgain: digits > 3 && wholeSightings(code).length > 1,
      encoded: barcodeVerdict(FIELDS[kind], text, claims).agrees,
      smallLetters: /[A-Z].*[a-z]/.test(text) && !packSuffixOf(text),
      decoy: code.isDecoy,
      date: code.isDate,
      partial: code.isPartial,
      looseGroups: / \D| \S{6}/.test(text) && 1 - (/ \S{7}| \D{3}/.test(text) ? 0 : 0.7 * caption),
      short: ramp(characters, 4, 2),
      noDigit: digits === 0,
      amongWords: ramp(code.wordsAround, 0, 3) * (1 - either.caption),
      garbled: ramp(clarityOf(code), 0.92, 0.6),
      remote: code.line.remoteness,
    });
    if (score < PLAUSIBLE) return [];
    const value = mended ?? text;
    return [
      {
        value,
        excerpts: [code],
        score,
        ...codeDoubt(label, code, { kind, value, shapes, caption }),
      },
    ];
  };

  return {
    lotNumber: codes.flatMap((code) => candidateFor('lot', code)),
    catalogNumber: codes.flatMap((code) => candidateFor('catalog', code)),
  };
}

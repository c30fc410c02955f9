const EITHER_CODE = {
  caption: 6,
  otherCaption: -6,
  /** A caption nearby has no value, as when codes are stamped askew on a printed form. */
  spareCaption: 1.5,
  barcode: 5,
  /** A barcode holds it, whether or not it says what it is. */
  encoded: 1,
  seenAgain: 1,
  makerShape: 2.5,
  /** It would have the maker's shape if a look-alike character were swapped. */
  nearMakerShape: 1.3,
  decoy: -4.5,
  partial: -1,
  inBrackets: -1,
  /** Its groups look more like separate codes than like one with spaces in it. */
  looseGroups: -2.5,
  short: -2.5,
  noDigit: -3,
  smallLetters: -1.5,
  amongWords: -2,
  garbled: -1.5,
  remote: -6.5,
};

/** With no caption, a catalog number is prominent, and a lot follows it or stands by the dates. */
export const CODE_WEIGHTS = {
  lot: {
    ...EITHER_CODE,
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
    ...EITHER_CODE,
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

export type CodeKind = keyof typeof CODE_WEIGHTS;

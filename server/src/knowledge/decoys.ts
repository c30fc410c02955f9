const ELEMENT = '(?:Na|Cl|Br|Ca|Mg|Fe|Cu|Zn|Al|Ba|Mn|Hg|Ag|Pb|Li|Si|Cr|Ni|Co|[CHNOSPKFIB])';

/** Forms of whole codes that are neither a lot nor a catalog number. */
export const NOT_A_CODE = [
  /^\d{2,7}-\d\d-\d$/, // CAS
  /^[2-9]\d\d-\d{3}-\d$/, // EC
  /^\d{2,3}-\d{3}-\d\d-[\dX]$/, // EC index
  /^(?:UN ?\d{4}|MFCD\d+)$/,
  /^(?:(?:EU)?[HP][2-5]\d\d[- ]?)+$/, // hazard and precautionary statements
  /^[RS] ?\d\d?(?:[-/]\d\d?)+$/, // risk and safety phrases
  /^(?:\d-)?\d{3}[-. ]\d{3}[-. ]\d{4}$|^\d{3,4}-\d{7,8}$/, // a phone number
  /^\d{1,3}[.,]\d\d?$|^0[.,]\d+$/, // a measurement
  /^(?:19|20)\d\d$/, // a year
  /^\d{12,14}$|^\d \d{6} \d{6}$/, // the digits under a retail barcode
  /^C\d{0,2} ?H\d{1,2}(?:[A-Z0]\w*)?$/, // an organic formula, however its O was read
  new RegExp(`^(?:${ELEMENT}(?:[2-9]|1\\d)?){2,}(?:\\.\\d*H2[O0])?$`), // any other formula
  /[a-z]{4}/, // a word with a number in it
];

/** Settings that give any number in them another meaning. */
export const NUMBERS_IN_CONTEXT = [
  /\+ ?\d[\d ()./-]{7,}|\((?!10\)|240)\d{1,4}\) ?\d[\d -]{5,}/g, // a phone number
  /[\d.,-]+ ?(?:%|°|ppm|g\/|mg\/|U\/|mm\b|nm\b|[µu]m\b|mM\b|hPa)/g, // a measurement
  /[<>≤≥=±] ?[\d.,]+/g, // a limit or a molar mass
  /(?<=[a-z],? )[A-Z]{2},? ?\d{5}(?:-\d{4})?\b|\b(?:[A-Z]{1,2}-)?\d{4,5} [A-Z][a-z]{3,},/g, // a postcode
  /\b(?:9001|13485|14001|17025)\b(?: ?: ?\d{4})?/g, // an ISO standard
  /\b\d{2,7}-\d\d-\d\b(?!-)/g, // a CAS number, whatever is glued to it
  /(?:[HP][2-5]\d\d[-+, ]{1,3}){2,}[\w+ -]*/g, // a run of hazard statements
];

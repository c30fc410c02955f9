const UNIT = '(?:MG|KG|UG|G|GM|ML|UL|L|KU|UN|EA|TAB|VL|RXN)';
/** The size that many makers append to a catalog number: the "500G" of "S1234-500G-R". */
const PACK_SUFFIX = new RegExp(`(?<=\\w{3}-)(?:\\d+X)?\\d[\\d.]*${UNIT}(?=(?:-[A-Z]{1,2})?$)`, 'i');
const MISREAD_AMOUNT = new RegExp(`(?<=\\w{3}-)[\\dISZl][\\dOoS.]*(?=${UNIT}$)`);
const MISREAD_ML = /(?<=\w{3}-\d+M)[EI1]$/;
const MISREAD_G = /(?<=\w{4}-(?:100|250|500|\dK))[6C]$/;
const LOST_HYPHEN = /(?<=^[A-Z]{0,3}\d{3,6}[A-Z]?)[ .]?(?=(?:100|250|500)(?:G|MG|ML)$|1KG$)/;
const DIGITS: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', Z: '2' };

export const packSuffixOf = (code: string) => PACK_SUFFIX.exec(code)?.[0];

/** A pack size is a hyphen, a number and a unit, so whatever else stands there was misread. */
export const withPackSuffixMended = (code: string) =>
  code
    .replace(MISREAD_ML, 'L')
    .replace(MISREAD_G, 'G')
    .replace(LOST_HYPHEN, '-')
    .replace(MISREAD_AMOUNT, (amount) => amount.replace(/./g, (char) => DIGITS[char] ?? char));

/** The size that many makers append to a catalog number: the "500G" of "S1234-500G-R". */
const PACK_SUFFIX =
  /(?<=\w{3}-)((?:\d+X)?[\dISl][\dOo.]*)(MG|KG|UG|G|GM|ML|UL|L|KU|UN|EA|TAB|VL|RXN)(?=(?:-[A-Z]{1,2})?$)/i;

export const packSuffixOf = (code: string) => PACK_SUFFIX.exec(code)?.[0];

/** A pack size is a number, so a letter in it is a misread digit. */
export const withPackSuffixMended = (code: string) =>
  code.replace(
    PACK_SUFFIX,
    (_, amount: string, unit: string) =>
      amount.replace(/o/gi, '0').replace(/[il]/gi, '1').replace(/s/gi, '5') + unit,
  );

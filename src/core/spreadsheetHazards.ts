// Spreadsheets skip leading white space, and East Asian ones accept full-width signs.
const FORMULA_START = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

const MONTH =
  '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(uary|ruary|ch|il|e|y|ust|t|t?ember|ober)?';

const SHORT_INTEGER = /^(0|[1-9]\d{0,10})$/;

const CONVERTED_SHAPES = [
  // Any separator counts: a point marks decimals in one locale and thousands in the next.
  /^[($]?[.,]?\d[\d.,]*(e[+-]?\d{1,3})?[%)]?$/i,
  /^\d{1,4}[-/:]\d{1,2}([-/:]\d{1,4})?$/,
  /^\d{1,2}[-/]\d{4}$/,
  new RegExp(`^${MONTH}[-/ ]?\\d{1,4}$`, 'i'),
  new RegExp(`^\\d{1,2}[-/ ]?${MONTH}[-/ ]?\\d{0,4}$`, 'i'),
];

export function runsAsFormula(cell: string): boolean {
  return FORMULA_START.test(cell);
}

/** Whether a spreadsheet that opens a CSV could show this code as anything but its exact text. */
export function spreadsheetAlters(code: string): boolean {
  if (SHORT_INTEGER.test(code)) return false;
  return runsAsFormula(code) || CONVERTED_SHAPES.some((shape) => shape.test(code));
}

import { findPrintedDates } from '@/core/expiry';

import { sum } from '../transcript/statistics';

const DIGIT_FOR = new Map(Object.entries({ O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' }));
const CAPTIONED =
  /(?<![a-z])[CG] ?\.?A ?\.?[S5][-. ]*(?:Number|RN|N?[or°]|N0?)?[-.:#[ ]*([\dOoIlSB][-.\dOoIlSB ]{3,15})/gi;
/** With no caption, only the exact form counts, and not as a piece of a longer code. */
const BARE = /(?<![\w./-])[1-9]\d{1,6}-\d\d-\d(?![\w/-]|\.\d)/g;
const FIRST_REGISTERED = 50_00_0;

function verified(digits: string): string | undefined {
  const [check, ...rest] = [...digits].reverse().map(Number);
  const isSound = sum(rest.map((digit, index) => digit * (index + 1))) % 10 === check;
  if (!isSound || !/^[1-9]\d{4,9}$/.test(digits) || Number(digits) < FIRST_REGISTERED)
    return undefined;
  return digits.replace(/(\d\d)(\d)$/, '-$1-$2');
}

/** The last hyphen may be lost. Without the first, a number cut short could pass for another. */
function mended(printed: string): string | undefined {
  const text = printed.replace(/[a-z]/gi, (letter) => DIGIT_FOR.get(letter) ?? letter);
  const [number] = /^\d[\d ]+[-. ]+\d ?\d[-. ]*\d(?![-.]?\d)/.exec(text) ?? [];
  return number && verified(number.replace(/\D/g, ''));
}

/** The CAS registry numbers in a text whose check digit is right. */
export function casNumbersIn(text: string): string[] {
  const bare = [...text.matchAll(BARE)]
    .map(([number]) => number)
    .filter((number) => findPrintedDates(number)[0]?.reading.kind !== 'date');
  return [
    ...[...text.matchAll(CAPTIONED)].map(([, printed = '']) => mended(printed)),
    ...bare.map((number) => verified(number.replaceAll('-', ''))),
  ].filter((number) => number !== undefined);
}

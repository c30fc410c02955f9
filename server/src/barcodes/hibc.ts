import { DateTime } from 'luxon';

import { claim, type Claim } from './claim';

const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%';
/** The labeller's code, the product number and a packaging level. */
const PRIMARY = /^[A-Z][A-Z\d]{3}([A-Z\d]{1,18})\d$/;
/** A flag says how the expiry is written. What follows the expiry is the lot. */
const DATED: [pattern: RegExp, layout: string][] = [
  [/^([01]\d{3})(.*)/, 'MMyy'],
  [/^2(\d{6})(.*)/, 'MMddyy'],
  [/^3(\d{6})(.*)/, 'yyMMdd'],
  [/^4(\d{6})\d\d(.*)/, 'yyMMdd'],
  [/^5(\d{5})(.*)/, 'yyooo'],
  [/^6(\d{5})\d\d(.*)/, 'yyooo'],
];

function checkCharacter(text: string) {
  const total = [...text].reduce((sum, char) => sum + ALPHABET.indexOf(char), 0);
  return ALPHABET[total % ALPHABET.length];
}

function readDated(kind: Claim['kind'], data: string): Claim[] {
  return DATED.flatMap(([pattern, layout]) => {
    const [, digits, code] = pattern.exec(data) ?? [];
    if (!digits) return [];
    const date = DateTime.fromFormat(digits, layout, { zone: 'utc' });
    const expiry = date.toFormat(layout === 'MMyy' ? 'yyyy-MM' : 'yyyy-MM-dd');
    return [...claim('expiry', expiry), ...claim(kind, code)];
  });
}

function readSecondary(part: string): Claim[] {
  if (part.startsWith('14D')) return claim('expiry', part.slice(3));
  if (part.startsWith('16D')) return claim('made', part.slice(3));
  if (part.startsWith('S')) return claim('serial', part.slice(1));
  const kind = /^\$+\+/.test(part) ? 'serial' : 'lot';
  const [, dated] = /^\$\$\+?(?:8\d\d|9\d{5})?(.+)/.exec(part) ?? [];
  if (dated) return dated.startsWith('7') ? claim(kind, dated.slice(1)) : readDated(kind, dated);
  return claim(kind, /^\$\+?(.+)/.exec(part)?.[1]);
}

/** The Health Industry Bar Code, which some diagnostics carry in place of GS1. */
export function readHibc(payload: string): Claim[] {
  if (!payload.startsWith('+') || checkCharacter(payload.slice(0, -1)) !== payload.at(-1))
    return [];
  const [first = '', ...others] = payload.slice(1, -1).split('/');
  const [, product] = PRIMARY.exec(first) ?? [];
  if (product) return [...claim('catalog', product), ...others.flatMap(readSecondary)];
  // A secondary code on its own also ends with a character that links it to its primary.
  return payload.slice(1, -2).split('/').flatMap(readSecondary);
}

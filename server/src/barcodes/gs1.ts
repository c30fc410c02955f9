import { unescape } from 'node:querystring';

import { claim, type Claim } from './claim';

type Element = [identifier: string, value: string];

const KINDS = new Map<string, Claim['kind']>([
  ['01', 'gtin'],
  ['10', 'lot'],
  ['11', 'made'],
  ['15', 'expiry'],
  ['17', 'expiry'],
  ['21', 'serial'],
  ['91', 'unknown'], // The maker's own use, often its catalog number.
  ['240', 'catalog'],
]);
const BEST_BEFORE = '15';
const USE_BY = '17';

// An identifier's first two digits settle its own length, and whether its value has a fixed one.
const FIXED_LENGTH =
  /(00)(\d{18})|(0[1-3])(\d{14})|(1[1-9]|3[1-6]\d\d)(\d{6})|(20)(\d\d)|(41\d)(\d{13})/;
const UP_TO_SEPARATOR =
  /(10|2[12]|3[07]|9\d|(?:2[3-5]|4[02]|71)\d|(?:39|43|7[02]|8[0-2])\d\d)([ -~]+)/;
const ELEMENT = new RegExp(`\x1d?(?:${FIXED_LENGTH.source}|${UP_TO_SEPARATOR.source})\x1d?`, 'gy');
const BRACKETED = /\((\d{2,4})\) ?(.+?) ?(?=\(\d{2,4}\)|$)/gy;
const LINK_ELEMENT = /[/?&](\d{2,4})[/=]([^/?&#]+)/g;

/** YYMMDD, where day 00 leaves only the month. */
const spelledOut = (date: string) =>
  date.replace(/^(\d\d)(\d\d)(\d\d)$/, '20$1-$2-$3').replace(/-00$/, '');

function claimsOf(elements: Element[]): Claim[] {
  const hasUseBy = elements.some(([identifier]) => identifier === USE_BY);
  return elements.flatMap(([identifier, value]) => {
    const kind = KINDS.get(identifier);
    if (!kind || (identifier === BEST_BEFORE && hasUseBy)) return [];
    return claim(kind, kind === 'expiry' || kind === 'made' ? spelledOut(value) : value);
  });
}

/** No elements unless they make up the whole payload. */
function elementsOf(payload: string, pattern: RegExp): Element[] {
  if (payload.replace(pattern, '') !== '') return [];
  return [...payload.matchAll(pattern)].map((match) => {
    const [, identifier = '', value = ''] = match.filter(Boolean);
    return [identifier, value];
  });
}

export const readElementString = (payload: string) => claimsOf(elementsOf(payload, ELEMENT));

/** `(01)…(10)…`, as printed under a code and sometimes encoded in it. */
export const readBracketed = (payload: string) => claimsOf(elementsOf(payload, BRACKETED));

/** `https://any.host/01/<GTIN>/10/<lot>?17=<expiry>` */
export function readDigitalLink(payload: string): Claim[] {
  const [, path = ''] = /^https?:\/\/\S*?(\/01\/\d{8,14}\b\S*)$/i.exec(payload) ?? [];
  return claimsOf(
    [...path.matchAll(LINK_ELEMENT)].map(([, identifier = '', value = '']) => [
      identifier,
      unescape(value),
    ]),
  );
}

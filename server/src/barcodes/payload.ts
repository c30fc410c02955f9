import type { Barcode } from '../recognition/types';
import { claim, type Claim } from './claim';
import { readBracketed, readDigitalLink, readElementString } from './gs1';
import { readHibc } from './hibc';

type Fields = [kind: Claim['kind'], value: RegExp][];

const keyed = (keys: string) =>
  new RegExp(`(?:^|[;|,&?\\s])(?:${keys})[ ._]*(?:no\\.?|number|date|#)?[:=] ?([^;|,&\\s]+)`, 'i');

/** Makers' own payloads: what marks each, and where its fields are. */
const LAYOUTS: { mark: RegExp; fields: Fields }[] = [
  {
    // ANSI MH10 data identifiers, as Fisher uses them.
    mark: /(?:^|\s)1P\S+\s(?:.*\s)?1T\S/s,
    fields: [
      ['catalog', /(?:^|\s)1P(\S+)/],
      ['lot', /\s1T(\S+)/],
      ['expiry', /\s14D(\d{8})/],
      ['made', /\s16D(\d{8})/],
    ],
  },
  {
    // Hach.
    mark: /^\|ITM/,
    fields: [
      ['catalog', /\|ITM([^|]+)/],
      ['lot', /\|LOT([^|]+)/],
      ['expiry', /\|EXP([^|]+)/],
    ],
  },
  {
    // Keys and values, as Lovibond writes them and as links to a certificate do.
    mark: /[:=]/,
    fields: [
      ['catalog', keyed('PN|REF|SKU|cat|catalog')],
      ['lot', keyed('BC|lot|batch')],
      ['expiry', keyed('EX|exp|expiry')],
      ['made', keyed('MFG|MFD')],
    ],
  },
];

const RETAIL_FORMAT = /^(?:EAN|UPC|ITF)/i;
const LINK = /^(?:https?:\/\/|www\.)\S+$/i;
const CONTROL_CHARACTERS = /\p{Cc}+/gu;

function readMakersPayload(text: string): Claim[] {
  const layout = LAYOUTS.find(({ mark }) => mark.test(text));
  return [
    ...(layout?.fields.flatMap(([kind, value]) => claim(kind, value.exec(text)?.[1])) ?? []),
    ...(LINK.test(text) ? claim('link', text) : []),
  ];
}

/** What a barcode says. A payload in no known layout comes back whole, as `unknown`. */
export function readPayload({ text, format, isGs1 }: Omit<Barcode, 'corners'>): Claim[] {
  const printable = text.replace(CONTROL_CHARACTERS, ' ').replace(/ +/g, ' ').trim();
  const elements = readElementString(text);
  // Some printers leave out the GS1 mark. A sound GTIN at the start shows it all the same.
  const readings = [
    isGs1 || elements[0]?.kind === 'gtin' ? elements : [],
    readBracketed(printable),
    readDigitalLink(printable),
    readHibc(text),
    RETAIL_FORMAT.test(format) ? claim('gtin', text) : [],
    readMakersPayload(printable),
  ];
  return readings.find((claims) => claims.length > 0) ?? claim('unknown', printable);
}

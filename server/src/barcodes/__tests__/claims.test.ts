import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import { barcodeClaims } from '../claims';

const GS = '\x1d';
const GTIN = '09506000134352';
const corners = [
  [10, 20],
  [30, 20],
  [30, 40],
  [10, 40],
];
const photoWith = (barcode) => ({
  width: 100,
  height: 200,
  lines: [],
  barcodes: [{ format: 'DataMatrix', isGs1: false, corners, ...barcode }],
});
const said = (text, more = {}) =>
  Object.fromEntries(
    barcodeClaims([photoWith({ text, ...more })]).map(({ kind, value }) => [kind, value]),
  );
const gs1 = (text) => said(text, { isGs1: true });

describe('a GS1 code', () => {
  it('gives each field, and keeps the GTIN apart from the catalog number', () => {
    assert.deepEqual(
      gs1(`01${GTIN}112501151728022910AB17C${GS}240S9888-500G${GS}422840${GS}2177`),
      {
        gtin: GTIN,
        made: '2025-01-15',
        expiry: '2028-02-29',
        lot: 'AB17C',
        catalog: 'S9888-500G',
        serial: '77',
      },
    );
  });

  it('takes day 00 as the end of the month, and needs no GTIN', () => {
    assert.deepEqual(gs1('17280200310300050010X1'), { expiry: '2028-02-29', lot: 'X1' });
  });

  it('takes best-before as the expiry only when there is no other', () => {
    assert.deepEqual(gs1('15270131'), { expiry: '2027-01-31' });
    assert.deepEqual(gs1('1728013115270131'), { expiry: '2028-01-31' });
  });

  it('claims neither an impossible date nor a GTIN with a wrong check digit', () => {
    assert.deepEqual(gs1('01095060001343531726023010X1'), { lot: 'X1' });
  });

  for (const text of [
    `(01)${GTIN} (17)280200(10)A/1`,
    `https://id.example.org/p/01/${GTIN}/10/A%2F1?17=280200`,
    `01${GTIN}1728020010A/1`,
  ]) {
    it(`is recognised without its mark in ${text}`, () => {
      assert.deepEqual(said(text), { gtin: GTIN, expiry: '2028-02-29', lot: 'A/1' });
    });
  }

  it('keeps any lot and catalog number exact, in any order', () => {
    const code = fc.stringMatching(/^[A-Za-z0-9./-]{1,20}$/);
    const order = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
    fc.assert(
      fc.property(code, code, order, (lot, catalog, indexes) => {
        const elements = [`10${lot}${GS}`, `240${catalog}${GS}`, '17300615'];
        const text = indexes.map((index) => elements[index]).join('');
        assert.deepEqual(gs1(text), { lot, catalog, expiry: '2030-06-15' });
      }),
      { seed: 29 },
    );
  });
});

describe('other payloads', () => {
  for (const [text, expected] of [
    ['1PA/0600/17    1T1234567', { catalog: 'A/0600/17', lot: '1234567' }],
    [
      `[)>\x1e06${GS}1PBP358${GS}1T42${GS}14D20290131\x1e\x04`,
      { catalog: 'BP358', lot: '42', expiry: '2029-01-31' },
    ],
    [
      'NA:Buffer;PN:400100BT;BC:K2ZZ;EX:09.2031',
      { catalog: '400100BT', lot: 'K2ZZ', expiry: '2031-09-30' },
    ],
    [
      '|ITM1122334|LOT5150|EXP12Mar29|LBLA',
      { catalog: '1122334', lot: '5150', expiry: '2029-03-12' },
    ],
    ['+A123BJC5D6E71G', { catalog: 'BJC5D6E7' }],
    ['+A99912345/$$52001510X33', { catalog: '1234', expiry: '2020-01-15', lot: '10X3' }],
    ['https://example.org/coa?lot=K77', { lot: 'K77', link: 'https://example.org/coa?lot=K77' }],
  ]) {
    it(`reads ${JSON.stringify(text)}`, () => assert.deepEqual(said(text), expected));
  }

  for (const text of ['10267399', '739513-1KG,SHBE1264', '1PX500', '+A123BJC5D6E71H']) {
    it(`does not guess at ${text}`, () => assert.deepEqual(said(text), { unknown: text }));
  }

  it('takes a retail code as a GTIN', () => {
    assert.deepEqual(said('9506000134352', { format: 'EAN13' }), { gtin: '9506000134352' });
  });
});

it('claims a code once, with its place, when several views show it', () => {
  const photo = photoWith({ text: 'K77' });
  const place = {
    image: 1,
    corners: [
      [0.1, 0.1],
      [0.3, 0.1],
      [0.3, 0.2],
      [0.1, 0.2],
    ],
  };
  assert.deepEqual(barcodeClaims([photo, photo]), [{ kind: 'unknown', value: 'K77', place }]);
});

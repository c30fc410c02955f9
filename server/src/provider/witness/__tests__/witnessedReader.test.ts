import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { labelReadingSchema } from '@/core/contract';

import { READING } from '../../../http/__tests__/harness';
import { Refusal } from '../../../port';
import { photoOf } from '../../../transcript/__tests__/print';
import { withSecondWitness } from '../witnessedReader';

const ROWS = [
  'Sodium chloride',
  'Sigma-Aldrich',
  'REF S9888-500G',
  'Lot # SLCD1234',
  'Mfg. 2023-04',
  'Exp. 2026-03',
  '500 g',
];
const { signal } = new AbortController();
const rowsWith = (from, to) => ROWS.map((row) => row.replace(from, to));

function witnessed(changes, { rows = ROWS, barcode = undefined } = {}) {
  const photo = photoOf(rows);
  if (barcode)
    photo.barcodes.push({ format: 'DataMatrix', corners: photo.lines[0].corners, ...barcode });
  const model = { read: async () => ({ ...READING, ...changes }) };
  return withSecondWitness(model, { recognize: async () => [photo] }).read([], 'standard', signal);
}

const gs1Lot = (lot) => ({ text: `10${lot}`, isGs1: true });
const verdictOn = ({ evidence }, field) => [evidence[field].doubt, evidence[field].alternatives];
const rowAt = ({ corners }) =>
  photoOf(ROWS).lines.find((line) => Math.abs(line.corners[0][1] - corners[0][1] * 1000) < 5).text;

test('flags nothing that both readers agree on, and finds each value on the photo', async () => {
  const { uncertain, evidence } = labelReadingSchema.parse(await witnessed({}));
  assert.deepEqual(uncertain, []);
  assert.deepEqual(
    Object.values(evidence).map(({ place }) => rowAt(place)),
    ROWS.filter((row) => !row.startsWith('Mfg')),
  );
});

test("keeps the model's raw text, and makes spans and lines refer to it", async () => {
  const { rawText, evidence, lines } = await witnessed({});
  const textOf = ({ start, end }) => rawText.slice(start, end);
  assert.equal(rawText, READING.rawText);
  assert.deepEqual(evidence.lotNumber.spans.map(textOf), ['SLCD1234']);
  assert.deepEqual(evidence.manufacturer.spans.map(textOf), ['SIGMA-ALDRICH']);
  const rowOf = Object.fromEntries(lines.map(({ span, place }) => [textOf(span), rowAt(place)]));
  for (const row of ['Lot # SLCD1234', 'Sodium chloride', 'Exp. 2026-03', '500 g']) {
    assert.equal(rowOf[row], row);
  }
});

test('flags any one-character slip in the lot, keeps it, and offers the print', async () => {
  const slips = fc
    .tuple(fc.nat(8), fc.nat(1), fc.stringMatching(/^[A-Z\d-]?$/))
    .map(([at, dropped, added]) => 'SLCD1234'.slice(0, at) + added + 'SLCD1234'.slice(at + dropped))
    .filter((lot) => lot !== 'SLCD1234');
  const property = fc.asyncProperty(slips, async (lotNumber) => {
    const reading = await witnessed({ lotNumber });
    assert.deepEqual([reading.lotNumber, reading.uncertain], [lotNumber, ['lotNumber']]);
    assert.equal(reading.evidence.lotNumber.alternatives[0], 'SLCD1234');
  });
  await fc.assert(property, { seed: 5 });
});

for (const [what, changes, alternative] of [
  ['another catalog number', { catalogNumber: 'S9688-500G' }, 'S9888-500G'],
  ['another month', { expirationRaw: '2026-08' }, '2026-03'],
  ['the date of manufacture as the expiry', { expirationRaw: '2023-04' }, '2026-03'],
  ['the catalog number as the lot', { lotNumber: 'S9888-500G' }, 'SLCD1234'],
  ['another amount', { quantity: 50 }, '500 g'],
  ['another unit', { quantity: 500, unit: 'mg' }, '500 g'],
]) {
  test(`flags ${what}`, async () => {
    const verdict = verdictOn(await witnessed(changes), Object.keys(changes)[0]);
    assert.deepEqual(verdict, ['readersDisagree', [alternative]]);
  });
}

test('flags the date of manufacture on a label that shows no expiry', async () => {
  const reading = await witnessed({ expirationRaw: '2023-04' }, { rows: rowsWith(/Exp.*/, '') });
  assert.deepEqual(reading.uncertain, ['expirationRaw']);
});

test('flags the earlier of two dates that only symbols tell apart', async () => {
  const rows = rowsWith(/^(Mfg|Exp)\. /, '');
  const reading = await witnessed({ expirationRaw: '2023-04' }, { rows });
  assert.deepEqual(verdictOn(reading, 'expirationRaw'), ['readersDisagree', ['2026-03']]);
});

test('takes another spelling of the same value as agreement', async () => {
  const changes = { catalogNumber: 'S9888', lotNumber: 'slcd 1234', expirationRaw: 'MAR 2026' };
  assert.deepEqual((await witnessed(changes)).uncertain, []);
});

test('flags every code, date and size when no print can be made out', async () => {
  const reading = await witnessed({}, { rows: [] });
  assert.deepEqual(reading.uncertain, [
    'catalogNumber',
    'lotNumber',
    'expirationRaw',
    'quantity',
    'unit',
  ]);
  assert.deepEqual(verdictOn(reading, 'lotNumber'), ['notOnPhoto', []]);
});

test("keeps the model's own doubt about an agreed value", async () => {
  const { uncertain, evidence } = await witnessed({ uncertain: ['lotNumber'] });
  assert.deepEqual([uncertain, evidence.lotNumber.doubt], [['lotNumber'], 'readerUnsure']);
});

test('offers its own reading of a name that the model doubts', async () => {
  const reading = await witnessed({ reagentName: 'Sodium chlorite', uncertain: ['reagentName'] });
  assert.deepEqual(verdictOn(reading, 'reagentName'), ['readerUnsure', ['Sodium chloride']]);
});

test('offers its own reading where the model has none, without filling it in', async () => {
  const reading = await witnessed({ lotNumber: null });
  assert.equal(reading.lotNumber, null);
  assert.deepEqual(verdictOn(reading, 'lotNumber'), ['notFound', ['SLCD1234']]);
});

test('flags a lot that both readers share when a barcode says otherwise', async () => {
  const reading = await witnessed({}, { barcode: gs1Lot('SLCD1284') });
  assert.equal(reading.evidence.lotNumber.doubt, 'barcodeDisagrees');
  assert.deepEqual(reading.evidence.lotNumber.alternatives, ['SLCD1284']);
});

test('lets a barcode settle a misreading by the built-in reader', async () => {
  for (const barcode of [gs1Lot('SLCD1234'), { text: 'X;SLCD1234;7', isGs1: false }]) {
    const { uncertain, evidence } = await witnessed(
      {},
      { rows: rowsWith('1234', '1284'), barcode },
    );
    assert.deepEqual([uncertain, evidence.lotNumber.barcodeAgrees], [[], true]);
  }
});

test('lets no barcode vouch for a part of the printed lot', async () => {
  for (const barcode of [gs1Lot('LCD1234'), { text: 'X;SLCD1234;7', isGs1: false }]) {
    const reading = await witnessed({ lotNumber: 'LCD1234' }, { barcode });
    assert.deepEqual(verdictOn(reading, 'lotNumber'), ['readersDisagree', ['SLCD1234']]);
  }
});

test('flags a lot that another view reads differently', async () => {
  const views = [ROWS, ROWS, rowsWith('SLCD1234', 'MKBX7780')].map((rows) => photoOf(rows));
  const reader = withSecondWitness({ read: async () => READING }, { recognize: async () => views });
  const reading = await reader.read([], 'advanced', signal);
  assert.deepEqual(verdictOn(reading, 'lotNumber'), ['viewsDisagree', ['MKBX7780']]);
});

test('reads alongside the model, and never stands in for a provider that fails', async (t) => {
  const recognize = t.mock.fn(async () => [photoOf(ROWS)]);
  const failure = new Refusal('readerFault', 'The provider is down.');
  const reader = withSecondWitness({ read: () => Promise.reject(failure) }, { recognize });
  await assert.rejects(reader.read([], 'standard', signal), failure);
  assert.equal(recognize.mock.callCount(), 1);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { photoOfLabel, read, readPhotos } from './printedLabel';

const gs1 = (text) => ({ barcodes: [{ isGs1: true, text }] });
const withLot = (lot, options) =>
  photoOfLabel(`^Sodium acetate\nCat. No. 55721\nLot ${lot}\nStore in a dry place`, options);
const lotOf = ({ lotNumber, evidence }) => [
  lotNumber,
  evidence.lotNumber.doubt,
  ...(evidence.lotNumber.alternatives ?? []),
];

test('a barcode fills fields that the print lacks', () => {
  const reading = read('^Sodium acetate', gs1('1729033110K48273'));
  assert.deepEqual([reading.lotNumber, reading.expirationRaw], ['K48273', '2029-03-31']);
  assert.ok(reading.evidence.lotNumber.place);
});

test('a value known only from a barcode is in doubt until the print bears that barcode out', () => {
  const barcode = gs1('10K48273\x1d24055721');
  assert.deepEqual(lotOf(read('^Sodium acetate', barcode)), ['K48273', 'notOnPhoto']);
  assert.deepEqual(lotOf(read('^Sodium acetate\nREF 55721', barcode)), ['K48273', undefined]);
});

test('a barcode that agrees settles a doubt', () => {
  const reading = readPhotos(withLot('K08273', gs1('10K08273')));
  assert.deepEqual(lotOf(reading), ['K08273', undefined]);
  assert.equal(reading.evidence.lotNumber.barcodeAgrees, true);
});

test('a barcode confirms a printed month by any day in it', () => {
  const { expirationRaw, evidence } = read('^Sodium acetate\n2029-03', gs1('17290315'));
  assert.deepEqual([expirationRaw, evidence.expirationRaw.doubt], ['2029-03', undefined]);
});

test('a barcode that disagrees with clear print is offered beside it', () => {
  assert.deepEqual(lotOf(readPhotos(withLot('K48273', gs1('10K99556')))), [
    'K48273',
    'barcodeDisagrees',
    'K99556',
  ]);
});

test('a barcode of unknown form decides between twin characters, in the open', () => {
  const reading = readPhotos(withLot('K08273', { barcodes: [{ text: '55721,KO8273' }] }));
  assert.deepEqual(lotOf(reading), ['KO8273', 'barcodeDisagrees', 'K08273']);
});

test('views vote, and a close vote is flagged with both readings', () => {
  const views = [withLot('K48273'), withLot('K48278'), withLot('K48273', { sure: () => 0.98 })];
  assert.deepEqual(lotOf(readPhotos(...views)), ['K48273', 'viewsDisagree', 'K48278']);
});

test('a lot with no rival is still flagged when the photos are of two labels', () => {
  const other = photoOfLabel('^Boric acid\nCat. No. 90346\nKeep out of reach');
  assert.deepEqual(lotOf(readPhotos(other, other, withLot('K48273'))), ['K48273', 'viewsDisagree']);
});

test('photos of two different labels are flagged and never blended', () => {
  const other = photoOfLabel('^Boric acid\nCat. No. 90346\nLot TX-5529\nStore in a dry place');
  const reading = readPhotos(withLot('K48273', gs1('10K48273')), other, withLot('K48273'));
  const both = {
    reagentName: ['Boric acid', 'Sodium acetate'],
    catalogNumber: ['55721', '90346'],
    lotNumber: ['K48273', 'TX-5529'],
  };
  for (const [field, values] of Object.entries(both)) {
    const { doubt, alternatives } = reading.evidence[field];
    assert.deepEqual(
      [doubt, ...[reading[field], alternatives[0]].sort()],
      ['viewsDisagree', ...values],
    );
  }
});

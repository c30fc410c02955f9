import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bottle, turn } from '../../transcript/__tests__/print';
import { photoOfLabel, read, readPhotos } from './printedLabel';

const under = (rows, options) => read(`^Sodium acetate\n${rows}`, options);
const doubtOf = ({ evidence }, field) => [evidence[field].doubt, evidence[field].alternatives?.[0]];

test('finds the lot after its caption in any language, glued or misread', () => {
  const captions = [
    'Lot # ',
    'LOT',
    'Batch No.: ',
    'Ch.-B. ',
    'N° de lot ',
    'Lote: ',
    '批号:',
    'L/N ',
    'BatchNo',
    'Balch No. ',
    'L0T ',
    'Lol # ',
    'Charge/Lot ',
  ];
  for (const caption of captions)
    assert.equal(under(`${caption}K48273`).lotNumber, 'K48273', caption);
});

test('pairs a caption with the value beside, below or above it', () => {
  for (const rows of ['LOT    K48273', 'LOT\nK48273', 'K48273\nLOT']) {
    assert.equal(under(rows).lotNumber, 'K48273', rows);
  }
});

test('pairs along the print on a turned or curved label', () => {
  for (const warp of [turn(90), turn(200), bottle(0, 24)]) {
    const { catalogNumber, lotNumber } = under('Item No.     557214\nBatch No.    883652', {
      warp,
    });
    assert.deepEqual([catalogNumber, lotNumber], ['557214', '883652']);
  }
});

test('takes no other number for a code', () => {
  const decoys = [
    'CAS 127-09-3',
    '204-823-8',
    'UN 1993',
    'PCode 1002233445',
    'Label PN 15099988',
    'C2H3NaO2',
    'Tel. +49 6151 720',
    'H315-H319-P280',
    'Lot Analysis\n99.8%',
    'ISO 9001:2015',
    'Springfield, MO 65802',
    '© 2019',
  ];
  for (const decoy of decoys) {
    const { catalogNumber, lotNumber } = under(decoy);
    assert.deepEqual([catalogNumber, lotNumber], [null, null], decoy);
  }
});

test('never gives one code to two fields', () => {
  const { catalogNumber, lotNumber } = under('Lot 7734219\n7734219');
  assert.deepEqual([catalogNumber, lotNumber], [null, '7734219']);
});

test('keeps all of a code that has spaces or a caption’s letters in it', () => {
  assert.equal(under('REF 11 583 247 001').catalogNumber, '11 583 247 001');
  assert.equal(under('Lot 3847 KTMB').lotNumber, '3847 KTMB');
  assert.equal(under('REFAB-557-214').catalogNumber, 'AB-557-214');
  assert.equal(under('REF 25-774-CI').catalogNumber, '25-774-CI');
  assert.equal(under('Lot No. 3847 2259-4').lotNumber, '3847 2259-4');
});

test('keeps a captioned code that looks like a size, a date or a formula', () => {
  for (const lot of ['230714G', '20230714', 'C4H11'])
    assert.equal(under(`Lot ${lot}`).lotNumber, lot);
  assert.equal(under('Lot 230714G').quantity, null);
});

test('takes a catalog number made of abbreviations, and not a phone number', () => {
  assert.equal(under('EU-HS(HI)\n021-5550123').catalogNumber, 'EU-HS(HI)');
});

test('reads the lot from the line under a GS1 barcode', () => {
  assert.equal(under('(01)04012345678901(17)290331(10)K48273').lotNumber, 'K48273');
});

test('lets no word of a sentence caption the line beside it', () => {
  assert.equal(under('5572146\nNocif en cas d’ingestion').catalogNumber, '5572146');
});

test('is sure of a clear, captioned lot, and says where it is', () => {
  const { uncertain, evidence, rawText } = under('Lot K48273');
  const { spans, place } = evidence.lotNumber;
  assert.ok(!uncertain.includes('lotNumber'));
  assert.equal(rawText.slice(spans[0].start, spans[0].end), 'K48273');
  assert.equal(place.image, 0);
});

test('offers the other reading of a character that could be a letter or a digit', () => {
  assert.deepEqual(doubtOf(under('Lot K08273'), 'lotNumber'), ['lookAlike', 'KO8273']);
  assert.deepEqual(doubtOf(under('Lot 0482736'), 'lotNumber'), ['lookAlike', 'O482736']);
});

test('mends a code to its maker’s shape only in the open', () => {
  const reading = under('VWR Chemicals\nBatch 221384756');
  assert.equal(reading.lotNumber, '22I384756');
  assert.deepEqual(doubtOf(reading, 'lotNumber'), ['lookAlike', '221384756']);
  assert.match(reading.rawText, /221384756/);
});

test('keeps a code of an unusual shape, with a doubt', () => {
  const reading = under('Sigma-Aldrich\nLot # SLB47');
  assert.deepEqual(
    [reading.lotNumber, reading.evidence.lotNumber.doubt],
    ['SLB47', 'unusualShape'],
  );
});

test('doubts a lot with one faint character', () => {
  const reading = under('Lot K48273', { sure: (char) => (char === '7' ? 0.7 : 0.99) });
  assert.equal(reading.evidence.lotNumber.doubt, 'faint');
});

test('doubts a lot that runs to the edge of the photo', () => {
  const photo = photoOfLabel('Urea\nBatch No. K48273');
  const reading = readPhotos({ ...photo, width: photo.width - 100 });
  assert.deepEqual([reading.lotNumber, reading.evidence.lotNumber.doubt], ['K48273', 'cutOff']);
});

test('offers the source batch only when there is no lot, and then with a doubt', () => {
  assert.equal(under('Source SLCD4827\nLot K48273').lotNumber, 'K48273');
  const reading = under('Source SLCD4827');
  assert.deepEqual(
    [reading.lotNumber, reading.evidence.lotNumber.doubt],
    ['SLCD4827', 'noCaption'],
  );
});

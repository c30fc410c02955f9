import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { placedLines, placeOf, rawSpanOf } from '../places';
import { transcribe } from '../transcribe';
import { bottle, photoOf, turn } from './print';

const LABEL = [
  'S9888-500G          Lot # SLCD1234',
  'Sodium chloride, for molecular biology',
  'Assay          99.5%            min.',
  'Iron           2 ppm            max.',
  'Keep the container dry and well closed',
];
const RAW_TEXT = LABEL.map((row) => row.replace(/ {2,}/g, '  ')).join('\n');
const rawText = (rows, options) => transcribe([photoOf(rows, options)]).rawText;

describe('the raw text of one photo', () => {
  for (const degrees of [0, 20, 90, 180, 265]) {
    it(`follows the print when it is turned by ${degrees}°`, () => {
      assert.equal(rawText(LABEL, { warp: turn(degrees) }), RAW_TEXT);
    });
  }

  it('keeps rows together that sag around a bottle', () => {
    assert.equal(rawText(LABEL, { warp: bottle(0, 38) }), RAW_TEXT);
  });

  it('reads a paragraph to its end before the column beside it', () => {
    const english = [
      'Harmful if it is swallowed.',
      'Causes serious eye damage.',
      'Wear protective gloves.',
    ];
    const german = [
      'Schädlich bei Verschlucken.',
      'Verursacht Augenschäden.',
      'Schutzhandschuhe tragen.',
    ];
    const table = ['Lot  K77', 'Exp  2028-02', 'Net  25 g'];
    const rows = english.map((line, at) => line.padEnd(30) + table[at].padEnd(16) + german[at]);
    assert.equal(rawText(rows), [...english, ...table, ...german].join('\n'));
  });

  it('puts print that runs another way after the rest', () => {
    const photo = photoOf(LABEL);
    photo.lines.unshift(...photoOf(['Made in Peru', 'Rev 2'], { warp: turn(90) }).lines);
    assert.equal(transcribe([photo]).rawText, `${RAW_TEXT}\nMade in Peru\nRev 2`);
  });

  it('is empty when the photo has no print', () => assert.equal(rawText([]), ''));
});

describe('places', () => {
  it('tie each run of the raw text to its corners', () => {
    const transcript = transcribe([photoOf(['Lot  K77'])]);
    const [, { span, place }] = placedLines(transcript);
    assert.equal(transcript.rawText.slice(span.start, span.end), 'K77');
    assert.deepEqual(place.corners.flat(), [0.146, 0.09, 0.184, 0.09, 0.184, 0.11, 0.146, 0.11]);
  });

  it("outline part of a line from the text's own top left", () => {
    const transcript = transcribe([photoOf(['A1  Lot K77'], { warp: turn(180) })]);
    const [line, span] = [transcript.lines[1], { start: 4, end: 7 }];
    assert.deepEqual(rawSpanOf(line, span), { start: 8, end: 11 });
    const { corners } = placeOf(transcript, line, span);
    assert.deepEqual(corners.flat(), [0.824, 0.91, 0.786, 0.91, 0.786, 0.89, 0.824, 0.89]);
  });
});

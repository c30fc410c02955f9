import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import { photoOf } from '../../transcript/__tests__/print';
import { metadataOn } from './metadataOn';

const listed = (entries) => entries.map(({ label, value }) => `${label}: ${value}`).join('; ');
const read = (text, chosen = {}) => listed(metadataOn([photoOf(text.split('\n'))], chosen));

function reads(cases) {
  for (const [text, expected] of Object.entries(cases)) {
    it(`reads ${JSON.stringify(text)}`, () => assert.equal(read(text), expected));
  }
}
function ignores(...texts) {
  for (const text of texts)
    it(`ignores ${JSON.stringify(text)}`, () => assert.equal(read(text), ''));
}

describe('a CAS number', () => {
  reads({
    'CAS-No:7647-14-5\n[7647-14-5]': 'CAS number: 7647-14-5',
    'Contains: Boric acid (10043-35-3)': 'Ingredient CAS number: 10043-35-3',
    'CAS RN 7647-l4-S': 'CAS number: 7647-14-5',
    'CAS 1OO43.353': 'CAS number: 10043-35-3',
    'CAS No.  : 50-81-7  EC 200-066-2': 'CAS number: 50-81-7',
  });
  ignores('CAS 7647-14-6', 'CAS 7647-1', 'Code X7647-14-5', 'Index 1-50-81-7');

  it('is not the catalog number', () =>
    assert.equal(read('Cat. 50-81-7', { catalogNumber: '50-81-7' }), ''));

  it('passes with exactly one of the ten check digits', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 50, max: 9_999_999 }),
        fc.integer({ min: 10, max: 99 }),
        (a, b) => {
          assert.equal(
            [...'0123456789'].filter((check) => read(`CAS ${a}-${b}-${check}`)).length,
            1,
          );
        },
      ),
      { seed: 7647, numRuns: 20 },
    );
  });
});

describe('storage', () => {
  reads({
    'Store at 2-8°C. Do not freeze': 'Storage: 2-8°C, do not freeze',
    'Store at +2"C to +30c.': 'Storage: +2°C to +30°C',
    'Storage temp.:\n-20℃': 'Storage: -20°C',
    'Store below 25 °C': 'Storage: Below 25°C',
    'Bei +2 bis +8°C lagern': 'Storage: +2 bis +8°C',
    '2~8℃避光保存': 'Storage: 2~8°C, protect from light',
    'Store at:  8°C\n2°C': 'Storage: 2°C to 8°C',
    'Storage 15° . .. 30°C': 'Storage: 15° to 30°C',
    '-15°C\n-25°C': 'Storage: -25°C to -15°C',
    'Store at room temperature under argon': 'Storage: Room temperature, under inert gas',
  });
  ignores(
    'm.p. 167-172°C',
    'Store at:  8°C',
    'Store at +15°C to +2',
    'Do not store at -20°C',
    '15°C\n-25°C',
  );
});

describe('purity and concentration', () => {
  reads({
    'K ≤0.02%, ≥98%, pellets': 'Purity: ≥98%',
    'Water max. 6 %\nAssay  99,0-100,5 %': 'Purity: 99,0-100,5 %',
    'Glycine,99%': 'Purity: 99%',
    'Hydrochloric acid 37%': 'Concentration: 37%',
    '10,000 units\n20,000 U/ml': 'Concentration: 20,000 U/ml',
    '0.5 M EDTA pH 8.0': 'Concentration: 0.5 M',
    'DMEM (1X)\n[+] 4.5 g/L D-Glucose': 'Concentration: 1X',
  });
  ignores(
    'M = 58.44 g/mol',
    '0.79 g/mL',
    '100% latex free',
    'Discs, 25 mm',
    'pH of 5% solution',
    '12 N Main Street',
  );
});

describe('other dates', () => {
  reads({
    'Retest Date 04/2026  Exp. 05/2027': 'Retest date: 04/2026',
    'Mfg. Date  : SEP 2025\nUse before : SEP 2028': 'Manufacture date: SEP 2025',
    '生产日期:2024年3月15日': 'Manufacture date: 2024年3月15日',
    'Packing Date: 03/04/2021\nOpened 2022-01-09':
      'Packing date: 03/04/2021; Opened date: 2022-01-09',
  });
  ignores('Date opened', '© 2019', 'MFG 2024-02-30');

  it('takes the earlier of two dates marked only by symbols as the manufacture date', () => {
    assert.equal(
      read('2027-03\n2025-02', { expirationRaw: '2027-03' }),
      'Manufacture date: 2025-02',
    );
  });
});

describe('stamps and certifications', () => {
  reads({
    'Q.C.\nPASSED': 'QC: Passed',
    'Released by QA': 'QC: Released',
    检验不合格: 'QC: Rejected',
    'ACS,ISO,Reag. Ph.\nEur':
      'Specification: ACS; Specification: Ph. Eur.; Specification: Reag. ISO',
    'meets USP-NF, BP': 'Specification: USP; Specification: NF; Specification: BP',
    '1S0 9001:2015 & GMP certified': 'Certification: ISO 9001; Certification: GMP',
    'CE 0123  IVD\nFor in vitro diagnostic use': 'Certification: CE; Certification: IVD',
  });
  ignores(
    'Not QC approved',
    'Not for use in in vitro diagnostic procedures',
    'non-GMP',
    'Cyclic GMP',
  );
  ignores('BP102-500', 'FACS buffer', 'N° CE 200-578-6', 'ISO-OCTANE');
});

describe('batch codes', () => {
  reads({
    'PCode 1000705812  Source SLBT5647': 'PCode: 1000705812; Source batch: SLBT5647',
    'S/N: A-0042': 'Serial number: A-0042',
  });
  ignores('Source: Rabbit', 'Source: E. coli BL21');

  it('leave out a source batch that stands in for the lot', () => {
    assert.equal(read('Source SLBT5647', { lotNumber: 'SLBT5647' }), '');
  });

  it('include what barcodes add to the fields, and nothing that they repeat', () => {
    const photo = photoOf(['Lot SHBE1264']);
    const payloads = ['739513-1KG,SHBE1264', 'RGT7001', '(01)09506000134352(11)250115(21)77'];
    photo.barcodes = payloads.map((text) => ({
      text,
      format: 'QRCode',
      corners: photo.lines[0].corners,
    }));
    assert.equal(
      listed(metadataOn([photo], { lotNumber: 'SHBE1264', catalogNumber: '739513' })),
      'Manufacture date: 2025-01-15; Serial number: 77; Barcode: RGT7001; GTIN: 09506000134352',
    );
  });
});

it('names the pack that the quantity is one bottle of', () => {
  assert.equal(read('6 x 500 mL', { quantity: 500 }), 'Pack: 6 x 500 mL');
});

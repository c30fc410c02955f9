import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, describe, it } from 'node:test';

import { startRecognizer } from '../../recognition/recognizer';
import { metadataOn } from './metadataOn';

const SAMPLES = '../../../../dev/samples';

describe('metadata on photos', () => {
  const recognizer = startRecognizer();
  after(async () => (await recognizer).close());

  function finds(what, files, expected) {
    it(`finds ${what}, and nothing else`, async () => {
      const jpegs = await Promise.all(
        files.map((file) => readFile(new URL(`${file}.jpg`, import.meta.url))),
      );
      const photos = await (await recognizer).recognize(jpegs, new AbortController().signal);
      const found = metadataOn(photos).map(({ kind, label, value }) => [
        kind,
        label,
        value.replaceAll(' ', ''),
      ]);
      assert.deepEqual(found, expected);
    });
  }

  finds(
    'batch codes and a grade',
    [`${SAMPLES}/bromosuccinimide-flat`],
    [
      ['other', 'CAS number', '128-08-5'],
      ['other', 'Purity', '≥99.0%'],
      ['other', 'Storage', '2-8°C'],
      ['certification', 'Specification', 'ACS'],
      ['batch_code', 'PCode', '1000705812'],
      ['batch_code', 'Source batch', 'SLBT5647'],
      ['batch_code', 'Barcode', '739513-1KG,SHBE1264'],
    ],
  );

  finds(
    'a QC stamp and a manufacture date',
    [`${SAMPLES}/ascorbic-acid-curved`],
    [
      ['other', 'CAS number', '50-81-7'],
      ['other', 'Purity', '≥98.5%'],
      ['other', 'Manufacture date', 'SEP2025'],
      ['qc_stamp', 'QC', 'Passed'],
      ['certification', 'Certification', 'ISO9001'],
    ],
  );

  finds(
    'what three views of a vial show',
    [1, 2, 3].map((view) => `${SAMPLES}/dna-ligase-vial-${view}`),
    [
      ['other', 'Concentration', '20,000U/ml'],
      ['other', 'Storage', '-20°C'],
      ['other', 'Assay date', '4/23'],
    ],
  );

  finds(
    'a retest date',
    ['retest-date'],
    [
      ['other', 'CAS number', '7778-77-0'],
      ['other', 'Purity', '99.8%'],
      ['other', 'Retest date', '04/2026'],
      ['certification', 'Specification', 'ACS'],
      ['certification', 'Certification', 'ISO9001'],
      ['batch_code', 'Barcode', 'P856-500'],
    ],
  );
});

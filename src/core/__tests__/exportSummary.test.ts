import { sparePhotosOf, summarizeExport } from '../exportSummary';

const outline = (values) => ({
  id: 'settled',
  status: 'confirmed',
  catalogNumber: null,
  lotNumber: null,
  markerCount: 0,
  photoCount: 1,
  ...values,
});

const fragile = (code) => summarizeExport([outline({ lotNumber: code })]).fragileCodes;

test.each([
  ...['0000123456', '123456789012', '27810.290', '1.07243.0050', '1,250', '21E05', '70%', '(12)'],
  ...['75-09-2', '3-12', '3/12', '03/2026', '12:30', 'MAR1', 'SEPT-2', '15MAR26'],
  ...['=1+1', '+A123B', '-20', '@lab'],
])('a spreadsheet could change the code %s', (code) => {
  expect(fragile(code)).toEqual([code]);
});

test.each(['SLCD1234', 'S9888-500G', '2397728', '11965-092', '23I262512', 'MARK12', 'E1234'])(
  'a spreadsheet leaves the code %s alone',
  (code) => {
    expect(fragile(code)).toEqual([]);
  },
);

test('unconfirmed records, marked records and fragile codes are each counted', () => {
  const scans = [
    outline({ lotNumber: '007', catalogNumber: '3-12' }),
    outline({ markerCount: 2 }),
    outline({ status: 'extracted', markerCount: 1 }),
  ];

  expect(summarizeExport(scans)).toEqual({
    unconfirmed: 1,
    marked: 2,
    fragileCodes: ['007', '3-12'],
  });
});

test('only a confirmed record with no marker left can spare its photos', () => {
  const scans = [
    outline({ photoCount: 3 }),
    outline({ id: 'marked', markerCount: 1 }),
    outline({ id: 'unconfirmed', status: 'extracted' }),
    outline({ id: 'without photos', photoCount: 0 }),
  ];

  expect(sparePhotosOf(scans)).toEqual({ scanIds: ['settled'], photoCount: 3 });
});

import { withLaterReadings } from '../mergeReading';
import { worksheetOf } from '../worksheet';

export const replyWith = (overrides = {}) => ({
  reagentName: 'Sodium chloride',
  manufacturer: 'Sigma-Aldrich',
  catalogNumber: 'S9888',
  lotNumber: 'SLCD1234',
  expirationRaw: '2026-03',
  quantity: 500,
  unit: 'g',
  metadata: [],
  rawText: 'Sigma-Aldrich\nSodium chloride\nS9888  500 g\nLot:SLCD1234\nEXP 2026-03',
  uncertain: [],
  modelVersion: 'v1',
  ...overrides,
});

const blankSheet = worksheetOf({
  reagentName: null,
  manufacturer: null,
  catalogNumber: null,
  lotNumber: null,
  expirationDate: null,
  expirationRaw: null,
  quantity: null,
  unit: null,
  rawText: '',
  metadata: [],
  review: {},
});

export const reread = (sheet, overrides) =>
  withLaterReadings(sheet, [{ id: `${sheet.readingId}+`, reply: replyWith(overrides) }]);

export const sheetRead = (overrides) => reread(blankSheet, overrides);

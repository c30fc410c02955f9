import type { LabelReading } from '@/core/contract';
import { ExtractionError } from '@/core/extractionFailure';
import { checkedReading, type LabelExtractor } from '@/services/extraction/labelExtractor';

export const FIXTURE_READING: LabelReading = {
  reagentName: 'Sodium chloride',
  manufacturer: 'Sigma-Aldrich',
  catalogNumber: 'S9888',
  lotNumber: 'SLCD1234',
  expirationRaw: '2026-03',
  quantity: 500,
  unit: 'g',
  metadata: [{ kind: 'qc_stamp', label: 'QC', value: 'Passed' }],
  rawText: 'SIGMA-ALDRICH\nSodium chloride\nS9888  500 g\nLot SLCD1234\nExp 2026-03\nQC Passed',
  uncertain: ['lotNumber'],
  modelVersion: 'v1',
};

const PAST_THE_TIME_LIMIT_MS = 65_000;

const ANSWERS = {
  fixture: async () => FIXTURE_READING,
  // Deaf to cancelling, as a careless extractor would be.
  slow: () =>
    new Promise((resolve) => setTimeout(resolve, PAST_THE_TIME_LIMIT_MS, FIXTURE_READING)),
  busy: () => Promise.reject(new ExtractionError('busy')),
  garbage: async () => checkedReading('<html>Sign in to the guest network</html>'),
  networkError: () => Promise.reject(new TypeError('Network request failed')),
} satisfies Record<string, LabelExtractor['extract']>;

export type StandInAnswer = keyof typeof ANSWERS;

/** An extractor for tests, which gives every request the same answer. */
export function standInExtractor(answer: StandInAnswer): LabelExtractor {
  return { extract: ANSWERS[answer] };
}

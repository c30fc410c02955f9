import type { FailureWording } from '@/core/extractionFailure';

export const failureWording: FailureWording = {
  timedOut: 'Extraction timed out',
  busy: 'Service busy, try again shortly',
  unreadable: 'Could not read label',
};

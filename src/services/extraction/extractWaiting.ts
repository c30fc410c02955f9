import type { ExtractionFailure } from '@/core/extractionFailure';
import { listWaitingIds } from '@/repositories/unreadScans';

import type { AppServices } from '../appServices';
import type { ExtractionOutcome } from './extractScan';

// Any other failure would meet the next draft too, and turn the whole queue into failed scans.
const FAULTS_OF_ONE_SCAN: ExtractionFailure[] = [
  'unreadable',
  'photoDamaged',
  'photoMissing',
  'photoTooLarge',
];

export interface BatchProgress {
  /** The one being read. */
  scanId: string;
  done: number;
  total: number;
}

interface Batch {
  extract(scanId: string): Promise<ExtractionOutcome>;
  mayGoOn(): boolean;
  onProgress(progress: BatchProgress): void;
}

/** Extracts the waiting drafts one at a time, oldest first. */
export async function extractWaiting({ db }: AppServices, batch: Batch): Promise<void> {
  const ids = await db.read(listWaitingIds);
  for (const [done, scanId] of ids.entries()) {
    // The user may have retried, typed or deleted it since the batch began.
    const stillWaiting = (await db.read(listWaitingIds)).includes(scanId);
    if (!batch.mayGoOn()) return;
    if (!stillWaiting) continue;

    batch.onProgress({ scanId, done, total: ids.length });
    const outcome = await batch.extract(scanId);
    if (typeof outcome === 'object' && !FAULTS_OF_ONE_SCAN.includes(outcome.failure)) return;
  }
}

import type { LabelReading } from '@/core/contract';
import { ExtractionError } from '@/core/extractionFailure';
import { photoShortfall } from '@/core/photoRules';
import type { ScanRecord } from '@/core/scan';

import type { FileStore } from '../device/deviceServices';
import { checkedReading, type LabelExtractor } from './labelExtractor';

const TIME_LIMIT_MS = 60_000;

async function loadPhotos(files: FileStore, { mode, images }: ScanRecord): Promise<string[]> {
  if (photoShortfall(mode, images.length) !== 0) throw new ExtractionError('wrongPhotoCount');
  try {
    return await Promise.all(images.map(({ localUri }) => files.readBase64(localUri)));
  } catch {
    throw new ExtractionError('photoMissing');
  }
}

/**
 * Sends the scan's photos. The time limit, cancelling and the check of the reply are kept here,
 * so that they hold whatever the extractor does.
 */
export async function requestReading(
  { files, extractor }: { files: FileStore; extractor: LabelExtractor },
  record: ScanRecord,
  cancelled: AbortSignal,
): Promise<LabelReading> {
  const photos = await loadPhotos(files, record);
  const request = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const reply = new Promise((resolve, reject) => {
    function giveUp() {
      reject(new ExtractionError(cancelled.aborted ? 'interrupted' : 'timedOut'));
      request.abort();
    }
    if (cancelled.aborted) return giveUp();
    cancelled.addEventListener('abort', giveUp);
    timer = setTimeout(giveUp, TIME_LIMIT_MS);
    extractor.extract(photos, record.mode, request.signal).then(resolve, reject);
  });

  try {
    return checkedReading(await reply);
  } catch (error) {
    throw error instanceof ExtractionError ? error : new ExtractionError('unreachable');
  } finally {
    clearTimeout(timer);
  }
}

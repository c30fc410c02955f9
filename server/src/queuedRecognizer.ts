import pLimit from 'p-limit';

import type { TextRecognizer } from './recognition/types';

/** One scan can use every worker; a second keeps them busy while the first is being decoded. */
const SCANS_AT_ONCE = 2;

/** Scans wait their turn as JPEGs, which are a twentieth of the size of their pixels. */
export function queued(recognizer: TextRecognizer): TextRecognizer {
  const inTurn = pLimit(SCANS_AT_ONCE);
  return {
    recognize: (photos, signal) =>
      inTurn(() => {
        signal.throwIfAborted();
        return recognizer.recognize(photos, signal);
      }),
    close: () => recognizer.close(),
  };
}

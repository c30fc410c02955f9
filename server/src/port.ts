import type { LabelReading, RefusalCode } from '@/core/contract';
import type { ScanMode } from '@/core/photoRules';

/** All that the HTTP layer knows of reading. It rejects with a `Refusal` when it cannot read. */
export interface LabelReader {
  read(photos: Uint8Array[], mode: ScanMode, signal: AbortSignal): Promise<LabelReading>;
}

/** An expected failure. Its message reaches the client and the log, so it holds no content. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}

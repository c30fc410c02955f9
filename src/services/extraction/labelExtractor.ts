import { labelReadingSchema, type LabelReading } from '@/core/contract';
import { ExtractionError } from '@/core/extractionFailure';
import type { ScanMode } from '@/core/photoRules';

export interface LabelExtractor {
  /**
   * `images` are base64 JPEGs. Rejects with an `ExtractionError` when the service turns the
   * request down; any other rejection counts as a network error.
   */
  extract(images: string[], mode: ScanMode, signal?: AbortSignal): Promise<LabelReading>;
}

export function checkedReading(reply: unknown): LabelReading {
  const { data } = labelReadingSchema.safeParse(reply);
  if (!data) throw new ExtractionError('unreadable');
  return data;
}

import type { LabelReading } from '@/core/contract';
import type { ScanMode } from '@/core/photoRules';

export interface LabelExtractor {
  /** `images` are base64 JPEGs. */
  extract(images: string[], mode: ScanMode, signal?: AbortSignal): Promise<LabelReading>;
}

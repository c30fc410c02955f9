import type { LabelReading, Place } from '@/core/contract';
import type { ScanImage } from '@/core/scan';

export function linesOn({ order }: ScanImage, reply?: LabelReading): Place[] {
  return (reply?.lines ?? []).map(({ place }) => place).filter(({ image }) => image === order);
}

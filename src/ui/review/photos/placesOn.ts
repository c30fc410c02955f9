import type { LabelReading, Place } from '@/core/contract';
import type { ScanImage } from '@/core/scan';

export function linesOn({ order }: ScanImage, reply?: LabelReading): Place[] {
  return (reply?.lines ?? []).map(({ place }) => place).filter(({ image }) => image === order);
}

export function valuesOn({ order }: ScanImage, reply?: LabelReading): Place[] {
  return Object.values(reply?.evidence ?? {}).flatMap(({ place }) =>
    place?.image === order ? [place] : [],
  );
}

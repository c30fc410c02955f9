import type { Place } from '@/core/contract';

import type { PhotoText } from '../recognition/types';
import { placeOn } from '../transcript/places';
import type { Claim } from './claim';
import { readPayload } from './payload';

export interface BarcodeClaim extends Claim {
  place: Place;
}

/** What the barcodes on the photos say, each thing once however many views show it. */
export function barcodeClaims(photos: PhotoText[]): BarcodeClaim[] {
  const claims = photos.flatMap((photo, image) =>
    photo.barcodes.flatMap((barcode) =>
      readPayload(barcode).map((said) => ({
        ...said,
        place: placeOn(photo, image, barcode.corners),
      })),
    ),
  );
  return [...new Map(claims.map((said) => [`${said.kind} ${said.value}`, said])).values()];
}

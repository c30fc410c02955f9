import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import type { Place } from '@/core/contract';
import { placeFrame, type Size } from '@/core/photoFrame';
import type { ScanImage } from '@/core/scan';
import { corner, TOUCH_SIZE } from '@/ui/theme';

import { PhotoWindow } from './PhotoWindow';

const MARGIN = 0.1;
const INSET_HEIGHTS = { full: 36, least: 22 };
const STRIP_HEIGHT = 72;

export interface Evidence {
  image: ScanImage;
  place: Place;
}

function aspectOf({ place, image }: Evidence): number {
  const { width, height } = placeFrame(place, image, MARGIN);
  return width / height;
}

/** The size of a crop beside a box's text, or undefined where it would be too small to read. */
export function insetCropSize(evidence: Evidence, room: number): Size | undefined {
  const aspect = aspectOf(evidence);
  const width = Math.min(room, Math.max(TOUCH_SIZE, aspect * INSET_HEIGHTS.full));
  const legible = width >= Math.max(TOUCH_SIZE, aspect * INSET_HEIGHTS.least);
  return legible ? { width, height: INSET_HEIGHTS.full } : undefined;
}

/** The size of a crop above a box, where its print comes out about as wide as the box's text. */
export function plainCropSize(evidence: Evidence, room: number, textWidth: number): Size {
  const aspect = aspectOf(evidence);
  const { height } = stripCropSize(evidence, Math.min(room, textWidth));
  return { width: Math.min(room, Math.max(TOUCH_SIZE, aspect * height)), height };
}

/** The size of a crop across the top of a field, which also shows what is printed around it. */
export function stripCropSize(evidence: Evidence, width: number): Size {
  const height = Math.max(INSET_HEIGHTS.full, Math.min(STRIP_HEIGHT, width / aspectOf(evidence)));
  return { width, height };
}

interface Props extends Evidence {
  label: string;
  box: Size;
  onPress(): void;
  style?: ViewStyle;
}

export function EvidenceCrop({ image, place, label, box, onPress, style }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={(TOUCH_SIZE - INSET_HEIGHTS.full) / 2}
      onPress={onPress}
      style={({ pressed }) => [styles.crop, pressed && styles.pressed, style]}
    >
      <PhotoWindow image={image} frame={placeFrame(place, image, MARGIN)} box={box} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  crop: { borderRadius: corner.inner, overflow: 'hidden' },
  pressed: { opacity: 0.7 },
});

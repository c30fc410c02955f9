import { StyleSheet, View } from 'react-native';

import type { Place } from '@/core/contract';
import { fitScale, offsetIn, placeFrame, type Frame, type Size } from '@/core/photoFrame';
import type { ScanImage } from '@/core/scan';
import { usePhotoUri } from '@/hooks/photoUri';
import { photoText } from '@/i18n/photos';
import { Photo } from '@/ui/components/Photo';
import { overPhoto } from '@/ui/theme';

const OUTLINE_MARGIN = 0.12;

interface Props {
  image: ScanImage;
  frame: Frame;
  box: Size;
  outline?: Place;
  outlineWidth?: number;
}

/** One frame of a photo, turned level and fitted into a box. */
export function PhotoWindow({ image, frame, box, outline, outlineWidth = 2 }: Props) {
  const scale = fitScale(frame, box);
  if (usePhotoUri(image.localUri) === null) return <Photo name={image.localUri} style={box} />;

  function positioned({ centre, angle }: Omit<Frame, keyof Size>, size: Size, zoom: number) {
    const [x, y] = offsetIn(frame, centre);
    return {
      position: 'absolute',
      left: (box.width - size.width) / 2 + x * scale,
      top: (box.height - size.height) / 2 + y * scale,
      width: size.width,
      height: size.height,
      transform: [{ rotate: `${angle - frame.angle}rad` }, { scale: zoom }],
    } as const;
  }

  function outlined(place: Place) {
    const around = placeFrame(place, image, OUTLINE_MARGIN);
    const grown = (side: number) => side * scale + 2 * outlineWidth;
    return {
      ...positioned(around, { width: grown(around.width), height: grown(around.height) }, 1),
      borderColor: overPhoto.outline,
      borderWidth: outlineWidth,
      borderRadius: 2 * outlineWidth,
    };
  }

  return (
    <View style={[styles.window, box]}>
      {/* At its own size and scaled by transform, so that all windows share one decoded photo. */}
      <Photo
        name={image.localUri}
        style={positioned({ centre: [image.width / 2, image.height / 2], angle: 0 }, image, scale)}
      />
      {outline?.image === image.order && (
        <View role="img" aria-label={photoText.outline} style={outlined(outline)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden', pointerEvents: 'none' } });

import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import type { LabelReading, Place } from '@/core/contract';
import { labelFrame } from '@/core/photoFrame';
import type { ScanImage } from '@/core/scan';
import { photoText } from '@/i18n/photos';
import { Icon } from '@/ui/components/Icon';
import { corner, overPhoto, space, useColors } from '@/ui/theme';

import { useMeasuredSize } from '../useMeasuredSize';
import { linesOn, valuesOn } from './placesOn';
import { PhotoWindow } from './PhotoWindow';

interface Props {
  images: ScanImage[];
  reply?: LabelReading;
  outline?: Place;
  onOpen(index: number): void;
  style: ViewStyle;
}

/** The photos, one to a page, each closed in on its print. It turns to the outlined place. */
export function Gallery({ images, reply, outline, onOpen, style }: Props) {
  const colors = useColors();
  const pager = useRef<ScrollView>(null);
  const [box, measure] = useMeasuredSize();
  const outlinedOffset = outline && box && outline.image * box.width;

  useEffect(() => {
    if (outlinedOffset !== undefined) pager.current?.scrollTo({ x: outlinedOffset });
  }, [outlinedOffset, outline]);

  return (
    <View
      onLayout={measure}
      style={[styles.gallery, { backgroundColor: colors.surfaceVariant }, style]}
    >
      <ScrollView ref={pager} horizontal pagingEnabled showsHorizontalScrollIndicator={false}>
        {box &&
          images.map((image, index) => (
            <Pressable
              key={image.id}
              role="button"
              aria-label={photoText.enlarge(index + 1)}
              onPress={() => onOpen(index)}
              style={({ pressed }) => pressed && styles.pressed}
            >
              <PhotoWindow
                image={image}
                frame={labelFrame(linesOn(image, reply), valuesOn(image, reply), image, box)}
                box={box}
                outline={outline}
              />
              <View style={styles.tag}>
                {images.length > 1 && (
                  <Text variant="labelMedium" style={styles.tagText}>
                    {photoText.numbered(index + 1, images.length)}
                  </Text>
                )}
                <Icon name="magnify-plus-outline" color={overPhoto.text} />
              </View>
            </Pressable>
          ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { borderRadius: corner.card, overflow: 'hidden' },
  pressed: { opacity: 0.85 },
  tag: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: corner.pill,
    backgroundColor: overPhoto.scrim,
  },
  tagText: { color: overPhoto.text, paddingHorizontal: 6 },
});

import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LabelReading, Place } from '@/core/contract';
import type { ScanImage } from '@/core/scan';
import { commonText } from '@/i18n/common';
import { photoText } from '@/i18n/photos';
import { IconAction } from '@/ui/components/IconAction';
import { overPhoto, space } from '@/ui/theme';

import { useMeasuredSize } from '../useMeasuredSize';
import { linesOn } from './placesOn';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface ViewerTarget {
  index: number;
  place?: Place;
}

interface Props {
  images: ScanImage[];
  reply?: LabelReading;
  target: ViewerTarget;
  onClose(): void;
}

export function PhotoViewer({ images, reply, target, onClose }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const [index, setIndex] = useState(target.index);
  const [stage, measure] = useMeasuredSize();
  const image = images[index];
  const title = photoText.numbered(index + 1, images.length);
  const step = (by: number) => setIndex((index + by + images.length) % images.length);

  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <StatusBar style="light" />
        <View style={[styles.bar, { marginTop: top, marginLeft: left, marginRight: right }]}>
          <IconAction onPhoto icon="close" label={commonText.close} onPress={onClose} />
          <Text variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          {images.length > 1 && (
            <>
              <IconAction
                onPhoto
                icon="chevron-left"
                label={photoText.previous}
                onPress={() => step(-1)}
              />
              <IconAction
                onPhoto
                icon="chevron-right"
                label={photoText.next}
                onPress={() => step(1)}
              />
            </>
          )}
        </View>
        <View onLayout={measure} style={styles.stage}>
          {stage && image && (
            <ZoomablePhoto
              key={image.id}
              image={image}
              lines={linesOn(image, reply)}
              place={target.place}
              stage={stage}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: overPhoto.page },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs },
  title: { flex: 1, color: overPhoto.text },
  stage: { flex: 1, overflow: 'hidden' },
});

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { corner, overPhoto, READABLE_WIDTH, space } from '@/ui/theme';

// The sensor's shape. iOS crops the photo to its preview, so a taller one would cost the label pixels.
const TALLEST = 4 / 3;

const BRACKETS = [
  { top: space.lg, left: space.lg },
  { top: space.lg, right: space.lg },
  { bottom: space.lg, right: space.lg },
  { bottom: space.lg, left: space.lg },
];

/** The live picture within four corner brackets. Children lie over its lower edge. */
export function Viewfinder({ picture, children }: { picture: ReactNode; children: ReactNode }) {
  const width = Math.min(useWindowDimensions().width, READABLE_WIDTH);
  return (
    <View style={styles.room}>
      <View style={[styles.frame, { width, maxHeight: width * TALLEST }]}>
        {picture}
        {BRACKETS.map((place, turns) => (
          <View
            key={turns}
            style={[styles.bracket, place, { transform: [{ rotate: `${turns * 90}deg` }] }]}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.lg,
    overflow: 'hidden',
  },
  bracket: {
    position: 'absolute',
    width: space.xxl,
    height: space.xxl,
    borderColor: overPhoto.text,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: corner.control,
  },
});

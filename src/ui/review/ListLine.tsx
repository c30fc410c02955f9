import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from '@/ui/components/Icon';
import { space, TOUCH_SIZE, useColors } from '@/ui/theme';

/** A ruled row of a card. With `onPress` it opens something, and shows a chevron. */
export function ListLine({ onPress, children }: { onPress?(): void; children: ReactNode }) {
  const colors = useColors();
  const line = (
    <View style={[styles.line, { borderColor: colors.outlineVariant }]}>
      <View style={styles.content}>{children}</View>
      {onPress && <Icon name="chevron-right" color={colors.onSurfaceVariant} />}
    </View>
  );
  if (!onPress) return line;
  return (
    <TouchableRipple role="button" onPress={onPress}>
      {line}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.sm,
    borderTopWidth: 1,
  },
  content: { flex: 1, gap: 2 },
});

// The last row's own padding stands in for part of the card's.
export const listStyles = StyleSheet.create({ inCard: { marginBottom: -space.md } });

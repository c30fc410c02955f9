import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, space, TOUCH_SIZE, useColors } from '@/ui/theme';

import { ActionButton, type Action } from './ActionButton';
import { Eyebrow } from './Typography';

interface Props {
  title?: string;
  /** A link at the right of the title. */
  action?: Action;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, action, style, children }: Props) {
  const colors = useColors();
  const surface = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <View style={[styles.card, surface, style]}>
      {!!title && (
        <View style={styles.header}>
          <Eyebrow role="heading" aria-level={2} style={styles.title}>
            {title}
          </Eyebrow>
          {action && <ActionButton kind="link" {...action} />}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: corner.card, borderWidth: 1 },
  // The row is as tall as its link's touch target, which the card's own padding absorbs.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    marginTop: -space.lg,
    marginBottom: -space.md,
    marginRight: -space.sm,
  },
  title: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { space, TOUCH_SIZE, useColors } from '@/ui/theme';

import { Icon, type IconName } from './Icon';

interface Props {
  children: ReactNode;
  onPress(): void;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  spokenLabel?: string;
}

/** A one-tap choice. Paper's Chip is too small for a gloved thumb and cuts long text. */
export function Pill({ children, onPress, icon, role = 'button', checked, spokenLabel }: Props) {
  const colors = useColors();
  const ink = checked ? colors.onPrimary : colors.onSurface;
  const surface = checked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <TouchableRipple
      role={role}
      aria-checked={checked}
      aria-label={spokenLabel}
      onPress={() => onPress()}
      borderless
      style={[styles.pill, surface]}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} color={ink} size={18} />}
        <Text variant="bodyMedium" style={[styles.text, { color: ink }]}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

export function PillRow(props: ViewProps) {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  text: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, Text, TouchableRipple } from 'react-native-paper';

import { corner, space, TOUCH_SIZE, useColors } from '@/ui/theme';

import { Icon, type IconName } from './Icon';

export interface Action {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'secondary' | 'danger' | 'link' | 'dangerLink';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** For a label such as "Add" that needs its context spoken. */
  spokenLabel?: string;
}

interface Props extends Action {
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple, since Paper's Button cuts its label to one line at large text sizes. */
export function ActionButton({ kind = 'primary', style, ...action }: Props) {
  const colors = useColors();
  const { fill, ink } = {
    primary: { fill: colors.primary, ink: colors.onPrimary },
    secondary: { fill: colors.surfaceVariant, ink: colors.onSurface },
    danger: { fill: colors.error, ink: colors.onError },
    link: { fill: undefined, ink: colors.primary },
    dangerLink: { fill: undefined, ink: colors.error },
  }[kind];
  const borderColor = kind === 'secondary' ? colors.outlineVariant : 'transparent';

  return (
    <TouchableRipple
      role="button"
      aria-label={action.spokenLabel ?? action.label}
      aria-busy={action.busy}
      disabled={action.disabled || action.busy}
      onPress={() => action.onPress()}
      borderless
      style={[
        styles.button,
        { backgroundColor: fill, borderColor, paddingHorizontal: fill ? space.lg : space.sm },
        action.disabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {action.busy && <ActivityIndicator size={18} color={ink} aria-hidden />}
        {!action.busy && action.icon && <Icon name={action.icon} color={ink} />}
        <Text variant="labelLarge" style={[styles.label, { color: ink }]}>
          {action.label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  disabled: { opacity: 0.45 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});

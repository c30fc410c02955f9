import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { corner, space, TOUCH_SIZE, useColors } from '@/ui/theme';

import { Icon } from './Icon';
import { MutedText } from './Typography';

interface Option {
  label: string;
  /** A line under the label that says what the option does. */
  hint?: string;
  disabled?: boolean;
}

interface RowProps extends Option {
  role: 'radio' | 'switch';
  checked: boolean;
  onPress(): void;
  children: ReactNode;
}

/** The whole row is the control; the radio or switch at its end only pictures the state. */
function OptionRow({ role, label, hint, checked, disabled, onPress, children }: RowProps) {
  // The hint stays readable, since it says how to enable the option.
  const dimmed = disabled && styles.disabled;
  return (
    <TouchableRipple
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      borderless
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={styles.words}>
          <Text variant="bodyLarge" style={dimmed}>
            {label}
          </Text>
          {!!hint && <MutedText variant="bodySmall">{hint}</MutedText>}
        </View>
        <View style={dimmed}>{children}</View>
      </View>
    </TouchableRipple>
  );
}

interface SwitchProps extends Option {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...option }: SwitchProps) {
  const colors = useColors();
  const track = { backgroundColor: value ? colors.primary : colors.outline };
  return (
    <OptionRow {...option} role="switch" checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, track, value && styles.trackOn]}>
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </OptionRow>
  );
}

interface RadioProps<Value extends string> {
  /** Spoken only: the visible title is the card's. */
  label: string;
  options: (Option & { value: Value })[];
  value: Value;
  onChange(value: Value): void;
}

export function RadioList<Value extends string>(props: RadioProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.list}>
      {props.options.map(({ value, ...option }) => {
        const checked = value === props.value;
        const choose = () => props.onChange(value);
        return (
          <OptionRow key={value} {...option} role="radio" checked={checked} onPress={choose}>
            <Icon
              name={checked ? 'radiobox-marked' : 'radiobox-blank'}
              color={checked ? colors.primary : colors.outline}
              size={24}
            />
          </OptionRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  // The touch target reaches into a card's padding and gaps, so the words stay on its left edge.
  row: { marginHorizontal: -space.sm, marginVertical: -space.md / 2, borderRadius: corner.inner },
  disabled: { opacity: 0.45 },
  content: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
  },
  words: { flex: 1 },
  track: { width: 46, padding: 3, borderRadius: corner.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: corner.pill },
});

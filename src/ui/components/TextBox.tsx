import type { Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { corner, TOUCH_SIZE, typeface, useColors } from '@/ui/theme';

interface Props extends Omit<TextInputProps, 'label' | 'ref'> {
  /** Spoken only: the visible label sits above the box. */
  label: string;
  /** For lot and catalog numbers, where each character matters. */
  code?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** Autocorrect is off everywhere: it rewrites chemical names as readily as codes. */
export function TextBox({ label, code, style, contentStyle, ...props }: Props) {
  const colors = useColors();
  return (
    <TextInput
      mode="outlined"
      dense
      accessibilityLabel={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      outlineStyle={styles.outline}
      style={[{ backgroundColor: colors.surface }, style]}
      contentStyle={[styles.content, code && styles.code, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: corner.control },
  content: { minHeight: TOUCH_SIZE, minWidth: 0 },
  code: { fontFamily: typeface.mono },
});

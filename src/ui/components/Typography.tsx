import { Text as NativeText, StyleSheet } from 'react-native';
import { Text, type TextProps } from 'react-native-paper';

import { typeface, useColors } from '@/ui/theme';

type Props = TextProps<never>;

export function MutedText({ variant = 'bodyMedium', style, ...props }: Props) {
  const colors = useColors();
  return <Text {...props} variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} />;
}

/** The small uppercase label over a field or a section. */
export function Eyebrow({ style, ...props }: Props) {
  return <MutedText {...props} variant="labelSmall" style={[styles.eyebrow, style]} />;
}

/** A lot or catalog number within other text, whose size and colour it takes. */
export function Code({ children }: { children: string }) {
  return <NativeText style={styles.code}>{children}</NativeText>;
}

/** What is wrong with the box above it. */
export function ProblemText({ children }: { children: string }) {
  const colors = useColors();
  return (
    <Text role="alert" variant="bodyMedium" style={{ color: colors.error }}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  eyebrow: { textTransform: 'uppercase' },
  code: { fontFamily: typeface.mono },
});

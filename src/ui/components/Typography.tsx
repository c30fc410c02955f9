import { StyleSheet } from 'react-native';
import { Text, type TextProps } from 'react-native-paper';

import { useColors } from '@/ui/theme';

type Props = TextProps<never>;

export function MutedText({ variant = 'bodyMedium', style, ...props }: Props) {
  const colors = useColors();
  return <Text {...props} variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} />;
}

/** The small uppercase label over a field or a section. */
export function Eyebrow({ style, ...props }: Props) {
  return <MutedText {...props} variant="labelSmall" style={[styles.eyebrow, style]} />;
}

const styles = StyleSheet.create({ eyebrow: { textTransform: 'uppercase' } });

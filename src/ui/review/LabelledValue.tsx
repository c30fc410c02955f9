import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { fieldText } from '@/i18n/review';
import { Badge } from '@/ui/components/Badge';
import { MutedText } from '@/ui/components/Typography';
import { space } from '@/ui/theme';

interface Props {
  label: string;
  marked?: boolean;
  children: ReactNode;
}

export function LabelledValue({ label, marked, children }: Props) {
  return (
    <View style={styles.pair}>
      <MutedText style={styles.label}>{label}</MutedText>
      {marked && <Badge label={fieldText.check} tone="warning" />}
      <Text variant="bodyMedium" style={styles.value}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  label: { maxWidth: '100%' },
  value: { maxWidth: '100%', marginLeft: 'auto' },
});

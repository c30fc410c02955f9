import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { corner, space, useTone, type Tone } from '@/ui/theme';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const { ink, fill } = useTone(tone);
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Text variant="labelMedium" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: corner.pill, paddingHorizontal: space.sm, paddingVertical: 3 },
});

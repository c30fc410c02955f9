import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { settingsText } from '@/i18n/settings';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { MutedText } from '@/ui/components/Typography';
import { space, useColors } from '@/ui/theme';

const { privacy } = settingsText;

const POINTS = [
  { icon: 'cellphone-lock', ...privacy.device },
  { icon: 'lock-outline', ...privacy.relay },
  { icon: 'eye-outline', ...privacy.provider },
] as const;

export function PrivacyNote() {
  const colors = useColors();
  return (
    <Card title={privacy.title}>
      {POINTS.map(({ icon, title, body }) => (
        <View key={icon} style={styles.point}>
          <Icon name={icon} color={colors.primary} />
          <View style={styles.words}>
            <Text variant="titleSmall">{title}</Text>
            <MutedText>{body}</MutedText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});

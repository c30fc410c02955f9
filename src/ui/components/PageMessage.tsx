import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';

import { storageFaultOf } from '@/core/storageFault';
import { commonText, storageFaultText } from '@/i18n/common';
import { corner, space, useTone, type Tone } from '@/ui/theme';

import { ActionButton, type Action } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { MutedText } from './Typography';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  action?: Action;
}

/** Fills a page that has nothing to list, and says what to do next. */
export function PageMessage({ icon, tone = 'accent', title, body, action }: Props) {
  const { ink, fill } = useTone(tone);
  return (
    <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
      <View style={[styles.disc, { backgroundColor: fill }]}>
        <Icon name={icon} color={ink} size={36} />
      </View>
      <Text role="heading" aria-level={2} variant="titleLarge" style={styles.words}>
        {title}
      </Text>
      <MutedText style={styles.words}>{body}</MutedText>
      {action && <ActionButton kind="secondary" {...action} style={styles.action} />}
    </ScrollView>
  );
}

export function LoadFailure(props: { title: string; error: Error; onRetry(): void }) {
  return (
    <PageMessage
      icon="alert-circle-outline"
      tone="danger"
      title={props.title}
      body={storageFaultText[storageFaultOf(props.error)]}
      action={{ label: commonText.retry, onPress: props.onRetry }}
    />
  );
}

export function PageSpinner() {
  return (
    <View style={styles.centre}>
      <ActivityIndicator size="large" aria-label={commonText.loading} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: { padding: space.lg, marginBottom: space.sm, borderRadius: corner.pill },
  words: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: space.md },
});

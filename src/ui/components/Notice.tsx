import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { storageFaultOf } from '@/core/storageFault';
import { storageFaultText } from '@/i18n/common';
import { corner, space, useColors, useTone, type Tone } from '@/ui/theme';

import { ActionButton, type Action } from './ActionButton';
import { Icon, type IconName } from './Icon';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  body?: string;
  action?: Action;
}

/** A banner within a page. */
export function Notice({ tone, icon, title, body, action }: Props) {
  const colors = useColors();
  const { ink, fill } = useTone(tone);
  const titleInk = tone === 'neutral' ? colors.onSurface : ink;

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: fill, borderColor: colors.outlineVariant }]}
    >
      <View style={styles.message}>
        <Icon name={icon} color={titleInk} />
        <View style={styles.words}>
          <Text variant="titleSmall" style={{ color: titleInk }}>
            {title}
          </Text>
          {!!body && (
            <Text variant="bodyMedium" style={{ color: ink }}>
              {body}
            </Text>
          )}
        </View>
      </View>
      {action && <ActionButton kind="link" {...action} />}
    </View>
  );
}

/** Says why a write failed; shows nothing while there is no error. */
export function StorageFaultNotice({ title, error }: { title: string; error: Error | null }) {
  if (!error) return null;
  const body = storageFaultText[storageFaultOf(error)];
  return <Notice tone="danger" icon="alert-circle-outline" title={title} body={body} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: space.xs,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  message: { flexGrow: 1, flexBasis: 170, flexDirection: 'row', gap: space.md, padding: space.md },
  words: { flex: 1, gap: 2 },
});

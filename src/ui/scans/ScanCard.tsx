import { router } from 'expo-router';
import { memo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { awaitsExtraction } from '@/core/status';
import { setTicked } from '@/hooks/selection';
import { corner, space, useColors } from '@/ui/theme';

import { ScanSummary } from './ScanSummary';
import { Thumbnail } from './Thumbnail';
import { UnreadAction } from './UnreadAction';

interface Props extends ComponentProps<typeof ScanSummary> {
  /** Undefined outside selection mode. */
  ticked: boolean | undefined;
}

export const ScanCard = memo(function ScanCard({ ticked, ...summary }: Props) {
  const colors = useColors();
  const { scan } = summary;
  const selecting = ticked !== undefined;
  const toggle = () => setTicked([scan.id], !ticked);
  const borderColor = ticked ? colors.primary : colors.outlineVariant;

  return (
    <View role="listitem" style={[styles.card, { backgroundColor: colors.surface, borderColor }]}>
      <TouchableRipple
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={ticked}
        onPress={selecting ? toggle : () => router.navigate(`/scan/${scan.id}`)}
        onLongPress={toggle}
        style={styles.target}
      >
        <View style={styles.content}>
          <Thumbnail name={scan.thumbnailUri} ticked={ticked} />
          <ScanSummary {...summary} />
        </View>
      </TouchableRipple>
      {!selecting && awaitsExtraction(scan.status) && (
        <UnreadAction scan={scan} style={styles.action} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.md, borderRadius: corner.card, borderWidth: 1, overflow: 'hidden' },
  target: { borderRadius: corner.card, outlineOffset: -2 },
  content: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  // Level with the status badge, which is the only one that an unread scan has.
  action: { position: 'absolute', right: space.xs, bottom: 0 },
});

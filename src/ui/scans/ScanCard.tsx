import { router } from 'expo-router';
import { memo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { awaitsExtraction } from '@/core/status';
import { setTicked } from '@/hooks/selection';
import { Icon } from '@/ui/components/Icon';
import { Photo } from '@/ui/components/Photo';
import { corner, space, useColors } from '@/ui/theme';

import { ScanSummary } from './ScanSummary';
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
          {scan.thumbnailUri ? (
            <Photo name={scan.thumbnailUri} style={styles.thumbnail} />
          ) : (
            <View style={[styles.thumbnail, { backgroundColor: colors.surfaceVariant }]}>
              <Icon name="flask-outline" color={colors.onSurfaceVariant} size={28} />
            </View>
          )}
          <ScanSummary {...summary} />
          {selecting && (
            <Icon
              name={ticked ? 'check-circle' : 'checkbox-blank-circle-outline'}
              color={ticked ? colors.primary : colors.outline}
              size={24}
            />
          )}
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
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  // Level with the status badge, which is the only one that an unread scan has.
  action: { position: 'absolute', right: space.xs, bottom: 0 },
});

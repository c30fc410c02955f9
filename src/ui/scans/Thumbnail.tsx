import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/components/Icon';
import { Photo } from '@/ui/components/Photo';
import { corner, useColors } from '@/ui/theme';

interface Props {
  /** Null for a scan without photos. */
  name: string | null;
  ticked: boolean | undefined;
}

/** The tick sits on its corner, so that entering selection moves no text. */
export function Thumbnail({ name, ticked }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.picture, { backgroundColor: colors.surfaceVariant }]}>
      {name ? (
        <Photo name={name} style={styles.picture} />
      ) : (
        <Icon name="flask-outline" color={colors.onSurfaceVariant} size={28} />
      )}
      {ticked !== undefined && (
        <View style={[styles.tick, { backgroundColor: colors.surface }]}>
          <Icon
            name={ticked ? 'check-circle' : 'checkbox-blank-circle-outline'}
            color={ticked ? colors.primary : colors.outline}
            size={28}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  tick: { position: 'absolute', top: -6, left: -6, borderRadius: corner.pill },
});

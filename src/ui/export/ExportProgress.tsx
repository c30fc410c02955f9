import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { commonText } from '@/i18n/common';
import { exportText } from '@/i18n/export';
import { ActionButton } from '@/ui/components/ActionButton';
import { MutedText } from '@/ui/components/Typography';
import { corner, space } from '@/ui/theme';

const text = exportText.progress;

interface Props {
  done: number;
  total: number;
  onCancel(): void;
}

export function ExportProgress({ done, total, onCancel }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.meter}>
        <MutedText>{done < total ? text.reading(done, total) : text.writing}</MutedText>
        <View>
          <ProgressBar
            animatedValue={done / total}
            aria-label={text.label}
            aria-valuenow={Math.round((100 * done) / total)}
            style={styles.bar}
          />
        </View>
      </View>
      <ActionButton kind="link" label={commonText.cancel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  meter: { flex: 1, gap: space.xs },
  bar: { borderRadius: corner.pill },
});

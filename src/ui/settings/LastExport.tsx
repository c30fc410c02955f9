import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatMoment } from '@/core/dateDisplay';
import type { DateFormat } from '@/core/expiry';
import { useLastExportTime } from '@/hooks/lastExport';
import { settingsText } from '@/i18n/settings';
import { MutedText } from '@/ui/components/Typography';
import { space, useColors } from '@/ui/theme';

export function LastExport({ dateFormat }: { dateFormat: DateFormat }) {
  const colors = useColors();
  const time = useLastExportTime();

  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <Text variant="bodyLarge">{settingsText.lastExport}</Text>
      {time !== undefined && (
        <MutedText variant="bodyLarge">
          {time ? formatMoment(time, dateFormat) : settingsText.neverExported}
        </MutedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
  },
});

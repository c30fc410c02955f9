import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { DateFormat } from '@/core/expiry';
import type { ListedScan } from '@/core/listedScan';
import { doubtfulFields } from '@/core/review/fields';
import { tableText } from '@/i18n/table';
import { Icon } from '@/ui/components/Icon';
import { TOUCH_SIZE, useColors } from '@/ui/theme';

import { CellValue } from './CellValue';
import { cellLayout, rowLayout, TABLE_COLUMNS } from './columnLayout';

interface Props {
  scan: ListedScan;
  dateFormat: DateFormat;
}

export const GridRow = memo(function GridRow({ scan, dateFormat }: Props) {
  const colors = useColors();
  const doubts: string[] = doubtfulFields(scan);

  return (
    <Pressable
      role="row"
      accessibilityHint={tableText.rowHint}
      onPress={() => router.navigate(`/scan/${scan.id}`)}
      style={({ pressed }) => [
        rowLayout,
        styles.row,
        {
          backgroundColor: pressed ? colors.surfaceVariant : colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {TABLE_COLUMNS.map((column) => {
        const doubtful = doubts.includes(column.key);
        const fill = doubtful && { backgroundColor: colors.warningContainer };
        return (
          <View key={column.key} role="cell" style={[cellLayout(column), fill]}>
            <CellValue scan={scan} column={column} dateFormat={dateFormat} />
            {doubtful && (
              <View role="img" accessible aria-label={tableText.doubtful}>
                <Icon name="alert-circle-outline" color={colors.warning} size={18} />
              </View>
            )}
          </View>
        );
      })}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, borderBottomWidth: 1, outlineOffset: -2 },
});

import { memo } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ScanList } from '@/hooks/scanList';
import { useSettings } from '@/hooks/settings';
import { columnTitles } from '@/i18n/columns';
import { tableText } from '@/i18n/table';
import { MutedText } from '@/ui/components/Typography';
import { usePagedList } from '@/ui/search/usePagedList';
import { useColors } from '@/ui/theme';

import { cellLayout, rowLayout, TABLE_COLUMNS, tableWidth } from './columnLayout';
import { GridRow } from './GridRow';

function GridHeader() {
  const colors = useColors();
  const fill = { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant };

  return (
    <View role="row" style={[rowLayout, styles.header, fill]}>
      {TABLE_COLUMNS.map((column) => (
        <View key={column.key} role="columnheader" style={cellLayout(column)}>
          <MutedText variant="labelMedium">{columnTitles[column.key]}</MutedText>
        </View>
      ))}
    </View>
  );
}

function ScrollingGrid({ list }: { list: ScanList; inSight: boolean }) {
  const { fontScale } = useWindowDimensions();
  const { dateFormat } = useSettings();

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fill}>
      <View
        role="table"
        aria-label={tableText.label}
        style={[styles.fill, { width: tableWidth(fontScale) }]}
      >
        <GridHeader />
        <FlatList
          {...usePagedList(list)}
          role="rowgroup"
          initialNumToRender={14}
          renderItem={({ item }) => <GridRow scan={item} dateFormat={dateFormat} />}
        />
      </View>
    </ScrollView>
  );
}

/** Out of sight it stands still, so that it does not slow a search typed on Scans. */
export const Grid = memo(ScrollingGrid, (_, next) => !next.inSight);

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  header: { minHeight: 40, borderTopWidth: 1, borderBottomWidth: 1 },
});

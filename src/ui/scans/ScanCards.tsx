import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { termsOf } from '@/core/search/terms';
import type { ScanList } from '@/hooks/scanList';
import { useTicks } from '@/hooks/selection';
import { useSettings } from '@/hooks/settings';
import { commonText } from '@/i18n/common';
import { pageStyles } from '@/ui/components/PageScroll';
import { usePagedList } from '@/ui/search/usePagedList';

import { ScanCard } from './ScanCard';

export function ScanCards({ list }: { list: ScanList }) {
  const ticks = useTicks();
  const { dateFormat } = useSettings();
  const terms = useMemo(() => termsOf(list.answered), [list.answered]);

  return (
    <FlatList
      {...usePagedList(list)}
      role="list"
      aria-label={commonText.tabs.scans}
      initialNumToRender={7}
      contentContainerStyle={[pageStyles.column, styles.content]}
      renderItem={({ item }) => (
        <ScanCard scan={item} terms={terms} dateFormat={dateFormat} ticked={ticks?.has(item.id)} />
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: 0, gap: 0 } });

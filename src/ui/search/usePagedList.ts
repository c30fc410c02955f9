import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import type { ListedScan } from '@/core/listedScan';
import type { ScanList } from '@/hooks/scanList';

/** Props for a FlatList that loads more as it scrolls, and shows new results from their top. */
export function usePagedList({ scans, answered, loadMore }: ScanList) {
  const ref = useRef<FlatList<ListedScan>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [answered]);

  return {
    ref,
    data: scans,
    onEndReached: loadMore,
    onEndReachedThreshold: 1,
    windowSize: 5,
    keyboardShouldPersistTaps: 'handled',
  } as const;
}

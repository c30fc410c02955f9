import { useEffect, useRef } from 'react';
import { Keyboard, type FlatList } from 'react-native';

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
    onScrollBeginDrag: Keyboard.dismiss,
    keyboardShouldPersistTaps: 'handled',
  } as const;
}

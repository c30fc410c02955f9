import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { countMatches, listMatchingIds, listScans, type PageCursor } from '@/repositories/scanList';

import { SCANS_KEY, useServices } from './services';

const PAGE_SIZE = 40;

export type ScanList = ReturnType<typeof useScanList>;

/** The scans that match, a page at a time. */
export function useScanList(typed: string) {
  const { db } = useServices();
  const search = typed.trim();
  const query = useInfiniteQuery({
    queryKey: [SCANS_KEY, 'list', search],
    queryFn: ({ pageParam, signal }) =>
      db.read(async (sql) => ({
        search,
        // A search that was typed over while it waited in the queue is not run.
        scans: signal.aborted ? [] : await listScans(sql, search, PAGE_SIZE, pageParam),
      })),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: ({ scans }): PageCursor | undefined => scans[PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
    // A kept result could bring a deleted scan back for a moment.
    gcTime: 0,
  });
  const { data, error, hasNextPage, fetchNextPage, refetch } = query;

  return {
    scans: useMemo(() => data?.pages.flatMap((page) => page.scans), [data]),
    /** The search that `scans` answer, which trails the typed one. */
    answered: data?.pages[0]?.search ?? search,
    error,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    retry: () => void refetch(),
  };
}

/** Every matching scan's id, newest first. An empty search matches all. */
export function useMatchingIds(search: string, enabled = true) {
  const { db } = useServices();
  return useQuery({
    queryKey: [SCANS_KEY, 'ids', search],
    queryFn: ({ signal }) =>
      db.read(async (sql) => (signal.aborted ? [] : listMatchingIds(sql, search))),
    gcTime: 0,
    enabled,
  });
}

export function useMatchCount(search: string): number | undefined {
  const { db } = useServices();
  return useQuery({
    queryKey: [SCANS_KEY, 'count', search],
    queryFn: ({ signal }) =>
      db.read(async (sql) => (signal.aborted ? 0 : countMatches(sql, search))),
    placeholderData: keepPreviousData,
  }).data;
}

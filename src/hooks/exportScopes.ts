import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ScansByScope } from '@/core/exportSummary';
import { listOutlines } from '@/repositories/exportedScans';
import { listMatchingIds } from '@/repositories/scanList';

import { useSearch } from './search';
import { useTicks } from './selection';
import { SCANS_KEY, useServices } from './services';

export function useExportScopes() {
  const { db } = useServices();
  const search = useSearch().trim();
  const ticked = useTicks();
  const { data, error, refetch } = useQuery({
    queryKey: [SCANS_KEY, 'exportScopes', search],
    queryFn: () =>
      db.read(async (sql) => ({
        all: await listOutlines(sql),
        matching: search ? new Set(await listMatchingIds(sql, search)) : null,
      })),
    // A kept result could leave a newer scan out of the file.
    gcTime: 0,
  });

  const scopes = useMemo((): ScansByScope | undefined => {
    if (!data) return undefined;
    const { all, matching } = data;
    const among = (ids: ReadonlySet<string>) => all.filter((scan) => ids.has(scan.id));
    return {
      selected: ticked?.size ? among(ticked) : null,
      filtered: matching && among(matching),
      all,
    };
  }, [data, ticked]);

  return { scopes, search, error, retry: () => void refetch() };
}

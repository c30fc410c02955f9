import { useQuery } from '@tanstack/react-query';

import { findLastExportTime } from '@/repositories/exportJobs';

import { SCANS_KEY, useServices } from './services';

/** Undefined while it is looked up; null when nothing has been exported. */
export function useLastExportTime(): string | null | undefined {
  const { db } = useServices();
  return useQuery({
    queryKey: [SCANS_KEY, 'lastExport'],
    queryFn: () => db.read(findLastExportTime),
  }).data;
}

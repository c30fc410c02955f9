import { useQuery } from '@tanstack/react-query';

import { findLastExportTime } from '@/repositories/exportJobs';

import { SCANS_KEY, useServices } from './services';

export const LAST_EXPORT_KEY = [SCANS_KEY, 'lastExport'];

/** Undefined while it is looked up; null when nothing has been exported. */
export function useLastExportTime(): string | null | undefined {
  const { db } = useServices();
  return useQuery({ queryKey: LAST_EXPORT_KEY, queryFn: () => db.read(findLastExportTime) }).data;
}

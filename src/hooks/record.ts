import { useQuery } from '@tanstack/react-query';

import { findRecord } from '@/repositories/scans';

import { SCANS_KEY, useServices } from './services';

/** Its data is null for a scan that does not exist. */
export function useRecord(id: string) {
  const { db } = useServices();
  return useQuery({
    queryKey: [SCANS_KEY, 'record', id],
    queryFn: () => db.read((sql) => findRecord(sql, id)),
  });
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Worksheet } from '@/core/review/worksheet';
import type { ScanValues } from '@/core/scan';
import { loadHistory } from '@/repositories/history';
import { findSameLot } from '@/repositories/sameLot';
import { findRecord } from '@/repositories/scans';
import { findUnsavedEdits, putUnsavedEdits } from '@/repositories/unsavedEdits';
import { saveWorksheet } from '@/services/review/saveWorksheet';

import { SCANS_KEY, useScanMutation, useServices } from './services';

export function useRecordToReview(id: string) {
  const { db } = useServices();
  return useQuery({
    queryKey: [SCANS_KEY, 'review', id],
    queryFn: () =>
      db.read(async (sql) => ({
        record: await findRecord(sql, id),
        history: await loadHistory(sql, id),
        unsaved: await findUnsavedEdits(sql, id),
      })),
    // The form must never open on a cached copy from before the last Save.
    gcTime: 0,
  });
}

export function useSaveWorksheet(id: string) {
  return useScanMutation((services, sheet: Worksheet) => saveWorksheet(services, id, sheet));
}

export function usePutUnsavedEdits(id: string) {
  const { db } = useServices();
  return useCallback(
    // Only a safety copy: the form still holds the edits, and Save reports a failing disk.
    (sheet: Worksheet | null) =>
      void db.write((sql) => putUnsavedEdits(sql, id, sheet)).catch(() => {}),
    [db, id],
  );
}

export function useSameLot(id: string, { catalogNumber, lotNumber }: ScanValues) {
  const { db } = useServices();
  return useQuery({
    queryKey: [SCANS_KEY, 'sameLot', id, catalogNumber, lotNumber],
    queryFn: () => db.read((sql) => findSameLot(sql, { id, catalogNumber, lotNumber })),
    placeholderData: keepPreviousData,
  }).data;
}

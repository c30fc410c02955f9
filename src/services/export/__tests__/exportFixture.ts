import { DEFAULT_EXPORT_OPTIONS } from '@/core/exportJob';
import { exportWording } from '@/i18n/export';
import { replaceMetadata } from '@/repositories/metadata';
import { findRecord, insertDraft, updateScan } from '@/repositories/scans';
import { testServices } from '@/services/__tests__/testServices';

import { exportScans } from '../exportScans';

export const SAVED_AT = '2026-01-15T10:30:00.000Z';

/** A library of confirmed records with the given values, and a way to export all of them. */
export async function libraryOf(records) {
  const services = await testServices({ shareFile: jest.fn(async () => {}) });
  const scanIds = records.map(() => services.makeId());

  await services.db.write(async (sql) => {
    for (const [index, { metadata = [], ...values }] of records.entries()) {
      const id = scanIds[index];
      await insertDraft(sql, id, 'standard', SAVED_AT);
      await updateScan(sql, { ...(await findRecord(sql, id)), status: 'confirmed', ...values });
      const items = metadata.map((item) => ({
        id: services.makeId(),
        standing: 'confirmed',
        ...item,
      }));
      await replaceMetadata(sql, id, items);
    }
  });

  async function exportAs(options, request = {}) {
    await exportScans(services, {
      scanIds,
      options: { ...DEFAULT_EXPORT_OPTIONS, ...options },
      wording: exportWording,
      signal: new AbortController().signal,
      onProgress: () => {},
      ...request,
    });
    return services.files.stored.get(services.shareFile.mock.lastCall[0]);
  }

  return { services, scanIds, exportAs };
}

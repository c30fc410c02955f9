import type { Change } from '@/core/review/history';
import type { ScanRecord } from '@/core/scan';
import type { Sql } from '@/db/sql';
import { insertChanges } from '@/repositories/history';
import { replaceMetadata } from '@/repositories/metadata';
import { updateScan } from '@/repositories/scans';

/** Writes a record's new content together with the history of what changed. */
export async function storeRecord(sql: Sql, record: ScanRecord, changes: Change[]) {
  const updatedAt = new Date().toISOString();
  await updateScan(sql, { ...record, updatedAt, errorMessage: null });
  await replaceMetadata(sql, record.id, record.metadata);
  await insertChanges(sql, record.id, changes, updatedAt);
}

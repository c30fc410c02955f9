import type { ScanRecord } from '@/core/scan';
import { nextStatus, type StatusEvent } from '@/core/status';
import type { Sql } from '@/db/sql';
import { findRecord, updateScan } from '@/repositories/scans';

/** Writes nothing where the event has no move, as in a re-extract. Null for a deleted scan. */
export async function moveStatus(
  sql: Sql,
  id: string,
  event: StatusEvent,
  errorMessage: string | null = null,
): Promise<ScanRecord | null> {
  const record = await findRecord(sql, id);
  if (!record) return null;
  const status = nextStatus(record.status, event);
  if (status === record.status) return record;

  const moved = { ...record, status, errorMessage, updatedAt: new Date().toISOString() };
  await updateScan(sql, moved);
  return moved;
}

import type { LabelReading } from '@/core/contract';
import { changesFrom } from '@/core/review/changes';
import { withLaterReadings } from '@/core/review/mergeReading';
import { recordWith, worksheetOf } from '@/core/review/worksheet';
import type { ScanRecord } from '@/core/scan';
import { nextStatus } from '@/core/status';
import type { Sql } from '@/db/sql';
import { insertReading } from '@/repositories/history';

import { storeRecord } from './storeRecord';

/** Keeps a reading whole and merges it in. On a confirmed record it waits for the next Save. */
export async function takeReading(
  sql: Sql,
  record: ScanRecord,
  reply: LabelReading,
  makeId: () => string,
) {
  const createdAt = new Date().toISOString();
  const reading = { id: makeId(), createdAt, photoCount: record.images.length, reply };
  await insertReading(sql, record.id, reading);
  if (record.status === 'confirmed') return;

  const sheet = withLaterReadings(worksheetOf(record), [reading]);
  const status = nextStatus(record.status, 'read');
  // A first reading replaces nothing, and is its own history.
  const changes = record.review.readingId ? changesFrom(record, sheet) : [];
  await storeRecord(sql, { ...recordWith(record, sheet, makeId), status }, changes);
}

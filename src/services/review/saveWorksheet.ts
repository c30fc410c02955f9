import { changesFrom } from '@/core/review/changes';
import { confirmUnmarked } from '@/core/review/confirmation';
import { withStoredIds } from '@/core/review/metadata';
import { recordWith, type Worksheet } from '@/core/review/worksheet';
import { nextStatus } from '@/core/status';
import { findRecord } from '@/repositories/scans';
import { putUnsavedEdits } from '@/repositories/unsavedEdits';

import type { AppServices } from '../appServices';
import { storeRecord } from './storeRecord';

/** Confirms the scan with a worksheet whose entries have been checked into its values. */
export function saveWorksheet({ db, makeId }: AppServices, scanId: string, form: Worksheet) {
  return db.write(async (sql) => {
    const record = await findRecord(sql, scanId);
    if (!record) throw new Error('The scan was deleted before it was saved.');

    const sheet = withStoredIds(form, record.metadata);
    const status = nextStatus(record.status, 'save');
    const changes = changesFrom(record, sheet);
    if (status !== record.status) {
      changes.push({ cause: 'edit', subject: 'status', oldValue: record.status, newValue: status });
    }
    const saved = recordWith(record, confirmUnmarked(sheet), makeId);
    await storeRecord(sql, { ...saved, status }, changes);
    await putUnsavedEdits(sql, scanId, null);
  });
}

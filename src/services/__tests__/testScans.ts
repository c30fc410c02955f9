import { worksheetOf } from '@/core/review/worksheet';
import { insertImage } from '@/repositories/images';
import { findRecord, insertDraft } from '@/repositories/scans';
import { DEFAULT_EXPORT_OPTIONS } from '@/core/exportJob';
import { exportWording } from '@/i18n/export';

import { standInExtractor } from '../../../dev/standInExtractor';
import { exportScans } from '../export/exportScans';
import { extractScan } from '../extraction/extractScan';
import { saveWorksheet } from '../review/saveWorksheet';

export const recordOf = (services, id) => services.db.read((sql) => findRecord(sql, id));

/** A draft with its photo files, which are named after it. */
export async function storeDraft({ db, files }, id, { mode = 'standard', photos = 1 } = {}) {
  await db.write(async (sql) => {
    await insertDraft(sql, id, mode, new Date().toISOString());
    for (let order = 0; order < photos; order += 1) {
      const name = `${id}-${order}`;
      const names = { localUri: `photos/${name}.jpg`, thumbnailUri: `thumbnails/${name}.jpg` };
      for (const file of Object.values(names)) await files.append(file, name);
      await insertImage(sql, {
        id: name,
        scanId: id,
        order,
        width: 4,
        height: 3,
        sizeBytes: 1,
        ...names,
      });
    }
  });
}

export async function confirmScan(services, id) {
  await saveWorksheet(services, id, worksheetOf(await recordOf(services, id)));
}

export async function storeExtracted(services, id) {
  await storeDraft(services, id);
  await extractScan({ ...services, extractor: standInExtractor('fixture') }, id);
}

export async function storeConfirmed(services, id) {
  await storeExtracted(services, id);
  await confirmScan(services, id);
}

export function exportAsJson(services, scanIds) {
  return exportScans(
    { shareFile: async () => {}, ...services },
    {
      scanIds,
      onProgress: () => {},
      signal: new AbortController().signal,
      options: { ...DEFAULT_EXPORT_OPTIONS, format: 'json' },
      wording: exportWording,
    },
  );
}

/** An extractor that answers only when the test says so. */
export function heldExtractor() {
  let heard;
  const asked = new Promise((resolve) => (heard = resolve));
  const extract = jest.fn(
    (images, mode, signal) => new Promise((answer) => heard({ answer, signal })),
  );
  return { extract, asked };
}

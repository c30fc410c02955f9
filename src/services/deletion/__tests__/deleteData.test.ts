import { insertDraft } from '@/repositories/scans';
import { exportAsJson, recordOf, storeConfirmed } from '@/services/__tests__/testScans';
import { testServices } from '@/services/__tests__/testServices';

import { deleteAllData, deleteScans, removeScanPhotos } from '../deleteData';

async function twoExportedRecords() {
  const services = await testServices();
  await storeConfirmed(services, 'doomed');
  await storeConfirmed(services, 'spared');
  await exportAsJson(services, ['doomed', 'spared']);
  await exportAsJson(services, ['spared']);
  jest.spyOn(services.files, 'clearTemporary');
  return services;
}

/** Every byte that the app has stored, the database file's free pages included. */
async function everythingStored(services) {
  const { sqlite } = await services.connect();
  return Buffer.concat([sqlite.export(), ...services.files.stored.values()]).toString('latin1');
}

test('a deleted scan leaves no trace in the database, photos, exports or cache', async () => {
  const services = await twoExportedRecords();
  const spared = await recordOf(services, 'spared');
  await deleteScans(services, ['doomed']);

  expect(await recordOf(services, 'spared')).toEqual(spared);
  expect(await services.files.list()).toEqual([
    'photos/spared-0.jpg',
    'thumbnails/spared-0.jpg',
    expect.stringMatching(/^exports/),
  ]);
  expect(services.files.clearTemporary).toHaveBeenCalled();
  expect((await everythingStored(services)).includes('doomed')).toBe(false);
});

test('deleting all data leaves no trace of any record', async () => {
  const services = await twoExportedRecords();
  await deleteAllData(services);

  expect(await services.files.list()).toEqual([]);
  expect(/doomed|spared|SLCD1234/i.test(await everythingStored(services))).toBe(false);
});

test('removing a record’s photos keeps the rest of it, and notes when', async () => {
  const services = await twoExportedRecords();
  const before = await recordOf(services, 'doomed');
  await removeScanPhotos(services, ['doomed']);

  expect(await recordOf(services, 'doomed')).toEqual({
    ...before,
    images: [],
    photosRemovedAt: expect.any(String),
  });
  expect((await services.files.list()).filter((name) => name.includes('doomed'))).toEqual([]);
  expect(await services.files.list()).toHaveLength(4);
});

test('10,000 scans are deleted at once', async () => {
  const services = await testServices();
  const ids = Array.from({ length: 10_000 }, () => services.makeId());
  await services.db.write(async (sql) => {
    for (const id of ids) await insertDraft(sql, id, 'standard', '2026-01-01T00:00:00.000Z');
  });

  await deleteScans(services, ids.slice(1));
  expect(await services.db.read((sql) => sql.rows('SELECT id FROM scans'))).toEqual([
    { id: ids[0] },
  ]);
}, 30_000);

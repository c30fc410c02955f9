import { ShareSheetError } from '@/core/exportJob';
import {
  emptyExportJobsHolding,
  findLastExportTime,
  listExportFiles,
} from '@/repositories/exportJobs';

import { libraryOf } from './exportFixture';
import { csvRows } from './readBack';

const LIMS = { format: 'csv', csvDestination: 'lims' };
const lots = (count) => Array.from({ length: count }, (_, index) => ({ lotNumber: `L${index}` }));
const jobsOf = ({ db }) => db.read((sql) => sql.rows('SELECT * FROM export_jobs'));

async function expectNothingLeft(services) {
  expect(await services.files.list()).toEqual([]);
  expect(await jobsOf(services)).toEqual([]);
}

afterEach(() => jest.useRealTimers());

test.each([
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['csv', 'text/csv'],
  ['json', 'application/json'],
])('a %s export is named by the local time, recorded and shared', async (format, mimeType) => {
  const { services, scanIds, exportAs } = await libraryOf(lots(2));
  const now = new Date(2026, 2, 5, 9, 7);
  jest.useFakeTimers({ now });

  await exportAs({ format, includeRaw: false });

  const [job] = await jobsOf(services);
  expect(job).toEqual({
    id: job.id,
    createdAt: now.toISOString(),
    format,
    scanIds: JSON.stringify(scanIds),
    fileUri: `exports/${job.id}/reagents_20260305_0907.${format}`,
    includeRaw: 0,
  });
  expect(services.shareFile.mock.calls).toMatchObject([[job.fileUri, { mimeType }]]);
});

test('two exports in one minute keep a file each', async () => {
  const { services, scanIds, exportAs } = await libraryOf(lots(2));
  jest.useFakeTimers();

  await exportAs(LIMS);
  await exportAs(LIMS, { scanIds: scanIds.slice(1) });

  expect([...services.files.stored.values()].map((file) => csvRows(file).length)).toEqual([2, 1]);
});

test('a large export keeps its order, reports progress and passes over a deleted scan', async () => {
  const { services, scanIds, exportAs } = await libraryOf(lots(600));
  const onProgress = jest.fn();

  const file = await exportAs(LIMS, { scanIds: [...scanIds, 'deleted'], onProgress });

  expect(csvRows(file).map((row) => row.id)).toEqual(scanIds);
  expect(onProgress.mock.calls.flat()).toEqual([250, 500, 601]);
  expect(JSON.parse((await jobsOf(services))[0].scanIds)).toEqual(scanIds);
});

test.each(['xlsx', 'csv', 'json'])(
  'a disk that fills during a %s export leaves nothing',
  async (format) => {
    const { services, exportAs } = await libraryOf(lots(2));
    const { append } = services.files;
    services.files.append = jest
      .fn()
      .mockImplementationOnce(append)
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(exportAs({ format })).rejects.toThrow('ENOSPC');

    await expectNothingLeft(services);
    expect(services.shareFile).not.toHaveBeenCalled();
  },
);

test('a job that cannot be recorded takes its file with it', async () => {
  const { services, exportAs } = await libraryOf(lots(2));
  await services.db.read((sql) => sql.script('PRAGMA query_only = ON'));

  await expect(exportAs(LIMS)).rejects.toThrow('readonly');

  await expectNothingLeft(services);
});

test('a file that never reached the share sheet does not count as an export', async () => {
  const { services, exportAs } = await libraryOf(lots(2));
  services.shareFile.mockRejectedValue(new Error('No activity found'));

  await expect(exportAs(LIMS)).rejects.toThrow(ShareSheetError);

  await expectNothingLeft(services);
});

test('a cancelled export stops at once and leaves nothing', async () => {
  const { services, exportAs } = await libraryOf(lots(600));
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await expect(exportAs(LIMS, { signal: controller.signal, onProgress })).rejects.toThrow();

  expect(onProgress).toHaveBeenCalledTimes(1);
  await expectNothingLeft(services);
  expect(services.shareFile).not.toHaveBeenCalled();
});

test('jobs that hold a deleted scan give up their files and keep their date', async () => {
  const { services, scanIds, exportAs } = await libraryOf(lots(2));
  const { db } = services;
  jest.useFakeTimers({ now: new Date('2026-03-01T08:00:00Z') });
  await exportAs(LIMS, { scanIds: [scanIds[0]] });
  jest.setSystemTime(new Date('2026-03-02T08:00:00Z'));
  await exportAs(LIMS);
  const [first, both] = await services.files.list();

  expect(await db.write((sql) => emptyExportJobsHolding(sql, [scanIds[1]]))).toEqual([both]);

  expect(await db.read(listExportFiles)).toEqual([first]);
  expect(await db.read(findLastExportTime)).toBe('2026-03-02T08:00:00.000Z');
});

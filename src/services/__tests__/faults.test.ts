import { filesOfImage } from '@/core/photoRules';
import { listExportFiles } from '@/repositories/exportJobs';

import { standInExtractor } from '../../../dev/standInExtractor';
import { addPhotos } from '../capture/addPhotos';
import { removeDraftPhoto } from '../capture/editDraft';
import { deleteAllData, deleteScans, removeScanPhotos } from '../deletion/deleteData';
import { extractScan } from '../extraction/extractScan';
import { sweepFiles } from '../recovery/sweepFiles';
import { takeUnfinishedJobs } from '../recovery/unfinishedJobs';
import {
  confirmScan,
  exportAsJson,
  recordOf,
  storeConfirmed,
  storeDraft,
  storeExtracted,
} from './testScans';
import { testServices } from './testServices';

jest.mock('../capture/renderJpegs', () => ({
  renderJpegs: async (uri) => ({ photo: { uri, width: 4, height: 3 }, thumbnail: { uri } }),
}));

const VIAL = { id: 'vial', mode: 'advanced' };

async function extractOrThrow(services, id) {
  const outcome = await extractScan(services, id);
  if (outcome.failure) throw new Error(outcome.failure);
}

// Each job, and what the store holds once it has gone through.
const JOBS = {
  'adding photos': {
    run: (services) => addPhotos(services, { id: 'new', mode: 'advanced' }, ['a', 'b']),
    done: ({ scans }) => scans.new?.images.length === 2,
  },
  'removing a photo': {
    run: (services) => removeDraftPhoto(services, VIAL, 'vial-1'),
    done: ({ scans }) => scans.vial.images.length === 2,
  },
  extracting: {
    run: (services) => extractOrThrow(services, 'vial'),
    done: ({ scans }) => scans.vial.status === 'extracted',
  },
  're-extracting': {
    run: (services) => extractOrThrow(services, 'kept'),
    done: ({ readings }) => readings === 4,
  },
  saving: {
    run: (services) => confirmScan(services, 'read'),
    done: ({ scans }) => scans.read.status === 'confirmed',
  },
  exporting: {
    run: (services) => exportAsJson(services, ['kept']),
    done: ({ exports }) => exports.length === 2,
  },
  'removing exported photos': {
    run: (services) => removeScanPhotos(services, ['old']),
    done: ({ scans }) => scans.old.images.length === 0,
  },
  deleting: {
    run: (services) => deleteScans(services, ['old', 'vial']),
    done: ({ scans }) => !scans.old && !scans.vial,
  },
  'deleting everything': {
    run: deleteAllData,
    done: ({ scans }) => Object.keys(scans).length === 0,
  },
};

const FAULTS = {
  'a full disk at any one step': (step, faultAt) => step === faultAt,
  'a kill at any step': (step, faultAt) => step >= faultAt,
};

async function stockedDevice() {
  const services = await testServices({ extractor: standInExtractor('fixture') });
  await storeConfirmed(services, 'kept');
  await storeConfirmed(services, 'old');
  await storeExtracted(services, 'read');
  await storeDraft(services, 'vial', { mode: 'advanced', photos: 3 });
  await exportAsJson(services, ['old']);
  return services;
}

async function contentsOf(services) {
  const ids = await services.db.read((sql) => sql.rows('SELECT id FROM scans'));
  const records = await Promise.all(ids.map(({ id }) => recordOf(services, id)));
  return {
    scans: Object.fromEntries(records.map((record) => [record.id, record])),
    readings: (await services.db.read((sql) => sql.rows('SELECT id FROM readings'))).length,
    exports: await services.db.read(listExportFiles),
  };
}

/** Runs a job with each call to SQLite, files and the relay counted as a step that may fail. */
async function runWithFault(device, job, fails) {
  let steps = null;
  const faulty = (part) =>
    new Proxy(part, {
      get: (_, name) =>
        part[name] &&
        (async (...args) => {
          if (steps !== null && fails(steps++)) throw new Error('database or disk is full');
          return part[name](...args);
        }),
    });
  const connection = await device.connect();
  const services = await testServices({
    connect: async () => faulty(connection),
    files: faulty(device.files),
    extractor: faulty(device.extractor),
  });

  steps = 0;
  const [{ status }] = await Promise.allSettled([job.run(services)]);
  // As SQLite does with a transaction that a killed app left open.
  await connection.script('ROLLBACK').catch(() => {});
  return { steps, told: status === 'rejected' };
}

describe.each(Object.entries(JOBS))('%s', (_, job) => {
  test.each(Object.entries(FAULTS))(
    'survives %s',
    async (_, fault) => {
      const clean = await runWithFault(await stockedDevice(), job, () => false);
      expect(clean.told).toBe(false);
      expect(clean.steps).toBeGreaterThan(3);

      for (let faultAt = 0; faultAt < clean.steps; faultAt += 1) {
        const device = await stockedDevice();
        const before = await contentsOf(device);
        const { told } = await runWithFault(device, job, (step) => fault(step, faultAt));

        const restarted = await testServices(device);
        await sweepFiles(restarted);
        const after = await contentsOf(restarted);
        const scans = Object.values(after.scans);
        const owned = scans.flatMap(({ images }) => images.flatMap(filesOfImage));

        expect({ faultAt, silentLoss: !told && !job.done(after) }).toEqual({
          faultAt,
          silentLoss: false,
        });
        if (!job.done(after)) expect(after.scans.old).toEqual(before.scans.old);
        if (scans.length > 0) expect(after.scans.kept).toEqual(before.scans.kept);
        expect(scans.map(({ status }) => status)).not.toContain('processing');
        expect((await restarted.files.list()).sort()).toEqual([...owned, ...after.exports].sort());
      }
    },
    30_000,
  );
});

test.each([
  ['adding photos', 'addPhotos'],
  ['re-extracting', 'reExtract'],
  ['exporting', 'export'],
  ['deleting', 'delete'],
])('a kill while %s is reported once, at the next start', async (name, job) => {
  const device = await stockedDevice();
  const isUnderWay = () => [...device.files.stored.keys()].some((file) => file.endsWith('.job'));
  await runWithFault(device, JOBS[name], isUnderWay);

  expect(await takeUnfinishedJobs(device.files)).toEqual([job]);
  expect(await takeUnfinishedJobs(device.files)).toEqual([]);
});

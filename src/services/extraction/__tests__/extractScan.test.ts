import {
  heldExtractor,
  recordOf,
  storeConfirmed,
  storeDraft,
  storeExtracted,
} from '@/services/__tests__/testScans';
import { testServices } from '@/services/__tests__/testServices';
import { deleteScans } from '@/services/deletion/deleteData';

import { FIXTURE_READING, standInExtractor } from '../../../../dev/standInExtractor';
import { cancelExtraction, extractScan } from '../extractScan';

async function appWith(extractor, store = storeDraft) {
  const services = await testServices({ extractor });
  await store(services, 'scan');
  return { services, record: () => recordOf(services, 'scan') };
}

/** A scan whose request has gone out and has no answer yet. */
async function inFlight(store) {
  const extractor = heldExtractor();
  const app = await appWith(extractor, store);
  const outcome = extractScan(app.services, 'scan');
  return { ...app, ...(await extractor.asked), outcome, extract: extractor.extract };
}

afterEach(() => jest.useRealTimers());

test('a draft is processing while its photo is read, and then extracted', async () => {
  const { record, answer, outcome, extract } = await inFlight();
  expect(extract).toHaveBeenCalledWith([btoa('scan-0')], 'standard', expect.anything());
  expect(await record()).toMatchObject({ status: 'processing' });

  answer(FIXTURE_READING);
  expect(await outcome).toBe('read');
  expect(await record()).toMatchObject({ status: 'extracted', lotNumber: 'SLCD1234' });
});

test.each([
  ['Service busy, try again shortly', standInExtractor('busy')],
  ['Could not read label', standInExtractor('garbage')],
  ['Could not read label', { extract: async () => ({ ...FIXTURE_READING, quantity: 'some' }) }],
  ['Could not reach the reading service', standInExtractor('networkError')],
])('a scan fails with "%s", and Retry clears it', async (errorMessage, extractor) => {
  const { services, record } = await appWith(extractor);
  await extractScan(services, 'scan');
  expect(await record()).toMatchObject({ status: 'failed', errorMessage });

  await extractScan({ ...services, extractor: standInExtractor('fixture') }, 'scan');
  expect(await record()).toMatchObject({ status: 'extracted', errorMessage: null });
});

test('any extractor is given 60 seconds, and its late answer is ignored', async () => {
  const { services, record } = await appWith(standInExtractor('slow'));
  jest.useFakeTimers();
  void extractScan(services, 'scan');

  await jest.advanceTimersByTimeAsync(59_999);
  expect(await record()).toMatchObject({ status: 'processing' });
  await jest.advanceTimersByTimeAsync(1);
  const timedOut = await record();
  expect(timedOut).toMatchObject({ status: 'failed', errorMessage: 'Extraction timed out' });
  await jest.runAllTimersAsync();
  expect(await record()).toEqual(timedOut);
});

test('a double tap sends one request', async () => {
  const { services, answer, extract } = await inFlight();
  const second = extractScan(services, 'scan');
  answer(FIXTURE_READING);
  expect(await second).toBe('read');
  expect(extract).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'Cancel',
    cancelExtraction,
    expect.objectContaining({ status: 'draft', rawText: '', images: [expect.anything()] }),
  ],
  ['deletion', (services, id) => deleteScans(services, [id]), null],
])('%s aborts the request and ignores its answer', async (_, end, left) => {
  const { services, record, answer, signal, outcome } = await inFlight();
  await end(services, 'scan');
  answer(FIXTURE_READING);

  expect(signal.aborted).toBe(true);
  expect(await outcome).toBe('dropped');
  expect(await record()).toEqual(left);
});

test('a scan cancelled before its request went out sends nothing', async () => {
  const extractor = heldExtractor();
  const { services, record } = await appWith(extractor);
  await Promise.all([extractScan(services, 'scan'), cancelExtraction(services, 'scan')]);
  expect(extractor.extract).not.toHaveBeenCalled();
  expect(await record()).toMatchObject({ status: 'draft' });
});

test('Save as draft turns a failed scan into a draft with no error', async () => {
  const { services, record } = await appWith(standInExtractor('busy'));
  await extractScan(services, 'scan');
  await cancelExtraction(services, 'scan');
  expect(await record()).toMatchObject({ status: 'draft', errorMessage: null });
});

test('a missing photo or too few photos are named, and nothing is sent', async () => {
  const extractor = heldExtractor();
  const { services } = await appWith(extractor);
  await services.files.remove(['photos/scan-0.jpg']);
  await storeDraft(services, 'vial', { mode: 'advanced', photos: 2 });

  expect(await extractScan(services, 'scan')).toMatchObject({ failure: 'photoMissing' });
  expect(await extractScan(services, 'vial')).toMatchObject({ failure: 'wrongPhotoCount' });
  expect(extractor.extract).not.toHaveBeenCalled();
});

test('a scan that was processing when the app died says so at the next start', async () => {
  const { services, record } = await inFlight();
  await testServices(services);
  expect(await record()).toMatchObject({
    status: 'failed',
    errorMessage: 'Extraction was interrupted',
  });
  await cancelExtraction(services, 'scan');
});

describe.each([
  ['an extracted', storeExtracted],
  ['a confirmed', storeConfirmed],
])('a re-extract of %s scan changes nothing', (_, store) => {
  test.each([
    ['fails', async () => {}],
    ['is cancelled', (services) => cancelExtraction(services, 'scan')],
    ['is interrupted', testServices],
  ])('when it %s', async (_, disturb) => {
    const extractor = heldExtractor();
    const { services, record } = await appWith(extractor, store);
    const before = await record();

    const outcome = extractScan(services, 'scan');
    const { answer } = await extractor.asked;
    await disturb(services);
    answer('garbage');
    await outcome;
    expect(await record()).toEqual(before);
  });
});

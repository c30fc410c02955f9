import { recordOf, storeDraft } from '@/services/__tests__/testScans';
import { testServices } from '@/services/__tests__/testServices';

import { standInExtractor } from '../../../../dev/standInExtractor';
import { extractScan } from '../extractScan';
import { extractWaiting } from '../extractWaiting';

const IDS = ['first', 'second', 'third'];

/** Three drafts that are ready and one that lacks photos. The relay gives the answers in turn. */
async function extractAll(answers, { mayGoOn = () => true, meanwhile = async () => {} } = {}) {
  const extract = jest.fn(() => standInExtractor(answers.shift() ?? 'fixture').extract());
  const services = await testServices({ extractor: { extract } });
  for (const id of IDS) await storeDraft(services, id);
  await storeDraft(services, 'unfinished', { mode: 'advanced', photos: 2 });

  const progress = [];
  await extractWaiting(services, {
    extract: (id) => extractScan(services, id).finally(() => meanwhile(services, id)),
    mayGoOn: () => mayGoOn(progress),
    onProgress: ({ done, total }) => progress.push(`${done}/${total}`),
  });
  const records = await Promise.all(IDS.map((id) => recordOf(services, id)));
  return {
    statuses: records.map(({ status }) => status),
    progress,
    requests: extract.mock.calls.length,
  };
}

test('the drafts that are ready are read in turn, past a label that cannot be read', async () => {
  expect(await extractAll(['garbage'])).toEqual({
    statuses: ['failed', 'extracted', 'extracted'],
    progress: ['0/3', '1/3', '2/3'],
    requests: 3,
  });
});

test('the rest stay drafts when the service is down', async () => {
  const { statuses } = await extractAll(['fixture', 'networkError']);
  expect(statuses).toEqual(['extracted', 'failed', 'draft']);
});

test('the rest stay drafts when the user stops', async () => {
  const { statuses } = await extractAll([], { mayGoOn: (progress) => progress.length === 0 });
  expect(statuses).toEqual(['extracted', 'draft', 'draft']);
});

test('a draft that the user retried in the meantime is not sent again', async () => {
  const meanwhile = (services, id) => id === 'first' && extractScan(services, 'third');
  expect((await extractAll([], { meanwhile })).requests).toBe(3);
});

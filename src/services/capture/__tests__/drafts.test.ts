import { filesOfImage, PHOTO_BYTE_LIMIT } from '@/core/photoRules';
import { recordOf, storeDraft, storeExtracted } from '@/services/__tests__/testScans';
import { testServices } from '@/services/__tests__/testServices';
import { extractScan } from '@/services/extraction/extractScan';
import { sweepFiles } from '@/services/recovery/sweepFiles';

import { standInExtractor } from '../../../../dev/standInExtractor';
import { addPhotos } from '../addPhotos';
import { changeDraftMode, removeDraftPhoto } from '../editDraft';
import { openLibrary, resumePick } from '../libraryPick';

jest.mock('../renderJpegs', () => ({
  renderJpegs: async (uri) =>
    uri === 'notes.txt' ? null : { photo: { uri, width: 4, height: 3 }, thumbnail: { uri } },
}));

const DRAFT = { id: 'vial', mode: 'advanced' };

/** What the draft's photo files hold, in order. In these tests that is the address they came from. */
async function photosOf(services) {
  const { images } = await recordOf(services, DRAFT.id);
  expect(images.map(({ order }) => order)).toEqual([...images.keys()]);
  expect((await services.files.list()).sort()).toEqual(images.flatMap(filesOfImage).sort());
  return images.map(({ localUri }) => String(services.files.stored.get(localUri)));
}

test('a sixth photo is refused, also when two taps overlap', async () => {
  const services = await testServices();
  const [, second] = await Promise.all([
    addPhotos(services, DRAFT, ['a', 'b', 'c']),
    addPhotos(services, DRAFT, ['d', 'e', 'f']),
  ]);
  expect(second).toEqual({ added: 2, refused: ['tooMany'] });
  expect(await photosOf(services)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('a file that is no image, or too large, costs none of the others', async () => {
  const services = await testServices();
  const uris = ['a', 'notes.txt', 'x'.repeat(PHOTO_BYTE_LIMIT + 1), 'b'];
  expect((await addPhotos(services, DRAFT, uris)).refused).toEqual(['notAnImage', 'tooLarge']);
  expect(await photosOf(services)).toEqual(['a', 'b']);
});

test('changing mode drops no photo', async () => {
  const services = await testServices();
  await addPhotos(services, DRAFT, ['a', 'b', 'c']);
  await changeDraftMode(services, { ...DRAFT, mode: 'standard' });
  expect(await recordOf(services, DRAFT.id)).toMatchObject({ mode: 'standard' });
  expect(await photosOf(services)).toEqual(['a', 'b', 'c']);
});

test('removing a photo closes the gap, and removing the last one removes the draft', async () => {
  const services = await testServices();
  await storeDraft(services, DRAFT.id, { photos: 2 });
  await removeDraftPhoto(services, DRAFT, 'vial-0');
  await removeDraftPhoto(services, DRAFT, 'vial-0');
  expect(await photosOf(services)).toEqual(['vial-1']);

  await removeDraftPhoto(services, DRAFT, 'vial-1');
  expect(await recordOf(services, DRAFT.id)).toBeNull();
  expect(await services.files.list()).toEqual([]);
});

test('a failed scan whose photos change is a draft again', async () => {
  const services = await testServices({ extractor: standInExtractor('garbage') });
  await storeDraft(services, DRAFT.id);
  await extractScan(services, DRAFT.id);
  await addPhotos(services, DRAFT, ['sharper']);
  expect(await recordOf(services, DRAFT.id)).toMatchObject({ status: 'draft', errorMessage: null });
});

test('the photos that a reading came from cannot be changed', async () => {
  const services = await testServices();
  await storeExtracted(services, DRAFT.id);
  await expect(addPhotos(services, DRAFT, ['another'])).rejects.toThrow();
  await expect(removeDraftPhoto(services, DRAFT, 'vial-0')).rejects.toThrow();
  expect(await photosOf(services)).toEqual(['vial-0']);
});

test('photos chosen while Android closed the app join the draft they were meant for', async () => {
  const photoLibrary = { pick: () => new Promise(() => {}), recoverPick: async () => ['b', 'c'] };
  const services = await testServices({ photoLibrary });
  await addPhotos(services, DRAFT, ['a']);
  void openLibrary(services, DRAFT, 4);
  await new Promise(setImmediate);

  const restarted = await testServices(services);
  expect(await resumePick(restarted)).toBe(DRAFT.id);
  await sweepFiles(restarted);
  expect(await photosOf(restarted)).toEqual(['a', 'b', 'c']);
});

test('the sweep takes a stray file, but not a photo whose row is still to come', async () => {
  const services = await testServices();
  const { adopt } = services.files;
  await adopt('stray', 'photos/stray.jpg');
  let sweep;
  services.files.adopt = async (uri, name) => {
    const size = await adopt(uri, name);
    sweep = sweepFiles(services);
    await new Promise(setImmediate);
    return size;
  };

  await addPhotos(services, DRAFT, ['a']);
  await sweep;
  expect(await photosOf(services)).toEqual(['a']);
});

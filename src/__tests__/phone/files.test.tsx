import { phoneFiles, storedFile } from '@/services/device/phoneFiles';

test('stored files are appended to, listed and removed by their relative names', async () => {
  expect(await phoneFiles.list()).toEqual([]);
  await phoneFiles.append('photos/1.jpg', new Uint8Array([1]));
  await phoneFiles.append('exports/1/reagents.csv', '100 ');
  await phoneFiles.append('exports/1/reagents.csv', 'µL');

  expect(await storedFile('exports/1/reagents.csv').text()).toBe('100 µL');
  expect((await phoneFiles.list()).sort()).toEqual(['exports/1/reagents.csv', 'photos/1.jpg']);

  await phoneFiles.remove(['exports/1/reagents.csv', 'exports/2/gone.csv']);
  expect(await phoneFiles.list()).toEqual(['photos/1.jpg']);
  expect(storedFile('exports/1/reagents.csv').parentDirectory.exists).toBe(false);
});

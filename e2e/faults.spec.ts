import { USUAL_SAMPLE } from './support/samples';
import { expect, test } from './support/test';

const statuses = async (app) =>
  (await app.sql('SELECT status FROM scans')).map((row) => row.status);

async function readyToExtract(app) {
  await app.open();
  await app.button('New scan').click();
  await app.addPhotos(USUAL_SAMPLE);
  await expect(app.button('Extract')).toBeEnabled();
}

test('a reload while processing leaves a failed scan that Retry finishes', async ({
  app,
  page,
}) => {
  await app.setSwitch('extractor', 'slow');
  await readyToExtract(app);
  await app.button('Extract').click();
  await expect(app.button('Cancel')).toBeEnabled();
  await app.expectAccessible();
  await page.evaluate(() => lotmarkStorage.files.append('photos/stray.jpg', 'half a photo'));

  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Extraction was interrupted');
  expect(await statuses(app)).toEqual(['failed']);
  await app.expectAccessible();
  await expect.poll(() => app.storedFiles()).toHaveLength(2);

  await app.setSwitch('extractor', 'fixture');
  await app.button('Retry').click();
  await expect(app.button('Save')).toBeVisible();
  expect(await statuses(app)).toEqual(['extracted']);
});

test('a relay that goes mid-request is named, and the scan can be kept as a draft', async ({
  app,
  page,
}) => {
  await page.route('**/extract', (route) => route.abort('connectionreset'));
  await readyToExtract(app);
  await app.button('Extract').click();
  await expect(page.getByRole('alert')).toContainText('Could not reach the reading service');

  await app.button('Save as draft').click();
  await expect(app.button('New scan')).toBeVisible();
  expect(await statuses(app)).toEqual(['draft']);
});

test('a double tap on Extract sends one request, and Cancel keeps the draft', async ({
  app,
  page,
}) => {
  const requests = [];
  await page.route('**/extract', (route) => requests.push(route));
  await readyToExtract(app);
  await app.button('Extract').dblclick();
  await expect.poll(() => requests.length).toBe(1);

  await app.button('Cancel').click();
  await expect(app.button('New scan')).toBeVisible();
  expect(requests).toHaveLength(1);
  expect(await statuses(app)).toEqual(['draft']);
  expect(await app.storedFiles()).toHaveLength(2);
});

test('a double tap on a photo’s cross removes one photo', async ({ app, page }) => {
  await app.open('/new?mode=advanced');
  await app.addPhotos(USUAL_SAMPLE, USUAL_SAMPLE, USUAL_SAMPLE);
  await expect(app.button('Extract')).toBeEnabled();
  await app.button('Remove photo 1').dblclick({ delay: 60 });
  await expect(app.button('Remove photo 2')).toBeEnabled();
  await expect(page.getByText('Add 1 more photo')).toBeVisible();
});

test('a missing photo file is named, and can be replaced', async ({ app, page }) => {
  await app.setSwitch('extractor', 'fixture');
  await readyToExtract(app);
  const address = page.url();
  await app.open('/settings');
  await app.loseFiles(await app.storedFiles());
  await app.open(address);
  await app.button('Extract').click();
  await expect(page.getByRole('alert')).toContainText('A photo of this scan is missing');

  await app.button('Change photos').click();
  await app.addPhotos(USUAL_SAMPLE);
  await app.button('Replace').click();
  await app.button('Extract').click();
  await expect(app.button('Save')).toBeVisible();
});

test('a full disk refuses a photo in words, and leaves nothing half stored', async ({
  app,
  page,
}) => {
  await app.setSwitch('diskFull', 'sql');
  await app.open('/new');
  await app.addPhotos(USUAL_SAMPLE);
  await expect(page.getByRole('alert')).toContainText('The device is out of storage');
  expect(await statuses(app)).toEqual([]);
  expect(await app.storedFiles()).toEqual([]);

  await app.setSwitch('diskFull', null);
  await app.addPhotos(USUAL_SAMPLE);
  await expect(app.button('Extract')).toBeEnabled();
});

test('a reload during a re-extract changes nothing, and says so', async ({ app, page }) => {
  await app.open();
  await app.extractScan();
  await app.setSwitch('extractor', 'slow');
  await app.button('More actions').click();
  await page.getByRole('menuitem', { name: 'Re-extract' }).click();
  await expect.poll(() => app.storedFiles()).toHaveLength(3);

  await page.reload();

  await expect(page.getByRole('dialog')).toContainText('A re-extract did not finish');
  expect(await statuses(app)).toEqual(['extracted']);
  expect(await app.storedFiles()).toHaveLength(2);
});

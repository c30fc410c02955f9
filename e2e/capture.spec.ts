import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { samplePath, USUAL_SAMPLE } from './support/samples';
import { expect, test } from './support/test';

const VIAL = ['dna-ligase-vial-1.jpg', 'dna-ligase-vial-2.jpg', 'dna-ligase-vial-3.jpg'];

const photos = (page) => page.getByRole('button', { name: /^Remove photo/ });
const mode = (page, name) => page.getByRole('radio', { name });
const upload = (name, mimeType, buffer) => ({ name, mimeType, buffer });

async function storedPhoto(app, page) {
  await expect(photos(page)).toHaveCount(1, { timeout: 60_000 });
  const [{ localUri }] = await app.sql('SELECT localUri FROM scan_images');
  const base64 = await page.evaluate((name) => lotmarkStorage.files.readBase64(name), localUri);
  return sharp(Buffer.from(base64, 'base64'));
}

const SOURCES = {
  Library: (app) => app.addPhotos(USUAL_SAMPLE),
  async Camera(app) {
    await app.button('Camera').click();
    await app.button('Take photo').click();
  },
};

for (const [source, addPhoto] of Object.entries(SOURCES)) {
  test(`a label goes from ${source} through the relay to a record that outlives a reload`, async ({
    app,
    page,
  }) => {
    const lotNumber = page.getByRole('textbox', { name: 'Lot number' });
    await app.open();
    await app.button('New scan').click();
    await addPhoto(app);
    await app.button('Extract').click();
    await expect(lotNumber).toHaveValue('SHBE1264', { timeout: 60_000 });
    const address = page.url();
    await app.button('Save').click();
    await expect(app.button('New scan')).toBeVisible();

    await app.open(address);
    await expect(page.getByText('Confirmed', { exact: true }).first()).toBeVisible();
    await expect(lotNumber).toHaveValue('SHBE1264');
    const photo = page.locator('img[src^="blob:"]').first();
    await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  });
}

test('the camera stays open in Advanced mode, and comes back for the next bottle', async ({
  app,
  page,
}) => {
  const camera = page.getByRole('dialog', { name: 'Viewfinder' });
  await app.open('/new?mode=advanced');
  await app.button('Camera').click();
  for (const count of [1, 2, 3, 4, 5, 5]) {
    await app.button('Take photo').click();
    await expect(camera.getByText(`${count} of 5`)).toBeVisible();
  }
  await expect(camera.getByText('Maximum 5 images')).toBeVisible();
  await app.expectAccessible();

  await app.button('Done').click();
  await expect(photos(page)).toHaveCount(5);
  await app.expectAccessible();
  await app.answerNextWith({});
  await app.button('Extract').click();
  await app.button('Save and scan next').click();
  await expect(camera.getByText('0 of 5')).toBeVisible();
});

test('photos outlive a change of mode and a reload', async ({ app, page }) => {
  await app.open('/new');
  await mode(page, 'Advanced').click();
  await app.addPhotos(...VIAL);
  await expect(app.button('Extract')).toBeEnabled();

  await mode(page, 'Standard').click();
  await expect(page.getByText('Remove 2 photos, or switch to Advanced')).toBeVisible();
  await page.reload();
  await expect(photos(page)).toHaveCount(3);
  await expect(app.button('Extract')).toBeDisabled();
});

test('a second photo in Standard mode replaces the first only when the user says so', async ({
  app,
  page,
}) => {
  await app.open('/new');
  await app.addPhotos(VIAL[0]);
  await expect(photos(page)).toHaveCount(1);
  const [first] = await app.storedFiles();

  await app.addPhotos(VIAL[1]);
  await app.button('Replace').click();
  await expect(photos(page)).toHaveCount(1);
  expect(await app.storedFiles()).not.toContain(first);

  await app.addPhotos(VIAL[2]);
  await app.button('Keep both').click();
  await expect(mode(page, 'Advanced')).toBeChecked();
  await expect(page.getByText('Add 1 more photo')).toBeVisible();
});

for (const [choice, scans] of [
  ['Keep draft', [{ status: 'draft' }]],
  ['Discard', []],
]) {
  test(`closing New scan with a photo asks first, and honours "${choice}"`, async ({
    app,
    page,
  }) => {
    await app.open();
    await app.button('New scan').click();
    await app.addPhotos(USUAL_SAMPLE);
    await expect(photos(page)).toHaveCount(1);
    await app.button('Close').click();
    await app.button(choice).click();

    await expect(app.button('New scan')).toBeVisible();
    expect(await app.sql('SELECT status FROM scans')).toEqual(scans);
    expect(await app.storedFiles()).toHaveLength(scans.length * 2);
  });
}

test('a denied photo library is explained, with a way to the settings', async ({ app, page }) => {
  await app.setSwitch('photoLibrary', 'denied');
  await app.open('/new');
  await app.button('Library').click();
  await expect(page.getByRole('alert')).toContainText('Photo access is off');
  await expect(app.button('Open settings')).toBeVisible();
});

test('a file that is no image gets a message and costs no other photo', async ({ app, page }) => {
  const good = upload('good.jpg', 'image/jpeg', readFileSync(samplePath(VIAL[0])));
  const message = page.getByText('A file could not be opened as an image');
  await app.open('/new?mode=advanced');
  await app.addPhotos(good, upload('broken.jpg', 'image/jpeg', Buffer.from('not a photo')), good);
  await expect(message).toBeVisible();
  await expect(photos(page)).toHaveCount(2);

  await app.addPhotos(upload('notes.txt', 'text/plain', Buffer.from('not a photo')));
  await expect(message).toBeVisible();
  await expect(photos(page)).toHaveCount(2);
});

test('a sideways 48-megapixel photo is stored upright at 2048 px, with no location', async ({
  app,
  page,
}) => {
  const sideways = sharp(samplePath(USUAL_SAMPLE))
    .resize(8000, 6000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });
  await app.open('/new');
  await app.addPhotos(upload('large.jpg', 'image/jpeg', await sideways.toBuffer()));

  const { format, width, height, exif } = await (await storedPhoto(app, page)).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1536, height: 2048 });
});

test('a transparent PNG is stored as a JPEG on white', async ({ app, page }) => {
  const clear = sharp({ create: { width: 300, height: 200, channels: 4, background: '#0000' } });
  await app.open('/new');
  await app.addPhotos(upload('label.png', 'image/png', await clear.png().toBuffer()));

  const stored = await storedPhoto(app, page);
  expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 200 });
  expect((await stored.stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('a device with no camera says so, and does not send the user to the settings', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.enumerateDevices = async () => [];
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Device not found'));
  });
  await app.open('/new');
  await app.button('Camera').click();
  await expect(page.getByRole('alert')).toContainText('No camera is available');
  await expect(app.button('Open settings')).toBeHidden();
});

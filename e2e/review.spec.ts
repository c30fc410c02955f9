import path from 'node:path';

import { test } from './support/reviewDriver';
import { expect } from './support/test';

const LOT_WITH_LETTER_O = path.join(__dirname, 'photos/lot-with-letter-o.jpg');
const VIAL = [1, 2, 3].map((view) => `dna-ligase-vial-${view}.jpg`);

const outlineIn = (area) => area.getByRole('img', { name: 'Outline on the photo' });
const widthOf = async (locator) => (await locator.boundingBox()).width;

test('a clean reading is confirmed in one tap', async ({ app, page, review }) => {
  await review.readForReal('bromosuccinimide-flat.jpg');
  await expect(review.box('Lot number')).toHaveValue('SHBE1264');
  await expect(review.field('Lot number')).toContainText('Barcode agrees');
  await expect(review.field('Expiration date')).toContainText('Not found on the label');
  await app.expectAccessible();

  await review.save();

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  expect(await review.newestScan()).toMatchObject({ lotNumber: 'SHBE1264', uncertainFields: '[]' });
});

test('a misread lot is fixed with no typing, and its history survives a reload', async ({
  app,
  page,
  review,
}) => {
  await review.readForReal(LOT_WITH_LETTER_O);
  await expect(review.box('Lot number')).toHaveValue('0440970');
  await expect(review.field('Lot number')).toContainText(
    'first character could be the digit 0 or the letter O',
  );
  await app.expectAccessible();

  await app.button('Use O440970').click();
  await expect(review.field('Lot number')).not.toContainText('Check');
  await review.save();
  await review.reloadNewest();

  await expect(review.box('Lot number')).toHaveValue('O440970');
  await expect(review.part('History')).toContainText('Lot number 0440970 → O440970');
  await page.getByRole('button', { name: 'Read from 1 photo' }).click();
  const reading = page.getByRole('dialog');
  const { modelVersion, rawText } = await review.newestScan();
  await expect(reading).toContainText(modelVersion);
  await expect(reading).toContainText(rawText);
  await expect(reading.getByText('0440970', { exact: true })).toBeVisible();
  await expect(reading.getByRole('textbox')).toHaveCount(0);
  await app.expectAccessible();
});

test('a crop opens the photo zoomed there, and double tap and pinch zoom it', async ({
  app,
  page,
  review,
}) => {
  await review.readForReal('collagenase-rotated.jpg');
  await app.button('Show the lot number on the photo').click();
  const outline = outlineIn(page.getByRole('dialog'));

  await expect.poll(() => widthOf(outline)).toBeGreaterThan(240);
  await outline.scrollIntoViewIfNeeded();
  await expect(outline).toBeInViewport({ ratio: 1 });
  await app.expectAccessible();

  await page.mouse.dblclick(195, 300, { delay: 30 });
  await expect.poll(() => widthOf(outline)).toBeLessThan(100);
  await outline.scrollIntoViewIfNeeded();
  const fitted = await widthOf(outline);

  const touch = await page.context().newCDPSession(page);
  const fingers = (type, apart) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart ? [-apart, apart].map((x, id) => ({ id, x: 195 + x, y: 450 })) : [],
    });
  await fingers('touchStart', 30);
  for (let apart = 40; apart <= 150; apart += 10) await fingers('touchMove', apart);
  await fingers('touchEnd');
  await expect.poll(() => widthOf(outline)).toBeGreaterThan(2 * fitted);
});

test('the gallery swipes, and turns to outline the focused field', async ({
  app,
  page,
  review,
}) => {
  await review.readForReal(...VIAL);
  await app.button('Enlarge photo 1').hover();
  await page.mouse.wheel(360, 0);
  await expect(app.button('Enlarge photo 2')).toBeInViewport({ ratio: 0.9 });

  for (const name of ['Catalog number', 'Lot number']) {
    await review.box(name).evaluate((box) => box.focus({ preventScroll: true }));
    await expect(outlineIn(page)).toBeInViewport({ ratio: 0.9 });
  }
});

test('markers give their reason, are counted, and stay until edited or accepted', async ({
  app,
  page,
  review,
}) => {
  await app.extractScan({
    uncertain: ['catalogNumber', 'lotNumber', 'quantity'],
    evidence: { lotNumber: { doubt: 'cutOff' } },
  });
  await expect(page.getByText('3 fields to check')).toBeVisible();
  await expect(review.field('Lot number')).toContainText('may be cut off');

  await review.box('Catalog number').pressSequentially('-1KG');
  await expect(review.box('Catalog number')).toHaveValue(/-1KG/);
  await review.field('Lot number').getByRole('button', { name: 'Looks right' }).click();
  await expect(page.getByText('1 field to check')).toBeVisible();
  await app.button('Show the next field to check').click();
  await expect(review.field('Quantity')).toBeInViewport({ ratio: 1 });

  await review.save();
  await expect(page.getByText('1 to check')).toBeVisible();
});

test('Copy gives exactly the stored raw text, and its used parts are marked', async ({
  app,
  page,
  review,
}) => {
  const rawText = `  Lot  SLCD1234\t100 µL\n\n硅胶 "dry" \n${'fine print\n'.repeat(20)}the end`;
  await app.extractScan({ rawText });
  const panel = review.part('Raw text');
  await expect(panel.getByText('SLCD1234', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'underline',
  );
  await app.button('Show all 23 lines').click();
  await expect(panel.getByText('the end')).toHaveCSS('user-select', 'text');

  await app.button('Copy').click();

  await expect(page.getByText('Raw text copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(rawText);
  expect((await review.newestScan()).rawText).toBe(rawText);
});

test('a word of the raw text is shown on the photo and fills a field', async ({
  app,
  page,
  review,
}) => {
  await review.readForReal('bromosuccinimide-flat.jpg');
  await review.part('Raw text').getByRole('button', { name: 'SLBT5647' }).click();
  await page.getByRole('checkbox', { name: 'SLBT5647' }).click();
  await expect(outlineIn(page.getByRole('dialog'))).toBeInViewport();
  await app.expectAccessible();

  await app.button('Use for lot number').click();

  await expect(review.box('Lot number')).toHaveValue('SLBT5647');
  await expect(review.box('Lot number')).toBeInViewport();
  await expect(review.field('Lot number')).not.toContainText('Barcode agrees');
});

test('a date with several readings asks, and has no badge until then', async ({
  app,
  page,
  review,
}) => {
  await app.extractScan({ expirationRaw: '03/04/2021' });
  const expired = page.getByText('Expired').filter({ visible: true });
  await expect(review.box('Expiration date')).toHaveValue('');
  await expect(review.field('Expiration date')).toContainText('Label says “03/04/2021”');
  await expect(app.button('Use 3 April 2021')).toBeVisible();
  await expect(expired).toHaveCount(0);

  await app.button('Use 4 March 2021').click();
  await expect(expired).toHaveCount(1);
  await review.save();

  expect(await review.newestScan()).toMatchObject({
    expirationDate: '2021-03-04',
    expirationRaw: '03/04/2021',
  });
});

test('Next moves through the form, which takes dates and sizes as people type them', async ({
  app,
  page,
  review,
}) => {
  await app.extractScan();
  await expect(review.box('Lot number')).toHaveAttribute('autocorrect', 'off');
  await review.box('Reagent name').focus();
  for (const [name, text] of Object.entries({
    'Reagent name': 'Ethanol',
    Manufacturer: 'Roth',
    'Catalog number': '9065.4',
    'Lot number': '0012',
    'Expiration date': 'feb 2028',
    Quantity: '2,5',
  })) {
    await expect(review.box(name)).toBeFocused();
    await review.box(name).fill(text);
    await page.keyboard.press('Enter');
  }
  await page.getByRole('radio', { name: 'L', exact: true }).click();
  await expect(review.field('Expiration date')).toContainText('29 February 2028');
  await review.save();

  expect(await review.newestScan()).toMatchObject({
    reagentName: 'Ethanol',
    lotNumber: '0012',
    expirationDate: '2028-02-29',
    expirationRaw: 'feb 2028',
    quantity: 2.5,
    unit: 'L',
  });
});

test('an error stops Save and scrolls into view', async ({ app, page, review }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.extractScan();
  await review.box('Expiration date').fill('2026-02-30');
  await app.button('Enlarge photo 1').scrollIntoViewIfNeeded();

  await app.button('Save').click();

  await expect(page.getByText('That date is not in the calendar')).toBeInViewport();
  expect((await review.newestScan()).status).toBe('extracted');
});

test('metadata is added, edited and removed, with its kind', async ({ app, page, review }) => {
  const metadata = ['Storage', 'Stray'].map((label) => ({ kind: 'other', label, value: 'read' }));
  await app.extractScan({ metadata });

  await app.button('Storage read').click();
  await review.box('Value').fill('-20 °C');
  await app.button('Done').click();
  await app.button('Stray read').click();
  await app.button('Remove').click();
  await app.button('Add metadata').click();
  await review.box('Label').fill('QC');
  await app.button('Done').click();
  await expect(page.getByText('Enter a value')).toBeVisible();
  await app.expectAccessible();
  await review.box('Value').fill('Passed');
  await page.getByRole('radio', { name: 'QC stamp' }).click();
  await app.button('Done').click();
  await review.save();

  expect(await app.sql('SELECT kind, label, value FROM metadata_items ORDER BY position')).toEqual([
    { kind: 'other', label: 'Storage', value: '-20 °C' },
    { kind: 'qc_stamp', label: 'QC', value: 'Passed' },
  ]);
  await review.reloadNewest();
  await expect(review.part('History')).toContainText('Storage: read → Storage: -20 °C');
});

test('Re-extract keeps unsaved edits, blanks nothing, and changes nothing when it fails', async ({
  app,
  page,
  review,
}) => {
  await app.extractScan();
  await review.box('Lot number').fill('MINE-1');
  await app.setSwitch('extractor', 'busy');
  await review.choose('Re-extract');
  await expect(page.getByText('Service busy, try again shortly')).toBeVisible();
  expect(await review.newestScan()).toMatchObject({ status: 'extracted', errorMessage: null });

  await app.setSwitch('extractor', null);
  await app.answerNextWith({ lotNumber: 'NEW-2', catalogNumber: 'S7653', manufacturer: null });
  await app.button('Retry').click();

  await expect(review.box('Catalog number')).toHaveValue('S7653');
  await expect(review.box('Lot number')).toHaveValue('MINE-1');
  await expect(app.button('Use NEW-2')).toBeVisible();
  await expect(review.box('Manufacturer')).toHaveValue('Sigma-Aldrich');
  await expect(review.field('Manufacturer')).toContainText('latest reading did not find');
  await expect(page.getByRole('button', { name: 'Read from 1 photo' })).toHaveCount(2);
});

test('Save and scan next opens a new scan, and a second bottle links to the first', async ({
  app,
  page,
  review,
}) => {
  await app.extractScan({ reagentName: 'First bottle' });
  await app.button('Save and scan next').click();
  await app.answerNextWith({ lotNumber: 'slcd 1234' });
  await app.addPhotos('sodium-chloride-flat.jpg');
  await app.button('Extract').click();
  await review.box('Reagent name').fill('Second bottle');

  await app.button('Open the other record').click();
  await expect(page.getByRole('heading', { name: 'First bottle' })).toBeVisible();
  await app.button('Open the other record').click();
  await expect(review.box('Reagent name')).toHaveValue('Second bottle');
});

test('leaving with unsaved edits asks first', async ({ app, page, review }) => {
  await app.extractScan();
  await review.box('Lot number').fill('EDITED');

  await app.button('Back').click();
  await app.button('Keep editing').click();
  await expect(review.box('Lot number')).toHaveValue('EDITED');
  await app.button('Back').click();
  await app.button('Discard changes').click();

  await expect(page.getByText('SLCD1234')).toBeVisible();
  await review.reloadNewest();
  await expect(review.box('Lot number')).toHaveValue('SLCD1234');
});

test('edits outlive a reload, outside the record until they are saved', async ({
  app,
  page,
  review,
}) => {
  await app.extractScan();
  await review.box('Lot number').fill('EDITED');
  await expect.poll(() => app.sql('SELECT scanId FROM unsaved_edits')).toHaveLength(1);
  await review.reloadNewest();

  await expect(page.getByText('Your unsaved edits are back')).toBeVisible();
  expect((await review.newestScan()).lotNumber).toBe('SLCD1234');
  await review.save();
  expect((await review.newestScan()).lotNumber).toBe('EDITED');
  expect(await app.sql('SELECT scanId FROM unsaved_edits')).toEqual([]);
});

test('Delete asks first, and takes the history with it', async ({ app, page, review }) => {
  await app.extractScan();
  await review.box('Lot number').fill('EDITED');
  await review.choose('Delete');
  await app.button('Cancel').click();
  expect(await app.sql('SELECT id FROM readings')).toHaveLength(1);

  await review.choose('Delete');
  await app.button('Delete').click();

  await expect(page.getByText('No scans yet')).toBeVisible();
  expect(await app.sql('SELECT id FROM readings')).toEqual([]);
});

test('a failed scan can be typed in, and a failed write keeps the form and says why', async ({
  app,
  page,
  review,
}) => {
  await app.setSwitch('extractor', 'garbage');
  await app.button('New scan').click();
  await app.addPhotos('dmem-flat.jpg');
  await app.button('Extract').click();
  await app.button('Save as draft').waitFor();
  await review.reloadNewest();
  await expect(page.getByText('Could not read label')).toBeVisible();
  await review.box('Catalog number').fill('11965-092');

  await app.setSwitch('diskFull', 'sql');
  await app.button('Save').click();
  await expect(page.getByText('out of storage')).toBeVisible();
  await expect(review.box('Catalog number')).toHaveValue('11965-092');
  await app.setSwitch('diskFull', null);
  await review.save();

  expect(await review.newestScan()).toMatchObject({
    status: 'confirmed',
    catalogNumber: '11965-092',
    errorMessage: null,
  });
});

test('a record whose photos were removed says so, and loses only Re-extract', async ({
  app,
  page,
  review,
}) => {
  await review.readForReal('bromosuccinimide-flat.jpg');
  await review.save();
  await app.sql('DELETE FROM scan_images');
  await app.sql('UPDATE scans SET photosRemovedAt = updatedAt');
  await review.reloadNewest();

  await expect(page.getByText('Photos removed after export')).toBeVisible();
  await expect(review.box('Lot number')).toHaveValue('SHBE1264');
  await expect(review.part('Raw text')).toContainText('SHBE1264');
  await app.button('More actions').click();
  await expect(page.getByRole('menuitem')).toHaveText([/Delete/]);
});

import { DateTime } from 'luxon';

import { csvRows, openWorkbook, sheetRows, valuesOf } from '@/services/export/__tests__/readBack';

import { generateFile } from './support/exportedFiles';
import { field, listedScans, radio } from './support/locators';
import { expect, test } from './support/test';

const VIAL = [1, 2, 3, 4].map((view) => `actin-antibody-vial-${view}.jpg`);
const SALT = { reagentName: 'Sodium chloride', lotNumber: 'SLCD1234', rawText: 'NaCl' };
const DMSO = { reagentName: 'Dimethyl sulfoxide', lotNumber: '23I262512', rawText: 'DMSO' };
const AGAR = { reagentName: 'Agarose', lotNumber: 'K93282817', rawText: 'Low EEO' };

const addedPhotos = (page) => page.getByRole('button', { name: /^Remove photo/ });

test.beforeEach(({ app }) => app.open());

test('1. Empty start', async ({ app, page }) => {
  await expect(page.getByText('No scans yet')).toBeVisible();
  await expect(app.button('New scan')).toBeEnabled();
});

test('2. Standard extraction', async ({ app, page }) => {
  await app.button('New scan').click();
  await expect(radio(page, 'Standard')).toBeChecked();
  await app.button('Camera').click();
  // A camera's first frames are black.
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.3);
  await app.button('Take photo').click();
  await app.button('Extract').click();

  await expect(field(page, 'Reagent name')).toHaveValue('N-Bromosuccinimide', { timeout: 60_000 });
  await expect(field(page, 'Catalog number')).toHaveValue('739513-1KG');
  await expect(field(page, 'Lot number')).toHaveValue('SHBE1264');
  await expect(page.getByRole('group', { name: 'Raw text' })).toContainText('Bromosuccinimide');
});

test('3. Advanced minimum', async ({ app, page }) => {
  await app.button('New scan').click();
  await radio(page, 'Advanced').click();
  await app.addPhotos(...VIAL.slice(0, 2));
  await expect(addedPhotos(page)).toHaveCount(2);
  await expect(page.getByText('Add 1 more photo').last()).toBeVisible();
  await expect(app.button('Extract')).toBeDisabled();

  await app.addPhotos(VIAL[2]);

  await expect(app.button('Extract')).toBeEnabled();
});

test('4. Advanced maximum', async ({ app, page }) => {
  await app.button('New scan').click();
  await radio(page, 'Advanced').click();
  await app.addPhotos(...VIAL, 'dna-ligase-vial-1.jpg');
  await expect(addedPhotos(page)).toHaveCount(5);
  await expect(page.getByText('Maximum 5 images')).toBeHidden();

  await app.button('Library').click();

  await expect(page.getByText('Maximum 5 images')).toBeVisible();
  await expect(addedPhotos(page)).toHaveCount(5);
});

test('5. Manual correction', async ({ app, page }) => {
  await app.extractScan(SALT);
  await field(page, 'Reagent name').clear();
  await field(page, 'Catalog number').clear();
  await app.button('Save').click();
  await expect(page.getByText('Enter a reagent name or a catalog number').first()).toBeVisible();
  expect(await app.sql('SELECT status FROM scans')).toEqual([{ status: 'extracted' }]);

  await field(page, 'Catalog number').fill('S9888-500G');
  await app.button('Save').click();

  await expect(listedScans(page)).toHaveText([/S9888-500G.*Confirmed/]);
});

test('6. Offline draft', async ({ app, page, context }) => {
  await context.setOffline(true);
  await app.button('New scan').click();
  await app.addPhotos('sodium-chloride-flat.jpg');
  await expect(addedPhotos(page)).toHaveCount(1);
  await expect(app.button('Extract')).toBeDisabled();
  await app.button('Done').click();
  await expect(listedScans(page)).toHaveText([/Will extract when online.*Draft/]);

  await context.setOffline(false);
  await app.button('Retry').click();

  await expect(field(page, 'Reagent name')).toHaveValue(/Sodium chloride/i, { timeout: 60_000 });
  await app.button('Back').click();
  await expect(listedScans(page)).toHaveText([/Extracted/]);
});

test('7. Search', async ({ app, page }) => {
  for (const reading of [SALT, DMSO, AGAR]) await app.saveScan(reading);
  await expect(listedScans(page)).toHaveCount(3);

  await page.getByRole('searchbox').fill('i2625');

  await expect(listedScans(page)).toHaveText([/Dimethyl sulfoxide/]);
});

test('8. CSV export', async ({ app, page }) => {
  for (const reading of [SALT, DMSO]) await app.saveScan(reading);
  await app.button('Export').click();

  const { name, content } = await generateFile(page, 'All', 'CSV');

  expect(name).toMatch(/^reagents_\d{8}_\d{4}\.csv$/);
  expect(content.toString().trimEnd().split('\r\n')).toHaveLength(3);
  expect(csvRows(content)).toMatchObject([
    { 'Reagent name': DMSO.reagentName, 'Lot number': DMSO.lotNumber, Status: 'Confirmed' },
    { 'Reagent name': SALT.reagentName, 'Lot number': SALT.lotNumber, Status: 'Confirmed' },
  ]);
});

test('9. XLSX export with metadata', async ({ app, page }) => {
  await app.saveScan({ ...SALT, metadata: [{ kind: 'qc_stamp', label: 'QC', value: 'Passed' }] });
  await app.saveScan({ ...DMSO, metadata: [{ kind: 'other', label: 'CAS', value: '67-68-5' }] });
  await app.button('Export').click();
  await page.getByRole('switch', { name: 'Include metadata' }).check();

  const { name, content } = await generateFile(page, 'XLSX');

  const workbook = await openWorkbook(content);
  expect(name).toMatch(/^reagents_\d{8}_\d{4}\.xlsx$/);
  expect(workbook.worksheets.map((sheet) => sheet.name)).toEqual(['Scans', 'Metadata']);
  expect(sheetRows(workbook, 'Scans')).toHaveLength(2);
  expect(sheetRows(workbook, 'Metadata').map(valuesOf)).toMatchObject([
    { 'Reagent name': DMSO.reagentName, Label: 'CAS', Value: '67-68-5' },
    { 'Reagent name': SALT.reagentName, Label: 'QC', Value: 'Passed' },
  ]);
});

test('10. Delete a scan', async ({ app, page }) => {
  await app.saveScan(SALT);
  const otherScansFiles = await app.storedFiles();
  await app.saveScan(DMSO);
  expect((await app.storedFiles()).length).toBeGreaterThan(otherScansFiles.length);

  await app.button('Select').click();
  await page.getByRole('checkbox', { name: DMSO.reagentName }).click();
  await app.button('Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(listedScans(page)).toHaveText([/Sodium chloride/]);
  await expect.poll(() => app.storedFiles()).toEqual(otherScansFiles);
});

test.describe(() => {
  test.use({ permissions: [] });

  test('11. Camera permission denied', async ({ app, page }) => {
    await app.button('New scan').click();
    await app.button('Camera').click();

    await expect(page.getByText('Lotmark needs the camera to photograph labels')).toBeVisible();
    const settingsOpened = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
    await app.button('Open settings').click();
    await settingsOpened;
    await expect(app.button('Library')).toBeEnabled();
  });
});

test('12. Expired badge', async ({ app, page }) => {
  await app.saveScan({ ...SALT, expirationRaw: DateTime.now().plus({ years: 1 }).toISODate() });
  await expect(listedScans(page)).not.toContainText('Expired');

  await listedScans(page).click();
  await field(page, 'Expiration date').fill(DateTime.now().minus({ days: 1 }).toISODate());
  await app.button('Save').click();

  await expect(listedScans(page)).toContainText('Expired');
});

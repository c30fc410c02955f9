import { FIXTURE_READING } from '../dev/standInExtractor';
import { seedLibrary } from './support/seedLibrary';
import { expect, test } from './support/test';

const scan = (values, status = undefined) => ({
  status,
  reading: { ...FIXTURE_READING, uncertain: [], rawText: 'Keep cool', ...values },
});

const SHELF = [
  scan({ reagentName: 'Acetone', lotNumber: '21E05', uncertain: ['lotNumber'] }, 'extracted'),
  scan({ reagentName: 'Trypsin', lotNumber: '0000123456', rawText: 'Steril\nLösung 100 µL' }),
  scan({ reagentName: 'Urea', lotNumber: 'K77', expirationRaw: '2099-03-31' }),
];
const bottles = (count) =>
  Array.from({ length: count }, (_, n) => scan({ reagentName: `Bottle ${n}` }));

const rows = (page) => page.getByRole('listitem');
const search = (page, typed) => page.getByRole('searchbox').fill(typed);
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name });

async function scrollTo(page, target) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('Scans lists the newest first, and a match in the raw text shows its line', async ({
  app,
  page,
}) => {
  await seedLibrary(page, SHELF);
  await expect(rows(page)).toContainText([
    /Acetone.*21E05.*Extracted.*1 to check/,
    /Trypsin.*2026-03-31.*Confirmed.*Expired/,
    /Urea.*2099-03-31/,
  ]);

  await search(page, 'LOSUNG μl');
  await expect(rows(page)).toHaveText([/Trypsin.*Lösung 100 µL/]);
  await expect(page.getByText('1 scan found')).toBeVisible();
  await app.expectAccessible();

  await search(page, 'toluene');
  await expect(heading(page, 'No scans match')).toBeVisible();
  await app.button('Show all scans').click();
  await expect(rows(page)).toHaveCount(3);
});

test('a selection says how many of its scans a search hides, also before deleting', async ({
  app,
  page,
}) => {
  await seedLibrary(page, SHELF);
  await rows(page).first().hover();
  await page.mouse.down();
  await expect(heading(page, '1 selected')).toBeVisible();
  await page.mouse.up();
  await search(page, 'urea');
  await expect(rows(page)).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Urea' }).check();
  await expect(page.getByText('Includes 1 scan that the search hides.')).toBeVisible();
  await app.expectAccessible();

  await app.button('Delete').click();
  await expect(page.getByRole('dialog', { name: 'Delete 2 scans?' })).toContainText(
    'Includes 1 scan',
  );
  await inDialog(page, 'Delete').click();
  await app.button('Show all scans').click();
  await expect(rows(page)).toHaveText([/Trypsin/]);
  expect(await app.storedFiles()).toHaveLength(2);
});

test('a long list scrolls to its end, and Select all takes only the matches', async ({
  app,
  page,
}) => {
  await seedLibrary(page, [...bottles(90), ...SHELF]);
  await scrollTo(page, page.getByText('Urea'));

  await search(page, 'bottle');
  await expect(page.getByText('Bottle 0')).toBeInViewport();
  await app.button('Select').click();
  await app.button('Select all').click();
  await expect(heading(page, '90 selected')).toBeVisible();
  await app.button('Delete').click();
  await inDialog(page, 'Delete').click();
  await app.button('Show all scans').click();
  await expect(rows(page)).toHaveCount(3);
});

test('drafts wait while offline, and are sent only by Extract all', async ({
  app,
  page,
  context,
}) => {
  const failed = { status: 'failed', errorMessage: 'Extraction timed out' };
  await seedLibrary(page, [{}, {}, { mode: 'advanced' }, failed]);
  await app.setSwitch('extractor', 'fixture');

  await context.setOffline(true);
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(rows(page).first()).toContainText('Will extract when online');
  await expect(app.button('Retry').first()).toBeDisabled();
  await app.expectAccessible();

  await context.setOffline(false);
  await expect(page.getByText('2 drafts waiting')).toBeVisible();
  await app.button('Extract all').click();
  await expect(rows(page)).toHaveText([
    /Extracted/,
    /Extracted/,
    /Add 2 more photos/,
    /Extraction timed out.*Retry/,
  ]);
  await expect(app.button('Extract all')).toBeHidden();
});

test('Table shares the search, marks doubtful cells and opens a record', async ({ app, page }) => {
  await seedLibrary(page, SHELF);
  await openTab(page, 'Table');
  await expect(page.getByRole('row')).toHaveCount(4);
  await app.expectAccessible();

  await openTab(page, 'Scans');
  await search(page, 'acet');
  await openTab(page, 'Table');
  await expect(page.getByRole('row')).toHaveCount(2);
  await page.getByRole('cell', { name: '21E05 To check' }).click();
  await expect(page.getByRole('textbox', { name: 'Lot number' })).toHaveValue('21E05');
});

test('the header of Table stays over its columns, scrolled down and sideways', async ({ page }) => {
  await seedLibrary(page, [...bottles(50), ...SHELF]);
  await openTab(page, 'Table');
  await scrollTo(page, page.getByRole('cell', { name: 'Urea' }));

  const cell = page.getByRole('cell', { name: 'K77' });
  const header = page.getByRole('columnheader', { name: 'Lot number' });
  await cell.scrollIntoViewIfNeeded();
  await expect(header).toBeInViewport();
  expect((await header.boundingBox()).x).toBeCloseTo((await cell.boundingBox()).x, 0);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('settings last, and an expiry shows as its own day in the chosen format', async ({
      app,
      page,
    }) => {
      await seedLibrary(page, [scan({ expirationRaw: '2026-03-31' })]);
      await openTab(page, 'Settings');
      await page.getByRole('radio', { name: 'Day first' }).click();
      await page.getByRole('radio', { name: 'Advanced' }).click();
      await page.getByRole('switch').click();
      await expect(page.getByRole('switch')).not.toBeChecked();

      await app.open('/settings');
      await expect(page.getByRole('radio', { name: 'Advanced' })).toBeChecked();
      await expect(page.getByRole('switch')).not.toBeChecked();
      await openTab(page, 'Scans');
      await expect(rows(page)).toContainText('31/03/2026');
      await openTab(page, 'Table');
      await expect(page.getByRole('cell', { name: '31/03/2026' })).toBeVisible();
    });
  });
}

test('Delete all data waits for its word, then leaves no scan and no file', async ({
  app,
  page,
}) => {
  await seedLibrary(page, SHELF);
  await search(page, 'urea');
  await openTab(page, 'Settings');
  await expect(page.getByText(/^Lotmark \d+\.\d+\.\d+$/)).toBeVisible();
  await app.expectAccessible();

  await app.button('Delete all data').click();
  const word = page.getByRole('textbox', { name: 'Type DELETE to confirm' });
  await word.fill('delet');
  await expect(inDialog(page, 'Delete all')).toBeDisabled();
  await word.fill('delete ');
  await inDialog(page, 'Delete all').click();
  await expect(page.getByText('All data deleted')).toBeVisible();

  await openTab(page, 'Scans');
  await expect(heading(page, 'No scans yet')).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);
});

test('a setting that cannot be saved says so and stays as it was', async ({ app, page }) => {
  await app.open('/settings');
  await app.setSwitch('diskFull', 'sql');
  await page.getByRole('switch').click();

  await expect(page.getByRole('alert')).toContainText('out of storage');
  await expect(page.getByRole('switch')).toBeChecked();
});

test('a list that cannot be read says so, and Retry brings it back', async ({ app, page }) => {
  await seedLibrary(page, SHELF);
  await expect(rows(page)).toHaveCount(3);
  await app.sql('ALTER TABLE scan_images RENAME TO misplaced');
  await search(page, 'urea');
  await expect(heading(page, 'Scans could not be loaded')).toBeVisible();

  await app.sql('ALTER TABLE misplaced RENAME TO scan_images');
  await app.button('Retry').click();
  await expect(rows(page)).toHaveText([/Urea/]);
});

import { csvRows, openWorkbook, sheetRows, valuesOf } from '@/services/export/__tests__/readBack';

import { generateFile } from './support/exportedFiles';
import { field, listedScans, radio } from './support/locators';
import { expect, test } from './support/test';

const exported = {
  xlsx: async (page) =>
    sheetRows(await openWorkbook((await generateFile(page, 'XLSX')).content), 'Scans').map(
      valuesOf,
    ),
  csv: async (page, destination) => csvRows((await generateFile(page, 'CSV', destination)).content),
  json: async (page) => JSON.parse((await generateFile(page, 'JSON')).content),
};

/** Confirmed records with the lots L1, L2…, oldest first. */
async function openWithRecords(app, count, route) {
  await app.sql(
    `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?),
       times AS (SELECT n, strftime('%Y-%m-%dT%H:%M:%fZ', 1.7e9 + n, 'unixepoch') AS at FROM numbers)
     INSERT INTO scans (id, createdAt, updatedAt, mode, status, reagentName, lotNumber)
     SELECT 'scan-' || n, at, at, 'standard', 'confirmed', 'Agarose', 'L' || n FROM times`,
    [count],
  );
  await app.open(route);
}

test.beforeEach(({ app }) => app.open());

test('Generate is disabled while no record is in scope', async ({ app, page }) => {
  await app.open('/export');
  await expect(app.button('Generate')).toBeDisabled();
  await app.expectAccessible();

  await openWithRecords(app, 1, '/');
  await page.getByRole('searchbox').fill('no such reagent');
  await app.button('Export').click();
  await expect(page.getByText('No records to export')).toBeVisible();
  await expect(app.button('Generate')).toBeDisabled();

  await radio(page, 'All').click();
  await expect(app.button('Generate')).toBeEnabled();
});

test('each scope exports its own records, newest first', async ({ app, page }) => {
  for (const reagentName of ['Tris base', 'Glycine', 'Tris-HCl'])
    await app.saveScan({ reagentName });
  await app.button('Select').click();
  await page.getByRole('checkbox', { name: /Glycine/ }).click();
  await page.getByRole('searchbox').fill('tris');
  await app.button('Export').click();
  const names = async () => (await exported.json(page)).map((scan) => scan.reagentName);

  await expect(radio(page, 'Selected')).toBeChecked();
  expect(await names()).toEqual(['Glycine']);
  await radio(page, 'Filtered').click();
  expect(await names()).toEqual(['Tris-HCl', 'Tris base']);
  await radio(page, 'All').click();
  expect(await names()).toEqual(['Tris-HCl', 'Glycine', 'Tris base']);
});

test('editing, search and export work offline', async ({ app, page, context }) => {
  await openWithRecords(app, 2, '/');
  await context.setOffline(true);
  await expect(page.getByText('You are offline')).toBeVisible();

  await listedScans(page).last().click();
  await field(page, 'Lot number').fill('COLD-ROOM-7');
  await app.button('Save').click();
  await page.getByRole('searchbox').fill('cold room');
  await expect(listedScans(page)).toHaveText([/COLD-ROOM-7/]);
  await app.button('Export').click();

  expect(await exported.xlsx(page)).toMatchObject([{ 'Lot number': 'COLD-ROOM-7' }]);
});

test('values that other tools mangle survive entry, search and export', async ({ app, page }) => {
  const titles = ['Reagent name', 'Manufacturer', 'Catalog number', 'Lot number'];
  const keys = ['reagentName', 'manufacturer', 'catalogNumber', 'lotNumber'];
  const records = [
    ['N,N-Dimethyl "dry"', '@lab', '75-09-2', '0000123456'],
    ['Lösung 100 µL 70%', '-20 °C', '27810.290', '21E05'],
    ['硅胶 700', '=1+1', 'S9888-500G', '3-12'],
    ['Tris', 'Merck', '21E05', '+A123B'],
  ];
  await openWithRecords(app, records.length, '/');
  for (const [row, values] of records.entries()) {
    await listedScans(page).nth(row).click();
    for (const [column, title] of titles.entries()) await field(page, title).fill(values[column]);
    await app.button('Save').click();
  }

  const spellings = {
    ul: 'µL',
    μl: 'µL',
    LÖSUNG: 'Lösung',
    losung: 'Lösung',
    's9888 500g': 'S9888',
  };
  for (const search of [...records.flat(), '70%', '硅胶', ...Object.keys(spellings)]) {
    const holders = records.filter((values) => values.join().includes(spellings[search] ?? search));
    await page.getByRole('searchbox').clear();
    await expect(listedScans(page)).toHaveCount(records.length);
    await page.getByRole('searchbox').fill(search);
    await expect(listedScans(page), search).toHaveCount(holders.length);
    await expect(listedScans(page), search).toContainText(holders.map(([name]) => name));
  }

  await app.button('Export').click();
  await radio(page, 'All').click();
  const columns = (rows, names) => rows.map((row) => names.map((name) => row[name]));
  expect(columns(await exported.xlsx(page), titles)).toEqual(records);
  expect(columns(await exported.json(page), keys)).toEqual(records);
  expect(columns(await exported.csv(page, 'LIMS import'), keys)).toEqual(records);
  const guarded = columns(await exported.csv(page, 'Spreadsheet'), titles).flat();
  expect(guarded.filter((cell) => !records.flat().includes(cell))).toEqual([
    "'@lab",
    "'-20 °C",
    "'=1+1",
    "'+A123B",
  ]);
});

test('raw text of 40,000 characters is searched to its end and exported whole', async ({
  app,
  page,
}) => {
  const rawText = `${'Store "dry", at 4 °C'.repeat(10)}\n`.repeat(200) + 'Endnote';
  await openWithRecords(app, 1, '/');
  await app.saveScan({ rawText });
  await page.getByRole('searchbox').fill('endnote');
  await app.button('Export').click();

  const [row] = await exported.xlsx(page);
  expect(row['Raw text'] + row['Raw text (2)']).toBe(rawText);
  expect(await exported.csv(page, 'Spreadsheet')).toMatchObject([{ 'Raw text': rawText }]);
  expect(await exported.json(page)).toMatchObject([{ rawText }]);

  await page.getByRole('switch', { name: 'Include raw text' }).uncheck();
  await page.getByRole('switch', { name: 'Include metadata' }).uncheck();
  expect(Object.keys((await exported.xlsx(page))[0]).at(-1)).toBe('Scan ID');
});

for (const [timezoneId, localTime] of [
  ['America/Los_Angeles', '2026-01-15T03:30'],
  ['Pacific/Auckland', '2026-01-16T00:30'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an expiry is the same day on screen and in every format', async ({ app, page }) => {
      await page.clock.setSystemTime('2026-01-15T11:30:00Z');
      await app.saveScan({ expirationRaw: '2026-03-31' });
      await expect(listedScans(page)).toContainText('2026-03-31');
      await app.button('Export').click();

      const [row] = await exported.xlsx(page);
      expect(row['Expiration date'].toISOString()).toBe('2026-03-31T00:00:00.000Z');
      expect(row.Scanned.toISOString()).toContain(localTime);
      expect(await exported.csv(page, 'Spreadsheet')).toMatchObject([
        { 'Expiration date': '2026-03-31' },
      ]);
      expect(await exported.json(page)).toMatchObject([{ expirationDate: '2026-03-31' }]);
    });
  });
}

test('unreviewed records are counted, and so are codes that a CSV puts at risk', async ({
  app,
  page,
}) => {
  await app.saveScan({ lotNumber: '0000123456', catalogNumber: '3-12', uncertain: ['lotNumber'] });
  await app.extractScan({ uncertain: ['manufacturer'] });
  await app.open('/export');
  await expect(radio(page, 'XLSX')).toBeChecked();
  await expect(page.getByText('1 record not confirmed')).toBeVisible();
  await expect(page.getByText('2 records with fields to check')).toBeVisible();

  await radio(page, 'CSV').click();
  await expect(radio(page, 'Spreadsheet')).toBeChecked();
  await expect(page.getByText('A spreadsheet could change 2 codes')).toBeVisible();
  await app.expectAccessible();

  await app.button('Use XLSX').click();
  await expect(radio(page, 'XLSX')).toBeChecked();
});

for (const part of ['files', 'sql']) {
  test(`with no room for ${part}, an export says why and leaves nothing`, async ({ app, page }) => {
    await openWithRecords(app, 1, '/export');
    await app.setSwitch('diskFull', part);
    await app.button('Generate').click();

    await expect(page.getByRole('alert')).toContainText('out of storage');
    expect(await app.storedFiles()).toEqual([]);
    expect(await app.sql('SELECT * FROM export_jobs')).toEqual([]);

    await app.setSwitch('diskFull', null);
    expect(await exported.xlsx(page)).toHaveLength(1);
    await expect(page.getByText('out of storage')).toBeHidden();
  });
}

test('a large export shows progress, and a double tap makes one file', async ({ app, page }) => {
  await openWithRecords(app, 3000, '/export');
  const shared = page.waitForEvent('download');

  await Promise.all([
    page.waitForFunction(() => document.querySelector('[aria-label="Export progress"]')),
    app.button('Generate').dblclick(),
  ]);

  await shared;
  await expect(app.button('Generate')).toBeEnabled();
  const jobs = await app.sql('SELECT json_array_length(scanIds) AS scans FROM export_jobs');
  expect(jobs).toEqual([{ scans: 3000 }]);
  expect(await app.storedFiles()).toHaveLength(1);
});

test('with "Keep images after export" off, photos of settled records go on request', async ({
  app,
  page,
}) => {
  const lotsWithPhotos = () =>
    app.sql('SELECT lotNumber FROM scans JOIN scan_images ON scanId = scans.id ORDER BY 1');
  await app.saveScan({ lotNumber: 'SETTLED' });
  const settledFiles = await app.storedFiles();
  await app.saveScan({ lotNumber: 'MARKED', uncertain: ['lotNumber'] });
  await app.extractScan({ lotNumber: 'UNCONFIRMED' });
  await app.button('Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Keep images after export' }).click();
  await page.getByRole('tab', { name: 'Scans' }).click();
  await app.button('Export').click();

  await generateFile(page);
  await expect(page.getByRole('dialog', { name: 'Remove 1 photo?' })).toBeVisible();
  await app.button('Keep photos').click();
  expect(await lotsWithPhotos()).toHaveLength(3);

  await generateFile(page);
  await app.button('Remove photos').click();
  await expect(page.getByText('1 photo removed')).toBeVisible();
  expect(await lotsWithPhotos()).toEqual([{ lotNumber: 'MARKED' }, { lotNumber: 'UNCONFIRMED' }]);
  expect((await app.storedFiles()).filter((name) => settledFiles.includes(name))).toEqual([]);
});

import { AppDriver } from './support/appDriver';
import { expect, test } from './support/test';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('each tab opens its screen and reads as selected', async ({ app, page }) => {
  await app.open();
  for (const name of ['Table', 'Settings', 'Scans']) {
    await page.getByRole('tab', { name }).click();
    await expect(heading(page, name)).toBeVisible();
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(name);
  }
});

test('an unknown link, the sitemap among them, leads back to Scans', async ({ app, page }) => {
  await app.open('/_sitemap');
  await expect(heading(page, 'Nothing here')).toBeVisible();
  await app.expectAccessible();

  await app.button('Go to Scans').click();
  await expect(heading(page, 'No scans yet')).toBeVisible();
});

test('a second tab says so, and opens the records once the first is closed', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await app.saveScan({ reagentName: 'Acetone' });

  const secondPage = await context.newPage();
  const second = new AppDriver(secondPage);
  await second.open();
  await expect(secondPage.getByText('open in another tab')).toBeVisible();
  await second.expectAccessible();

  await page.close();
  await second.button('Retry').click();
  await expect(secondPage.getByText('Acetone')).toBeVisible();
});

test('records from a newer Lotmark are refused, also on Retry', async ({ app, page }) => {
  await app.open();
  await app.sql('PRAGMA user_version = 99');
  await app.open();
  await expect(page.getByText('saved by a newer Lotmark')).toBeVisible();

  await app.button('Retry').click();
  await expect(page.getByText('saved by a newer Lotmark')).toBeVisible();
});

test('a screen that crashes says so, and Retry brings the app back', async ({
  app,
  page,
  consoleErrors,
}) => {
  await app.open();
  await app.saveScan({ reagentName: 'Acetone' });
  await app.sql(`UPDATE scans SET uncertainFields = 'null'`);
  await page.reload();
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  expect(consoleErrors.splice(0).join()).toContain('TypeError');

  await app.sql(`UPDATE scans SET uncertainFields = '[]'`);
  await app.button('Retry').click();
  await expect(page.getByText('Acetone')).toBeVisible();
});

import { expect, test } from './support/test';

test('an unknown link says so, and there is no sitemap', async ({ app, page }) => {
  await app.open('/_sitemap');
  await expect(page.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
  await app.expectAccessible();
});

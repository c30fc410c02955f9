import type { Page } from '@playwright/test';

import type { Scan } from '@/core/scan';

import type { AppDriver } from './appDriver';
import { test as base } from './test';

/** The parts of the Review screen, and the steps that its tests share. */
class ReviewDriver {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
  ) {}

  box(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** A box with its label, crop, marker and choices. */
  field(name: string) {
    return this.page.getByRole('group').filter({ has: this.box(name) });
  }

  part(name: 'Raw text' | 'History') {
    return this.page.getByRole('group', { name });
  }

  /** Reads sample photos through the real relay. */
  async readForReal(...photos: string[]) {
    await this.app.button('New scan').click();
    if (photos.length > 1) await this.page.getByRole('radio', { name: 'Advanced' }).click();
    await this.app.addPhotos(...photos);
    await this.app.button('Extract').click();
    await this.app.button('Save').waitFor();
  }

  async choose(menuItem: string) {
    await this.app.button('More actions').click();
    await this.page.getByRole('menuitem', { name: menuItem }).click();
  }

  async save() {
    await this.app.button('Save').click();
    await this.app.button('New scan').waitFor();
  }

  async newestScan() {
    const [scan] = await this.app.sql<Scan>('SELECT * FROM scans ORDER BY createdAt DESC');
    return scan;
  }

  async reloadNewest() {
    await this.app.open(`/scan/${(await this.newestScan())?.id}`);
  }
}

export const test = base.extend<{ review: ReviewDriver }>({
  review: async ({ page, app }, provide) => {
    await app.open();
    await provide(new ReviewDriver(page, app));
  },
});

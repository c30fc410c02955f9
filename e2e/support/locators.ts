import type { Page } from '@playwright/test';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name });

/** By the start of its name, which goes on with its hint. */
export const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) });

export const listedScans = (page: Page) =>
  page.getByRole('list', { name: 'Scans' }).getByRole('listitem');

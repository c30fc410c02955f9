import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { radio } from './locators';

/** On the Export screen: makes the choices, presses Generate and takes what is shared. */
export async function generateFile(page: Page, ...choices: string[]) {
  for (const choice of choices) await radio(page, choice).click();
  const shared = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Generate' }).click();
  const download = await shared;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

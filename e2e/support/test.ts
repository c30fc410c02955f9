import { test as base, expect } from '@playwright/test';

import { AppDriver } from './appDriver';

// Chromium's own line about a refused extraction, or about the tab's icon while offline.
const isStagedNetworkFault = (text: string, url: string) =>
  (text.startsWith('Failed to load resource') && url.endsWith('/extract')) ||
  (text.endsWith('ERR_INTERNET_DISCONNECTED') && url.endsWith('/favicon.ico'));

export const test = base.extend<{ app: AppDriver; consoleErrors: string[] }>({
  app: ({ page }, provide) => provide(new AppDriver(page)),

  /** Any error left in this list fails the test. */
  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(String(event.error().stack)));
      context.on('console', (message) => {
        const expected = isStagedNetworkFault(message.text(), message.location().url);
        if (message.type() === 'error' && !expected) errors.push(message.text());
      });
      await provide(errors);
      expect(errors, 'errors in the browser console').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

import type { Page } from '@playwright/test';

/** Makes every IndexedDB write fail until the page reloads. */
export function simulateFullStorage(page: Page): Promise<void> {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
}

/** Leaves requests that match `urlPattern` without a response. */
export async function stallRequests(page: Page, urlPattern: RegExp): Promise<void> {
  await page.route(urlPattern, () => undefined);
}

export async function failRequests(page: Page, urlPattern: RegExp): Promise<void> {
  await page.route(urlPattern, (route) => route.fulfill({ status: 500 }));
}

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

export async function failRequests(page: Page, urlPattern: RegExp, status = 500): Promise<void> {
  await page.route(urlPattern, (route) => route.fulfill({ status }));
}

/** Leaves every later IndexedDB write unconfirmed until the page reloads. */
export function stallStorageWrites(page: Page): Promise<void> {
  return page.evaluate(() => {
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set: () => undefined });
  });
}

/** Makes the stored record of `courseId` invalid JSON on every write until the page reloads. */
export function corruptCourseWrites(page: Page, courseId: string): Promise<void> {
  return page.evaluate((keySuffix) => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function putCorruptValue(value, key): IDBRequest<IDBValidKey> {
      return put.call(this, String(key).endsWith(keySuffix) ? '{' : value, key);
    };
  }, `/course/${courseId}`);
}

import type { Page } from '@playwright/test';

/** Delays the requests that match `url` until the returned function is called. */
export async function holdRequests(page: Page, url: RegExp) {
  let releaseRequests = () => {};
  const released = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await page.route(url, async route => {
    await released;
    await route.continue();
  });
  return releaseRequests;
}

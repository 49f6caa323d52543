import { test as baseTest, expect, type Page } from '@playwright/test';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../support/testServer';
import { createAppPage, type AppOptions } from './appPage';
import { getPreviewUrl } from './previewBuild';

export { expect };
export * from './appPage';

// The server starts its TypeScript video worker with this process's execArgv.
process.execArgv.push('--import', 'tsx');

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server on an empty database that belongs to this test alone. */
  server: TestServer;
  /** Starts the app on a new phone. An uncaught error or a crash report fails the test. */
  openApp: (options?: AppOptions) => Promise<Page>;
}

function collectPageErrors(page: Page, pageErrors: string[]) {
  page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
  page.on('console', message => {
    // Chromium's own messages, such as those for a failed request, have no arguments.
    if (message.type() === 'error' && message.args().length > 0) {
      pageErrors.push(message.text());
    }
  });
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startTestServer({
      ...serverOptions,
      settings: { CORS_ORIGINS: getPreviewUrl(), ...serverOptions.settings },
    });
    await use(server);
    await server.stop();
  },

  async openApp({ browser, server }, use) {
    const pages: Page[] = [];
    const pageErrors: string[] = [];
    await use(async (options = {}) => {
      const page = await createAppPage(browser, server.url, options);
      pages.push(page);
      collectPageErrors(page, pageErrors);
      await page.goto('/');
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

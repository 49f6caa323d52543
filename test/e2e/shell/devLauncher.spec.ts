import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { expect, test, type Page } from '@playwright/test';
import { getDevDatabaseUrl, replaceDatabaseName } from '../../../dev/database';
import { removeDevState } from '../../../dev/launcher/devState';
import { ApiClient } from '../../support/apiClient';
import { findFreePort } from '../../support/serverProcess';
import { getPreviewUrl } from '../support/previewBuild';

/** On its first start, Vite bundles every dependency. */
const COLD_START_TIMEOUT_MS = 120_000;

function spawnLauncher(variables: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/index.ts'], {
    env: {
      ...process.env,
      // Playwright sets this, and Node.js prints a warning if NO_COLOR is set too.
      FORCE_COLOR: undefined,
      NODE_ENV: 'development',
      PORT: '0',
      PREVIEW_PORT: '0',
      ...variables,
    },
  });

  async function readUrl() {
    for await (const line of createInterface(child.stdout)) {
      const [, url] = line.split('Homefolk is running at ');
      if (url) {
        return url;
      }
    }
    throw new Error(`The launcher exited: ${(await exit).errorOutput}`);
  }

  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], errorOutput]) => ({ exitCode, errorOutput }),
  );
  return { child, readUrl, exit };
}

async function signInFromPanel(page: Page, url: string, name: string) {
  await page.goto(url);
  await page
    .getByRole('button', { name })
    .click({ timeout: COLD_START_TIMEOUT_MS });
  await page
    .frameLocator('iframe')
    .getByRole('tab', { name: 'Discover' })
    .waitFor({ timeout: COLD_START_TIMEOUT_MS });
}

test.describe('on a database that does not exist yet', () => {
  test.describe.configure({ mode: 'serial' });
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `homefolk_test_${randomBytes(6).toString('hex')}`,
  );
  let launcher: ReturnType<typeof spawnLauncher>;
  let url: string;
  let serverPort: number;

  test.beforeAll(async () => {
    test.setTimeout(300_000);
    serverPort = await findFreePort();
    launcher = spawnLauncher({
      DATABASE_URL: databaseUrl,
      PORT: String(serverPort),
    });
    url = await launcher.readUrl();
  });

  test.afterAll(async () => {
    launcher.child.kill('SIGKILL');
    await removeDevState(databaseUrl);
  });

  test('two browser tabs sign in as two test logins', async ({ context }) => {
    test.slow();
    const firstTab = await context.newPage();
    await signInFromPanel(firstTab, url, 'Amara');
    await signInFromPanel(await context.newPage(), url, 'Tunde');

    const meResponse = firstTab.waitForResponse('**/api/me');
    await firstTab.getByRole('button', { name: 'Restart the app' }).click();

    expect(await (await meResponse).json()).toMatchObject({
      firstName: 'Amara',
    });
  });

  test("a sign-in code arrives in the panel's inbox", async ({ page }) => {
    await page.goto(url);

    await new ApiClient(`http://127.0.0.1:${serverPort}`).request(
      'POST /auth/code',
      { body: { email: 'newcomer@example.com' } },
    );

    await expect(
      page.getByRole('region', { name: 'Inbox' }).getByRole('button'),
    ).toHaveText(/^\d{6}$/);
  });

  test('Ctrl-C ends every service', async () => {
    launcher.child.kill('SIGINT');

    expect(await launcher.exit).toMatchObject({ exitCode: 0 });
  });
});

test('a busy port gets a one-line message that names the setting', async () => {
  const { exit } = spawnLauncher({
    PREVIEW_PORT: new URL(getPreviewUrl()).port,
  });

  expect(await exit).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(
      /^Port \d+ is in use.*PREVIEW_PORT.*\n$/,
    ),
  });
});

test('an unreachable database gets a one-line message that names the setting', async () => {
  const { exit } = spawnLauncher({
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/homefolk`,
  });

  expect(await exit).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(
      /^Cannot connect to PostgreSQL.*DATABASE_URL.*\n$/,
    ),
  });
});

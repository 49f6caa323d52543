import type { AppLocale } from '@homefolk/contract/rules/locales';
import type { Browser, Page } from '@playwright/test';
import { sql } from '../../server/src/db/sql';
import { createAppPage, type AppOptions } from '../../test/e2e/support/appPage';
import { getPreviewUrl } from '../../test/e2e/support/previewBuild';
import {
  startTestServer,
  type TestServer,
} from '../../test/support/testServer';
import { seedDatabase } from '../seed';
import { createLocalReceiptGateways } from '../standIns/localReceiptGateways';
import { createLocalSignInGateways } from '../standIns/localSignInGateways';
import { AppDriver } from './AppDriver';
import type { Scene, Tour } from './scene';
import { createSceneMembers } from './sceneMembers';

export interface PhoneOptions extends Pick<
  AppOptions,
  'appearance' | 'width' | 'height' | 'pixelRatio'
> {
  locale: AppLocale;
  extraCss?: string;
}

export interface TourEnvironment {
  browser: Browser;
  server: TestServer;
}

/** Starts the real server on a throw-away database that holds the dev seed. */
export async function startSeededServer(): Promise<TestServer> {
  const server = await startTestServer({
    settings: { CORS_ORIGINS: getPreviewUrl() },
    gateways: createLocalReceiptGateways(),
  });
  Object.assign(
    server.context.gateways,
    createLocalSignInGateways(server.inbox.mails),
  );
  try {
    await seedDatabase(server.context);
    await createSceneMembers(server);
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}

async function signInMember(server: TestServer, login: string) {
  const email = `${login}@homefolk.example`;
  const { id } = await server.context.db.queryOne<{ id: string }>(sql`
    SELECT users.id FROM users LEFT JOIN identities ON user_id = users.id
    WHERE identifier = ${email} OR lower(first_name) = ${login}
    ORDER BY identifier NULLS LAST LIMIT 1`);
  return server.signInMember(id);
}

/** Opens the scenes of `tour` on a new phone, and calls `onScene` when each has loaded. */
export async function runTour(
  { browser, server }: TourEnvironment,
  tour: Tour,
  phone: PhoneOptions,
  onScene: (page: Page, scene: Scene) => Promise<void>,
): Promise<void> {
  const member = tour.login
    ? await signInMember(server, tour.login)
    : undefined;
  const page = await createAppPage(browser, server.url, { ...phone, member });
  const app = new AppDriver(page, server, phone.locale);
  try {
    await page.addInitScript(css => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets = [styleSheet];
    }, phone.extraCss ?? '');
    await app.start();
    for (const scene of tour.scenes) {
      await scene.open?.(app).catch(async error => {
        const snapshot = await page.getByRole('main').ariaSnapshot();
        throw new Error(
          `Scene "${scene.name}" did not open: ${error}\n${snapshot}`,
        );
      });
      await app.waitUntilIdle();
      await onScene(page, scene);
    }
  } finally {
    await page.context().close();
  }
}

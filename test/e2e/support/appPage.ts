import { join } from 'node:path';
import type { Browser, Page } from '@playwright/test';
import {
  NEXT_SESSION_STORAGE_KEY,
  SERVER_URL_STORAGE_KEY,
  type PreviewSession,
} from '../../../dev/preview/previewBridge';
import {
  SIMULATION_STORAGE_KEY,
  type Simulation,
} from '../../../dev/standIns/browser/simulation';
import type { TabName } from '../../../mobile/src/navigation';
import { getPreviewUrl, PREVIEW_BUILD_DIRECTORY } from './previewBuild';

const TAB_NAMES: TabName[] = ['Discover', 'Feed', 'Requests', 'Chats', 'Me'];

export interface AppOptions {
  /** The signed-in member. Without one, the app opens on Welcome. */
  member?: { id: string; token: string };
  /** The phone's language, as a BCP 47 tag. */
  locale?: string;
  timeZone?: string;
  appearance?: 'light' | 'dark';
  width?: number;
  height?: number;
  pixelRatio?: number;
  simulation?: Partial<Simulation>;
}

function createInitialStorage(
  serverUrl: string,
  { member, simulation = {} }: AppOptions,
) {
  // The app reports its position on start, and the default position would move the member.
  const locationStatus =
    member && !simulation.coordinates ? 'denied' : 'located';
  const storage: Record<string, string> = {
    [SERVER_URL_STORAGE_KEY]: serverUrl,
    [SIMULATION_STORAGE_KEY]: JSON.stringify({ locationStatus, ...simulation }),
  };
  if (member) {
    const session: PreviewSession = {
      token: member.token,
      memberId: member.id,
    };
    storage[NEXT_SESSION_STORAGE_KEY] = JSON.stringify(session);
  }
  return storage;
}

/** Creates a page in a browser context of its own, which acts as one phone. `page.goto('/')` starts the app. */
export async function createAppPage(
  browser: Browser,
  serverUrl: string,
  options: AppOptions,
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: getPreviewUrl(),
    locale: options.locale ?? 'en-GB',
    timezoneId: options.timeZone ?? 'Europe/London',
    colorScheme: options.appearance ?? 'light',
    viewport: { width: options.width ?? 390, height: options.height ?? 844 },
    deviceScaleFactor: options.pixelRatio,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await context.addInitScript(
    initialStorage => {
      if (location.protocol === 'http:' && sessionStorage.length === 0) {
        Object.assign(sessionStorage, initialStorage);
      }
    },
    createInitialStorage(serverUrl, options),
  );
  return context.newPage();
}

/** Presses a bottom tab, in any language. */
export async function openTab(page: Page, name: TabName): Promise<void> {
  const tabBar = page.getByTestId('tab-bar');
  await tabBar.getByRole('tab').nth(TAB_NAMES.indexOf(name)).click();
}

/** Waits until the fonts have loaded and the latest change is drawn. */
export function waitForPaint(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Cuts the network. The app's own files stay available, as they do on a phone. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${getPreviewUrl()}/**`, route => {
    const { pathname } = new URL(route.request().url());
    const fileName = pathname === '/' ? 'index.html' : pathname;
    return route.fulfill({ path: join(PREVIEW_BUILD_DIRECTORY, fileName) });
  });
  // A page that a route fulfils has no IP address, so it needs this permission to reach the test server.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** Kills the app and starts it again with what it has stored. It also works offline. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
}

/** Sends the app to the background and brings it back. */
export async function foregroundApp(page: Page): Promise<void> {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}

/** Changes what the phone reports: its position, its permissions and the faces in a selfie. */
export async function updateSimulation(
  page: Page,
  changes: Partial<Simulation>,
): Promise<void> {
  await page.evaluate(
    ({ key, values }) => {
      const simulation = JSON.parse(sessionStorage.getItem(key) ?? '{}');
      sessionStorage.setItem(key, JSON.stringify({ ...simulation, ...values }));
    },
    { key: SIMULATION_STORAGE_KEY, values: changes },
  );
}

import { APP_LOCALES, type AppLocale } from '@homefolk/contract/rules/locales';
import type { Page } from '@playwright/test';
import {
  readMessage,
  type MessageKey,
} from '../../../dev/screenshots/catalogs';
import { expect, openTab, test } from '../support/fixtures';

const MIRRORED_LOCALES = ['ar', 'fa', 'ur'];

/** Each tab with a text of its top screen. The Requests tab has Connections open. */
const TABS = [
  {
    name: 'Discover',
    labelKey: 'shell:tabs.discover',
    textKey: 'discovery:empty.title',
  },
  { name: 'Feed', labelKey: 'shell:tabs.feed', textKey: 'feed:empty.title' },
  {
    name: 'Requests',
    labelKey: 'shell:tabs.requests',
    textKey: 'connections:list.empty.title',
  },
  {
    name: 'Chats',
    labelKey: 'shell:tabs.chats',
    textKey: 'chat:list.empty.title',
  },
  {
    name: 'Me',
    labelKey: 'shell:tabs.me',
    textKey: 'accounts:me.trustSection',
  },
] as const;

function pressButton(page: Page, locale: AppLocale, key: MessageKey) {
  return page
    .getByRole('button', { name: readMessage(locale, key) })
    .first()
    .click();
}

async function mountScreens(page: Page, locale: AppLocale) {
  await openTab(page, 'Feed');
  await openTab(page, 'Requests');
  await pressButton(page, locale, 'connections:list.title');
  await openTab(page, 'Chats');
  await openTab(page, 'Me');
}

for (const locale of APP_LOCALES) {
  const initialLocale = locale === 'en' ? 'ar' : 'en';

  test(`acceptance check 12: switching to "${locale}" relabels the open screens without a restart`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp({
      member: await server.createMember(),
      locale: initialLocale,
    });
    await mountScreens(page, initialLocale);
    const startTime = await page.evaluate(() => performance.timeOrigin);

    await pressButton(page, initialLocale, 'accounts:language');
    await page.getByRole('radio').nth(APP_LOCALES.indexOf(locale)).click();

    const tabs = page.getByTestId('tab-bar').getByRole('tab');
    await expect(tabs).toHaveText(
      TABS.map(({ labelKey }) => readMessage(locale, labelKey)),
    );
    for (const { name, textKey } of TABS) {
      await openTab(page, name);
      await expect(
        page.getByRole('heading', {
          name: readMessage(locale, textKey),
          exact: true,
        }),
      ).toBeVisible();
    }
    const [firstTabX = 0, secondTabX = 0] = await tabs.evaluateAll(elements =>
      elements.map(element => element.getBoundingClientRect().x),
    );
    expect(firstTabX > secondTabX, 'the layout is mirrored').toBe(
      MIRRORED_LOCALES.includes(locale),
    );
    expect(await page.evaluate(() => performance.timeOrigin)).toBe(startTime);
  });
}

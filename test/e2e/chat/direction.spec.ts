import type { Page } from '@playwright/test';
import { getButton } from '../support/controls';
import { expect, openTab } from '../support/fixtures';
import { getChatRow, getComposer } from './chatPage';
import { test } from './directChat';

const SCREEN_CENTER_X = 195;
const LABELS = {
  en: { back: 'Back', language: /^Language/, name: 'English', send: 'Send' },
  ar: { back: 'رجوع', language: /^اللغة/, name: 'العربية', send: 'إرسال' },
};

type Labels = typeof LABELS.en;

/** Leaves the conversation, changes the app's language and opens the conversation again. */
async function switchLanguage(page: Page, from: Labels, to: Labels) {
  await getButton(page, from.back).click();
  await openTab(page, 'Me');
  await page.getByRole('button', { name: from.language }).click();
  await page.getByRole('radio', { name: to.name }).click();
  await openTab(page, 'Chats');
  await getChatRow(page, 'Tunde').click();
}

async function getSendButtonX(page: Page, labels: Labels) {
  return (await getButton(page, labels.send).boundingBox())?.x;
}

for (const { locale, text, direction } of [
  { locale: 'en', text: 'مرحبا بكم في Berlin!', direction: 'rtl' },
  { locale: 'ar', text: 'Hello!', direction: 'ltr' },
]) {
  test(`a message in ${direction} script keeps its direction in the ${locale} app`, async ({
    chat,
    openApp,
  }) => {
    await chat.sendAsTunde(text);
    const page = await openApp({ member: chat.amara, locale });

    await openTab(page, 'Chats');
    await getChatRow(page, 'Tunde').click();

    await expect(
      page.getByRole('article').getByText(text, { exact: true }),
    ).toHaveCSS('direction', direction);
  });
}

test('switching to Arabic and back mirrors the conversation and keeps the draft', async ({
  chat,
}) => {
  const page = await chat.openAsAmara();
  await getComposer(page).fill('Half a thought');

  await switchLanguage(page, LABELS.en, LABELS.ar);
  expect(await getSendButtonX(page, LABELS.ar)).toBeLessThan(SCREEN_CENTER_X);

  await switchLanguage(page, LABELS.ar, LABELS.en);
  expect(await getSendButtonX(page, LABELS.en)).toBeGreaterThan(
    SCREEN_CENTER_X,
  );
  await expect(getComposer(page)).toHaveValue('Half a thought');
});

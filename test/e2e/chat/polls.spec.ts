import type { Page } from '@playwright/test';
import { chooseSheetAction, fillField, getButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { chooseMessageAction, getBubble } from './chatPage';
import { test, type DirectChat } from './directChat';

const QUESTION = 'Which day?';

function createPoll(chat: DirectChat, settings = {}) {
  return chat.sendAsTunde({
    type: 'poll',
    body: QUESTION,
    poll: { options: ['Saturday', 'Sunday'], ...settings },
  });
}

async function submitPollForm(page: Page, options: string[]) {
  await getButton(page, 'New poll').click();
  await fillField(page, 'Question', QUESTION);
  for (const [index, option] of options.entries()) {
    await fillField(page, `Option ${index + 1}`, option);
  }
  await chooseSheetAction(page, 'Send');
}

test("a poll's author sees another member's vote live", async ({ chat }) => {
  const amaraPage = await chat.openAsAmara();
  await submitPollForm(amaraPage, ['Friday', 'Saturday', 'Sunday']);
  const tundePage = await chat.openAsTunde();

  await tundePage.getByRole('radio', { name: 'Sunday' }).click();

  await expect(
    amaraPage.getByRole('radio', { name: 'Sunday 100%' }),
  ).toBeVisible();
  await getButton(amaraPage, 'View votes').click();
  await expect(amaraPage.getByRole('dialog', { name: 'Votes' })).toContainText(
    'Tunde',
  );
});

test('a poll with a repeated option is refused beside that field', async ({
  chat,
}) => {
  const page = await chat.openAsAmara();

  await submitPollForm(page, ['Sunday', ' Sunday ']);

  await expect(page.getByRole('dialog')).toContainText(
    'You already have this option.',
  );
});

test('a second choice replaces the first in a single-answer poll', async ({
  chat,
}) => {
  await createPoll(chat);
  const page = await chat.openAsAmara();

  await page.getByRole('radio', { name: 'Saturday' }).click();
  await page.getByRole('radio', { name: 'Sunday' }).click();

  await expect(page.getByRole('radio', { name: 'Sunday 100%' })).toBeChecked();
  await expect(
    page.getByRole('radio', { name: 'Saturday 0%' }),
  ).not.toBeChecked();
});

test('a poll with several answers keeps both choices', async ({ chat }) => {
  await createPoll(chat, { allowsMultiple: true });
  const page = await chat.openAsAmara();

  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();

  await expect(
    page.getByRole('checkbox', { name: '100%', checked: true }),
  ).toHaveCount(2);
});

test('an anonymous poll offers no list of voters', async ({ chat }) => {
  await createPoll(chat, { isAnonymous: true });

  const page = await chat.openAsAmara();

  await expect(getBubble(page, QUESTION)).toContainText('Anonymous poll');
  await expect(getButton(page, 'View votes')).toHaveCount(0);
});

test('a closed poll takes no more votes', async ({ chat }) => {
  await createPoll(chat);
  const page = await chat.openAsTunde();

  await chooseMessageAction(page, QUESTION, 'Close poll');
  await page
    .getByRole('dialog', { name: 'Close poll' })
    .getByRole('button', { name: 'Close poll' })
    .click();

  await expect(page.getByRole('radio', { name: 'Sunday' })).toBeDisabled();
});

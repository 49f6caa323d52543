import { createPost } from '../../support/feed';
import { createJpeg } from '../../support/mediaFiles';
import {
  createModerator,
  resolveReport,
  sendReport,
} from '../../support/safety';
import {
  chooseSheetAction,
  getButton,
  getVisibleText,
} from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  getReportedContent,
  openCase,
  openModeration,
  submitSheet,
} from './safetyPage';

async function createReportedPost(server, firstName, reason = 'spam') {
  const post = await createPost(await server.createMember({ firstName }), {
    text: `Post by ${firstName}`,
  });
  return sendReport(await server.createMember(), 'post', post, { reason });
}

async function openQueue(server, openApp) {
  const page = await openApp({ member: await createModerator(server) });
  await openModeration(page);
  return page;
}

test('a moderator works through several reports without returning to the list', async ({
  server,
  openApp,
}) => {
  for (const firstName of ['Victor', 'Dapo', 'Sola', 'Collins']) {
    await createReportedPost(server, firstName);
  }
  const page = await openQueue(server, openApp);
  await expect(getVisibleText(page, 'Waiting: 4')).toBeVisible();

  await openCase(page, 'Victor');
  await getButton(page, 'Dismiss').click();
  await submitSheet(page, 'Dismiss');

  await expect(getReportedContent(page)).toContainText('Post by Dapo');
  await getButton(page, 'Skip').click();

  await expect(getReportedContent(page)).toContainText('Post by Sola');
  await getButton(page, 'Take action').click();
  await page.getByRole('radio', { name: 'Warn' }).click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await submitSheet(page, 'Warn');

  await expect(getReportedContent(page)).toContainText('Post by Collins');
  await getButton(page, 'Take action').click();
  await page.getByRole('radio', { name: 'Suspend' }).click();
  await page.getByRole('textbox', { name: 'Number of days' }).fill('٣٠');
  await submitSheet(page, 'Suspend');

  await expect(getVisibleText(page, 'Waiting: 1')).toBeVisible();
  await getButton(page, 'More options').click();
  await chooseSheetAction(page, 'Moderation log');
  for (const name of [
    /Report dismissed.*Victor/,
    /Warning sent.*Sola.*Insults/,
    /Account suspended.*Collins/,
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('the queue is filtered by reason', async ({ server, openApp }) => {
  await createReportedPost(server, 'Victor', 'spam');
  await createReportedPost(server, 'Dapo', 'harassment');
  const page = await openQueue(server, openApp);

  await getButton(page, 'All reasons').click();
  await page.getByRole('radio', { name: 'Harassment' }).click();

  await expect(getVisibleText(page, 'Waiting: 1')).toBeVisible();
  await expect(page.getByRole('button', { name: /Dapo|Victor/ })).toContainText(
    ['Dapo'],
  );
});

test('a moderator removes one photo from a profile', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember({
    firstName: 'Collins',
    bio: 'Hello',
    photos: [await createJpeg(), await createJpeg()],
  });
  await sendReport(await server.createMember(), 'user', member);
  const page = await openQueue(server, openApp);
  await openCase(page, 'Collins');

  await getButton(page, 'Take action').click();
  await page.getByRole('radio', { name: 'Remove content' }).click();
  await page.getByRole('checkbox', { name: 'Photo 2 of 2' }).click();
  await submitSheet(page, 'Remove content');

  expect(await member.api.request('GET /me')).toMatchObject({
    bio: 'Hello',
    photos: [{ kind: 'image' }],
  });
});

test("a moderator who decides second sees the first one's decision", async ({
  server,
  openApp,
}) => {
  const report = await createReportedPost(server, 'Victor');
  const page = await openQueue(server, openApp);
  await openCase(page, 'Victor');
  await getButton(page, 'Dismiss').click();

  await resolveReport(await createModerator(server), report, {
    action: 'warn',
    reason: 'No advertising',
  });
  await submitSheet(page, 'Dismiss');

  await expect(getVisibleText(page, 'No advertising')).toBeVisible();
});

import { createPost } from '../../support/feed';
import {
  createModerator,
  getReportDetail,
  resolveReport,
  sendReport,
} from '../../support/safety';
import { openArticleMenu } from '../feed/feedPage';
import {
  chooseSheetAction,
  getArticle,
  getButton,
  getVisibleText,
  openSettingsRow,
} from '../support/controls';
import {
  expect,
  goOffline,
  openTab,
  restartApp,
  test,
} from '../support/fixtures';
import { holdRequests } from '../support/holdRequests';
import {
  getReportedContent,
  openCase,
  openModeration,
  submitReport,
  submitSheet,
} from './safetyPage';

const POST_TEXT = 'Double your money by Friday';

async function createSpamPost(server) {
  const reporter = await server.createMember({ firstName: 'Amara' });
  const author = await server.createMember({ firstName: 'Victor' });
  return {
    reporter,
    author,
    post: await createPost(author, { text: POST_TEXT }),
  };
}

async function openReportSheet(page) {
  await openTab(page, 'Feed');
  await openArticleMenu(page, POST_TEXT);
  await chooseSheetAction(page, 'Report');
}

async function openLatestNotice(page) {
  await page.getByRole('button', { name: 'Notifications' }).click();
  await page.getByRole('button', { name: 'moderators' }).click();
}

test('acceptance check 9: a reported post is hidden from the reporter, then removed for everyone', async ({
  server,
  openApp,
}) => {
  const { reporter } = await createSpamPost(server);
  const moderator = await createModerator(server);
  const readerPage = await openApp({ member: await server.createMember() });
  await openTab(readerPage, 'Feed');

  const reporterPage = await openApp({ member: reporter });
  await openReportSheet(reporterPage);
  await submitReport(reporterPage, 'Spam');
  await expect(getArticle(reporterPage, POST_TEXT)).toBeHidden();
  await expect(getArticle(readerPage, POST_TEXT)).toBeVisible();

  const { items: reports } = await moderator.api.request(
    'GET /moderation/reports',
  );
  const moderatorPage = await openApp({ member: moderator });
  await openModeration(moderatorPage);
  await openCase(moderatorPage, 'Victor');
  await expect(getReportedContent(moderatorPage)).toContainText(POST_TEXT);
  await getButton(moderatorPage, 'Take action').click();
  await submitSheet(moderatorPage, 'Remove content');

  await expect(
    getVisibleText(moderatorPage, 'No reports are waiting'),
  ).toBeVisible();
  expect(await getReportDetail(moderator, reports[0])).toMatchObject({
    status: 'actioned',
  });
  await restartApp(readerPage);
  await openTab(readerPage, 'Feed');
  await expect(getVisibleText(readerPage, 'No posts yet')).toBeVisible();
  await expect(getArticle(readerPage, POST_TEXT)).toBeHidden();
});

test('a report that fails offline keeps what was typed', async ({
  server,
  openApp,
}) => {
  const { reporter } = await createSpamPost(server);
  const page = await openApp({ member: reporter });
  await openReportSheet(page);
  const commentField = page.getByRole('textbox', { name: 'Tell us more' });
  await commentField.fill('My cousin lost money');
  await page.getByRole('radio', { name: 'Spam' }).click();

  await goOffline(page);
  await chooseSheetAction(page, 'Send report');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'No connection',
  );
  await expect(commentField).toHaveValue('My cousin lost money');
});

test('the hidden list shows a reported member again', async ({
  server,
  openApp,
}) => {
  const { reporter, post } = await createSpamPost(server);
  await sendReport(reporter, 'post', post);
  const page = await openApp({ member: reporter });
  await openSettingsRow(page, 'Hidden members');

  await getButton(page, 'Show again').click();
  await submitSheet(page, 'Show again');

  await openTab(page, 'Feed');
  await expect(getArticle(page, POST_TEXT)).toBeVisible();
});

test('the reporter is told the outcome', async ({ server, openApp }) => {
  const { reporter, post } = await createSpamPost(server);
  const report = await sendReport(reporter, 'post', post);
  await resolveReport(await createModerator(server), report, {
    action: 'remove_content',
    reason: 'No advertising',
  });

  const page = await openApp({ member: reporter });
  await openLatestNotice(page);

  await expect(getVisibleText(page, 'we took action')).toBeVisible();
});

test('the author is told what was removed and why', async ({
  server,
  openApp,
}) => {
  const { reporter, author, post } = await createSpamPost(server);
  const report = await sendReport(reporter, 'post', post);
  await resolveReport(await createModerator(server), report, {
    action: 'remove_content',
    reason: 'No advertising',
  });

  const page = await openApp({ member: author });
  await openLatestNotice(page);

  await expect(getVisibleText(page, POST_TEXT)).toBeVisible();
  await expect(getVisibleText(page, 'No advertising')).toBeVisible();
  await expect(getButton(page, 'Appeal this decision')).toBeVisible();
});

test('a reported post is hidden before the feed is fetched again', async ({
  server,
  openApp,
}) => {
  const { reporter } = await createSpamPost(server);
  const page = await openApp({ member: reporter });
  await openReportSheet(page);
  await holdRequests(page, /\/api\/feed/);

  await submitReport(page, 'Spam');

  await expect(getArticle(page, POST_TEXT)).toBeHidden();
});

test('a reported post is gone from the other cached feeds', async ({
  server,
  openApp,
}) => {
  const { reporter } = await createSpamPost(server);
  await createPost(reporter, { text: 'Suya tonight' });
  const page = await openApp({ member: reporter });
  await openTab(page, 'Feed');
  await getArticle(page, POST_TEXT).waitFor();
  await page.getByRole('tab', { name: 'Everywhere' }).click();
  await openReportSheet(page);
  await submitReport(page, 'Spam');

  await goOffline(page);
  await page.getByRole('tab', { name: 'Nearby' }).click();

  await expect(page.getByRole('article')).toHaveText([/Suya tonight/]);
});

import { createPost, getPost, listFeedPostIds } from '../../support/feed';
import {
  chooseSheetAction,
  getArticle,
  getButton,
  waitForStoredText,
} from '../support/controls';
import {
  expect,
  goOffline,
  goOnline,
  openTab,
  restartApp,
  test,
} from '../support/fixtures';
import { addPhotos, openArticleMenu, writePost } from './feedPage';

test('a post with photos reaches another member', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  await openTab(page, 'Feed');

  await writePost(page, 'Jollof for thirty');
  await addPhotos(page, 3);
  await getButton(page, 'Post').click();
  await expect(
    getArticle(page, 'Jollof for thirty').getByRole('checkbox', {
      name: 'Like',
    }),
  ).toBeVisible();

  const readerPage = await openApp({ member: await server.createMember() });
  await openTab(readerPage, 'Feed');
  await getButton(readerPage, 'Photo 3 of 3').click();
  await expect(
    readerPage.getByRole('dialog', { name: 'Photos and videos' }),
  ).toBeVisible();
});

test('a draft with a photo survives closing the composer and the app', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  await openTab(page, 'Feed');
  await writePost(page, 'Half a thought');
  await addPhotos(page, 1);
  await getButton(page, 'Close').click();

  await waitForStoredText(page, 'image/jpeg');
  await restartApp(page);
  await openTab(page, 'Feed');
  await getButton(page, 'Write a post').click();

  await expect(page.getByRole('textbox', { name: 'Your post' })).toHaveValue(
    'Half a thought',
  );
  await expect(getButton(page, 'Remove')).toHaveCount(1);
});

test('the feed is readable after a cold start offline', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  await createPost(member, { text: 'Read me later' });
  const page = await openApp({ member });
  await openTab(page, 'Feed');
  await waitForStoredText(page, 'Read me later');

  await goOffline(page);
  await restartApp(page);
  await openTab(page, 'Feed');

  await expect(getArticle(page, 'Read me later')).toBeVisible();
});

test('a post written offline waits, survives a restart and goes out once', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp({ member });
  await openTab(page, 'Feed');
  await expect(
    page.getByRole('heading', { name: 'No posts yet' }),
  ).toBeVisible();
  await goOffline(page);

  await writePost(page, 'From the tunnel');
  await getButton(page, 'Post').click();
  await expect(getArticle(page, 'From the tunnel')).toContainText(
    'Waiting to send',
  );
  await restartApp(page);
  await openTab(page, 'Feed');
  await goOnline(page);

  await expect(
    getArticle(page, 'From the tunnel').getByRole('checkbox', { name: 'Like' }),
  ).toBeVisible();
  expect(await listFeedPostIds(member)).toHaveLength(1);
});

test('a failed upload leaves a draft that can be corrected and sent', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  await page.route('**/api/media/uploads', route =>
    route.fulfill({
      status: 415,
      json: {
        error: { code: 'unsupported_media', message: 'Refused by the test' },
      },
    }),
  );
  await openTab(page, 'Feed');
  await writePost(page, 'With a bad photo');
  await addPhotos(page, 1);
  await getButton(page, 'Post').click();
  await expect(getArticle(page, 'With a bad photo')).toContainText(
    'Kept as a draft',
  );

  await getButton(page, 'Edit').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Post').click();

  await expect(page.getByRole('checkbox', { name: 'Like' })).toBeVisible();
  await expect(getArticle(page, 'With a bad photo')).toHaveCount(1);
});

test('an author edits a post and then deletes it', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  await createPost(member, { text: 'Selling a sofa' });
  const page = await openApp({ member });
  await openTab(page, 'Feed');

  await openArticleMenu(page, 'Selling a sofa');
  await chooseSheetAction(page, 'Edit');
  await page
    .getByRole('textbox', { name: 'Your post' })
    .fill('Selling a table');
  await getButton(page, 'Save').click();
  await expect(getArticle(page, 'Selling a table')).toContainText('edited');

  await openArticleMenu(page, 'Selling a table');
  await chooseSheetAction(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this post?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(
    page.getByRole('heading', { name: 'No posts yet' }),
  ).toBeVisible();
});

test('rapid taps on Like show at once and end in the last choice', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const post = await createPost(member);
  const page = await openApp({ member });
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  await page.route('**/like', route => released.then(() => route.continue()));
  await openTab(page, 'Feed');

  for (const likeCount of [0, 1, 0, 1, 0]) {
    await page.getByRole('checkbox', { name: `Like (${likeCount})` }).click();
  }
  releaseRequests();

  await expect
    .poll(async () => (await getPost(member, post.id)).likeCount)
    .toBe(1);
  await expect(page.getByRole('checkbox', { name: 'Like (1)' })).toBeChecked();
});

test('a like that fails is undone, with a message', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  await createPost(member);
  const page = await openApp({ member });
  await page.route('**/like', route => route.abort());
  await openTab(page, 'Feed');

  await page.getByRole('checkbox', { name: 'Like (0)' }).click();

  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(
    page.getByRole('checkbox', { name: 'Like (0)' }),
  ).not.toBeChecked();
});

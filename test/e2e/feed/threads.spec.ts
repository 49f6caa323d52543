import {
  createComment,
  createPost,
  insertComments,
  listFeedPostIds,
} from '../../support/feed';
import { chooseSheetAction, getArticle, getButton } from '../support/controls';
import {
  expect,
  goOffline,
  goOnline,
  openTab,
  test,
} from '../support/fixtures';
import { openArticleMenu, openPost, sendComment } from './feedPage';

const GOLD_WASH = 'rgb(254, 243, 199)';

async function openOwnPost(
  { server, openApp },
  addComments = async _post => {},
) {
  const member = await server.createMember();
  const post = await createPost(member, { text: 'Five-a-side on Sunday?' });
  await addComments(post);
  const page = await openApp({ member });
  await openTab(page, 'Feed');
  await openPost(page, post.text);
  return page;
}

async function openNotification(page, text) {
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('button', { name: text }).click();
}

test('a reply shows under its comment, and the feed counts it', async ({
  server,
  openApp,
}) => {
  const tunde = await server.createMember({ firstName: 'Tunde' });
  const page = await openOwnPost({ server, openApp }, post =>
    createComment(tunde, post.id, { text: 'What time?' }),
  );

  await getArticle(page, 'What time?')
    .getByRole('button', { name: 'Reply' })
    .click();
  await sendComment(page, 'Ten sharp');

  await expect(getArticle(page, 'Ten sharp')).toContainText('Reply to Tunde');
  await getButton(page, 'Back').click();
  await expect(getButton(page, '2 comments')).toBeVisible();
});

test('a member edits a comment and then deletes it', async ({
  server,
  openApp,
}) => {
  const page = await openOwnPost({ server, openApp });
  await sendComment(page, 'Bring boots');

  await openArticleMenu(page, 'Bring boots');
  await chooseSheetAction(page, 'Edit');
  await page.getByRole('textbox', { name: 'Edit comment' }).fill('Bring water');
  await chooseSheetAction(page, 'Save');
  await openArticleMenu(page, 'Bring water');
  await chooseSheetAction(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this comment?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(
    page.getByRole('heading', { name: 'No comments yet' }),
  ).toBeVisible();
});

test('a comment written offline waits and then goes out', async ({
  server,
  openApp,
}) => {
  const page = await openOwnPost({ server, openApp });
  await goOffline(page);

  await sendComment(page, 'Count me in');
  await expect(getArticle(page, 'Count me in')).toContainText(
    'Waiting to send',
  );
  await goOnline(page);

  await expect(getButton(page, '1 comment')).toBeVisible();
  await expect(getArticle(page, 'Count me in')).toHaveCount(1);
});

test('a comment on a long thread shows at its end', async ({
  server,
  openApp,
}) => {
  const page = await openOwnPost({ server, openApp }, post =>
    insertComments(server.context, {
      postId: post.id,
      authorId: post.authorId,
      count: 200,
    }),
  );

  await sendComment(page, 'The last word');

  await expect(getArticle(page, 'Comment 200')).toBeInViewport();
  await expect(getArticle(page, 'The last word')).toBeInViewport();
});

test('acceptance check 11: a notification opens the post at its 900th comment, highlighted', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const tunde = await server.createMember({ firstName: 'Tunde' });
  const { id: postId } = await createPost(member);
  await insertComments(server.context, {
    postId,
    authorId: tunde.id,
    count: 899,
  });
  await createComment(tunde, postId, { text: 'The one to find' });
  await insertComments(server.context, {
    postId,
    authorId: tunde.id,
    count: 100,
  });
  const page = await openApp({ member });

  await openNotification(page, /Tunde/);

  await expect(getArticle(page, 'The one to find')).toBeInViewport({
    ratio: 1,
  });
  await expect(getArticle(page, 'The one to find')).toHaveCSS(
    'background-color',
    GOLD_WASH,
  );
  await expect(getArticle(page, 'Comment 899')).toBeInViewport();
});

test('a jump to a deleted comment says that it is no longer available', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const tunde = await server.createMember({ firstName: 'Tunde' });
  const post = await createPost(member);
  const { id } = await createComment(tunde, post.id);
  const page = await openApp({ member });
  await page.getByRole('button', { name: /^Notifications/ }).click();
  const notification = page.getByRole('button', { name: /Tunde/ });
  await notification.waitFor();

  await tunde.api.request('DELETE /comments/:id', { params: { id } });
  await notification.click();

  await expect(
    page.getByText('This item is no longer available'),
  ).toBeVisible();
  await expect(getArticle(page, post.text)).toBeVisible();
});

test('a post deleted since the feed loaded says that it is no longer available', async ({
  server,
  openApp,
}) => {
  const author = await server.createMember();
  const { id, text } = await createPost(author);
  const page = await openApp({ member: await server.createMember() });
  await openTab(page, 'Feed');
  await expect(getArticle(page, text)).toBeVisible();

  await author.api.request('DELETE /posts/:id', { params: { id } });
  await openPost(page, text);

  await expect(
    page.getByText('This item is no longer available'),
  ).toBeVisible();
});

test('a newcomer asks from the empty feed, and the answer that helped shows first', async ({
  server,
  openApp,
}) => {
  const helper = await server.createMember({ firstName: 'Emeka' });
  const page = await openApp({ member: await server.createMember() });
  await openTab(page, 'Feed');
  await page.getByRole('button', { name: /^Ask a question/ }).click();
  await page
    .getByRole('textbox', { name: 'Your question' })
    .fill('Which GP takes new patients?');
  await page.getByRole('checkbox', { name: 'Health' }).click();
  await getButton(page, 'Post').click();
  await openPost(page, 'Which GP takes new patients?');
  const [postId] = await listFeedPostIds(helper, {
    kind: 'question',
    topic: 'health',
  });
  await createComment(helper, postId, { text: 'No idea, sorry' });
  await createComment(helper, postId, { text: 'The one by the library' });

  await getArticle(page, 'The one by the library')
    .getByRole('checkbox', { name: 'This helped' })
    .click();

  // The list recycles its rows, so their order shows in their positions and not in the DOM.
  const getTop = async text => (await getArticle(page, text).boundingBox()).y;
  await expect(async () => {
    expect(await getTop(/Helpful answer.*by the library/)).toBeLessThan(
      await getTop('No idea, sorry'),
    );
  }).toPass();
});

import { INTRODUCTION_NOTE, sendRequest } from '../../support/connections';
import { createComment, createPost, likePost } from '../../support/feed';
import { signUpMember } from '../../support/accounts';
import { MANCHESTER } from '../../support/discovery';
import { getBubble, getChatRow } from '../chat/chatPage';
import { getArticle, getButton } from '../support/controls';
import { expect, goOffline, openTab, test } from '../support/fixtures';
import {
  getBell,
  getNotificationRow,
  openNotificationSettings,
} from './notificationsPage';

const GOLD_WASH = 'rgb(254, 243, 199)';
let amara, tunde;

test.beforeEach(async ({ server }) => {
  amara = await server.createMember({
    firstName: 'Amara',
    location: MANCHESTER,
  });
  tunde = await server.createMember({ firstName: 'Tunde' });
});

test('acceptance check 5: accepting a request gives both a chat, and notifies the sender', async ({
  openApp,
}) => {
  await sendRequest(amara, tunde);
  const amaraPage = await openApp({ member: amara });
  const tundePage = await openApp({ member: tunde });
  await openTab(amaraPage, 'Chats');
  await openTab(tundePage, 'Requests');

  await tundePage.getByRole('button', { name: /^Accept/ }).click();

  await expect(getBubble(tundePage, INTRODUCTION_NOTE)).toBeVisible();
  await expect(getChatRow(amaraPage, 'Tunde')).toBeVisible();
  await expect(getBell(amaraPage)).toHaveAccessibleName(
    'Notifications, new: 1',
  );
  await getBell(amaraPage).click();
  await getNotificationRow(amaraPage, 'Tunde accepted your request').click();
  await expect(getBubble(amaraPage, INTRODUCTION_NOTE)).toBeVisible();
});

test('a comment notification arrives live and opens its highlighted comment', async ({
  openApp,
}) => {
  const post = await createPost(amara);
  const page = await openApp({ member: amara });
  await getBell(page).click();
  await page.getByRole('heading', { name: 'Nothing new yet' }).waitFor();

  await createComment(tunde, post.id, { text: 'See you there' });
  await getNotificationRow(page, 'Tunde commented on your post').click();

  await expect(getArticle(page, 'See you there')).toHaveCSS(
    'background-color',
    GOLD_WASH,
  );
  await expect(getArticle(page, 'See you there')).toBeInViewport();
});

test('an Arabic name starts an English sentence on the left', async ({
  server,
  openApp,
}) => {
  const commenter = await server.createMember({ firstName: 'محمد' });
  await createComment(commenter, (await createPost(amara)).id);
  const page = await openApp({ member: amara });
  await getBell(page).click();

  const [nameOffset, verbOffset] = await page
    .getByText('commented on your post')
    .evaluate(({ firstChild: textNode }) =>
      ['محمد', 'commented'].map(word => {
        const range = new Range();
        const index = textNode.textContent.indexOf(word);
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return range.getBoundingClientRect().left;
      }),
    );

  expect(nameOffset).toBeLessThan(verbOffset);
});

test("a new-nearby alert opens the newcomer's profile", async ({
  server,
  openApp,
}) => {
  await signUpMember(server, { firstName: 'Kemi', bio: 'New in town' });
  const page = await openApp({ member: amara });
  await getBell(page).click();

  await getNotificationRow(
    page,
    'Kemi from your home country joined near you',
  ).click();

  await expect(page.getByText('New in town')).toBeVisible();
});

test("a deleted post's notification says that it is no longer available", async ({
  openApp,
}) => {
  const { id } = await createPost(amara);
  await likePost(tunde, id);
  await amara.api.request('DELETE /posts/:id', { params: { id } });
  const page = await openApp({ member: amara });
  await getBell(page).click();

  await getNotificationRow(page, 'Tunde liked your post').click();

  await expect(
    page.getByText('This item is no longer available'),
  ).toBeVisible();
});

test('marking all as read clears the rows and the badge', async ({
  openApp,
}) => {
  await sendRequest(tunde, amara);
  await likePost(tunde, (await createPost(amara)).id);
  const page = await openApp({ member: amara });
  await getBell(page).click();
  const unreadMarks = page.getByRole('img', { name: 'Unread' });
  await expect(unreadMarks).toHaveCount(2);

  await getButton(page, 'Mark all as read').click();

  await expect(unreadMarks).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getBell(page)).toHaveAccessibleName('Notifications');
});

test('toggles are saved', async ({ openApp }) => {
  const page = await openApp({ member: amara });
  await openNotificationSettings(page);

  await page.getByRole('switch', { name: 'Likes' }).click();
  await page.getByRole('switch', { name: 'Show previews' }).click();

  await expect
    .poll(() => amara.api.request('GET /me/notification-settings'))
    .toEqual({ types: { like: false }, showsPreviews: true });
  await expect(page.getByRole('switch', { name: 'Likes' })).not.toBeChecked();
});

test('a toggle that cannot be saved moves back and shows an error', async ({
  openApp,
}) => {
  const page = await openApp({ member: amara });
  await openNotificationSettings(page);
  const toggle = page.getByRole('switch', { name: 'Likes' });
  await toggle.waitFor();
  await goOffline(page);

  await toggle.click();

  await expect(
    page.getByRole('alert').filter({ hasText: /connection/i }),
  ).toBeVisible();
  await expect(toggle).toBeChecked();
});

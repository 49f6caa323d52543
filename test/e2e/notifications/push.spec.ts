import { LAUNCH_TAP_STORAGE_KEY } from '../../../dev/standIns/browser/notificationCenter';
import { createLocalPushRelay } from '../../../dev/standIns/localPushRelay';
import { sql } from '../../../server/src/db/sql';
import { sendMessage } from '../../support/chat';
import {
  connectMembers,
  INTRODUCTION_NOTE,
  sendRequest,
} from '../../support/connections';
import { createComment, createPost, insertComments } from '../../support/feed';
import { getUnreadCount } from '../../support/notifications';
import { waitUntil } from '../../support/waitUntil';
import { getBubble, openChat } from '../chat/chatPage';
import { getArticle, getButton } from '../support/controls';
import {
  expect,
  foregroundApp,
  openTab,
  restartApp,
  test,
  updateSimulation,
} from '../support/fixtures';
import {
  getBell,
  getSystemBanner,
  openNotificationSettings,
} from './notificationsPage';

const DENIED = { notificationPermission: 'denied' };
const GRANTED = { notificationPermission: 'granted' };

const relay = createLocalPushRelay();
let amara, tunde;

test.use({ serverOptions: { gateways: { push: relay } } });

test.beforeEach(async ({ server }) => {
  amara = await server.createMember({ firstName: 'Amara' });
  tunde = await server.createMember({ firstName: 'Tunde' });
});

function findDevice(server) {
  return server.context.db.queryOptional(
    sql`SELECT user_id, endpoint_id FROM device_tokens`,
  );
}

/** Waits for the phone to register, runs `causePush`, and returns the push that the server sends. */
async function capturePush(server, causePush) {
  const { endpointId } = await waitUntil('the phone is registered', () =>
    findDevice(server),
  );
  await causePush();
  return waitUntil('the server sends a push', () => relay.takePush(endpointId));
}

function deliverPush(page, push) {
  return page.evaluate(
    notification =>
      window.previewDevice.pushGateway.emitNotification(notification),
    push,
  );
}

test("tapping a message's push opens the conversation", async ({
  server,
  openApp,
}) => {
  const { id } = await sendRequest(tunde, amara);
  const page = await openApp({ member: amara });
  const push = await capturePush(server, () =>
    amara.api.request('POST /requests/:id/accept', { params: { id } }),
  );

  await deliverPush(page, push);
  await getSystemBanner(page).click();

  await expect(getBubble(page, INTRODUCTION_NOTE)).toBeVisible();
});

test('a tap that starts the app opens the 900th comment', async ({
  server,
  openApp,
}) => {
  const { id: postId } = await createPost(amara);
  await insertComments(server.context, {
    postId,
    authorId: tunde.id,
    count: 899,
  });
  const page = await openApp({ member: amara });
  const push = await capturePush(server, () =>
    createComment(tunde, postId, { text: 'The one to find' }),
  );

  await page.evaluate(
    ([key, json]) => sessionStorage.setItem(key, json),
    [LAUNCH_TAP_STORAGE_KEY, JSON.stringify(push.data)],
  );
  await restartApp(page);

  await expect(getArticle(page, 'The one to find')).toBeInViewport();
  await expect.poll(() => getUnreadCount(amara)).toBe(0);
});

test('a push for the open conversation is not displayed', async ({
  server,
  openApp,
}) => {
  const { chatChannelId } = await connectMembers(amara, tunde);
  const socket = await tunde.connectSocket();
  const page = await openApp({ member: amara });
  const push = await capturePush(server, () =>
    sendMessage(socket, chatChannelId, 'Coffee?'),
  );
  await openChat(page, 'Tunde');

  await deliverPush(page, push);

  expect(await getSystemBanner(page).count()).toBe(0);
});

test("a push for the phone's previous member is not displayed", async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: amara });
  const push = await capturePush(server, () => sendRequest(tunde, amara));

  await deliverPush(page, {
    ...push,
    data: { ...push.data, recipientId: tunde.id },
  });

  expect(await getSystemBanner(page).count()).toBe(0);
});

test("tapping a withdrawn request's push says that it is no longer available", async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: amara });
  const push = await capturePush(server, () => sendRequest(tunde, amara));
  await tunde.api.request('POST /requests/:id/withdraw', {
    params: { id: push.data.targetId },
  });

  await deliverPush(page, push);
  await getSystemBanner(page).click();

  await expect(
    page.getByText('This item is no longer available'),
  ).toBeVisible();
});

test.describe('tapping a push while a sheet holds typed text', () => {
  let page;

  const getQuestionField = () =>
    page.getByRole('textbox', { name: 'Question' });

  test.beforeEach(async ({ server, openApp }) => {
    await connectMembers(amara, tunde);
    const ngozi = await server.createMember({ firstName: 'Ngozi' });
    page = await openApp({ member: amara });
    await openChat(page, 'Tunde');
    await getButton(page, 'New poll').click();
    await getQuestionField().fill('Which day?');
    await deliverPush(page, {
      title: 'Ngozi joined near you',
      body: '',
      data: { targetType: 'user', targetId: ngozi.id },
    });
    await getSystemBanner(page).click();
  });

  test('keeps the text after Keep editing', async () => {
    await getButton(page, 'Keep editing').click();

    await expect(getQuestionField()).toHaveValue('Which day?');
  });

  test('opens the target after Discard', async () => {
    await getButton(page, 'Discard').click();

    await expect(page.getByRole('heading', { name: /Ngozi/ })).toBeVisible();
  });
});

test('notifications are offered after a request, and accepting registers the phone', async ({
  server,
  openApp,
}) => {
  await sendRequest(tunde, amara);
  const page = await openApp({ member: amara, simulation: DENIED });
  await expect(getBell(page)).toHaveAccessibleName('Notifications, new: 1');

  await openTab(page, 'Requests');
  await page.getByRole('dialog', { name: 'Do not miss an answer' }).waitFor();
  await updateSimulation(page, GRANTED);
  await getButton(page, 'Turn on notifications').click();

  await expect
    .poll(() => findDevice(server))
    .toMatchObject({ userId: amara.id });
});

test("a refused permission leads to the phone's settings, and granting it there shows on return", async ({
  openApp,
}) => {
  const page = await openApp({ member: amara, simulation: DENIED });
  await openNotificationSettings(page);
  await getButton(page, 'Turn on notifications').click();
  await getButton(page, 'Open settings').click();
  await expect(getSystemBanner(page)).toContainText('Phone settings');

  await updateSimulation(page, GRANTED);
  await foregroundApp(page);

  await expect(
    page.getByText('Notifications are on for this phone.'),
  ).toBeVisible();
});

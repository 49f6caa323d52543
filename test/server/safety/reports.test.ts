import { randomUUID } from 'node:crypto';
import { REPORT_TARGET_TYPES } from '@homefolk/contract/rules/safety';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendMessage } from '../../support/chat';
import { createGroup, sendRequest } from '../../support/connections';
import { createComment, createPost, listFeedPostIds } from '../../support/feed';
import { blockMember, sendReport } from '../../support/safety';
import { setUpServer } from '../setUpServer';
import {
  createParties,
  listStoredNotifications,
  openDirectChat,
} from './fixtures';

const server = await setUpServer();
let reporter;
let subject;

beforeEach(async () => {
  ({ reporter, subject } = await createParties(server));
});

const TARGET_FACTORIES = {
  user: () => subject,
  post: () => createPost(subject),
  comment: async () => createComment(subject, (await createPost(subject)).id),
  group: () => createGroup(subject, [reporter]),
  request: () => sendRequest(subject, reporter),
  async message() {
    const { channelId, socket } = await openDirectChat(subject, reporter);
    return sendMessage(socket, channelId, 'Send me money');
  },
};

describe.each(REPORT_TARGET_TYPES)('a report on a %s', targetType => {
  test('is accepted after the reporter blocks the author', async () => {
    const target = await TARGET_FACTORIES[targetType]();
    await blockMember(reporter, subject);

    expect(await sendReport(reporter, targetType, target)).toMatchObject({
      targetType,
      targetId: target.id,
      status: 'open',
    });
  });

  test('is accepted after the author blocks the reporter', async () => {
    const target = await TARGET_FACTORIES[targetType]();
    await blockMember(subject, reporter);

    expect(await sendReport(reporter, targetType, target)).toMatchObject({
      status: 'open',
    });
  });

  test('is refused to a member who never had access', async () => {
    const target = await TARGET_FACTORIES[targetType]();
    await subject.api.request('PATCH /me', { body: { paused: true } });

    await expect(
      sendReport(await server.createMember(), targetType, target),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is refused for an unknown id', async () => {
    await expect(
      sendReport(reporter, targetType, { id: randomUUID() }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('a post from another community cannot be reported', async () => {
  const outsider = await server.createMember({ homeCountry: 'UA' });

  await expect(
    sendReport(outsider, 'post', await createPost(subject)),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test("reporting one's own content is refused", async () => {
  await expect(
    sendReport(subject, 'post', await createPost(subject)),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a comment of 501 characters is refused', async () => {
  await expect(
    sendReport(reporter, 'user', subject, { comment: 'é'.repeat(501) }),
  ).rejects.toMatchObject({ fields: { comment: 'too_long' } });
});

test("a report hides the author's other posts from the reporter alone", async () => {
  const otherPost = await createPost(subject);
  await sendReport(reporter, 'post', await createPost(subject));

  expect(await listFeedPostIds(reporter)).not.toContain(otherPost.id);
  expect(await listFeedPostIds(await server.createMember())).toContain(
    otherPost.id,
  );
});

test('the reporter can undo the hiding', async () => {
  const post = await createPost(subject);
  await sendReport(reporter, 'post', post);
  const { items } = await reporter.api.request('GET /hidden-members');
  await reporter.api.request('DELETE /hidden-members/:userId', {
    params: { userId: items[0].id },
  });

  expect(await listFeedPostIds(reporter)).toContain(post.id);
});

test('alsoBlock blocks the author', async () => {
  await sendReport(reporter, 'post', await createPost(subject), {
    alsoBlock: true,
  });

  expect(await reporter.api.request('GET /blocks')).toMatchObject({
    items: [{ id: subject.id }],
  });
});

test('reporting an open group does not reveal its owner to the outsider', async () => {
  const group = await createGroup(subject, [], {
    listed: true,
    description: 'Pay to join',
  });
  await sendReport(reporter, 'group', group, { alsoBlock: true });

  expect(await reporter.api.request('GET /hidden-members')).toMatchObject({
    items: [],
  });
  expect(await reporter.api.request('GET /blocks')).toMatchObject({
    items: [],
  });
});

test("a reported open group leaves the reporter's list", async () => {
  const group = await createGroup(subject, [], {
    listed: true,
    description: 'Pay to join',
  });
  await sendReport(reporter, 'group', group);

  const { items } = await reporter.api.request('GET /groups/open');
  expect(items.map(({ id }) => id)).not.toContain(group.id);
});

test('a report that is sent twice at once is stored once', async () => {
  const [first, second] = await Promise.all([
    sendReport(reporter, 'user', subject),
    sendReport(reporter, 'user', subject),
  ]);

  expect(second).toEqual(first);
});

test('ten reports neither punish nor alert the member', async () => {
  const post = await createPost(subject);
  for (let index = 0; index < 10; index += 1) {
    await sendReport(await server.createMember(), 'post', post);
  }

  expect(await listFeedPostIds(reporter)).toContain(post.id);
  expect(await listStoredNotifications(server, subject)).toEqual([]);
});

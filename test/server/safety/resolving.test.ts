import { SECOND_MS } from '@homefolk/contract/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendMessage } from '../../support/chat';
import { createGroup, sendRequest } from '../../support/connections';
import {
  createComment,
  createMeetup,
  createPost,
  getPost,
  joinMeetup,
} from '../../support/feed';
import { createJpeg } from '../../support/mediaFiles';
import { listAllNotifications } from '../../support/notifications';
import {
  createModerator,
  getReportDetail,
  resolveReport,
  sendReport,
} from '../../support/safety';
import { setUpServer } from '../setUpServer';
import {
  createParties,
  DISMISSAL,
  listNotices,
  openDirectChat,
  REMOVAL,
  WARNING,
} from './fixtures';

const server = await setUpServer();
let reporter;
let subject;
let moderator;

beforeEach(async () => {
  ({ reporter, subject, moderator } = await createParties(server));
});

async function reportAndResolve(targetType, target, resolution) {
  return resolveReport(
    moderator,
    await sendReport(reporter, targetType, target),
    resolution,
  );
}

test('a dismissal reaches the reporter and not the member', async () => {
  await reportAndResolve('user', subject, DISMISSAL);

  expect(await listNotices(reporter)).toMatchObject([
    { kind: 'report_outcome', status: 'dismissed' },
  ]);
  expect(await listNotices(subject)).toEqual([]);
});

test('a warning reaches the member with its reason', async () => {
  await reportAndResolve(
    'post',
    await createPost(subject, { text: 'Buy now' }),
    WARNING,
  );

  expect(await listNotices(subject)).toMatchObject([
    {
      kind: 'penalty',
      ...WARNING,
      excerpt: 'Buy now',
      isContentRemoved: false,
    },
  ]);
});

test('the notice about a message identifies neither the message, the reporter nor the moderator', async () => {
  const { channelId, socket } = await openDirectChat(subject, reporter);
  const message = await sendMessage(socket, channelId, 'A threat');
  await reportAndResolve('message', message, WARNING);

  const json = JSON.stringify(await listNotices(subject));
  for (const secret of [
    'A threat',
    message.id,
    reporter.id,
    'Amara',
    moderator.id,
    'Grace',
  ]) {
    expect(json).not.toContain(secret);
  }
});

test("the member cannot open the reporter's notice", async () => {
  const { id } = await reportAndResolve('user', subject, WARNING);

  await expect(
    subject.api.request('GET /notices/:id', { params: { id } }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('one decision closes every report on the target', async () => {
  const otherReporter = await server.createMember();
  await sendReport(otherReporter, 'user', subject);
  await reportAndResolve('user', subject, WARNING);

  expect(await listNotices(otherReporter)).toMatchObject([
    { status: 'actioned' },
  ]);
});

test('a report that arrives after lastReportedAt stays open', async () => {
  const report = await sendReport(reporter, 'user', subject);
  server.clock.advanceBy(SECOND_MS);
  const laterReport = await sendReport(
    await server.createMember(),
    'user',
    subject,
  );
  await resolveReport(moderator, report, {
    ...DISMISSAL,
    lastReportedAt: report.createdAt,
  });

  expect(await getReportDetail(moderator, laterReport)).toMatchObject({
    status: 'open',
    reportCount: 1,
  });
});

test('of two moderators who resolve one case at once, one succeeds', async () => {
  const report = await sendReport(reporter, 'user', subject);
  const otherReport = await sendReport(
    await server.createMember(),
    'user',
    subject,
  );
  const otherModerator = await createModerator(server);

  const results = await Promise.allSettled([
    resolveReport(moderator, report, WARNING),
    resolveReport(otherModerator, otherReport, WARNING),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'already_resolved' } },
  ]);
  expect(await listNotices(subject)).toHaveLength(1);
});

test.each([
  ['a penalty without a reason', { action: 'warn', reason: '  ' }, 'reason'],
  ['a suspension without days', { action: 'suspend', reason: 'Spam' }, 'days'],
  [
    'a suspension of 0 days',
    { action: 'suspend', reason: 'Spam', days: 0 },
    'days',
  ],
])('%s is refused', async (_name, resolution, field) => {
  await expect(
    reportAndResolve('user', subject, resolution),
  ).rejects.toMatchObject({ fields: { [field]: expect.any(String) } });
});

test('alsoRemoveContent removes the post together with another penalty', async () => {
  const post = await createPost(subject);
  await reportAndResolve('post', post, { ...WARNING, alsoRemoveContent: true });

  await expect(getPost(subject, post.id)).rejects.toMatchObject({
    code: 'not_found',
  });
});

describe('remove_content', () => {
  async function createMemberWithPhotos() {
    return server.createMember({
      bio: 'An insult',
      photos: [await createJpeg(), await createJpeg()],
    });
  }

  test("stops serving a post's photo", async () => {
    const photo = await subject.api.uploadMedia(await createJpeg());
    const post = await createPost(subject, { mediaKeys: [photo.key] });

    expect(await reportAndResolve('post', post, REMOVAL)).toMatchObject({
      status: 'actioned',
      action: 'remove_content',
    });
    expect((await fetch(photo.url)).status).toBe(404);
  });

  test("tells a meetup's guests that it is cancelled", async () => {
    const meetup = await createMeetup(subject);
    const guest = await server.createMember();
    await joinMeetup(guest, meetup.id);
    await reportAndResolve('post', meetup, REMOVAL);

    expect(await listAllNotifications(guest)).toMatchObject([
      { event: 'meetup_abandoned' },
    ]);
  });

  test('removes a comment', async () => {
    const post = await createPost(subject);
    await reportAndResolve(
      'comment',
      await createComment(subject, post.id),
      REMOVAL,
    );

    expect(await getPost(subject, post.id)).toMatchObject({ commentCount: 0 });
  });

  test('deletes a message on open sockets', async () => {
    const { channelId, socket } = await openDirectChat(subject, reporter);
    const { id } = await sendMessage(socket, channelId, 'A threat');
    await reportAndResolve('message', { id }, REMOVAL);

    expect(await socket.waitForEvent('message:deleted')).toMatchObject({
      channelId,
      id,
    });
  });

  test("clears a group's name and description", async () => {
    const { id } = await createGroup(subject, [reporter], {
      description: 'Pay to join',
    });
    await reportAndResolve('group', { id }, REMOVAL);

    expect(
      await subject.api.request('GET /groups/:id', { params: { id } }),
    ).toMatchObject({ name: '', description: '' });
  });

  test('ends a pending request', async () => {
    await reportAndResolve(
      'request',
      await sendRequest(subject, reporter),
      REMOVAL,
    );

    expect(await subject.api.request('GET /requests/outgoing')).toMatchObject({
      items: [],
    });
  });

  test("deletes the message that an accepted request's note became", async () => {
    const { id } = await sendRequest(subject, reporter);
    const { chatChannelId } = await reporter.api.request(
      'POST /requests/:id/accept',
      { params: { id } },
    );
    await reportAndResolve('request', { id }, REMOVAL);

    expect(
      await subject.api.request('GET /channels/:id/messages', {
        params: { id: chatChannelId },
      }),
    ).toMatchObject({ items: [{ deleted: true }] });
  });

  test('clears only the picked photo of a profile', async () => {
    const member = await createMemberWithPhotos();
    const { photos } = await member.api.request('GET /me');
    const report = await sendReport(reporter, 'user', member);
    const { content } = await getReportDetail(moderator, report);
    await resolveReport(moderator, report, {
      ...REMOVAL,
      profileParts: { photoKeys: [content.media[0].key], bio: false },
    });

    expect(await member.api.request('GET /me')).toMatchObject({
      bio: 'An insult',
      photos: [{ key: photos[1].key }],
    });
    expect((await fetch(photos[0].url)).status).toBe(404);
  });

  test('clears the bio and every photo if no parts are named', async () => {
    const member = await createMemberWithPhotos();
    await reportAndResolve('user', member, REMOVAL);

    expect(await member.api.request('GET /me')).toMatchObject({
      bio: '',
      photos: [],
    });
  });

  test('succeeds after the author has deleted the post', async () => {
    const { id } = await createPost(subject);
    await subject.api.request('DELETE /posts/:id', { params: { id } });

    expect(await reportAndResolve('post', { id }, REMOVAL)).toMatchObject({
      status: 'actioned',
    });
  });
});

import { EVIDENCE_RETENTION_MS } from '@homefolk/contract/rules/moderation';
import { DAY_MS } from '@homefolk/contract/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { eraseExpiredFeedContentJob } from '../../../server/src/services/feed/retention';
import { sweepMedia } from '../../../server/src/services/media/sweep';
import {
  eraseDescriptionRevisionsJob,
  eraseExpiredEvidenceJob,
} from '../../../server/src/services/safety/evidence/retention';
import { createMemberWithEmail } from '../../support/accounts';
import { insertBulkMessages, sendMessage } from '../../support/chat';
import { createGroup } from '../../support/connections';
import { createComment, createMeetup, createPost } from '../../support/feed';
import { createJpeg } from '../../support/mediaFiles';
import {
  BAN,
  getReportDetail,
  resolveReport,
  sendReport,
} from '../../support/safety';
import { setUpServer } from '../setUpServer';
import {
  createParties,
  DISMISSAL,
  openDirectChat,
  purgeMember,
} from './fixtures';

const server = await setUpServer();
let reporter;
let subject;
let moderator;

beforeEach(async () => {
  ({ reporter, subject, moderator } = await createParties(server, {
    bio: 'First bio',
  }));
});

async function reportAndOpen(targetType, target) {
  return getReportDetail(
    moderator,
    await sendReport(reporter, targetType, target),
  );
}

async function createPhotoPost() {
  const { key } = await subject.api.uploadMedia(await createJpeg());
  return createPost(subject, { text: 'For sale', mediaKeys: [key] });
}

async function runRetentionJobsAfter(elapsedMs) {
  server.clock.advanceBy(elapsedMs);
  for (const job of [
    eraseExpiredFeedContentJob,
    eraseDescriptionRevisionsJob,
    eraseExpiredEvidenceJob,
  ]) {
    await job.run(server.context);
  }
  await sweepMedia(server.context);
}

test('a message comes with five messages on either side', async () => {
  const { channelId } = await openDirectChat(subject, reporter);
  const ids = await insertBulkMessages(server.context, {
    channelId,
    senderIds: [subject.id, reporter.id],
    messageCount: 15,
  });

  const { content, context } = await reportAndOpen('message', { id: ids[6] });

  const toTexts = numbers =>
    numbers.map(number => ({ text: `Message ${number}` }));
  expect(content).toMatchObject({ text: 'Message 7', authorNumber: 0 });
  expect(context).toMatchObject({
    before: toTexts([2, 3, 4, 5, 6]),
    after: toTexts([8, 9, 10, 11, 12]),
  });
});

test('the detail holds no position, contact details or reporter', async () => {
  const member = await createMemberWithEmail(server, { firstName: 'Tunde' });
  const { channelId } = await openDirectChat(reporter, member);
  const message = await sendMessage(
    await member.connectSocket(),
    channelId,
    'Pay me',
  );

  const json = JSON.stringify(await reportAndOpen('message', message));

  for (const secret of [
    member.email,
    '1995-03-14',
    'Manchester',
    '"lat"',
    reporter.id,
    'Amara',
  ]) {
    expect(json).not.toContain(secret);
  }
});

test('a message that was edited and then deleted shows both versions', async () => {
  const { channelId, socket } = await openDirectChat(subject, reporter);
  const { id } = await sendMessage(socket, channelId, 'A threat');
  await subject.api.request('PATCH /messages/:id', {
    params: { id },
    body: { body: 'A greeting' },
  });
  await subject.api.request('DELETE /messages/:id', { params: { id } });

  expect(await reportAndOpen('message', { id })).toMatchObject({
    content: { text: 'A greeting', isDeleted: true },
    revisions: [{ text: 'A threat' }],
  });
});

test('a poll shows its options', async () => {
  const group = await createGroup(subject, [reporter]);
  const poll = await sendMessage(await subject.connectSocket(), group.id, {
    type: 'poll',
    body: 'Which day?',
    poll: { options: ['Saturday', 'Sunday'] },
  });

  expect(await reportAndOpen('message', poll)).toMatchObject({
    content: { text: 'Which day?\n• Saturday\n• Sunday' },
  });
});

test('a meetup shows its title', async () => {
  const { content } = await reportAndOpen('post', await createMeetup(subject));

  expect(content.text).toContain('Sunday picnic');
});

test('a comment comes with its post', async () => {
  const post = await createPost(reporter, { text: 'Any advice?' });
  const comment = await createComment(subject, post.id, { text: 'Go home' });

  expect(await reportAndOpen('comment', comment)).toMatchObject({
    content: { text: 'Go home' },
    context: { before: [{ text: 'Any advice?', authorNumber: 1 }] },
  });
});

test('a bio that was edited away is shown', async () => {
  await subject.api.request('PATCH /me', { body: { bio: 'Second bio' } });

  expect(await reportAndOpen('user', subject)).toMatchObject({
    content: { text: 'Second bio' },
    revisions: [{ text: 'First bio' }],
  });
});

test("a group's name that was edited away is shown", async () => {
  const { id } = await createGroup(subject, [reporter], { name: 'A slur' });
  await subject.api.request('PATCH /groups/:id', {
    params: { id },
    body: { name: 'Friends' },
  });

  expect(await reportAndOpen('group', { id })).toMatchObject({
    content: { title: 'Friends' },
    revisions: [{ title: 'A slur' }],
  });
});

test('a bio that was edited away is erased after 30 days', async () => {
  await subject.api.request('PATCH /me', { body: { bio: 'Second bio' } });
  await runRetentionJobsAfter(30 * DAY_MS);

  expect(await reportAndOpen('user', subject)).toMatchObject({ revisions: [] });
});

test('the copies of several reports show each version once', async () => {
  const post = await createPhotoPost();
  const firstReport = await sendReport(reporter, 'post', post);
  await subject.api.request('PATCH /posts/:id', {
    params: { id: post.id },
    body: { text: 'Sold' },
  });
  await sendReport(await server.createMember(), 'post', post);

  expect(await getReportDetail(moderator, firstReport)).toMatchObject({
    content: { text: 'Sold', media: [{ kind: 'image' }] },
    revisions: [{ text: 'For sale' }],
  });
});

test('a deleted post is reportable on day 29', async () => {
  const { id } = await createPhotoPost();
  await subject.api.request('DELETE /posts/:id', { params: { id } });
  await runRetentionJobsAfter(29 * DAY_MS);

  expect(await reportAndOpen('post', { id })).toMatchObject({
    content: { text: 'For sale', isDeleted: true, media: [{ kind: 'image' }] },
  });
});

test('a deleted post is not reportable after 30 days', async () => {
  const { id } = await createPost(subject);
  await subject.api.request('DELETE /posts/:id', { params: { id } });
  await runRetentionJobsAfter(30 * DAY_MS);

  await expect(sendReport(reporter, 'post', { id })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test("the copy's photo outlives the erased original", async () => {
  const { id } = await createPhotoPost();
  const report = await sendReport(reporter, 'post', { id });
  await subject.api.request('DELETE /posts/:id', { params: { id } });
  await runRetentionJobsAfter(40 * DAY_MS);

  const { content } = await getReportDetail(moderator, report);
  expect((await fetch(content.media[0].url)).status).toBe(200);
});

test('the copy is erased once the retention period after the decision ends', async () => {
  const report = await sendReport(reporter, 'post', await createPhotoPost());
  await resolveReport(moderator, report, DISMISSAL);
  await runRetentionJobsAfter(EVIDENCE_RETENTION_MS);

  expect(await getReportDetail(moderator, report)).toMatchObject({
    content: null,
  });
});

test('the copy is kept while a ban is in force', async () => {
  const report = await sendReport(reporter, 'user', subject);
  await resolveReport(moderator, report, BAN);
  await runRetentionJobsAfter(EVIDENCE_RETENTION_MS);

  expect(await getReportDetail(moderator, report)).toMatchObject({
    content: { text: 'First bio' },
  });
});

test("the reporter's purge erases their words and leaves the report open", async () => {
  const comment = await createComment(
    subject,
    (await createPost(reporter)).id,
    { text: 'Go home' },
  );
  const report = await sendReport(reporter, 'comment', comment, {
    comment: 'He knows my brother',
  });
  await purgeMember(server, reporter);

  expect(await getReportDetail(moderator, report)).toMatchObject({
    status: 'open',
    comment: '',
    content: { text: 'Go home' },
    context: { before: [] },
  });
});

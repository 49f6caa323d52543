import { readdir } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { PURGE_BATCH_SIZE } from '../../../server/src/services/privacy/purge';
import { insertBulkMessages, sendMessage } from '../../support/chat';
import { connectMembers } from '../../support/connections';
import { createPost, getPost, insertComments } from '../../support/feed';
import { createJpeg } from '../../support/mediaFiles';
import { deleteMember, runPurge } from '../../support/privacy';
import { BAN, penalizeMember, sendReport } from '../../support/safety';
import { setUpServer } from '../setUpServer';
import {
  COMMUNITY_TEXT,
  createScenario,
  PERSONAL_DETAILS,
  PRIVATE_TEXT,
  SCENARIO_SERVER_OPTIONS,
  SUBJECT_NAME,
} from './scenario';
import { listMemberTables, searchTables } from './tables';

const server = await setUpServer(SCENARIO_SERVER_OPTIONS);
const { db, settings } = server.context;

async function listStoredFiles() {
  const entries = await readdir(settings.MEDIA_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

async function insertExhaustedJob(payload) {
  await db.execute(sql`
    SELECT FROM graphile_worker.permanently_fail_jobs(ARRAY(
      SELECT id FROM graphile_worker.add_job('unhandled_task', ${JSON.stringify(payload)}::json)
    ))`);
}

describe('the purge of a banned member who used every feature', async () => {
  const { subject, friend, ids } = await createScenario(server);

  await insertExhaustedJob({ newcomerId: subject.id });
  const matchesBefore = await searchTables(server, [subject.id]);
  await penalizeMember(server, subject, BAN);
  const filesBefore = await listStoredFiles();
  const logBefore = await db.query(
    sql`SELECT id FROM moderation_log WHERE subject_id = ${subject.id}`,
  );

  beforeAll(async () => {
    await deleteMember(subject);
    await runPurge(server);
  });

  test('starts from a row in every table that refers to a member', async () => {
    const tableNames = await listMemberTables(server);

    const unusedNames = tableNames.filter(
      name => !matchesBefore.includes(`${name}: ${subject.id}`),
    );

    expect(unusedNames.toSorted()).toEqual([
      'code_challenges',
      'released_identifiers',
    ]);
  });

  test('leaves nothing of her in any table', async () => {
    const values = [
      subject.id,
      SUBJECT_NAME,
      COMMUNITY_TEXT,
      PRIVATE_TEXT,
      ...Object.values(PERSONAL_DETAILS),
    ];

    expect(await searchTables(server, values)).toEqual([]);
  });

  test('leaves none of her files', async () => {
    expect(filesBefore).not.toEqual([]);
    expect(await listStoredFiles()).toEqual([]);
  });

  test('keeps the log lines about her, without a subject or a report', async () => {
    expect(
      await db.query(sql`
        SELECT DISTINCT subject_id, report_id FROM moderation_log WHERE id = ANY (${logBefore.map(line => line.id)})`),
    ).toEqual([{ subjectId: null, reportId: null }]);
  });

  test('keeps a keyed hash of her e-mail address and of her phone number', async () => {
    expect(await db.query(sql`SELECT FROM banned_identifiers`)).toHaveLength(2);
  });

  test("keeps her friend's own messages", async () => {
    const { items } = await friend.api.request('GET /channels/:id/messages', {
      params: { id: ids.channel },
    });

    expect(items.map(message => message.body)).toEqual(['A reply']);
  });

  test("keeps the counts on her friend's post right", async () => {
    expect(await getPost(friend, ids.friendMeetup)).toMatchObject({
      likeCount: 0,
      commentCount: 1,
    });
  });
});

test('a member with several batches of rows is purged', async () => {
  const member = await server.createMember();
  const friend = await server.createMember();
  const { chatChannelId } = await connectMembers(member, friend);
  const rowCount = 2 * PURGE_BATCH_SIZE + 1;
  await insertBulkMessages(server.context, {
    channelId: chatChannelId,
    senderIds: [member.id],
    messageCount: rowCount,
  });
  const post = await createPost(member);
  await insertComments(server.context, {
    postId: post.id,
    authorId: friend.id,
    count: rowCount,
  });
  await deleteMember(member);

  await runPurge(server);

  expect(await searchTables(server, [member.id, post.id])).toEqual([]);
});

test("a report's copy of another member's photo is erased with the report", async () => {
  const member = await server.createMember();
  const reporter = await server.createMember();
  const { chatChannelId } = await connectMembers(member, reporter);
  const photo = await reporter.api.uploadMedia(await createJpeg());
  await sendMessage(await reporter.connectSocket(), chatChannelId, {
    type: 'image',
    mediaRef: photo,
  });
  const message = await sendMessage(
    await member.connectSocket(),
    chatChannelId,
    'Hello',
  );
  await sendReport(reporter, 'message', message);
  await deleteMember(member);

  await runPurge(server);

  expect(
    await db.query(sql`SELECT key FROM media WHERE owner_id = ${reporter.id}`),
  ).toEqual([{ key: photo.key }]);
});

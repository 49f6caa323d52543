import { DAY_MS } from '@homefolk/contract/rules/time';
import { describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { getReportedMessage } from '../../../server/src/services/chat/evidence';
import { eraseMessageRevisionsJob } from '../../../server/src/services/chat/revisions';
import { insertBulkMessages } from '../../support/chat';
import { setUpServer } from '../setUpServer';
import {
  blockMember,
  createDirectChat,
  createGroupChat,
  purgeMember,
} from './chatFixtures';

const server = await setUpServer();
const { context } = server;

describe('a reported message', () => {
  test('comes with five messages either side, even after a block', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    const bulkMessages = {
      channelId,
      senderIds: [amara.id, tunde.id],
      messageCount: 8,
    };
    const earlierIds = await insertBulkMessages(context, bulkMessages);
    const { id } = await tunde.sendMessage('Insult');
    const laterIds = await insertBulkMessages(context, bulkMessages);
    await blockMember(server, amara.id, tunde.id);

    const evidence = await getReportedMessage(context, amara.id, id);
    expect(evidence?.message).toMatchObject({
      senderName: 'Tunde',
      body: 'Insult',
    });
    expect(evidence?.before.map(message => message.id)).toEqual(
      earlierIds.slice(-5),
    );
    expect(evidence?.after.map(message => message.id)).toEqual(
      laterIds.slice(0, 5),
    );
  });

  test('includes what was edited away and deleted', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const { id } = await tunde.sendPhoto('Insult');
    const { mediaRef } = await tunde.editMessage(id, 'Sorry');
    await tunde.deleteMessage(id);
    expect(
      (await getReportedMessage(context, amara.id, id))?.message.revisions,
    ).toMatchObject([
      { body: 'Insult' },
      { body: 'Sorry', mediaKey: mediaRef?.key },
    ]);
  });

  test('is erased 30 days after its deletion', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const { id } = await tunde.sendMessage('Insult');
    await tunde.deleteMessage(id);
    server.clock.advanceBy(29 * DAY_MS);
    await eraseMessageRevisionsJob.run(context);
    expect(await getReportedMessage(context, amara.id, id)).toBeDefined();
    server.clock.advanceBy(DAY_MS);
    await eraseMessageRevisionsJob.run(context);
    expect(await getReportedMessage(context, amara.id, id)).toBeUndefined();
  });

  test('must be one that the reporter could read', async () => {
    const { amara, addNewcomer } = await createGroupChat(server);
    const { id } = await amara.sendMessage('Secret');
    for (const reporter of [await addNewcomer(), await server.createMember()]) {
      expect(
        await getReportedMessage(context, reporter.id, id),
      ).toBeUndefined();
    }
  });
});

describe('purging a member', () => {
  test('leaves nothing of theirs in the chat tables, and the group keeps working', async () => {
    const { amara, tunde, ngozi } = await createGroupChat(server);
    const poll = await amara.startPoll();
    const { id } = await tunde.sendPhoto('Purged words');
    await tunde.editMessage(id, 'Purged words, edited');
    await tunde.setVote(poll.id, [0]);
    await tunde.setReaction(poll.id, '👍');
    await amara.pinMessage(id);
    await amara.sendReply(id, 'Reply');
    await purgeMember(server, tunde.id);

    const rows = await context.db.query(sql`
      SELECT channels::text FROM channels
      UNION ALL SELECT channel_members::text FROM channel_members
      UNION ALL SELECT messages::text FROM messages
      UNION ALL SELECT message_reactions::text FROM message_reactions
      UNION ALL SELECT message_revisions::text FROM message_revisions
      UNION ALL SELECT poll_votes::text FROM poll_votes`);
    expect(JSON.stringify(rows)).not.toMatch(
      new RegExp(`${tunde.id}|${id}|Purged words`),
    );
    await ngozi.sendMessage('Still here');
    expect(await ngozi.getBodies()).toEqual([
      'Which day?',
      'Reply',
      'Still here',
    ]);
  });

  test('deletes a channel with its last member', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    await tunde.pinMessage((await tunde.sendPhoto()).id);
    await purgeMember(server, amara.id);
    await purgeMember(server, tunde.id);
    expect(
      await context.db.query(
        sql`SELECT id FROM channels WHERE id = ${channelId}`,
      ),
    ).toEqual([]);
  });
});

import { foldForSearch } from '@homefolk/contract/rules/search';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { appendMessages } from './appendMessages';
import { writeSystemLines } from './systemLines';

/** The new members see nothing that was sent before this call. */
export async function addChannelMembers(
  { db, clock, realtime }: Context,
  channelId: string,
  userIds: readonly string[],
): Promise<void> {
  await db.execute(sql`
    WITH channel AS (SELECT id, counter FROM channels WHERE id = ${channelId} FOR NO KEY UPDATE)
    INSERT INTO channel_members (channel_id, user_id, joined_at, joined_seq, read_seq)
    SELECT channel.id, user_id, ${clock.now()}, counter, counter
    FROM channel, unnest(${userIds}::uuid[]) AS user_id
    ON CONFLICT DO NOTHING`);
  realtime.notifyDataChanged(userIds, ['channels', 'messages']);
}

/** Takes the channel's lock, so that no send that commits later reaches these members. */
export async function removeChannelMembers(
  { db, realtime }: Context,
  channelId: string,
  userIds: readonly string[],
): Promise<void> {
  await db.execute(sql`
    DELETE FROM channel_members
    WHERE user_id = ANY (${userIds})
      AND channel_id = (SELECT id FROM channels WHERE id = ${channelId} FOR NO KEY UPDATE)`);
  realtime.notifyDataChanged(userIds, ['channels', 'messages']);
}

/**
 * Returns the pair's direct channel, after appending `notes` to it. A pair who connect again get
 * their previous channel. The caller serializes concurrent calls for one pair.
 */
export function openDirectChannel(
  context: Context,
  userIds: readonly [string, string],
  notes: { senderId: string; body: string }[],
): Promise<string> {
  return runInTransaction(context, async transaction => {
    const { db } = transaction;
    const previousChannel = await db.queryOptional<{ id: string }>(sql`
      SELECT channels.id
      FROM channel_members AS own
      JOIN channel_members AS other USING (channel_id)
      JOIN channels ON channels.id = channel_id AND channels.kind = 'direct'
      WHERE own.user_id = ${userIds[0]} AND other.user_id = ${userIds[1]}`);
    const { id } =
      previousChannel ??
      (await db.queryOne<{ id: string }>(
        sql`INSERT INTO channels (kind) VALUES ('direct') RETURNING id`,
      ));
    await addChannelMembers(transaction, id, userIds);
    await appendMessages(transaction, id, notes);
    return id;
  });
}

interface NewGroupChannel {
  name: string;
  photoKey?: string | null;
  creatorId: string;
  memberIds: readonly string[];
}

/** Creates a group's channel, with the creator as its admin, and returns the id. */
export function createGroupChannel(
  context: Context,
  { name, photoKey, creatorId, memberIds }: NewGroupChannel,
): Promise<string> {
  return runInTransaction(context, async transaction => {
    const { id } = await transaction.db.queryOne<{ id: string }>(
      sql`INSERT INTO channels (kind, name, folded_name, photo_key)
        VALUES ('group', ${name}, ${foldForSearch(name)}, ${photoKey}) RETURNING id`,
    );
    await addChannelMembers(transaction, id, [creatorId, ...memberIds]);
    await transaction.db.execute(
      sql`UPDATE channel_members SET is_admin = true WHERE channel_id = ${id} AND user_id = ${creatorId}`,
    );
    await writeSystemLines(transaction, {
      channelId: id,
      event: 'group_created',
      actorId: creatorId,
    });
    return id;
  });
}

/** Makes the apps of a channel's members refetch it. */
export async function notifyChannelChanged(
  { db, realtime }: Context,
  channelId: string,
): Promise<void> {
  const members = await db.query<{ userId: string }>(
    sql`SELECT user_id FROM channel_members WHERE channel_id = ${channelId}`,
  );
  realtime.notifyDataChanged(
    members.map(member => member.userId),
    ['channels'],
  );
}

/** Makes everyone who shares a channel with `userId` refetch, after that member's status changes. */
export async function notifyChannelPeers(
  { db, realtime }: Context,
  userId: string,
): Promise<void> {
  const peers = await db.query<{ userId: string }>(sql`
    SELECT DISTINCT peer.user_id
    FROM channel_members AS own
    JOIN channel_members AS peer USING (channel_id)
    WHERE own.user_id = ${userId} AND peer.user_id <> own.user_id`);
  realtime.notifyDataChanged(
    peers.map(peer => peer.userId),
    ['channels', 'messages'],
  );
}

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { MessageAck } from '@homefolk/contract';
import { HOUR_MS, MINUTE_MS } from '@homefolk/contract/rules/time';
import sharp from 'sharp';
import type { Context } from '../../../server/src/context';
import { sql } from '../../../server/src/db/sql';
import { setPinnedMessage } from '../../../server/src/services/chat/pinning';
import { setVote } from '../../../server/src/services/chat/polls';
import { setReaction } from '../../../server/src/services/chat/reactions';
import { markChannelRead } from '../../../server/src/services/chat/readState';
import {
  sendMessage,
  type MessageDraft,
} from '../../../server/src/services/chat/storeMessages';
import { storeMedia } from '../insertMember';
import { createPastContext, type SeedIds, type SeedStep } from '../seedStep';
import type { ConversationScript, LineExtras } from './conversationScript';
import { MANCHESTER_SCRIPTS } from './manchesterScripts';
import { OTHER_CITY_SCRIPTS } from './otherCityScripts';

const LINE_INTERVAL_MS = 3 * MINUTE_MS;

async function createAttachment(
  context: Context,
  senderId: string,
  { picture, poll }: LineExtras,
): Promise<Pick<MessageDraft, 'type' | 'mediaKey' | 'poll'>> {
  if (picture) {
    const svg = await readFile(new URL(`${picture}.svg`, import.meta.url));
    const { key } = await storeMedia(
      context,
      senderId,
      await sharp(svg).jpeg().toBuffer(),
    );
    return { type: 'image', mediaKey: key };
  }
  if (poll) {
    return {
      type: 'poll',
      poll: {
        options: Object.keys(poll),
        allowsMultiple: false,
        isAnonymous: false,
        isClosed: false,
      },
    };
  }
  return { type: 'text' };
}

async function seedResponses(
  context: Context,
  ids: SeedIds,
  messageId: string,
  { reactions = {}, poll = {} }: LineExtras,
): Promise<void> {
  for (const [name, emoji] of Object.entries(reactions)) {
    await setReaction(context, ids.get(name), messageId, emoji);
  }
  for (const [optionIndex, voters] of Object.values(poll).entries()) {
    for (const name of voters) {
      await setVote(context, ids.get(name), messageId, [optionIndex]);
    }
  }
}

async function seedLines(
  context: Context,
  ids: SeedIds,
  { channel, ageHours, lines }: ConversationScript,
): Promise<MessageAck[]> {
  const channelId = ids.get(channel);
  const acks: MessageAck[] = [];
  for (const [index, [sender, body, extras = {}]] of lines.entries()) {
    const ageMs =
      ageHours * HOUR_MS + (lines.length - 1 - index) * LINE_INTERVAL_MS;
    const senderId = ids.get(sender);
    const { ack } = await sendMessage(createPastContext(context, ageMs), {
      ...(await createAttachment(context, senderId, extras)),
      channelId,
      senderId,
      body,
      clientId: randomUUID(),
      replyToId:
        extras.replyToIndex === undefined
          ? undefined
          : acks[extras.replyToIndex]?.id,
    });
    acks.push(ack);
    await seedResponses(context, ids, ack.id, extras);
    if (extras.pinnedBy) {
      await setPinnedMessage(
        context,
        ids.get(extras.pinnedBy),
        channelId,
        ack.id,
      );
    }
  }
  return acks;
}

async function seedReadPositions(
  context: Context,
  ids: SeedIds,
  { channel, unreadCounts = {} }: ConversationScript,
  acks: MessageAck[],
): Promise<void> {
  const channelId = ids.get(channel);
  const unreadCountsById = new Map(
    Object.entries(unreadCounts).map(([name, count]) => [ids.get(name), count]),
  );
  const members = await context.db.query<{ userId: string }>(
    sql`SELECT user_id FROM channel_members WHERE channel_id = ${channelId}`,
  );
  for (const { userId } of members) {
    const lastReadAck = acks.at(-1 - (unreadCountsById.get(userId) ?? 0));
    await markChannelRead(context, userId, channelId, lastReadAck?.seq ?? 0);
  }
}

const seedConversations: SeedStep = async (context, ids) => {
  for (const script of [...MANCHESTER_SCRIPTS, ...OTHER_CITY_SCRIPTS]) {
    const acks = await seedLines(context, ids, script);
    await seedReadPositions(context, ids, script, acks);
  }
};

export const chatSeedSteps: SeedStep[] = [seedConversations];

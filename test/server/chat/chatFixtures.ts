import type { ReactionEmoji } from '@homefolk/contract/rules/chat';
import { sql } from '../../../server/src/db/sql';
import { disconnectPair } from '../../../server/src/services/connections/disconnectPair';
import {
  joinChannel,
  sendMessage,
  type MessageContent,
} from '../../support/chat';
import { connectMembers, createGroup } from '../../support/connections';
import { createJpeg } from '../../support/mediaFiles';
import type { TestMember, TestServer } from '../../support/testServer';

/** One device of `member`, with the channel open. */
export async function openDevice(member: TestMember, channelId: string) {
  const { api } = member;
  const client = await member.connectSocket();
  await joinChannel(client, channelId);
  const params = { id: channelId };
  const getPage = (query = {}) =>
    api.request('GET /channels/:id/messages', { params, query });
  const getMessages = async () =>
    (await getPage()).items.filter(({ type }) => type !== 'system');
  const send = (content: string | MessageContent) =>
    sendMessage(client, channelId, content);

  return {
    ...member,
    client,
    getPage,
    getMessages,
    sendMessage: send,
    sendReply: (replyToId: string, body: string) =>
      send({ type: 'text', body, replyToId }),
    sendPhoto: async (body = '') =>
      send({
        type: 'image',
        body,
        mediaRef: await api.uploadMedia(await createJpeg()),
      }),
    startPoll: (settings = {}) =>
      send({
        type: 'poll',
        body: 'Which day?',
        poll: { options: ['Saturday', 'Sunday'], ...settings },
      }),
    getBodies: async () => (await getMessages()).map(({ body }) => body),
    getMessage: async (id: string) =>
      (await getMessages()).find(message => message.id === id),
    getChannel: () => api.request('GET /channels/:id', { params }),
    listChannels: async (query = {}) =>
      (await api.request('GET /channels', { query })).items,
    getUnreadTotal: async () =>
      (await api.request('GET /channels/unread')).totalUnreadCount,
    getChanges: (query: { counter: number; viewKey?: string }) =>
      api.request('GET /channels/:id/changes', { params, query }),
    searchBodies: async (q: string) =>
      (
        await api.request('GET /channels/:id/search', { params, query: { q } })
      ).items.map(({ body }) => body),
    listMedia: async () =>
      (await api.request('GET /channels/:id/media', { params, query: {} }))
        .items,
    markRead: (seq: number) =>
      api.request('PUT /channels/:id/read', { params, body: { seq } }),
    pinMessage: (messageId: string | null) =>
      api.request('PUT /channels/:id/pin', { params, body: { messageId } }),
    editMessage: (id: string, body: string) =>
      api.request('PATCH /messages/:id', { params: { id }, body: { body } }),
    deleteMessage: (id: string) =>
      api.request('DELETE /messages/:id', { params: { id } }),
    setReaction: (id: string, emoji: ReactionEmoji | null) =>
      api.request('PUT /messages/:id/reaction', {
        params: { id },
        body: { emoji },
      }),
    setVote: (id: string, optionIndexes: number[]) =>
      api.request('PUT /messages/:id/vote', {
        params: { id },
        body: { optionIndexes },
      }),
    /** Resolves once every event that the server has already emitted has arrived. */
    flushEvents: () => joinChannel(client, channelId),
  };
}

export type Device = Awaited<ReturnType<typeof openDevice>>;

/** The first message is Amara's introduction note. */
export async function createDirectChat(server: TestServer) {
  const amara = await server.createMember({ firstName: 'Amara' });
  const tunde = await server.createMember({ firstName: 'Tunde' });
  const { chatChannelId: channelId } = await connectMembers(amara, tunde);
  return {
    channelId,
    amara: await openDevice(amara, channelId),
    tunde: await openDevice(tunde, channelId),
  };
}

/** Amara is the admin. */
export async function createGroupChat(server: TestServer) {
  const amara = await server.createMember({ firstName: 'Amara' });
  const tunde = await server.createMember({ firstName: 'Tunde' });
  const ngozi = await server.createMember({ firstName: 'Ngozi' });
  const { chatChannelId: channelId } = await createGroup(amara, [tunde, ngozi]);

  async function addNewcomer() {
    const emeka = await server.createMember({ firstName: 'Emeka' });
    await connectMembers(emeka, amara);
    await amara.api.request('POST /groups/:id/members', {
      params: { id: channelId },
      body: { memberIds: [emeka.id] },
    });
    return openDevice(emeka, channelId);
  }

  return {
    channelId,
    addNewcomer,
    amara: await openDevice(amara, channelId),
    tunde: await openDevice(tunde, channelId),
    ngozi: await openDevice(ngozi, channelId),
  };
}

export async function blockMember(
  { context }: TestServer,
  blockerId: string,
  blockedId: string,
) {
  await context.db.execute(
    sql`INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (${blockerId}, ${blockedId}, now())`,
  );
  await disconnectPair(context, blockerId, blockedId);
}

export async function hideMember(
  { context }: TestServer,
  viewerId: string,
  memberId: string,
) {
  await context.db.execute(
    sql`INSERT INTO hidden_members (viewer_id, member_id, created_at) VALUES (${viewerId}, ${memberId}, now())`,
  );
}

export async function setMemberStatus(
  { context }: TestServer,
  memberId: string,
  status: string,
) {
  await context.db.execute(
    sql`UPDATE users SET status = ${status} WHERE id = ${memberId}`,
  );
}

export async function purgeMember({ context }: TestServer, memberId: string) {
  await context.db.execute(sql`DELETE FROM users WHERE id = ${memberId}`);
}

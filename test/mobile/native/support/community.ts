import { randomUUID } from 'node:crypto';
import { createFakeApi } from '../../../fakes/fakeApi';
import { createFakeNetwork } from '../../../fakes/fakeNetwork';
import { createFakeSocketServer } from '../../../fakes/fakeSocketServer';
import { buildMe, buildMediaRef } from '../../../fakes/sampleData';
import {
  buildChannel,
  buildMessage,
  buildTimeline,
  PEER,
} from '../../chat/chatData';
import { serveHttp } from './httpServer';
import { serveWebSocket } from './webSocketServer';

// The files in storedData/ refer to these ids.
const MEMBER_ID = '0b7c1f0e-5a41-4c55-9d0e-2f6a3f1b7a01';
export const CHANNEL_ID = '6d1f7c52-8e0b-4b7a-a3c4-91d2e5f60b02';
export const POST_ID = 'c3a9e4d7-2b16-4f08-8c5d-7e0a1b9f4c03';

const CREATED_AT = '2026-03-14T12:00:00.000Z';

const card = {
  id: randomUUID(),
  firstName: 'Chidi',
  age: 28,
  photoUrl: buildMediaRef().thumbnailUrl,
  distanceBand: 'under_5',
  currentCountry: 'GB',
  languages: ['en', 'ig'],
  isVerified: true,
  isBoosted: true,
};

const post = {
  id: POST_ID,
  clientId: null,
  authorId: PEER.id,
  author: PEER,
  text: 'Bring a blanket',
  media: [buildMediaRef()],
  homeCountry: 'NG',
  currentCountry: 'GB',
  topic: 'food',
  isQuestion: false,
  helpfulComment: null,
  meetup: {
    title: 'Sunday picnic',
    startsAt: '2099-06-07T13:00:00.000Z',
    timeZone: 'Europe/London',
    place: null,
    limit: 20,
    approveGuests: true,
    isCancelled: false,
    isFull: false,
    goingCount: 0,
    requestedCount: 0,
    viewerStatus: null,
  },
  likeCount: 0,
  commentCount: 1,
  isLiked: false,
  isSaved: false,
  status: 'visible',
  createdAt: CREATED_AT,
  editedAt: null,
};

const comment = {
  id: randomUUID(),
  clientId: null,
  postId: POST_ID,
  authorId: PEER.id,
  author: PEER,
  text: 'Children are welcome',
  parentId: null,
  parentAuthorName: null,
  threadSeq: 1,
  seq: 1,
  isNested: false,
  status: 'visible',
  createdAt: CREATED_AT,
  editedAt: null,
};

const request = {
  id: randomUUID(),
  fromId: card.id,
  toId: MEMBER_ID,
  note: 'I moved here from Enugu in March.',
  status: 'pending',
  createdAt: CREATED_AT,
  member: { ...PEER, id: card.id, firstName: card.firstName },
  group: null,
};

function buildPage(item) {
  return { items: [item], nextCursor: null, previousCursor: null };
}

function serveChat(api, socketServer, me) {
  const firstMessage = buildMessage(1, { channelId: CHANNEL_ID });
  const channel = { ...buildChannel(firstMessage), id: CHANNEL_ID };
  const messages = [firstMessage];
  api.handleRoute('GET /channels', () => buildPage(channel));
  api.handleRoute('GET /channels/:id', () => channel);
  api.handleRoute('GET /channels/:id/messages', () => buildTimeline(messages));
  api.handleRoute('GET /channels/:id/changes', () => ({
    ...buildTimeline(messages),
    isComplete: true,
  }));
  socketServer.handleEvent('message:send', ({ channelId, clientId, body }) => {
    const message = buildMessage(messages.length + 1, {
      channelId,
      clientId,
      body,
      senderId: me.id,
      senderName: me.firstName,
    });
    messages.push(message);
    socketServer.emit('message:new', message);
    socketServer.emit('message:ack', {
      clientId,
      id: message.id,
      seq: message.seq,
    });
  });
}

/** Serves a member with one item on each tab, through the native HTTP and WebSocket modules. */
export function serveCommunity(meOverrides = {}) {
  const me = buildMe({ id: MEMBER_ID, ...meOverrides });
  const api = createFakeApi(createFakeNetwork());
  const socketServer = createFakeSocketServer();
  api.handleRoute('GET /me', () => me);
  api.handleRoute('GET /discover', () => buildPage(card));
  api.handleRoute('GET /requests/incoming', () => buildPage(request));
  api.handleRoute('GET /feed', () => buildPage(post));
  api.handleRoute('GET /posts/:id', () => post);
  api.handleRoute('GET /posts/:id/comments', () => buildPage(comment));
  api.handleRoute('POST /posts', () => post);
  api.handleRoute('POST /posts/:id/comments', () => comment);
  api.handleRoute('POST /premium/receipts', () => me);
  serveChat(api, socketServer, me);

  serveWebSocket(socketServer);
  return { me, api, socketServer, uploadedFiles: serveHttp(api) };
}

export function listSentMessages(socketServer) {
  return socketServer.receivedEvents
    .filter(({ name }) => name === 'message:send')
    .map(({ payload }) => payload);
}

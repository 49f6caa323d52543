import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as sentBubbleModule from '../../../mobile/src/components/chat/message/SentBubble';
import * as unsentBubbleModule from '../../../mobile/src/components/chat/message/UnsentBubble';
import { renderApp } from '../support/renderApp';
import { createSignedInPhone } from '../support/testPhone';
import {
  buildChannel,
  buildMessage,
  buildTimeline,
  CHANNEL_ID,
  PEER,
} from './chatData';

const bubbleSpy = jest.spyOn(sentBubbleModule, 'SentBubble');

function listRenderedBodies() {
  return [
    ...new Set(bubbleSpy.mock.calls.map(([props]) => props.message.body)),
  ];
}

async function openChatsList() {
  const phone = await createSignedInPhone();
  const lastMessage = buildMessage(3);
  const timeline = buildTimeline([
    buildMessage(1),
    buildMessage(2),
    lastMessage,
  ]);
  const channel = buildChannel(lastMessage);
  phone.api.handleRoute('GET /channels', () => ({
    items: [channel],
    nextCursor: null,
  }));
  phone.api.handleRoute('GET /channels/:id', () => channel);
  phone.api.handleRoute('GET /channels/:id/messages', () => timeline);
  phone.api.handleRoute('PUT /channels/:id/read', ({ body }) => ({
    channelId: CHANNEL_ID,
    readSeq: body.seq,
    unreadCount: 0,
    totalUnreadCount: 0,
  }));
  await renderApp(phone);
  fireEvent.press(await screen.findByRole('tab', { name: 'Chats' }));
  await screen.findByText('Message 3');
  return phone;
}

async function openConversation() {
  const phone = await openChatsList();
  fireEvent.press(screen.getByText('Tunde'));
  await screen.findByText('Message 1');
  expect(listRenderedBodies()).toContain('Message 1');
  bubbleSpy.mockClear();
  return phone;
}

test('an incoming message updates the chats list without refetching it', async () => {
  const phone = await openChatsList();
  const requestCount = phone.api.listRequests('GET /channels').length;
  phone.api.handleRoute('GET /channels/unread', () => ({
    totalUnreadCount: 1,
  }));

  await act(async () =>
    phone.socketServer.emit('message:new', buildMessage(4)),
  );
  await screen.findByRole('tab', { name: 'Chats, new: 1' });

  expect(screen.getByText('Message 4')).toBeOnTheScreen();
  expect(phone.api.listRequests('GET /channels')).toHaveLength(requestCount);
});

test('typing in the composer re-renders no row', async () => {
  await openConversation();

  fireEvent.changeText(screen.getByPlaceholderText('Message'), 'Hello');
  await screen.findByDisplayValue('Hello');

  expect(listRenderedBodies()).toEqual([]);
});

test("the other member's typing re-renders no row", async () => {
  const phone = await openConversation();

  await act(async () =>
    phone.socketServer.emit('channel:typing', {
      channelId: CHANNEL_ID,
      memberId: PEER.id,
      firstName: PEER.firstName,
    }),
  );
  await screen.findByText('Typing…');

  expect(listRenderedBodies()).toEqual([]);
});

test('an incoming message renders its own row and no other', async () => {
  const phone = await openConversation();

  await act(async () =>
    phone.socketServer.emit('message:new', buildMessage(4)),
  );
  await waitFor(() =>
    expect(phone.api.listRequests('PUT /channels/:id/read')).toHaveLength(1),
  );

  expect(listRenderedBodies()).toEqual(['Message 4']);
});

test('a message renders once while it is stored and sent', async () => {
  const phone = await openConversation();
  const unsentBubbleSpy = jest.spyOn(unsentBubbleModule, 'UnsentBubble');
  const handleSend = jest.fn();
  phone.socketServer.handleEvent('message:send', handleSend);

  fireEvent.changeText(screen.getByPlaceholderText('Message'), 'Hello');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(() => expect(handleSend).toHaveBeenCalled());

  expect(unsentBubbleSpy).toHaveBeenCalledTimes(1);
});

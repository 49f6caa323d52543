import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import {
  CHANNEL_ID,
  listSentMessages,
  serveCommunity,
} from './support/community';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
} from './support/interactions';
import { startReleaseApp } from './support/startReleaseApp';

const TOKEN = 'session-token';

async function signInFromWelcome() {
  const server = serveCommunity();
  server.api.handleRoute('POST /auth/code', () => ({
    challengeId: randomUUID(),
  }));
  server.api.handleRoute('POST /auth/verify', () => ({
    token: TOKEN,
    me: server.me,
  }));
  await startReleaseApp();
  await pressButton('Continue with e-mail');
  await fillField('E-mail address', 'amara@example.com');
  await pressButton('Send code');
  await fillField('Six-digit code', '123456');
  return server;
}

test('the release entry gets from Welcome to a sent message', async () => {
  const { socketServer } = await signInFromWelcome();

  await openTab('Chats');
  await pressText('Tunde');
  await fillField('Message', 'Kedu, Tunde?');
  await pressButton('Send');

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getByText('Kedu, Tunde?')).toBeOnTheScreen();
  expect(socketServer.listConnectedTokens()).toEqual([TOKEN]);
  expect(listSentMessages(socketServer)).toMatchObject([
    { channelId: CHANNEL_ID, type: 'text', body: 'Kedu, Tunde?' },
  ]);
});

test.each([
  ['Discover', 'Chidi, 28'],
  ['Feed', 'Sunday picnic'],
  ['Requests', 'I moved here from Enugu in March.'],
  ['Chats', 'Message 1'],
  ['Me', 'Amara, 30'],
])('the %s tab shows "%s"', async (tabName, expectedText) => {
  await signInFromWelcome();

  await openTab(tabName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

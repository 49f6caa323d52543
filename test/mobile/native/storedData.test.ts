// The fixture is what version 1.0.0 leaves on a phone, so it must not be edited. If a test here
// fails after a change to a stored shape, migrate the old shape when the app loads it.
import { screen, waitFor } from '@testing-library/react-native';
import storedData from './storedData/1.0.0.json';
import {
  CHANNEL_ID,
  listSentMessages,
  POST_ID,
  serveCommunity,
} from './support/community';
import { CONTAINER_DIRECTORY, phoneFiles } from './support/fileSystemModule';
import { openTab, pressButton, pressText } from './support/interactions';
import { startReleaseApp } from './support/startReleaseApp';
import { keychainValues, storedValues } from './support/storageModules';

/** The files are not at their stored URIs, because iOS moves the app's container on each update. */
function installStoredData() {
  for (const [key, value] of Object.entries(storedData.storage)) {
    storedValues.set(key, JSON.stringify(value));
  }
  for (const [key, value] of Object.entries(storedData.keychain)) {
    keychainValues.set(key, value);
  }
  for (const [filePath, contents] of Object.entries(storedData.files)) {
    phoneFiles.set(`${CONTAINER_DIRECTORY}/${filePath}`, contents);
  }
}

function listOutboxKeys() {
  return [...storedValues.keys()].filter(key => key.includes('outbox'));
}

async function startAndDrainOutbox() {
  const server = serveCommunity();
  await startReleaseApp();
  await waitFor(() => expect(listOutboxKeys()).toEqual([]));
  return server;
}

beforeEach(installStoredData);

test('the stored session stays signed in', async () => {
  const { socketServer } = await startAndDrainOutbox();

  expect(socketServer.listConnectedTokens()).toEqual(['stored-token']);
});

test('the stored appearance applies', async () => {
  await startAndDrainOutbox();

  await openTab('Me');

  expect(await screen.findByText('Dark')).toBeOnTheScreen();
});

describe('the stored outbox', () => {
  test('sends a reply, a photo and a poll in order', async () => {
    const { socketServer } = await startAndDrainOutbox();

    expect(listSentMessages(socketServer)).toMatchObject([
      {
        channelId: CHANNEL_ID,
        clientId: 'a0000000-0000-4000-8000-000000000001',
        type: 'text',
        body: 'Yes, I am',
        replyToId: '4e8d2a90-7c31-4d6b-b2f5-0a9c8e7d6f04',
      },
      {
        type: 'image',
        body: 'My jollof',
        mediaRef: { key: expect.any(String) },
      },
      {
        type: 'poll',
        body: 'Which day?',
        poll: {
          options: ['Saturday', 'Sunday'],
          allowsMultiple: false,
          isAnonymous: true,
        },
      },
    ]);
  });

  test("uploads the photo's file", async () => {
    const { uploadedFiles } = await startAndDrainOutbox();

    expect(uploadedFiles).toEqual([
      { fieldName: 'file', type: 'image/jpeg', contents: 'message photo' },
    ]);
  });

  test('sends a post', async () => {
    const { api } = await startAndDrainOutbox();

    expect(api.listRequests('POST /posts')).toMatchObject([
      {
        body: {
          text: 'All are welcome',
          topic: 'food',
          meetup: { title: 'Suya night', place: 'Platt Fields', limit: 12 },
        },
      },
    ]);
  });

  test('sends a comment', async () => {
    const { api } = await startAndDrainOutbox();

    expect(api.listRequests('POST /posts/:id/comments')).toMatchObject([
      {
        params: { id: POST_ID },
        body: {
          text: 'I have four',
          parentId: '71c5e0b8-9a24-4e3f-86d1-3c7f2b0a9e06',
        },
      },
    ]);
  });

  test('sends a receipt', async () => {
    const { api } = await startAndDrainOutbox();

    expect(api.listRequests('POST /premium/receipts')).toMatchObject([
      { body: { store: 'google', receipt: 'purchase-token' } },
    ]);
  });
});

describe('the stored drafts', () => {
  test('fill a conversation with its text and reply', async () => {
    await startAndDrainOutbox();

    await openTab('Chats');
    await pressText('Tunde');

    expect(await screen.findByDisplayValue('See you at')).toBeOnTheScreen();
    expect(screen.getByText('What time suits you?')).toBeOnTheScreen();
  });

  test('fill a comment with its text and reply', async () => {
    await startAndDrainOutbox();

    await openTab('Feed');
    await pressText('Bring a blanket');

    expect(
      await screen.findByDisplayValue('Is there parking'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Come by car')).toBeOnTheScreen();
  });

  test('publish a post with its photo', async () => {
    const { api, uploadedFiles } = await startAndDrainOutbox();

    await openTab('Feed');
    await pressButton('Write a post');
    await pressButton('Post');

    await waitFor(() =>
      expect(api.listRequests('POST /posts').at(-1).body).toMatchObject({
        text: 'Where can I buy egusi',
        topic: 'food',
        isQuestion: true,
      }),
    );
    expect(uploadedFiles.at(-1).contents).toBe('draft photo');
  });

  test('resume onboarding', async () => {
    serveCommunity({ isOnboarded: false });

    await startReleaseApp();

    expect(await screen.findByDisplayValue('Amara')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1996')).toBeOnTheScreen();
  });
});

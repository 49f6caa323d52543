import { randomUUID } from 'node:crypto';
import type {
  Message,
  MessagePage,
  SendMessageInput,
} from '@homefolk/contract';
import { REACTION_EMOJIS } from '@homefolk/contract/rules/chat';
import {
  mergeChanges,
  mergeMessages,
} from '@homefolk/contract/rules/messageMerge';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { waitUntil } from '../../support/waitUntil';
import { setUpServer } from '../setUpServer';
import {
  blockMember,
  createGroupChat,
  openDevice,
  type Device,
} from './chatFixtures';

const server = await setUpServer();

/** Keeps a conversation as the app does: an outbox, live events and one catch-up call after a reconnect. */
class SimulatedApp {
  readonly sentClientIds: string[] = [];
  readonly receivedMessages: Message[] = [];
  private readonly outbox = new Map<string, SendMessageInput>();

  constructor(
    public device: Device,
    private readonly channelId: string,
    public loaded: MessagePage,
  ) {
    this.listenForEvents();
  }

  sendText(replyToId?: string): void {
    const clientId = randomUUID();
    const input = {
      channelId: this.channelId,
      clientId,
      type: 'text',
      body: clientId,
      replyToId,
    } as const;
    this.sentClientIds.push(clientId);
    this.outbox.set(clientId, input);
    this.device.client.socket.emit('message:send', input);
  }

  resendOutbox(): void {
    this.outbox.forEach(input =>
      this.device.client.socket.emit('message:send', input),
    );
  }

  /** Events and acks that are in transit are lost. */
  dropConnection(): void {
    this.device.client.socket.off().disconnect();
  }

  async reconnect(): Promise<void> {
    if (this.device.client.socket.connected) {
      return;
    }
    this.device = await openDevice(this.device, this.channelId);
    this.listenForEvents();
    this.resendOutbox();
    const changes = await this.device.getChanges(this.loaded.checkpoint);
    this.receivedMessages.push(...changes.items);
    this.loaded =
      mergeChanges(this.loaded, changes) ??
      expect.unreachable('The catch-up is incomplete');
  }

  waitForAcks(): Promise<unknown> {
    return waitUntil('the outbox is empty', () => this.outbox.size === 0);
  }

  private listenForEvents(): void {
    const { socket } = this.device.client;
    socket.on('message:ack', ({ clientId }) => this.outbox.delete(clientId));
    for (const event of [
      'message:new',
      'message:updated',
      'message:deleted',
    ] as const) {
      socket.on(event, message => {
        this.receivedMessages.push(message);
        this.loaded = mergeMessages(this.loaded, [message]);
      });
    }
  }
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'send',
    'send',
    'reply',
    'resend',
    'edit',
    'delete',
    'react',
    'drop',
    'reconnect',
  ),
  appIndex: fc.nat(3),
  choice: fc.nat(100),
});

/** Another device may have deleted the target first. */
function ignoreNotFound(error: { code: string }): void {
  expect(error.code).toBe('not_found');
}

async function runStep(
  app: SimulatedApp,
  action: string,
  choice: number,
): Promise<unknown> {
  const messages = app.loaded.items.filter(({ type }) => type === 'text');
  const ownMessages = messages.filter(
    ({ senderId }) => senderId === app.device.id,
  );
  const anyId = messages[choice % messages.length]?.id;
  const ownId = ownMessages[choice % ownMessages.length]?.id;
  switch (action) {
    case 'send':
      return app.sendText();
    case 'reply':
      return app.sendText(anyId);
    case 'resend':
      return app.resendOutbox();
    case 'edit':
      return (
        ownId &&
        app.device.editMessage(ownId, `Edit ${choice}`).catch(ignoreNotFound)
      );
    case 'delete':
      return ownId && app.device.deleteMessage(ownId);
    case 'react':
      return (
        anyId &&
        app.device
          .setReaction(anyId, REACTION_EMOJIS[choice % 8] ?? null)
          .catch(ignoreNotFound)
      );
    case 'drop':
      return app.dropConnection();
    default:
      return app.reconnect();
  }
}

/** Amara has two devices, and Ngozi has blocked Tunde. */
async function startApps(): Promise<SimulatedApp[]> {
  const { channelId, amara, tunde, ngozi } = await createGroupChat(server);
  await blockMember(server, ngozi.id, tunde.id);
  const devices = [amara, await openDevice(amara, channelId), tunde, ngozi];
  return Promise.all(
    devices.map(
      async device =>
        new SimulatedApp(device, channelId, await device.getPage()),
    ),
  );
}

test('after random sends, edits, deletions, drops and resends, each client holds what a fresh fetch returns', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 25, maxLength: 45 }),
      async steps => {
        const apps = await startApps();
        for (const { action, appIndex, choice } of steps) {
          await runStep(apps[appIndex] ?? expect.unreachable(), action, choice);
        }
        await Promise.all(apps.map(app => app.reconnect()));
        await Promise.all(apps.map(app => app.waitForAcks()));
        await Promise.all(apps.map(app => app.device.flushEvents()));

        for (const app of apps) {
          const page = await app.device.getPage();
          expect(app.loaded.items).toEqual(page.items);
          expect(
            mergeMessages(
              { ...page, items: page.items.slice(0, 1) },
              app.receivedMessages.toReversed(),
            ),
            'events in reverse order',
          ).toEqual(page);
          expect(
            page.items
              .map(({ clientId }) => clientId)
              .filter(clientId => app.sentClientIds.includes(clientId)),
            'own messages',
          ).toEqual(app.sentClientIds);
          app.dropConnection();
        }
      },
    ),
    { numRuns: 12, endOnFailure: true },
  );
});

import type { MessageAck } from '@homefolk/contract';
import type { Page } from '@playwright/test';
import {
  insertBulkMessages,
  sendMessage,
  type MessageContent,
} from '../../support/chat';
import { connectMembers } from '../../support/connections';
import type { TestMember } from '../../support/testServer';
import { test as baseTest } from '../support/fixtures';
import { openChat } from './chatPage';

export interface DirectChat {
  amara: TestMember;
  tunde: TestMember;
  channelId: string;
  /** Starts a phone with the conversation open. */
  openAsAmara(): Promise<Page>;
  openAsTunde(): Promise<Page>;
  sendAsTunde(content: string | MessageContent): Promise<MessageAck>;
  /** Appends `Message 1` to `Message N` from Tunde, and returns their ids. */
  insertHistory(messageCount: number): Promise<string[]>;
  markReadByAmara(): Promise<void>;
  removeConnection(): Promise<unknown>;
}

/** Adds `chat`: two connected members, whose chat holds only Amara's introduction. */
export const test = baseTest.extend<{ chat: DirectChat }>({
  async chat({ server, openApp }, use) {
    const amara = await server.createMember({ firstName: 'Amara' });
    const tunde = await server.createMember({ firstName: 'Tunde' });
    const { chatChannelId: channelId } = await connectMembers(amara, tunde);
    const socket = await tunde.connectSocket();
    const params = { id: channelId };

    async function openAs(member: TestMember, chatName: string) {
      const page = await openApp({ member });
      await openChat(page, chatName);
      await page.getByRole('article').first().waitFor();
      return page;
    }

    await use({
      amara,
      tunde,
      channelId,
      openAsAmara: () => openAs(amara, 'Tunde'),
      openAsTunde: () => openAs(tunde, 'Amara'),
      sendAsTunde: content => sendMessage(socket, channelId, content),
      insertHistory: messageCount =>
        insertBulkMessages(server.context, {
          channelId,
          senderIds: [tunde.id],
          messageCount,
        }),
      removeConnection: () =>
        tunde.api.request('DELETE /connections/:userId', {
          params: { userId: amara.id },
        }),
      async markReadByAmara() {
        const { lastMessage } = await amara.api.request('GET /channels/:id', {
          params,
        });
        await amara.api.request('PUT /channels/:id/read', {
          params,
          body: { seq: lastMessage?.seq ?? 0 },
        });
      },
    });
  },
});

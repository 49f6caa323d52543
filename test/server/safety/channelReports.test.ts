import { beforeEach, expect, test } from 'vitest';
import { sendMessage } from '../../support/chat';
import { connectMembers, createGroup } from '../../support/connections';
import { blockMember, sendReport } from '../../support/safety';
import { setUpServer } from '../setUpServer';
import { createParties, openDirectChat } from './fixtures';

const server = await setUpServer();
let reporter;
let subject;

beforeEach(async () => {
  ({ reporter, subject } = await createParties(server));
});

test("a report on a direct channel names the blocker's latest message", async () => {
  const { channelId, socket } = await openDirectChat(subject, reporter);
  const message = await sendMessage(socket, channelId, 'I know where you live');
  await sendMessage(await reporter.connectSocket(), channelId, 'Stop');
  await blockMember(subject, reporter);

  expect(
    await sendReport(reporter, 'channel', { id: channelId }),
  ).toMatchObject({ targetType: 'message', targetId: message.id });
});

test('it names the other member if they sent no message', async () => {
  const { chatChannelId } = await connectMembers(reporter, subject);

  expect(
    await sendReport(reporter, 'channel', { id: chatChannelId }),
  ).toMatchObject({ targetType: 'user', targetId: subject.id });
});

test("other members' direct channel is not found", async () => {
  const { chatChannelId } = await connectMembers(
    subject,
    await server.createMember(),
  );

  await expect(
    sendReport(reporter, 'channel', { id: chatChannelId }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test("a group's channel is not found", async () => {
  const { chatChannelId } = await createGroup(subject, [reporter]);

  await expect(
    sendReport(reporter, 'channel', { id: chatChannelId }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

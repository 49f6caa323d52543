import { beforeEach, describe, expect, test } from 'vitest';
import { sendReport } from '../../support/safety';
import { createGroupChat } from '../chat/chatFixtures';
import { leaveGroup, removeMember } from '../groups/helpers';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
let admin;
let member;
let group;

beforeEach(async () => {
  const { amara, tunde, channelId } = await createGroupChat(server);
  [admin, member, group] = [amara, tunde, { id: channelId }];
});

describe.each([
  ['was removed from', () => removeMember(admin, group, member)],
  ['left', () => leaveGroup(member, group)],
])('a member who %s a group', (_name, endMembership) => {
  test('can report an earlier message', async () => {
    const message = await admin.sendMessage('A threat');
    await endMembership();

    expect(await sendReport(member, 'message', message)).toMatchObject({
      status: 'open',
    });
  });

  test('cannot report a later message', async () => {
    await endMembership();
    const message = await admin.sendMessage('For members only');

    await expect(sendReport(member, 'message', message)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { runInTransaction } from '../../../server/src/context';
import { clearGroupContent } from '../../../server/src/services/groups/updateGroup';
import { createGroup } from '../../support/connections';
import { createJpeg } from '../../support/mediaFiles';
import { createMembers, listMessages } from '../connections/helpers';
import { setUpServer } from '../setUpServer';
import { getGroup, updateGroup } from './helpers';

const server = await setUpServer();
const jpeg = await createJpeg({ width: 64, height: 64 });
let owner;
let member;
let stranger;

beforeEach(async () => {
  [owner, member, stranger] = await createMembers(server, 3);
});

describe('creating', () => {
  test('the creator is the owner and only admin', async () => {
    const group = await createGroup(owner, [member]);

    expect(await getGroup(member, group)).toMatchObject({
      ownerId: owner.id,
      adminIds: [owner.id],
      memberIds: [owner.id, member.id],
      listed: false,
    });
  });

  test('a member who is not a connection is refused', async () => {
    const call = createGroup(owner, [member], {
      memberIds: [member.id, stranger.id],
    });

    await expect(call).rejects.toMatchObject({ code: 'not_connected' });
  });

  test("repeated ids and the creator's own id are ignored", async () => {
    const group = await createGroup(owner, [member], {
      memberIds: [member.id, owner.id, member.id.toUpperCase()],
    });

    expect(group.memberIds).toEqual([owner.id, member.id]);
  });

  test.each(['   ', 'a'.repeat(61)])('the name "%s" is refused', async name => {
    await expect(createGroup(owner, [], { name })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('calls with the same clientId return one group', async () => {
    const clientId = randomUUID();

    const [first, second] = await Promise.all([
      createGroup(owner, [], { clientId }),
      createGroup(owner, [], { clientId }),
    ]);

    expect(second.id).toBe(first.id);
  });

  test("another member's photo is refused", async () => {
    const { key } = await stranger.api.uploadMedia(jpeg);

    await expect(
      createGroup(owner, [], { photoKey: key }),
    ).rejects.toMatchObject({ code: 'invalid_media' });
  });
});

describe('editing', () => {
  test('fields that are left out keep their values', async () => {
    const { key } = await owner.api.uploadMedia(jpeg);
    const group = await createGroup(owner, [], {
      description: 'Sundays',
      photoKey: key,
      listed: true,
    });

    expect(
      await updateGroup(owner, group, { name: 'Five-a-side' }),
    ).toMatchObject({
      name: 'Five-a-side',
      description: 'Sundays',
      photo: { key },
      listed: true,
    });
  });

  test('only a real change of name writes a system line', async () => {
    const group = await createGroup(owner, [member]);

    await updateGroup(owner, group, { name: 'Five-a-side' });
    await updateGroup(owner, group, { name: 'Five-a-side' });

    const messages = await listMessages(member, group.chatChannelId);
    expect(messages.map(message => message.system.event)).toEqual([
      'group_created',
      'group_renamed',
    ]);
  });

  test('a removed photo is no longer served', async () => {
    const { key } = await owner.api.uploadMedia(jpeg);
    const group = await createGroup(owner, [], { photoKey: key });

    await updateGroup(owner, group, { photoKey: null });

    expect((await fetch(group.photo.url)).status).toBe(404);
  });

  test('a member who is not an admin is refused', async () => {
    const group = await createGroup(owner, [member]);

    await expect(
      updateGroup(member, group, { name: 'Mine' }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

test('an outsider cannot read a listed group or its messages', async () => {
  const group = await createGroup(owner, [member], { listed: true });

  await expect(getGroup(stranger, group)).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(
    listMessages(stranger, group.chatChannelId),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test("clearing a group's content keeps its members", async () => {
  const { key } = await owner.api.uploadMedia(jpeg);
  const group = await createGroup(owner, [member], {
    description: 'Spam',
    photoKey: key,
    listed: true,
  });

  await runInTransaction(server.context, transaction =>
    clearGroupContent(transaction, group.id),
  );

  expect(await getGroup(member, group)).toMatchObject({
    name: '',
    description: '',
    photo: null,
    listed: false,
    memberIds: [owner.id, member.id],
  });
});

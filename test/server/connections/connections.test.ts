import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { connectMembers, sendRequest } from '../../support/connections';
import { blockMember } from '../../support/safety';
import { setUpServer } from '../setUpServer';
import {
  answerRequest,
  createMembers,
  getProfile,
  listAllPages,
  listItems,
} from './helpers';

const server = await setUpServer();

test('connections are paged without a gap or a repeat', async () => {
  const [viewer, ...members] = await createMembers(server, 36);
  await Promise.all(members.map(member => connectMembers(member, viewer)));

  const connections = await listAllPages(viewer, 'GET /connections');

  expect(connections.map(connection => connection.member.id).sort()).toEqual(
    members.map(member => member.id).sort(),
  );
});

describe('search', () => {
  let viewer;

  beforeAll(async () => {
    viewer = await server.createMember();
    await server.createMember({ firstName: 'Josephine' });
    for (const firstName of ['José', 'أحمد', 'Олена', 'Ọlá']) {
      await connectMembers(await server.createMember({ firstName }), viewer);
    }
  });

  test.each([
    [' JOSE ', ['José']],
    ['احمد', ['أحمد']],
    ['олен', ['Олена']],
    ['ola', ['Ọlá']],
    ['%', []],
  ])('"%s" finds %j', async (q, expectedNames) => {
    const connections = await listItems(viewer, 'GET /connections', {
      query: { q },
    });

    expect(connections.map(connection => connection.member.firstName)).toEqual(
      expectedNames,
    );
  });
});

describe('after a connection is removed', () => {
  let remover;
  let other;
  let connection;

  beforeEach(async () => {
    [remover, other] = await createMembers(server, 2);
    connection = await connectMembers(other, remover);
    await remover.api.request('DELETE /connections/:userId', {
      params: { userId: other.id },
    });
  });

  test('neither member lists it', async () => {
    expect(await listItems(remover, 'GET /connections')).toEqual([]);
    expect(await listItems(other, 'GET /connections')).toEqual([]);
  });

  test('the profile still opens', async () => {
    expect(await getProfile(other, remover)).toMatchObject({
      relationship: { state: 'none' },
    });
  });

  test('connecting again continues the same chat', async () => {
    const { chatChannelId } = await connectMembers(remover, other);

    expect(chatChannelId).toBe(connection.chatChannelId);
  });
});

describe('blocking', () => {
  test('a block cancels a pending request', async () => {
    const [sender, recipient] = await createMembers(server, 2);
    const { id } = await sendRequest(sender, recipient);

    await blockMember(recipient, sender);

    const row = await server.context.db.queryOne(
      sql`SELECT status FROM connection_requests WHERE id = ${id}`,
    );
    expect(row).toEqual({ status: 'withdrawn' });
  });

  test('no connection survives a block that races with an acceptance', async () => {
    const [recipient, ...senders] = await createMembers(server, 11);

    for (const sender of senders) {
      const request = await sendRequest(sender, recipient);
      await Promise.allSettled([
        answerRequest(recipient, 'accept', request),
        blockMember(sender, recipient),
      ]);
    }

    const rows = await server.context.db.query(
      sql`SELECT id FROM member_connections WHERE user_id = ${recipient.id}`,
    );
    expect(rows).toEqual([]);
  });
});

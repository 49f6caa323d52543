// These calls hold the group's lock, which delays its messages.
import { expect, test } from 'vitest';
import { createDatabase } from '../../../server/src/db/database';
import { createPool } from '../../../server/src/db/pool';
import { addGroupMembers } from '../../../server/src/services/groups/members';
import { updateGroup } from '../../../server/src/services/groups/updateGroup';
import { createGroup, sendJoinRequest } from '../../support/connections';
import { createMembers } from '../connections/helpers';
import { setUpServer } from '../setUpServer';
import { leaveGroup } from './helpers';

const server = await setUpServer();

/** Uses a separate pool, so that the queries of background jobs are not counted. */
async function countQueries(callService) {
  const { settings, logger } = server.context;
  const pool = createPool(settings.DATABASE_URL, 1, logger);
  let queryCount = 0;
  const db = createDatabase(pool, () => {
    queryCount += 1;
  });
  await callService({ ...server.context, db }).finally(() => pool.end());
  return queryCount;
}

async function countInvitationQueries(memberCount) {
  const [owner, ...members] = await createMembers(server, memberCount + 1);
  const group = await createGroup(owner, members);
  await Promise.all(members.map(member => leaveGroup(member, group)));
  const memberIds = members.map(member => member.id);
  return countQueries(context =>
    addGroupMembers(context, owner.id, group.id, memberIds),
  );
}

async function countUnlistingQueries(requestCount) {
  const [owner, ...senders] = await createMembers(server, requestCount + 1);
  const group = await createGroup(owner, [], { listed: true });
  await Promise.all(senders.map(sender => sendJoinRequest(sender, group)));
  return countQueries(context =>
    updateGroup(context, owner.id, group.id, { listed: false }),
  );
}

test('inviting four members takes as many queries as inviting one', async () => {
  expect(await countInvitationQueries(4)).toBe(await countInvitationQueries(1));
});

test('ending four join requests takes as many queries as ending one', async () => {
  expect(await countUnlistingQueries(4)).toBe(await countUnlistingQueries(1));
});

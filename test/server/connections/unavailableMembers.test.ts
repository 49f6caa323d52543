import { beforeEach, describe, expect, test } from 'vitest';
import { blockMember, penalizeMember, SUSPENSION } from '../../support/safety';
import { createDirectChat } from '../chat/chatFixtures';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
let amara;
let tunde;

/** Returns the resources of the `data:changed` events that `action` causes on Amara's socket. */
async function listChangedResources(action) {
  await amara.flushEvents();
  const previousCount = amara.client.getEvents('data:changed').length;
  await action();
  await amara.flushEvents();
  return amara.client
    .getEvents('data:changed')
    .slice(previousCount)
    .flatMap(event => event.resources);
}

beforeEach(async () => {
  ({ amara, tunde } = await createDirectChat(server));
});

describe.each([
  ['block', () => blockMember(tunde, amara)],
  ['suspension', () => penalizeMember(server, tunde, SUSPENSION)],
  ['deletion', () => tunde.api.request('DELETE /me')],
])("a connection's %s", (_cause, makeUnavailable) => {
  test('causes the same event as the other causes', async () => {
    expect(await listChangedResources(makeUnavailable)).toEqual([
      'channels',
      'messages',
    ]);
  });

  test('is not revealed by removing the connection', async () => {
    await makeUnavailable();

    const resources = await listChangedResources(() =>
      amara.api.request('DELETE /connections/:userId', {
        params: { userId: tunde.id },
      }),
    );

    expect(resources).toContain('connections');
  });
});

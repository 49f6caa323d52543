import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { refreshPremiumJob } from '../../../server/src/jobs/premium';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

function createPremiumMember(fields = {}) {
  return server.createMember({
    premiumUntil: addMilliseconds(server.clock.now(), 30 * DAY_MS),
    ...fields,
  });
}

test('no store is on without its settings', async () => {
  const { api } = await server.createMember();

  expect(await api.request('GET /premium')).toEqual({
    stores: [],
    entitlement: null,
  });
});

describe('boosts', () => {
  test('a free member cannot start one', async () => {
    const { api } = await server.createMember();

    await expect(api.request('POST /premium/boost')).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  test.each(['paused', 'privateBrowsing'])(
    'one cannot start while %s is on',
    async field => {
      const { api } = await createPremiumMember({ [field]: true });

      await expect(api.request('POST /premium/boost')).rejects.toMatchObject({
        code: 'boost_unavailable',
      });
    },
  );

  test('one flags the member in Discover for 24 hours', async () => {
    const member = await createPremiumMember({ homeCountry: 'PE' });
    const viewer = await server.createMember({ homeCountry: 'PE' });

    await member.api.request('POST /premium/boost');

    expect(await viewer.api.request('GET /discover')).toMatchObject({
      items: [{ isBoosted: true }],
    });
    server.clock.advanceBy(DAY_MS);
    expect(await viewer.api.request('GET /discover')).toMatchObject({
      items: [{ isBoosted: false }],
    });
  });

  test('the next one can start seven days after the last', async () => {
    const { api } = await createPremiumMember();
    await api.request('POST /premium/boost');

    server.clock.advanceBy(6 * DAY_MS);
    await expect(api.request('POST /premium/boost')).rejects.toMatchObject({
      code: 'boost_unavailable',
    });
    server.clock.advanceBy(DAY_MS);
    await expect(api.request('POST /premium/boost')).resolves.toMatchObject({
      boostUntil: expect.any(String),
    });
  });
});

describe('when premium ends during private browsing', () => {
  async function createLapsedMember() {
    const member = await createPremiumMember({ privateBrowsing: true });
    server.clock.advanceBy(30 * DAY_MS);
    await refreshPremiumJob.run(server.context);
    return member;
  }

  test('the profile becomes paused', async () => {
    const { api } = await createLapsedMember();

    expect(await api.request('GET /me')).toMatchObject({
      privateBrowsing: false,
      paused: true,
    });
  });

  test('the member is notified', async () => {
    const { id } = await createLapsedMember();

    expect(
      await server.context.db.query(
        sql`SELECT event FROM notifications WHERE user_id = ${id}`,
      ),
    ).toEqual([{ event: 'private_browsing_ended' }]);
  });
});

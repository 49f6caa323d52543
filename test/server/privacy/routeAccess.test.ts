import { randomUUID } from 'node:crypto';
import { routeTable } from '@homefolk/contract';
import { describe, expect, test } from 'vitest';
import { signInByEmail } from '../../support/accounts';
import { createGroup } from '../../support/connections';
import { blockMember, penalizeMember, SUSPENSION } from '../../support/safety';
import { setUpServer } from '../setUpServer';
import {
  createCommunityProbes,
  createPrivateProbes,
  createProbe,
  sendProbe,
} from './routeProbes';
import {
  COMMUNITY_TEXT,
  createScenario,
  PRIVATE_TEXT,
  SCENARIO_SERVER_OPTIONS,
  SUBJECT_NAME,
} from './scenario';
import { getTableChecksums } from './tables';

const server = await setUpServer(SCENARIO_SERVER_OPTIONS);
const { subject, ids } = await createScenario(server);

const unknownIds = Object.fromEntries(
  Object.keys(ids).map(name => [name, randomUUID()]),
);
const privateRoutes = Object.keys(createPrivateProbes(ids));
const communityRoutes = Object.keys(createCommunityProbes(ids));

function listRoutes(...accessLevels) {
  return Object.keys(routeTable).filter(routeKey =>
    accessLevels.includes(routeTable[routeKey].access),
  );
}

async function createBlockedMember() {
  const member = await server.createMember();
  await blockMember(subject, member);
  return member;
}

describe('the route table', () => {
  test.each(Object.entries(routeTable))(
    '%s has a valid probe in routeProbes.ts',
    (routeKey, definition) => {
      const probe = createProbe(routeKey, ids);

      const issues = ['params', 'query', 'body'].flatMap(
        part =>
          definition[part]?.safeParse(probe[part] ?? {}).error?.issues ?? [],
      );

      expect(issues).toEqual([]);
    },
  );

  test('opens only sign-in, health, the operator and store notifications to the public', () => {
    expect(listRoutes('public').toSorted()).toEqual([
      'GET /auth/methods',
      'GET /health',
      'GET /health/live',
      'GET /operator',
      'POST /auth/apple',
      'POST /auth/code',
      'POST /auth/google',
      'POST /auth/verify',
      'POST /premium/apple-notifications',
    ]);
  });

  test('opens only appeal, export, deletion and sign-out to a restricted token', () => {
    expect(listRoutes('session').toSorted()).toEqual([
      'DELETE /me',
      'GET /me/export',
      'GET /me/sanction',
      'POST /auth/sign-out',
      'POST /notices/:id/appeal',
    ]);
  });

  test('requires the moderator role for everything under /moderation', () => {
    expect(listRoutes('moderator')).toEqual(
      Object.keys(routeTable).filter(routeKey =>
        routeKey.includes(' /moderation/'),
      ),
    );
  });
});

describe('a caller without a token', () => {
  test.each(listRoutes('session', 'account', 'member', 'moderator'))(
    'is refused by %s',
    async routeKey => {
      expect((await sendProbe(server, routeKey, ids)).status).toBe(401);
    },
  );
});

describe('an account without a profile', async () => {
  const account = await signInByEmail(server);

  test.each(listRoutes('member', 'moderator'))(
    'is refused by %s',
    async routeKey => {
      await expect(
        account.api.request(routeKey, createProbe(routeKey, ids)),
      ).rejects.toMatchObject({
        code: 'onboarding_required',
      });
    },
  );
});

describe('a suspended member', async () => {
  const member = await server.createMember({ role: 'moderator' });
  await penalizeMember(server, member, SUSPENSION);

  test.each(listRoutes('account', 'member', 'moderator'))(
    'is refused by %s',
    async routeKey => {
      await expect(
        member.api.request(routeKey, createProbe(routeKey, ids)),
      ).rejects.toMatchObject({
        code: 'account_suspended',
      });
    },
  );
});

describe('a non-moderator', () => {
  test.each(listRoutes('moderator'))('is refused by %s', async routeKey => {
    await expect(
      subject.api.request(routeKey, createProbe(routeKey, ids)),
    ).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('a blocked member', () => {
  describe.each([...privateRoutes, ...communityRoutes])('%s', routeKey => {
    test('responds as it does for an unknown id', async () => {
      const member = await createBlockedMember();

      expect(await sendProbe(member, routeKey, ids)).toEqual(
        await sendProbe(member, routeKey, unknownIds),
      );
    });

    test('changes no table', async () => {
      const member = await createBlockedMember();
      const checksums = await getTableChecksums(server);

      await sendProbe(member, routeKey, ids);

      expect(await getTableChecksums(server)).toEqual(checksums);
    });
  });

  test.each(listRoutes('public', 'session', 'account', 'member'))(
    'gets nothing of the subject from %s',
    async routeKey => {
      const { text } = await sendProbe(
        await createBlockedMember(),
        routeKey,
        ids,
      );

      expect(text).not.toMatch(
        new RegExp([SUBJECT_NAME, COMMUNITY_TEXT, PRIVATE_TEXT].join('|')),
      );
    },
  );
});

describe('a stranger', () => {
  describe.each(privateRoutes)('%s', routeKey => {
    test('is refused, or responds as it does for an unknown id', async () => {
      const stranger = await server.createMember();
      const unknownIdResponse = await sendProbe(stranger, routeKey, unknownIds);

      expect(await sendProbe(stranger, routeKey, ids)).toBeOneOf([
        unknownIdResponse,
        expect.objectContaining({ status: expect.toBeOneOf([403, 404]) }),
      ]);
    });

    test('changes no table', async () => {
      const stranger = await server.createMember();
      const checksums = await getTableChecksums(server);

      await sendProbe(stranger, routeKey, ids);

      expect(await getTableChecksums(server)).toEqual(checksums);
    });
  });

  test("cannot forward the subject's message to their own group", async () => {
    const stranger = await server.createMember();
    const group = await createGroup(stranger, [await server.createMember()]);

    const { status } = await sendProbe(stranger, 'POST /messages/:id/forward', {
      ...ids,
      group: group.id,
    });

    expect(status).toBe(404);
  });

  test.each(communityRoutes)('is served by %s', async routeKey => {
    const { status } = await sendProbe(
      await server.createMember(),
      routeKey,
      ids,
    );

    expect(status).toBeOneOf([200, 204]);
  });

  test.each(listRoutes('public', 'session', 'account', 'member'))(
    'gets no private text from %s',
    async routeKey => {
      const { text } = await sendProbe(
        await server.createMember(),
        routeKey,
        ids,
      );

      expect(text).not.toContain(PRIVATE_TEXT);
    },
  );
});

import { expect, test } from 'vitest';
import { selectNearbyRecipientBatch } from '../../../server/src/services/discovery/nearbyRecipients';
import {
  BERLIN,
  MANCHESTER,
  offsetPoint,
  setFilters,
} from '../../support/discovery';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

function readBatch(batch) {
  return server.context.db.query(selectNearbyRecipientBatch(batch));
}

test.each([
  [offsetPoint(MANCHESTER, 20), 25, true],
  [offsetPoint(MANCHESTER, 20), 10, false],
  [BERLIN, 500, false],
  [BERLIN, 'any', true],
])(
  'a member at %o with the distance filter %s is a recipient: %s',
  async (location, maxDistanceKm, isRecipient) => {
    const member = await server.createMember({ location });
    await setFilters(member, { maxDistanceKm });
    const newcomer = await server.createMember({ location: MANCHESTER });

    expect(
      await readBatch({ newcomerId: newcomer.id, batchSize: 100 }),
    ).toContainEqual({ id: member.id, isRecipient });
  },
);

test('successive batches cover the home country once', async () => {
  const members = await Promise.all(
    Array.from({ length: 5 }, () => server.createMember({ homeCountry: 'PE' })),
  );
  const batch = { newcomerId: members[0].id, batchSize: 3 };

  const firstRows = await readBatch(batch);
  const secondRows = await readBatch({
    ...batch,
    afterId: firstRows.at(-1).id,
  });

  expect([...firstRows, ...secondRows].map(row => row.id)).toEqual(
    members.map(member => member.id).sort(),
  );
});

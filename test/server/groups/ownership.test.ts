import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGroup } from '../../support/connections';
import { countOutcomes, createMembers } from '../connections/helpers';
import { setUpServer } from '../setUpServer';
import { getGroup, leaveGroup, removeMember, setAdminRole } from './helpers';

const server = await setUpServer();
const [observer, creator, ...others] = await createMembers(server, 5);

const OPERATIONS = {
  leave: (actor, group) => leaveGroup(actor, group),
  remove: (actor, group, target) => removeMember(actor, group, target),
  promote: (actor, group, target) => setAdminRole(actor, group, target, true),
  demote: (actor, group, target) => setAdminRole(actor, group, target, false),
};

test('a group has one owner after any concurrent changes of members and roles', async () => {
  const participants = [creator, ...others];
  const participantIndex = fc.nat(participants.length - 1);
  const operation = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    actorIndex: participantIndex,
    targetIndex: participantIndex,
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(operation, { minLength: 8, maxLength: 16 }),
      async operations => {
        const group = await createGroup(creator, [observer, ...others]);

        const outcomes = await countOutcomes(
          operations.map(({ name, actorIndex, targetIndex }) =>
            OPERATIONS[name](
              participants[actorIndex],
              group,
              participants[targetIndex],
            ),
          ),
        );

        const { members } = await getGroup(observer, group);
        expect(outcomes.internal_error).toBeUndefined();
        expect(members.filter(({ role }) => role === 'owner')).toHaveLength(1);
      },
    ),
    { numRuns: 15 },
  );
});

import { DAY_MS, HOUR_MS } from '@homefolk/contract/rules/time';
import { createGroup } from '../../../server/src/services/groups/createGroup';
import { sendJoinRequest } from '../../../server/src/services/groups/joinRequests';
import { markHistoryRead } from '../connections/markHistoryRead';
import { createPastContext, type SeedStep } from '../seedStep';
import { SEED_GROUPS } from './seedGroups';

const GROUP_AGE_MS = 10 * DAY_MS;
const JOIN_REQUEST_AGE_MS = 3 * HOUR_MS;

const seedGroups: SeedStep = async (context, ids) => {
  for (const [key, group] of Object.entries(SEED_GROUPS)) {
    const { owner, members, joinRequest, ...fields } = group;
    const { id } = await createGroup(
      createPastContext(context, GROUP_AGE_MS),
      ids.get(owner),
      {
        ...fields,
        memberIds: members.map(name => ids.get(name)),
      },
    );
    ids.set(key, id);
    if (joinRequest) {
      await sendJoinRequest(
        createPastContext(context, JOIN_REQUEST_AGE_MS),
        ids.get(joinRequest.sender),
        id,
        joinRequest.note,
      );
    }
  }
};

export const groupsSeedSteps: SeedStep[] = [seedGroups, markHistoryRead];

import { DAY_MS, HOUR_MS } from '@homefolk/contract/rules/time';
import { acceptRequest } from '../../../server/src/services/connections/answerRequest';
import { sendRequest } from '../../../server/src/services/connections/sendRequest';
import { createPastContext, type SeedStep } from '../seedStep';
import { ACCEPTED_INTRODUCTIONS, PENDING_INTRODUCTIONS } from './introductions';
import { markHistoryRead } from './markHistoryRead';

const NEWEST_CONNECTION_AGE_MS = 14 * DAY_MS;
const PENDING_INTERVAL_MS = 5 * HOUR_MS;

/** Stores each direct channel's id under `sender+recipient`. */
const seedConnections: SeedStep = async (context, ids) => {
  let ageMs = NEWEST_CONNECTION_AGE_MS + ACCEPTED_INTRODUCTIONS.length * DAY_MS;
  for (const [sender, recipient, note] of ACCEPTED_INTRODUCTIONS) {
    ageMs -= DAY_MS;
    const pastContext = createPastContext(context, ageMs);
    const toId = ids.get(recipient);
    const request = await sendRequest(pastContext, ids.get(sender), {
      toId,
      note,
    });
    const connection = await acceptRequest(pastContext, toId, request.id);
    ids.set(`${sender}+${recipient}`, connection.chatChannelId);
  }
};

const seedPendingRequests: SeedStep = async (context, ids) => {
  let ageMs = PENDING_INTRODUCTIONS.length * PENDING_INTERVAL_MS;
  for (const [sender, recipient, note] of PENDING_INTRODUCTIONS) {
    await sendRequest(createPastContext(context, ageMs), ids.get(sender), {
      toId: ids.get(recipient),
      note,
    });
    ageMs -= PENDING_INTERVAL_MS;
  }
};

export const connectionsSeedSteps: SeedStep[] = [
  seedConnections,
  markHistoryRead,
  seedPendingRequests,
];

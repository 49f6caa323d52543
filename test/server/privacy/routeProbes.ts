// A probe is a valid input for a route. A route that requires no input needs none.
import { randomUUID } from 'node:crypto';
import { POSE_CODES } from '@homefolk/contract/rules/verification';
import { generateEmail } from '../../support/accounts';
import { INTRODUCTION_NOTE } from '../../support/connections';
import { MANCHESTER } from '../../support/discovery';

const text = 'Hello';
const note = INTRODUCTION_NOTE;
const reason = 'A mistake';

function createInput(id, body?) {
  return { params: { id }, body };
}

/** Resources and actions that are closed to a stranger and to a blocked member. */
export function createPrivateProbes(ids) {
  const groupMember = { id: ids.group, userId: ids.friend };
  return {
    'DELETE /me/identities/:id': createInput(ids.identity),
    'DELETE /me/sessions/:id': createInput(ids.session),
    'GET /channels/:id': createInput(ids.channel),
    'PUT /channels/:id/read': createInput(ids.channel, { seq: 2 }),
    'PUT /channels/:id/mute': createInput(ids.channel, { isMuted: true }),
    'PUT /channels/:id/pin': createInput(ids.channel, {
      messageId: ids.message,
    }),
    'GET /channels/:id/messages': createInput(ids.channel),
    'GET /channels/:id/changes': {
      params: { id: ids.channel },
      query: { counter: 0 },
    },
    'GET /channels/:id/search': {
      params: { id: ids.channel },
      query: { q: 'text' },
    },
    'GET /channels/:id/media': createInput(ids.channel),
    'PATCH /messages/:id': createInput(ids.message, { body: text }),
    'DELETE /messages/:id': createInput(ids.message),
    'PUT /messages/:id/reaction': createInput(ids.message, { emoji: '👍' }),
    'PUT /messages/:id/vote': createInput(ids.poll, { optionIndexes: [0] }),
    'POST /messages/:id/close-poll': createInput(ids.poll),
    'POST /messages/:id/forward': createInput(ids.message, {
      channelId: ids.group,
      clientId: randomUUID(),
    }),
    'GET /requests/incoming': { query: { groupId: ids.openGroup } },
    'POST /requests/:id/accept': createInput(ids.receivedRequest),
    'POST /requests/:id/decline': createInput(ids.receivedRequest),
    'POST /requests/:id/withdraw': createInput(ids.sentRequest),
    'DELETE /connections/:userId': { params: { userId: ids.subject } },
    'PATCH /posts/:id': createInput(ids.post, { text }),
    'DELETE /posts/:id': createInput(ids.post),
    'PUT /posts/:id/helpful-comment': createInput(ids.post, {
      commentId: null,
    }),
    'PATCH /comments/:id': createInput(ids.comment, { text }),
    'DELETE /comments/:id': createInput(ids.comment),
    'GET /posts/:id/guests': createInput(ids.meetup),
    'PUT /posts/:id/guests/:userId': {
      params: { id: ids.meetup, userId: ids.friend },
      body: { status: 'going' },
    },
    'POST /posts/:id/cancel': createInput(ids.meetup),
    'POST /groups': { body: { name: text, memberIds: [ids.subject] } },
    'GET /groups/:id': createInput(ids.group),
    'PATCH /groups/:id': createInput(ids.group, { name: text }),
    'POST /groups/:id/members': createInput(ids.group, {
      memberIds: [ids.subject],
    }),
    'PATCH /groups/:id/members/:userId': {
      params: groupMember,
      body: { isAdmin: true },
    },
    'DELETE /groups/:id/members/:userId': { params: groupMember },
    'DELETE /groups/:id/unavailable-members': createInput(ids.group),
    'GET /groups/:id/blocked-members': createInput(ids.group),
    'POST /group-invitations/:id/accept': createInput(ids.invitation),
    'POST /group-invitations/:id/decline': createInput(ids.invitation),
    'PUT /notifications/:id/read': createInput(ids.notification),
    'DELETE /blocks/:userId': { params: { userId: ids.subject } },
    'DELETE /hidden-members/:userId': { params: { userId: ids.subject } },
    'GET /notices/:id': createInput(ids.decision),
    'POST /notices/:id/appeal': createInput(ids.decision, { text }),
    'POST /reports': {
      body: { targetType: 'message', targetId: ids.message, reason: 'spam' },
    },
  };
}

/** Open to a stranger in the subject's community, and closed to a blocked member. */
export function createCommunityProbes(ids) {
  return {
    'GET /users/:id': createInput(ids.subject),
    'POST /requests': { body: { toId: ids.subject, note } },
    'GET /posts/:id': createInput(ids.meetup),
    'PUT /posts/:id/like': createInput(ids.post),
    'DELETE /posts/:id/like': createInput(ids.post),
    'GET /posts/:id/comments': createInput(ids.post),
    'POST /posts/:id/comments': createInput(ids.post, {
      clientId: randomUUID(),
      text,
    }),
    'PUT /posts/:id/going': createInput(ids.meetup),
    'DELETE /posts/:id/going': createInput(ids.meetup),
    'PUT /saved-posts/:id': createInput(ids.post),
    'DELETE /saved-posts/:id': createInput(ids.post),
  };
}

/** These answer a blocked member like a stranger, because a refusal would show who a group's admins are. */
function createOpenGroupProbes(ids) {
  return {
    'POST /groups/:id/join-requests': createInput(ids.openGroup, { note }),
  };
}

function createModeratorProbes(ids) {
  return {
    'GET /moderation/reports/:id': createInput(ids.report),
    'POST /moderation/reports/:id/resolve': createInput(ids.report, {
      action: 'dismiss',
      reason,
    }),
    'POST /moderation/decisions/:id/resolve-appeal': createInput(ids.decision, {
      outcome: 'denied',
      reason,
    }),
    'POST /moderation/decisions/:id/lift': createInput(ids.decision, {
      reason,
    }),
    'GET /moderation/verifications/:id': createInput(ids.verification),
    'POST /moderation/verifications/:id/resolve': createInput(
      ids.verification,
      { status: 'approved' },
    ),
  };
}

/** Routes that act on the caller's own account. */
function createCallerProbes(ids) {
  const codeRequest = { body: { email: generateEmail() } };
  const codeProof = { body: { challengeId: randomUUID(), code: '123456' } };
  const providerProof = {
    body: { idToken: text, nonce: text, authorizationCode: text },
  };
  return {
    'POST /auth/code': codeRequest,
    'POST /auth/verify': codeProof,
    'POST /auth/apple': providerProof,
    'POST /auth/google': providerProof,
    'POST /me/identities/code': codeRequest,
    'POST /me/identities/verify': codeProof,
    'POST /me/identities/apple': providerProof,
    'POST /me/identities/google': providerProof,
    'POST /me/onboarding': {
      body: {
        firstName: text,
        birthDate: '1995-03-14',
        homeCountry: 'NG',
        cultureTags: [],
        languages: ['en'],
        lookingFor: ['friends'],
        photoKeys: [randomUUID()],
        bio: '',
        timeZone: 'UTC',
        acceptedTerms: true,
        location: MANCHESTER,
      },
    },
    'PUT /me/location': { body: MANCHESTER },
    'PUT /me/device-token': {
      body: { token: randomUUID(), platform: 'ios', endpointId: text },
    },
    'POST /posts': { body: { clientId: randomUUID(), text } },
    'POST /media/uploads': { body: { kind: 'image' } },
    'POST /premium/receipts': { body: { store: 'apple', receipt: text } },
    'POST /premium/apple-notifications': { body: { signedPayload: text } },
    'POST /verification': {
      body: { selfieKey: randomUUID(), poseCode: POSE_CODES[0] },
    },
    'PUT /blocks/:userId': { params: { userId: ids.subject } },
  };
}

export function createProbe(routeKey, ids) {
  const probes = {
    ...createPrivateProbes(ids),
    ...createCommunityProbes(ids),
    ...createOpenGroupProbes(ids),
    ...createModeratorProbes(ids),
    ...createCallerProbes(ids),
  };
  return probes[routeKey] ?? {};
}

export async function sendProbe(caller, routeKey, ids) {
  const response = await caller.api.fetchRoute(
    routeKey,
    createProbe(routeKey, ids),
  );
  return { status: response.status, text: await response.text() };
}

// One member, the subject, who has used every feature, and the members around her.
import { randomUUID } from 'node:crypto';
import { POSE_CODES } from '@homefolk/contract/rules/verification';
import { encodeLocalReceipt } from '../../../dev/standIns/localReceipt';
import { createLocalReceiptGateways } from '../../../dev/standIns/localReceiptGateways';
import { sql } from '../../../server/src/db/sql';
import { storeIdentity } from '../../../server/src/services/accounts/identities';
import { createSession } from '../../../server/src/services/sessions/sessions';
import { completeOnboarding, signInByEmail } from '../../support/accounts';
import { sendMessage } from '../../support/chat';
import {
  connectMembers,
  createGroup,
  sendRequest,
} from '../../support/connections';
import {
  createComment,
  createMeetup,
  createPost,
  joinMeetup,
  likePost,
} from '../../support/feed';
import { createJpeg } from '../../support/mediaFiles';
import {
  drainJobs,
  listAllNotifications,
  registerDevice,
} from '../../support/notifications';
import {
  blockMember,
  createModerator,
  penalizeMember,
  sendAppeal,
  sendReport,
} from '../../support/safety';
import { submitTestSelfie } from '../../support/verification';

export const SCENARIO_SERVER_OPTIONS = {
  settings: { RATE_LIMIT_MULTIPLIER: '100' },
  gateways: createLocalReceiptGateways(),
};

export const SUBJECT_NAME = 'Zainab';

/** Everything that the subject shares with her whole community holds this text. */
export const COMMUNITY_TEXT = 'text for the community';

/** Everything that she shares with particular members or with moderators holds this text. */
export const PRIVATE_TEXT = 'text for chosen readers';

/** What no other member may receive. */
export const PERSONAL_DETAILS = {
  email: 'z.bello@homefolk.example',
  phone: '+447700900123',
  birthDate: '1987-06-23',
  city: 'Leeds',
  deviceName: 'Tecno Spark 20',
};

const LEEDS = { lat: 53.80071, lng: -1.54913 };

async function uploadPhoto(member) {
  return member.api.uploadMedia(await createJpeg());
}

async function signUpSubject(server) {
  const { email, phone, birthDate, deviceName } = PERSONAL_DETAILS;
  const subject = await signInByEmail(server, email);
  await completeOnboarding(subject, {
    firstName: SUBJECT_NAME,
    birthDate,
    cultureTags: ['Zainab family'],
    bio: `${COMMUNITY_TEXT}, before an edit`,
    location: LEEDS,
  });
  await subject.api.request('PATCH /me', { body: { bio: COMMUNITY_TEXT } });
  await storeIdentity(server.context, subject.id, {
    method: 'phone',
    identifier: phone,
  });
  await createSession(server.context, subject.id, deviceName);
  return subject;
}

/** Leaves a pending request. Its submission deletes the member's poses, so one is inserted directly. */
async function addVerificationActivity({ context }, { subject, moderator }) {
  await submitTestSelfie(subject);
  await context.db.execute(sql`
    INSERT INTO verification_poses VALUES (${subject.id}, false, ${POSE_CODES[0]}, ${context.clock.now()})`);
  const { items } = await moderator.api.request(
    'GET /moderation/verifications',
  );
  return { verification: items[0].id };
}

async function addAccountActivity({ subject }) {
  await registerDevice(subject);
  const receipt = encodeLocalReceipt({
    transactionId: randomUUID(),
    productId: 'premium_monthly',
    memberId: subject.id,
    purchasedAt: new Date().toISOString(),
  });
  await subject.api.request('POST /premium/receipts', {
    body: { store: 'apple', receipt },
  });
  const identities = await subject.api.request('GET /me/identities');
  const sessions = await subject.api.request('GET /me/sessions');

  return {
    identity: identities.items[0].id,
    session: sessions.items[0].id,
  };
}

async function addChatActivity(server, { subject, friend }) {
  const { chatChannelId } = await connectMembers(subject, friend, PRIVATE_TEXT);
  const socket = await subject.connectSocket();
  const message = await sendMessage(socket, chatChannelId, {
    type: 'image',
    body: `${PRIVATE_TEXT}, before an edit`,
    mediaRef: await uploadPhoto(subject),
  });
  const poll = await sendMessage(socket, chatChannelId, {
    type: 'poll',
    body: PRIVATE_TEXT,
    poll: { options: [PRIVATE_TEXT, 'No'] },
  });
  await sendMessage(await friend.connectSocket(), chatChannelId, {
    type: 'text',
    body: 'A reply',
    replyToId: message.id,
  });
  const params = { id: message.id };
  await subject.api.request('PATCH /messages/:id', {
    params,
    body: { body: PRIVATE_TEXT },
  });
  await subject.api.request('PUT /messages/:id/reaction', {
    params,
    body: { emoji: '👍' },
  });
  await subject.api.request('PUT /messages/:id/vote', {
    params: { id: poll.id },
    body: { optionIndexes: [0] },
  });
  await subject.api.request('PUT /channels/:id/pin', {
    params: { id: chatChannelId },
    body: { messageId: poll.id },
  });
  const sentRequest = await sendRequest(
    subject,
    await server.createMember(),
    PRIVATE_TEXT,
  );
  const receivedRequest = await sendRequest(
    await server.createMember(),
    subject,
  );
  return {
    channel: chatChannelId,
    message: message.id,
    poll: poll.id,
    sentRequest: sentRequest.id,
    receivedRequest: receivedRequest.id,
  };
}

/** Adding a member who left a group invites them. */
async function createInvitation(inviter, invitee) {
  const { id } = await createGroup(inviter, [invitee]);
  await invitee.api.request('DELETE /groups/:id/members/:userId', {
    params: { id, userId: invitee.id },
  });
  await inviter.api.request('POST /groups/:id/members', {
    params: { id },
    body: { memberIds: [invitee.id] },
  });
}

async function addGroupActivity({ subject, friend }) {
  const group = await createGroup(subject, [friend], {
    photoKey: (await uploadPhoto(subject)).key,
  });
  const openGroup = await createGroup(subject, [friend], {
    listed: true,
    description: 'All are welcome here',
  });
  await createInvitation(friend, subject);
  await createInvitation(subject, friend);
  const invitations = await subject.api.request('GET /group-invitations');
  return {
    group: group.id,
    openGroup: openGroup.id,
    invitation: invitations.items[0].id,
  };
}

async function addFeedActivity({ subject, friend }) {
  const text = `${COMMUNITY_TEXT}, before an edit`;
  const edit = { text: COMMUNITY_TEXT };
  const post = await createPost(subject, {
    text,
    topic: 'housing',
    isQuestion: true,
    mediaKeys: [(await uploadPhoto(subject)).key],
  });
  await subject.api.request('PATCH /posts/:id', {
    params: { id: post.id },
    body: edit,
  });
  await createComment(friend, post.id);
  const meetup = await createMeetup(subject, {
    title: COMMUNITY_TEXT,
    place: PRIVATE_TEXT,
    approveGuests: true,
  });
  await joinMeetup(friend, meetup.id);

  const friendMeetup = await createMeetup(friend);
  const comment = await createComment(subject, friendMeetup.id, { text });
  await subject.api.request('PATCH /comments/:id', {
    params: { id: comment.id },
    body: edit,
  });
  await createComment(friend, friendMeetup.id, { parentId: comment.id });
  await joinMeetup(subject, friendMeetup.id);
  await likePost(subject, friendMeetup.id);
  await subject.api.request('PUT /saved-posts/:id', {
    params: { id: friendMeetup.id },
  });
  return {
    post: post.id,
    meetup: meetup.id,
    comment: comment.id,
    friendMeetup: friendMeetup.id,
  };
}

async function addSafetyActivity(server, { subject, reporter }) {
  await blockMember(subject, await server.createMember());
  await sendReport(subject, 'user', await server.createMember(), {
    comment: PRIVATE_TEXT,
  });
  const decision = await penalizeMember(server, subject, {
    action: 'warn',
    reason: `A warning for ${SUBJECT_NAME}`,
  });
  await sendAppeal(subject, decision, PRIVATE_TEXT);
  const report = await sendReport(reporter, 'user', subject);
  return { decision: decision.id, report: report.id };
}

/** Returns the members, and the `ids` of one real resource of each kind. Call it once for each server. */
export async function createScenario(server) {
  const friend = await server.createMember({ firstName: 'Tunde' });
  const friendSocket = await friend.connectSocket();
  const members = {
    friend,
    moderator: await createModerator(server),
    reporter: await server.createMember({ firstName: 'Ifeoma' }),
    subject: await signUpSubject(server),
  };
  const ids = {
    subject: members.subject.id,
    friend: friend.id,
    ...(await addAccountActivity(members)),
    ...(await addVerificationActivity(server, members)),
    ...(await addChatActivity(server, members)),
    ...(await addGroupActivity(members)),
    ...(await addFeedActivity(members)),
    ...(await addSafetyActivity(server, members)),
    notification: (await listAllNotifications(members.subject))[0].id,
  };
  await drainJobs(server);
  return { ...members, friendSocket, ids };
}

import { HOUR_MS } from '@homefolk/contract/rules/time';
import {
  HANDS_FREE_POSES,
  POSE_CODES,
} from '@homefolk/contract/rules/verification';
import { describe, expect, test } from 'vitest';
import { createJpeg } from '../../support/mediaFiles';
import { submitTestSelfie } from '../../support/verification';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
const moderator = await server.createMember({ role: 'moderator' });

async function createApplicant(fields = {}) {
  const member = await server.createMember({
    photos: [await createJpeg()],
    ...fields,
  });
  const selfie = await submitTestSelfie(member);
  const { items } = await moderator.api.request(
    'GET /moderation/verifications',
  );
  return { ...member, selfie, params: { id: items.at(-1).id } };
}

function decideRequest(
  { params },
  body = { status: 'approved' },
  { api } = moderator,
) {
  return api.request('POST /moderation/verifications/:id/resolve', {
    params,
    body,
  });
}

async function requestPose({ api }, isHandsFree = false) {
  const { poseCode } = await api.request('POST /verification/pose', {
    body: { isHandsFree },
  });
  return poseCode;
}

async function submitPose({ api }, poseCode) {
  const { key } = await api.uploadMedia(await createJpeg());
  return api.request('POST /verification', {
    body: { selfieKey: key, poseCode },
  });
}

describe('poses', () => {
  test('asking again returns the same pose', async () => {
    const member = await server.createMember();

    const poseCodes = await Promise.all(
      Array.from({ length: 10 }, () => requestPose(member)),
    );

    expect(new Set(poseCodes).size).toBe(1);
  });

  test('a hands-free pose is available', async () => {
    expect(HANDS_FREE_POSES).toContain(
      await requestPose(await server.createMember(), true),
    );
  });

  test('a pose that the server did not pick is refused', async () => {
    const member = await server.createMember();
    const issuedPose = await requestPose(member);

    await expect(
      submitPose(
        member,
        POSE_CODES.find(code => code !== issuedPose),
      ),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('an expired pose is refused', async () => {
    const member = await server.createMember();
    const poseCode = await requestPose(member);
    server.clock.advanceBy(HOUR_MS);

    await expect(submitPose(member, poseCode)).rejects.toMatchObject({
      fields: { poseCode: 'expired' },
    });
  });
});

describe('the selfie', () => {
  test('opens for a moderator and not at its upload address', async () => {
    const { selfie, params } = await createApplicant();

    const review = await moderator.api.request(
      'GET /moderation/verifications/:id',
      { params },
    );

    expect((await fetch(review.selfie.url)).status).toBe(200);
    expect((await fetch(selfie.url)).status).toBe(404);
  });

  test('is deleted after the decision', async () => {
    const applicant = await createApplicant();
    const review = await moderator.api.request(
      'GET /moderation/verifications/:id',
      applicant,
    );

    await decideRequest(applicant);

    expect((await fetch(review.selfie.url)).status).toBe(404);
  });
});

describe('decisions', () => {
  test('a rejection reaches the member with its reason', async () => {
    const applicant = await createApplicant();

    await decideRequest(applicant, {
      status: 'rejected',
      reason: 'wrong_pose',
    });

    expect(await applicant.api.request('GET /verification')).toEqual({
      status: 'rejected',
      reason: 'wrong_pose',
    });
  });

  test('a rejected member can try again', async () => {
    const applicant = await createApplicant();
    await decideRequest(applicant, {
      status: 'rejected',
      reason: 'wrong_pose',
    });

    await submitTestSelfie(applicant);

    expect(await applicant.api.request('GET /verification')).toEqual({
      status: 'pending',
      reason: null,
    });
  });

  test('a moderator cannot decide their own request', async () => {
    const applicant = await createApplicant({ role: 'moderator' });

    await expect(
      decideRequest(applicant, undefined, applicant),
    ).rejects.toMatchObject({ code: 'own_case' });
  });

  test('a request whose photos were all replaced cannot be approved', async () => {
    const applicant = await createApplicant();
    const { key } = await applicant.api.uploadMedia(await createJpeg());
    await applicant.api.request('PATCH /me', { body: { photoKeys: [key] } });

    await expect(decideRequest(applicant)).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('only one of two concurrent decisions succeeds', async () => {
    const applicant = await createApplicant();

    const results = await Promise.allSettled([
      decideRequest(applicant),
      decideRequest(applicant),
    ]);

    expect(
      results.filter(result => result.status === 'rejected'),
    ).toMatchObject([{ reason: { code: 'already_resolved' } }]);
  });
});

test('the badge lasts until the last verified photo is replaced', async () => {
  const applicant = await createApplicant();
  const { api } = applicant;
  await decideRequest(applicant);
  const [verifiedPhoto] = (await api.request('GET /me')).photos;
  const laterPhoto = await api.uploadMedia(await createJpeg());

  const withBoth = await api.request('PATCH /me', {
    body: { photoKeys: [verifiedPhoto.key, laterPhoto.key] },
  });
  const withLaterOnly = await api.request('PATCH /me', {
    body: { photoKeys: [laterPhoto.key] },
  });

  expect([withBoth.verification, withLaterOnly.verification]).toEqual([
    'approved',
    'none',
  ]);
});

import { randomUUID } from 'node:crypto';
import type { RouteInput } from '@homefolk/contract';
import type { ReceivedMail } from '../../dev/mailInbox';
import type { MemberFields } from '../../dev/seed/insertMember';
import { storeIdentity } from '../../server/src/services/accounts/identities';
import { ApiClient } from './apiClient';
import { createJpeg } from './mediaFiles';
import { connectSocket } from './socketClient';
import type { TestMember, TestServer } from './testServer';

type PublicServer = Pick<TestServer, 'url' | 'api' | 'inbox'>;
type OnboardingBody = RouteInput<'POST /me/onboarding'>['body'];

export function generateEmail(): string {
  return `${randomUUID()}@homefolk.example`;
}

/** Returns the code in the newest message to `address`. A code is delivered before its request returns. */
export function readCode(messages: ReceivedMail[], address: string): string {
  const message = messages.findLast(({ to }) => to === address);
  const code = message?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`No code was sent to ${address}`);
  }
  return code;
}

export async function requestEmailCode(server: PublicServer, email: string) {
  const { challengeId } = await server.api.request('POST /auth/code', {
    body: { email },
  });
  return { challengeId, code: readCode(server.inbox.mails, email) };
}

/** Signs in through real SMTP. A new address gets an account that has not completed onboarding. */
export async function signInByEmail(
  server: PublicServer,
  email = generateEmail(),
): Promise<TestMember> {
  const { token, me } = await server.api.request('POST /auth/verify', {
    body: await requestEmailCode(server, email),
  });
  return {
    id: me.id,
    token,
    api: new ApiClient(server.url, token),
    connectSocket: () => connectSocket(server.url, token),
  };
}

/** Onboards `account`, by default as a Nigerian in Manchester. */
export async function completeOnboarding(
  { api }: TestMember,
  overrides: Partial<OnboardingBody> = {},
) {
  const photo = await api.uploadMedia(await createJpeg());
  return api.request('POST /me/onboarding', {
    body: {
      firstName: 'Amara',
      birthDate: '1995-03-14',
      homeCountry: 'NG',
      cultureTags: [],
      languages: ['en'],
      lookingFor: ['friends'],
      photoKeys: [photo.key],
      bio: '',
      timeZone: 'Europe/London',
      acceptedTerms: true,
      location: { lat: 53.4808, lng: -2.2426 },
      ...overrides,
    },
  });
}

/** Creates a member through the public routes: code, upload and onboarding. */
export async function signUpMember(
  server: PublicServer,
  overrides: Partial<OnboardingBody> = {},
): Promise<TestMember> {
  const member = await signInByEmail(server);
  await completeOnboarding(member, overrides);
  return member;
}

/** Inserts an onboarded member who can also sign in with the returned `email`. */
export async function createMemberWithEmail(
  server: TestServer,
  fields?: Partial<MemberFields>,
): Promise<TestMember & { email: string }> {
  const member = await server.createMember(fields);
  const email = generateEmail();
  await storeIdentity(server.context, member.id, {
    method: 'email',
    identifier: email,
  });
  return { ...member, email };
}

import type { GoogleProof } from '@homefolk/contract';
import { addMilliseconds, HOUR_MS } from '@homefolk/contract/rules/time';
import type { SignInGateways } from '../../server/src/gateways/signIn';
import type { ReceivedMail } from '../mailInbox';

/** Accepts the unsigned tokens of `createLocalIdentitySignIns`. */
async function verifyProof({ idToken }: GoogleProof, now: Date) {
  const [subject, , signature] = idToken.split('.');
  if (!subject || signature !== 'local') {
    return undefined;
  }
  return {
    subject,
    clientId: 'local',
    refreshToken: 'local',
    tokenExpiresAt: addMilliseconds(now, HOUR_MS),
  };
}

/** Stands in for the SMS relay, Apple and Google. Each SMS is appended to `messages`. */
export function createLocalSignInGateways(
  messages: ReceivedMail[],
): Omit<SignInGateways, 'mail'> {
  return {
    sms: {
      async sendSms({ to, text }) {
        const receivedAt = new Date().toISOString();
        messages.push({ to, subject: 'SMS', text, receivedAt });
      },
    },
    appleIdentity: { verifyProof, revokeGrant: async () => {} },
    googleIdentity: { verifyProof },
  };
}

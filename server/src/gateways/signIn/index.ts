import { createPrivateKey } from 'node:crypto';
import { loadSettingFile, type Settings } from '../../settings';
import {
  APPLE_ISSUER,
  createAppleIdentityGateway,
  type AppleIdentityGateway,
} from './apple';
import {
  createGoogleIdentityGateway,
  type GoogleIdentityGateway,
} from './google';
import { createSmtpMailGateway, type MailGateway } from './mail';
import { createRelaySmsGateway, type SmsGateway } from './sms';

const GOOGLE_API_ORIGIN = 'https://www.googleapis.com';

export interface SignInGateways {
  mail: MailGateway;
  sms?: SmsGateway;
  appleIdentity?: AppleIdentityGateway;
  googleIdentity?: GoogleIdentityGateway;
}

function createOptionalAppleGateway(
  settings: Settings,
): AppleIdentityGateway | undefined {
  const {
    APPLE_CLIENT_IDS: clientIds,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
  } = settings;
  const privateKey = loadSettingFile(
    settings,
    'APPLE_PRIVATE_KEY_FILE',
    createPrivateKey,
  );
  if (!clientIds || !teamId || !keyId || !privateKey) {
    return undefined;
  }
  return createAppleIdentityGateway({
    apiOrigin: APPLE_ISSUER,
    clientIds,
    teamId,
    keyId,
    privateKey,
  });
}

export function createSignInGateways(settings: Settings): SignInGateways {
  const { SMS_RELAY_URL, SMS_RELAY_TOKEN, GOOGLE_CLIENT_IDS } = settings;
  return {
    mail: createSmtpMailGateway(settings.SMTP_URL, settings.MAIL_FROM),
    sms: SMS_RELAY_URL
      ? createRelaySmsGateway({ url: SMS_RELAY_URL, token: SMS_RELAY_TOKEN })
      : undefined,
    appleIdentity: createOptionalAppleGateway(settings),
    googleIdentity:
      GOOGLE_CLIENT_IDS &&
      createGoogleIdentityGateway({
        apiOrigin: GOOGLE_API_ORIGIN,
        clientIds: GOOGLE_CLIENT_IDS,
      }),
  };
}

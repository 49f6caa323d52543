import type { Settings } from '../../settings';
import { createSmtpMailGateway, type MailGateway } from './mail';

export interface SignInGateways {
  mail: MailGateway;
}

export function createSignInGateways(settings: Settings): SignInGateways {
  return { mail: createSmtpMailGateway(settings.SMTP_URL, settings.MAIL_FROM) };
}

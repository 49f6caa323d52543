import { SECOND_MS } from '@homefolk/contract/rules/time';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 5 * SECOND_MS;

export interface MailGateway {
  sendMail(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailGateway(
  smtpUrl: string,
  from: string,
): MailGateway {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // An address object is not parsed, so `to` cannot expand to several recipients.
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}

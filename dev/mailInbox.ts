import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnPort } from '../server/src/runtime/listen';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts a loopback SMTP server that keeps every mail in memory. */
export async function startMailInbox(port = 0): Promise<MailInbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then(source => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => {
          const receivedAt = new Date().toISOString();
          mails.push(
            ...envelope.rcptTo.map(({ address }) => ({
              to: address,
              subject,
              text,
              receivedAt,
            })),
          );
          callback();
        }, callback);
    },
  });
  // A client that drops its connection must not end the process; listenOnPort reports a busy port.
  smtpServer.on('error', () => {});
  const boundPort = await listenOnPort(smtpServer.server, {
    host: '127.0.0.1',
    port,
    settingName: 'SMTP_PORT',
  });
  return {
    smtpUrl: `smtp://127.0.0.1:${boundPort}`,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

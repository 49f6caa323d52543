import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailGateway } from '../../../server/src/gateways/signIn/mail';
import { listenOnPort } from '../../../server/src/runtime/listen';
import { generateEmail, requestEmailCode } from '../../support/accounts';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

test('a code request fails with delivery_failed while the SMTP server is down', async () => {
  await server.inbox.stop();

  await expect(requestEmailCode(server, generateEmail())).rejects.toMatchObject(
    {
      status: 503,
      code: 'delivery_failed',
    },
  );
});

test('sending times out if the SMTP server greets and then stops responding', async () => {
  const smtpServer = createServer(socket =>
    socket.resume().write('220 ready\r\n'),
  );
  const port = await listenOnPort(smtpServer, {
    host: '127.0.0.1',
    port: 0,
    settingName: 'PORT',
  });
  onTestFinished(() => void smtpServer.close());
  const gateway = createSmtpMailGateway(
    `smtp://127.0.0.1:${port}`,
    generateEmail(),
  );

  await expect(
    gateway.sendMail({ to: generateEmail(), subject: 'Subject', text: 'Text' }),
  ).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

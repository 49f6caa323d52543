import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createMemberWithEmail } from '../../support/accounts';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

function runCommand(...commandArguments) {
  const {
    DATABASE_URL,
    APP_SECRET,
    PUBLIC_URL,
    SMTP_URL,
    MAIL_FROM,
    MEDIA_DIR,
  } = server.context.settings;
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/src/moderator.ts', ...commandArguments],
    {
      env: {
        ...process.env,
        DATABASE_URL,
        APP_SECRET,
        PUBLIC_URL,
        SMTP_URL,
        MAIL_FROM,
        MEDIA_DIR,
      },
    },
  );
}

test('grant takes effect on a running server, and is logged', async () => {
  const member = await createMemberWithEmail(server, { firstName: 'Grace' });
  await runCommand('grant', ` ${member.email.toUpperCase()} `);

  const { items } = await member.api.request('GET /moderation/log');
  expect(items[0]).toMatchObject({
    event: 'role_granted',
    memberName: 'Grace',
    moderatorName: null,
  });
});

test('revoke closes the queue to an existing session', async () => {
  const member = await createMemberWithEmail(server, { role: 'moderator' });
  await runCommand('revoke', member.email);

  await expect(
    member.api.request('GET /moderation/reports'),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('an unknown address exits with a one-line message', async () => {
  await expect(
    runCommand('grant', 'nobody@homefolk.example'),
  ).rejects.toMatchObject({
    code: 1,
    stderr:
      'No member signs in with nobody@homefolk.example. They must sign up first.\n',
  });
});

test('wrong arguments exit with the usage', async () => {
  await expect(runCommand('promote')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('grant|revoke EMAIL'),
  });
});

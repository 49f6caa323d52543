import { expect, test } from 'vitest';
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

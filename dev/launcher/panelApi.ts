import express, { type Express } from 'express';
import type { Context } from '../../server/src/context';
import { createSession } from '../../server/src/services/sessions/sessions';
import type { MailInbox } from '../mailInbox';
import type { PreviewSession } from '../preview/previewBridge';
import type { LocalPushRelay } from '../standIns/localPushRelay';
import { listTestLogins } from '../testLogins';

const MAX_LISTED_MAILS = 20;

/** The routes that the dev panel calls. */
export function createPanelApi(
  context: Context,
  inbox: MailInbox,
  pushRelay: LocalPushRelay,
): Express {
  const app = express();

  app.get('/inbox', (_request, response) => {
    response.json(inbox.mails.slice(-MAX_LISTED_MAILS).reverse());
  });

  app.delete('/pushes/:endpointId', (request, response) => {
    response.json(pushRelay.takePush(request.params.endpointId));
  });

  app.get('/logins', async (_request, response) => {
    response.json(await listTestLogins(context));
  });

  app.post('/logins/:memberId/session', async (request, response) => {
    const { memberId } = request.params;
    const logins = await listTestLogins(context);
    if (!logins.some(login => login.memberId === memberId)) {
      response.sendStatus(404);
      return;
    }
    const token = await createSession(context, memberId, 'Browser preview');
    response.json({ token, memberId } satisfies PreviewSession);
  });

  return app;
}

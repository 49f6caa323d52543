import { readdir } from 'node:fs/promises';
import { pino } from 'pino';
import { createGateways } from '../../server/src/gateways';
import type { PushGateway } from '../../server/src/gateways/push';
import { systemClock } from '../../server/src/runtime/clock';
import { startServer, type RunningServer } from '../../server/src/server';
import { parseSettings } from '../../server/src/settings';
import { createDevGateways } from '../devGateways';
import type { MailInbox } from '../mailInbox';
import { seedDatabase } from '../seed';
import { getOrigin, type DevSettings } from './devSettings';
import { prepareDevState } from './devState';

async function warnIfMediaIsMissing(mediaDirectory: string) {
  const entries = await readdir(mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  if (!entries.some(entry => entry.isFile())) {
    console.warn(
      "This database's pictures are not in .cache/. Run `npm run dev -- --reset` to drop the database and seed it again.",
    );
  }
}

/** Starts the real server with the dev stand-ins, and seeds an empty database. */
export async function startDevServer(
  { HOST, isReset }: DevSettings,
  inbox: MailInbox,
  pushRelay: PushGateway,
  previewPort: number,
): Promise<RunningServer> {
  const previewOrigins = [HOST, 'localhost'].map(host =>
    getOrigin(host, previewPort),
  );
  const settings = parseSettings({
    PUBLIC_URL: getOrigin(HOST, 0),
    MAIL_FROM: 'Homefolk <hello@homefolk.example>',
    CORS_ORIGINS: previewOrigins.join(),
    ...process.env,
    ...(await prepareDevState(isReset)),
    SMTP_URL: inbox.smtpUrl,
  });
  const server = await startServer({
    settings,
    clock: systemClock,
    logger: pino({
      level: 'warn',
      serializers: { error: pino.stdSerializers.err },
    }),
    gateways: {
      ...createGateways(settings),
      ...createDevGateways(inbox, pushRelay),
    },
  });
  // With PORT=0, the port is known only now.
  if (!process.env.PUBLIC_URL) {
    settings.PUBLIC_URL = getOrigin(HOST, server.port);
  }

  console.log(
    'Starting. The first run also seeds the database, which takes a moment.',
  );
  await seedDatabase(server.context);
  if (!settings.S3_URL) {
    await warnIfMediaIsMissing(settings.MEDIA_DIR);
  }
  return server;
}

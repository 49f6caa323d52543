import { config as loadDotenv } from 'dotenv';
import { createGateways } from './gateways';
import { systemClock } from './runtime/clock';
import { createLogger } from './runtime/logger';
import { exitOnStartupError } from './runtime/startupError';
import { waitForStopSignal } from './runtime/stopSignal';
import { startServer } from './server';
import { parseSettings } from './settings';

async function runServer(): Promise<void> {
  loadDotenv({ quiet: true });
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  // Node.js would print the exception's message, which can quote member data.
  process.on('uncaughtException', error => {
    logger.fatal({ error }, 'uncaught exception');
    process.exit(1);
  });

  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    gateways: createGateways(settings),
  });
  logger.info({ host: settings.HOST, port: server.port }, 'listening');

  await waitForStopSignal();
  logger.info('draining');
  await server.stop();
  logger.info('stopped');
}

await runServer().catch(exitOnStartupError);

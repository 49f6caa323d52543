import { createServer } from 'node:http';
import { CleanupStack } from '../server/src/runtime/cleanupStack';
import { listenOnPort } from '../server/src/runtime/listen';
import { exitOnStartupError } from '../server/src/runtime/startupError';
import { waitForStopSignal } from '../server/src/runtime/stopSignal';
import { getOrigin, readDevSettings } from './launcher/devSettings';
import { startDevServer } from './launcher/devServer';
import { createPanelApi } from './launcher/panelApi';
import { servePreview } from './launcher/previewServer';
import { startMailInbox } from './mailInbox';
import { createLocalPushRelay } from './standIns/localPushRelay';

async function runDevEnvironment(): Promise<void> {
  const devSettings = readDevSettings();
  const cleanups = new CleanupStack();

  const httpServer = createServer();
  const previewPort = await listenOnPort(httpServer, {
    host: devSettings.HOST,
    port: devSettings.PREVIEW_PORT,
    settingName: 'PREVIEW_PORT',
  });
  cleanups.add(() => httpServer.close().closeAllConnections());

  const inbox = await startMailInbox(devSettings.SMTP_PORT);
  cleanups.add(inbox.stop);

  const pushRelay = createLocalPushRelay();
  const { context, stop } = await startDevServer(
    devSettings,
    inbox,
    pushRelay,
    previewPort,
  );
  cleanups.add(stop);

  const vite = await servePreview(httpServer, {
    serverUrl: context.settings.PUBLIC_URL,
    panelApi: createPanelApi(context, inbox, pushRelay),
  });
  cleanups.add(() => vite.close());

  console.log(
    `Homefolk is running at ${getOrigin(devSettings.HOST, previewPort)}`,
  );
  await waitForStopSignal();
  await cleanups.runAll();
}

await runDevEnvironment().catch(exitOnStartupError);

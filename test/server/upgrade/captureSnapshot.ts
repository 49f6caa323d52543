// Saves what this version stores for a member who has used every feature. Run it once per release.
import { execFileSync } from 'node:child_process';
import { cp, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import rootPackage from '../../../package.json';
import { startTestServer } from '../../support/testServer';
import { createScenario, SCENARIO_SERVER_OPTIONS } from '../privacy/scenario';
import { getSnapshotPaths, SNAPSHOT_APP_SECRET } from './releaseSnapshot';

const PSQL_META_COMMANDS = /^\\(un)?restrict .*$/gm;

const server = await startTestServer({
  gateways: SCENARIO_SERVER_OPTIONS.gateways,
  settings: {
    ...SCENARIO_SERVER_OPTIONS.settings,
    APP_SECRET: SNAPSHOT_APP_SECRET,
  },
});
try {
  const { ids } = await createScenario(server);
  const { DATABASE_URL, MEDIA_DIR } = server.context.settings;
  const dump = execFileSync(
    'pg_dump',
    [
      '--inserts',
      '--no-owner',
      '--no-privileges',
      '--no-comments',
      DATABASE_URL,
    ],
    { encoding: 'utf8' },
  );
  const paths = getSnapshotPaths(rootPackage.version);
  await cp(MEDIA_DIR, paths.mediaDirectory, { recursive: true });
  await writeFile(
    paths.databaseFile,
    gzipSync(dump.replace(PSQL_META_COMMANDS, '')),
  );
  await writeFile(
    paths.scenarioFile,
    `${JSON.stringify({ capturedAt: server.clock.now(), ids }, null, 2)}\n`,
  );
} finally {
  await server.stop();
}

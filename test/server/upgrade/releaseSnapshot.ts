import { join } from 'node:path';

export const SNAPSHOTS_DIRECTORY = join(import.meta.dirname, 'snapshots');

/** Stored hashes and signatures depend on APP_SECRET, so every snapshot uses this one. */
export const SNAPSHOT_APP_SECRET = 'snapshot'.repeat(4);

export function getSnapshotPaths(version: string) {
  const directory = join(SNAPSHOTS_DIRECTORY, version);
  return {
    databaseFile: join(directory, 'database.sql.gz'),
    mediaDirectory: join(directory, 'media'),
    scenarioFile: join(directory, 'scenario.json'),
  };
}

import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import serverPackage from '../server/package.json';

const OUTPUT_DIRECTORY = 'server/dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: {
    index: 'server/src/index.ts',
    moderator: 'server/src/moderator.ts',
    videoWorker: 'server/src/services/media/videoWorker.ts',
  },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The contract is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(serverPackage.dependencies).filter(
    name => name !== '@homefolk/contract',
  ),
  logLevel: 'warning',
});
await cp('server/src/db/migrations', `${OUTPUT_DIRECTORY}/migrations`, {
  recursive: true,
});

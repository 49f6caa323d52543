import assert from 'node:assert/strict';
import type { ReleaseBundle } from './releaseBundle';

const ALLOWED_PATH_PATTERN = /^(mobile|contract|node_modules)\//;
const ZOD_PATH_PATTERN = /node_modules\/zod\//;

export function checkBundleContents({ modules }: ReleaseBundle): void {
  const modulePaths = modules.map(module => module.path);
  assert.equal(
    modulePaths[0],
    'mobile/index.ts',
    'The first module of the bundle is not the release entry',
  );
  const forbiddenPaths = modulePaths.filter(
    path => !ALLOWED_PATH_PATTERN.test(path) || ZOD_PATH_PATTERN.test(path),
  );
  assert(
    forbiddenPaths.length === 0,
    `The release bundle contains forbidden modules:\n${forbiddenPaths.join('\n')}`,
  );
}

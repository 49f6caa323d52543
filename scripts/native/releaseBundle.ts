import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PACKAGES_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { runCommand, runReactNativeCli, type Platform } from './reactNativeCli';

export interface BundleModule {
  /** Relative to the repository's root. */
  path: string;
  sizeBytes: number;
}

export interface ReleaseBundle {
  path: string;
  sizeBytes: number;
  modules: BundleModule[];
}

const HERMESC_PATH = path.join(
  PACKAGES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Metro writes the polyfills, then one `__d(` call for each module, in the order of `sourcePaths`. */
function listModules(code: string, sourcePaths: string[]): BundleModule[] {
  const definitions = code.split(/^(?=__d\()/m).slice(1);
  return sourcePaths.slice(-definitions.length).map((sourcePath, index) => ({
    path: path.relative(ROOT_DIRECTORY, sourcePath),
    sizeBytes: Buffer.byteLength(definitions[index] ?? ''),
  }));
}

export async function buildReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): Promise<ReleaseBundle> {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const code = await readFile(bundlePath, 'utf8');
  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  return {
    path: bundlePath,
    sizeBytes: Buffer.byteLength(code),
    modules: listModules(code, sourceMap.sources),
  };
}

export async function compileWithHermes(bundle: ReleaseBundle): Promise<void> {
  await runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundle.path}.hbc`,
    bundle.path,
  ]);
}

import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { MOBILE_DIRECTORY, PACKAGES_DIRECTORY } from './paths';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

const CLI_PATH = path.join(PACKAGES_DIRECTORY, 'react-native/cli.js');
const MAX_OUTPUT_BYTES = 64_000_000;

/** Returns the standard output of `executable`. Rejects if its exit code is not 0. */
export async function runCommand(
  executable: string,
  args: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd: MOBILE_DIRECTORY,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function runReactNativeCli(args: string[]): Promise<string> {
  return runCommand(process.execPath, [CLI_PATH, ...args]);
}

import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@homefolk/contract/rules/time';
import type { Context } from '../../context';

/** Longer than any upload can last. */
const MAX_SCRATCH_AGE_MS = 2 * HOUR_MS;

async function ensureScratchRoot({ settings }: Context): Promise<string> {
  const scratchRoot = join(settings.MEDIA_DIR, 'tmp');
  await mkdir(scratchRoot, { recursive: true });
  return scratchRoot;
}

/** Runs `work` with an empty directory, and deletes it afterwards: a raw upload can hold a position. */
export async function withScratchDirectory<Result>(
  context: Context,
  work: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(
    join(await ensureScratchRoot(context), `${context.clock.now().getTime()}-`),
  );
  try {
    return await work(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Deletes the directories that a killed process left behind. Their names start with their creation time. */
export async function deleteStaleScratchDirectories(
  context: Context,
): Promise<void> {
  const scratchRoot = await ensureScratchRoot(context);
  for (const name of await readdir(scratchRoot)) {
    if (
      context.clock.now().getTime() - parseInt(name, 10) >
      MAX_SCRATCH_AGE_MS
    ) {
      await rm(join(scratchRoot, name), { recursive: true, force: true });
    }
  }
}

import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from './mediaStore';

/** Without fsync, a power cut could lose a file whose database row was committed. */
async function flushFile(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  const getPath = (name: string) => join(rootDirectory, name);
  return {
    async putObject(name, sourcePath) {
      await mkdir(dirname(getPath(name)), { recursive: true });
      await rename(sourcePath, getPath(name));
      await flushFile(getPath(name));
    },
    getObjectSize: async name => (await stat(getPath(name))).size,
    readObject: async (name, range) => createReadStream(getPath(name), range),
    async deleteObjects(names) {
      await Promise.all(names.map(name => rm(getPath(name), { force: true })));
    },
  };
}

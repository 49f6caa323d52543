import path from 'node:path';

export const CONTAINER_DIRECTORY = '/containers/current';

/** The contents of each file on the phone, by absolute path. */
export const phoneFiles = new Map<string, string>();

function findPaths(fileOrDirectory: string) {
  return [...phoneFiles.keys()].filter(
    filePath =>
      filePath === fileOrDirectory ||
      filePath.startsWith(`${fileOrDirectory}/`),
  );
}

function assertExists(filePath: string) {
  if (findPaths(filePath).length === 0) {
    throw new Error(`ENOENT: no such file or directory, open '${filePath}'`);
  }
}

export const fileSystemModule = {
  getConstants: () => ({
    CachesDirectoryPath: `${CONTAINER_DIRECTORY}/Caches`,
    DocumentDirectoryPath: `${CONTAINER_DIRECTORY}/Documents`,
    TemporaryDirectoryPath: `${CONTAINER_DIRECTORY}/tmp`,
  }),
  mkdir: async () => {},
  exists: async filePath => findPaths(filePath).length > 0,
  readDir: async directory =>
    findPaths(directory).map(filePath => ({
      path: filePath,
      name: path.basename(filePath),
    })),
  async writeFile(filePath, base64) {
    phoneFiles.set(filePath, Buffer.from(base64, 'base64').toString());
  },
  async copyFile(sourcePath, destinationPath) {
    assertExists(sourcePath);
    phoneFiles.set(destinationPath, phoneFiles.get(sourcePath));
  },
  async unlink(filePath) {
    assertExists(filePath);
    findPaths(filePath).forEach(matchingPath =>
      phoneFiles.delete(matchingPath),
    );
  },
};

import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  copyFile,
  exists,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../device';
import { exportFile } from './fileExport';
import { generateUuid } from './uuid';

const MEDIA_DIRECTORY_NAME = 'pending-media';
const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/${MEDIA_DIRECTORY_NAME}`;

/** These hold picked files, selfies and the image and HTTP caches. */
const TEMPORARY_DIRECTORIES = [CachesDirectoryPath, TemporaryDirectoryPath];

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

function getExtension(uri: string): string {
  return uri.match(/\.\w+$/)?.[0] ?? '';
}

/** The pickers return percent-encoded URIs, and the file system library does not decode them. */
function getPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** On iOS, /var is a symbolic link to /private/var, and the libraries use both forms. */
function isInDirectory(path: string, directory: string): boolean {
  const normalizePath = (value: string) => value.replace(/^\/private\//, '/');
  return normalizePath(path).startsWith(normalizePath(directory));
}

function getPersistedUri(fileName: string): string {
  return encodeURI(`file://${MEDIA_DIRECTORY}/${fileName}`);
}

function resolveUri(uri: string): string {
  const isPersisted =
    uri.startsWith('file://') && uri.includes(`/${MEDIA_DIRECTORY_NAME}/`);
  return isPersisted ? getPersistedUri(getFileName(uri)) : uri;
}

async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function clearCacheDirectory(directory: string): Promise<void> {
  const entries = await readDir(directory);
  // iOS keeps entries here that the app has no permission to delete.
  await Promise.allSettled(entries.map(entry => unlink(entry.path)));
}

/** Deletes the file at `uri` only if it is one of the app's temporary files. */
export async function removeTemporaryFile(uri: string): Promise<void> {
  const path = getPath(uri);
  if (TEMPORARY_DIRECTORIES.some(directory => isInDirectory(path, directory))) {
    await removeIfPresent(path);
  }
}

export const fileStore: FileStore = {
  resolveUri,
  exportFile,
  async persistMedia(media) {
    // The iOS player detects a video's format from the extension.
    const uri = getPersistedUri(generateUuid() + getExtension(media.uri));
    await mkdir(MEDIA_DIRECTORY);
    await copyFile(getPath(resolveUri(media.uri)), getPath(uri));
    return { ...media, uri };
  },
  removeMedia: media => removeIfPresent(getPath(resolveUri(media.uri))),
  async clearAll() {
    await Promise.all([
      removeIfPresent(MEDIA_DIRECTORY),
      ...TEMPORARY_DIRECTORIES.map(clearCacheDirectory),
    ]);
  },
  async createUploadBody(media) {
    const uri = resolveUri(media.uri);
    // React Native reports a missing file as a network error, which the outbox would retry forever.
    if (!(await exists(getPath(uri)))) {
      throw new Error(`The file to upload does not exist: ${uri}`);
    }
    const body = new FormData();
    body.append('file', { uri, name: getFileName(uri), type: media.mimeType });
    return body;
  },
};

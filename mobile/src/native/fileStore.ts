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
    await removeIfPresent(MEDIA_DIRECTORY);
    // These hold picked files, selfies and the image and HTTP caches.
    await clearCacheDirectory(CachesDirectoryPath);
    await clearCacheDirectory(TemporaryDirectoryPath);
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

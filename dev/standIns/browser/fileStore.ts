import type { FileStore, TextFile } from '../../../mobile/src/device';
import { readBlob } from './blobMedia';

function downloadFile({ fileName, mimeType, contents }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/**
 * Keeps persisted files in Cache Storage. A blob URL does not survive a reload, so each stored
 * file gets a new one at start-up, and `resolveUri` maps the original URL to it.
 */
export async function createFileStore(tabId: string): Promise<FileStore> {
  const cache = await caches.open(`files:${tabId}`);
  const currentUris = new Map<string, string>();
  // Cache Storage accepts only HTTP keys, and a blob URL is an HTTP URL with a prefix.
  const getCacheKey = (uri: string) => uri.replace(/^blob:/, '');
  const resolveUri = (uri: string) => currentUris.get(uri) ?? uri;

  async function removeFile(uri: string): Promise<void> {
    currentUris.delete(uri);
    await cache.delete(getCacheKey(uri));
  }

  for (const { url } of await cache.keys()) {
    const response = await cache.match(url);
    if (response) {
      currentUris.set(
        `blob:${url}`,
        URL.createObjectURL(await response.blob()),
      );
    }
  }

  return {
    resolveUri,
    async persistMedia(media) {
      const blob = await readBlob(resolveUri(media.uri));
      const uri = URL.createObjectURL(blob);
      await cache.put(getCacheKey(uri), new Response(blob));
      currentUris.set(uri, uri);
      return { ...media, uri };
    },
    removeMedia: media => removeFile(media.uri),
    async clearAll() {
      await Promise.all([...currentUris.keys()].map(removeFile));
    },
    async createUploadBody(media) {
      const body = new FormData();
      body.append('file', await readBlob(resolveUri(media.uri)));
      return body;
    },
    async exportFile(file) {
      downloadFile(file);
      return 'saved';
    },
  };
}

import type { LocalMedia } from './localMedia';

export interface TextFile {
  fileName: string;
  mimeType: string;
  contents: string;
}

export interface FileStore {
  /** Copies a temporary file to storage that survives a restart, for the outbox or a draft. */
  persistMedia(media: LocalMedia): Promise<LocalMedia>;
  /**
   * Returns the address at which to display `uri` now, since iOS moves the app's files on each
   * update. An address that `persistMedia` did not create is returned unchanged.
   */
  resolveUri(uri: string): string;
  /** Deletes the file of `media`, if it exists. */
  removeMedia(media: LocalMedia): Promise<void>;
  /** Deletes every persisted and temporary file, for sign-out. */
  clearAll(): Promise<void>;
  /** Builds the multipart body of an upload, with `media` in the field `file`. */
  createUploadBody(media: LocalMedia): Promise<FormData>;
  /** Lets the member choose where to save `file` outside the app. */
  exportFile(file: TextFile): Promise<'saved' | 'cancelled'>;
}

import { fileURLToPath } from 'node:url';

export const PREVIEW_BUILD_DIRECTORY = fileURLToPath(
  new URL('../../../.cache/preview', import.meta.url),
);

/** Returns the origin at which the global setup serves the preview's production build. */
export function getPreviewUrl(): string {
  const { PREVIEW_URL } = process.env;
  if (!PREVIEW_URL) {
    throw new Error('PREVIEW_URL is not set: the global setup has not run');
  }
  return PREVIEW_URL;
}

import { readFileSync } from 'node:fs';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../../../mobile');

/** `relativePath` is relative to `mobile/`. */
export function readProjectFile(relativePath: string) {
  return readFileSync(path.join(MOBILE_DIRECTORY, relativePath), 'utf8');
}

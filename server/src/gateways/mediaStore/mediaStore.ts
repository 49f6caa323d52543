import type { Readable } from 'node:stream';

/** Both ends are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStore {
  /** May move the file at `sourcePath`. */
  putObject(name: string, sourcePath: string): Promise<void>;
  getObjectSize(name: string): Promise<number>;
  readObject(name: string, range: ByteRange): Promise<Readable>;
  /** Ignores names that do not exist. */
  deleteObjects(names: string[]): Promise<void>;
}

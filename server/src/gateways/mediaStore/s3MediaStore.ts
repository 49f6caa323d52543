import { Client } from 'minio';
import type { MediaStore } from './mediaStore';

/** The smallest part that S3 allows. The client holds one part in memory at a time. */
const PART_BYTES = 5 * 1024 * 1024;

interface S3Options {
  url: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
}

export function createS3MediaStore({
  url,
  bucket,
  accessKey,
  secretKey,
}: S3Options): MediaStore {
  const { hostname, port, protocol } = new URL(url);
  const client = new Client({
    endPoint: hostname,
    port: Number(port),
    useSSL: protocol === 'https:',
    partSize: PART_BYTES,
    accessKey,
    secretKey,
  });
  return {
    async putObject(name, sourcePath) {
      await client.fPutObject(bucket, name, sourcePath);
    },
    getObjectSize: async name => (await client.statObject(bucket, name)).size,
    readObject: (name, { start, end }) =>
      client.getPartialObject(bucket, name, start, end - start + 1),
    async deleteObjects(names) {
      for (const name of names) {
        await client.removeObject(bucket, name);
      }
    },
  };
}

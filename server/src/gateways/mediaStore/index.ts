import type { Settings } from '../../settings';
import { createDiskMediaStore } from './diskMediaStore';
import type { MediaStore } from './mediaStore';
import { createS3MediaStore } from './s3MediaStore';

export type { MediaStore };

export function createMediaStore(settings: Settings): MediaStore {
  const {
    S3_URL: url,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY: accessKey,
    S3_SECRET_KEY: secretKey,
  } = settings;
  return url && bucket && accessKey && secretKey
    ? createS3MediaStore({ url, bucket, accessKey, secretKey })
    : createDiskMediaStore(settings.MEDIA_DIR);
}

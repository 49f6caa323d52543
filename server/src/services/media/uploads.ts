import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import type { MediaRef } from '@homefolk/contract';
import type { MediaKind } from '@homefolk/contract/rules/media';
import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import pLimit from 'p-limit';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { isDiskFull } from '../../runtime/errorCode';
import { toMediaRef } from './mediaRefs';
import { signUploadUrl, type UploadGrant } from './mediaUrls';
import { getObjectName, type ProcessedMedia } from './mediaVariants';
import { processImage } from './processImage';
import { processVideo } from './processVideo';
import { withScratchDirectory } from './scratchDirectories';

/** Long enough for an outbox that uploaded a file and then lost its network. */
export const UNATTACHED_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

/** Bounds the memory that decoding uses, however many uploads arrive at once. */
const limitProcessing = pLimit(availableParallelism());

interface Upload {
  ownerId: string;
  kind: MediaKind;
  key: string;
  /** Writes the raw file into `directory` and returns its path. */
  receiveFile(directory: string): Promise<string>;
}

export function createUploadUrl(
  context: Context,
  sessionId: string,
  kind: MediaKind,
): string {
  return signUploadUrl(context, { sessionId, kind, key: randomUUID() });
}

function createUsedGrantError(): ApiError {
  return new ApiError(
    'forbidden',
    'The upload URL was already used, or its session has ended',
  );
}

/** Returns the id of the member who may upload with `grant`. */
export async function getUploaderId(
  { db }: Context,
  grant: UploadGrant,
): Promise<string> {
  const uploader = await db.queryOptional<{ id: string }>(sql`
    SELECT users.id
    FROM sessions
    JOIN users ON users.id = sessions.user_id AND users.status = 'active'
    WHERE sessions.id = ${grant.sessionId} AND NOT EXISTS (SELECT FROM media WHERE key = ${grant.key})`);
  if (!uploader) {
    throw createUsedGrantError();
  }
  return uploader.id;
}

async function saveMedia(
  context: Context,
  { ownerId, kind, key }: Upload,
  media: ProcessedMedia,
): Promise<MediaRef> {
  const { width, height, durationSec, files } = media;
  const fileId = randomUUID();
  const deleteAt = addMilliseconds(
    context.clock.now(),
    UNATTACHED_UPLOAD_LIFETIME_MS,
  );
  // The rows come first, so that the sweep finds the objects of an upload that fails halfway.
  const insertedCount = await context.db.execute(sql`
    WITH file AS (INSERT INTO media_files (id) VALUES (${fileId}))
    INSERT INTO media (key, file_id, owner_id, kind, width, height, duration_sec, state, delete_at)
    VALUES (${key}, ${fileId}, ${ownerId}, ${kind}, ${width}, ${height}, ${durationSec}, 'uploaded', ${deleteAt})
    ON CONFLICT DO NOTHING`);
  if (insertedCount === 0) {
    throw createUsedGrantError();
  }
  for (const { variant, path } of files) {
    await context.gateways.mediaStore.putObject(
      getObjectName(fileId, variant),
      path,
    );
  }
  return toMediaRef(
    context,
    { key, kind, width, height, durationSec },
    'member',
  );
}

/** Checks an upload's real type and duration, strips its metadata and stores it. */
export async function storeUpload(
  context: Context,
  upload: Upload,
): Promise<MediaRef> {
  const processFile = upload.kind === 'image' ? processImage : processVideo;
  try {
    return await withScratchDirectory(context, async directory => {
      const inputPath = await upload.receiveFile(directory);
      return saveMedia(
        context,
        upload,
        await limitProcessing(processFile, inputPath, directory),
      );
    });
  } catch (error) {
    if (isDiskFull(error)) {
      context.logger.error({ error }, 'MEDIA_DIR is full');
      throw new ApiError('storage_full', 'The media store is full');
    }
    throw error;
  }
}

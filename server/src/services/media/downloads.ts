import type { MediaKind } from '@homefolk/contract/rules/media';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import type { MediaAudience } from './mediaUrls';
import {
  CONTENT_TYPES,
  getObjectName,
  type MediaVariant,
} from './mediaVariants';

interface DownloadRequest {
  key: string;
  variant: MediaVariant;
  audience: MediaAudience;
}

/** Finds the stored object behind a signed URL. The state is read each time, so removal is immediate. */
export async function findMediaObject(
  { db, gateways }: Context,
  { key, variant, audience }: DownloadRequest,
) {
  const row = await db.queryOptional<{ fileId: string; kind: MediaKind }>(sql`
    SELECT file_id, kind
    FROM media
    JOIN users ON users.id = media.owner_id
    WHERE key = ${key}
      AND (kind = 'image' OR ${variant} = 'full')
      AND (${audience} = 'moderator' OR (state <> 'restricted' AND users.status <> 'deleted'))`);
  const { fileId, kind } = requireFound(row, 'media');
  const name = getObjectName(fileId, variant);
  return {
    name,
    contentType: CONTENT_TYPES[kind],
    byteCount: await gateways.mediaStore.getObjectSize(name),
  };
}

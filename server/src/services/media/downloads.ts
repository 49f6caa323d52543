import type { MediaKind } from '@homefolk/contract/rules/media';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { emptySql, sql, type Sql } from '../../db/sql';
import type { MediaAudience } from './mediaUrls';
import {
  CONTENT_TYPES,
  getObjectName,
  type MediaVariant,
} from './mediaVariants';
import { decryptViewerId } from './viewerTokens';

interface DownloadRequest {
  key: string;
  variant: MediaVariant;
  audience: MediaAudience;
  viewerToken?: string;
}

/** A condition on `media`. A chat stays readable after its other member has hidden their profile. */
function isShownTo(viewerId: string): Sql {
  return sql`(
    SELECT CASE WHEN EXISTS (SELECT FROM messages WHERE media_key = media.key) THEN is_reachable ELSE shows_profile END
    FROM member_visibility(${viewerId}, media.owner_id)
  )`;
}

/** Finds the stored object behind a signed URL. The state is read each time, so removal is immediate. */
export async function findMediaObject(
  context: Context,
  { key, variant, audience, viewerToken }: DownloadRequest,
) {
  const { db, gateways } = context;
  const viewerId = viewerToken && decryptViewerId(context, key, viewerToken);
  const viewerCondition = viewerId ? sql`AND ${isShownTo(viewerId)}` : emptySql;
  const row = await db.queryOptional<{ fileId: string; kind: MediaKind }>(sql`
    SELECT file_id, kind
    FROM media
    JOIN users ON users.id = media.owner_id
    WHERE key = ${key}
      AND (kind = 'image' OR ${variant} = 'full')
      AND (${audience} = 'moderator' OR (state <> 'restricted' AND users.status <> 'deleted'))
      ${viewerCondition}`);
  const { fileId, kind } = requireFound(row, 'media');
  const name = getObjectName(fileId, variant);
  return {
    name,
    contentType: CONTENT_TYPES[kind],
    byteCount: await gateways.mediaStore.getObjectSize(name),
  };
}

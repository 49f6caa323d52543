import type { MediaRef } from '@homefolk/contract';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { signMediaUrl, type MediaRecipient } from './mediaUrls';

export type MediaRow = Pick<
  MediaRef,
  'key' | 'kind' | 'width' | 'height' | 'durationSec'
>;

const mediaRowJson = sql`json_build_object(
  'key', media.key, 'kind', media.kind, 'width', media.width, 'height', media.height,
  'durationSec', media.duration_sec
)`;

/** A column that holds the `MediaRow` of `key`, or null. */
export function selectMedia(key: Sql): Sql {
  return sql`(SELECT ${mediaRowJson} FROM media WHERE media.key = ${key})`;
}

/** A column that holds the `MediaRow[]` of the uuid array `keys`, in the same order. */
export function selectMediaList(keys: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(${mediaRowJson} ORDER BY array_position(${keys}, media.key)), '[]')
    FROM media
    WHERE media.key = ANY (${keys})
  )`;
}

export function toMediaRef(
  context: Context,
  row: MediaRow,
  recipient: MediaRecipient,
): MediaRef {
  const isImage = row.kind === 'image';
  return {
    ...row,
    url: signMediaUrl(context, row.key, 'full', recipient),
    previewUrl: isImage
      ? signMediaUrl(context, row.key, 'preview', recipient)
      : null,
    thumbnailUrl: isImage
      ? signMediaUrl(context, row.key, 'thumbnail', recipient)
      : null,
  };
}

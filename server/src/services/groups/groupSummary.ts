import type { GroupSummary } from '@homefolk/contract';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { selectMedia, toMediaRef, type MediaRow } from '../media/mediaRefs';

export interface GroupSummaryRow extends Omit<GroupSummary, 'photo'> {
  photo: MediaRow | null;
}

/** A column that holds the `GroupSummaryRow` of `groupId`, or null. */
export function selectGroupSummary(groupId: Sql): Sql {
  return sql`(
    SELECT json_build_object(
      'id', summary_channel.id,
      'name', summary_channel.name,
      'photo', ${selectMedia(sql`summary_channel.photo_key`)}
    )
    FROM channels AS summary_channel
    WHERE summary_channel.id = ${groupId}
  )`;
}

export function toGroupSummary(
  context: Context,
  row: GroupSummaryRow,
): GroupSummary {
  return {
    ...row,
    photo: row.photo && toMediaRef(context, row.photo, 'member'),
  };
}

import type { MemberSummary } from '@homefolk/contract';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { signMediaUrl } from '../media/mediaUrls';

export interface MemberSummaryRow extends Omit<MemberSummary, 'avatarUrl'> {
  photoKey: string | null;
}

/**
 * A column that holds the `MemberSummaryRow` of `memberId` as `viewerId` may see it. It is null
 * when the viewer may not see that member's content.
 */
export function selectMemberSummary(
  viewerId: string | Sql,
  memberId: string | Sql,
): Sql {
  return sql`(
    SELECT json_build_object(
      'id', summary_user.id,
      'firstName', summary_user.first_name,
      'isVerified', summary_user.verification = 'approved',
      'canOpenProfile', summary_visibility.shows_profile,
      'photoKey', CASE WHEN summary_visibility.shows_profile THEN summary_user.photo_keys[1] END
    )
    FROM users AS summary_user
    JOIN member_visibility(${viewerId}, summary_user.id) AS summary_visibility
      ON summary_visibility.shows_content
    WHERE summary_user.id = ${memberId}
  )`;
}

export function toMemberSummary(
  context: Context,
  { photoKey, ...member }: MemberSummaryRow,
  viewerId: string,
): MemberSummary {
  return {
    ...member,
    avatarUrl:
      photoKey && signMediaUrl(context, photoKey, 'thumbnail', { viewerId }),
  };
}

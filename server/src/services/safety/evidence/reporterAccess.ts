// Each query returns a row if the reporter has had access to the target. Unlike member_visibility,
// they ignore blocks, reports and account status, none of which may shield a member from a report.
import { sql, type Sql } from '../../../db/sql';
import { isAddressedTo, isBetween } from '../../connections/requestQueries';
import { isInPostAudience } from '../../feed/visibility';
import { isListedFor } from '../../groups/listings';
import { selectSharedChannels } from '../sharedChannels';

function selectProfileAccess(reporterId: string, memberId: string): Sql {
  return sql`
    SELECT FROM users
    WHERE id = ${memberId} AND onboarded_at IS NOT NULL AND (
      NOT is_hidden
      OR EXISTS (${selectSharedChannels(reporterId, memberId)})
      OR EXISTS (SELECT FROM blocks WHERE blocker_id = ${reporterId} AND blocked_id = ${memberId})
      OR EXISTS (
        SELECT FROM connection_requests AS request
        WHERE ${isBetween(reporterId, memberId)} OR (request.from_id = ${memberId} AND ${isAddressedTo(reporterId)})
      )
    )`;
}

function selectPostAccess(reporterId: string, postId: string | Sql): Sql {
  return sql`
    SELECT FROM posts
    JOIN users AS author ON author.id = posts.author_id
    JOIN users AS reporter ON reporter.id = ${reporterId}
    WHERE posts.id = ${postId} AND (
      ${isInPostAudience(reporterId)}
      OR (
        NOT author.is_hidden
        AND community_keys(author.home_country, author.culture_tags)
          && community_keys(reporter.home_country, reporter.culture_tags)
      )
      OR 'direct' IN (${selectSharedChannels(reporterId, sql`author.id`)})
      OR EXISTS (SELECT FROM comments WHERE author_id = reporter.id AND post_id = posts.id)
    )`;
}

function selectCommentAccess(reporterId: string, commentId: string): Sql {
  return selectPostAccess(
    reporterId,
    sql`(SELECT post_id FROM comments WHERE id = ${commentId})`,
  );
}

function selectGroupAccess(reporterId: string, groupId: string): Sql {
  return sql`
    SELECT
    WHERE EXISTS (SELECT FROM channel_members WHERE channel_id = ${groupId} AND user_id = ${reporterId})
      OR EXISTS (SELECT FROM group_departures WHERE group_id = ${groupId} AND user_id = ${reporterId})
      OR ${isListedFor(reporterId, groupId)}`;
}

export const ACCESS_QUERIES = {
  user: selectProfileAccess,
  post: selectPostAccess,
  comment: selectCommentAccess,
  group: selectGroupAccess,
};

import { sql } from '../../../db/sql';
import type { ExportSections } from './exportSection';

/** Nothing here shows who blocked, reported or judged the member. */
export function selectSafetySections(userId: string): ExportSections {
  return {
    blockedMembers: sql`
      SELECT blocked_id AS page_key, blocked_id AS member_id, created_at FROM blocks WHERE blocker_id = ${userId}`,
    hiddenMembers: sql`
      SELECT member_id AS page_key, member_id, created_at FROM hidden_members WHERE viewer_id = ${userId}`,
    reportsSent: sql`
      SELECT id AS page_key, target_type, target_id, reason, comment, status, created_at
      FROM reports WHERE reporter_id = ${userId}`,
    moderationNotices: sql`
      SELECT id AS page_key, id, action, reason, is_content_removed, suspended_until, lifted_at, lift_reason,
        created_at
      FROM moderation_decisions WHERE subject_id = ${userId} AND action <> 'dismiss'`,
    appeals: sql`
      SELECT decision_id AS page_key, decision_id AS notice_id, text, status, response, appeals.created_at
      FROM appeals
      JOIN moderation_decisions ON moderation_decisions.id = decision_id
      WHERE subject_id = ${userId}`,
  };
}

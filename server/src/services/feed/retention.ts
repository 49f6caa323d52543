import { addMilliseconds } from '@homefolk/contract/rules/time';
import type { Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { DELETED_CONTENT_RETENTION_MS } from '../media/attachments';

async function eraseExpiredFeedContent({ db, clock }: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -DELETED_CONTENT_RETENTION_MS);
  await db.execute(sql`DELETE FROM posts WHERE deleted_at <= ${cutoff}`);
  await db.execute(sql`DELETE FROM comments WHERE deleted_at <= ${cutoff}`);
  await db.execute(
    sql`DELETE FROM post_revisions WHERE replaced_at <= ${cutoff}`,
  );
  await db.execute(
    sql`DELETE FROM comment_revisions WHERE replaced_at <= ${cutoff}`,
  );
}

/** Erases deleted posts and comments, and old revisions, once they are no longer reportable. */
export const eraseExpiredFeedContentJob: Job = {
  name: 'erase_expired_feed_content',
  schedule: '41 * * * *',
  run: eraseExpiredFeedContent,
};

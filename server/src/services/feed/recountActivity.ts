import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';

/** The SQL function queues this job after each full batch, starting from the trigger on `users.status`. */
export const recountMemberActivityJob: Job<{
  userId: string;
  firstPostId: string;
}> = {
  name: 'recount_member_activity',
  async run({ db }, { userId, firstPostId }) {
    await db.execute(
      sql`SELECT recount_member_activity(${userId}, ${firstPostId})`,
    );
  },
};

import { runInTransaction, type Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { isExpired } from './requestQueries';
import { cancelRequests } from './requestStatus';

const BATCH_SIZE = 200;

function expireBatch(transaction: Context): Promise<number> {
  return cancelRequests(
    transaction,
    'expired',
    sql`request.id = ANY (ARRAY(
      SELECT id FROM connection_requests AS request
      WHERE is_open AND ${isExpired(transaction.clock.now())}
      LIMIT ${BATCH_SIZE}
    ))`,
  );
}

export const expireRequestsJob: Job = {
  name: 'expire_requests',
  schedule: '*/10 * * * *',
  async run(context) {
    let expiredCount;
    do {
      expiredCount = await runInTransaction(context, expireBatch);
    } while (expiredCount > 0);
  },
};

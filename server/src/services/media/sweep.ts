import { runInTransaction, type Context } from '../../context';
import { enqueueJob, type Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { getObjectName, MEDIA_VARIANTS } from './mediaVariants';
import { deleteStaleScratchDirectories } from './scratchDirectories';

const BATCH_SIZE = 200;

/** The rows are deleted only if the objects are, so a failure is retried by the next sweep. */
function deleteUnreferencedFiles(context: Context): Promise<number> {
  return runInTransaction(context, async ({ db, gateways }) => {
    const files = await db.query<{ id: string }>(sql`
      DELETE FROM media_files
      WHERE id IN (
        SELECT id FROM media_files
        WHERE NOT EXISTS (SELECT FROM media WHERE media.file_id = media_files.id)
        LIMIT ${BATCH_SIZE}
      )
      RETURNING id`);
    await gateways.mediaStore.deleteObjects(
      files.flatMap(file =>
        MEDIA_VARIANTS.map(variant => getObjectName(file.id, variant)),
      ),
    );
    return files.length;
  });
}

/** Deletes unattached uploads, media past its retention, and the files of purged members. */
export async function sweepMedia(context: Context): Promise<void> {
  await context.db.execute(
    sql`DELETE FROM media WHERE delete_at <= ${context.clock.now()}`,
  );
  let deletedCount;
  do {
    deletedCount = await deleteUnreferencedFiles(context);
  } while (deletedCount === BATCH_SIZE);
  await deleteStaleScratchDirectories(context);
}

export const sweepMediaJob: Job = {
  name: 'sweep_media',
  schedule: '17 * * * *',
  run: sweepMedia,
};

/** Stops serving `key` to anyone, moderators included, and queues the removal of its files. */
export async function deleteMedia(
  context: Context,
  key: string,
): Promise<void> {
  await context.db.execute(sql`DELETE FROM media WHERE key = ${key}`);
  await enqueueJob(context, sweepMediaJob, undefined, {
    deduplicationKey: 'requested',
  });
}

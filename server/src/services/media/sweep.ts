import { runInTransaction, type Context } from '../../context';
import { enqueueJob, type Job } from '../../db/jobQueue';
import { inlineLimit, sql } from '../../db/sql';
import { getObjectName, MEDIA_VARIANTS } from './mediaVariants';
import { deleteStaleScratchDirectories } from './scratchDirectories';

const BATCH_SIZE = 200;

/**
 * Checks one batch of files and returns its size. The rows change only if the objects are deleted,
 * so a failure is retried by the next sweep.
 */
function deleteUnreferencedFiles(context: Context): Promise<number> {
  return runInTransaction(context, async ({ db, gateways }) => {
    // The update locks the files, so a reference that is deleted after the check sets the flag again.
    const candidates = await db.query<{ id: string }>(sql`
      UPDATE media_files SET needs_reference_check = false
      WHERE id = ANY (ARRAY(
        SELECT id FROM media_files WHERE needs_reference_check ORDER BY id ${inlineLimit(BATCH_SIZE)}
      ))
      RETURNING id`);
    const files = await db.query<{ id: string }>(sql`
      DELETE FROM media_files
      WHERE id = ANY (${candidates.map(file => file.id)})
        AND NOT EXISTS (SELECT FROM media WHERE media.file_id = media_files.id)
      RETURNING id`);
    await gateways.mediaStore.deleteObjects(
      files.flatMap(file =>
        MEDIA_VARIANTS.map(variant => getObjectName(file.id, variant)),
      ),
    );
    return candidates.length;
  });
}

/** Deletes unattached uploads, media past its retention, and the files of purged members. */
export async function sweepMedia(context: Context): Promise<void> {
  await context.db.execute(
    sql`DELETE FROM media WHERE delete_at <= ${context.clock.now()}`,
  );
  let checkedCount;
  do {
    checkedCount = await deleteUnreferencedFiles(context);
  } while (checkedCount === BATCH_SIZE);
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

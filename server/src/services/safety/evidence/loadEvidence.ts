import type { Evidence, ReportDetail } from '@homefolk/contract';
import type { Context } from '../../../context';
import { sql } from '../../../db/sql';
import {
  selectMediaList,
  toMediaRef,
  type MediaRow,
} from '../../media/mediaRefs';
import type { EvidenceRole } from './snapshot';

interface EvidenceRow extends Pick<
  Evidence,
  'id' | 'title' | 'text' | 'isDeleted'
> {
  role: EvidenceRole;
  authorId: string;
  media: MediaRow[];
  /** Unlike media keys, these are equal in two copies of one upload. */
  fileIds: string[];
  createdAt: Date;
}

/** Keeps each version that has a text or a file which no earlier element has. */
function removeRepeatedVersions(versions: EvidenceRow[]): EvidenceRow[] {
  const seenParts = new Set<string>();
  return versions.filter(({ title, text, fileIds }) => {
    const parts = [JSON.stringify([title, text]), ...fileIds];
    const hasNewPart = parts.some(part => !seenParts.has(part));
    parts.forEach(part => seenParts.add(part));
    return hasNewPart;
  });
}

/**
 * Merges the copies kept by `reportIds`, which are ordered newest first. The content and the
 * context are those of the newest report, and the revisions are every other version in any of them.
 */
export async function loadEvidence(
  context: Context,
  reportIds: string[],
  subjectId: string,
): Promise<Pick<ReportDetail, 'content' | 'revisions' | 'context'>> {
  const rows = await context.db.query<EvidenceRow>(sql`
    SELECT id, role, author_id, title, text, is_deleted, created_at,
      ${selectMediaList(sql`evidence.media_keys`)} AS media,
      ARRAY(SELECT file_id FROM media WHERE key = ANY (evidence.media_keys)) AS file_ids
    FROM report_evidence AS evidence
    WHERE report_id = ANY (${reportIds}) AND (role IN ('content', 'revision') OR report_id = ${reportIds[0]})
    ORDER BY array_position(${reportIds}::uuid[], report_id), sort_index`);
  const filterByRole = (...roles: EvidenceRole[]) =>
    rows.filter(row => roles.includes(row.role));
  const authorIds = [...new Set([subjectId, ...rows.map(row => row.authorId)])];
  const toEvidence = (row: EvidenceRow): Evidence => ({
    ...row,
    authorNumber: authorIds.indexOf(row.authorId),
    media: row.media.map(media => toMediaRef(context, media, 'moderator')),
    createdAt: row.createdAt.toISOString(),
  });

  const versions = removeRepeatedVersions(filterByRole('content', 'revision'));
  const [content = null, ...revisions] = versions.map(toEvidence);
  return {
    content,
    revisions,
    context: {
      before: filterByRole('before').map(toEvidence),
      after: filterByRole('after').map(toEvidence),
    },
  };
}

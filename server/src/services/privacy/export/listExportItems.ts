import type { ExportItem, Page } from '@homefolk/contract';
import type { Context } from '../../../context';
import { emptySql, sql, type Sql } from '../../../db/sql';
import { signMediaUrl } from '../../media/mediaUrls';
import { createPaginator } from '../../pagination';
import { selectAccountSections } from './accountSections';
import { selectContentSections } from './contentSections';
import type { ExportSections } from './exportSection';
import { selectSafetySections } from './safetySections';
import { selectSocialSections } from './socialSections';

export const EXPORT_PAGE_SIZE = 500;

interface ExportPosition {
  section: string;
  pageKey: string;
}

type ExportRow = ExportPosition & ExportItem['record'];

const paginator = createPaginator<ExportPosition>('export');

export function selectExportSections(userId: string): ExportSections {
  return {
    ...selectAccountSections(userId),
    ...selectSocialSections(userId),
    ...selectContentSections(userId),
    ...selectSafetySections(userId),
  };
}

function selectSectionPage(
  [section, query]: [string, Sql],
  position: ExportPosition | undefined,
  maxRowCount: number,
): Sql {
  const keyFilter =
    position?.section === section
      ? sql`WHERE page_key > ${position.pageKey}`
      : emptySql;
  return sql`
    SELECT ${section}::text AS section, * FROM (${query}) AS record ${keyFilter}
    ORDER BY page_key
    LIMIT ${maxRowCount}`;
}

function toExportItem(
  context: Context,
  { section, pageKey, ...record }: ExportRow,
): ExportItem {
  return section === 'media'
    ? {
        section,
        record: {
          ...record,
          url: signMediaUrl(context, pageKey, 'full', 'member'),
        },
      }
    : { section, record };
}

/** Pages through the member's records. A page spans sections, so most members need one request. */
export async function listExportItems(
  context: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ExportItem>> {
  const position = paginator.decodeCursor(context, cursor);
  const sections = Object.entries(selectExportSections(userId));
  const startIndex = position
    ? sections.findIndex(([name]) => name === position.section)
    : 0;

  const rows: ExportRow[] = [];
  for (const section of sections.slice(startIndex)) {
    const missingRowCount = EXPORT_PAGE_SIZE + 1 - rows.length;
    if (missingRowCount === 0) {
      break;
    }
    const statement = selectSectionPage(section, position, missingRowCount);
    rows.push(...(await context.db.query<ExportRow>(statement)));
  }
  return paginator.createPage(context, {
    rows,
    pageSize: EXPORT_PAGE_SIZE,
    getPosition: ({ section, pageKey }) => ({ section, pageKey }),
    toItem: row => toExportItem(context, row),
  });
}

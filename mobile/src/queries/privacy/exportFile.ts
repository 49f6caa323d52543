import type { ExportItem } from '@homefolk/contract';
import type { TextFile } from '../../device';
import type { ApiClient } from '../../services/apiClient';

type ExportRecord = ExportItem['record'];

function getCreationTime({ createdAt }: ExportRecord): string {
  return typeof createdAt === 'string' ? createdAt : '';
}

/** ISO timestamps in UTC sort as strings. */
function compareByCreationTime(
  first: ExportRecord,
  second: ExportRecord,
): number {
  const firstTime = getCreationTime(first);
  const secondTime = getCreationTime(second);
  return Number(firstTime > secondTime) - Number(firstTime < secondTime);
}

/** Fetches every page of the export, and returns a JSON file with one list for each section, oldest first. */
export async function fetchExportFile(
  api: ApiClient,
  signal: AbortSignal,
): Promise<TextFile> {
  const recordsBySection: Record<string, ExportRecord[]> = {};
  let cursor: string | undefined;
  do {
    const page = await api.request('GET /me/export', {
      query: { cursor },
      signal,
    });
    for (const { section, record } of page.items) {
      recordsBySection[section] ??= [];
      recordsBySection[section].push(record);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  for (const records of Object.values(recordsBySection)) {
    records.sort(compareByCreationTime);
  }
  return {
    fileName: 'homefolk-data.json',
    mimeType: 'application/json',
    contents: JSON.stringify(recordsBySection, null, 2),
  };
}

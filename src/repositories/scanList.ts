import { SCAN_COLUMNS } from '@/core/columns';
import type { ListedScan } from '@/core/listedScan';
import { termsOf } from '@/core/search/terms';
import type { Sql } from '@/db/sql';

/** The scan that a page follows. */
export type PageCursor = Pick<ListedScan, 'createdAt' | 'id'>;

type ListedColumns = Omit<ListedScan, 'uncertainFields'> & { uncertainFields: string };

const NEWEST_FIRST = 'ORDER BY createdAt DESC, id DESC';
const LISTED_COLUMNS = `${SCAN_COLUMNS.map(({ key }) => key).join(', ')}, errorMessage, rawText,
  (SELECT thumbnailUri FROM scan_images WHERE scanId = scans.id ORDER BY "order") AS thumbnailUri,
  (SELECT count(*) FROM scan_images WHERE scanId = scans.id) AS photoCount,
  (SELECT count(*) FROM metadata_items WHERE scanId = scans.id AND standing = 'doubted')
    AS doubtedMetadataCount`;

function matching(search: string) {
  const terms = termsOf(search);
  const tests = terms.map((term) => `(${term.map(() => 'instr(searchText, ?)').join(' OR ')})`);
  return { tests, args: terms.flat() };
}

const where = (tests: string[]) => (tests.length > 0 ? `WHERE ${tests.join(' AND ')}` : '');

export async function listScans(
  sql: Sql,
  search: string,
  limit: number,
  after: PageCursor | null,
): Promise<ListedScan[]> {
  const { tests, args } = matching(search);
  if (after) {
    tests.push('(createdAt, id) < (?, ?)');
    args.push(after.createdAt, after.id);
  }
  const rows = await sql.rows<ListedColumns>(
    `SELECT ${LISTED_COLUMNS} FROM scans ${where(tests)} ${NEWEST_FIRST} LIMIT ?`,
    [...args, limit],
  );
  return rows.map((row) => ({ ...row, uncertainFields: JSON.parse(row.uncertainFields) }));
}

/** Newest first; an empty search matches every scan. */
export async function listMatchingIds(sql: Sql, search: string): Promise<string[]> {
  const { tests, args } = matching(search);
  // One JSON value crosses the bridge far quicker than thousands of rows.
  const [row] = await sql.rows<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM (SELECT id FROM scans ${where(tests)} ${NEWEST_FIRST})`,
    args,
  );
  return JSON.parse(row?.ids ?? '[]');
}

export async function countMatches(sql: Sql, search: string): Promise<number> {
  const { tests, args } = matching(search);
  const [row] = await sql.rows<{ count: number }>(
    `SELECT count(*) AS count FROM scans ${where(tests)}`,
    args,
  );
  return row?.count ?? 0;
}

import { SCAN_COLUMNS } from '@/core/columns';
import type { ExportedScan, ExportOptions } from '@/core/exportJob';
import type { ScanOutline } from '@/core/exportSummary';
import type { Sql } from '@/db/sql';

const METADATA = `(
  SELECT json_group_array(json_object('kind', kind, 'label', label, 'value', value))
  FROM (SELECT * FROM metadata_items WHERE scanId = scans.id ORDER BY position)
)`;

const METADATA_DOUBTED = `EXISTS (
  SELECT * FROM metadata_items WHERE scanId = scans.id AND standing = 'doubted'
)`;

type StoredColumns = Omit<ExportedScan, 'uncertainFields' | 'metadata'> & {
  uncertainFields: string;
  metadata?: string;
  metadataDoubted?: number;
};

/** In the order of `ids`, passing over any that no longer exist. */
export async function listExportedScans(
  sql: Sql,
  ids: string[],
  { includeMetadata, includeRaw }: ExportOptions,
): Promise<ExportedScan[]> {
  const columns = [...SCAN_COLUMNS.map(({ key }) => `scans.${key}`), 'errorMessage'];
  if (includeMetadata) {
    columns.push(`${METADATA} AS metadata`, `${METADATA_DOUBTED} AS metadataDoubted`);
  }
  if (includeRaw) columns.push('rawText');

  const rows = await sql.rows<StoredColumns>(
    `SELECT ${columns.join(', ')}
     FROM json_each(?) wanted JOIN scans ON scans.id = wanted.value ORDER BY wanted.key`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ metadataDoubted, ...row }) => ({
    ...row,
    uncertainFields: JSON.parse(row.uncertainFields).concat(metadataDoubted ? ['metadata'] : []),
    metadata: row.metadata && JSON.parse(row.metadata),
  }));
}

/** Every scan, newest first. */
export function listOutlines(sql: Sql): Promise<ScanOutline[]> {
  return sql.rows(
    `SELECT id, status, catalogNumber, lotNumber,
       json_array_length(uncertainFields) + ${METADATA_DOUBTED} AS markerCount,
       (SELECT count(*) FROM scan_images WHERE scanId = scans.id) AS photoCount
     FROM scans ORDER BY createdAt DESC, id DESC`,
  );
}

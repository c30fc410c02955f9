import type { ScanMode } from '@/core/photoRules';
import type { ScanRecord } from '@/core/scan';
import { searchableText } from '@/core/search/terms';
import type { Sql } from '@/db/sql';

import { listImages } from './images';
import { listMetadata } from './metadata';

type ScanColumns = Omit<ScanRecord, 'images' | 'metadata' | 'uncertainFields' | 'review'> & {
  uncertainFields: string;
  review: string;
  searchText: string;
};

export async function insertDraft(sql: Sql, id: string, mode: ScanMode, now: string) {
  await sql.run(
    `INSERT INTO scans (id, createdAt, updatedAt, mode, status) VALUES (?, ?, ?, ?, 'draft')`,
    [id, now, now, mode],
  );
}

export async function findRecord(sql: Sql, id: string): Promise<ScanRecord | null> {
  const [row] = await sql.rows<ScanColumns>('SELECT * FROM scans WHERE id = ?', [id]);
  if (!row) return null;
  const { searchText, ...scan } = row;
  return {
    ...scan,
    uncertainFields: JSON.parse(row.uncertainFields),
    review: JSON.parse(row.review),
    images: await listImages(sql, id),
    metadata: await listMetadata(sql, id),
  };
}

/** Writes the scan's own row; its images and metadata have their own repositories. */
export async function updateScan(sql: Sql, { id, images, metadata, ...scan }: ScanRecord) {
  const columns: Omit<ScanColumns, 'id'> = {
    ...scan,
    uncertainFields: JSON.stringify(scan.uncertainFields),
    review: JSON.stringify(scan.review),
    searchText: searchableText(scan),
  };
  const assignments = Object.keys(columns).map((column) => `${column} = ?`);
  await sql.run(`UPDATE scans SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    id,
  ]);
}

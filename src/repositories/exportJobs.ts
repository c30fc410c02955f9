import type { ExportJob } from '@/core/exportJob';
import type { Sql } from '@/db/sql';

export async function insertExportJob(sql: Sql, job: ExportJob) {
  const { id, createdAt, format, fileUri, includeRaw, scanIds } = job;
  await sql.run(
    `INSERT INTO export_jobs (id, createdAt, format, fileUri, includeRaw, scanIds)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, createdAt, format, fileUri, Number(includeRaw), JSON.stringify(scanIds)],
  );
}

/**
 * Empties the jobs that hold any of the scans, and returns their files for the caller to remove.
 * An emptied job owns no file, and stays only to tell when the export was made.
 */
export async function emptyExportJobsHolding(sql: Sql, scanIds: string[]): Promise<string[]> {
  const jobs = await sql.rows<{ fileUri: string }>(
    `UPDATE export_jobs SET scanIds = '[]'
     WHERE id IN (
       SELECT job.id FROM export_jobs job, json_each(job.scanIds) held
       WHERE held.value IN (SELECT value FROM json_each(?))
     )
     RETURNING fileUri`,
    [JSON.stringify(scanIds)],
  );
  return jobs.map((job) => job.fileUri);
}

/** The files worth keeping: the last few, which another app may still be reading. */
export async function listExportFiles(sql: Sql): Promise<string[]> {
  const jobs = await sql.rows<{ fileUri: string }>(
    `SELECT fileUri FROM export_jobs WHERE scanIds <> '[]' ORDER BY createdAt DESC LIMIT 3`,
  );
  return jobs.map((job) => job.fileUri);
}

export async function findLastExportTime(sql: Sql): Promise<string | null> {
  const [latest] = await sql.rows<{ createdAt: string | null }>(
    'SELECT max(createdAt) AS createdAt FROM export_jobs',
  );
  return latest?.createdAt ?? null;
}

export async function deleteExportJob(sql: Sql, id: string) {
  await sql.run('DELETE FROM export_jobs WHERE id = ?', [id]);
}

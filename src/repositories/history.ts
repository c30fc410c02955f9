import type { Change, History, KeptChange, KeptReading } from '@/core/review/history';
import type { Sql } from '@/db/sql';

export async function insertReading(sql: Sql, scanId: string, reading: KeptReading) {
  await sql.run(
    'INSERT INTO readings (id, scanId, createdAt, photoCount, reply) VALUES (?, ?, ?, ?, ?)',
    [reading.id, scanId, reading.createdAt, reading.photoCount, JSON.stringify(reading.reply)],
  );
}

export async function insertChanges(sql: Sql, scanId: string, changes: Change[], now: string) {
  await sql.run(
    `INSERT INTO changes (scanId, createdAt, cause, subject, oldValue, newValue)
     SELECT ?, ?, value ->> 'cause', value ->> 'subject', value ->> 'oldValue', value ->> 'newValue'
     FROM json_each(?)`,
    [scanId, now, JSON.stringify(changes)],
  );
}

export async function loadHistory(sql: Sql, scanId: string): Promise<History> {
  const readings = await sql.rows<Omit<KeptReading, 'reply'> & { reply: string }>(
    'SELECT id, createdAt, photoCount, reply FROM readings WHERE scanId = ? ORDER BY sequence',
    [scanId],
  );
  const changes = await sql.rows<KeptChange>(
    `SELECT createdAt, cause, subject, oldValue, newValue FROM changes
     WHERE scanId = ? ORDER BY sequence`,
    [scanId],
  );
  return { readings: readings.map((row) => ({ ...row, reply: JSON.parse(row.reply) })), changes };
}

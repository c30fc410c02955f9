import type { Scan } from '@/core/scan';
import type { Sql } from '@/db/sql';

type Identity = Pick<Scan, 'id' | 'catalogNumber' | 'lotNumber'>;
export type SameLotScan = Pick<Scan, 'id' | 'createdAt' | 'reagentName'>;

// The expression that the index on the lot number is built on.
const plain = (code: string) => `upper(replace(${code}, ' ', ''))`;

/** The newest other scan with this catalog and lot number, whatever their case and spaces. */
export async function findSameLot(sql: Sql, scan: Identity): Promise<SameLotScan | null> {
  const [match] = await sql.rows<SameLotScan>(
    `SELECT id, createdAt, reagentName FROM scans
     WHERE ${plain('lotNumber')} = ${plain('?')} AND ${plain('catalogNumber')} = ${plain('?')}
       AND id <> ?
     ORDER BY createdAt DESC LIMIT 1`,
    [scan.lotNumber, scan.catalogNumber, scan.id],
  );
  return match ?? null;
}

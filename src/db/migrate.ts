import { NewerFormatError } from '@/core/storageFault';

import { queuedDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';
import type { Sql } from './sql';

/** Brings the database up to this version's format. A newer one is refused untouched. */
export async function migrate(connection: Sql): Promise<Database> {
  const [header] = await connection.rows<{ user_version: number }>('PRAGMA user_version');
  const version = header?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerFormatError();

  await connection.script('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  // Up to 32 MB, where the default 2 MB has every search of a large library read the disk again.
  await connection.script('PRAGMA cache_size = -32000;');
  const db = queuedDatabase(connection);
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await db.write((sql) => sql.script(`${statements} PRAGMA user_version = ${index + 1};`));
  }
  return db;
}

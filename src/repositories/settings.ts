import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import type { Sql } from '@/db/sql';

export async function loadSettings(sql: Sql): Promise<Settings> {
  const rows = await sql.rows<{ name: string; value: string }>('SELECT * FROM settings');
  const stored = Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
  return { ...DEFAULT_SETTINGS, ...stored };
}

export async function storeSettings(sql: Sql, changed: Partial<Settings>) {
  for (const [name, value] of Object.entries(changed)) {
    await sql.run('REPLACE INTO settings (name, value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}

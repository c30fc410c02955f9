import { queuedDatabase } from '../database';
import { memoryConnection } from './memoryConnection';

test('a failing write undoes its own work and spares a write that overlaps it', async () => {
  const db = queuedDatabase(await memoryConnection());
  await db.write((sql) => sql.script('CREATE TABLE notes (text TEXT)'));

  const outcomes = await Promise.allSettled([
    db.write(async (sql) => {
      await sql.run('INSERT INTO notes VALUES (?)', ['undone']);
      throw new Error('failed');
    }),
    db.write((sql) => sql.run('INSERT INTO notes VALUES (?)', ['kept'])),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await db.read((sql) => sql.rows('SELECT text FROM notes'))).toEqual([{ text: 'kept' }]);
});

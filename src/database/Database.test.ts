import { Database } from './Database';
import { readValue, writeValue } from './keyValues';
import { MIGRATIONS } from './migrations';
import { createMemorySqlite } from '../../dev/testing/memorySqlite';

const openConnection = () => createMemorySqlite().openDatabase('test');

it('keeps stored data when a later migration runs', async () => {
  const connection = await openConnection();
  await writeValue(await Database.open(connection), 'cursor', 7);

  const database = await Database.open(connection, [...MIGRATIONS, 'CREATE TABLE added (id)']);

  expect(await readValue(database, 'cursor')).toBe(7);
  expect(await database.getAllAsync('SELECT * FROM added', [])).toEqual([]);
});

it('rolls back a failed transaction without losing a concurrent write', async () => {
  const database = await Database.open(await openConnection());

  await Promise.allSettled([
    database.runTransaction(async (sql) => {
      await writeValue(sql, 'inside', 1);
      throw new Error('task failed');
    }),
    writeValue(database, 'outside', 2),
  ]);

  expect(await readValue(database, 'inside')).toBeNull();
  expect(await readValue(database, 'outside')).toBe(2);
});

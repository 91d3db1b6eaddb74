/** JSON values by key: the sync cursor and cached responses. */

import type { SqlRunner } from './Database';

export async function readValue<Value>(sql: SqlRunner, key: string): Promise<Value | null> {
  const [row] = await sql.getAllAsync<{ value: string }>(
    'SELECT value FROM key_values WHERE key = ?',
    [key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function writeValue(sql: SqlRunner, key: string, value: unknown): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO key_values VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

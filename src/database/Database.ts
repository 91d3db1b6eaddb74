import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlValue } from '@/services/sqlite';

import { MIGRATIONS } from './migrations';

/** Runs statements, either on their own (a Database) or inside a transaction. */
export type SqlRunner = Pick<SqlConnection, 'runAsync' | 'getAllAsync'>;

/** One connection behind a mutex, so that no statement lands inside another's transaction. */
export class Database implements SqlRunner {
  private readonly mutex = new Mutex();

  private constructor(private readonly connection: SqlConnection) {}

  static async open(connection: SqlConnection, migrations = MIGRATIONS): Promise<Database> {
    const database = new Database(connection);
    // Random ids make a pull write every page of the primary key index, so larger pages mean fewer
    // writes. The pragma affects only a new file.
    await connection.execAsync('PRAGMA page_size = 16384');
    const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    for (let version = row?.user_version ?? 0; version < migrations.length; version++) {
      await database.runTransaction(() =>
        connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
      );
    }
    return database;
  }

  runAsync(source: string, params: SqlValue[]): Promise<unknown> {
    return this.mutex.runExclusive(() => this.connection.runAsync(source, params));
  }

  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.connection.getAllAsync<Row>(source, params));
  }

  /** `task` must use the runner that it is given: a call to this Database would wait forever. */
  runTransaction<Result>(task: (sql: SqlRunner) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      await this.connection.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await task(this.connection);
        await this.connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        await this.connection.execAsync('ROLLBACK');
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.closeAsync());
  }
}

import type { SqlConnection, SqliteService, SqlValue } from '@/services/sqlite';
import initSqlJs, { type Database } from 'sql.js';

function connect(database: Database): SqlConnection {
  let isOpen = true;

  async function runStatement<Row>(source: string, params: SqlValue[]): Promise<Row[]> {
    if (!isOpen) throw new Error('the connection is closed');
    const statement = database.prepare(source, params);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: runStatement,
    getAllAsync: runStatement,
    closeAsync: async () => {
      isOpen = false;
    },
  };
}

/** Real SQLite for Node. A database outlives its connections, as a file would. */
export function createMemorySqlite(): SqliteService & { listDatabaseNames(): string[] } {
  const databases = new Map<string, Database>();
  return {
    async openDatabase(name) {
      const database = databases.get(name) ?? new (await initSqlJs()).Database();
      databases.set(name, database);
      return connect(database);
    },
    deleteDatabase: async (name) => void databases.delete(name),
    listDatabaseNames: () => [...databases.keys()],
  };
}

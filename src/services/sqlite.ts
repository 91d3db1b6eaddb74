import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqliteService {
  openDatabase(name: string): Promise<SqlConnection>;
  deleteDatabase(name: string): Promise<void>;
}

export const nativeSqlite: SqliteService = {
  openDatabase: openDatabaseAsync,
  deleteDatabase: deleteDatabaseAsync,
};

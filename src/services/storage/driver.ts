export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/** One connection to SQLite. The repository makes one call at a time. */
export interface SqlDriver {
  execute(sql: string, params?: readonly SqlValue[]): Promise<SqlRow[]>;
  /**
   * For a database held in memory: makes the last COMMIT durable or, failing
   * that, goes back to the last durable state and rejects.
   */
  persist?(): Promise<void>;
  close(): Promise<void>;
}

/** Run on every new connection. `secure_delete` zeroes what is deleted. */
export const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
];

import Database from 'better-sqlite3';
import type {SqlDriver, SqlRow, SqlValue} from './driver';

/** SQLite for replay, benchmarks and tests. */
export function openNodeDriver(file: string = ':memory:'): SqlDriver {
  const database = new Database(file);
  return {
    async execute(sql, params = []) {
      const statement = database.prepare<SqlValue[], SqlRow>(sql);
      if (statement.reader) {
        return statement.all(...params);
      }
      statement.run(...params);
      return [];
    },
    async close() {
      database.close();
    },
  };
}

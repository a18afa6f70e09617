import {createStore, get, set} from 'idb-keyval';
import type {Database, SqlJsStatic} from 'sql.js';
import {CONNECTION_PRAGMAS, type SqlDriver, type SqlRow} from './driver';

const IMAGE_KEY = 'image';

function configure(database: Database): void {
  CONNECTION_PRAGMAS.forEach(pragma => database.run(pragma));
}

/** SQLite in memory, whose image is kept in IndexedDB after every commit. */
export async function openBrowserDriver(
  engine: SqlJsStatic,
): Promise<SqlDriver> {
  const shelf = createStore('gotgan', 'database');
  let stored = await get<Uint8Array>(IMAGE_KEY, shelf);
  let database = new engine.Database(stored);
  return {
    async execute(sql, params = []) {
      const statement = database.prepare(sql, [...params]);
      try {
        const rows: SqlRow[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as SqlRow);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    async persist() {
      try {
        const image = database.export();
        await set(IMAGE_KEY, image, shelf);
        stored = image;
      } catch (error) {
        database.close();
        database = new engine.Database(stored);
        throw error;
      } finally {
        // An export, too, leaves a new connection behind.
        configure(database);
      }
    },
    async close() {
      database.close();
    },
  };
}

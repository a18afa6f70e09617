import {createStore, get, promisifyRequest, set, values} from 'idb-keyval';
import type {Database, SqlJsStatic} from 'sql.js';
import {
  CONNECTION_PRAGMAS,
  type SqlDriver,
  type SqlRow,
  type SqlValue,
} from './driver';

type Transaction = [sql: string, params: SqlValue[]][];

const IMAGE_KEY = 'image';
/** After this many transactions, a new image takes their place. */
export const LONGEST_JOURNAL = 200;

function configure(database: Database): void {
  CONNECTION_PRAGMAS.forEach(pragma => database.run(pragma));
}

/**
 * SQLite in memory, kept in IndexedDB as an image and a journal of the
 * transactions since. Storing the image each time would slow with history.
 */
export async function openBrowserDriver(
  engine: SqlJsStatic,
): Promise<SqlDriver> {
  const shelf = createStore('gotgan', 'database');
  let image = await get<Uint8Array>(IMAGE_KEY, shelf);
  // Their keys are numbers, which come back in order.
  let journal = (await values<unknown>(shelf)).filter(
    (value): value is Transaction => Array.isArray(value),
  );
  let open: Transaction | null = null;

  function restore(): Database {
    // A copy, because sql.js writes into the bytes that it is given.
    const restored = new engine.Database(image?.slice());
    configure(restored);
    journal.flat().forEach(([sql, params]) => restored.run(sql, params));
    return restored;
  }
  let database = restore();

  async function storeImage(): Promise<void> {
    const exported = database.export();
    // An export leaves a new connection behind.
    configure(database);
    await shelf('readwrite', store => {
      store.put(exported, IMAGE_KEY);
      journal.forEach((_, key) => store.delete(key));
      return promisifyRequest(store.transaction);
    });
    image = exported;
    journal = [];
  }

  return {
    async execute(sql, params = []) {
      const statement = database.prepare(sql, [...params]);
      try {
        const rows: SqlRow[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as SqlRow);
        }
        open = sql.startsWith('BEGIN') ? [] : sql === 'ROLLBACK' ? null : open;
        if (!sql.startsWith('SELECT')) {
          open?.push([sql, [...params]]);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    async persist() {
      const committed = open;
      open = null;
      try {
        if (committed && journal.length < LONGEST_JOURNAL) {
          await set(journal.length, committed, shelf);
          journal.push(committed);
        } else {
          await storeImage();
        }
      } catch (error) {
        database.close();
        database = restore();
        throw error;
      }
    },
    async close() {
      database.close();
    },
  };
}

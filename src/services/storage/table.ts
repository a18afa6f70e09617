import type {Revision} from '../../types/stock';
import type {SqlDriver, SqlRow, SqlValue} from './driver';

type Encoding = 'plain' | 'flag' | 'json';

/** The oldest SQLite we run on binds at most this many values a statement. */
const MAX_PARAMETERS = 999;

function encode(value: unknown, encoding: Encoding): SqlValue {
  if (encoding === 'flag') {
    return value ? 1 : 0;
  }
  return encoding === 'json' && value !== null
    ? JSON.stringify(value)
    : (value as SqlValue);
}

function decode(value: SqlValue, encoding: Encoding): unknown {
  if (encoding === 'flag') {
    return value === 1;
  }
  return encoding === 'json' && typeof value === 'string'
    ? JSON.parse(value)
    : value;
}

/** Maps records to rows of a table whose columns are named as their fields. */
export class Table<T extends object> {
  private readonly columns: (keyof T & string)[];

  constructor(
    readonly name: string,
    private readonly encodings: Record<keyof T, Encoding>,
  ) {
    this.columns = Object.keys(encodings) as (keyof T & string)[];
  }

  async select(
    driver: SqlDriver,
    clause: string = '',
    params: SqlValue[] = [],
  ): Promise<T[]> {
    const sql = `SELECT ${this.columns.join()} FROM ${this.name} ${clause}`;
    return (await driver.execute(sql, params)).map(row => this.toRecord(row));
  }

  async insert(driver: SqlDriver, records: readonly T[]): Promise<void> {
    const marks = `(${this.columns.map(() => '?').join()})`;
    const batchSize = Math.floor(MAX_PARAMETERS / this.columns.length);
    for (let start = 0; start < records.length; start += batchSize) {
      const batch = records.slice(start, start + batchSize);
      await driver.execute(
        `INSERT INTO ${this.name} (${this.columns.join()}) VALUES ${batch.map(() => marks).join()}`,
        batch.flatMap(record => this.toValues(record)),
      );
    }
  }

  async update(driver: SqlDriver, id: SqlValue, record: T): Promise<void> {
    const assignments = this.columns.map(column => `${column} = ?`).join();
    await driver.execute(
      `UPDATE ${this.name} SET ${assignments} WHERE id = ?`,
      [...this.toValues(record), id],
    );
  }

  private toValues(record: T): SqlValue[] {
    return this.columns.map(column =>
      encode(record[column], this.encodings[column]),
    );
  }

  private toRecord(row: SqlRow): T {
    const record: Record<string, unknown> = {};
    for (const column of this.columns) {
      record[column] = decode(row[column] ?? null, this.encodings[column]);
    }
    return record as T;
  }
}

export async function writeRevisions<T extends {id: string}>(
  driver: SqlDriver,
  table: Table<T>,
  revisions: readonly Revision<T>[],
): Promise<void> {
  await table.insert(
    driver,
    revisions.flatMap(({before, after}) => (after && !before ? [after] : [])),
  );
  for (const {before, after} of revisions) {
    if (before && after) {
      await table.update(driver, before.id, after);
    } else if (before) {
      await driver.execute(`DELETE FROM ${table.name} WHERE id = ?`, [
        before.id,
      ]);
    }
  }
}

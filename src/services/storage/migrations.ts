import {OpenFailure} from '../../utils/openFailure';
import type {SqlDriver} from './driver';
import {inTransaction} from './transaction';

export type Migration = readonly string[];

/**
 * Entry n takes the format from version n to n + 1. Never edit a released
 * entry, and keep to the SQL of SQLite 3.9, which Android 7 has.
 */
export const MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE places (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 20),
      builtIn INTEGER NOT NULL CHECK (builtIn IN (0, 1)),
      sortOrder INTEGER NOT NULL,
      deleted INTEGER NOT NULL CHECK (deleted IN (0, 1))
    )`,
    `CREATE TABLE items (
      seq INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
      normalizedName TEXT NOT NULL,
      quantity INTEGER NOT NULL CHECK (quantity BETWEEN 0 AND 999999),
      unit TEXT NOT NULL CHECK (length(unit) > 0),
      placeId TEXT NOT NULL REFERENCES places (id) DEFERRABLE INITIALLY DEFERRED,
      dateKind TEXT NOT NULL CHECK (dateKind IN ('sellBy', 'useBy', 'checkBy', 'none')),
      date TEXT CHECK (date GLOB '[0-9][0-9][0-9][0-9]-[0-9][0-9]-[0-9][0-9]'),
      dateEstimated INTEGER NOT NULL CHECK (dateEstimated IN (0, 1)),
      memo TEXT NOT NULL CHECK (length(memo) <= 200),
      status TEXT NOT NULL CHECK (status IN ('active', 'depleted', 'deleted')),
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      CHECK ((dateKind = 'none') = (date IS NULL)),
      CHECK (status != 'active' OR quantity > 0),
      CHECK (status != 'depleted' OR quantity = 0)
    )`,
    'CREATE INDEX itemsByName ON items (normalizedName)',
    'CREATE INDEX itemsByDate ON items (date)',
    'CREATE INDEX itemsByStatus ON items (status)',
    `CREATE TABLE usageEvents (
      seq INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      kind TEXT NOT NULL CHECK (kind IN ('use', 'discard', 'add')),
      quantity INTEGER NOT NULL CHECK (quantity > 0),
      unit TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      undoneAt INTEGER
    )`,
    'CREATE INDEX usageEventsByItem ON usageEvents (itemId)',
    `CREATE TABLE messages (
      seq INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      role TEXT NOT NULL CHECK (role IN ('user', 'app')),
      text TEXT NOT NULL,
      intent TEXT,
      parsedJson TEXT,
      sourceText TEXT,
      itemIds TEXT NOT NULL,
      reply TEXT,
      createdAt INTEGER NOT NULL
    )`,
    `CREATE TABLE dialogue (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      question TEXT,
      lastCard TEXT
    )`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      leadDays INTEGER NOT NULL DEFAULT 1 CHECK (leadDays BETWEEN 0 AND 7),
      reminderHour INTEGER NOT NULL DEFAULT 9 CHECK (reminderHour BETWEEN 0 AND 23),
      liveActivityOn INTEGER NOT NULL DEFAULT 1 CHECK (liveActivityOn IN (0, 1)),
      language TEXT CHECK (language IN ('en', 'ko')),
      lastScheduleAt INTEGER
    )`,
    `CREATE TABLE reminders (
      id TEXT PRIMARY KEY NOT NULL,
      itemId TEXT NOT NULL,
      fireAt INTEGER NOT NULL,
      osNotificationId TEXT NOT NULL
    )`,
    `INSERT INTO places (id, name, builtIn, sortOrder, deleted) VALUES
      ('fridge', 'fridge', 1, 0, 0), ('freezer', 'freezer', 1, 1, 0),
      ('pantry', 'pantry', 1, 2, 0), ('bathroom', 'bathroom', 1, 3, 0)`,
    'INSERT INTO dialogue (id) VALUES (1)',
    'INSERT INTO settings (id) VALUES (1)',
  ],
];

/** Runs inside the caller's transaction. */
export async function applyMigrations(
  driver: SqlDriver,
  from: number,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  for (const statement of migrations.slice(from).flat()) {
    await driver.execute(statement);
  }
  await driver.execute(`PRAGMA user_version = ${migrations.length}`);
}

/** Brings the database to the current format, or leaves it as it was. */
export async function migrate(
  driver: SqlDriver,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const [row] = await driver.execute('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > migrations.length) {
    throw new OpenFailure('newerFormat');
  }
  if (version < migrations.length) {
    await inTransaction(driver, () =>
      applyMigrations(driver, version, migrations),
    );
  }
}

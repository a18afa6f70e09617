import {Mutex} from 'async-mutex';
import {MAX_ACTIVE_ITEMS, MESSAGE_PAGE_SIZE} from '../../constants/limits';
import type {StockChange} from '../../types/stock';
import {Refusal} from '../../utils/refusal';
import {CONNECTION_PRAGMAS, type SqlDriver} from './driver';
import {applyMigrations, migrate} from './migrations';
import type {Repository, Snapshot, Write} from './repository';
import {writeRevisions} from './table';
import {
  ALL_TABLES,
  DIALOGUE,
  ITEMS,
  MESSAGES,
  PLACES,
  REMINDERS,
  SETTINGS,
  USAGE_EVENTS,
} from './tables';
import {inTransaction} from './transaction';

const NEWEST_PAGE = `ORDER BY seq DESC LIMIT ${MESSAGE_PAGE_SIZE}`;
const ONLY_ROW = 1;

async function load(driver: SqlDriver): Promise<Snapshot> {
  const [settings] = await SETTINGS.select(driver);
  const [dialogue] = await DIALOGUE.select(driver);
  if (!settings || !dialogue) {
    throw new Error('The database has lost its settings');
  }
  return {
    settings,
    dialogue,
    items: await ITEMS.select(driver, "WHERE status = 'active' ORDER BY seq"),
    places: await PLACES.select(driver, 'ORDER BY sortOrder'),
    messages: await MESSAGES.select(driver, NEWEST_PAGE),
  };
}

async function writeChange(
  driver: SqlDriver,
  change: StockChange,
): Promise<void> {
  await writeRevisions(driver, PLACES, change.places);
  await writeRevisions(driver, ITEMS, change.items);
  await writeRevisions(driver, USAGE_EVENTS, change.events);
  const stockMayGrow = change.items.some(
    ({before, after}) =>
      after?.status === 'active' && before?.status !== 'active',
  );
  if (stockMayGrow) {
    const [row] = await driver.execute(
      "SELECT count(*) AS active FROM items WHERE status = 'active'",
    );
    if (Number(row?.active) > MAX_ACTIVE_ITEMS) {
      throw new Refusal('itemLimit');
    }
  }
}

async function writeAll(driver: SqlDriver, write: Write): Promise<void> {
  if (write.change) {
    await writeChange(driver, write.change);
  }
  await MESSAGES.insert(driver, write.messages ?? []);
  if (write.dialogue) {
    await DIALOGUE.update(driver, ONLY_ROW, write.dialogue);
  }
  if (write.settings) {
    await SETTINGS.update(driver, ONLY_ROW, write.settings);
  }
  if (write.reminders) {
    await driver.execute('DELETE FROM reminders');
    await REMINDERS.insert(driver, write.reminders);
  }
  if (write.purgeBefore !== undefined) {
    await driver.execute(
      "DELETE FROM items WHERE status IN ('depleted', 'deleted') AND updatedAt < ?",
      [write.purgeBefore],
    );
  }
}

async function erase(driver: SqlDriver): Promise<void> {
  await inTransaction(driver, async () => {
    for (const table of ALL_TABLES) {
      await driver.execute(`DROP TABLE ${table.name}`);
    }
    await applyMigrations(driver, 0);
  });
}

export async function openRepository(driver: SqlDriver): Promise<Repository> {
  for (const pragma of CONNECTION_PRAGMAS) {
    await driver.execute(pragma);
  }
  await migrate(driver);

  // Reads queue too, or they would see a transaction that may yet roll back.
  const queue = new Mutex();
  const run = <T>(work: () => Promise<T>): Promise<T> =>
    queue.runExclusive(work);

  return {
    load: () => run(() => load(driver)),
    write: write =>
      run(() => inTransaction(driver, () => writeAll(driver, write))),
    erase: () => run(() => erase(driver)),
    close: () => run(() => driver.close()),
    item: async id =>
      (await run(() => ITEMS.select(driver, 'WHERE id = ?', [id])))[0] ?? null,
    usageOf: itemId =>
      run(() =>
        USAGE_EVENTS.select(driver, 'WHERE itemId = ? ORDER BY seq DESC', [
          itemId,
        ]),
      ),
    depletedSince: time =>
      run(() =>
        ITEMS.select(
          driver,
          "WHERE status = 'depleted' AND updatedAt >= ? ORDER BY updatedAt DESC",
          [time],
        ),
      ),
    messagesBefore: messageId =>
      run(() =>
        MESSAGES.select(
          driver,
          `WHERE seq < (SELECT seq FROM messages WHERE id = ?) ${NEWEST_PAGE}`,
          [messageId],
        ),
      ),
    reminders: () => run(() => REMINDERS.select(driver, 'ORDER BY fireAt')),
  };
}

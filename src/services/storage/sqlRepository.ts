import {Mutex} from 'async-mutex';
import {MAX_ACTIVE_ITEMS, MESSAGE_PAGE_SIZE} from '../../constants/limits';
import type {StockChange} from '../../types/stock';
import {Refusal} from '../../utils/refusal';
import {closeOnFailure} from './closeOnFailure';
import {CONNECTION_PRAGMAS, type SqlDriver} from './driver';
import {applyMigrations, migrate} from './migrations';
import type {Repository, Snapshot, Write, WriteResult} from './repository';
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
const IN_STOCK = "WHERE status = 'active'";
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
    items: await ITEMS.select(driver, `${IN_STOCK} ORDER BY seq`),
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
      `SELECT count(*) AS active FROM items ${IN_STOCK}`,
    );
    if (Number(row?.active) > MAX_ACTIVE_ITEMS) {
      throw new Refusal('itemLimit');
    }
  }
}

async function orderAfter(
  driver: SqlDriver,
  change: StockChange | undefined,
): Promise<WriteResult['order']> {
  const itemReturns = change?.items.some(
    ({before, after}) =>
      before && before.status !== 'active' && after?.status === 'active',
  );
  if (!itemReturns) {
    return null;
  }
  const sql = `SELECT id FROM items ${IN_STOCK} ORDER BY seq`;
  return (await driver.execute(sql)).map(({id}) => String(id));
}

async function writeAll(driver: SqlDriver, write: Write): Promise<WriteResult> {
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
  return {order: await orderAfter(driver, write.change)};
}

async function erase(driver: SqlDriver): Promise<Snapshot> {
  for (const table of ALL_TABLES) {
    await driver.execute(`DROP TABLE ${table.name}`);
  }
  await applyMigrations(driver, 0);
  return load(driver);
}

/** Phones keep old pages in a journal: a WAL, or on older Android a rollback one. */
async function scrub(driver: SqlDriver): Promise<void> {
  await driver.execute('PRAGMA journal_size_limit = 0');
  await driver.execute('VACUUM');
  await driver.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  await driver.persist?.();
}

export async function openRepository(driver: SqlDriver): Promise<Repository> {
  await closeOnFailure(driver, async () => {
    for (const pragma of CONNECTION_PRAGMAS) {
      await driver.execute(pragma);
    }
    await migrate(driver);
  });

  // Reads queue too, or they would see a transaction that may yet roll back.
  const queue = new Mutex();
  const run = <T>(work: () => Promise<T>): Promise<T> =>
    queue.runExclusive(work);

  return {
    load: () => run(() => load(driver)),
    write: write =>
      run(() => inTransaction(driver, () => writeAll(driver, write))),
    erase: () => run(() => inTransaction(driver, () => erase(driver))),
    scrub: () => run(() => scrub(driver)),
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

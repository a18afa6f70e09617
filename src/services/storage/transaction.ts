import type {SqlDriver} from './driver';

/** Plain statements, because the phone binding's own transactions commit early. */
export async function inTransaction(
  driver: SqlDriver,
  work: () => Promise<void>,
): Promise<void> {
  await driver.execute('BEGIN IMMEDIATE');
  try {
    await work();
    await driver.execute('COMMIT');
  } catch (error) {
    // After some faults, such as a full disk, SQLite has already rolled back.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
  await driver.persist?.();
}

import {Refusal} from '../../utils/refusal';
import type {SqlDriver} from './driver';

/** The phone binding's errors are plain objects with only SQLite's words. */
function isOutOfSpace(error: unknown): boolean {
  const {name, message = ''}: Partial<Error> = Object(error);
  return name === 'QuotaExceededError' || message.includes('disk is full');
}

/** Plain statements, because the phone binding's own transactions commit early. */
export async function inTransaction<T>(
  driver: SqlDriver,
  work: () => Promise<T>,
): Promise<T> {
  try {
    await driver.execute('BEGIN IMMEDIATE');
    const result = await work();
    await driver.execute('COMMIT');
    await driver.persist?.();
    return result;
  } catch (error) {
    // After some faults, such as a full disk, nothing is left to roll back.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw isOutOfSpace(error) ? new Refusal('storageFull') : error;
  }
}

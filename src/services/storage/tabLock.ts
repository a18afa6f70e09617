import {OpenFailure} from '../../utils/openFailure';
import type {Closable} from './closeOnFailure';

declare const navigator: {
  locks: {
    request(
      name: string,
      options: {signal: AbortSignal},
      whileHeld: () => Promise<void>,
    ): Promise<void>;
  };
};

/** After a reload, the page that is going away may hold the lock a moment. */
const HANDOVER_MS = 2000;

/**
 * Makes this tab the only one with the database open, since each would save
 * its own image over the other's.
 */
export function takeTabLock(): Promise<Closable> {
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), HANDOVER_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('gotgan-database', {signal: waiting.signal}, () => {
        clearTimeout(timer);
        return new Promise(release => resolve({close: async () => release()}));
      })
      .catch((error: unknown) =>
        reject(waiting.signal.aborted ? new OpenFailure('otherTab') : error),
      );
  });
}

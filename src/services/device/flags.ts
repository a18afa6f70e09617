import type {Flags} from '../../types/device';
import {createCell, type Observable} from '../../utils/observable';
import {unawaited} from '../../utils/unawaited';
import type {FlagStorage} from './device';

const KEY = 'flags';

const DEFAULT_FLAGS: Flags = {
  notificationsAsked: false,
  lastTab: 'Chat',
  sort: 'date',
};

export interface FlagService extends Observable<Flags> {
  /** Shows at once, and is stored behind the caller's back. */
  change(patch: Partial<Flags>): void;
  clear(): Promise<void>;
}

async function load(storage: FlagStorage): Promise<Flags> {
  try {
    const stored = await storage.getItem(KEY);
    return {...DEFAULT_FLAGS, ...JSON.parse(stored ?? '{}')};
  } catch {
    // A lost preference is no reason to keep someone from their stock.
    return DEFAULT_FLAGS;
  }
}

export async function openFlags(storage: FlagStorage): Promise<FlagService> {
  const flags = createCell(await load(storage));
  return {
    get: flags.get,
    subscribe: flags.subscribe,
    change(patch) {
      flags.set({...flags.get(), ...patch});
      unawaited(storage.setItem(KEY, JSON.stringify(flags.get())));
    },
    async clear() {
      await storage.removeItem(KEY);
      flags.set(DEFAULT_FLAGS);
    },
  };
}

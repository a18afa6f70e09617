import {Mutex} from 'async-mutex';
import {MESSAGE_PAGE_SIZE} from '../../constants/limits';
import type {Item, Revision, UndoOffer} from '../../types/stock';
import type {Clock} from '../../types/time';
import {createCell, type Observable} from '../../utils/observable';
import {closeOnFailure} from './closeOnFailure';
import type {
  Archive,
  Repository,
  Snapshot,
  Write,
  WriteResult,
} from './repository';

/** A part keeps its identity until it changes, so watchers can compare parts. */
export interface StoreState extends Snapshot {
  undo: UndoOffer | null;
}

export interface Commit extends Write {
  /** Offers Undo for the change. Any change ends the earlier offer. */
  undoable?: boolean;
}

export interface Store extends Observable<StoreState> {
  archive: Archive;
  /**
   * The one way to write. `plan` sees the state with no write under way; what
   * it returns is saved whole, and only then do subscribers hear of it.
   */
  commit<T extends Commit>(plan: (state: StoreState) => T): Promise<T>;
  withdrawUndo(): void;
  /** Puts the next page of older messages in the state; false at the start. */
  loadOlderMessages(): Promise<boolean>;
  erase(): Promise<void>;
  close(): Promise<void>;
}

function revised<T extends {id: string}>(
  records: readonly T[],
  revisions: readonly Revision<T>[] = [],
  belongs: (record: T) => boolean = () => true,
): readonly T[] {
  if (revisions.length === 0) {
    return records;
  }
  const result = records.slice();
  for (const {before, after} of revisions) {
    const index = before ? result.findIndex(({id}) => id === before.id) : -1;
    const kept = after && belongs(after) ? [after] : [];
    result.splice(index < 0 ? result.length : index, 1, ...kept);
  }
  return result;
}

function inOrder(items: readonly Item[], ids: string[]): Item[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  return ids.flatMap(id => itemsById.get(id) ?? []);
}

function afterCommit(
  state: StoreState,
  {change, messages, dialogue, settings, undoable}: Commit,
  {order}: WriteResult,
  clock: Clock,
): StoreState {
  const offer = change && undoable ? {change, committedAt: clock()} : null;
  const items = revised(
    state.items,
    change?.items,
    it => it.status === 'active',
  );
  return {
    items: order ? inOrder(items, order) : items,
    places: revised(state.places, change?.places),
    messages: messages
      ? [...messages].reverse().concat(state.messages)
      : state.messages,
    dialogue: dialogue ?? state.dialogue,
    settings: settings ?? state.settings,
    undo: change ? offer : state.undo,
  };
}

export async function openStore(
  repository: Repository,
  clock: Clock,
): Promise<Store> {
  const saved = await closeOnFailure(repository, () => repository.load());
  const state = createCell<StoreState>({...saved, undo: null});
  const queue = new Mutex();

  return {
    get: state.get,
    subscribe: state.subscribe,
    archive: repository,
    commit: plan =>
      queue.runExclusive(async () => {
        const commit = plan(state.get());
        const result = await repository.write(commit);
        state.set(afterCommit(state.get(), commit, result, clock));
        return commit;
      }),
    withdrawUndo() {
      // Queued, so that it also ends the offer of a write still under way.
      queue.runExclusive(() => {
        if (state.get().undo) {
          state.set({...state.get(), undo: null});
        }
      });
    },
    loadOlderMessages: () =>
      queue.runExclusive(async () => {
        const {messages} = state.get();
        const oldest = messages[messages.length - 1];
        const page = oldest ? await repository.messagesBefore(oldest.id) : [];
        if (page.length > 0) {
          state.set({...state.get(), messages: messages.concat(page)});
        }
        return page.length === MESSAGE_PAGE_SIZE;
      }),
    erase: () =>
      queue.runExclusive(async () => {
        state.set({...(await repository.erase()), undo: null});
        await repository.scrub();
      }),
    close: () => queue.runExclusive(() => repository.close()),
  };
}

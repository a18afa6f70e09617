import moment from 'moment';
import {HISTORY_DAYS} from '../../constants/limits';
import type {
  Hundredths,
  Item,
  ItemFields,
  Place,
  StockChange,
  TakeKind,
  UsageEvent,
} from '../../types/stock';
import type {Clock, Instant} from '../../types/time';
import type {Store} from '../storage/store';
import {StockPlan} from './stockPlan';
import {planUndo} from './undo';

/** Each write rejects with a `Refusal` when a rule forbids it. */
export interface StockService {
  add(fields: ItemFields): Promise<StockChange>;
  edit(itemId: string, patch: Partial<ItemFields>): Promise<StockChange>;
  take(
    itemId: string,
    kind: TakeKind,
    amount: Hundredths,
  ): Promise<StockChange>;
  delete(itemId: string): Promise<StockChange>;
  undo(changeId: string): Promise<void>;
  addPlace(name: string): Promise<Place>;
  renamePlace(placeId: string, name: string): Promise<void>;
  deletePlace(placeId: string): Promise<void>;
  /** Active or in the history; null once purged or undone. */
  item(itemId: string): Promise<Item | null>;
  usageOf(itemId: string): Promise<UsageEvent[]>;
  recentlyDepleted(): Promise<Item[]>;
  purgeHistory(): Promise<void>;
}

export function createStockService(store: Store, clock: Clock): StockService {
  const apply = <T>(
    steps: (plan: StockPlan) => T,
    undoable: boolean,
  ): Promise<{result: T; change: StockChange}> =>
    store.commit(state => {
      const plan = new StockPlan(state, clock());
      return {result: steps(plan), change: plan.change(), undoable};
    });
  const changeItems = async (
    steps: (plan: StockPlan) => unknown,
  ): Promise<StockChange> => (await apply(steps, true)).change;
  const changePlaces = async <T>(steps: (plan: StockPlan) => T): Promise<T> =>
    (await apply(steps, false)).result;
  const historyStart = (): Instant =>
    moment(clock()).subtract(HISTORY_DAYS, 'days').valueOf();

  return {
    add: fields => changeItems(plan => plan.add(fields)),
    edit: (itemId, patch) => changeItems(plan => plan.edit(itemId, patch)),
    take: (itemId, kind, amount) =>
      changeItems(plan => plan.take(itemId, kind, amount)),
    delete: itemId => changeItems(plan => plan.delete(itemId)),
    async undo(changeId) {
      await store.commit(state => ({
        change: planUndo(state, changeId, clock()),
      }));
    },
    addPlace: name => changePlaces(plan => plan.addPlace(name)),
    renamePlace: (placeId, name) =>
      changePlaces(plan => plan.renamePlace(placeId, name)),
    deletePlace: placeId => changePlaces(plan => plan.deletePlace(placeId)),
    item: itemId => store.archive.item(itemId),
    usageOf: itemId => store.archive.usageOf(itemId),
    recentlyDepleted: () => store.archive.depletedSince(historyStart()),
    async purgeHistory() {
      await store.commit(() => ({purgeBefore: historyStart()}));
    },
  };
}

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
import type {Dialogue, LastCard} from '../../types/dialogue';
import type {Clock, Instant} from '../../types/time';
import type {Store} from '../storage/store';
import {itemIdsOf, StockPlan} from './stockPlan';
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

/** Chat can no longer correct a card whose lots a screen has changed. */
function dialogueAfter(
  {question, lastCard}: Dialogue,
  change: StockChange,
): Dialogue | undefined {
  const ids = itemIdsOf(change);
  const touches = (card: LastCard | null | undefined): boolean =>
    (card?.changes ?? []).flatMap(itemIdsOf).some(id => ids.includes(id));
  const losesQuestion = touches(question?.draft.corrects?.card);
  return losesQuestion || touches(lastCard)
    ? {
        question: losesQuestion ? null : question,
        lastCard: touches(lastCard) ? null : lastCard,
      }
    : undefined;
}

export function createStockService(store: Store, clock: Clock): StockService {
  const apply = <T>(
    steps: (plan: StockPlan) => T,
    undoable: boolean,
  ): Promise<{result: T; change: StockChange}> =>
    store.commit(state => {
      const plan = new StockPlan(state, clock());
      const result = steps(plan);
      const change = plan.change();
      return {
        result,
        change,
        undoable,
        dialogue: dialogueAfter(state.dialogue, change),
      };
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
      const tappedAt = clock();
      await store.commit(state => {
        const change = planUndo(state, changeId, tappedAt);
        return {change, dialogue: dialogueAfter(state.dialogue, change)};
      });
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

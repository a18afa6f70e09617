import type {LastCard} from '../../types/dialogue';
import type {Item, Revision} from '../../types/stock';
import {isOpenPlace} from '../../utils/places';
import type {StockPlan} from '../stock/stockPlan';
import type {Turn} from './turn';

/** Each record as its last revision left it, by id. */
function latest<T extends {id: string}>(
  revisions: Revision<T>[],
): Map<string, T | null> {
  return new Map(
    revisions.map(({before, after}) => [(after ?? before)?.id ?? '', after]),
  );
}

function isAsLeft(item: Item | undefined, left: Item | null): boolean {
  return left?.status === 'active'
    ? item?.updatedAt === left.updatedAt && item.quantity === left.quantity
    : !item;
}

/** Whether the card's lots are still as it left them, so that it can be taken back. */
export function isIntact(
  {state, today}: Turn,
  {changes, day}: LastCard,
): boolean {
  const revisions = changes.flatMap(({items}) => items);
  const isOpen = (placeId: string): boolean =>
    isOpenPlace(state.places, placeId);
  return (
    day === today &&
    revisions.every(({before}) => !before || isOpen(before.placeId)) &&
    [...latest(revisions)].every(([id, left]) =>
      isAsLeft(
        state.items.find(it => it.id === id),
        left,
      ),
    )
  );
}

/** After `아니 3개`, the history says that three were added. */
export function amendAddEvents(plan: StockPlan, card: LastCard): void {
  const revised = plan.change().items;
  latest(card.changes.flatMap(({events}) => events)).forEach(event => {
    const {before, after} =
      revised.find(it => it.after?.id === event?.itemId) ?? {};
    if (
      event?.kind === 'add' &&
      after &&
      (after.quantity !== before?.quantity || after.unit !== before.unit)
    ) {
      plan.amendEvent(event, after);
    }
  });
}

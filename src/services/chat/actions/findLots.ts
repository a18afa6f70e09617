import type {DraftCommand} from '../../../types/dialogue';
import type {Item} from '../../../types/stock';
import {normalizeName} from '../../../utils/names';
import {itemsNear} from '../../stock/nearNames';
import type {StockPlan} from '../../stock/stockPlan';
import {byDate} from '../../stock/urgency';
import {declined, doubt, type Stop} from './outcome';

export type Lots = [Item, ...Item[]];

function nonEmpty(lots: Item[]): Lots | null {
  const [first, ...rest] = lots.sort(byDate);
  return first ? [first, ...rest] : null;
}

/**
 * The lots a command is about, earliest date first and all in one place.
 * Only an exact name finds them; a near one leads to a question.
 */
export function findLots(plan: StockPlan, command: DraftCommand): Lots | Stop {
  const {name, from, place, date, lotIds, action} = command;
  if (lotIds) {
    return (
      nonEmpty(plan.activeItems(({id}) => lotIds.includes(id))) ??
      declined('notInStock')
    );
  }
  const wanted = normalizeName(name ?? '');
  const named = plan.activeItems(item => item.normalizedName === wanted);
  const isThere = (item: Item): boolean => !from || item.placeId === from.id;
  if (named.length === 0) {
    const near = itemsNear(wanted, plan.activeItems(isThere));
    return near.length > 0 ? doubt('nearName', near) : declined('notInStock');
  }
  // `3월 20일까지인 우유` picks a lot by its date.
  const dated =
    action === 'edit'
      ? []
      : named.filter(item => date && item.date === date.day);
  const movable = (dated.length > 0 ? dated : named).filter(
    item => action !== 'move' || item.placeId !== place?.id,
  );
  if (movable.length === 0) {
    return declined('noChange', named);
  }
  const lots = nonEmpty(movable.filter(isThere));
  return lots?.every(({placeId}) => placeId === lots[0].placeId)
    ? lots
    : doubt('whichPlace', movable);
}

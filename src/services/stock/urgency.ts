import type {Item} from '../../types/stock';
import type {Day} from '../../types/time';
import {addDays} from '../../utils/days';

export type DatedItem = Item & {date: Day};

/** Earliest date first, undated last, then oldest first. */
export function byDate(a: Item, b: Item): number {
  if (a.date === b.date) {
    return a.createdAt - b.createdAt;
  }
  return b.date === null || (a.date !== null && a.date < b.date) ? -1 : 1;
}

/** Items that are overdue or due within `days`, most urgent first. */
export function dueWithin(
  items: readonly Item[],
  today: Day,
  days: number,
): DatedItem[] {
  const last = addDays(today, days);
  return items
    .filter(
      (item): item is DatedItem => item.date !== null && item.date <= last,
    )
    .sort(byDate);
}

import {URGENT_DAYS} from '../../constants/limits';
import type {Item} from '../../types/stock';
import type {Day} from '../../types/time';
import {addDays} from '../../utils/days';
import {dueWithin} from './urgency';

/** Each group ends this many days from today, and begins where the last ended. */
const GROUP_ENDS = [
  ['overdue', -1],
  ['today', 0],
  ['within3', 3],
  ['within7', URGENT_DAYS],
] as const;

export interface ExpiryGroup {
  key: (typeof GROUP_ENDS)[number][0];
  data: Item[];
}

/** Most urgent first, leaving out empty groups. */
export function expiryGroups(
  items: readonly Item[],
  today: Day,
): ExpiryGroup[] {
  const urgent = dueWithin(items, today, URGENT_DAYS);
  let previousEnd: Day = '';
  return GROUP_ENDS.flatMap(([key, days]) => {
    const end = addDays(today, days);
    const data = urgent.filter(({date}) => date > previousEnd && date <= end);
    previousEnd = end;
    return data.length > 0 ? [{key, data}] : [];
  });
}

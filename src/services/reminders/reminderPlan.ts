import moment from 'moment';
import {REMINDER_WINDOW_DAYS} from '../../constants/limits';
import type {Item} from '../../types/stock';
import type {Day, Instant} from '../../types/time';
import {addDays, dayOf} from '../../utils/days';
import {reminderTime, type ReminderTiming} from '../../utils/reminders';
import {type DatedItem, dueWithin} from '../stock/urgency';

export interface PlannedReminder {
  item: DatedItem;
  fireAt: Instant;
}

/** The earliest `limit` reminders that fall in the next 60 days. */
export function planReminders(
  items: readonly Item[],
  timing: ReminderTiming,
  now: Instant,
  limit: number,
): PlannedReminder[] {
  const today = dayOf(now);
  const windowEnd = moment(now).add(REMINDER_WINDOW_DAYS, 'days').valueOf();
  // Only the window's first and last day depend on the hour. With those two
  // settled, a thousand items are sifted by comparing strings.
  const edge = (offset: number): Day =>
    addDays(today, timing.leadDays + offset);
  const first = edge(reminderTime(edge(0), timing) > now ? 0 : 1);
  const lastFits =
    reminderTime(edge(REMINDER_WINDOW_DAYS), timing) <= windowEnd;
  const span = timing.leadDays + REMINDER_WINDOW_DAYS - (lastFits ? 0 : 1);
  return dueWithin(items, today, span)
    .filter(item => item.date >= first)
    .slice(0, limit)
    .map(item => ({item, fireAt: reminderTime(item.date, timing)}));
}

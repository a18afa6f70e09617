import type {ScheduledReminder, Settings} from '../types/settings';
import type {Item} from '../types/stock';
import type {Day, Instant} from '../types/time';
import {addDays, instantAt} from './days';

export type ReminderTiming = Pick<Settings, 'leadDays' | 'reminderHour'>;

export function reminderTime(date: Day, timing: ReminderTiming): Instant {
  return instantAt(addDays(date, -timing.leadDays), timing.reminderHour);
}

/**
 * Whether a dated item gets no reminder because the time for it has passed.
 * One that is in `recorded` went out on time, so it was not missed. A date
 * that has only just been set needs no `recorded`.
 */
export function missesReminder(
  {id, date}: Pick<Item, 'id' | 'date'>,
  timing: ReminderTiming,
  now: Instant,
  recorded: readonly ScheduledReminder[] = [],
): boolean {
  if (date === null) {
    return false;
  }
  const time = reminderTime(date, timing);
  return (
    time <= now &&
    !recorded.some(({itemId, fireAt}) => itemId === id && fireAt === time)
  );
}

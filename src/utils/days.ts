import moment from 'moment';
import type {Day, Instant} from '../types/time';

const DAY_FORMAT = 'YYYY-MM-DD';

/** In UTC every day has 24 hours, so clock changes cannot bend day counts. */
export function dayMoment(day: Day): moment.Moment {
  return moment.utc(Date.parse(day));
}

export function toDay(value: moment.Moment): Day {
  // By hand, because the parser does this often and `format` is slow on Hermes.
  const pad = (part: number, length: number): string =>
    String(part).padStart(length, '0');
  return `${pad(value.year(), 4)}-${pad(value.month() + 1, 2)}-${pad(value.date(), 2)}`;
}

/** The local calendar day of an instant. */
export function dayOf(instant: Instant): Day {
  return toDay(moment(instant));
}

/** Null when the calendar has no such day. */
export function makeDay(year: number, month: number, date: number): Day | null {
  const value = moment.utc([year, month - 1, date]);
  return value.isValid() && year >= 1000 && year <= 9999 ? toDay(value) : null;
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && toDay(dayMoment(text)) === text;
}

export function addDays(day: Day, count: number): Day {
  return toDay(dayMoment(day).add(count, 'days'));
}

/** Clamps to the end of a shorter month. */
export function addMonths(day: Day, count: number): Day {
  return toDay(dayMoment(day).add(count, 'months'));
}

/** Negative when `day` has passed. */
export function daysUntil(day: Day, today: Day): number {
  return dayMoment(day).diff(dayMoment(today), 'days');
}

/** That hour of that day, on the local clock. */
export function instantAt(day: Day, hour: number): Instant {
  return moment(day, DAY_FORMAT).hour(hour).valueOf();
}

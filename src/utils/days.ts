import moment from 'moment';
import type {Day, Instant} from '../types/time';

const DAY_FORMAT = 'YYYY-MM-DD';
/** A month and day that passed this lately mean that day, not next year's. */
const RECENT_DAYS = 30;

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

export function lastDayOf(year: number, month: number): Day | null {
  const first = makeDay(year, month, 1);
  return first && makeDay(year, month, dayMoment(first).daysInMonth());
}

/** The day that a month and day mean with no year. Null if there is none by next year. */
export function comingDay(month: number, date: number, today: Day): Day | null {
  const earliest = addDays(today, -RECENT_DAYS);
  for (
    let year = dayMoment(earliest).year();
    year <= dayMoment(today).year() + 1;
    year++
  ) {
    const day = makeDay(year, month, date);
    if (day !== null && day >= earliest) {
      return day;
    }
  }
  return null;
}

/** Negative when `day` has passed. */
export function daysUntil(day: Day, today: Day): number {
  return dayMoment(day).diff(dayMoment(today), 'days');
}

/** That hour of that day, on the local clock. */
export function instantAt(day: Day, hour: number): Instant {
  return moment(day, DAY_FORMAT).hour(hour).valueOf();
}

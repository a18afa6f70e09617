import moment from 'moment';
import type {Day} from '../types/time';
import {comingDay, lastDayOf, makeDay} from './days';

const LABELS = /\(.\)|까지|\b(sun|mon|tue|wed|thu|fri|sat)[a-z]*/g;
const DAY_OF_MONTH = /\b0?(\d\d?)(st|nd|rd|th)?\b/;
const ONLY_NUMBERS = /^\d[\d\s.,/년월일-]*$/;
const PACKED = /^(\d{4}|\d\d)?(\d\d)(\d\d)$/;
const NAMED_MONTH_FORMATS = ['MMM D YYYY', 'D MMM YYYY', 'YYYY MMM D'].flatMap(
  format => [format, format.replace('MMM', 'MMMM')],
);

/** With the year last, only when month and day cannot be taken for each other. */
function yearLast(a: number, b: number, year: number): Day | null {
  const [monthFirst, dayFirst] = [makeDay(year, a, b), makeDay(year, b, a)];
  return monthFirst && dayFirst && a !== b ? null : (monthFirst ?? dayFirst);
}

function fromNumbers(parts: readonly string[], today: Day): Day | null {
  const [a = NaN, b = NaN, c = NaN] = parts.map(Number);
  const shape = parts.map(({length}) => (length > 2 ? length : 2)).join('');
  switch (shape) {
    case '422':
      return makeDay(a, b, c);
    case '222':
      return parts[0]?.length === 2 ? makeDay(2000 + a, b, c) : null;
    case '224':
      return yearLast(a, b, c);
    case '42':
      return lastDayOf(a, b);
    case '24':
      return lastDayOf(b, a);
    case '22':
      return comingDay(a, b, today);
    default:
      return null;
  }
}

function fromNamedMonth(text: string): Day | null {
  const words = text
    .replace(DAY_OF_MONTH, '$1')
    .split(/[\s.,/-]+/)
    .filter(Boolean);
  const value = moment.utc(words.join(' '), NAMED_MONTH_FORMATS, true);
  return makeDay(value.year(), value.month() + 1, value.date());
}

/**
 * Reads a date as packages print it or people type it: `2027.03.15`, `270315`,
 * `27년 3월 15일`, `3/15`, `15 Mar 2027`. A month alone is its last day.
 */
export function readDay(typed: string, today: Day): Day | null {
  const text = typed.normalize('NFKC').toLowerCase().replace(LABELS, '').trim();
  if (!ONLY_NUMBERS.test(text)) {
    return fromNamedMonth(text);
  }
  const parts = PACKED.exec(text)?.slice(1) ?? text.split(/\D+/);
  return fromNumbers(parts.filter(Boolean), today);
}

import type {Day} from '../../../types/time';
import {addDays, dayMoment} from '../../../utils/days';
import type {Source} from '../tokens';
import {type Match, matchAt} from '../wordList';
import {
  DIRECTIONS,
  NAMED_DAYS,
  WEEKDAY_LEADS,
  WEEKDAY_LETTERS,
  WEEKDAYS,
  WEEKS,
} from '../words/calendar';
import {readCalendarDay} from './calendarDay';
import {type DayReading, dayReading} from './dayReading';
import {readLength, shifted} from './length';

const SUNDAY = 6;
const WEEKEND = / ?말/y;
const WEEKDAY_LETTER =
  / ?(?:\(([월화수목금토일])\)|([월화수목금토일])(?= ?까지))/y;

/** Weeks start on Monday. */
const weekdayOf = (day: Day): number => dayMoment(day).isoWeekday() - 1;

function inWeekOf(day: Day, weeks: number, weekday: number): Day {
  return addDays(day, weeks * 7 + weekday - weekdayOf(day));
}

function readWeekday(text: string, start: number): Match<number> | undefined {
  const letter = matchAt(WEEKDAY_LETTER, text, start);
  const name = letter?.groups[1] ?? letter?.groups[2] ?? '';
  return (
    WEEKDAYS.at(text, start) ??
    (letter && {end: letter.end, value: WEEKDAY_LETTERS.indexOf(name)})
  );
}

function readDayOfWeek(
  {text, today}: Source,
  start: number,
): DayReading | undefined {
  const week = WEEKS.at(text, start);
  if (week) {
    const weekday = readWeekday(text, week.end);
    const end =
      weekday?.end ?? matchAt(WEEKEND, text, week.end)?.end ?? week.end;
    return dayReading(
      end,
      inWeekOf(today, week.value, weekday?.value ?? SUNDAY),
    );
  }
  const lead = WEEKDAY_LEADS.at(text, start);
  const weekday = WEEKDAYS.at(text, lead?.end ?? start);
  if (!weekday) {
    return undefined;
  }
  const passed = weekday.value < weekdayOf(today) ? 1 : 0;
  const weeks = {coming: passed, next: 1, afterNext: 2, last: passed - 1};
  const day = inWeekOf(today, weeks[lead?.value ?? 'coming'], weekday.value);
  return dayReading(weekday.end, day, lead ? 'day' : 'weekday');
}

/** 3일 후, 2주 후 월요일, 7일 전; after 부터 the 후 may be left out. */
function readDistance(
  text: string,
  start: number,
  origin: Day | null,
  implied: boolean,
): DayReading | undefined {
  const length = readLength(text, start);
  const direction = length && DIRECTIONS.at(text, length.end);
  if (!length || !(implied || (direction && direction.value !== 'since'))) {
    return undefined;
  }
  const isPast = direction?.value === 'before';
  const end = direction?.end ?? length.end;
  const day = shifted(origin, length.value, isPast ? -1 : 1);
  const weekday = WEEKDAYS.at(text, end);
  return dayReading(
    weekday?.end ?? end,
    day && weekday ? inWeekOf(day, 0, weekday.value) : day,
    isPast ? 'day' : 'deadline',
  );
}

function readAnchor(source: Source, start: number): DayReading | undefined {
  const named = NAMED_DAYS.at(source.text, start);
  const anchor = named
    ? dayReading(named.end, addDays(source.today, named.value))
    : (readCalendarDay(source, start) ?? readDayOfWeek(source, start));
  // 3월 13일 금요일: a weekday that disagrees leaves the date in doubt.
  const weekday = anchor && readWeekday(source.text, anchor.end);
  if (!anchor?.day || !weekday) {
    return anchor;
  }
  const agrees = weekdayOf(anchor.day) === weekday.value;
  return {...anchor, end: weekday.end, day: agrees ? anchor.day : null};
}

/** Any words that name one day, worked out from today. */
export function readDay(source: Source, start: number): DayReading | undefined {
  const {text, today} = source;
  const anchor = readAnchor(source, start);
  if (!anchor) {
    return readDistance(text, start, today, false);
  }
  const since = DIRECTIONS.at(text, anchor.end);
  const isSince = since?.value === 'since';
  return (
    readDistance(text, isSince ? since.end : anchor.end, anchor.day, isSince) ??
    anchor
  );
}

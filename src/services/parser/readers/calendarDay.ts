import type {Day} from '../../../types/time';
import {
  addMonths,
  comingDay,
  dayMoment,
  lastDayOf,
  makeDay,
} from '../../../utils/days';
import type {Source} from '../tokens';
import {type Match, matchAt, numberIn} from '../wordList';
import {
  IRREGULAR_MONTHS,
  MONTHS,
  PERIOD_ENDS,
  PERIOD_PARTS,
  YEARS,
} from '../words/calendar';
import {type DayReading, dayReading, retold} from './dayReading';
import {readPlainNumbers} from './number';

const CENTURY = 2000;

const FULL_DATE =
  / ?(\d{4}|\d{2}) ?([-./]) ?(\d{1,2}) ?\2 ?(\d{1,2})(?!\d)(?:일|\.(?=까지))?/y;
const YEAR_MONTH = / ?(20\d\d)[-./](\d{1,2})(?!\d)/y;
const MONTH_DAY = / ?(\d{1,2})(?:[/.-]| \/ |\. )(\d{1,2})(?!\d)일?/y;
const PACKED_DATE = / ?(\d{4}|\d{2})?(\d\d)(\d\d)(?!\d)/y;
const BARE_DAY = / ?(\d{1,2})(?= ?까지|$)/y;

type DayOfMonth = number | 'last' | 'vague';

const fullYear = (year: number): number => (year < 100 ? CENTURY + year : year);

function dayIn(year: number, month: number, date: DayOfMonth): Day | null {
  if (date === 'vague') {
    return null;
  }
  return date === 'last' ? lastDayOf(year, month) : makeDay(year, month, date);
}

function nextDayIn(today: Day, month: number, date: DayOfMonth): Day | null {
  if (typeof date === 'number') {
    return comingDay(month, date, today);
  }
  const now = dayMoment(today);
  return dayIn(now.year() + (month > now.month() ? 0 : 1), month, date);
}

function dayInMonthFrom(
  today: Day,
  months: number,
  date: DayOfMonth,
): Day | null {
  const month = dayMoment(addMonths(today, months));
  return dayIn(month.year(), month.month() + 1, date);
}

/** A number in digits or Sino-Korean with this letter after it: 3월, 십오일. */
function readNumbered(
  text: string,
  start: number,
  letter: string,
): Match<number> | undefined {
  return readPlainNumbers(text, start)
    .filter(
      ({form, value}) =>
        (form === 'digits' || form === 'sino') && Number.isInteger(value),
    )
    .map(({end, value}) => ({
      end: end + (text.charAt(end) === ' ' ? 2 : 1),
      value,
    }))
    .filter(({end}) => text.charAt(end - 1) === letter)
    .pop();
}

function readDayOfMonth(text: string, start: number): Match<DayOfMonth> {
  const part = PERIOD_PARTS.at(text, start);
  const bare = matchAt(BARE_DAY, text, start);
  return (
    readNumbered(text, start, '일') ??
    (bare && {end: bare.end, value: numberIn(bare, 1)}) ?? {
      end: part?.end ?? start,
      value: part?.value === 'vague' ? 'vague' : 'last',
    }
  );
}

function reading(
  end: number,
  day: Day | null,
  hasYear: boolean,
  hasMonthAndDay: boolean,
): DayReading {
  return {end, day, hasYear, hasMonthAndDay, shape: 'day'};
}

/** Numbers that are dates only where a date is expected: 3.15, 260315. */
export function readTerseDay(
  {text, today}: Source,
  start: number,
): DayReading | undefined {
  const pair = matchAt(MONTH_DAY, text, start);
  if (pair) {
    return reading(
      pair.end,
      nextDayIn(today, numberIn(pair, 1), numberIn(pair, 2)),
      false,
      true,
    );
  }
  const packed = matchAt(PACKED_DATE, text, start);
  if (!packed) {
    return undefined;
  }
  const [year, month, date] = [
    numberIn(packed, 1),
    numberIn(packed, 2),
    numberIn(packed, 3),
  ];
  const day = year
    ? dayIn(fullYear(year), month, date)
    : nextDayIn(today, month, date);
  return reading(packed.end, day, year > 0, true);
}

function readNumericDay(text: string, start: number): DayReading | undefined {
  const full = matchAt(FULL_DATE, text, start);
  if (full) {
    return reading(
      full.end,
      dayIn(fullYear(numberIn(full, 1)), numberIn(full, 3), numberIn(full, 4)),
      true,
      true,
    );
  }
  const month = matchAt(YEAR_MONTH, text, start);
  return (
    month &&
    reading(
      month.end,
      dayIn(numberIn(month, 1), numberIn(month, 2), 'last'),
      true,
      false,
    )
  );
}

function readYearMonthDay(
  {text, today}: Source,
  start: number,
): DayReading | undefined {
  const said = readNumbered(text, start, '년');
  const named = YEARS.at(text, start);
  const from = said?.end ?? named?.end ?? start;
  const year = said
    ? fullYear(said.value)
    : named && dayMoment(today).year() + named.value;
  const month =
    IRREGULAR_MONTHS.at(text, from) ?? readNumbered(text, from, '월');
  if (month) {
    const {end, value: date} = readDayOfMonth(text, month.end);
    const day = year
      ? dayIn(year, month.value, date)
      : nextDayIn(today, month.value, date);
    return reading(end, day, said !== undefined, typeof date === 'number');
  }
  if (year && (named || (said && said.value > CENTURY))) {
    const part = PERIOD_PARTS.at(text, from);
    const day = dayIn(year, 12, part?.value === 'vague' ? 'vague' : 'last');
    const end = part?.end ?? from;
    return retold(
      reading(end, day, !named, false),
      end,
      named ? 'day' : 'length',
    );
  }
  return undefined;
}

function readRelativeMonth(
  {text, today}: Source,
  start: number,
): DayReading | undefined {
  const month = MONTHS.at(text, start);
  if (month) {
    const {end, value: date} = readDayOfMonth(text, month.end);
    return reading(end, dayInMonthFrom(today, month.value, date), false, false);
  }
  const period = PERIOD_ENDS.at(text, start);
  const months = period?.value === 'year' ? 11 - dayMoment(today).month() : 0;
  return (
    period &&
    reading(period.end, dayInMonthFrom(today, months, 'last'), false, false)
  );
}

/** A day named by its place in the calendar: 3월 15일, 2026-03-15, 다음 달 말. */
export function readCalendarDay(
  source: Source,
  start: number,
): DayReading | undefined {
  return (
    readNumericDay(source.text, start) ??
    readYearMonthDay(source, start) ??
    readRelativeMonth(source, start)
  );
}

/** 15일: in this month, or in the next once it has passed. */
export function readLoneDay(
  {text, today}: Source,
  start: number,
): DayReading | undefined {
  const date = readNumbered(text, start, '일');
  if (!date) {
    return undefined;
  }
  const months = date.value < dayMoment(today).date() ? 1 : 0;
  const day = dayInMonthFrom(today, months, date.value);
  return dayReading(date.end, day, 'dayOfMonth');
}

import type {DateToken, Source} from '../tokens';
import {matchAt} from '../wordList';
import {
  DEADLINE_MARKERS,
  DEADLINE_PREFIXES,
  ROUGHLY,
  TIMES_OF_DAY,
} from '../words/calendar';
import {readLoneDay, readTerseDay} from './calendarDay';
import {DATE_INITIALS, mayStartDate} from './dateStart';
import {type DayReading, retold} from './dayReading';
import {readLength, shifted} from './length';
import {isDigitAt, pastSpace} from './number';
import type {Grip, Reader} from './reader';
import {readDay} from './relativeDay';
import {verbReader} from './verb';

const HOUR =
  / ?(?:\d{1,2}|[한두세네]|열[한두]?|다섯|여섯|일곱|여덟|아홉) ?시(?: ?반)?/y;
const UNTIL = / ?(?:전 ?)?[까꺼]/y;
/** 3/15 can be no fraction, where 1/2 can. */
const MONTH_SLASH_DAY = /\d+\/(?:[5679]|\d\d)|([4-9]|\d\d)\/\d/y;
const PASSED = /지[나난났]/y;

export function dateToken(
  {typed}: Source,
  start: number,
  reading: DayReading,
): DateToken {
  const {end, day, shape, hasYear, hasMonthAndDay} = reading;
  const date = {
    day,
    kind: null,
    estimated: !hasYear,
    text: typed.slice(start, end),
  };
  return {
    kind: 'date',
    start,
    end,
    stemEnd: end,
    particle: null,
    date,
    shape,
    hasMonthAndDay,
  };
}

function skipTimeOfDay(text: string, start: number): number {
  const afterPart = TIMES_OF_DAY.at(text, start)?.end ?? start;
  const afterHour = matchAt(HOUR, text, afterPart)?.end ?? afterPart;
  return ROUGHLY.at(text, afterHour)?.end ?? afterHour;
}

/** The day as it is, and as a deadline where 까지 or its like follows. */
function withMarker(text: string, reading: DayReading): DayReading[] {
  const end = skipTimeOfDay(text, reading.end);
  const plain =
    end > reading.end
      ? [reading, retold(reading, end, reading.shape)]
      : [reading];
  return plain.concat(
    DEADLINE_MARKERS.allAt(text, end).map(marker =>
      retold(reading, marker.end, 'deadline'),
    ),
  );
}

/** 3일 안에, 열흘 남았어, 이틀 지난. */
function readLengths(source: Source, start: number): DayReading[] {
  const {text, today} = source;
  const length = readLength(text, start);
  if (!length) {
    return [];
  }
  const verbStart = pastSpace(text, skipTimeOfDay(text, length.end));
  const hasPassed = matchAt(PASSED, text, verbStart) !== undefined;
  const day = shifted(today, length.value, hasPassed ? -1 : 1);
  const reading: DayReading = {
    end: length.end,
    day,
    shape: 'length',
    hasYear: false,
    hasMonthAndDay: false,
  };
  const found = withMarker(text, reading);
  verbReader.read({
    source,
    start: verbStart,
    isMidWord: false,
    offer(verb) {
      if (hasPassed || (verb.kind === 'verb' && verb.sense === 'remain')) {
        found.push(retold(reading, verb.end, hasPassed ? 'day' : 'deadline'));
      }
    },
  });
  return found;
}

function readDays(
  source: Source,
  start: number,
  isPrefixed: boolean,
): DayReading[] {
  const {text} = source;
  const day = readDay(source, start);
  if (day && day.shape !== 'length') {
    return withMarker(text, day);
  }
  const isUntil = ({end}: DayReading): boolean =>
    isPrefixed || matchAt(UNTIL, text, skipTimeOfDay(text, end)) !== undefined;
  const terse = readTerseDay(source, start);
  if (terse && (isUntil(terse) || matchAt(MONTH_SLASH_DAY, text, start))) {
    return withMarker(text, terse);
  }
  // 15일까지 is a day of the month, but 15일 안에 is a length.
  const lone = day ?? readLoneDay(source, start);
  if (lone && isUntil(lone)) {
    return withMarker(text, lone);
  }
  const lengths = readLengths(source, start);
  return lone
    ? [lone].concat(lengths.filter(({end}) => end > lone.end))
    : lengths;
}

function leftGrip(
  {text, cramped}: Source,
  start: number,
  {end, shape, hasMonthAndDay}: DayReading,
): Grip {
  if (/[a-z]/.test(text.charAt(start))) {
    return 0;
  }
  return shape === 'deadline' ||
    hasMonthAndDay ||
    (cramped && shape === 'day' && end - start > 1)
    ? 2
    : 1;
}

export const dateReader: Reader = {
  initials: DATE_INITIALS + DEADLINE_PREFIXES.initials(),
  read({source, start, offer}) {
    const {text, cramped} = source;
    const prefix = DEADLINE_PREFIXES.at(text, start);
    const from = pastSpace(text, prefix?.end ?? start);
    if (
      (isDigitAt(text, start - 1) && isDigitAt(text, start)) ||
      !mayStartDate(text, from)
    ) {
      return;
    }
    readDays(source, from, prefix !== undefined).forEach(found => {
      const reading = prefix ? retold(found, found.end, 'deadline') : found;
      const left = leftGrip(source, start, reading);
      const isClosed =
        text.endsWith('까지', reading.end) || (cramped && left === 2);
      offer(
        dateToken(source, start, reading),
        left,
        isClosed ? 2 : 1,
        left > 0 ? 2 : 1,
      );
    });
  },
};

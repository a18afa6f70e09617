import {
  type Candidate,
  type DateToken,
  type Grip,
  particleOf,
  phrase,
  type Source,
} from '../tokens';
import {
  DEADLINE_MARKERS,
  DEADLINE_PREFIXES,
  ROUGHLY,
  TIMES_OF_DAY,
} from '../words/calendar';
import {type DayReading, readLoneDay, readTerseDay} from './calendarDay';
import {readLength, shifted} from './length';
import {matchAt} from './number';
import {withParticles} from './particle';
import {readDay} from './relativeDay';
import {readVerbs} from './verb';

const HOUR =
  / ?(?:\d{1,2}|[한두세네]|열[한두]?|다섯|여섯|일곱|여덟|아홉) ?시(?: ?반)?/y;
const UNTIL = / ?(?:전 ?)?[까꺼]/y;
const SLASHED = /\d+\/(?:[5679]|\d\d)|([4-9]|\d\d)\/\d/y;
const PASSED = / ?지[나난났]/y;

export function dateToken(
  source: Source,
  start: number,
  reading: DayReading,
): DateToken {
  const {end, day, shape, hasYear, hasMonthAndDay} = reading;
  const text = source.typed.slice(start, end);
  return {
    kind: 'date',
    ...phrase(start, end),
    date: {day, kind: null, estimated: !hasYear, text},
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
  const marked = DEADLINE_MARKERS.allAt(text, end).map(
    (marker): DayReading => ({...reading, end: marker.end, shape: 'deadline'}),
  );
  return [
    reading,
    ...(end > reading.end ? [{...reading, end}] : []),
    ...marked,
  ];
}

/** 3일 안에, 열흘 남았어, 이틀 지난. */
function readLengths(source: Source, start: number): DayReading[] {
  const {text, today} = source;
  const length = readLength(text, start);
  if (!length) {
    return [];
  }
  const reading: DayReading = {
    end: length.end,
    day: shifted(today, length.value, 1),
    shape: 'length',
    hasYear: false,
    hasMonthAndDay: false,
  };
  const end = skipTimeOfDay(text, length.end);
  const hasPassed = matchAt(PASSED, text, end) !== undefined;
  const withVerb = readVerbs(source, text.charAt(end) === ' ' ? end + 1 : end)
    .filter(
      ({token}) =>
        hasPassed || (token.kind === 'verb' && token.sense === 'remain'),
    )
    .map(({token}): DayReading =>
      hasPassed
        ? {
            ...reading,
            end: token.end,
            shape: 'day',
            day: shifted(today, length.value, -1),
          }
        : {...reading, end: token.end, shape: 'deadline'},
    );
  return [...withMarker(text, reading), ...withVerb];
}

function readDays(
  source: Source,
  start: number,
  prefixed: boolean,
): DayReading[] {
  const {text} = source;
  const day = readDay(source, start);
  if (day && day.shape !== 'length') {
    return withMarker(text, day);
  }
  const terse = readTerseDay(source, start);
  const isUntil = (reading: DayReading): boolean =>
    prefixed ||
    matchAt(UNTIL, text, skipTimeOfDay(text, reading.end)) !== undefined;
  if (terse && (isUntil(terse) || matchAt(SLASHED, text, start))) {
    return withMarker(text, terse);
  }
  // 15일까지 is a day of the month, but 15일 안에 is a length.
  const lone = day ?? readLoneDay(source, start);
  if (lone && isUntil(lone)) {
    return withMarker(text, lone);
  }
  const lengths = readLengths(source, start);
  return lone ? [lone, ...lengths.filter(({end}) => end > lone.end)] : lengths;
}

export function readDates(source: Source, start: number): Candidate[] {
  const {text, cramped} = source;
  if (/\d/.test(text.charAt(start - 1)) && /\d/.test(text.charAt(start))) {
    return [];
  }
  const prefix = DEADLINE_PREFIXES.at(text, start);
  return readDays(source, prefix?.end ?? start, prefix !== undefined).flatMap(
    found => {
      const reading: DayReading = prefix
        ? {...found, shape: 'deadline'}
        : found;
      const {shape, end} = reading;
      const isFirm = shape === 'deadline' || reading.hasMonthAndDay;
      const isLoose = cramped && shape === 'day' && end - start > 1;
      const left: Grip = /[a-z]/.test(text.charAt(start))
        ? 0
        : isFirm || isLoose
          ? 2
          : 1;
      const right: Grip =
        text.endsWith('까지', end) || (cramped && left === 2) ? 2 : 1;
      return withParticles(source, {
        token: dateToken(source, start, reading),
        left,
        right,
      }).filter(({token}) => particleOf(token) !== 'until');
    },
  );
}

import type {Day} from '../../../types/time';
import {addDays, addMonths} from '../../../utils/days';
import {type Match, matchAt} from '../wordList';
import {LENGTH_UNITS, NAMED_LENGTHS} from '../words/calendar';
import {readNumbers} from './number';

export interface Length {
  months: number;
  days: number;
  /** 이삼일, 1.5개월: no day can be worked out. */
  vague: boolean;
}

const UNITS = {
  day: {months: 0, days: 1, half: {months: 0, days: 0}},
  week: {months: 0, days: 7, half: {months: 0, days: 3}},
  month: {months: 1, days: 0, half: {months: 0, days: 15}},
  year: {months: 12, days: 0, half: {months: 6, days: 0}},
};
const HALF = / ?반/y;
const HALF_YEAR = / ?반 ?년/y;
const AND = /(?: ?하고)?/y;
const LONGEST_MONTHS = 1200;
const LONGEST_DAYS = 36500;

function readOnePart(text: string, start: number): Match<Length> | undefined {
  const named = NAMED_LENGTHS.at(text, start);
  const halfYear = matchAt(HALF_YEAR, text, start);
  if (named || halfYear) {
    const value = {
      months: halfYear ? 6 : 0,
      days: named?.value ?? 0,
      vague: false,
    };
    return {end: named?.end ?? halfYear?.end ?? start, value};
  }
  let longest: Match<Length> | undefined;
  for (const {end, value, form} of readNumbers(text, start)) {
    const unit = LENGTH_UNITS.at(text, end);
    if (unit && unit.end > (longest?.end ?? 0)) {
      const {months, days, half} = UNITS[unit.value];
      const andHalf = matchAt(HALF, text, unit.end);
      longest = {
        end: andHalf?.end ?? unit.end,
        value: {
          months: months * value + (andHalf ? half.months : 0),
          days: days * value + (andHalf ? half.days : 0),
          vague: form === 'vague' || !Number.isInteger(value),
        },
      };
    }
  }
  return longest;
}

/** 사흘, 2주, 한 달 반, 1년 6개월. */
export function readLength(
  text: string,
  start: number,
): Match<Length> | undefined {
  const first = readOnePart(text, start);
  const joint = first && matchAt(AND, text, first.end);
  const second = joint && readOnePart(text, joint.end);
  if (!first || !second) {
    return first;
  }
  const [a, b] = [first.value, second.value];
  const descends =
    a.months > b.months ||
    (a.months === 0 && b.months === 0 && a.days > b.days);
  return {
    end: second.end,
    value: {
      months: a.months + b.months,
      days: a.days + b.days,
      vague: a.vague || b.vague || !descends,
    },
  };
}

export function shifted(
  day: Day | null,
  {months, days, vague}: Length,
  sign: 1 | -1,
): Day | null {
  return day === null || vague || months > LONGEST_MONTHS || days > LONGEST_DAYS
    ? null
    : addDays(months ? addMonths(day, sign * months) : day, sign * days);
}

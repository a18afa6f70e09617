import type {Match} from '../wordList';
import {
  FRACTION_SIGNS,
  NATIVE_BOUND,
  NATIVE_FREE,
  NATIVE_TENS,
  SINO_DIGITS,
  SINO_POWERS,
  VAGUE_NUMERALS,
} from '../words/numerals';

export interface Numeral extends Match<number> {
  /** `bound` (두) and `sino` (이) are numbers only before a counter. */
  form: 'digits' | 'free' | 'bound' | 'sino' | 'vague';
}

const DECIMAL = / ?(\d{1,3}(?:,\d{3})+(?!\d)|\d+)(\.\d+)?/y;
const RANGE = / ?[~-] ?\d+(?:\.\d+)?|,\d(?![\d.])|여/y;
const FRACTION = / ?(?:(\d+)(?: ?[과와] ?| ))?(\d{1,2})\/(\d{1,2})(?![\d/])/y;
const WHOLE_BEFORE_SIGN = / ?(\d+) ?[과와]?/y;
const PARTS_OF = / ?분의/y;
const POINT = / ?[점쩜]/y;

export function matchAt(
  pattern: RegExp,
  text: string,
  start: number,
): (Match<RegExpExecArray> & {group: (index: number) => number}) | undefined {
  pattern.lastIndex = start;
  const value = pattern.exec(text);
  return value
    ? {end: start + value[0].length, value, group: i => Number(value[i] ?? 0)}
    : undefined;
}

/** 오백, 천이백, 2천: every reading from the shortest to the longest. */
function readSino(text: string, start: number, lead?: number): Numeral[] {
  const found: Numeral[] = [];
  let total = 0;
  let digit = lead;
  let lastPower = Infinity;
  for (let end = start + 1; end <= text.length; end++) {
    const letter = text.charAt(end - 1);
    const power = SINO_POWERS[letter];
    if (power && power < lastPower) {
      total += (digit ?? 1) * power;
      digit = undefined;
      lastPower = power;
    } else if (digit === undefined && SINO_DIGITS.includes(letter)) {
      digit = SINO_DIGITS.indexOf(letter);
    } else if (letter === ' ') {
      continue;
    } else {
      break;
    }
    found.push({end, value: total + (digit ?? 0), form: 'sino'});
  }
  return found;
}

function readNative(text: string, start: number): Numeral[] {
  const tens = NATIVE_TENS.at(text, start);
  const from = tens?.end ?? start;
  const plusTens =
    (form: Numeral['form']) =>
    ({end, value}: Match<number>): Numeral => ({
      end,
      value: value + (tens?.value ?? 0),
      form,
    });
  return [
    ...(tens ? [{...tens, form: 'free' as const}] : []),
    ...NATIVE_BOUND.allAt(text, from).map(plusTens('bound')),
    ...NATIVE_FREE.allAt(text, from).map(plusTens('free')),
  ];
}

function readDigits(text: string, start: number): Numeral[] {
  const decimal = matchAt(DECIMAL, text, start);
  if (!decimal) {
    return [];
  }
  const {end} = decimal;
  const value = Number(decimal.value[0].replace(/,/g, ''));
  const range = matchAt(RANGE, text, end);
  const scaled = SINO_POWERS[text.charAt(end)]
    ? readSino(text, end, value)
    : [];
  return [
    {end, value, form: 'digits'},
    ...(range ? [{end: range.end, value, form: 'vague' as const}] : []),
    ...scaled,
  ];
}

/** A number with no fraction in it, in digits or in either Korean system. */
export function readPlainNumbers(text: string, start: number): Numeral[] {
  return [
    ...readDigits(text, start),
    ...readNative(text, start),
    ...readSino(text, start),
  ];
}

function readWrittenFractions(text: string, start: number): Numeral[] {
  const slash = matchAt(FRACTION, text, start);
  if (slash && slash.group(2) < slash.group(3)) {
    const value = slash.group(1) + slash.group(2) / slash.group(3);
    return [{end: slash.end, value, form: 'digits'}];
  }
  const whole = matchAt(WHOLE_BEFORE_SIGN, text, start);
  const sign = FRACTION_SIGNS.at(text, whole?.end ?? start);
  const value = (whole?.group(1) ?? 0) + (sign?.value ?? 0);
  return sign ? [{end: sign.end, value, form: 'digits'}] : [];
}

/** 3분의 1, 일 점 오, and 백 스무 as it is counted aloud. */
function readSpokenSequels(text: string, first: Numeral): Numeral[] {
  const parts = matchAt(PARTS_OF, text, first.end);
  if (parts && first.value > 0) {
    return readPlainNumbers(text, parts.end).map(({end, value}) => ({
      end,
      value: value / first.value,
      form: 'digits',
    }));
  }
  if (first.form !== 'sino') {
    return [];
  }
  const point = matchAt(POINT, text, first.end);
  const [scale, sequels] = point
    ? [0.1, readSino(text, point.end).filter(({value}) => value < 10)]
    : [1, first.value === 100 ? readNative(text, first.end) : []];
  return sequels.map(it => ({...it, value: first.value + it.value * scale}));
}

export function readNumbers(text: string, start: number): Numeral[] {
  const plain = readPlainNumbers(text, start);
  return [
    ...plain,
    ...plain.flatMap(first => readSpokenSequels(text, first)),
    ...readWrittenFractions(text, start),
    ...VAGUE_NUMERALS.allAt(text, start).map(({end}): Numeral => ({
      end,
      value: 0,
      form: 'vague',
    })),
  ];
}

import {type Match, matchAt, numberIn, type WordList} from '../wordList';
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

const DIGITS = '0123456789';

export const NUMERAL_INITIALS = [
  DIGITS,
  SINO_DIGITS,
  ...SINO_POWERS.keys(),
  ...[
    NATIVE_TENS,
    NATIVE_BOUND,
    NATIVE_FREE,
    VAGUE_NUMERALS,
    FRACTION_SIGNS,
  ].map(list => list.initials()),
].join('');

const DECIMAL = /(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?/y;
const RANGE = / ?[~-] ?\d+(?:\.\d+)?|,\d(?![\d.])|여/y;
const FRACTION =
  /(?:(\d+)(?: ?[과와] ?| ))?(\d{1,2})\/(\d{1,2})(?![\d/])|(\d+) ?[과와]?(?= ?[¼-¾⅐-⅞])/y;
const PARTS_OF = / ?분의/y;
const POINT = / ?[점쩜]/y;

export function isDigitAt(text: string, at: number): boolean {
  const letter = text.charAt(at);
  return letter >= '0' && letter <= '9';
}

export function pastSpace(text: string, at: number): number {
  return text.charAt(at) === ' ' ? at + 1 : at;
}

/** 오백, 천이백, 2천: every reading from the shortest to the longest. */
function readSino(
  text: string,
  start: number,
  found: Numeral[],
  lead?: number,
): Numeral[] {
  let total = 0;
  let digit = lead;
  let lastPower = Infinity;
  for (
    let at = pastSpace(text, start);
    at < text.length;
    at = pastSpace(text, at + 1)
  ) {
    const letter = text.charAt(at);
    const power = SINO_POWERS.get(letter);
    if (power && power < lastPower) {
      total += (digit ?? 1) * power;
      digit = undefined;
      lastPower = power;
    } else if (digit === undefined && SINO_DIGITS.includes(letter)) {
      digit = SINO_DIGITS.indexOf(letter);
    } else {
      break;
    }
    found.push({end: at + 1, value: total + (digit ?? 0), form: 'sino'});
  }
  return found;
}

function readNative(
  text: string,
  start: number,
  found: Numeral[],
  lead: number = 0,
): void {
  const tens = NATIVE_TENS.at(text, start);
  const base = lead + (tens?.value ?? 0);
  const readOnes = (list: WordList<number>, form: Numeral['form']): void =>
    list
      .allAt(text, tens?.end ?? start)
      .forEach(({end, value}) => found.push({end, value: base + value, form}));
  if (tens) {
    found.push({end: tens.end, value: base, form: 'free'});
  }
  readOnes(NATIVE_BOUND, 'bound');
  readOnes(NATIVE_FREE, 'free');
}

function readDigits(text: string, start: number, found: Numeral[]): void {
  const end = matchAt(DECIMAL, text, start)?.end ?? start;
  const value = Number(text.slice(start, end).split(',').join(''));
  const range = matchAt(RANGE, text, end);
  found.push({end, value, form: 'digits'});
  if (range) {
    found.push({end: range.end, value, form: 'vague'});
  }
  if (SINO_POWERS.has(text.charAt(end))) {
    readSino(text, end, found, value);
  }
}

/** A number with no fraction in it, in digits or in either Korean system. */
export function readPlainNumbers(text: string, from: number): Numeral[] {
  const start = pastSpace(text, from);
  const found: Numeral[] = [];
  if (isDigitAt(text, start)) {
    readDigits(text, start, found);
  } else {
    readNative(text, start, found);
    readSino(text, start, found);
  }
  return found;
}

/** 1/2, 1과 1/2, ⅓, 1½. */
function readWrittenFraction(
  text: string,
  start: number,
  found: Numeral[],
): void {
  const match = isDigitAt(text, start)
    ? matchAt(FRACTION, text, start)
    : undefined;
  const sign = FRACTION_SIGNS.at(text, match?.end ?? start);
  if (match && numberIn(match, 2) < numberIn(match, 3)) {
    found.push({
      end: match.end,
      value: numberIn(match, 1) + numberIn(match, 2) / numberIn(match, 3),
      form: 'digits',
    });
  } else if (sign) {
    found.push({
      end: sign.end,
      value: (match ? numberIn(match, 4) : 0) + sign.value,
      form: 'digits',
    });
  }
}

/** 3분의 1, 일 점 오, and 백 스무 as it is counted aloud. */
function readSpokenSequels(
  text: string,
  first: Numeral,
  found: Numeral[],
): void {
  const parts = matchAt(PARTS_OF, text, first.end);
  const point =
    first.form === 'sino' ? matchAt(POINT, text, first.end) : undefined;
  if (parts && first.value > 0) {
    readPlainNumbers(text, parts.end).forEach(({end, value}) =>
      found.push({end, value: value / first.value, form: 'digits'}),
    );
  } else if (point) {
    readSino(text, point.end, [])
      .filter(({value}) => value < 10)
      .forEach(({end, value}) =>
        found.push({end, value: first.value + value / 10, form: 'sino'}),
      );
  } else if (first.form === 'sino' && first.value === 100) {
    readNative(text, first.end, found, first.value);
  }
}

/** Every number that could start here. */
export function readNumbers(text: string, from: number): Numeral[] {
  const start = pastSpace(text, from);
  const found = readPlainNumbers(text, start);
  found.slice().forEach(first => readSpokenSequels(text, first, found));
  readWrittenFraction(text, start, found);
  VAGUE_NUMERALS.allAt(text, start).forEach(({end}) =>
    found.push({end, value: 0, form: 'vague'}),
  );
  return found;
}

import {MEASURES} from '../../../constants/units';
import type {Amount} from '../../../types/command';
import {toHundredths} from '../../../utils/quantity';
import {type AmountToken, asAside} from '../tokens';
import {type Match, matchAt} from '../wordList';
import {
  AMOUNT_SUFFIXES,
  COUNTERS,
  DOUBTFUL_COUNTERS,
  OTHER_COUNTERS,
  SINO_COUNTERS,
  SPECIFICATIONS,
} from '../words/counters';
import {PORTIONS} from '../words/numerals';
import {PARTICLES} from '../words/particles';
import {
  isDigitAt,
  type Numeral,
  NUMERAL_INITIALS,
  pastSpace,
  readNumbers,
} from './number';
import type {Cursor, Grip, Reader} from './reader';

const ROUNDING_ERROR = 1e-6;
const SMALLEST_SPELT_PRICE = 100;
/** A minus sign, or the × of `콜라 500ml x3`. */
const SIGN = /(-(?! )|마이너스)|[-x×*]/y;
/** 1+1 may or may not be how many were bought. */
const OFFER = /[1-4]\+[1-4](?![\d+])/y;
const MINUTES = / ?\d+ ?분/y;
const LATIN_WORD = /^[a-z][a-wyz]$/;
/** Before a digit: a longer number, or a model name such as B12 or No.1. */
const INSIDE_CODE = /[a-z\d]$|[a-z\d][./]$/;

/** A number as it was found, before any counter. */
interface Count {
  cursor: Cursor;
  /** Where its first figure is. */
  from: number;
  numeral: Numeral;
  inDigits: boolean;
}

function amountToken(
  start: number,
  end: number,
  amount: Amount,
  inDigits: boolean,
  role: AmountToken['role'],
): AmountToken {
  return {
    kind: 'amount',
    start,
    end,
    stemEnd: end,
    particle: null,
    amount,
    inDigits,
    role,
  };
}

/** Falls back on the small unit when two decimals cannot hold the value. */
function exact(value: number, unit: string | null): Amount {
  const measure = unit ? MEASURES.get(unit) : undefined;
  const fine = value * (measure?.size ?? 1);
  const isRounded =
    Math.abs(toHundredths(value) - value * 100) > ROUNDING_ERROR;
  return measure &&
    isRounded &&
    Math.abs(fine - Math.round(fine)) < ROUNDING_ERROR
    ? {kind: 'exact', quantity: toHundredths(fine), unit: measure.base}
    : {kind: 'exact', quantity: toHundredths(value), unit};
}

function takesCounter(
  {cursor, from, numeral}: Count,
  {end, value: unit}: Match<string>,
): boolean {
  const {text} = cursor.source;
  const isSpaced = text.charAt(numeral.end) === ' ';
  if (LATIN_WORD.test(text.slice(end - 1, end + 1))) {
    return false;
  }
  if (numeral.form === 'digits') {
    return (SPECIFICATIONS.at(text, numeral.end)?.end ?? 0) <= end;
  }
  if (numeral.form === 'sino') {
    // Below ten, things are counted in native numbers: 이모 is no two 모.
    const isDictated = isSpaced && text.charAt(from) !== '이';
    const isLong = numeral.end - from > 1 || unit === '개';
    return (
      SINO_COUNTERS.has(unit) || isDictated || (numeral.value >= 10 && isLong)
    );
  }
  return isSpaced || !DOUBTFUL_COUNTERS.has(text.slice(numeral.end, end));
}

function offerAmount(
  count: Count,
  end: number,
  value: number,
  unit: string | null,
  left: Grip,
  right: Grip,
): void {
  const {cursor, from, numeral, inDigits} = count;
  const {source, start} = cursor;
  const vague: Amount = {kind: 'vague', unit};
  const amount = numeral.form === 'vague' ? vague : exact(value, unit);
  const role = source.text.charAt(from) === '몇' ? 'asks' : null;
  cursor.offer(amountToken(start, end, amount, inDigits, role), left, right, 2);
  AMOUNT_SUFFIXES.allAt(source.text, end).forEach(suffix => {
    const said = suffix.value;
    const token = amountToken(
      start,
      suffix.end,
      said === 'vague' ? vague : amount,
      inDigits,
      said === 'each' || said === 'size' ? said : null,
    );
    cursor.offer(
      token,
      left,
      said === 'size' && !source.text.endsWith('짜리', suffix.end) ? 1 : right,
      2,
    );
  });
}

/** The amount as it is, and with 반 after it: 한 개 반. */
function offerWithHalf(
  count: Count,
  end: number,
  unit: string | null,
  left: Grip,
  right: Grip,
): void {
  const {text} = count.cursor.source;
  const half = pastSpace(text, end);
  offerAmount(count, end, count.numeral.value, unit, left, right);
  if (text.charAt(half) === '반' && (unit !== null || !count.inDigits)) {
    offerAmount(count, half + 1, count.numeral.value + 0.5, unit, left, 1);
  }
}

/** Prices, clock times and head counts are read only to be set aside. */
function offerOtherCounts({cursor, numeral}: Count): void {
  const {source, start} = cursor;
  OTHER_COUNTERS.allAt(source.text, numeral.end).forEach(counter => {
    if (
      numeral.form !== 'sino' ||
      (counter.value === 'price' && numeral.value >= SMALLEST_SPELT_PRICE)
    ) {
      const end =
        matchAt(MINUTES, source.text, counter.end)?.end ?? counter.end;
      [{end}, ...PARTICLES.allAt(source.text, end)].forEach(it =>
        cursor.offer(asAside({start, end: it.end}, 'manner'), 1, 1),
      );
    }
  });
}

function offerCounts(count: Count): void {
  const {cursor, from, numeral, inDigits} = count;
  COUNTERS.allAt(cursor.source.text, numeral.end).forEach(counter => {
    if (takesCounter(count, counter)) {
      offerWithHalf(count, counter.end, counter.value, 2, 2);
    }
  });
  if (inDigits || numeral.form === 'free') {
    offerWithHalf(
      count,
      numeral.end,
      null,
      inDigits || numeral.end - from > 1 ? 2 : 1,
      1,
    );
  }
  offerOtherCounts(count);
}

function readSign(
  text: string,
  start: number,
): {end: number; factor: number} | undefined {
  const sign = matchAt(SIGN, text, start);
  // A dash inside a word is a hyphen, and an x after a letter is part of it, units aside.
  const isApart = (
    text.charAt(start) === '-' || sign?.groups[1]
      ? /^[ \n]?$/
      : /^[^a-fh-km-z]?$/
  ).test(text.charAt(start - 1));
  return sign && isApart
    ? {end: sign.end, factor: sign.groups[1] ? -1 : 1}
    : undefined;
}

/** A number, with or without a counter: 2개, 한 개 반, 오백 그램, 두세 개. */
export const amountReader: Reader = {
  initials: `${NUMERAL_INITIALS}반-마x×*`,
  read(cursor) {
    const {source, start} = cursor;
    const {text} = source;
    const startsWithDigit = isDigitAt(text, start);
    if (
      startsWithDigit &&
      INSIDE_CODE.test(text.slice(Math.max(0, start - 2), start))
    ) {
      return;
    }
    const offer = startsWithDigit ? matchAt(OFFER, text, start) : undefined;
    if (offer) {
      return cursor.offer(
        amountToken(
          start,
          offer.end,
          {kind: 'vague', unit: null},
          true,
          'size',
        ),
        2,
        1,
        1,
      );
    }
    const sign = startsWithDigit ? undefined : readSign(text, start);
    const from = pastSpace(text, sign?.end ?? start);
    const numerals: Numeral[] =
      text.charAt(start) === '반'
        ? [{end: start + 1, value: 0.5, form: 'bound'}]
        : readNumbers(text, from);
    numerals.forEach(numeral => {
      numeral.value *= sign?.factor ?? 1;
      offerCounts({
        cursor,
        from,
        numeral,
        inDigits: isDigitAt(text, from) || numeral.form === 'digits',
      });
    });
  },
};

/** An amount with no number: 전부, 절반, 조금. */
export const portionReader: Reader = {
  initials: PORTIONS.initials(),
  read({source, start, offer}) {
    PORTIONS.allAt(source.text, start).forEach(({end, value}) => {
      const isPlease = value === 'please';
      const amount: Amount =
        value === 'all' || value === 'half'
          ? {kind: value}
          : {kind: 'vague', unit: null};
      const isLong = end - start > 1;
      const grip = isLong || isPlease ? 1 : 0;
      const left = isPlease || (source.cramped && isLong) ? 2 : grip;
      // 다 with a particle is another word: 다도, 다과.
      const afterParticle =
        value === 'all' && !isLong ? undefined : left > 0 ? 2 : 1;
      offer(
        amountToken(start, end, amount, false, isPlease ? value : null),
        left,
        grip,
        afterParticle,
      );
    });
  },
};

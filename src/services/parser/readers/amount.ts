import {MEASURES} from '../../../constants/units';
import type {Amount} from '../../../types/command';
import {toHundredths} from '../../../utils/quantity';
import {
  type AmountToken,
  asAside,
  type Candidate,
  type Grip,
  phrase,
  type Source,
} from '../tokens';
import type {Match} from '../wordList';
import {
  AMOUNT_SUFFIXES,
  COUNTERS,
  DOUBTFUL_COUNTERS,
  OTHER_COUNTERS,
  SPECIFICATIONS,
} from '../words/counters';
import {PORTIONS} from '../words/numerals';
import {PARTICLES} from '../words/particles';
import {matchAt, type Numeral, readNumbers} from './number';
import {withParticles} from './particle';

const MINUS = /-|마이너스/y;
const TIMES = /[x×*]/y;
const HALF = / ?반/y;
const MINUTES = / ?\d+ ?분/y;
const LATIN = /[a-z]/;

/** Falls back on the small unit when two decimals cannot hold the value. */
function exact(value: number, unit: string | null): Amount {
  const measure = unit ? MEASURES.get(unit) : undefined;
  const isRounded = Math.abs(toHundredths(value) - value * 100) > 1e-6;
  const fine = value * (measure?.size ?? 1);
  return measure && isRounded && Math.abs(fine - Math.round(fine)) < 1e-6
    ? {kind: 'exact', quantity: toHundredths(fine), unit: measure.base}
    : {kind: 'exact', quantity: toHundredths(value), unit};
}

function takesCounter(
  text: string,
  start: number,
  numeral: Numeral,
  counter: Match<string>,
): boolean {
  const {end, value: unit} = counter;
  const spaced = text.charAt(numeral.end) === ' ';
  if (LATIN.test(text.charAt(end - 1)) && /[a-wyz]/.test(text.charAt(end))) {
    return false;
  }
  if (numeral.form === 'digits') {
    return (SPECIFICATIONS.at(text, numeral.end)?.end ?? 0) <= end;
  }
  if (numeral.form === 'sino') {
    // Below ten, things are counted in native numbers: 이모 is no two 모.
    const isSpelt = spaced && text.charAt(start) !== '이';
    const isSinoUnit = MEASURES.has(unit) || unit === '인분';
    const isLong = numeral.end - start > 1 || unit === '개';
    return isSinoUnit || isSpelt || (numeral.value >= 10 && isLong);
  }
  return (
    spaced || !(DOUBTFUL_COUNTERS.has(unit) || text.charAt(end - 1) === '게')
  );
}

function withSuffixes(
  source: Source,
  base: Candidate,
  token: AmountToken,
): Candidate[] {
  const suffixed = AMOUNT_SUFFIXES.allAt(source.text, token.end).map(
    ({end, value}): Candidate => {
      const unit = 'unit' in token.amount ? token.amount.unit : null;
      return {
        ...base,
        right:
          value === 'size' && !source.text.endsWith('짜리', end)
            ? 1
            : base.right,
        token: {
          ...token,
          ...phrase(token.start, end),
          role: value === 'each' || value === 'size' ? value : null,
          amount: value === 'vague' ? {kind: 'vague', unit} : token.amount,
        },
      };
    },
  );
  return [base, ...suffixed].flatMap(it => withParticles(source, it));
}

function readCounted(
  source: Source,
  start: number,
  from: number,
  numeral: Numeral,
): Candidate[] {
  const {text} = source;
  const inDigits = /\d/.test(text.charAt(from)) || numeral.form === 'digits';
  const offer = (
    end: number,
    value: number,
    unit: string | null,
    left: Grip,
    right: Grip,
  ): Candidate[] => {
    const amount: Amount =
      numeral.form === 'vague' ? {kind: 'vague', unit} : exact(value, unit);
    const token: AmountToken = {
      kind: 'amount',
      ...phrase(start, end),
      amount,
      inDigits,
      role: text.charAt(from) === '몇' ? 'asks' : null,
    };
    return withSuffixes(source, {token, left, right}, token);
  };
  const counted = COUNTERS.allAt(text, numeral.end)
    .filter(counter => takesCounter(text, from, numeral, counter))
    .flatMap(({end, value: unit}) => {
      const half = matchAt(HALF, text, end);

      return [
        ...offer(end, numeral.value, unit, 2, 2),
        ...(half ? offer(half.end, numeral.value + 0.5, unit, 2, 1) : []),
      ];
    });
  const standsAlone = inDigits || numeral.form === 'free';
  if (!standsAlone) {
    return counted;
  }
  const left = inDigits || numeral.end - from > 1 ? 2 : 1;
  const half = inDigits ? undefined : matchAt(HALF, text, numeral.end);
  return [
    ...counted,
    ...offer(numeral.end, numeral.value, null, left, 1),
    ...(half ? offer(half.end, numeral.value + 0.5, null, left, 1) : []),
  ];
}

/** Prices, clock times and head counts are read only to be set aside. */
function readOtherCount(
  text: string,
  start: number,
  numeral: Numeral,
): Candidate[] {
  return OTHER_COUNTERS.allAt(text, numeral.end)
    .filter(
      ({value}) =>
        numeral.form !== 'sino' || (value === 'price' && numeral.value >= 100),
    )
    .flatMap(counter => {
      const end = matchAt(MINUTES, text, counter.end)?.end ?? counter.end;
      const ends = [end, ...PARTICLES.allAt(text, end).map(it => it.end)];
      return ends.map((it): Candidate => ({
        token: asAside({start, end: it}, 'manner'),
        left: 1,
        right: 1,
      }));
    });
}

function readPortions(source: Source, start: number): Candidate[] {
  return PORTIONS.allAt(source.text, start).flatMap(({end, value}) => {
    const isVague = value === 'vague' || value === 'please';
    const token: AmountToken = {
      kind: 'amount',
      ...phrase(start, end),
      amount: isVague ? {kind: 'vague', unit: null} : {kind: value},
      inDigits: false,
      role: value === 'please' ? value : null,
    };
    const isClear = value === 'please' || (source.cramped && end - start > 1);
    const grip = end - start > 1 || value === 'please' ? 1 : 0;
    const candidate: Candidate = {token, left: isClear ? 2 : grip, right: grip};
    return source.text.slice(start, end) === '다'
      ? [candidate]
      : withParticles(source, candidate);
  });
}

export function readAmounts(source: Source, start: number): Candidate[] {
  const {text} = source;
  const before = text.charAt(start - 1);
  // Inside a longer number, or a model name such as B12.
  if (
    /\d/.test(text.charAt(start)) &&
    /[a-z\d]$|[a-z\d][./]$/.test(text.slice(Math.max(0, start - 2), start))
  ) {
    return [];
  }
  const minus = /[^ \n]/.test(before) ? undefined : matchAt(MINUS, text, start);
  const times = /[a-fh-km-z]/.test(before)
    ? undefined
    : matchAt(TIMES, text, start);
  const from = minus?.end ?? times?.end ?? start;
  const half = matchAt(HALF, text, start);
  const numerals: Numeral[] = half
    ? [{end: half.end, value: 0.5, form: 'bound'}]
    : readNumbers(text, from);
  const first = text.charAt(from) === ' ' ? from + 1 : from;
  const isDash = minus && first > from && text.charAt(start) === '-';
  return [
    ...numerals.flatMap(numeral => [
      ...readCounted(
        source,
        start,
        first,
        minus && !isDash ? {...numeral, value: -numeral.value} : numeral,
      ),
      ...readOtherCount(text, start, numeral),
    ]),
    ...readPortions(source, start),
  ];
}

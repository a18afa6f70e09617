import {MEASURES} from '../../../constants/units';
import {
  type AmountToken,
  type DateToken,
  type NameToken,
  type Source,
  type Token,
} from '../tokens';
import {CONTENT_COUNTERS, LEADING_COUNTERS} from '../words/counters';
import {isGoods} from '../words/goods';
import {NUMBERED_STEMS, PACKAGING, VARIETIES} from '../words/nouns';
import {asDate} from './deadlines';
import {nameBetween} from './names';

/** A bare number above this is seldom a count of groceries: 2080 치약, 카카오 72. */
const LARGEST_BARE_COUNT = 3000;

export const unitOf = ({amount}: AmountToken): string | null =>
  'unit' in amount ? amount.unit : null;

export const isMeasure = (token: AmountToken): boolean =>
  MEASURES.has(unitOf(token) ?? '');

const isBareNumber = (token: AmountToken): boolean =>
  token.amount.kind === 'exact' && token.amount.unit === null;

const isLarge = ({amount}: AmountToken): boolean =>
  amount.kind === 'exact' && amount.quantity > LARGEST_BARE_COUNT;

const isNumber = (token: Token | undefined): token is AmountToken =>
  token?.kind === 'amount' &&
  (token.amount.kind === 'exact' || unitOf(token) !== null);

const isFinished = ({name, inStock}: NameToken): boolean =>
  inStock || isGoods(name);

/** The amount that follows a name, looking past its place and date. */
function amountAfter(
  tokens: Token[],
  nameIndex: number,
): AmountToken | undefined {
  const name = tokens[nameIndex];
  const found = tokens
    .slice(nameIndex + 1, nameIndex + 4)
    .find(({kind}) => !/^(?:place|date|aside)$/.test(kind));
  return isNumber(found) && !(name?.kind === 'name' && name.particle === 'join')
    ? found
    : undefined;
}

/** `2개 사과 3개 배`: every amount comes before its name. */
function amountsComeFirst(tokens: Token[]): boolean {
  const shape = tokens
    .map(({kind}) => (kind === 'amount' ? 'a' : kind === 'name' ? 'n' : ''))
    .join('');
  return (
    /^(?:an){2,}$/.test(shape) &&
    tokens.every(
      it => it.kind !== 'amount' || LEADING_COUNTERS.has(unitOf(it) ?? ''),
    )
  );
}

/** 2080 치약, 3단 우산, 한알 육수 2봉. */
function opensName(source: Source, tokens: Token[], index: number): boolean {
  const [token, next] = [tokens[index] as AmountToken, tokens[index + 1]];
  if (
    next?.kind !== 'name' ||
    (token.particle && token.end !== next.start) ||
    (token.role && token.role !== 'size')
  ) {
    return false;
  }
  const isGlued = token.end === next.start && !source.cramped;
  if (amountAfter(tokens, index + 1)) {
    return isGlued || !(isMeasure(token) || token.role === 'size');
  }
  if (token.amount.kind !== 'exact') {
    return isGlued || (token.amount.kind === 'half' && !next.inStock);
  }
  return (
    isGlued ||
    (isBareNumber(token)
      ? isLarge(token) || !token.inDigits
      : !LEADING_COUNTERS.has(unitOf(token) ?? '') && token.role !== 'size')
  );
}

/** 비타 500 10병, 오메가3, 이지엔6 이브 1통, 한우 1++. */
function bareNumberContinues(
  source: Source,
  name: NameToken,
  tokens: Token[],
  index: number,
): boolean {
  const [token, next] = [tokens[index] as AmountToken, tokens[index + 1]];
  const letters = source.text.slice(token.start, token.end + 1);
  const isGlued = name.end === token.start;
  if (/^[x×*-]/.test(letters)) {
    return false;
  }
  if (
    /^0\d|\+$/.test(letters) ||
    (NUMBERED_STEMS.of(name.name.toLowerCase()) && (isGlued || isLarge(token)))
  ) {
    return true;
  }
  if (next?.kind === 'name') {
    const later = amountAfter(tokens, index + 1);
    const isTerseList =
      (later && isBareNumber(later)) ||
      tokens.some(
        it =>
          it !== token &&
          it.kind === 'amount' &&
          isBareNumber(it) &&
          it.end < token.start,
      );
    const isInWord = next.start === token.end && !(source.cramped && isGlued);
    return (
      isInWord ||
      (isLarge(token) && !name.inStock) ||
      (!isTerseList && !isFinished(name))
    );
  }
  if (isNumber(next)) {
    return isGlued || !(isMeasure(next) || asDate(source, next));
  }
  const isSubject = /^(?:object|topic|subject|also)$/.test(
    token.particle ?? '',
  );
  return (
    isGlued &&
    !name.inStock &&
    (isLarge(token) || isSubject || amountAfter(tokens, index) !== undefined)
  );
}

/** 하루 한 줌 견과, 주부9단 김밥햄 2개, 닭한마리 칼국수 2봉. */
function countContinues(
  source: Source,
  name: NameToken,
  tokens: Token[],
  index: number,
): boolean {
  const [token, next] = [tokens[index] as AmountToken, tokens[index + 1]];
  if (
    token.particle ||
    token.role === 'size' ||
    token.role === 'please' ||
    (isMeasure(token) && next?.start !== token.end)
  ) {
    return false;
  }
  if (isNumber(next)) {
    const isPackOfMany =
      isMeasure(next) ||
      next.role === 'size' ||
      (CONTENT_COUNTERS.has(unitOf(next) ?? '') &&
        isFinished(name) &&
        name.end !== token.start);
    return !isPackOfMany && (!token.inDigits || name.slight);
  }
  if (next?.kind !== 'name') {
    return false;
  }
  const later = amountAfter(tokens, index + 1);
  // In a list, each amount is typed the way the others are.
  const isLaterApart =
    later !== undefined && later.start !== next.end && !source.cramped;
  const isInWord =
    isLaterApart &&
    (next.start === token.end ||
      (name.end === token.start &&
        (!isFinished(name) || (!token.inDigits && later.inDigits))));
  const isPhrase =
    !token.inDigits &&
    !isFinished(name) &&
    (token.role === 'each' ||
      /[한는운]$/.test(name.name) ||
      !LEADING_COUNTERS.has(unitOf(token) ?? '개'));
  return name.slight || isInWord || isPhrase;
}

function continuesName(
  source: Source,
  name: NameToken,
  tokens: Token[],
  index: number,
): boolean {
  const token = tokens[index] as AmountToken;
  const continues =
    isBareNumber(token) && token.inDigits
      ? bareNumberContinues
      : countContinues;
  return !name.particle && continues(source, name, tokens, index);
}

/** Gives numbers that are part of a name to that name. */
export function settleNumbers(source: Source, tokens: Token[]): Token[] {
  if (amountsComeFirst(tokens)) {
    return tokens;
  }
  const result: Token[] = [];
  /** A name has been said whose amount has not. */
  let awaitsAmount = false;
  for (let index = 0; index < tokens.length; index++) {
    const [token, next] = [tokens[index] as Token, tokens[index + 1]];
    const previous = result[result.length - 1];
    const name = previous?.kind === 'name' ? previous : undefined;
    let settled = token;
    if (token.kind === 'amount') {
      const date: DateToken | undefined =
        !awaitsAmount && next?.kind !== 'name' && result.some(isNumber)
          ? asDate(source, token)
          : undefined;
      const sizes =
        previous?.kind === 'amount' &&
        !isBareNumber(token) &&
        (isMeasure(previous) ||
          previous.role === 'size' ||
          isMeasure(token) ||
          (CONTENT_COUNTERS.has(unitOf(previous) ?? '') &&
            previous.inDigits &&
            unitOf(previous) !== '개'));
      const isAfterSize =
        previous?.kind === 'amount' && isMeasure(previous) && !isLarge(token);
      if (date) {
        settled = {...date, shape: 'deadline'};
      } else if (name && continuesName(source, name, tokens, index)) {
        const runsOn = next?.kind === 'name' && !token.particle;
        result.pop();
        settled = nameBetween(source, name.start, runsOn ? next : token);
        index += runsOn ? 1 : 0;
      } else if (
        next &&
        !awaitsAmount &&
        !sizes &&
        !isAfterSize &&
        opensName(source, tokens, index)
      ) {
        settled = nameBetween(source, token.start, next);
        index++;
      } else if (
        name &&
        isMeasure(token) &&
        next?.kind === 'name' &&
        !token.particle &&
        (PACKAGING.has(next.name) || VARIETIES.test(next.name))
      ) {
        result[result.length - 1] = PACKAGING.has(next.name)
          ? name
          : {...name, name: `${name.name} ${next.name}`};
        index++;
      }
    }
    result.push(settled);
    if (settled.kind === 'name') {
      awaitsAmount = settled.particle !== 'join';
    } else if (
      settled.kind === 'amount' ||
      settled.kind === 'mark' ||
      (settled.kind === 'cue' && settled.cue === 'and')
    ) {
      awaitsAmount &&= settled.kind === 'amount' && settled.role === 'please';
    }
  }
  return result;
}

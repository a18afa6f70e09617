import {MEASURES} from '../../../constants/units';
import {asDate} from '../passes/dateWords';
import type {AmountToken, NameToken, Source, Token} from '../tokens';
import {
  hasParticle,
  isCount,
  isKind,
  isKnownThing,
  unitOf,
} from '../tokenTests';
import {CONTENT_COUNTERS, LEADING_COUNTERS} from '../words/counters';
import {NUMBERED_STEMS} from '../words/nouns';

/** A number among the tokens of a clause. */
export interface NumberSpot {
  source: Source;
  tokens: Token[];
  index: number;
  token: AmountToken;
}

/** A bare number over 30 is seldom a count of groceries: 2080 치약, 카카오 72. */
const LARGEST_BARE_COUNT = 3000;
const AMOUNT_REACH = 3;
const SIGNED = /^[x×*-]/;
/** 카푸토 00, 한우 1++. */
const GRADE = /^0\d|\+$/;
const ADJECTIVE = /[한는운]$/;

export const isMeasure = (token: AmountToken): boolean =>
  MEASURES.has(unitOf(token) ?? '');

export const isBareNumber = (token: Token): boolean =>
  token.kind === 'amount' &&
  token.amount.kind === 'exact' &&
  token.amount.unit === null;

export const isLarge = ({amount}: AmountToken): boolean =>
  amount.kind === 'exact' && amount.quantity > LARGEST_BARE_COUNT;

/** The amount that follows a name, looking past its place and date. */
function amountAfter(
  tokens: Token[],
  nameIndex: number,
): AmountToken | undefined {
  const found = tokens
    .slice(nameIndex + 1, nameIndex + 1 + AMOUNT_REACH)
    .find(it => !isKind(it, 'place', 'date', 'aside'));
  const name = tokens[nameIndex];
  return isCount(found) && !(name?.kind === 'name' && name.particle === 'join')
    ? found
    : undefined;
}

/** 2080 치약, 3단 우산, 한알 육수 2봉. */
export function opensName(
  {source, tokens, index, token}: NumberSpot,
  next: NameToken,
): boolean {
  const {amount, particle, role, inDigits} = token;
  const touchesName = token.end === next.start;
  if ((particle && !touchesName) || (role && role !== 'size')) {
    return false;
  }
  if (touchesName && !source.cramped) {
    return true;
  }
  if (amountAfter(tokens, index + 1)) {
    return !isMeasure(token) && role !== 'size';
  }
  if (amount.kind !== 'exact') {
    return amount.kind === 'half' && !next.inStock;
  }
  return amount.unit === null
    ? isLarge(token) || !inDigits
    : !LEADING_COUNTERS.has(amount.unit) && role !== 'size';
}

/** 이지엔6 이브 1통 is one item, and 콜라2 사이다3 two. */
function bareNumberJoins(
  {source, tokens, index, token}: NumberSpot,
  name: NameToken,
  next: NameToken,
): boolean {
  const isInWord =
    next.start === token.end && !(source.cramped && name.end === token.start);
  if (isInWord || (isLarge(token) && !name.inStock)) {
    return true;
  }
  const later = amountAfter(tokens, index + 1);
  return (
    !isKnownThing(source, name) &&
    !(later && isBareNumber(later)) &&
    !tokens.slice(0, index).some(isBareNumber)
  );
}

/** 비타 500 10병, 오메가3. */
function bareNumberContinues(spot: NumberSpot, name: NameToken): boolean {
  const {source, tokens, index, token} = spot;
  const next = tokens[index + 1];
  const letters = source.text.slice(token.start, token.end + 1);
  const isGlued = name.end === token.start;
  if (SIGNED.test(letters)) {
    return false;
  }
  if (
    GRADE.test(letters) ||
    (NUMBERED_STEMS.of(name.name.toLowerCase()) && (isGlued || isLarge(token)))
  ) {
    return true;
  }
  if (next?.kind === 'name') {
    return bareNumberJoins(spot, name, next);
  }
  if (isCount(next)) {
    return isGlued || !(isMeasure(next) || asDate(source, next));
  }
  const isSubject = hasParticle(token, 'object', 'topic', 'subject', 'also');
  return (
    isGlued &&
    !name.inStock &&
    (isLarge(token) || isSubject || amountAfter(tokens, index) !== undefined)
  );
}

/** 하루 한 줌 견과, 주부9단 김밥햄 2개, 닭한마리 칼국수 2봉. */
function countJoins(
  {source, tokens, index, token}: NumberSpot,
  name: NameToken,
  next: NameToken,
): boolean {
  const later = amountAfter(tokens, index + 1);
  const isFinished = isKnownThing(source, name);
  // In a list, each amount is typed the way the others are.
  const isLaterApart =
    later !== undefined && later.start !== next.end && !source.cramped;
  const isOddOneOut =
    name.end === token.start &&
    (!isFinished || (!token.inDigits && later?.inDigits === true));
  const isPhrase =
    !token.inDigits &&
    !isFinished &&
    (token.role === 'each' ||
      ADJECTIVE.test(name.name) ||
      !LEADING_COUNTERS.has(unitOf(token) ?? '개'));
  return (
    name.slight ||
    isPhrase ||
    (isLaterApart && (next.start === token.end || isOddOneOut))
  );
}

function countContinues(spot: NumberSpot, name: NameToken): boolean {
  const {source, tokens, index, token} = spot;
  const next = tokens[index + 1];
  if (
    token.particle ||
    token.role === 'size' ||
    token.role === 'please' ||
    (isMeasure(token) && next?.start !== token.end)
  ) {
    return false;
  }
  if (!isCount(next)) {
    return next?.kind === 'name' && countJoins(spot, name, next);
  }
  // 밥 한공기 3개 is three of them, and 계란 한 판 30개 a tray of thirty.
  const saysContents =
    CONTENT_COUNTERS.has(unitOf(next) ?? '') &&
    isKnownThing(source, name) &&
    name.end !== token.start;
  return (
    !(isMeasure(next) || next.role === 'size' || saysContents) &&
    (!token.inDigits || name.slight)
  );
}

export function continuesName(spot: NumberSpot, name: NameToken): boolean {
  const isBare = isBareNumber(spot.token) && spot.token.inDigits;
  return (
    !name.particle &&
    (isBare ? bareNumberContinues : countContinues)(spot, name)
  );
}

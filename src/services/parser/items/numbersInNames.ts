import {asDate} from '../passes/dateWords';
import type {AmountToken, NameToken, Source, Token} from '../tokens';
import {isCount, isCue, isKind, lastOf, unitOf} from '../tokenTests';
import {CONTENT_COUNTERS, LEADING_COUNTERS} from '../words/counters';
import {PACKAGING, VARIETIES} from '../words/nouns';
import {nameBetween} from './names';
import {
  continuesName,
  isBareNumber,
  isLarge,
  isMeasure,
  type NumberSpot,
  opensName,
} from './numberRoles';

/** `2개 사과 3개 배`: every amount comes before its name. */
function amountsComeFirst(tokens: Token[]): boolean {
  const said = tokens.filter(it => it.kind === 'amount' || it.kind === 'name');
  const alternates = said.every((it, index) =>
    it.kind === 'amount'
      ? index % 2 === 0 && LEADING_COUNTERS.has(unitOf(it) ?? '')
      : index % 2 === 1,
  );
  return alternates && said.length >= 4 && said.length % 2 === 0;
}

/** 500ml 3병, 30구 한 판: the second amount is still about the name before. */
function pairsWith(previous: Token | undefined, token: AmountToken): boolean {
  if (previous?.kind !== 'amount') {
    return false;
  }
  if (isBareNumber(token)) {
    return isMeasure(previous) && !isLarge(token);
  }
  const unit = unitOf(previous) ?? '';
  const saysContents =
    previous.inDigits && unit !== '개' && CONTENT_COUNTERS.has(unit);
  return (
    isMeasure(previous) ||
    isMeasure(token) ||
    previous.role === 'size' ||
    saysContents
  );
}

/** 우유 1L 저지방 is 우유 저지방, and 콜라 355ml 캔 just 콜라. */
function withVariety(
  name: NameToken,
  variety: NameToken,
): NameToken | undefined {
  if (PACKAGING.has(variety.name)) {
    return name;
  }
  return VARIETIES.test(variety.name)
    ? {...name, name: `${name.name} ${variety.name}`}
    : undefined;
}

/** Adds the number to `result` as what it is, and says whether that took in the next token. */
function settleNumber(
  spot: NumberSpot,
  result: Token[],
  awaitsAmount: boolean,
): boolean {
  const {source, tokens, index, token} = spot;
  const [previous, after] = [lastOf(result), tokens[index + 1]];
  const next = after?.kind === 'name' ? after : undefined;
  const date =
    !awaitsAmount && !next && isBareNumber(token) && result.some(isCount)
      ? asDate(source, token)
      : undefined;
  if (date) {
    result.push({...date, shape: 'deadline'});
    return false;
  }
  if (previous?.kind === 'name' && continuesName(spot, previous)) {
    const last = next && !token.particle ? next : token;
    result[result.length - 1] = nameBetween(source, previous.start, last);
    return last === next;
  }
  if (
    next &&
    !awaitsAmount &&
    !pairsWith(previous, token) &&
    opensName(spot, next)
  ) {
    result.push(nameBetween(source, token.start, next));
    return true;
  }
  const varied =
    previous?.kind === 'name' &&
    next &&
    isMeasure(token) &&
    !token.particle &&
    withVariety(previous, next);
  if (varied) {
    result[result.length - 1] = varied;
  }
  result.push(token);
  return Boolean(varied);
}

/** Gives numbers that are part of a name to that name. */
export function settleNumbers(source: Source, tokens: Token[]): Token[] {
  if (amountsComeFirst(tokens)) {
    return tokens;
  }
  const result: Token[] = [];
  /** A name has been said whose amount has not. */
  let awaitsAmount = false;
  let resume = 0;
  tokens.forEach((token, index) => {
    if (index < resume) {
      return;
    }
    if (token.kind !== 'amount') {
      result.push(token);
    } else if (
      settleNumber({source, tokens, index, token}, result, awaitsAmount)
    ) {
      resume = index + 2;
    }
    const last = lastOf(result);
    if (last?.kind === 'name') {
      awaitsAmount = last.particle !== 'join';
    } else if (
      last?.kind === 'amount'
        ? last.role !== 'please'
        : isKind(last, 'mark') || isCue(last, 'and')
    ) {
      awaitsAmount = false;
    }
  });
  return result;
}

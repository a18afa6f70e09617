import type {Amount} from '../../../types/command';
import {quantityLabel} from '../../../utils/quantity';
import {readNumbers} from '../readers/number';
import type {AmountToken, Source} from '../tokens';
import {isExact, lastOf, unitOf} from '../tokenTests';
import {CONTENT_COUNTERS, SPECIFICATIONS} from '../words/counters';
import {isMeasure} from './numberRoles';

export interface Quantity {
  amount: Amount | null;
  size: string | null;
}

export const VAGUE: Amount = {kind: 'vague', unit: null};

const AFTER_DIGITS = /^ ?[가-힣]{1,3}$/;
const AFTER_NUMERAL = /^ [가-힣]{1,3}$/;

/** Where a name ends in a number and an unknown counter, as `우유 2꾸리` does; else -1. */
export function unreadCountAt(name: string): number {
  const lastGap = name.lastIndexOf(' ');
  const startsCount = (gap: number): boolean =>
    gap > 0 &&
    readNumbers(name, gap).some(({end, form}) => {
      const rest = name.slice(end);
      return (
        form !== 'sino' &&
        (form === 'digits' ? AFTER_DIGITS : AFTER_NUMERAL).test(rest) &&
        !SPECIFICATIONS.at(rest, 0)
      );
    });
  return [lastGap, name.lastIndexOf(' ', lastGap - 1)].find(startsCount) ?? -1;
}

function sizeOf({typed}: Source, tokens: AmountToken[]): string | null {
  const labels = tokens.map(token =>
    token.amount.kind === 'exact' && isMeasure(token)
      ? quantityLabel(token.amount.quantity, token.amount.unit ?? '')
      : typed.slice(token.start, token.stemEnd),
  );
  return labels.join(' ') || null;
}

/** Beside a count, a measure is a size, and so is the 30구 of `30구 한 판`. */
function quantitiesAmong(exact: AmountToken[]): AmountToken[] {
  const unsized = exact.filter(({role}) => role !== 'size');
  const counts = unsized.filter(token => !isMeasure(token));
  const [first, second] = counts;
  if (!first) {
    return unsized;
  }
  const holds =
    second &&
    counts.length === 2 &&
    first.inDigits &&
    CONTENT_COUNTERS.has(unitOf(first) ?? '') &&
    unitOf(first) !== unitOf(second);
  return holds ? [second] : counts;
}

/** 다, 반 or 조금, where they agree. 좀 counts only when nothing else is said. */
function portionAmong(loose: AmountToken[]): Amount | null {
  const said = loose.filter(({role}) => role !== 'please');
  const portion = (said[0] ?? loose[0])?.amount ?? null;
  return said.every(({amount}) => amount.kind === portion?.kind)
    ? portion
    : VAGUE;
}

/** Which of the amounts said about one item is its quantity, and which its size. */
export function quantityOf(
  source: Source,
  amounts: AmountToken[],
  isRequest: boolean,
): Quantity {
  const exact = amounts.filter(isExact);
  const loose = amounts.filter(
    it => !isExact(it) && !(it.role === 'please' && isRequest),
  );
  const quantities = quantitiesAmong(exact);
  const quantity = quantities[0];
  const vagueCount = loose.find(token => unitOf(token) !== null);
  if (vagueCount && (!quantity || isMeasure(quantity))) {
    return {amount: vagueCount.amount, size: sizeOf(source, exact)};
  }
  const size = sizeOf(
    source,
    exact.filter(token => !quantities.includes(token)),
  );
  if (!quantity) {
    return {amount: portionAmong(loose), size};
  }
  // `한 판에 30개` answers a question about the pack, and the last number counts.
  if (source.asking === 'amount' && exact.length === 2 && exact[0]?.particle) {
    return {amount: lastOf(exact)?.amount ?? null, size: null};
  }
  const isAmbiguous =
    quantities.length > 1 || loose.some(({amount}) => amount.kind === 'half');
  return {amount: isAmbiguous ? VAGUE : quantity.amount, size};
}

import type {Amount} from '../../../types/command';
import {quantityLabel} from '../../../utils/quantity';
import {readNumbers} from '../readers/number';
import type {AmountToken, Source} from '../tokens';
import {CONTENT_COUNTERS, SPECIFICATIONS} from '../words/counters';
import type {Entry} from './entries';
import {isMeasure, unitOf} from './numbersInNames';

export interface Quantity {
  amount: Amount | null;
  size: string | null;
}

const VAGUE: Amount = {kind: 'vague', unit: null};

function sizeLabel({typed}: Source, token: AmountToken): string {
  const {amount} = token;
  return amount.kind === 'exact' && isMeasure(token)
    ? quantityLabel(amount.quantity, amount.unit ?? '')
    : typed.slice(token.start, token.stemEnd);
}

/** `우유 2꾸리`: a number before an unknown counter is an amount we cannot read. */
export function unreadCountAt(name: string): number {
  const gap = Math.max(name.lastIndexOf(' '), 0);
  const starts = [gap, name.lastIndexOf(' ', gap - 1)].filter(at => at > 0);
  const found = starts.find(at =>
    readNumbers(name, at + 1).some(({end, form}) => {
      const rest = name.slice(end);
      const isCount =
        form === 'digits' ? /^ ?[가-힣]{1,3}$/ : /^ [가-힣]{1,3}$/;
      return (
        form !== 'sino' && isCount.test(rest) && !SPECIFICATIONS.at(rest, 0)
      );
    }),
  );
  return found ?? -1;
}

/** Which of the amounts said about one item is its quantity, and which its size. */
export function quantityOf(
  source: Source,
  {amounts}: Entry,
  isRequest: boolean,
): Quantity {
  const exact = amounts.filter(({amount}) => amount.kind === 'exact');
  const [first, second] = exact;
  const counts = exact.filter(
    token => !isMeasure(token) && token.role !== 'size',
  );
  const holds =
    counts.length === 2 &&
    first?.inDigits &&
    second &&
    CONTENT_COUNTERS.has(unitOf(first) ?? '') &&
    unitOf(first) !== unitOf(second);
  const quantities =
    counts.length > 0
      ? counts.slice(holds ? 1 : 0)
      : exact.filter(({role}) => role !== 'size');
  const sizes = exact.filter(token => !quantities.includes(token));
  const size = sizes.map(token => sizeLabel(source, token)).join(' ') || null;
  const loose = amounts.filter(
    ({amount, role}) =>
      amount.kind !== 'exact' && !(role === 'please' && isRequest),
  );
  const vagueCount = loose.find(token => unitOf(token) !== null);
  const [quantity, another] = quantities;
  if (vagueCount && (!quantity || isMeasure(quantity))) {
    return {
      amount: vagueCount.amount,
      size: exact.map(token => sizeLabel(source, token)).join(' ') || null,
    };
  }
  if (!quantity) {
    const said = loose.filter(({role}) => role !== 'please');
    const portion =
      said.length > 1 &&
      said.some(it => it.amount.kind !== said[0]?.amount.kind)
        ? VAGUE
        : (said[0] ?? loose[0])?.amount;
    return {amount: portion ?? null, size};
  }
  const halves = loose.some(({amount}) => amount.kind === 'half');
  // `한 판에 30개` answers a question about the pack, and the last number counts.
  const answer =
    source.asking === 'amount' ? exact[exact.length - 1] : undefined;
  if (answer && first?.particle && exact.length === 2) {
    return {amount: answer.amount, size: null};
  }
  return {amount: another || halves ? VAGUE : quantity.amount, size};
}

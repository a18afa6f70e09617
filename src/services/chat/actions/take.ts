import type {DraftCommand} from '../../../types/dialogue';
import type {TakeKind} from '../../../types/stock';
import type {StockPlan} from '../../stock/stockPlan';
import type {Lots} from './findLots';
import {type Done, done, doubt, type Outcome} from './outcome';
import {type Portions, portionsFor, totalIn} from './portions';

export function takePortions(
  plan: StockPlan,
  {portions}: Portions,
  kind: TakeKind,
): Done {
  portions.forEach(({lot, quantity}) => plan.take(lot.id, kind, quantity, lot));
  return done(portions.map(({lot}) => lot));
}

export function take(
  plan: StockPlan,
  command: DraftCommand,
  found: Lots,
  kind: TakeKind,
): Outcome {
  const {date, amount, lotIds} = command;
  // `오늘까지인 우유` picks a lot by its date.
  const [first, ...rest] =
    date && !lotIds ? found.filter(lot => lot.date === date.day) : found;
  if (!first) {
    return doubt('whichLot', found);
  }
  const lots: Lots = [first, ...rest];
  const shares = portionsFor(plan, lots, command);
  if (shares.kind === 'doubt') {
    return shares;
  }
  const taken = shares.portions.map(({lot}) => lot);
  const unit = taken[0]?.unit ?? first.unit;
  return {
    ...takePortions(plan, shares, kind),
    tookDefault: amount === null,
    onlyRemained:
      shares.fellShort && amount
        ? {quantity: Math.round(totalIn(unit, taken)), unit}
        : undefined,
  };
}

import type {DraftCommand} from '../../../types/dialogue';
import type {TakeKind} from '../../../types/stock';
import type {StockPlan} from '../../stock/stockPlan';
import type {Lots} from './findLots';
import {type Done, done, doubt, type Outcome} from './outcome';
import {countedAlike, type Portions, portionsFor, totalIn} from './portions';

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
  const {date, amount, lotIds, someLots} = command;
  const isOtherDate = date !== null && found[0].date !== date.day;
  if (!lotIds && (isOtherDate || (someLots && found.length > 1))) {
    return doubt('whichLot', found);
  }
  const lots = countedAlike(found, amount);
  const shares = portionsFor(plan, lots, command);
  if (shares.kind === 'doubt') {
    return shares;
  }
  const taken = shares.portions.map(({lot}) => lot);
  const unit = taken[0]?.unit ?? lots[0].unit;
  return {
    ...takePortions(plan, shares, kind),
    tookDefault: amount === null,
    onlyRemained:
      shares.fellShort && amount
        ? {quantity: Math.round(totalIn(unit, taken)), unit}
        : undefined,
  };
}

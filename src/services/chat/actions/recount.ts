import type {DraftCommand} from '../../../types/dialogue';
import type {StockPlan} from '../../stock/stockPlan';
import type {Lots} from './findLots';
import {declined, done, doubt, type Outcome} from './outcome';
import {
  blockingLot,
  countedAlike,
  openPack,
  ratio,
  spread,
  totalIn,
  unitMeant,
} from './portions';
import {isSayable} from './slots';
import {take, takePortions} from './take';

/** `계란 3개 남았어`: a drop is recorded as use, and a rise goes to the latest lot. */
export function recount(
  plan: StockPlan,
  command: DraftCommand,
  found: Lots,
): Outcome {
  const {amount, packSize} = command;
  const lots = countedAlike(found, amount);
  if (amount?.kind === 'half') {
    return take(plan, {...command, date: null}, lots, 'use');
  }
  if (
    amount?.kind !== 'exact' ||
    !(amount.quantity === 0 || isSayable(amount.quantity))
  ) {
    return doubt('amount', lots, lots[0].unit);
  }
  const unit = unitMeant(amount, lots[0]);
  const blocking =
    lots.find(lot => ratio(lot.unit, unit) === null) ??
    blockingLot(lots, amount.quantity, unit);
  if (blocking) {
    const opened = openPack(plan, lots, blocking, unit, packSize);
    const outcome = Array.isArray(opened)
      ? recount(plan, command, opened)
      : opened;
    return outcome.kind === 'declined' ? done([blocking]) : outcome;
  }
  const drop = totalIn(unit, lots) - amount.quantity;
  if (drop > 0) {
    const shares = spread(lots, drop, unit);
    return shares.kind === 'doubt' ? shares : takePortions(plan, shares, 'use');
  }
  const latest = lots[lots.length - 1] ?? lots[0];
  const quantity = Math.round(
    latest.quantity - drop / (ratio(latest.unit, unit) ?? 1),
  );
  if (quantity === latest.quantity) {
    return declined('noChange', lots);
  }
  return isSayable(quantity)
    ? done([plan.edit(latest.id, {quantity})])
    : doubt('amount', lots, latest.unit);
}

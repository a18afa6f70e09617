import type {DraftCommand} from '../../../types/dialogue';
import type {Item, ItemFields} from '../../../types/stock';
import type {StockPlan} from '../../stock/stockPlan';
import type {Lots} from './findLots';
import {declined, done, doubt, type Outcome} from './outcome';
import {dateFields, destinationOf, newQuantity, unitOf} from './slots';

function differs(lot: Item, patch: Partial<ItemFields>): boolean {
  return (Object.keys(patch) as (keyof ItemFields)[]).some(
    field => patch[field] !== lot[field],
  );
}

/** Sets fields outright. With `lotIds` the command's name is the new name. */
export function edit(
  plan: StockPlan,
  command: DraftCommand,
  lots: Lots,
): Outcome {
  const {name, amount, size, date, place, lotIds, everyLot} = command;
  const newName = lotIds ? name : null;
  const setsAmount = amount !== null && amount.kind !== 'all';
  if (!newName && !setsAmount && !date && !place) {
    return declined('openToChange', lots);
  }
  if (lots.length > 1 && !everyLot && amount?.kind !== 'all') {
    return doubt('whichLot', lots);
  }
  const quantity = newQuantity(amount);
  if (quantity === null) {
    return doubt('amount', [], unitOf(amount) ?? lots[0].unit);
  }
  if (date && !date.day) {
    return doubt('date');
  }
  const placeId = place && destinationOf(plan, command);
  if (placeId && typeof placeId !== 'string') {
    return placeId;
  }
  const edited = lots.flatMap(lot => {
    const patch: Partial<ItemFields> = {
      ...(newName ? {name: newName} : {}),
      ...(setsAmount
        ? {
            quantity:
              amount.kind === 'half' ? Math.ceil(lot.quantity / 2) : quantity,
            unit: unitOf(amount) ?? lot.unit,
          }
        : {}),
      ...(size && !lot.memo ? {memo: size} : {}),
      ...(date ? dateFields(date, lot.dateKind) : {}),
      ...(placeId ? {placeId} : {}),
    };
    return differs(lot, patch) ? [plan.edit(lot.id, patch)] : [];
  });
  return edited.length > 0 ? done(edited) : declined('noChange', lots);
}

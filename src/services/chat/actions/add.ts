import {DEFAULT_UNIT} from '../../../constants/units';
import {MAX_MEMO_LENGTH} from '../../../constants/limits';
import type {DraftCommand} from '../../../types/dialogue';
import type {StockPlan} from '../../stock/stockPlan';
import {done, doubt, type Outcome} from './outcome';
import {dateFields, destinationOf, newQuantity, unitOf} from './slots';

export function add(plan: StockPlan, command: DraftCommand): Outcome {
  const {name, amount, date, size} = command;
  if (command.mayBeMove) {
    return doubt('newOrMoved');
  }
  const quantity = newQuantity(amount);
  if (quantity === null) {
    return doubt('amount', [], unitOf(amount));
  }
  if (date && !date.day) {
    return doubt('date');
  }
  const placeId = destinationOf(plan, command);
  if (typeof placeId !== 'string') {
    return placeId;
  }
  return done([
    plan.add({
      name: name ?? '',
      quantity,
      unit: unitOf(amount) ?? DEFAULT_UNIT,
      placeId,
      ...dateFields(date),
      memo: size?.slice(0, MAX_MEMO_LENGTH) ?? '',
    }),
  ]);
}

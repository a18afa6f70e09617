import type {DraftCommand} from '../../../types/dialogue';
import type {StockPlan} from '../../stock/stockPlan';
import type {Lots} from './findLots';
import {declined, done, doubt, type Outcome} from './outcome';
import {countedAlike, portionsFor} from './portions';
import {dateFields, destinationOf} from './slots';

export function move(
  plan: StockPlan,
  command: DraftCommand,
  lots: Lots,
): Outcome {
  const {amount, everyLot} = command;
  // A date that the lot already has only said which one.
  const date =
    command.date?.day === lots[0].date && lots[0].date !== null
      ? null
      : command.date;
  if (!amount && lots.length > 1 && !everyLot) {
    return doubt('whichLot', lots);
  }
  const shares = portionsFor(plan, countedAlike(lots, amount), {
    ...command,
    amount: amount ?? {kind: 'all'},
  });
  if (shares.kind === 'doubt') {
    return shares;
  }
  if (date && !date.day) {
    return doubt('date');
  }
  const placeId = destinationOf(plan, command);
  if (typeof placeId !== 'string') {
    return placeId;
  }
  if (lots.every(lot => lot.placeId === placeId)) {
    return declined('noChange', lots);
  }
  return done(
    shares.portions.map(({lot, quantity}) => {
      const moved = plan.move(lot.id, placeId, quantity, lot);
      return date
        ? plan.edit(moved.id, dateFields(date, moved.dateKind))
        : moved;
    }),
  );
}

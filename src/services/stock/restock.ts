import type {Item, ItemFields, UsageEvent} from '../../types/stock';
import {newLot} from '../../utils/itemDraft';

/** A new lot, as large as the used-up one first was, without its date or memo. */
export function restockFields(
  {name, unit, placeId}: Item,
  usage: readonly UsageEvent[],
): ItemFields {
  // The unit can change on the way: 1 kg is used up as 700 g.
  const added = usage.find(event => event.kind === 'add' && !event.undoneAt);
  return newLot({
    name,
    placeId,
    unit: added?.unit ?? unit,
    quantity: added?.quantity,
  });
}

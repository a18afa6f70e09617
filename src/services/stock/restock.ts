import type {Item, ItemFields, UsageEvent} from '../../types/stock';
import {newLot} from '../../utils/itemDraft';

/** A new lot, as large as the used-up one first was, without its date or memo. */
export function restockFields(
  {name, unit, placeId}: Item,
  usage: readonly UsageEvent[],
): ItemFields {
  const added = usage.find(
    event => event.kind === 'add' && event.unit === unit && !event.undoneAt,
  );
  return newLot({name, placeId, unit, quantity: added?.quantity});
}

import type {InterfaceText} from '../constants/text';
import type {StockChange} from '../types/stock';
import {quantityLabel} from './quantity';

/** A change in a few words, such as "Used 사과 2개". */
export function changeLabel(
  {items, events}: StockChange,
  text: InterfaceText,
): string {
  const {changes} = text.inventory;
  const item = items[0]?.after;
  if (!item || items.length > 1) {
    return changes.several(items.length);
  }
  const event = events[0]?.after;
  if (event && events.length === 1) {
    return changes[event.kind](
      `${item.name} ${quantityLabel(event.quantity, event.unit)}`,
    );
  }
  return changes[item.status === 'deleted' ? 'delete' : 'edit'](item.name);
}

import type {Item} from '../types/stock';
import {useStore} from './ServicesContext';

const indexes = new WeakMap<readonly Item[], Map<string, Item>>();

/** Made once for each version of the stock, however many cards are asking. */
function indexOf(items: readonly Item[]): Map<string, Item> {
  const index =
    indexes.get(items) ?? new Map(items.map(item => [item.id, item]));
  indexes.set(items, index);
  return index;
}

/** Undefined once the item has left the stock. */
export function useActiveItem(itemId: string | undefined): Item | undefined {
  return useStore(({items}) =>
    itemId ? indexOf(items).get(itemId) : undefined,
  );
}

import {restockFields} from '../services/stock/restock';
import type {Item} from '../types/stock';
import {isOpenPlace} from '../utils/places';
import {useServices, useStore} from './ServicesContext';

interface Restock {
  /** Whether a lot of this name has come in since this one ran out. */
  restocked: boolean;
  placeDeleted: boolean;
  restock: () => Promise<unknown>;
}

export function useRestock(item: Item): Restock {
  const {stock} = useServices();
  return {
    restocked: useStore(({items}) =>
      items.some(
        other =>
          other.normalizedName === item.normalizedName &&
          other.createdAt >= item.updatedAt,
      ),
    ),
    placeDeleted: useStore(({places}) => !isOpenPlace(places, item.placeId)),
    restock: async () =>
      stock.add(restockFields(item, await stock.usageOf(item.id))),
  };
}

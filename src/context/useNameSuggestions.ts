import {useMemo} from 'react';
import {createSearch} from '../services/stock/search';
import {sortItems} from '../services/stock/sorts';
import type {Item} from '../types/stock';
import {normalizeName} from '../utils/names';
import {useServices, useStore} from './ServicesContext';
import {useArchive} from './useArchive';

const MOST_SUGGESTIONS = 6;

/** The latest lot of each name, in stock or used up, without its memo. */
function latestLots(items: readonly Item[]): Item[] {
  const byName = new Map<string, Item>();
  for (const item of sortItems(items, 'recent')) {
    if (!byName.has(item.normalizedName)) {
      byName.set(item.normalizedName, item.memo ? {...item, memo: ''} : item);
    }
  }
  return [...byName.values()];
}

/** Earlier items whose name may be the one being typed. */
export function useNameSuggestions(typed: string): readonly Item[] {
  const items = useStore(state => state.items);
  const usedUp = useArchive(useServices().stock.recentlyDepleted).value;
  const search = useMemo(
    () => createSearch(latestLots([...(usedUp ?? []), ...items])),
    [usedUp, items],
  );
  return normalizeName(typed) ? search(typed).slice(0, MOST_SUGGESTIONS) : [];
}

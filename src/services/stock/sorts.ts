import type {ItemSort} from '../../types/inventory';
import type {Item} from '../../types/stock';
import {byDate} from './urgency';

/**
 * Korean order without Intl: numbers by value, then Hangul, then the Latin
 * alphabet with its accented letters in their places.
 */
function nameKey({normalizedName}: Item): string {
  return normalizedName
    .normalize('NFD')
    .replace(/\d+/g, digits => digits.padStart(12, '0'))
    .replace(/[a-z]/g, '\uffff$&');
}

function inNameOrder(items: readonly Item[]): Item[] {
  return items
    .map(item => ({item, key: nameKey(item)}))
    .sort((a, b) =>
      a.key === b.key ? byDate(a.item, b.item) : a.key < b.key ? -1 : 1,
    )
    .map(({item}) => item);
}

export function sortItems(items: readonly Item[], sort: ItemSort): Item[] {
  switch (sort) {
    case 'date':
      return [...items].sort(byDate);
    case 'name':
      return inNameOrder(items);
    case 'recent':
      // Reversed first, for the items of one message, which share a time.
      return [...items].reverse().sort((a, b) => b.createdAt - a.createdAt);
  }
}

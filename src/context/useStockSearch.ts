import {useEffect, useMemo, useState} from 'react';
import {itemsNear} from '../services/stock/nearNames';
import {createHighlighter, createSearch} from '../services/stock/search';
import {sortItems} from '../services/stock/sorts';
import type {Highlighter, ItemSort} from '../types/inventory';
import type {Item} from '../types/stock';
import {tidyName} from '../utils/names';
import {useShownItems} from './useShownItems';

const MOST_NEAR_NAMES = 5;
const SYLLABLE_PAUSE_MS = 500;

export interface StockSearch {
  /** The query that the matches are for. It can be a moment behind the field. */
  query: string;
  /** In every place. */
  matches: readonly Item[];
  /** Only when nothing matches. */
  nearNames: string[];
  highlight: Highlighter;
}

/** Whether the only change is to the last syllable, or the start of a new one. */
function isComposing(before: string, after: string): boolean {
  return (
    before !== '' &&
    /[ㄱ-ㅣ가-힣]$/.test(after) &&
    Math.abs(after.length - before.length) <= 1 &&
    after.startsWith(before.slice(0, -1))
  );
}

export function useStockSearch(typed: string, sort: ItemSort): StockSearch {
  const items = useShownItems();
  const search = useMemo(
    () => createSearch(sortItems(items, sort)),
    [items, sort],
  );
  const [query, setQuery] = useState(typed);
  const matches = useMemo(() => search(query), [search, query]);

  // Phone keypads pass through other syllables, as 비 on the way to 바, so a
  // syllable that matches nothing gets a moment to become one that does.
  const waiting =
    typed !== query &&
    matches.length > 0 &&
    isComposing(query, typed) &&
    search(typed).length === 0;
  if (typed !== query && !waiting) {
    setQuery(typed);
  }
  useEffect(() => {
    if (waiting) {
      const timer = setTimeout(() => setQuery(typed), SYLLABLE_PAUSE_MS);
      return () => clearTimeout(timer);
    }
  }, [waiting, typed]);

  const highlight = useMemo(() => createHighlighter(query), [query]);
  return useMemo(() => {
    const near = matches.length === 0 ? itemsNear(query, items) : [];
    const names = new Set(near.map(({name}) => name));
    return {
      query: tidyName(query),
      matches,
      nearNames: [...names].slice(0, MOST_NEAR_NAMES),
      highlight,
    };
  }, [query, matches, items, highlight]);
}

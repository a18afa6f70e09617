import {disassemble, getChoseong} from 'es-hangul';
import type {Highlighter} from '../../types/inventory';
import type {Item} from '../../types/stock';
import {lineScanner} from './lineScanner';
import {normalizeQuery, queryPattern} from './queryPattern';

interface SearchKey {
  item: Item;
  /** The normalized name, a space, and the normalized memo. */
  text: string;
  keystrokes: string;
  initials: string;
}

/** Exact names, then names that start with the query, then the rest. */
export type ItemSearch = (query: string) => readonly Item[];

/** The initials that a query opens with, or else all up to its first one. */
const OPENING = /^(?:([ㄱ-ㅎ]+)|[^ㄱ-ㅎ]+)/;
const LONE_VOWEL = /[ㅏ-ㅣ]/;
/** These can be two keys, the second of which opens the next syllable. */
const DOUBLED_FINAL = /[ㄲㅆ]$/;

/** Items are never changed in place, so a key lasts as long as its item. */
const keyCache = new WeakMap<Item, SearchKey>();

function keyOf(item: Item): SearchKey {
  let key = keyCache.get(item);
  if (!key) {
    const text = [item.name, item.memo].map(normalizeQuery).join(' ');
    const initials = disassemble(getChoseong(text, {keepNonHangul: true}));
    key = {item, text, keystrokes: disassemble(text), initials};
    keyCache.set(item, key);
  }
  return key;
}

/**
 * Searches names and memos; equal matches keep the order of `items`. A scan
 * for the query's opening settles most queries, and spares the others from
 * trying their pattern on every item.
 */
export function createSearch(items: readonly Item[]): ItemSearch {
  const keys = items.map(keyOf);
  const scanKeystrokes = lineScanner(keys, key => key.keystrokes);
  const scanInitials = lineScanner(keys, key => key.initials);

  return query => {
    const typed = normalizeQuery(query);
    const [opening, initials] = OPENING.exec(typed) ?? [];
    if (!opening) {
      return items;
    }
    const keystrokes = disassemble(opening);
    const needle = initials
      ? keystrokes
      : keystrokes.replace(DOUBLED_FINAL, '');
    const settled =
      opening === typed && needle === keystrokes && !LONE_VOWEL.test(typed);
    const pattern = settled ? null : new RegExp(queryPattern(typed));
    const exact: Item[] = [];
    const starting: Item[] = [];
    const rest: Item[] = [];
    const scan = initials ? scanInitials : scanKeystrokes;
    scan(needle, ({item, text}, offset) => {
      const at = pattern ? text.search(pattern) : offset;
      if (at > 0) {
        rest.push(item);
      } else if (at === 0) {
        (item.normalizedName === typed ? exact : starting).push(item);
      }
    });
    return exact.concat(starting, rest);
  };
}

export function createHighlighter(query: string): Highlighter {
  const pattern = new RegExp(queryPattern(normalizeQuery(query), '\\s*'), 'i');
  return text => {
    const match = pattern.exec(text);
    return match?.[0]
      ? {start: match.index, end: match.index + match[0].length}
      : null;
  };
}

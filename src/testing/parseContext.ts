import {BUILT_IN_PLACE_IDS} from '../constants/places';
import type {ParseContext} from '../services/parser/reading';

/** Tuesday 2026-03-10, the built-in places, and no open question. */
export function parseContext(stockNames: string[] = []): ParseContext {
  return {
    today: '2026-03-10',
    places: BUILT_IN_PLACE_IDS.map((id, sortOrder) => ({
      id,
      name: id,
      builtIn: true,
      sortOrder,
      deleted: false,
    })),
    stockNames: new Set(stockNames),
    asking: null,
  };
}

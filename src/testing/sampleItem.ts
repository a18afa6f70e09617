import type {Item} from '../types/stock';
import {newId} from '../utils/ids';
import {normalizeName} from '../utils/names';

/** An active item for tests of pure functions; it is in no store. */
export function sampleItem(fields: Partial<Item> = {}): Item {
  const {name = '사과', date = null} = fields;
  return {
    id: newId(),
    name,
    normalizedName: normalizeName(name),
    quantity: 100,
    unit: '개',
    placeId: 'fridge',
    dateKind: date ? 'checkBy' : 'none',
    date,
    dateEstimated: false,
    memo: '',
    status: 'active',
    createdAt: 0,
    updatedAt: 0,
    ...fields,
  };
}

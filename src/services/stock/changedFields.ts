import type {ItemFields} from '../../types/stock';
import {tidyFields} from './validation';

/** Saving only these leaves alone whatever else has changed in the meantime. */
export function changedFields(
  before: ItemFields,
  after: ItemFields,
): Partial<ItemFields> {
  const original = tidyFields(before);
  return Object.fromEntries(
    Object.entries(tidyFields(after)).filter(
      ([field, value]) => value !== original[field as keyof ItemFields],
    ),
  );
}

import {changedFields} from '../services/stock/changedFields';
import {type FieldProblems, fieldProblems} from '../services/stock/validation';
import type {ItemFields} from '../types/stock';
import {useServices} from './ServicesContext';

export interface ItemSaver {
  problems: (fields: ItemFields) => FieldProblems;
  isChanged: (fields: ItemFields) => boolean;
  save: (fields: ItemFields) => Promise<void>;
}

/** For a form that opened with `initial`, to edit `itemId` or else to add. */
export function useItemSaver(
  initial: ItemFields,
  itemId: string | undefined,
): ItemSaver {
  const {stock, store} = useServices();
  const isChanged = (fields: ItemFields): boolean =>
    Object.keys(changedFields(initial, fields)).length > 0;
  return {
    isChanged,
    problems: fields =>
      fieldProblems(fields, store.get().places, {isNew: !itemId}),
    async save(fields) {
      if (!itemId) {
        await stock.add(fields);
      } else if (isChanged(fields)) {
        await stock.edit(itemId, changedFields(initial, fields));
      }
    },
  };
}

import {DEFAULT_UNIT} from '../constants/units';
import type {ItemDraft} from '../types/inventory';
import type {ItemFields} from '../types/stock';
import type {Day} from '../types/time';
import {fromHundredths, ONE} from './quantity';
import {readDay} from './typedDay';
import {readQuantity} from './typedQuantity';

export function draftOf(fields: ItemFields): ItemDraft {
  const {name, unit, placeId, dateKind, dateEstimated, memo} = fields;
  const quantity = String(fromHundredths(fields.quantity));
  const date = fields.date ?? '';
  return {name, quantity, unit, placeId, dateKind, date, dateEstimated, memo};
}

/** What cannot be read is passed on as a value that the stock rules refuse. */
export function fieldsOf(draft: ItemDraft, today: Day): ItemFields {
  return {
    ...draft,
    quantity: readQuantity(draft.quantity, draft.unit) ?? NaN,
    date:
      draft.dateKind === 'none'
        ? null
        : (readDay(draft.date, today) ?? draft.date),
  };
}

/** One piece, with no date and no memo, unless told otherwise. */
export function newLot({
  name,
  placeId,
  quantity = ONE,
  unit = DEFAULT_UNIT,
}: Pick<ItemFields, 'name' | 'placeId'> &
  Partial<Pick<ItemFields, 'quantity' | 'unit'>>): ItemFields {
  return {
    name,
    quantity,
    unit,
    placeId,
    dateKind: 'none',
    date: null,
    dateEstimated: false,
    memo: '',
  };
}

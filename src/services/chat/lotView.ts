import {TEXT} from '../../constants/text';
import type {LotView} from '../../types/chat';
import type {Item, Place} from '../../types/stock';
import {placeLabel} from '../../utils/labels';

export function placeOf(
  placeId: string,
  places: readonly Place[],
): LotView['place'] {
  return {
    id: placeId,
    name: places.find(({id}) => id === placeId)?.name ?? placeId,
  };
}

/** Chips send Korean, whatever language their labels are in. */
export function placeWord(place: LotView['place']): string {
  return placeLabel(place, TEXT.ko);
}

export function viewOf(item: Item, places: readonly Place[]): LotView {
  const {id, name, quantity, unit, date, dateKind, dateEstimated, memo} = item;
  const place = placeOf(item.placeId, places);
  return {
    itemId: id,
    name,
    quantity,
    unit,
    place,
    date,
    dateKind,
    dateEstimated,
    memo,
  };
}

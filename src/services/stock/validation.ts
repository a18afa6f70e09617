import {
  MAX_MEMO_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_UNIT_LENGTH,
} from '../../constants/limits';
import {TEXT} from '../../constants/text';
import {measureNamed} from '../../constants/units';
import type {FieldProblem, ItemFields, Place} from '../../types/stock';
import {isDay} from '../../utils/days';
import {placeLabel} from '../../utils/labels';
import {characterCount, normalizeName, tidyName} from '../../utils/names';
import {isOpenPlace} from '../../utils/places';

export type FieldProblems = Partial<Record<keyof ItemFields, FieldProblem>>;

function hasLength(text: string, max: number): boolean {
  return text !== '' && characterCount(text) <= max;
}

/** The fields as they are stored: trimmed, with date and kind in step. */
export function tidyFields(fields: ItemFields): ItemFields {
  const {date, dateKind} = fields;
  const unit = tidyName(fields.unit);
  const datedKind = dateKind === 'none' ? 'checkBy' : dateKind;
  return {
    name: tidyName(fields.name),
    quantity: fields.quantity,
    unit: measureNamed(unit) ?? unit,
    placeId: fields.placeId,
    date,
    dateKind: date === null ? 'none' : datedKind,
    dateEstimated: date !== null && fields.dateEstimated,
    memo: fields.memo.normalize('NFC').trim(),
  };
}

/** Only an item that is already in stock may go to 0. */
export function fieldProblems(
  input: ItemFields,
  places: readonly Place[],
  {isNew}: {isNew: boolean},
): FieldProblems {
  const {name, quantity, unit, placeId, date, memo} = tidyFields(input);
  const problems: FieldProblems = {};
  if (!hasLength(name, MAX_NAME_LENGTH)) {
    problems.name = name ? 'nameTooLong' : 'nameEmpty';
  }
  const least = isNew ? 1 : 0;
  if (
    !Number.isInteger(quantity) ||
    quantity < least ||
    quantity > MAX_QUANTITY
  ) {
    problems.quantity = 'quantityInvalid';
  }
  if (!hasLength(unit, MAX_UNIT_LENGTH)) {
    problems.unit = 'unitInvalid';
  }
  if (!isOpenPlace(places, placeId)) {
    problems.placeId = 'placeMissing';
  }
  if (date !== null && !isDay(date)) {
    problems.date = 'dateInvalid';
  }
  if (characterCount(memo) > MAX_MEMO_LENGTH) {
    problems.memo = 'memoTooLong';
  }
  return problems;
}

/** The place that goes by this name in either language. */
export function placeNamed(
  name: string,
  places: readonly Place[],
): Place | undefined {
  const wanted = normalizeName(name);
  return places.find(
    place =>
      !place.deleted &&
      Object.values(TEXT).some(
        text => normalizeName(placeLabel(place, text)) === wanted,
      ),
  );
}

export function placeNameProblem(
  name: string,
  otherPlaces: readonly Place[],
): 'placeNameInvalid' | 'placeNameTaken' | null {
  if (!hasLength(tidyName(name), MAX_PLACE_NAME_LENGTH)) {
    return 'placeNameInvalid';
  }
  return placeNamed(name, otherPlaces) ? 'placeNameTaken' : null;
}

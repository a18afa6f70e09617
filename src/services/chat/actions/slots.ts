import {MAX_NAME_LENGTH} from '../../../constants/limits';
import type {Amount, SaidDate} from '../../../types/command';
import type {DraftCommand} from '../../../types/dialogue';
import type {DateKind, Hundredths, ItemFields} from '../../../types/stock';
import {characterCount} from '../../../utils/names';
import {ONE} from '../../../utils/quantity';
import type {StockPlan} from '../../stock/stockPlan';
import {placeNamed, placeNameProblem} from '../../stock/validation';
import {doubt, type Doubtful} from './outcome';

/** In chat, anything over 9999 is more likely a slip than a quantity. */
const MOST_SAID = 999_900;
const HALF = 50;

export function nameDoubt(name: string | null): Doubtful | null {
  if (name === null) {
    return doubt('name');
  }
  return characterCount(name) > MAX_NAME_LENGTH ? doubt('nameTooLong') : null;
}

export function isSayable(quantity: Hundredths): boolean {
  return quantity > 0 && quantity <= MOST_SAID;
}

/** The quantity of a new lot, or null when it must be asked. */
export function newQuantity(amount: Amount | null): Hundredths | null {
  switch (amount?.kind) {
    case 'exact':
      return isSayable(amount.quantity) ? amount.quantity : null;
    case 'vague':
      return null;
    case 'half':
      return HALF;
    default:
      return ONE;
  }
}

export function unitOf(amount: Amount | null): string | null {
  return amount && 'unit' in amount ? amount.unit : null;
}

/** A new date keeps the lot's kind unless one is said. */
export function dateFields(
  date: SaidDate | null,
  present: DateKind = 'none',
): Pick<ItemFields, 'date' | 'dateKind' | 'dateEstimated'> {
  if (!date?.day) {
    return {date: null, dateKind: 'none', dateEstimated: false};
  }
  const dateKind = date.kind ?? (present === 'none' ? 'checkBy' : present);
  return {date: date.day, dateKind, dateEstimated: date.estimated};
}

/** The id of the place a command puts things in, which is created if agreed. */
export function destinationOf(
  plan: StockPlan,
  {place, createsPlace}: DraftCommand,
): string | Doubtful {
  const places = plan.openPlaces();
  if (!place) {
    return doubt('place');
  }
  const found =
    places.find(({id}) => id === place.id) ?? placeNamed(place.name, places);
  if (found) {
    return found.id;
  }
  if (place.id !== null || placeNameProblem(place.name, places)) {
    return doubt('place');
  }
  return createsPlace ? plan.addPlace(place.name).id : doubt('newPlace');
}

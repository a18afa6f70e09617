import {BUILT_IN_PLACE_IDS} from '../constants/places';
import type {InterfaceText} from '../constants/text';
import type {DateKind, Place} from '../types/stock';
import type {Day} from '../types/time';
import {dayMoment} from './days';
import {Refusal} from './refusal';

export function placeLabel(
  place: Pick<Place, 'id' | 'name'>,
  text: InterfaceText,
): string {
  const unrenamed = BUILT_IN_PLACE_IDS.find(
    id => id === place.id && id === place.name,
  );
  return unrenamed ? text.stock.places[unrenamed] : place.name;
}

/** With its weekday, and with its year when that is not today's. */
export function dayLabel(day: Day, today: Day, text: InterfaceText): string {
  const {dayFormat, dayWithYearFormat, weekdays} = text.stock;
  const value = dayMoment(day);
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  const format = thisYear ? dayFormat : dayWithYearFormat;
  return value.format(format.replace('ddd', `[${weekdays[value.day()]}]`));
}

export function dateLabel(
  kind: DateKind,
  day: Day,
  today: Day,
  text: InterfaceText,
): string {
  return `${text.stock.dateKinds[kind]} ${dayLabel(day, today, text)}`;
}

/** What to tell the user when a write was refused or failed. */
export function failureLabel(error: unknown, text: InterfaceText): string {
  return error instanceof Refusal
    ? text.stock.refusals[error.reason]
    : text.stock.saveFailed;
}

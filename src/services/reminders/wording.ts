import type {InterfaceText} from '../../constants/text';
import type {LiveStatusContent, ReminderContent} from '../../types/device';
import type {Item, Place} from '../../types/stock';
import {dayMoment, dayOf, daysUntil} from '../../utils/days';
import {dateLabel, placeLabel} from '../../utils/labels';
import {quantityLabel} from '../../utils/quantity';
import type {DatedItem} from '../stock/urgency';
import type {PlannedReminder} from './reminderPlan';

function joined(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function lotDetail(
  item: Item,
  places: readonly Place[],
  text: InterfaceText,
): string {
  const place = places.find(({id}) => id === item.placeId);
  return joined(
    place && placeLabel(place, text),
    quantityLabel(item.quantity, item.unit),
  );
}

/** Worded for the day on which it fires. */
export function reminderContent(
  {item, fireAt}: PlannedReminder,
  places: readonly Place[],
  text: InterfaceText,
): ReminderContent {
  const day = dayOf(fireAt);
  return {
    title: text.alerts.reminderTitle(item.name, daysUntil(item.date, day)),
    body: joined(
      lotDetail(item, places, text),
      dateLabel(item.dateKind, item.date, day, text),
      item.dateEstimated && text.stock.estimate,
    ),
  };
}

/** Dates, never "tomorrow": it cannot be updated while the app is closed. */
export function liveStatusContent(
  items: readonly DatedItem[],
  places: readonly Place[],
  text: InterfaceText,
): LiveStatusContent {
  return {
    title: text.alerts.liveStatusTitle,
    lines: items.map(item => ({
      name: item.name,
      detail: lotDetail(item, places, text),
      date: dayMoment(item.date).format('M/D'),
    })),
  };
}

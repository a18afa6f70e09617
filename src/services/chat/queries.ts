import {URGENT_DAYS} from '../../constants/limits';
import type {AnswerLink} from '../../types/chat';
import type {Item} from '../../types/stock';
import {dayLabel, placeLabel} from '../../utils/labels';
import {normalizeName} from '../../utils/names';
import {quantityLabel} from '../../utils/quantity';
import type {Query} from '../parser/reading';
import {itemsNear} from '../stock/nearNames';
import {byDate, dueWithin} from '../stock/urgency';
import {placeOf, viewOf} from './lotView';
import {queryIntent} from './records';
import {LISTED_LOTS, pastTheCard, type Response, type Turn} from './turn';

const SUGGESTED_NAMES = 3;

/** Exact names first, then the names that contain the word. */
function lotsNamed(names: string[], items: readonly Item[]): Item[] {
  const wanted = names.map(normalizeName);
  const found = items
    .filter(item => wanted.some(name => item.normalizedName.includes(name)))
    .sort(byDate);
  const isExact = (item: Item): boolean => wanted.includes(item.normalizedName);
  return [...found.filter(isExact), ...found.filter(item => !isExact(item))];
}

function namedText(
  {state, today, text}: Turn,
  names: string[],
  where: string | null,
  lots: Item[],
): string {
  const {answer} = text.replies;
  const [lot, other] = lots;
  if (lot) {
    const place = placeLabel(placeOf(lot.placeId, state.places), text);
    return other
      ? answer.several(lots.length)
      : answer.one(lot.name, place, quantityLabel(lot.quantity, lot.unit)) +
          (lot.date ? ` ${answer.until(dayLabel(lot.date, today, text))}` : '');
  }
  const asked = names.join(', ');
  if (where) {
    return answer.noneThere(asked, where);
  }
  const near = [
    ...new Set(itemsNear(asked, state.items).map(({name}) => name)),
  ].slice(0, SUGGESTED_NAMES);
  return [
    answer.none(asked),
    ...(near.length > 0 ? [answer.near(near.join(', '))] : []),
  ].join(' ');
}

function answerText(
  turn: Turn,
  {names, place, urgent}: Query,
  lots: Item[],
): string {
  const {state, text} = turn;
  const {answer} = text.replies;
  const count = lots.length;
  if (place && place.id === null) {
    return answer.noPlace(place.name);
  }
  const where = place?.id
    ? placeLabel(placeOf(place.id, state.places), text)
    : null;
  if (urgent) {
    return count > 0 ? answer.urgent(count) : answer.nothingUrgent;
  }
  if (names.length > 0) {
    return namedText(turn, names, where, lots);
  }
  if (where) {
    return count > 0 ? answer.place(where, count) : answer.emptyPlace(where);
  }
  return count > 0 ? answer.several(count) : answer.emptyStock;
}

export function answerQuery(turn: Turn, query: Query): Response {
  const {state, today} = turn;
  const {names, place, urgent} = query;
  const there = place
    ? state.items.filter(({placeId}) => placeId === place.id)
    : state.items;
  const due = urgent ? dueWithin(there, today, URGENT_DAYS) : there;
  const lots = names.length > 0 ? lotsNamed(names, due) : [...due].sort(byDate);
  const link: AnswerLink = urgent
    ? {to: 'expiring'}
    : {
        to: 'inventory',
        query: names.length === 1 ? names.join() : '',
        placeId: place?.id ?? null,
      };
  return {
    intent: queryIntent(query),
    text: answerText(turn, query, lots),
    reply: {
      kind: 'answer',
      lots: lots.slice(0, LISTED_LOTS).map(lot => viewOf(lot, state.places)),
      link: lots.length > LISTED_LOTS ? link : null,
    },
    itemIds: lots.map(({id}) => id),
    dialogue: pastTheCard(turn),
  };
}

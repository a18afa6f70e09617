import {DEFAULT_UNIT, MEASURES} from '../../constants/units';
import type {Amount} from '../../types/command';
import type {DraftCommand, Option} from '../../types/dialogue';
import type {Item} from '../../types/stock';
import {dayLabel, placeLabel} from '../../utils/labels';
import {normalizeName} from '../../utils/names';
import {openPlaces} from '../../utils/places';
import {quantityLabel, toHundredths} from '../../utils/quantity';
import type {Doubtful} from './actions/outcome';
import {placeOf, placeWord} from './lotView';
import type {Turn} from './turn';

const MOST_CANDIDATES = 6;
const COMMON_COUNTS = [1, 2, 3, 5];
const COMMON_MEASURES = [100, 200, 500];
const COMMON_PACKS = [6, 10, 12, 20, 30];
const COMMON_PACK_MEASURES = [200, 500, 1000];

const distinct = <T>(values: T[]): T[] => [...new Set(values)];

function placeOptions(
  {state, text}: Turn,
  placeIds: string[],
  slot: 'place' | 'from',
): Option[] {
  return distinct(placeIds).map(id => {
    const place = placeOf(id, state.places);
    return {
      label: placeLabel(place, text),
      say: placeWord(place),
      patch: {[slot]: place},
    };
  });
}

/** Where that name is already kept comes first. */
function destinations(turn: Turn, {name, action}: DraftCommand): Option[] {
  const {items, places} = turn.state;
  const wanted = normalizeName(name ?? '');
  const usual =
    action === 'add'
      ? items.filter(item => item.normalizedName === wanted)
      : [];
  const open = openPlaces(places);
  return placeOptions(
    turn,
    [...usual.map(it => it.placeId), ...open.map(it => it.id)],
    'place',
  );
}

function nameOptions(names: string[]): Option[] {
  return distinct(names)
    .slice(0, MOST_CANDIDATES)
    .map(name => ({label: name, say: name, name, patch: {name}}));
}

/** `하나 마셨어` is most likely about the reply just above. */
function justMentioned({state: {items, messages}}: Turn): string[] {
  const ids = messages[0]?.itemIds.slice(0, MOST_CANDIDATES) ?? [];
  return items.filter(({id}) => ids.includes(id)).map(({name}) => name);
}

function amountOptions(
  values: number[],
  unit: string,
  slot: 'amount' | 'packSize',
): Option[] {
  return values.map(value => {
    const amount: Amount = {kind: 'exact', quantity: toHundredths(value), unit};
    const label = quantityLabel(amount.quantity, unit);
    return {label, say: label, patch: {[slot]: amount}};
  });
}

function amounts(
  {text}: Turn,
  {lots, unit}: Doubtful,
  {action}: DraftCommand,
): Option[] {
  const measure = MEASURES.get(unit ?? '');
  const numbers = measure
    ? amountOptions(COMMON_MEASURES, measure.base, 'amount')
    : amountOptions(COMMON_COUNTS, unit ?? DEFAULT_UNIT, 'amount');
  const {half, all} = text.replies.chips;
  const shares: Option[] = [
    {label: half, say: '절반', patch: {amount: {kind: 'half'}}},
    {label: all, say: '전부', patch: {amount: {kind: 'all'}}},
  ];
  return lots.length > 0
    ? [...numbers, ...shares.slice(0, action === 'recount' ? 1 : 2)]
    : numbers;
}

function lotOptions({today, text}: Turn, lots: Item[]): Option[] {
  const each = lots
    .slice(0, MOST_CANDIDATES)
    .map(({id, name, quantity, unit, date}, index) => ({
      label: [
        name,
        quantityLabel(quantity, unit),
        date && dayLabel(date, today, text),
      ]
        .filter(Boolean)
        .join(' · '),
      say: `${index + 1}번째`,
      name,
      patch: {lotIds: [id]},
    }));
  const every = {
    label: text.replies.chips.all,
    say: '전부',
    patch: {lotIds: lots.map(({id}) => id), everyLot: true},
  };
  return lots.length > 1 ? [...each, every] : each;
}

/** The answers that a tap can give. */
export function optionsFor(
  turn: Turn,
  doubtful: Doubtful,
  command: DraftCommand,
): Option[] {
  const {doubt, lots, unit} = doubtful;
  switch (doubt) {
    case 'place':
      return destinations(turn, command);
    case 'whichPlace':
      return placeOptions(
        turn,
        lots.map(({placeId}) => placeId),
        'from',
      );
    case 'nearName':
      return nameOptions(lots.map(({name}) => name));
    case 'name':
      return command.action === 'add' ? [] : nameOptions(justMentioned(turn));
    case 'newOrMoved': {
      const {moved, bought} = turn.text.replies.chips;
      return [
        {
          label: moved,
          say: '옮겼어',
          patch: {action: 'move', mayBeMove: false},
        },
        {label: bought, say: '새로 샀어', patch: {mayBeMove: false}},
      ];
    }
    case 'whichLot':
      return lotOptions(turn, lots);
    case 'amount':
      return amounts(turn, doubtful, command);
    case 'packSize': {
      const measure = MEASURES.get(unit ?? '');
      return amountOptions(
        measure ? COMMON_PACK_MEASURES : COMMON_PACKS,
        measure?.base ?? unit ?? DEFAULT_UNIT,
        'packSize',
      );
    }
    default:
      return [];
  }
}

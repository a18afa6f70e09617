import type {
  Action,
  Command,
  SaidDate,
  SaidPlace,
} from '../../../types/command';
import {type Deed, tokensOf} from '../clauses/clause';
import type {Statement} from '../clauses/statements';
import type {Source, Token} from '../tokens';
import {isVerb} from '../tokenTests';
import {dropBackground} from './background';
import {type Entry, Listing} from './entries';
import {assignPlaces} from './placeScope';
import {quantityOf, unreadCountAt, VAGUE} from './quantities';
import {readNames} from './readNames';
import type {Scene} from './scene';
import {mergeRestatements, shareOut, splitTotal} from './sharing';
import {doubtsAbout, dropStrays} from './strays';

export interface Commands {
  commands: Command[];
  unread: Token[];
}

/** What the statement's verbs say of all its items. */
interface Manner {
  deed: Deed;
  buys: boolean;
  isRequest: boolean;
  /** 다먹었어, 떨어졌어. */
  wholly: boolean;
  /** Where 얼렸어 puts things. */
  impliedPlace: SaidPlace | null;
}

function mannerOf({places}: Source, {deed, clauses}: Statement): Manner {
  const verbs = clauses.flatMap(({verb}) => verb ?? []);
  const freezes = deed === 'freeze' && places.some(({id}) => id === 'freezer');
  return {
    deed,
    buys: verbs.some(verb => isVerb(verb, 'buy', 'arrive')),
    isRequest: verbs.length === 0 || verbs.some(({past}) => !past),
    wholly: verbs.some(({wholly, sense}) => wholly || sense === 'runOut'),
    impliedPlace: freezes ? {id: 'freezer', name: '냉동실'} : null,
  };
}

function dateOf({dates}: Entry): SaidDate | null {
  const [first, second] = dates;
  if (!first || !second) {
    return first?.date ?? null;
  }
  // `유통기한은 확인해 보니 내일까지`: the word and its date were said apart.
  if (
    dates.length === 2 &&
    first.date.day === null &&
    first.date.kind &&
    !second.date.kind
  ) {
    return {
      ...second.date,
      kind: first.date.kind,
      estimated: second.date.estimated && !second.hasMonthAndDay,
    };
  }
  return dates.every(({date}) => date.day === first.date.day)
    ? first.date
    : {...first.date, day: null};
}

/** Said of something already in stock, an add or a bare phrase may be a move or an edit. */
function actionOf(
  {deed, buys}: Manner,
  {name, from, place, amounts}: Entry,
): Action {
  const isOld = name?.inStock === true && !buys;
  const relocates = from !== null && place !== null;
  switch (deed) {
    case 'freeze':
      return isOld && place?.place.id !== 'fridge' ? 'move' : 'add';
    case 'add':
      return isOld && relocates ? 'move' : deed;
    case 'mention':
      if (isOld && !place && amounts.some(({particle}) => particle === 'to')) {
        return 'edit';
      }
      return isOld && (relocates || place?.particle === 'to') ? 'move' : deed;
    default:
      return deed;
  }
}

function placesOf(
  action: Action,
  entry: Entry,
  {impliedPlace}: Manner,
): Pick<Command, 'place' | 'from'> {
  const place = entry.place?.place ?? impliedPlace;
  const from = entry.from?.place ?? null;
  if (action === 'add') {
    return {place: place ?? from, from: null};
  }
  // `냉장고 우유 유통기한 바꿔줘`: without 로, the place only says which one.
  const goesThere =
    action === 'move' ||
    action === 'mention' ||
    (action === 'edit' && entry.place?.particle === 'to');
  // `싱크대에 버렸어` says where it went, which is no place of ours.
  const isAway = place?.id === null && entry.place?.particle === 'at';
  return goesThere
    ? {place, from}
    : {place: null, from: from ?? (isAway ? null : place)};
}

function commandOf(source: Source, manner: Manner, entry: Entry): Command {
  const action = actionOf(manner, entry);
  const {amount, size} = quantityOf(source, entry.amounts, manner.isRequest);
  const {place, from} = placesOf(action, entry, manner);
  const name = entry.name?.name ?? null;
  const cut =
    name && !amount && !entry.name?.inStock ? unreadCountAt(name) : -1;
  const date = dateOf(entry);
  if (name && cut > 0) {
    return {
      action,
      name: name.slice(0, cut),
      amount: VAGUE,
      size,
      place,
      from,
      date,
    };
  }
  return {
    action,
    name,
    amount: amount ?? (manner.wholly ? {kind: 'all'} : null),
    size,
    place,
    from,
    date,
  };
}

/** In `냉장고 우유 냉동실로 옮겼어`, the first of two places is where it was. */
function markSource(tokens: Token[]): Token[] {
  const [first, ...others] = tokens
    .filter(it => it.kind === 'place')
    .filter(it => it.particle !== 'from');
  const isSource =
    first && first.particle !== 'to' && others.some(({particle}) => particle);
  return isSource
    ? tokens.map(it => (it === first ? {...first, particle: 'from'} : it))
    : tokens;
}

/** One command for each item of a statement. */
export function readCommands(source: Source, statement: Statement): Commands {
  const {deed, clauses} = statement;
  const scene: Scene = {
    action: deed === 'freeze' ? 'add' : deed,
    buysOnly: clauses.every(({verb}) => isVerb(verb, 'buy', 'arrive')),
  };
  const {tokens, unread} = dropBackground(
    readNames(source, tokensOf(clauses), scene),
  );
  const listing = new Listing(
    deed === 'move' || deed === 'edit' ? markSource(tokens) : tokens,
  );
  unread.push(...assignPlaces(listing));
  const items = dropStrays(listing.entries, unread);
  shareOut(items, tokens, scene);
  const entries = splitTotal(mergeRestatements(items));
  entries.forEach((entry, index) => {
    // Parts that do not add up to their total.
    const isOddPart =
      index > 0 && entry.name === entries[0]?.name && !entries[0].place;
    unread.push(
      ...doubtsAbout(source, entry, deed === 'mention'),
      ...(isOddPart ? entry.amounts : []),
    );
  });
  const manner = mannerOf(source, statement);
  return {
    commands: entries.map(entry => commandOf(source, manner, entry)),
    unread,
  };
}

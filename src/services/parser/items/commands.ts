import type {
  Action,
  Command,
  SaidDate,
  SaidPlace,
} from '../../../types/command';
import {type Deed, tokensOf} from '../clauses/clause';
import type {Statement} from '../clauses/statements';
import type {AsideToken, Source, Token} from '../tokens';
import {isVerb, lastOf} from '../tokenTests';
import {SPOILT} from '../words/cues';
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
  /** Its things are new to the house. */
  buys: boolean;
}

/** What the statement's verbs say of all its items. */
interface Manner {
  deed: Deed;
  buys: boolean;
  isRequest: boolean;
  /** 다먹었어, 떨어졌어. */
  wholly: boolean;
  /** 꺼내서, 소분해서, 남은: the thing may have been in the house already. */
  handles: boolean;
  /** 찌개에 넣었어. */
  cooks: boolean;
  /** 상한, 유통기한 지난: it is said of some lots only. */
  picksOut: boolean;
  /** Where 얼렸어 puts things. */
  impliedPlace: SaidPlace | null;
}

function mannerOf(
  {places, text}: Source,
  {deed, clauses}: Statement,
  said: Token[],
): Manner {
  const verbs = clauses.flatMap(({verb}) => verb ?? []);
  const freezes = deed === 'freeze' && places.some(({id}) => id === 'freezer');
  const hasAside = (about: AsideToken['about']): boolean =>
    said.some(it => it.kind === 'aside' && it.about === about);
  return {
    deed,
    handles: hasAside('handling') && !hasAside('origin') && !hasAside('who'),
    cooks: hasAside('dish'),
    picksOut: SPOILT.test(
      text.slice(clauses[0]?.tokens[0]?.start, lastOf(said)?.end),
    ),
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
  {deed, buys, cooks}: Manner,
  {name, from, place, amounts}: Entry,
): Action {
  const isOld = name?.inStock === true && !buys;
  const relocates = from !== null && place !== null;
  switch (deed) {
    case 'freeze':
      return isOld && place?.place.id !== 'fridge' ? 'move' : 'add';
    case 'add':
      if (isOld && cooks && !place) {
        return 'use';
      }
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
  const command: Command = {
    action,
    name,
    amount: amount ?? (manner.wholly ? {kind: 'all'} : null),
    size,
    place,
    from,
    date,
  };
  if (name && cut > 0) {
    return {...command, name: name.slice(0, cut), amount: VAGUE};
  }
  if (
    action === 'add' &&
    manner.handles &&
    !manner.buys &&
    entry.name?.inStock
  ) {
    // `200g씩 소분해서` gives the size of each part, not how much there is.
    const isParted = entry.amounts.some(({role}) => role === 'each');
    return {...command, mayBeMove: true, amount: isParted ? VAGUE : amount};
  }
  return manner.picksOut && command.amount?.kind === 'all'
    ? {...command, someLots: true}
    : command;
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
  const said = readNames(source, tokensOf(clauses), scene);
  const {tokens, unread} = dropBackground(said);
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
  const manner = mannerOf(source, statement, said);
  return {
    commands: entries.map(entry => commandOf(source, manner, entry)),
    unread,
    buys: manner.buys,
  };
}

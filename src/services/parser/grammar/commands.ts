import type {
  Action,
  Command,
  SaidDate,
  SaidPlace,
} from '../../../types/command';
import {normalizeName} from '../../../utils/names';
import {isCue, isVerb, type Source, type Span, type Token} from '../tokens';
import {isGoods} from '../words/goods';
import {NOT_GOODS} from '../words/nouns';
import {dropBackground} from './background';
import type {Clause} from './clauses';
import {type Entry, groupsOf, readEntries} from './entries';
import {gatherNames, isAdding, type Scene} from './names';
import {settleNumbers} from './numbersInNames';
import {settlePlaces} from './placesInNames';
import {quantityOf, unreadCountAt} from './quantities';

/** Neighbouring clauses that do one thing: `우유 사서 냉장고에 넣었어`. */
export interface Statement {
  action: Action | 'freeze';
  clauses: Clause[];
}

export interface Commands {
  commands: Command[];
  unread: Span[];
}

const ADVERB = /(?:[게히이리로서고]|껏|째)$/;

/** 돈, 냉장고 온도: the verbs are ours, but the thing is not stock. */
export function isNotGoods(name: string): boolean {
  return (
    NOT_GOODS.has(name.slice(name.lastIndexOf(' ') + 1)) &&
    (!name.includes(' ') || name.split(' ').pop()!.length > 1)
  );
}

export function readNames(
  source: Source,
  tokens: Token[],
  scene: Scene,
): Token[] {
  return settleNumbers(
    source,
    settlePlaces(source, gatherNames(source, tokens, scene), scene),
  );
}

function dateOf({dates}: Entry): SaidDate | null {
  const [first, ...others] = dates.map(({date}) => date);
  if (!first) {
    return null;
  }
  // `유통기한은 확인해 보니 내일까지`: the word and its date were said apart.
  const last = others[others.length - 1];
  if (
    last &&
    first.day === null &&
    first.kind &&
    others.length === 1 &&
    !last.kind
  ) {
    return {
      ...last,
      kind: first.kind,
      estimated: last.estimated && !dates[1]?.hasMonthAndDay,
    };
  }
  return others.every(({day}) => day === first.day)
    ? first
    : {...first, day: null};
}

/** Items joined by 랑 share a date, and 씩 or 다 goes for each item before it. */
function share(entries: Entry[], tokens: Token[], scene: Scene): void {
  for (const group of groupsOf(entries)) {
    const dated = group.filter(({dates}) => dates.length > 0);
    const [only] = dated;
    const introducesOne =
      only !== group[0] &&
      (only?.dates[0]?.start ?? 0) < (only?.name?.start ?? 0);
    if (only && dated.length === 1 && !introducesOne) {
      group.forEach(entry => (entry.dates = only.dates));
    }
  }
  const saysEach = tokens.some(it => isCue(it, 'each'));
  entries.forEach((entry, index) => {
    const all = entry.amounts.find(({amount}) => amount.kind === 'all');
    const isForEach =
      saysEach ||
      entry.amounts.some(({role}) => role === 'each') ||
      (all && entry.amounts.length === 1 && !isAdding(scene));
    for (
      let at = index - 1;
      isForEach && entries[at]?.amounts.length === 0;
      at--
    ) {
      (entries[at] as Entry).amounts = entry.amounts;
    }
    if (
      all &&
      isAdding(scene) &&
      entry.dates.some(({start}) => start > all.start)
    ) {
      entries.forEach(
        other =>
          (other.dates = other.dates.length > 0 ? other.dates : entry.dates),
      );
    }
  });
}

/** `우유랑 계란 샀어 우유는 냉장고에`, `사과 5개 사서 2개는 냉장고에 3개는 찬장에`. */
function mergeRestatements(entries: Entry[]): Entry[] {
  const result: Entry[] = [];
  for (const entry of entries) {
    const name = entry.name && normalizeName(entry.name.name);
    const earlier =
      name && entry.amounts.length === 0
        ? result.find(
            it =>
              it.clause < entry.clause &&
              it.name &&
              normalizeName(it.name.name) === name,
          )
        : undefined;
    if (earlier) {
      earlier.place = entry.place ?? earlier.place;
      earlier.dates = [...earlier.dates, ...entry.dates];
    } else {
      result.push(entry);
    }
  }
  const [total, ...parts] = result;
  const countOf = ({amounts: [it]}: Entry): number =>
    it?.amount.kind === 'exact' ? it.amount.quantity : NaN;
  if (total && parts.length > 0 && parts.every(({name}) => !name)) {
    const isSharedOut =
      !total.place || (parts.length === 1 && total.place === parts[0]?.place);
    const addsUp =
      parts.reduce((sum, part) => sum + countOf(part), 0) === countOf(total);
    parts.forEach(part => (part.name = total.name));
    return isSharedOut && addsUp ? parts : result;
  }
  return result;
}

/** A word after a finished item, with nothing of its own, is not another item. */
function isStray(entry: Entry, index: number, entries: Entry[]): boolean {
  const {name, link, amounts, dates, place} = entry;
  if (!name || index === 0 || amounts.length > 0 || name.particle === 'join') {
    return (
      entries.length > 1 &&
      name?.slight === true &&
      amounts.length === 0 &&
      link !== 'join' &&
      name.particle !== 'join'
    );
  }
  const hasOwnPlace = place !== null && place !== entries[index - 1]?.place;
  const isListed =
    link === 'join' ||
    link === 'break' ||
    (link === 'verb' && name.particle !== null);
  return name.slight
    ? link !== 'join'
    : !(
        isListed ||
        hasOwnPlace ||
        name.inStock ||
        (dates.length > 0 && link !== null)
      );
}

/** With no verb and no amount, `냉장고 필터 교체` is as likely a phrase as an add. */
function isBarePhrase(
  {action}: Statement,
  {name, amounts, dates, place}: Entry,
): boolean {
  if (
    action !== 'mention' ||
    !name ||
    !place ||
    amounts.length > 0 ||
    dates.length > 0
  ) {
    return false;
  }
  const isKnown = name.inStock || isGoods(name.name);
  return (
    !isKnown &&
    ((place.start < name.start &&
      (!place.particle || name.name.includes(' '))) ||
      name.name
        .split(' ')
        .slice(0, -1)
        .some(word => /.[이가을를은는]$/.test(word)))
  );
}

/** `우유 계란 두부` with nothing between them may be three items, or one name. */
function isBareList({name, amounts}: Entry): boolean {
  const words = name && !name.inStock ? name.name.split(' ') : [];
  return amounts.length === 0 && words.length > 2 && words.every(isGoods);
}

function actionOf(
  {action, clauses}: Statement,
  {name, from, place, amounts}: Entry,
): Action {
  const buys = clauses.some(({verb}) =>
    isVerb(verb ?? undefined, 'buy', 'arrive'),
  );
  if (action === 'freeze') {
    return name?.inStock && !buys && place?.place.id !== 'fridge'
      ? 'move'
      : 'add';
  }
  const isVerbless = action === 'mention' && name?.inStock;
  if (isVerbless && !place && amounts.some(({particle}) => particle === 'to')) {
    return 'edit';
  }
  const relocates =
    (action === 'add' && from && place && !buys && name?.inStock) ||
    (isVerbless && (place?.particle === 'to' || (from && place)));
  return relocates ? 'move' : action;
}

function commandOf(
  source: Source,
  statement: Statement,
  entry: Entry,
): Command {
  const verbs = statement.clauses.flatMap(({verb}) => verb ?? []);
  const action = actionOf(statement, entry);
  const isRequest = verbs.length === 0 || verbs.some(verb => !verb.past);
  const {amount, size} = quantityOf(source, entry, isRequest);
  const name = entry.name?.name ?? null;
  const cut =
    name && !amount && !entry.name?.inStock ? unreadCountAt(name) : -1;
  const wholly = verbs.some(verb => verb.wholly || verb.sense === 'runOut');
  const freezer =
    statement.action === 'freeze' &&
    source.places.find(({id}) => id === 'freezer');
  const said: SaidPlace | null =
    entry.place?.place ?? (freezer ? {id: freezer.id, name: '냉동실'} : null);
  const from = entry.from?.place ?? null;
  const isSited =
    action === 'move' ||
    action === 'edit' ||
    action === 'add' ||
    action === 'mention';
  // `냉장고 우유 유통기한 바꿔줘`: without 로, the place only says which one.
  const points =
    !isSited || (action === 'edit' && entry.place?.particle !== 'to');
  return {
    action,
    name: cut > 0 ? (name?.slice(0, cut) ?? null) : name,
    amount:
      cut > 0
        ? {kind: 'vague', unit: null}
        : (amount ?? (wholly ? {kind: 'all'} : null)),
    size,
    place: points ? null : (said ?? (action === 'add' ? from : null)),
    from: points ? (from ?? said) : action === 'add' ? null : from,
    date: dateOf(entry),
  };
}

/** In `냉장고 우유 냉동실로 옮겼어`, the first of two places is where it was. */
function markSource(tokens: Token[]): Token[] {
  const places = tokens.filter(
    it => it.kind === 'place' && it.particle !== 'from',
  );
  const [first] = places;
  const hasTarget = places.some(
    it => it !== first && it.kind === 'place' && it.particle !== null,
  );
  return tokens.map(it =>
    it === first && it.kind === 'place' && it.particle !== 'to' && hasTarget
      ? {...it, particle: 'from'}
      : it,
  );
}

export function readCommands(source: Source, statement: Statement): Commands {
  const {action, clauses} = statement;
  const scene: Scene = {
    action: action === 'freeze' ? 'add' : action,
    buysOnly: clauses.every(({verb}) =>
      isVerb(verb ?? undefined, 'buy', 'arrive'),
    ),
  };
  const said = clauses.flatMap(({tokens, verb}) =>
    verb ? [...tokens, verb] : tokens,
  );
  const foreground = dropBackground(readNames(source, said, scene));
  const tokens =
    action === 'move' || action === 'edit'
      ? markSource(foreground.tokens)
      : foreground.tokens;
  const listing = readEntries(tokens);
  const unread: Span[] = [...foreground.unread, ...listing.unread];
  const entries = listing.entries.filter((entry, index, all) => {
    const previous = all[index - 1];
    if (!entry.name || !isStray(entry, index, all)) {
      return true;
    }
    if (
      !entry.name.slight &&
      !entry.dates
        .concat(previous?.dates ?? [])
        .some(({date}) => date.day === null) &&
      !ADVERB.test(entry.name.name) &&
      !isNotGoods(entry.name.name)
    ) {
      unread.push(entry.name);
    }
    if (previous) {
      previous.dates.push(...entry.dates);
      previous.place ??= entry.place;
    }
    return false;
  });
  share(entries, tokens, scene);
  const merged = mergeRestatements(entries);
  merged.forEach((entry, index) => {
    const isRepeat =
      index > 0 && entry.name === merged[0]?.name && !merged[0]?.place;
    // A place that is the subject or object is what the sentence is about.
    const isTopic = /^(?:subject|object)$/.test(entry.place?.particle ?? '');
    unread.push(
      ...(entry.name && (isBarePhrase(statement, entry) || isBareList(entry))
        ? [entry.name]
        : []),
      ...(isRepeat ? entry.amounts : []),
      ...(isTopic && entry.place ? [entry.place] : []),
    );
  });
  const commands = merged.map(entry => commandOf(source, statement, entry));
  return {commands, unread};
}

import {
  type AmountToken,
  type DateToken,
  isCue,
  isMark,
  type NameToken,
  particleOf,
  type PlaceToken,
  type Token,
} from '../tokens';

/** One item of a list, with the tokens that were said about it. */
export interface Entry {
  name: NameToken | null;
  amounts: AmountToken[];
  dates: DateToken[];
  place: PlaceToken | null;
  from: PlaceToken | null;
  /** How it follows the entry before. */
  link: 'join' | 'break' | 'verb' | null;
  /** Counts the verbs before it. */
  clause: number;
  /** Counts the commas, lines and verbs before it. */
  segment: number;
}

interface Said<T> {
  token: T;
  /** How many entries had begun. */
  after: number;
  clause: number;
  segment: number;
}

function newEntry(link: Entry['link'], clause: number, segment: number): Entry {
  return {
    name: null,
    amounts: [],
    dates: [],
    place: null,
    from: null,
    link,
    clause,
    segment,
  };
}

/** A place covers the items before it that have none, or else those after it. */
function assignPlaces(
  entries: Entry[],
  places: Said<PlaceToken>[],
  slot: 'place' | 'from',
): PlaceToken[] {
  const unused: PlaceToken[] = [];
  const named = new Set<Entry>();
  let covered = 0;
  places.forEach((said, index) => {
    const {token, after, clause, segment} = said;
    const nextPlace = places[index + 1];
    const following = entries
      .slice(after, nextPlace?.after)
      .filter(it => it.clause === clause);
    const leads =
      following[0]?.segment === segment && following[0].link !== 'join';
    const opensSegment = entries[after - 1]?.segment !== segment;
    const earlier = entries.slice(covered, after).filter(it => !named.has(it));
    const ownClause = earlier.filter(it => it.clause === clause);
    const unplaced = (
      ownClause.length > 0 || following.length > 0 ? ownClause : earlier
    ).filter(it => !it[slot]);
    let targets: Entry[];
    if (unplaced.length > 0 && !(leads && opensSegment)) {
      targets = unplaced;
    } else if (leads || (opensSegment && following.length > 0)) {
      targets = following;
    } else {
      const ownSegment = ownClause.filter(it => it.segment === segment);
      targets =
        ownSegment.length < ownClause.length
          ? ownSegment
          : ownSegment.slice(-1);
    }
    if (targets === following) {
      covered = after;
    } else {
      targets.forEach(it => named.add(it));
    }
    // `냉장고에 우유 냉동실에`: two places for one item leave both in doubt.
    const previous = places[index - 1];
    const contradicts =
      targets !== following &&
      previous &&
      after - previous.after <= 1 &&
      targets[0]?.[slot] &&
      targets[0][slot].place.id !== token.place.id;
    if (
      (targets.length === 0 &&
        entries[after - 1]?.[slot]?.place.id !== token.place.id) ||
      contradicts
    ) {
      unused.push(token);
    }
    targets.forEach(it => (it[slot] = token));
  });
  const [only] = places;
  if (only && places.length === 1) {
    entries
      .filter(it => it.clause === only.clause)
      .forEach(it => (it[slot] ??= only.token));
  }
  return unused;
}

/** Entries joined by 랑 or 하고 are one group. */
export function groupsOf(entries: Entry[]): Entry[][] {
  const groups: Entry[][] = [];
  for (const entry of entries) {
    const group = entry.link === 'join' ? groups[groups.length - 1] : undefined;
    if (group) {
      group.push(entry);
    } else {
      groups.push([entry]);
    }
  }
  return groups;
}

export interface Listing {
  entries: Entry[];
  /** Places that belong to no item. */
  unread: Token[];
}

/** Sorts a command's tokens into one entry for each item. */
export function readEntries(tokens: Token[]): Listing {
  const entries: Entry[] = [];
  const places: Said<PlaceToken>[] = [];
  let link: Entry['link'] = null;
  let [clause, segment] = [0, 0];
  let heldDates: DateToken[] = [];
  const begin = (): Entry => {
    const entry = {...newEntry(link, clause, segment), dates: heldDates};
    entries.push(entry);
    [link, heldDates] = [null, []];
    return entry;
  };
  const amountFirst =
    tokens.find(({kind}) => kind === 'name' || kind === 'amount')?.kind ===
      'amount' &&
    tokens.filter(({kind}) => kind === 'name' || kind === 'amount').pop()
      ?.kind === 'name';

  tokens.forEach((token, index) => {
    const current = entries[entries.length - 1];
    const next = tokens[index + 1];
    if (token.kind === 'name') {
      const isOpen =
        current &&
        !current.name &&
        link !== 'join' &&
        (link !== 'break' || entries.length === 1);
      (isOpen ? current : begin()).name = token;
      link = null;
    } else if (token.kind === 'amount') {
      const counted =
        current?.amounts.some(it => it.amount.kind === 'exact') &&
        token.amount.kind === 'exact';
      const isAnother =
        counted &&
        (link !== null || amountFirst || tokens[index - 1]?.kind === 'place') &&
        token.role !== 'size';
      const leadsName = next?.kind === 'name' && link !== null && current?.name;
      const entry = !current || isAnother || leadsName ? begin() : current;
      entry.amounts.push(token);
    } else if (token.kind === 'date') {
      const leadsName =
        next?.kind === 'name' &&
        (link !== null || (current?.dates.length ?? 0) > 0);
      (current && !leadsName ? current.dates : heldDates).push(token);
    } else if (token.kind === 'place') {
      places.push({token, after: entries.length, clause, segment});
    } else if (
      token.kind === 'verb' ||
      isMark(token, 'comma', 'line', 'stop')
    ) {
      // A verb said first, as in `냉장고에 넣어줘 우유`, does not part place from item.
      clause += token.kind === 'verb' && entries.some(({name}) => name) ? 1 : 0;
      segment++;
      link =
        token.kind === 'verb' || link === 'verb' ? 'verb' : (link ?? 'break');
    } else if (isCue(token, 'and')) {
      link ??= 'break';
    }
    if (particleOf(token) === 'join') {
      link =
        token.kind === 'name' || token.kind === 'amount' ? 'join' : 'break';
    }
  });
  if (entries.length === 0) {
    begin();
  }
  entries[entries.length - 1]?.dates.push(...heldDates);

  const isSource = ({token}: Said<PlaceToken>): boolean =>
    token.particle === 'from';
  return {
    entries,
    unread: [
      ...assignPlaces(
        entries,
        places.filter(it => !isSource(it)),
        'place',
      ),
      ...assignPlaces(entries, places.filter(isSource), 'from'),
    ],
  };
}

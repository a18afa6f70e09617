import type {PlaceToken} from '../tokens';
import type {Entry, Listing, SaidPlaceToken} from './entries';

type Slot = 'place' | 'from';

/**
 * A place covers the items before it that have none, or else those after it.
 * Failing both, it overrides the place that led into its own part of the list.
 */
function scopeOf(
  said: SaidPlaceToken,
  earlier: Entry[],
  following: Entry[],
  opensSegment: boolean,
  slot: Slot,
): Entry[] {
  const leads =
    following[0]?.segment === said.segment && following[0].link !== 'join';
  const inClause = earlier.filter(({clause}) => clause === said.clause);
  const unplaced = (
    inClause.length > 0 || following.length > 0 ? inClause : earlier
  ).filter(entry => !entry[slot]);
  if (unplaced.length > 0 && !(leads && opensSegment)) {
    return unplaced;
  }
  if (leads || (opensSegment && following.length > 0)) {
    return following;
  }
  const inSegment = inClause.filter(({segment}) => segment === said.segment);
  return inSegment.length < inClause.length ? inSegment : inSegment.slice(-1);
}

function assign(
  entries: Entry[],
  places: SaidPlaceToken[],
  slot: Slot,
): PlaceToken[] {
  /** Entries before this one can no longer change place. */
  let settled = 0;
  const unused = places.filter((said, index) => {
    const {token, after, clause, segment} = said;
    const last = entries[after - 1];
    const following = entries
      .slice(after, places[index + 1]?.after)
      .filter(it => it.clause === clause);
    const earlier = entries
      .slice(settled, after)
      .filter(
        it =>
          !it[slot] ||
          it[slot].start < (it.name ?? it.amounts[0] ?? token).start,
      );
    const targets = scopeOf(
      said,
      earlier,
      following,
      last?.segment !== segment,
      slot,
    );
    const isLeading = targets === following;
    const rival = targets[0]?.[slot];
    // `냉장고에 우유 냉동실에`: two places for one item leave both in doubt.
    const contradicts =
      !isLeading &&
      rival &&
      rival.place.id !== token.place.id &&
      after - (places[index - 1]?.after ?? 0) <= 1;
    const isUnused =
      targets.length === 0 && last?.[slot]?.place.id !== token.place.id;
    settled = isLeading ? after : settled;
    targets.forEach(entry => (entry[slot] = token));
    return contradicts || isUnused;
  });
  const [only, second] = places;
  if (only && !second) {
    entries
      .filter(({clause}) => clause === only.clause)
      .forEach(entry => (entry[slot] ??= only.token));
  }
  return unused.map(({token}) => token);
}

/** Gives each entry its place, and returns the places that belong to none. */
export function assignPlaces({entries, places}: Listing): PlaceToken[] {
  const isSource = ({token}: SaidPlaceToken): boolean =>
    token.particle === 'from';
  return assign(
    entries,
    places.filter(it => !isSource(it)),
    'place',
  ).concat(assign(entries, places.filter(isSource), 'from'));
}

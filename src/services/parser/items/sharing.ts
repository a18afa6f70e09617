import {normalizeName} from '../../../utils/names';
import type {Token} from '../tokens';
import {isCue, lastOf} from '../tokenTests';
import type {Entry} from './entries';
import {isAdding, type Scene} from './scene';

/** Entries joined by 랑 or 하고 are one group. */
function groupsOf(entries: Entry[]): Entry[][] {
  const groups: Entry[][] = [];
  entries.forEach(entry => {
    const group = entry.link === 'join' ? lastOf(groups) : undefined;
    if (group) {
      group.push(entry);
    } else {
      groups.push([entry]);
    }
  });
  return groups;
}

/** Joined items share a date, unless it introduces one of them: 우유랑 내일까지인 두부. */
function shareDate(group: Entry[]): void {
  const dated = group.filter(({dates}) => dates.length > 0);
  const only = dated.length === 1 ? dated[0] : undefined;
  if (
    only &&
    (only === group[0] ||
      (only.dates[0]?.start ?? 0) >= (only.name?.start ?? 0))
  ) {
    group.forEach(entry => (entry.dates = only.dates));
  }
}

/** Spreads what was said once over the items it is for: a date, 씩, 다. */
export function shareOut(
  entries: Entry[],
  tokens: Token[],
  scene: Scene,
): void {
  groupsOf(entries).forEach(shareDate);
  const saysEach = tokens.some(it => it.kind === 'cue' && isCue(it, 'each'));
  entries.forEach(({amounts, dates}, index) => {
    const all = amounts.find(({amount}) => amount.kind === 'all');
    const isForEach =
      saysEach ||
      amounts.some(({role}) => role === 'each') ||
      (all &&
        all.particle !== 'topic' &&
        amounts.length === 1 &&
        !isAdding(scene));
    for (
      let at = index - 1, entry = entries[at];
      isForEach && entry?.amounts.length === 0;
      entry = entries[--at]
    ) {
      entry.amounts = amounts;
    }
    // 둘 다 내일까지.
    if (all && isAdding(scene) && dates.some(({start}) => start > all.start)) {
      entries
        .filter(entry => entry.dates.length === 0)
        .forEach(entry => (entry.dates = dates));
    }
  });
}

/** `우유랑 계란 샀어 우유는 냉장고에`: a name said again is the same item. */
export function mergeRestatements(entries: Entry[]): Entry[] {
  const keyOf = ({name}: Entry): string => normalizeName(name?.name ?? '');
  return entries.filter(entry => {
    const key = entry.clause > 0 && entry.amounts.length === 0 && keyOf(entry);
    const earlier = key
      ? entries.find(it => it.clause < entry.clause && keyOf(it) === key)
      : undefined;
    if (earlier) {
      earlier.place = entry.place ?? earlier.place;
      earlier.dates = earlier.dates.concat(entry.dates);
    }
    return !earlier;
  });
}

const countOf = ({amounts: [first]}: Entry): number =>
  first?.amount.kind === 'exact' ? first.amount.quantity : 0;

/** Gives 나머지 what the other parts leave of the total. */
function countRest(total: Entry, parts: Entry[]): void {
  const rest = parts.find(({amounts}) => amounts[0]?.amount.kind === 'all');
  const [said] = total.amounts;
  const quantity = parts.reduce(
    (left, part) => left - countOf(part),
    countOf(total),
  );
  if (rest && said?.amount.kind === 'exact' && quantity > 0) {
    rest.amounts = [{...said, amount: {...said.amount, quantity}}];
  }
}

/** `사과 5개 사서 2개는 냉장고에 3개는 찬장에`: the parts take the name, and replace a total they add up to. */
export function splitTotal(entries: Entry[]): Entry[] {
  const total = entries[0];
  const parts = entries.slice(1);
  if (
    !total ||
    total.amounts.length === 0 ||
    parts.length === 0 ||
    parts.some(({name}) => name)
  ) {
    return entries;
  }
  parts.forEach(part => (part.name = total.name));
  if (total.place && total.place !== parts[0]?.place) {
    return entries;
  }
  countRest(total, parts);
  return parts.reduce((sum, part) => sum + countOf(part), 0) === countOf(total)
    ? parts
    : entries;
}

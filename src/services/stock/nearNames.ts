import {disassemble} from 'es-hangul';
import {distance} from 'fastest-levenshtein';
import {SYNONYMS} from '../../constants/synonyms';
import type {Item} from '../../types/stock';
import {normalizeName} from '../../utils/names';

/** The name itself, then the name with one word swapped for a synonym. */
function spellingsOf(name: string): string[] {
  const swapped = SYNONYMS.flatMap(group =>
    group
      .filter(word => name.includes(word))
      .flatMap(word => group.map(other => name.replace(word, other))),
  );
  return [...new Set([name, ...swapped])];
}

/** One key wrong, missing or extra, as 게란 for 계란, or two in a longer name. */
function isTypo(typed: string, name: string): boolean {
  return (
    Math.min(typed.length, name.length) >= 2 &&
    Math.abs(typed.length - name.length) <= 1 &&
    distance(typed, name) <= 2 &&
    distance(disassemble(typed), disassemble(name)) <= (name.length > 2 ? 2 : 1)
  );
}

/** Lower is nearer; null when the names have nothing to do with each other. */
function remoteness(
  spellings: string[],
  typed: string,
  name: string,
): number | null {
  if (spellings.includes(name)) {
    return 0;
  }
  // The last noun of a Korean compound says what the thing is.
  if (spellings.some(spelling => name.endsWith(spelling))) {
    return 1;
  }
  if (isTypo(typed, name)) {
    return 2;
  }
  const overlaps =
    spellings.some(spelling => name.includes(spelling)) ||
    typed.endsWith(name) ||
    (name.length > 1 && typed.includes(name));
  return overlaps ? 3 : null;
}

/** Items the user may have meant by a name that none has, nearest first. */
export function itemsNear(text: string, items: readonly Item[]): Item[] {
  const typed = normalizeName(text);
  if (typed === '') {
    return [];
  }
  const spellings = spellingsOf(typed);
  const ranks: Item[][] = [[], [], [], []];
  for (const item of items) {
    const rank = remoteness(spellings, typed, item.normalizedName);
    if (rank !== null) {
      ranks[rank]?.push(item);
    }
  }
  return ranks.flat();
}

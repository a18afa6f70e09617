import type {Source, Token} from '../tokens';
import {hasParticle, isKnownThing} from '../tokenTests';
import {isGoods} from '../words/goods';
import {ADVERB_ENDINGS, isNotGoods} from '../words/nouns';
import type {Entry} from './entries';

const MID_NAME_PARTICLE = /\S[이가을를은는] /;

/** A word after a finished item, with nothing of its own, is not another item. */
function isStray(
  {name, link, amounts, dates, place}: Entry,
  previous: Entry | undefined,
): boolean {
  if (
    !name ||
    amounts.length > 0 ||
    name.particle === 'join' ||
    link === 'join'
  ) {
    return false;
  }
  if (name.slight || !previous) {
    return name.slight;
  }
  const isListed =
    link === 'break' ||
    (link === 'verb' && (name.particle !== null || dates.length > 0));
  return !(
    isListed ||
    name.inStock ||
    (place !== null && place !== previous.place)
  );
}

/** The entries that are items. Any stray word that is not plainly harmless goes to `unread`. */
export function dropStrays(entries: Entry[], unread: Token[]): Entry[] {
  return entries.filter((entry, index) => {
    const previous = entries[index - 1];
    const {name, dates, place} = entry;
    // `사과랑 같이 냉장고` only says beside what.
    if (
      name?.particle === 'join' &&
      entries.length === 1 &&
      entry.amounts.length === 0
    ) {
      entry.name = null;
      return true;
    }
    if (!name || entries.length === 1 || !isStray(entry, previous)) {
      return true;
    }
    if (previous) {
      previous.dates.push(...dates);
      previous.place ??= place;
    }
    // Beside a date that could not be read, the word is part of that question.
    const isInDate = (previous ?? entry).dates.some(
      ({date}) => date.day === null,
    );
    if (!(
      name.slight ||
      isInDate ||
      ADVERB_ENDINGS.of(name.name) ||
      isNotGoods(name.name)
    )) {
      unread.push(name);
    }
    return false;
  });
}

/** With no verb and no amount, `냉장고 필터 교체` is as likely a phrase as an add. */
function isBarePhrase(source: Source, {name, dates, place}: Entry): boolean {
  if (!name || !place || dates.length > 0 || isKnownThing(source, name)) {
    return false;
  }
  const followsPlace =
    place.start < name.start && (!place.particle || name.name.includes(' '));
  return followsPlace || MID_NAME_PARTICLE.test(name.name);
}

/** `우유 계란 두부` with nothing between them may be three items, or one name. */
function isBareList({name}: Entry): boolean {
  const words = name && !name.inStock ? name.name.split(' ') : [];
  return words.length > 2 && words.every(isGoods);
}

/** The parts of an entry that can be read more than one way. */
export function doubtsAbout(
  source: Source,
  entry: Entry,
  isVerbless: boolean,
): Token[] {
  const {name, amounts, place} = entry;
  const isNameDoubtful =
    amounts.length === 0 &&
    ((isVerbless && isBarePhrase(source, entry)) || isBareList(entry));
  // A place that is the subject or object is what the sentence is about.
  const isTopic = hasParticle(place, 'subject', 'object');
  return [isNameDoubtful ? name : null, isTopic ? place : null].filter(
    token => token !== null,
  );
}

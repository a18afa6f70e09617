import type {SaidPlace} from '../../../types/command';
import type {Place} from '../../../types/stock';
import {normalizeName} from '../../../utils/names';
import type {PlaceToken, Source} from '../tokens';
import {type Match, matchAt, WordList} from '../wordList';
import {
  BUILT_IN_PLACE_WORDS,
  COMMON_PLACES,
  NICKNAMES,
  PLACE_PARTS,
  POINTERS,
  ROOMS,
  STATE_WORDS,
} from '../words/places';
import {particlesAfter} from './particle';
import type {Cursor, Grip, Reader} from './reader';

type PlaceMatch = Match<SaidPlace>;

const PREPOSITION = /(?:in|into|to) (?:the |my )?/y;
const DIRECTION = / ?(?:에|으?로)/y;
const CLAUSE_END = /$|[\n,.:]/y;
const MOST_PARTS = 4;

function ownNames(places: readonly Place[]): WordList<SaidPlace> {
  const named = places
    .filter(({id, name}) => id !== name)
    .map(({id, name}): [string, SaidPlace] => [
      normalizeName(name),
      {id, name},
    ]);
  const nicknamed = named.flatMap(([name, place]) =>
    NICKNAMES.filter(pair => pair.includes(name))
      .flat()
      .map((word): [string, SaidPlace] => [word, place]),
  );
  // The last entry for a word wins, so a place's real name beats a nickname.
  return new WordList(nicknamed.concat(named));
}

/** Longest first. Of equals only one is kept: the household's own, then a built-in. */
function readNames(
  {text, typed, places}: Source,
  own: WordList<SaidPlace>,
  start: number,
): PlaceMatch[] {
  const byLength: PlaceMatch[] = [];
  const keep = (end: number, id: string | null): void => {
    byLength[end - start] = {
      end,
      value: {id, name: typed.slice(start, end).trim()},
    };
  };
  COMMON_PLACES.allAt(text, start).forEach(({end}) => keep(end, null));
  BUILT_IN_PLACE_WORDS.allAt(text, start).forEach(({end, value}) =>
    keep(end, places.some(({id}) => id === value) ? value : null),
  );
  own
    .allAt(text, start)
    .forEach(match => (byLength[match.end - start] = match));
  return byLength.filter(Boolean).reverse();
}

/** 냉장고 냉동칸 is the freezer, and 베란다 창고 one new place. */
function readInner(
  {source, start}: Cursor,
  own: WordList<SaidPlace>,
  outer: PlaceMatch,
): PlaceMatch[] {
  const {id} = outer.value;
  if (id !== null && id !== 'fridge') {
    return [];
  }
  return readNames(source, own, outer.end)
    .filter(
      ({value}) =>
        !STATE_WORDS.has(value.name) &&
        (id === null || value.id === 'fridge' || value.id === 'freezer'),
    )
    .map(({end, value}) => ({
      end,
      value: value.id
        ? value
        : {id: null, name: source.typed.slice(start, end)},
    }));
}

/** 냉장고 문 쪽에 is the fridge. Without 에, 안 is a negation and 문 a door. */
function readParts({source, start}: Cursor, whole: PlaceMatch): PlaceMatch[] {
  const {text, typed} = source;
  const found: PlaceMatch[] = [];
  let part = PLACE_PARTS.at(text, whole.end);
  for (let parts = 0; part && parts < MOST_PARTS; parts++) {
    const {end} = part;
    if (
      '칸쪽'.includes(text.charAt(end - 1)) ||
      matchAt(DIRECTION, text, end)
    ) {
      found.push({
        end,
        value: whole.value.id
          ? whole.value
          : {id: null, name: typed.slice(start, end)},
      });
    }
    part = PLACE_PARTS.at(text, end);
  }
  return found;
}

function offerPlace(
  {source, start, offer}: Cursor,
  {end, value: place}: PlaceMatch,
): void {
  const {text, cramped} = source;
  const isState = STATE_WORDS.has(text.slice(start, end));
  const token = (
    tokenEnd: number,
    particle: PlaceToken['particle'],
  ): PlaceToken => ({
    kind: 'place',
    start,
    end: tokenEnd,
    stemEnd: end,
    particle,
    place,
    isState,
  });
  const isLatin = text.charAt(start) <= 'z' && text.charAt(start) >= 'a';
  const isOwn = place.id !== null;
  const isFirm =
    !isLatin && end - start > 1 && (isOwn || cramped || end - start > 3);
  const left: Grip = isFirm ? 2 : isLatin ? 0 : 1;
  // 냉동만두, 욕실용 and 욕실화 are names.
  const mayOpenName =
    isFirm && isOwn && !isState && !/[용화]/.test(text.charAt(end));
  // A place that is not the household's is one only when marked as such.
  if (isOwn || matchAt(CLAUSE_END, text, end)) {
    offer(token(end, null), left, mayOpenName ? 2 : 1, 2);
  } else {
    particlesAfter(source, token(end, null)).forEach(it =>
      offer(token(it.end, it.value), left, it.isFirm ? 2 : 1),
    );
  }
  POINTERS.allAt(text, end).forEach(pointer => {
    offer(token(pointer.end, 'from'), left, pointer.end - end > 2 ? 2 : 1);
    particlesAfter(source, token(pointer.end, 'from')).forEach(it =>
      offer(token(it.end, 'from'), left, it.isFirm ? 2 : 1),
    );
  });
}

const FIXED_INITIALS = `it${[BUILT_IN_PLACE_WORDS, COMMON_PLACES, ROOMS].map(list => list.initials()).join('')}`;

export function placeReader(places: readonly Place[]): Reader {
  const own = ownNames(places);
  return {
    initials: FIXED_INITIALS + own.initials(),
    read(cursor) {
      const {source, start} = cursor;
      const lead =
        ROOMS.at(source.text, start) ??
        matchAt(PREPOSITION, source.text, start);
      const led = lead
        ? readNames(source, own, lead.end).filter(({value}) => value.id)
        : [];
      readNames(source, own, start)
        .concat(led)
        .forEach(match => {
          const inner = readInner(cursor, own, match);
          [match]
            .concat(inner, readParts(cursor, inner[0] ?? match))
            .forEach(it => offerPlace(cursor, it));
        });
    },
  };
}

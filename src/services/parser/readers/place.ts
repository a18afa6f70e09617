import type {SaidPlace} from '../../../types/command';
import type {Place} from '../../../types/stock';
import {normalizeName} from '../../../utils/names';
import {
  type Candidate,
  type Grip,
  phrase,
  type PlaceToken,
  type Reader,
  type Source,
} from '../tokens';
import {listOf, type Match, WordList} from '../wordList';
import {
  BUILT_IN_PLACE_WORDS,
  COMMON_PLACES,
  NICKNAMES,
  PLACE_PARTS,
  ROOMS,
  STATE_WORDS,
} from '../words/places';
import {matchAt} from './number';
import {withParticles} from './particle';

const PREPOSITION = /(?:in|into|to) (?:the |my )?/y;
const MOST_PARTS = 4;

/** 냉장고에 있는 우유, 냉동실 거: the place says which one is meant. */
const WHICH_ONE = listOf(`
  에있는 에있던 있는 있던 에든 에들어있는 에들어있던 에넣어둔 에넣어놓은 에넣은 에넣었던 에넣어뒀던 에둔 에뒀던 에놔둔
  에보관중인 에보관한 에보관하던 에남은 에남아있는 에남아있던 의 거 꺼 것 에거 에꺼 껄로 걸로
`);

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
  return new WordList([...nicknamed, ...named]);
}

/** The longest name wins and, among equals, the household's own. */
function readName(
  source: Source,
  own: WordList<SaidPlace>,
  start: number,
): Match<SaidPlace>[] {
  const {text, typed, places} = source;
  const said = (end: number, id: string | null): Match<SaidPlace> => ({
    end,
    value: {id, name: typed.slice(start, end).trim()},
  });
  const byEnd = new Map<number, Match<SaidPlace>>();
  [
    ...COMMON_PLACES.allAt(text, start).map(({end}) => said(end, null)),
    ...BUILT_IN_PLACE_WORDS.allAt(text, start).map(({end, value}) =>
      said(end, places.some(({id}) => id === value) ? value : null),
    ),
    ...own.allAt(text, start),
  ].forEach(match => byEnd.set(match.end, match));
  return [...byEnd.values()].sort((a, b) => b.end - a.end);
}

/** 냉장고 냉동칸 is the freezer, 베란다 창고 one new place, and 냉장고 문 쪽 the fridge. */
function narrowed(
  source: Source,
  own: WordList<SaidPlace>,
  start: number,
  match: Match<SaidPlace>,
): Match<SaidPlace>[] {
  const {text, typed} = source;
  const outer = match.value;
  const inner = readName(source, own, match.end)
    .filter(({value}) => !STATE_WORDS.has(value.name))
    .flatMap(({end, value}): Match<SaidPlace>[] => {
      if (outer.id === null) {
        return [
          {
            end,
            value: value.id ? value : {id: null, name: typed.slice(start, end)},
          },
        ];
      }
      return outer.id === 'fridge' &&
        /^(?:fridge|freezer)$/.test(value.id ?? '')
        ? [{end, value}]
        : [];
    });
  const found = [match, ...inner];
  let last = found[found.length - 1];
  for (let parts = 0; last && parts < MOST_PARTS; parts++) {
    const part = PLACE_PARTS.at(text, last.end);
    const {id, name} = last.value;
    last = part && {
      end: part.end,
      value: {id, name: id ? name : typed.slice(start, part.end)},
    };
    // Without 에, 안 is a negation and 문 a door.
    if (
      last &&
      /^ ?(?:에|으?로)|[칸쪽]$/.test(text.slice(last.end, last.end + 3))
    ) {
      found.push(last);
    } else if (last && text.charAt(last.end - 1) === '칸') {
      found.push(last);
    }
  }
  return found;
}

function candidatesFor(
  source: Source,
  start: number,
  {end, value: place}: Match<SaidPlace>,
): Candidate[] {
  const {text, cramped} = source;
  const isState = STATE_WORDS.has(text.slice(start, end));
  const token: PlaceToken = {
    kind: 'place',
    ...phrase(start, end),
    place,
    isState,
  };
  const isLatin = /[a-z]/.test(text.charAt(start));
  const isFirm =
    !isLatin &&
    end - start > 1 &&
    (place.id !== null || cramped || end - start > 3);
  const left: Grip = isFirm ? 2 : 1;
  const opensName =
    isFirm &&
    !isState &&
    place.id !== null &&
    !/^[용화]/.test(text.charAt(end));
  const bare: Candidate = {
    token,
    left: isLatin ? 0 : left,
    right: opensName ? 2 : 1,
  };
  const pointed = WHICH_ONE.allAt(text, end).flatMap(which =>
    withParticles(source, {
      left,
      right: which.end - end > 2 ? 2 : 1,
      token: {...token, end: which.end},
    }).map((it): Candidate => ({
      ...it,
      token: {...token, end: it.token.end, particle: 'from'},
    })),
  );
  const marked = withParticles(source, bare).slice(1);
  // A place that is not the household's is one only when marked as such.
  const standsBare =
    place.id !== null || /^(?:$|[\n,.:])/.test(text.slice(end, end + 2));
  return [...(standsBare ? [bare] : []), ...marked, ...pointed];
}

export function placeReader(places: readonly Place[]): Reader {
  const own = ownNames(places);
  return (source, start) => {
    const {text} = source;
    const lead = matchAt(PREPOSITION, text, start) ?? ROOMS.at(text, start);
    const led = lead
      ? readName(source, own, lead.end).filter(({value}) => value.id)
      : [];
    return [...readName(source, own, start), ...led]
      .flatMap(match => narrowed(source, own, start, match))
      .flatMap(match => candidatesFor(source, start, match));
  };
}

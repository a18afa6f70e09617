import {unreadableDate} from '../passes/dateWords';
import {
  asAside,
  type AsideToken,
  type PlaceToken,
  type Source,
  type Token,
  wordBetween,
  type WordToken,
} from '../tokens';
import {
  hasMood,
  hasParticle,
  isCue,
  isKind,
  isKnownThing,
  isWord,
  stemOf,
} from '../tokenTests';
import {PERSON_ENDINGS} from '../words/cues';
import {isGoods} from '../words/goods';
import {LOOKALIKE_ENDINGS, NOT_GOODS, OCCASIONS} from '../words/nouns';
import {PLACE_ENDINGS} from '../words/places';
import {isAdding, type Scene} from './scene';

interface Setting {
  source: Source;
  scene: Scene;
  tokens: Token[];
  index: number;
}

const DESCRIPTION_REACH = 3;

/** What looked like a particle is the word's own last syllable. */
function whole({start, end, inStock, describes, optional}: WordToken): Token[] {
  return [{...wordBetween(start, end), inStock, describes, optional}];
}

/** A name in stock is kept before its aside, in case no other name comes: 식빵에 곰팡이 펴서. */
function setAside(word: WordToken, about: AsideToken['about']): Token[] {
  return word.inStock
    ? [word, asAside({start: word.stemEnd, end: word.end}, about)]
    : [asAside(word, about)];
}

function asNewPlace(
  {typed}: Source,
  {start, end, stemEnd, particle}: WordToken,
): PlaceToken[] {
  const place = {id: null, name: typed.slice(start, stemEnd)};
  return [
    {kind: 'place', start, end, stemEnd, particle, place, isState: false},
  ];
}

/** 몸에 좋은 두유, 콩을 갈아 만든 두유: the particle is inside a longer name. */
function leadsOn({tokens, index}: Setting): boolean {
  for (let ahead = index + 1; ahead <= index + DESCRIPTION_REACH; ahead++) {
    const token = tokens[ahead];
    if (
      token?.kind === 'word' &&
      token.describes &&
      tokens[ahead + 1]?.kind === 'word'
    ) {
      return true;
    }
    if (token?.kind !== 'word' && !isCue(token, 'filler')) {
      return false;
    }
  }
  return false;
}

const isOccasion = (stem: string): boolean =>
  OCCASIONS.of(stem) !== undefined || NOT_GOODS.has(stem);

function isPerson(word: WordToken, stem: string): boolean {
  const isPlural = stem.endsWith('들') && isGoods(stem.slice(0, -1));
  return (
    !word.inStock &&
    PERSON_ENDINGS.of(stem) !== undefined &&
    !LOOKALIKE_ENDINGS.of(stem) &&
    !isPlural
  );
}

/** After a word we do not know, 하고 may be a verb, and 과 or 와 a part of the name. */
function settleJoin(setting: Setting, word: WordToken, stem: string): Token[] {
  const {source, scene, tokens, index} = setting;
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const first = source.text.charAt(word.stemEnd);
  // 운동하고, 야근하고 와서.
  if (
    first === '하' &&
    (!isAdding(scene) || isOccasion(stem) || next?.kind === 'aside')
  ) {
    return [asAside(word, 'reason')];
  }
  // 수정과 2병, 바람과 함께, 도톰하고 귀여운 타월.
  const isMidName = previous?.kind === 'word' && !previous.particle;
  const joinsNothing =
    !next || isKind(next, 'verb', 'amount', 'place') || isCue(next, 'filler');
  return leadsOn(setting) ||
    ('와과'.includes(first) && (isMidName || joinsNothing))
    ? whole(word)
    : [word];
}

/** 다락에 is a place to create; 생일에 and `반찬통에 담아서` are not. */
function settleAt(
  {source, scene, tokens, index}: Setting,
  word: WordToken,
  stem: string,
): Token[] {
  const stores =
    (isAdding(scene) || scene.action === 'move' || scene.action === 'query') &&
    !scene.buysOnly;
  const isPackedFirst =
    hasMood(tokens[index + 1], 'link', 'bare') &&
    tokens[index + 2]?.kind === 'place';
  const isContainer =
    isPackedFirst ||
    tokens[index - 1]?.kind === 'place' ||
    tokens[index + 1]?.kind === 'aside';
  return stores &&
    !isContainer &&
    !isKnownThing(source, word) &&
    !isOccasion(stem)
    ? asNewPlace(source, word)
    : setAside(word, isGoods(stem) ? 'dish' : 'manner');
}

function settleWord(setting: Setting, word: WordToken): Token[] {
  const {source, scene, tokens, index} = setting;
  const next = tokens[index + 1];
  const stem = stemOf(source, word);
  const isKnown = isKnownThing(source, word);
  const isInsideName =
    word.particle !== 'join' &&
    (word.particle !== 'from' || word.inStock) &&
    !PERSON_ENDINGS.of(stem);
  if (isInsideName && leadsOn(setting)) {
    return whole(word);
  }
  if (
    hasParticle(word, 'subject', 'topic', 'join', 'also') &&
    isPerson(word, stem)
  ) {
    return [asAside(word, 'who')];
  }
  switch (word.particle) {
    case 'from':
      return setAside(word, 'origin');
    case 'because':
      return [asAside(word, 'reason')];
    case 'until':
      return word.inStock && !isAdding(scene)
        ? [word]
        : [unreadableDate(source, word)];
    case 'at':
      return settleAt(setting, word, stem);
    case 'to':
      if (scene.action === 'move' || source.asking === 'place') {
        return asNewPlace(source, word);
      }
      // 간식으로 says how, but many names end in 로.
      return isOccasion(stem) || word.inStock || word.end - word.stemEnd > 1
        ? setAside(word, 'manner')
        : whole(word);
    case 'subject':
      // Many names end in 이 too.
      return isKnown ||
        scene.action === 'query' ||
        next?.kind === 'aside' ||
        source.text.endsWith('가', word.end)
        ? [word]
        : whole(word);
    case 'copula':
    case 'object':
      return !isKnown && next?.kind === 'word' && !next.particle
        ? whole(word)
        : [word];
    case 'join':
      return isKnown ? [word] : settleJoin(setting, word, stem);
    default:
      return [word];
  }
}

/** Decides by its particle whether each word is an aside, a new place, a date, or a word still. */
export function settleWords(
  source: Source,
  tokens: Token[],
  scene: Scene,
): Token[] {
  return tokens.flatMap((token, index) => {
    if (token.kind !== 'word') {
      return token;
    }
    // Asked where, 다락방 is a place even with no particle.
    const isAnswer =
      source.asking === 'place' &&
      tokens.filter(isWord).length === 1 &&
      !tokens.some(it => isKind(it, 'place', 'amount'));
    if (
      isAnswer &&
      PLACE_ENDINGS.of(stemOf(source, token)) &&
      !isKnownThing(source, token) &&
      scene.action === 'mention'
    ) {
      return asNewPlace(source, token);
    }
    return token.particle
      ? settleWord({source, scene, tokens, index}, token)
      : token;
  });
}

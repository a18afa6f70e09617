import {
  type NameToken,
  type PlaceToken,
  type Source,
  type Token,
  wordBetween,
} from '../tokens';
import {isKind, isKnownThing, isName, isPlace, lastOf} from '../tokenTests';
import {GOODS_FOR_PLACES} from '../words/places';
import {nameBetween} from './names';
import {isAdding, type Scene} from './scene';

interface Setting {
  source: Source;
  scene: Scene;
  tokens: Token[];
  /** Some place is marked by a particle, or leads into no name. */
  hasOutright: boolean;
}

const FRIDGE_WORD = '냉장고';

const isOpenName = (token: Token | undefined): token is NameToken =>
  token?.kind === 'name' && !token.particle;

function isBareBeforeName(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return (
    token?.kind === 'place' &&
    !token.particle &&
    tokens[index + 1]?.kind === 'name'
  );
}

/** Whether the place just before or after is for the very item that this one leads into. */
function sharesItemWithPlace(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  let ahead = index + 2;
  while (isKind(tokens[ahead], 'amount', 'date', 'verb', 'aside')) {
    ahead++;
  }
  const isClosedByPlace =
    tokens[ahead]?.kind === 'place' && tokens[ahead + 1]?.kind !== 'name';
  return (
    previous?.kind === 'place' ||
    (isClosedByPlace && !isKind(previous, 'name', 'amount', 'date'))
  );
}

function startsName(
  {source, scene, tokens, hasOutright}: Setting,
  token: PlaceToken,
  next: NameToken,
  index: number,
): boolean {
  const previous = tokens[index - 1];
  const isForPlace =
    !next.inStock &&
    GOODS_FOR_PLACES.of(next.name.split(' ')[0] ?? '') !== undefined;
  const isTypical = token.isState || isForPlace;
  if (!isAdding(scene)) {
    return isTypical && !next.inStock;
  }
  if (token.place.id === null) {
    return true;
  }
  if (hasOutright) {
    const followsBrand =
      isOpenName(previous) && !isKnownThing(source, previous);
    return isTypical || followsBrand || sharesItemWithPlace(tokens, index);
  }
  const isAlone = scene.action === 'mention' && tokens.length === 2;
  return (
    isTypical &&
    (isOpenName(previous) ||
      isAlone ||
      scene.buysOnly ||
      (isForPlace && source.asking === 'name'))
  );
}

/** `와인 냉장고에 샴페인`, `샴페인 2병 음료냉장고에`: a word that only leads into a place makes it another. */
function qualifiesPlace(
  {source, tokens}: Setting,
  name: NameToken,
  place: PlaceToken,
  index: number,
): boolean {
  if (name.particle || place.particle !== 'at') {
    return false;
  }
  const after = tokens[index + 2];
  const precedesItem =
    after?.kind === 'name' &&
    !name.inStock &&
    !tokens.slice(index + 3, index + 6).some(isPlace);
  const followsItem =
    tokens[index - 1]?.kind === 'amount' &&
    tokens[index - 2]?.kind === 'name' &&
    after?.kind !== 'amount';
  return (
    precedesItem || (followsItem && name.end === place.start && !source.cramped)
  );
}

/** With no other name, `김치 냉장고에 넣어줘` puts kimchi in the fridge. */
function splitGoodsFromPlace(source: Source, token: PlaceToken): Token[] {
  const gap = source.text
    .slice(token.start, token.stemEnd)
    .indexOf(` ${FRIDGE_WORD}`);
  if (
    gap < 0 ||
    token.place.id === 'fridge' ||
    !source.places.some(({id}) => id === 'fridge')
  ) {
    return [token];
  }
  const end = token.start + gap;
  return [
    nameBetween(source, token.start, wordBetween(token.start, end)),
    {...token, start: end + 1, place: {id: 'fridge', name: FRIDGE_WORD}},
  ];
}

/** Gives place words that are part of a name to that name: 냉동 만두, 욕실 세정제. */
export function settlePlaces(
  source: Source,
  tokens: Token[],
  scene: Scene,
): Token[] {
  if (!tokens.some(isName)) {
    const maySplit = isAdding(scene) && !source.asking;
    return tokens.flatMap(token =>
      maySplit && token.kind === 'place'
        ? splitGoodsFromPlace(source, token)
        : token,
    );
  }
  const hasOutright = tokens.some(
    (it, index) =>
      it.kind === 'place' &&
      it.particle !== 'from' &&
      !isBareBeforeName(tokens, index),
  );
  const setting: Setting = {source, scene, tokens, hasOutright};
  const result: Token[] = [];
  let resume = 0;
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    if (index < resume) {
      return;
    }
    if (
      token.kind === 'place' &&
      !token.particle &&
      next?.kind === 'name' &&
      startsName(setting, token, next, index)
    ) {
      const first = isOpenName(lastOf(result)) ? result.pop() : token;
      result.push(nameBetween(source, first?.start ?? token.start, next));
      resume = index + 2;
    } else if (
      token.kind === 'name' &&
      next?.kind === 'place' &&
      isAdding(scene) &&
      qualifiesPlace(setting, token, next, index)
    ) {
      result.push({
        ...next,
        start: token.start,
        place: {id: null, name: source.typed.slice(token.start, next.stemEnd)},
      });
      resume = index + 2;
    } else {
      result.push(token);
    }
  });
  return result;
}

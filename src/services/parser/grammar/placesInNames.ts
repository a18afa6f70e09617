import {isMark, type PlaceToken, type Source, type Token} from '../tokens';
import {isGoods} from '../words/goods';
import {GOODS_FOR_PLACES} from '../words/places';
import {isAdding, nameBetween, type Scene} from './names';

const isBareBeforeName = (tokens: Token[], index: number): boolean => {
  const token = tokens[index];
  return (
    token?.kind === 'place' &&
    !token.particle &&
    tokens[index + 1]?.kind === 'name'
  );
};

/** Whether the next or last place around `index` is for the very same item. */
function sharesItemWithPlace(tokens: Token[], index: number): boolean {
  if (tokens[index - 1]?.kind === 'place') {
    return true;
  }
  let ahead = index + 2;
  while (/^(?:amount|date|verb|aside)$/.test(tokens[ahead]?.kind ?? '')) {
    ahead++;
  }
  const startsItem = !/^(?:name|amount|date)$/.test(
    tokens[index - 1]?.kind ?? '',
  );
  return (
    startsItem &&
    tokens[ahead]?.kind === 'place' &&
    !isBareBeforeName(tokens, ahead) &&
    (tokens[ahead + 1]?.kind !== 'name' || isMark(tokens[ahead + 1], 'line'))
  );
}

function startsName(
  source: Source,
  tokens: Token[],
  index: number,
  scene: Scene,
  hasOutright: boolean,
): boolean {
  const [previous, token, next] = [
    tokens[index - 1],
    tokens[index] as PlaceToken,
    tokens[index + 1],
  ];
  if (next?.kind !== 'name' || token.particle) {
    return false;
  }
  const [firstWord = ''] = next.name.split(' ');
  const isForPlace =
    GOODS_FOR_PLACES.of(firstWord) !== undefined && !next.inStock;
  if (!isAdding(scene)) {
    return !next.inStock && (isForPlace || token.isState);
  }
  if (token.place.id === null) {
    return true;
  }
  if (hasOutright) {
    const followsBrand =
      previous?.kind === 'name' &&
      !previous.particle &&
      !previous.inStock &&
      !isGoods(previous.name);
    return (
      token.isState ||
      isForPlace ||
      followsBrand ||
      sharesItemWithPlace(tokens, index)
    );
  }
  const isMidName =
    previous?.kind === 'name' &&
    !previous.particle &&
    (token.isState || isForPlace);
  const isAlone =
    scene.action === 'mention' &&
    tokens.length === 2 &&
    (isForPlace || token.isState);
  return (
    isMidName ||
    isAlone ||
    (scene.buysOnly && (token.isState || isForPlace)) ||
    (isForPlace && source.asking === 'name')
  );
}

/** 와인 냉장고에 샴페인: a word that only leads into a place makes it another place. */
function qualifies(tokens: Token[], index: number): boolean {
  const [name, place, after] = [
    tokens[index],
    tokens[index + 1],
    tokens[index + 2],
  ];
  const laterPlace = tokens
    .slice(index + 3, index + 6)
    .some(({kind}) => kind === 'place');
  return (
    name?.kind === 'name' &&
    !name.particle &&
    place?.kind === 'place' &&
    place.particle === 'at' &&
    after?.kind === 'name' &&
    !laterPlace &&
    !name.inStock
  );
}

/** Gives place words that are part of a name to that name: 냉동 만두, 욕실 세정제. */
export function settlePlaces(
  source: Source,
  tokens: Token[],
  scene: Scene,
): Token[] {
  const hasOutright = tokens.some(
    (token, index) =>
      token.kind === 'place' &&
      token.particle !== 'from' &&
      !isBareBeforeName(tokens, index),
  );
  const hasName = tokens.some(({kind}) => kind === 'name');
  const result: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const [token, next] = [tokens[index] as Token, tokens[index + 1]];
    const previous = result[result.length - 1];
    if (
      token.kind === 'place' &&
      next &&
      startsName(source, tokens, index, scene, hasOutright)
    ) {
      const continues = previous?.kind === 'name' && !previous.particle;
      const start = continues
        ? (result.pop()?.start ?? token.start)
        : token.start;
      result.push(nameBetween(source, start, next));
      index++;
    } else if (
      next?.kind === 'place' &&
      isAdding(scene) &&
      (qualifies(tokens, index) ||
        (token.kind === 'name' &&
          token.end === next.start &&
          !source.cramped &&
          next.particle === 'at' &&
          tokens.some(
            it =>
              it !== token &&
              it.kind === 'name' &&
              it.start < token.start &&
              !it.particle,
          ) &&
          previous?.kind === 'amount' &&
          !tokens.slice(index + 2, index + 3).some(it => it.kind === 'amount')))
    ) {
      const name = source.typed.slice(token.start, next.stemEnd);
      result.push({...next, start: token.start, place: {id: null, name}});
      index++;
    } else if (
      token.kind === 'place' &&
      !hasName &&
      !source.asking &&
      isAdding(scene)
    ) {
      result.push(...splitGoodsFromPlace(source, token));
    } else {
      result.push(token);
    }
  }
  return result;
}

/** With no other name, `김치 냉장고에 넣어줘` puts kimchi in the fridge. */
function splitGoodsFromPlace(source: Source, token: PlaceToken): Token[] {
  const gap = source.text.slice(token.start, token.stemEnd).indexOf(' 냉장고');
  const fridge = source.places.find(({id}) => id === 'fridge');
  if (gap < 0 || !fridge || token.place.id === 'fridge') {
    return [token];
  }
  const end = token.start + gap;
  return [
    nameBetween(source, token.start, {
      kind: 'aside',
      about: 'manner',
      start: token.start,
      end,
    }),
    {...token, start: end + 1, place: {id: fridge.id, name: '냉장고'}},
  ];
}

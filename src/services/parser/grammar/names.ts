import type {Action} from '../../../types/command';
import {normalizeName} from '../../../utils/names';
import {
  asAside,
  isCue,
  isMark,
  type NameToken,
  phrase,
  type Source,
  stemOf,
  type Token,
  type WordToken,
} from '../tokens';
import {PERSON_ENDINGS} from '../words/cues';
import {isGoods} from '../words/goods';
import {LOOKALIKE_ENDINGS, NOT_GOODS, OCCASIONS} from '../words/nouns';
import {unreadableDate} from './deadlines';

export interface Scene {
  action: Action | 'query';
  /** The only verb is one of buying, so nothing was put anywhere. */
  buysOnly: boolean;
}

export const isAdding = ({action}: Scene): boolean =>
  action === 'add' || action === 'mention';

const BRACKETS = ['()', '[]', '{}', '<>'];

/** The name typed between two points, with any bracket or % it cuts through. */
export function nameBetween(
  source: Source,
  start: number,
  last: Token,
): NameToken {
  const {typed} = source;
  const stemEnd = 'stemEnd' in last ? last.stemEnd : last.end;
  let name = typed.slice(start, stemEnd);
  for (const [open = '', close = ''] of BRACKETS) {
    const [opened, closed] = [name.lastIndexOf(open), name.indexOf(close)];
    if (closed >= 0 && !name.slice(0, closed).includes(open)) {
      name =
        typed.charAt(start - 1) === open
          ? open + name
          : name.replace(close, ' ').replace(/ +/g, ' ');
    }
    if (opened >= 0 && name.lastIndexOf(open) > name.lastIndexOf(close)) {
      name += close;
    }
  }
  const suffix =
    /^\++(?= |$)/.exec(typed.slice(stemEnd, stemEnd + 4))?.[0] ?? '';
  name += suffix;
  const particle = 'particle' in last ? last.particle : null;
  const inStock = source.stockNames.has(normalizeName(name));
  return {
    kind: 'name',
    start,
    end: last.end,
    stemEnd,
    particle,
    name,
    inStock,
    slight: false,
  };
}

const whole = (word: WordToken): WordToken => ({
  ...word,
  ...phrase(word.start, word.end),
});

/** 몸에 좋은 두유, 콩을 갈아 만든 두유: the particle is inside a longer name. */
function leadsOn(tokens: Token[], index: number): boolean {
  for (let ahead = index + 1; ahead <= index + 3; ahead++) {
    const token = tokens[ahead];
    if (token?.kind !== 'word' && !isCue(token, 'filler')) {
      return false;
    }
    if (
      token?.kind === 'word' &&
      token.describes &&
      tokens[ahead + 1]?.kind === 'word'
    ) {
      return true;
    }
  }
  return false;
}

function asPlace({typed}: Source, word: WordToken): Token {
  const place = {id: null, name: typed.slice(word.start, word.stemEnd)};
  return {...word, kind: 'place', place, isState: false};
}

/** What a word is by its particle: an aside, a new place, a date, or a word still. */
function settleWord(
  source: Source,
  tokens: Token[],
  index: number,
  scene: Scene,
): Token[] {
  const word = tokens[index] as WordToken;
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const stem = stemOf(source, word);
  const isKnown = word.inStock === true || isGoods(stem);
  const isOccasion = OCCASIONS.of(stem) !== undefined || NOT_GOODS.has(stem);
  const asideAfter = (about: 'origin' | 'manner'): Token[] =>
    word.inStock
      ? [word, asAside({start: word.stemEnd, end: word.end}, about)]
      : [asAside(word, about)];
  if (
    word.particle &&
    word.particle !== 'join' &&
    !PERSON_ENDINGS.of(stem) &&
    leadsOn(tokens, index) &&
    (word.particle !== 'from' || word.inStock)
  ) {
    return [whole(word)];
  }
  if (
    !word.inStock &&
    /^(?:subject|topic|join|also)$/.test(word.particle ?? '') &&
    PERSON_ENDINGS.of(stem) &&
    !LOOKALIKE_ENDINGS.of(stem) &&
    !isGoods(stem.replace(/들$/, ''))
  ) {
    return [asAside(word, 'who')];
  }
  switch (word.particle) {
    case 'from':
      return asideAfter('origin');
    case 'because':
      return [asAside(word, 'reason')];
    case 'until':
      return word.inStock && !isAdding(scene)
        ? [word]
        : [unreadableDate(source, word)];
    case 'at': {
      const stores =
        isAdding(scene) || scene.action === 'move' || scene.action === 'query';
      const isContainer = previous?.kind === 'place' || next?.kind === 'aside';
      return stores &&
        !scene.buysOnly &&
        !isOccasion &&
        !isContainer &&
        !word.inStock
        ? [asPlace(source, word)]
        : asideAfter('manner');
    }
    case 'to':
      if (scene.action === 'move' || source.asking === 'place') {
        return [asPlace(source, word)];
      }
      return isOccasion || word.inStock || word.end - word.stemEnd > 1
        ? asideAfter('manner')
        : [whole(word)];
    case 'subject':
      return isKnown ||
        scene.action === 'query' ||
        next?.kind === 'aside' ||
        source.text.endsWith('가', word.end)
        ? [word]
        : [whole(word)];
    case 'copula':
    case 'object':
      return next?.kind === 'word' && !next.particle && !isKnown
        ? [whole(word)]
        : [word];
    case 'join': {
      // 운동하고, 야근하고 와서: here 하고 is a verb.
      const isVerb =
        !isKnown &&
        source.text.startsWith('하', word.stemEnd) &&
        (!isAdding(scene) || isOccasion || next?.kind === 'aside');
      if (isVerb) {
        return [asAside(word, 'reason')];
      }
      // 수정과 2병, 바람과 함께, 도톰하고 귀여운 타월.
      const isMidName =
        previous?.kind === 'word' &&
        !previous.particle &&
        !source.text.startsWith('랑', word.end - 1);
      if (
        !isKnown &&
        (leadsOn(tokens, index) ||
          (isMidName && !source.text.startsWith('하', word.stemEnd)))
      ) {
        return [whole(word)];
      }
      const joinsNothing =
        !next ||
        next.kind === 'verb' ||
        next.kind === 'amount' ||
        next.kind === 'place' ||
        (next.kind === 'cue' && isCue(next, 'filler'));
      return /[와과]/.test(source.text.charAt(word.stemEnd)) &&
        !isKnown &&
        joinsNothing
        ? [whole(word)]
        : [word];
    }
    default:
      return [word];
  }
}

function endsName(token: Token): boolean {
  if (token.kind !== 'word' || !token.particle) {
    return false;
  }
  return (
    token.inStock === true || /^(?:join|object|copula)$/.test(token.particle)
  );
}

/** Drops chatter from both ends of a run of words. */
function trim(
  source: Source,
  run: Token[],
  next: Token | undefined,
  scene: Scene,
): WordToken[] {
  const words = run.filter((token, index): token is WordToken => {
    const after = run[index + 1];
    // 바로 먹는 고구마 keeps its adverb.
    const leads =
      isCue(token, 'filler') &&
      token.end - token.start <= 2 &&
      /^(?:바로|더|그대로|잘|참|딱|꼭|막|함께|그냥)$/.test(
        stemOf(source, token),
      );
    return (
      token.kind === 'word' ||
      (leads &&
        after?.kind === 'word' &&
        after.describes === true &&
        run.length > index + 2)
    );
  });
  if (next?.kind === 'aside') {
    // 김치 냄새가 나서, 우유 동네 마트에서: the last words belong to the aside.
    for (
      let last = words[words.length - 1];
      last;
      last = words[words.length - 1]
    ) {
      const isSubject =
        words.length > 1 && last.particle === 'subject' && words[0]?.inStock;
      if (
        last.inStock ||
        !(isSubject || last.optional || NOT_GOODS.has(stemOf(source, last)))
      ) {
        break;
      }
      words.pop();
    }
  }
  const last = words[words.length - 1];
  const leading = words.slice(0, -1);
  const isDressedUp =
    !isAdding(scene) &&
    last?.inStock &&
    leading.every(
      it =>
        it.optional ||
        (it.particle && !it.describes) ||
        it.particle === 'topic',
    );
  return last && isDressedUp ? [last] : words;
}

/** Gathers each run of words into a name. */
export function gatherNames(
  source: Source,
  clause: Token[],
  scene: Scene,
): Token[] {
  const tokens = clause.flatMap((token, index) =>
    token.kind === 'word' ? settleWord(source, clause, index, scene) : [token],
  );
  const result: Token[] = [];
  let run: Token[] = [];
  const flush = (next: Token | undefined): void => {
    const words = trim(source, run, next, scene);
    const [first, last] = [words[0], words[words.length - 1]];
    if (first && last) {
      const slight = words.every(it => it.optional);

      result.push({
        ...nameBetween(source, first.start, last),
        slight,
      });
    }
    run = [];
  };
  tokens.forEach((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isInside =
      previous?.end === token.start &&
      next?.start === token.end &&
      previous.kind === 'word' &&
      next.kind === 'word';
    const separates =
      isMark(token, 'sign') &&
      /[/+·|]/.test(source.text.charAt(token.start)) &&
      !isInside &&
      previous?.end !== token.start;
    if (separates) {
      flush(token);
      result.push({
        kind: 'mark',
        start: token.start,
        end: token.end,
        mark: 'comma',
      });
    } else if (
      token.kind === 'word' ||
      isCue(token, 'filler', 'usually') ||
      isMark(token, 'sign') ||
      (isMark(token, 'stop') && isInside)
    ) {
      run.push(token);
      if (endsName(token)) {
        flush(undefined);
      }
    } else {
      flush(token);
      result.push(token);
    }
  });
  flush(undefined);
  return result;
}

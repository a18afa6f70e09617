import type {NameToken, Source, Span, Token} from '../tokens';
import {
  hasParticle,
  isCue,
  isMark,
  lastOf,
  particleOf,
  stemOf,
} from '../tokenTests';
import {NAME_ADVERBS} from '../words/cues';
import {NOT_GOODS} from '../words/nouns';
import {isAdding, type Scene} from './scene';

const BRACKETS = ['()', '[]', '{}', '<>'];
const HAS_BRACKET = /[()[\]{}<>]/;
const PLUS_SIGNS = /^\++(?= |$)/;
const SEPARATORS = '/+·|';

/** Takes in the other half of any bracket that the name cuts through. */
function balanced(name: string, before: string): string {
  return BRACKETS.reduce((result, pair) => {
    const [open, close] = [pair.charAt(0), pair.charAt(1)];
    const firstClose = result.indexOf(close);
    const isUnopened =
      firstClose >= 0 && !result.slice(0, firstClose).includes(open);
    const opened = !isUnopened
      ? result
      : before === open
        ? open + result
        : result.replace(close, ' ').replace(/ +/g, ' ');
    return opened.lastIndexOf(open) > opened.lastIndexOf(close)
      ? opened + close
      : opened;
  }, name);
}

/** The name typed from `start` to the end of `last`, less its particle. */
export function nameBetween(
  {typed, stockNames}: Source,
  start: number,
  last: Token,
): NameToken {
  const stemEnd = 'stemEnd' in last ? last.stemEnd : last.end;
  const letters = typed.slice(start, stemEnd);
  const plus =
    typed.charAt(stemEnd) === '+'
      ? (PLUS_SIGNS.exec(typed.slice(stemEnd, stemEnd + 4))?.[0] ?? '')
      : '';
  const name =
    (HAS_BRACKET.test(letters)
      ? balanced(letters, typed.charAt(start - 1))
      : letters) + plus;
  const inStock = stockNames.has(name.toLowerCase().split(' ').join(''));
  return {
    kind: 'name',
    start,
    end: last.end,
    stemEnd,
    particle: particleOf(last),
    name,
    inStock,
    slight: false,
  };
}

/** The words of a run, and an adverb that belongs to one: 바로 먹는 고구마. */
function wordsOf(source: Source, run: Token[]): Token[] {
  return run.filter((token, index) => {
    const after = run[index + 1];
    const leadsDescription =
      after?.kind === 'word' && after.describes && index + 2 < run.length;
    return (
      token.kind === 'word' ||
      (leadsDescription && NAME_ADVERBS.has(stemOf(source, token)))
    );
  });
}

const isStocked = (token: Token | undefined): boolean =>
  token?.kind === 'word' && token.inStock === true;
const isOptional = (token: Token): boolean =>
  token.kind === 'word' && token.optional === true;

/** 김치 냄새가 나서, 우유 동네 마트에서: the last words belong to the aside that follows. */
function beforeAside(source: Source, words: Token[]): Token[] {
  const last = lastOf(words);
  if (!last || isStocked(last)) {
    return words;
  }
  const isSubject =
    words.length > 1 && hasParticle(last, 'subject') && isStocked(words[0]);
  return isSubject || isOptional(last) || NOT_GOODS.has(stemOf(source, last))
    ? beforeAside(source, words.slice(0, -1))
    : words;
}

/** 상한 우유, 민수가 우유: outside an add, these lead up to a name in stock and are none of it. */
function onlyLeadsUp(token: Token): boolean {
  return (
    isOptional(token) ||
    (token.kind === 'word' &&
      token.particle !== null &&
      (!token.describes || token.particle === 'topic'))
  );
}

function nameOf(
  source: Source,
  run: Token[],
  next: Token | undefined,
  scene: Scene,
): NameToken | undefined {
  const all = wordsOf(source, run);
  const kept = next?.kind === 'aside' ? beforeAside(source, all) : all;
  const last = lastOf(kept);
  const isDressedUp =
    !isAdding(scene) && isStocked(last) && kept.slice(0, -1).every(onlyLeadsUp);
  const words = isDressedUp ? kept.slice(-1) : kept;
  const name = last && nameBetween(source, words[0]?.start ?? last.start, last);
  if (name) {
    name.slight = words.every(isOptional);
  }
  return name;
}

function endsName(token: Token): boolean {
  return (
    token.kind === 'word' &&
    token.particle !== null &&
    (token.inStock === true || hasParticle(token, 'join', 'object', 'copula'))
  );
}

const touches = (a: Span | undefined, b: Span | undefined): boolean =>
  a !== undefined && a.end === b?.start;

/** Gathers each run of words into a name, and drops the fillers around it. */
export function gatherNames(
  source: Source,
  tokens: Token[],
  scene: Scene,
): Token[] {
  const result: Token[] = [];
  let run: Token[] = [];
  const flush = (next: Token | undefined): void => {
    const name = run.length > 0 && nameOf(source, run, next, scene);
    if (name) {
      result.push(name);
    }
    run = [];
  };
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    const next = tokens[index + 1];
    const mark = token.kind === 'mark' ? token.mark : null;
    if (
      mark === 'sign' &&
      SEPARATORS.includes(source.text.charAt(token.start)) &&
      !touches(previous, token)
    ) {
      flush(token);
      result.push({
        kind: 'mark',
        start: token.start,
        end: token.end,
        mark: 'comma',
      });
      return;
    }
    const isInsideWord =
      mark === 'stop' &&
      previous?.kind === 'word' &&
      next?.kind === 'word' &&
      touches(previous, token) &&
      touches(token, next);
    if (
      token.kind === 'word' ||
      isInsideWord ||
      isMark(token, 'sign') ||
      isCue(token, 'filler', 'usually')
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

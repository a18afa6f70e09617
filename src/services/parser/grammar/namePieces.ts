import {
  particleOf,
  phrase,
  type VerbToken,
  isCue,
  isMark,
  isVerb,
  type Source,
  stemOf,
  type Token,
} from '../tokens';
import {finalOf} from '../hangul';
import {readNoun} from '../readers/unknownWord';
import {canWrite} from './asides';
import {isGoods} from '../words/goods';
import {NOT_GOODS} from '../words/nouns';

const isPlainWord = (token: Token | undefined): boolean =>
  token?.kind === 'word' && !token.particle;

/** A word that needs more after it to be a name: a brand, or an adjective. */
function isUnfinished(source: Source, token: Token | undefined): boolean {
  if (token?.kind !== 'word' || token.particle || token.inStock) {
    return false;
  }
  const stem = stemOf(source, token);
  return !isGoods(stem) && !NOT_GOODS.has(stem);
}

/** Verbs that could be neither a command nor its denial: 사조, 비비고, 짜요짜요. */
function isIdleVerb(token: Token, previous: Token | undefined): boolean {
  if (
    token.kind !== 'verb' ||
    /^(?:earlier|describing|intended|reason)$/.test(token.mood)
  ) {
    return false;
  }
  const isShort = token.end - token.start <= 2;
  if (token.mood === 'link') {
    const hasObject = previous?.kind === 'word' || previous?.kind === 'amount';
    return (
      isVerb(token, 'prepare', 'make') &&
      !token.past &&
      !hasObject &&
      token.end - token.start <= 3
    );
  }
  const isGuess = token.sense === 'other' && token.guessed && !token.past;
  return (
    isGuess ||
    (isShort &&
      !token.past &&
      isVerb(token, 'buy', 'prepare', 'make', 'arrive', 'do'))
  );
}

const isWordLike = (token: Token | undefined): boolean =>
  token?.kind === 'word' ||
  (isCue(token, 'soft', 'person') && !particleOf(token));

/** `관절해 2개`, `프로틴 바를 담아줘`: a verb where only a name can stand. */
function standsForName(
  source: Source,
  token: VerbToken,
  previous: Token | undefined,
  next: Token | undefined,
): boolean {
  const isCounted = next?.kind === 'amount' && next.amount.kind === 'exact';
  const isStored = next?.kind === 'place' || isVerb(next, 'put');
  if (/^(?:earlier|describing|intended)$/.test(token.mood)) {
    return (
      (isCounted || isStored) &&
      isUnfinished(source, previous) &&
      token.mood === 'intended'
    );
  }
  const isIdle =
    !token.past ||
    !/[ㅆ]/.test(
      source.text.slice(token.start, token.end).split('').map(finalOf).join(''),
    );
  const isClosed =
    /^(?:link|reason)$/.test(token.mood) ||
    (canWrite(token) && token.mood !== 'plan' && token.end - token.start > 1) ||
    isVerb(token, 'undo', 'show', 'do');
  const isNamed =
    previous?.kind === 'amount' ||
    (previous?.kind === 'word' && !isUnfinished(source, previous));
  const isGlued =
    previous?.kind === 'word' &&
    previous.end === token.start &&
    !source.cramped;
  if (token.guessed && isGlued) {
    return true;
  }
  return (
    isIdle &&
    !isClosed &&
    !isNamed &&
    (isCounted || (token.guessed === true && isVerb(next, 'put')))
  );
}

function isPiece(
  source: Source,
  token: Token,
  previous: Token | undefined,
  next: Token | undefined,
): boolean {
  if (
    isMark(next, 'stop', 'sign') &&
    token.kind === 'cue' &&
    token.end - token.start === 1
  ) {
    return (
      next?.start === token.end &&
      /^[!&-][가-힣]/.test(source.text.slice(token.end, token.end + 2))
    );
  }
  if (token.kind === 'verb' && standsForName(source, token, previous, next)) {
    return true;
  }
  if (isVerb(next, 'exist', 'remain') || isCue(next, 'where')) {
    return (
      token.kind === 'verb' &&
      token.mood === 'link' &&
      isIdleVerb(token, previous)
    );
  }
  const isPortion =
    token.kind === 'amount' &&
    token.amount.kind === 'vague' &&
    !token.amount.unit &&
    !token.role;
  if (
    !isWordLike(next) &&
    !(isPortion && next?.kind === 'amount' && next.amount.kind === 'vague')
  ) {
    return false;
  }
  if (
    next?.kind === 'word' &&
    (next.inStock || /^(?:from|at|to)$/.test(next.particle ?? ''))
  ) {
    return false;
  }
  const isInside = isUnfinished(source, previous);
  switch (token.kind) {
    case 'verb': {
      const isGerund =
        token.mood === 'done' &&
        isVerb(token, 'arrive', 'make', 'prepare') &&
        !/[ㅆ어다요]$/.test(stemOf(source, token)) &&
        token.end - token.start <= 2;
      return (
        (isIdleVerb(token, previous) &&
          !source.text.endsWith('서', token.end)) ||
        (isInside &&
          (isGerund ||
            (isVerb(token, 'feel', 'other') &&
              !token.past &&
              token.mood !== 'link' &&
              token.mood !== 'reason')))
      );
    }
    case 'cue':
      return (
        (isInside ||
          (isCue(token, 'greeting') &&
            !source.text.startsWith('안녕', token.start) &&
            !previous)) &&
        (isCue(token, 'when', 'greeting', 'none') ||
          (isCue(token, 'person') && token.particle === 'topic'))
      );
    case 'aside':
      return isInside && /^\d+시간$/.test(stemOf(source, token));
    default:
      return isPortion && (isInside || !isPlainWord(previous));
  }
}

function asNoun({text}: Source, {start, end}: Token): Token {
  const noun = readNoun(text.slice(start, end), start);
  return noun.particle === 'object'
    ? noun
    : {kind: 'word', ...phrase(start, end)};
}

/**
 * Shop names are full of words that look like grammar. Between the words of a
 * name, a token with no work to do in the sentence is one more of them.
 */
export function reclaimNamePieces(source: Source, tokens: Token[]): Token[] {
  const result: Token[] = [];
  tokens.forEach((token, index) => {
    const isName = isPiece(source, token, result[index - 1], tokens[index + 1]);
    result.push(isName ? asNoun(source, token) : token);
  });
  return result;
}

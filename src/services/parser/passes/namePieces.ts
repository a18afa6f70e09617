import {hasPastTense, readNoun} from '../readers/unknownWord';
import {type Source, type Token, type VerbToken, wordBetween} from '../tokens';
import {
  canWrite,
  hasMood,
  hasParticle,
  isCue,
  isExact,
  isKnownThing,
  isMark,
  isVerb,
  leadsName,
  lengthOf,
  lettersOf,
  particleOf,
  stemOf,
} from '../tokenTests';
import {NOT_GOODS} from '../words/nouns';
import {rewrite, type Spot} from './rewrite';

const SHORT_VERB = 2;
const HOURS = /^\d+시간$/;
const SIGN_IN_NAME = /^[!&-][가-힣]/;

/** A word that needs more after it to be a name: a brand, or an adjective. */
function isUnfinished(source: Source, token: Token | undefined): boolean {
  return (
    token?.kind === 'word' &&
    !token.particle &&
    !isKnownThing(source, token) &&
    !NOT_GOODS.has(stemOf(source, token))
  );
}

/** A word that could go on a name, rather than start one or say where from. */
function goesOnName(token: Token | undefined): boolean {
  if (token?.kind === 'word') {
    return !token.inStock && !hasParticle(token, 'from', 'at', 'to');
  }
  return isCue(token, 'soft', 'person') && !particleOf(token);
}

/** 비비고: a cooking verb that links, with nothing to cook. */
function lacksObject(verb: VerbToken, {source, previous}: Spot): boolean {
  const hasObject =
    previous?.kind === 'amount' ||
    (previous?.kind === 'word' && !isUnfinished(source, previous));
  return (
    verb.mood === 'link' &&
    !verb.past &&
    !hasObject &&
    lengthOf(verb) <= SHORT_VERB + 1 &&
    isVerb(verb, 'prepare', 'make')
  );
}

/** `관절해 2개`, `프로틴 바를 담아줘`: a verb where only a name can stand. */
function standsForName(
  verb: VerbToken,
  {source, previous, next}: Spot,
): boolean {
  if (leadsName(verb)) {
    return (
      verb.mood === 'intended' &&
      isUnfinished(source, previous) &&
      (isExact(next) || next?.kind === 'place' || isVerb(next, 'put'))
    );
  }
  if (
    verb.guessed &&
    previous?.kind === 'word' &&
    previous.end === verb.start &&
    !source.cramped
  ) {
    return true;
  }
  if (!(isExact(next) || (verb.guessed && isVerb(next, 'put')))) {
    return false;
  }
  // 정리함 and 보관함 are boxes as well as verbs.
  const isCommand =
    (canWrite(verb) &&
      verb.mood !== 'plan' &&
      lengthOf(verb) > 1 &&
      !source.text.endsWith('함', verb.end)) ||
    isVerb(verb, 'undo', 'show', 'do');
  const hasName =
    previous?.kind === 'amount' ||
    (previous?.kind === 'word' && !isUnfinished(source, previous));
  return !(
    isCommand ||
    hasName ||
    hasMood(verb, 'link', 'reason') ||
    (verb.past && hasPastTense(lettersOf(source, verb)))
  );
}

/** 사조, 짜요짜요, 빙그레 따옴: a verb before a word that is neither a command nor its denial. */
function isIdleVerb(verb: VerbToken, spot: Spot): boolean {
  const {source, previous} = spot;
  if (leadsName(verb) || verb.mood === 'reason') {
    return false;
  }
  if (verb.mood === 'link') {
    return lacksObject(verb, spot) && !source.text.endsWith('서', verb.end);
  }
  const isShort = lengthOf(verb) <= SHORT_VERB;
  const isInside = isUnfinished(source, previous);
  if (verb.past) {
    return (
      isInside &&
      isShort &&
      isVerb(verb, 'arrive', 'make', 'prepare') &&
      !/[어다요]$/.test(lettersOf(source, verb))
    );
  }
  return (
    (verb.guessed === true && verb.sense === 'other') ||
    (isShort && isVerb(verb, 'buy', 'prepare', 'make', 'arrive', 'do')) ||
    (isInside && isVerb(verb, 'feel', 'other'))
  );
}

function isVerbInName(verb: VerbToken, spot: Spot): boolean {
  const {next} = spot;
  if (standsForName(verb, spot)) {
    return true;
  }
  const isAskedAbout = isVerb(next, 'exist', 'remain') || isCue(next, 'where');
  return isAskedAbout
    ? lacksObject(verb, spot)
    : goesOnName(next) && isIdleVerb(verb, spot);
}

function isNamePiece(token: Token, spot: Spot): boolean {
  const {source, previous, next} = spot;
  switch (token.kind) {
    case 'verb':
      return isVerbInName(token, spot);
    case 'cue': {
      // 오!감자.
      if (lengthOf(token) === 1 && isMark(next, 'stop', 'sign')) {
        return SIGN_IN_NAME.test(source.text.slice(token.end, token.end + 2));
      }
      const mayBeName =
        isCue(token, 'when', 'greeting', 'none') ||
        (token.cue === 'person' && token.particle === 'topic');
      return mayBeName && goesOnName(next) && isUnfinished(source, previous);
    }
    case 'aside':
      return (
        goesOnName(next) &&
        isUnfinished(source, previous) &&
        HOURS.test(stemOf(source, token))
      );
    case 'amount': {
      // 한입 깍두기.
      const isPortion =
        token.amount.kind === 'vague' && !token.amount.unit && !token.role;
      const leadsOn =
        goesOnName(next) ||
        (next?.kind === 'amount' && next.amount.kind === 'vague');
      return (
        isPortion &&
        leadsOn &&
        (previous?.kind !== 'word' ||
          previous.particle !== null ||
          isUnfinished(source, previous))
      );
    }
    default:
      return false;
  }
}

/**
 * Shop names are full of words that look like grammar. Between the words of a
 * name, a token with no work to do in the sentence is one more of them.
 */
export function reclaimNamePieces(source: Source, tokens: Token[]): Token[] {
  return rewrite(source, tokens, (token, spot) => {
    if (!isNamePiece(token, spot)) {
      return token;
    }
    const noun = readNoun(lettersOf(source, token), token.start);
    return noun.particle === 'object'
      ? noun
      : wordBetween(token.start, token.end);
  });
}

import {
  asAside,
  asWord,
  type Source,
  type Token,
  type VerbToken,
} from '../tokens';
import {
  canWrite,
  hasParticle,
  isCue,
  isKind,
  isVerb,
  lengthOf,
  lettersOf,
  stemOf,
} from '../tokenTests';
import {PRONOUNS} from '../words/cues';
import type {Spot} from './rewrite';

export function isPronoun(source: Source, token: Token | undefined): boolean {
  return token?.kind === 'cue' && PRONOUNS.has(stemOf(source, token));
}

const saysWho = (token: Token | undefined): boolean =>
  token?.kind === 'aside' && token.about === 'who';

function followsAside(
  {sense, mood}: VerbToken,
  previous: Token | undefined,
): boolean {
  const isAdverb =
    isCue(previous, 'filler') && sense !== 'prepare' && mood !== 'describing';
  return (
    isAdverb ||
    isKind(previous, 'aside', 'date') ||
    hasParticle(previous, 'from')
  );
}

/** 산, 받은, 만든: an origin, unless a material leads into it, as in 쌀로 만든 과자. */
function tellsOrigin(verb: VerbToken, {source, previous}: Spot): boolean {
  const isMade = /[든근]$/.test(lettersOf(source, verb));
  const continuesName =
    previous?.kind === 'word' &&
    (previous.describes === true ||
      hasParticle(previous, 'to', 'at', 'object'));
  return (
    hasParticle(previous, 'subject') ||
    (continuesName ? !isMade : lengthOf(verb) > 1)
  );
}

function isAside(verb: VerbToken, spot: Spot, buys: boolean): boolean {
  const {source, previous} = spot;
  const {sense, mood, compound} = verb;
  const isLong = lengthOf(verb) > 1;
  const afterAside = followsAside(verb, previous);
  const isHabit = source.text.endsWith('던', verb.end);
  if (mood === 'describing') {
    return (
      saysWho(previous) ||
      (sense === 'arrive' && lengthOf(verb) > 2) ||
      (sense === 'exist' && previous?.kind !== 'word')
    );
  }
  if (mood === 'intended') {
    return canWrite(verb) ? isLong || afterAside : isLong && afterAside;
  }
  switch (sense) {
    case 'buy':
    case 'arrive':
    case 'remain':
    case 'exist':
      return afterAside || tellsOrigin(verb, spot);
    case 'spoil':
      return afterAside;
    case 'prepare':
      // 삶아 둔 계란 is 계란, but 씻어 나온 쌀 is a product.
      return (
        isHabit ||
        saysWho(previous) ||
        (compound && (afterAside || !source.text.endsWith('온', verb.end)))
      );
    case 'feel':
      return false;
    default:
      // 텃밭에서 캔 감자, but 마트에서 캔 맥주 샀어.
      return compound || isHabit || (afterAside && (isLong || !buys));
  }
}

/** 엄마가 준 김치 is 김치, but 다진 마늘 and 갈아 만든 배 are whole names. */
export function settleModifier(
  verb: VerbToken,
  spot: Spot,
  buys: boolean,
): Token {
  const {source, previous, next} = spot;
  const about = verb.sense === 'remain' ? 'handling' : 'origin';
  if (
    isPronoun(source, next) &&
    (lengthOf(verb) > 1 ||
      isVerb(verb, 'buy', 'arrive') ||
      followsAside(verb, previous))
  ) {
    return asAside(verb, about);
  }
  if (
    previous?.kind === 'word' &&
    previous.end === verb.start &&
    !previous.inStock
  ) {
    return asWord(verb);
  }
  if (isAside(verb, spot, buys)) {
    return asAside(verb, about);
  }
  if (verb.mood === 'intended') {
    return asWord(verb);
  }
  const word = asWord(verb, 'describes');
  word.optional = verb.sense === 'spoil' && verb.mood === 'earlier';
  return word;
}

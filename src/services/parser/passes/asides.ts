import {MEASURES} from '../../../constants/units';
import {hasPastTense} from '../readers/unknownWord';
import {
  asAside,
  asFiller,
  asWord,
  type CueToken,
  type Source,
  type Token,
  type VerbToken,
} from '../tokens';
import {
  canWrite,
  hasMood,
  hasParticle,
  isCue,
  isKind,
  isVerb,
  leadsName,
  lengthOf,
  lettersOf,
  stemOf,
  unitOf,
} from '../tokenTests';
import {TIMES_OF_DAY} from '../words/calendar';
import {isPronoun, settleModifier} from './modifiers';
import {rewrite, type Spot} from './rewrite';

/** 뿌려 먹는 간장, 바삭하고 고소한 김. */
function runsIntoName(verb: VerbToken, {source, next}: Spot): boolean {
  if (verb.mood === 'bare') {
    return !verb.nominal && leadsName(next) && !isVerb(next, 'remain');
  }
  const isAdjective =
    verb.mood === 'link' &&
    !canWrite(verb) &&
    verb.sense !== 'arrive' &&
    source.text.endsWith('고', verb.end);
  return isAdjective && next?.kind === 'word' && next.describes === true;
}

/** 보관 용기, 저장 마늘, 삼 뿌리. */
function isNounInName(
  verb: VerbToken,
  {source, previous, next}: Spot,
  writeFollows: boolean,
): boolean {
  if (next?.kind !== 'word' || previous?.kind === 'amount') {
    return false;
  }
  return verb.nominal
    ? verb.mood === 'bare' && (writeFollows || previous?.kind === 'word')
    : lengthOf(verb) === 1 && !hasPastTense(lettersOf(source, verb));
}

/** 먹다 남은 치킨. With an amount before it, the eating is news. */
function onlyLeavesSome(
  verb: VerbToken,
  {source, previous, next}: Spot,
): boolean {
  return (
    verb.sense === 'use' &&
    previous?.kind !== 'amount' &&
    next !== undefined &&
    leadsName(next) &&
    lettersOf(source, next).startsWith('남')
  );
}

/** 씻어서, 구워 먹었어, 넣어 먹었어, and `끓였어` before the verb that stores it. */
function tellsHow(
  verb: VerbToken,
  {next}: Spot,
  writeFollows: boolean,
): boolean {
  if (!writeFollows) {
    return verb.mood === 'link' && isVerb(verb, 'prepare', 'make');
  }
  if (verb.sense === 'put') {
    return hasMood(verb, 'bare', 'link') && !verb.past && isVerb(next, 'use');
  }
  const joinsOn =
    hasMood(verb, 'link', 'done') ||
    (verb.mood === 'bare' && next !== undefined);
  return joinsOn && isVerb(verb, 'prepare', 'make', 'arrive', 'freeze');
}

/** 상해서, 먹으려고, 떨어져서, and any statement of no stock before a command. */
function tellsWhy(verb: VerbToken, writeFollows: boolean): boolean {
  const {mood, sense, past} = verb;
  if (
    mood === 'reason' ||
    (sense === 'runOut' && mood === 'link' && !past && writeFollows)
  ) {
    return true;
  }
  if (canWrite(verb) || isVerb(verb, 'undo', 'delete', 'show')) {
    return false;
  }
  const countsStock = isVerb(verb, 'remain', 'exist');
  if (mood === 'link') {
    return writeFollows || !(countsStock || sense === 'arrive');
  }
  return (
    writeFollows &&
    !countsStock &&
    hasMood(verb, 'done', 'present', 'bare', 'hearsay')
  );
}

function settleVerb(verb: VerbToken, spot: Spot, writeFollows: boolean): Token {
  if (runsIntoName(verb, spot)) {
    return asWord(verb, 'describes');
  }
  if (isNounInName(verb, spot, writeFollows)) {
    return asWord(verb);
  }
  if (onlyLeavesSome(verb, spot) || tellsHow(verb, spot, writeFollows)) {
    return asAside(
      verb,
      isVerb(verb, 'prepare', 'freeze') ? 'handling' : 'manner',
    );
  }
  return tellsWhy(verb, writeFollows) ? asAside(verb, 'reason') : verb;
}

/** 점심에 and 간식으로 say when; 아침 햇살 and 새 칫솔 are names. */
function settleSoftWord(
  token: CueToken,
  {source, previous, next}: Spot,
): Token {
  const stem = stemOf(source, token);
  const isTime =
    TIMES_OF_DAY.words.includes(stem) &&
    (isKind(previous, 'aside') || isKind(next, 'verb', 'aside'));
  if (isTime || hasParticle(token, 'at', 'to')) {
    return asAside(token, 'when');
  }
  const standsForThing =
    previous?.kind === 'aside' &&
    (previous.about === 'origin' || previous.about === 'handling') &&
    isPronoun(source, token);
  return standsForThing ? asFiller(token) : asWord(token, 'optional');
}

function settleCue(token: CueToken, spot: Spot): Token {
  const {source, previous, next} = spot;
  const leadsWord = next?.kind === 'word' || isCue(next, 'soft', 'person');
  switch (token.cue) {
    case 'when':
      return asAside(token, 'when');
    case 'while':
      return asAside(token, 'reason');
    case 'person': {
      // 아기 치즈, 강아지 사료.
      const isName =
        !token.particle &&
        (leadsWord || next?.kind === 'amount') &&
        previous?.kind !== 'amount';
      return isName
        ? asWord(token, 'optional')
        : asAside(
            token,
            hasParticle(token, 'subject', 'topic', 'also') ? 'who' : 'origin',
          );
    }
    case 'soft':
      return settleSoftWord(token, spot);
    case 'about': {
      const rounds =
        next?.kind === 'amount' &&
        (MEASURES.has(unitOf(next) ?? '') || stemOf(source, token) === '한');
      return rounds ? asFiller(token) : asWord(token);
    }
    case 'yes':
      return asFiller(token);
    case 'urgent':
      if (leadsWord && previous?.kind === 'aside') {
        return asAside(token, 'when');
      }
      return leadsWord
        ? {...asWord(token, 'describes'), optional: true}
        : token;
    default:
      return token;
  }
}

/** Sets aside the words that say only when, who, where from, how or why. */
export function settleAsides(source: Source, tokens: Token[]): Token[] {
  const writes = tokens.map(
    it => canWrite(it) && !leadsName(it) && !hasMood(it, 'reason'),
  );
  const lastWrite = writes.lastIndexOf(true);
  const buys = tokens.some((it, index) => writes[index] && isVerb(it, 'buy'));
  return rewrite(source, tokens, (token, spot) => {
    if (token.kind === 'verb') {
      return leadsName(token)
        ? settleModifier(token, spot, buys)
        : settleVerb(token, spot, spot.index < lastWrite);
    }
    return token.kind === 'cue' ? settleCue(token, spot) : token;
  });
}

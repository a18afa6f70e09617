import type {Source, Token, VerbToken} from '../tokens';
import {
  hasMood,
  hasParticle,
  isCue,
  isExact,
  isKnownThing,
  isPlace,
  isVerb,
  isWord,
  lastOf,
  lettersOf,
} from '../tokenTests';
import {type Clause, hasContent, isTalk, type Stance, STANCES} from './clause';

export interface Piece extends Omit<Clause, 'stance'> {
  /** It ends in a question mark. */
  asked: boolean;
}

const GAVE = /[줬줌]|주셨|보냈/;
const WILLING = /[게께]요?$/;

function asksAboutStock({tokens, verb}: Piece): boolean {
  // In `뭐 우유 넣어줘`, 뭐 is only a noise.
  const isCommand =
    verb !== null &&
    !isTalk(STANCES[verb.sense]) &&
    hasMood(verb, 'done', 'request', 'bare', 'link');
  return tokens.some(
    token =>
      token.kind === 'cue' &&
      (isCue(token, 'where', 'howMuch') ||
        (isCue(token, 'what', 'urgent') &&
          !((isCommand || tokens.some(isExact)) && tokens.some(isWord)))),
  );
}

function verblessStance({text}: Source, {tokens, asked}: Piece): Stance {
  const last = lastOf(
    tokens.filter(it => it.kind !== 'mark' && !isCue(it, 'filler')),
  );
  if (
    asked ||
    (last?.kind === 'amount' && last.role === 'asks') ||
    tokens.some(it => hasParticle(it, 'asking'))
  ) {
    return 'query';
  }
  const isUnreal = (token: Token): boolean =>
    (token.kind === 'word' && text.charAt(token.start) === '몇') ||
    hasParticle(token, 'hearsay') ||
    isCue(token, 'none', 'drop', 'usually');
  if (tokens.some(isUnreal)) {
    return 'unreal';
  }
  return last?.kind === 'aside' && last.about === 'reason'
    ? 'remark'
    : 'mention';
}

/** 3개, 반 or 조금 남았어 says what is left; 몇 개 남았어 asks. */
function saysHowMuch(token: Token): boolean {
  if (token.kind !== 'amount') {
    return false;
  }
  const {amount, role} = token;
  return amount.kind === 'vague'
    ? amount.unit === null && role !== 'please'
    : amount.kind !== 'all';
}

/** `냉장고에 우유 2개 있어` tells the app of something it does not know. */
function announcesStock({tokens, asked}: Piece, verb: VerbToken): boolean {
  const words = tokens.filter(it => it.kind === 'word');
  const isNew = words.length > 0 && !words.some(({inStock}) => inStock);
  return (
    isNew &&
    !asked &&
    verb.mood !== 'question' &&
    tokens.some(isExact) &&
    tokens.some(isPlace)
  );
}

/** `엄마가 김치 줬어` and `귤 1박스 왔어` bring a thing in, and `친구 줬어` does not. */
function bringsGoods(
  source: Source,
  tokens: Token[],
  verb: VerbToken,
): boolean {
  if (!GAVE.test(lettersOf(source, verb))) {
    return tokens.some(isExact);
  }
  const hasGiver = tokens.some(it => it.kind === 'aside' && it.about === 'who');
  return hasGiver && tokens.some(it => isExact(it) || isKnownThing(source, it));
}

/** The verb's own meaning, where the words before it allow that meaning. */
function senseStance(source: Source, piece: Piece, verb: VerbToken): Stance {
  const {tokens} = piece;
  const last = lastOf(tokens);
  switch (verb.sense) {
    case 'stow':
      return tokens.some(it => isPlace(it) && hasParticle(it, 'at', 'to'))
        ? 'add'
        : 'unknown';
    case 'arrive':
      return bringsGoods(source, tokens, verb) ? 'add' : 'remark';
    case 'snack':
      return tokens.some(isExact) ? 'use' : 'unknown';
    case 'do':
      // 냉동했어 and 3개로 해줘 are ours, and 청소 해줘 is not.
      if (last?.kind === 'place' && last.isState) {
        return 'freeze';
      }
      return verb.mood !== 'request' ||
        (last?.kind === 'word' && !last.particle)
        ? 'unknown'
        : 'mention';
    case 'remain':
      return tokens.some(saysHowMuch) ? 'recount' : 'query';
    case 'exist':
      return announcesStock(piece, verb) ? 'add' : 'query';
    case 'show':
      return verb.past ? 'remark' : 'query';
    case 'undo':
    case 'delete':
      return verb.past && !verb.nominal ? 'remark' : STANCES[verb.sense];
    default:
      return STANCES[verb.sense];
  }
}

/** A link with no tense of its own happened if the next verb did. */
function linkHappened(
  verb: VerbToken,
  stance: Stance,
  next: Clause | undefined,
): boolean {
  if (verb.past || !next?.verb) {
    return verb.past || stance === 'add';
  }
  const contrasts = next.verb.mood === 'negation' && next.tokens.some(isWord);
  return (
    !isTalk(next.stance) ||
    contrasts ||
    (next.stance !== 'unreal' && next.verb.past)
  );
}

/** The app can be told to store or move a thing, but not to buy or eat it. */
function isInstruction(verb: VerbToken, tokens: Token[]): boolean {
  const needsPast =
    isVerb(verb, 'buy', 'use', 'snack', 'runOut', 'arrive') ||
    (verb.mood !== 'request' && isVerb(verb, 'discard', 'remain')) ||
    (verb.mood === 'present' && verb.sense === 'deduct');
  return (
    verb.nominal || !(needsPast || tokens.some(it => isCue(it, 'usually')))
  );
}

/** Whether the clause states a fact or gives an order. Nothing else is ever written. */
function isReal(
  source: Source,
  {tokens}: Piece,
  verb: VerbToken,
  stance: Stance,
  next: Clause | undefined,
): boolean {
  switch (verb.mood) {
    case 'done':
      return true;
    case 'link':
      return linkHappened(verb, stance, next);
    case 'request':
    case 'bare':
    case 'present':
      return isInstruction(verb, tokens);
    case 'plan':
      // Asked where, `실온에 둘게` is an answer.
      return (
        source.asking === 'place' &&
        verb.sense === 'put' &&
        !tokens.some(isWord) &&
        WILLING.test(lettersOf(source, verb))
      );
    case 'negation':
      return (
        verb.sense === 'remain' && tokens.some(it => hasParticle(it, 'butFor'))
      );
    case 'hearsay':
      // 먹었다고 적어줘 is the user's own word.
      return (
        verb.past &&
        next !== undefined &&
        isVerb(next.verb, 'record', 'do') &&
        !next.verb?.past &&
        !hasContent(next.tokens)
      );
    default:
      return false;
  }
}

export function stanceOf(
  source: Source,
  piece: Piece,
  next: Clause | undefined,
): Stance {
  const {verb, tokens, asked} = piece;
  if (asksAboutStock(piece)) {
    return 'query';
  }
  if (
    tokens.some(
      it => it.kind === 'cue' && isCue(it, 'suppose', 'why', 'except'),
    )
  ) {
    return 'unreal';
  }
  if (!verb) {
    return verblessStance(source, piece);
  }
  const stance = senseStance(source, piece, verb);
  if (isTalk(stance) && stance !== 'undo') {
    return stance;
  }
  if (verb.mood === 'question' || (asked && verb.mood !== 'request')) {
    return stance === 'recount' ? 'query' : 'unreal';
  }
  return isReal(source, piece, verb, stance, next) ? stance : 'unreal';
}

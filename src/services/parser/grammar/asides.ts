import {MEASURES} from '../../../constants/units';
import {
  asAside,
  asWord,
  type CueToken,
  isCue,
  isVerb,
  particleOf,
  type Source,
  stemOf,
  type Token,
  type VerbToken,
} from '../tokens';
import {PRONOUNS} from '../words/cues';

interface Neighbours {
  /** Already settled. */
  previous: Token | undefined;
  next: Token | undefined;
  /** The place of the message's last verb that could change the stock, or -1. */
  lastWrite: number;
  index: number;
  buys: boolean;
}

const describing = (token: Token): Token => ({
  ...asWord(token),
  describes: true,
});
const optional = (token: Token): Token => ({...asWord(token), optional: true});

export const canWrite = (token: Token | undefined): boolean =>
  isVerb(
    token,
    'put',
    'stow',
    'record',
    'buy',
    'use',
    'deduct',
    'discard',
    'runOut',
    'move',
    'freeze',
    'change',
  );

const leadsName = (token: Token | undefined): boolean =>
  token?.kind === 'verb' &&
  /^(?:describing|earlier|intended)$/.test(token.mood);

const isPronoun = (source: Source, token: Token | undefined): boolean =>
  token?.kind === 'cue' && PRONOUNS.has(stemOf(source, token));

/** 엄마가 준 김치 is 김치, but 다진 마늘 and 갈아 만든 배 are whole names. */
function settleModifier(
  source: Source,
  verb: VerbToken,
  around: Neighbours,
): Token {
  const {previous, next, buys} = around;
  const {sense, mood, compound} = verb;
  const isLong = verb.end - verb.start > 1;
  const afterAside =
    previous?.kind === 'aside' ||
    previous?.kind === 'date' ||
    particleOf(previous) === 'from' ||
    (isCue(previous, 'filler') && sense !== 'prepare' && mood !== 'describing');
  const continuesName =
    previous?.kind === 'word' &&
    (previous.describes || /^(?:to|at|object)$/.test(previous.particle ?? ''));
  const aside = asAside(verb, 'origin');
  if (
    isPronoun(source, next) &&
    (isLong || sense === 'buy' || sense === 'arrive' || afterAside)
  ) {
    return aside;
  }
  if (
    previous?.end === verb.start &&
    previous.kind === 'word' &&
    !previous.inStock
  ) {
    return asWord(verb);
  }
  if (mood === 'describing') {
    const saysWhose = previous?.kind === 'aside' && previous.about === 'who';
    return saysWhose || (sense === 'exist' && previous?.kind !== 'word')
      ? aside
      : describing(verb);
  }
  if (mood === 'intended') {
    return (canWrite(verb) && (isLong || afterAside)) || (isLong && afterAside)
      ? aside
      : asWord(verb);
  }
  const isHabit = source.text.endsWith('던', verb.end);
  switch (sense) {
    case 'buy':
    case 'arrive':
    case 'remain':
    case 'exist': {
      const isMade = /[든근]$/.test(source.text.slice(verb.start, verb.end));
      const hasAgent =
        particleOf(previous) === 'subject' || (continuesName && !isMade);
      return (isLong && !(isMade && continuesName)) || afterAside || hasAgent
        ? aside
        : describing(verb);
    }
    case 'spoil':
      return afterAside
        ? aside
        : {...asWord(verb), describes: true, optional: true};
    case 'prepare':
      return (compound &&
        (afterAside || !source.text.endsWith('온', verb.end))) ||
        isHabit ||
        (previous?.kind === 'aside' && previous.about === 'who')
        ? aside
        : describing(verb);
    case 'feel':
      return describing(verb);
    default:
      return compound || isHabit || (afterAside && (isLong || !buys))
        ? aside
        : describing(verb);
  }
}

function settleVerb(
  source: Source,
  verb: VerbToken,
  around: Neighbours,
): Token {
  const {previous, next, lastWrite, index} = around;
  const {sense, mood} = verb;
  const writeFollows = index < lastWrite;
  if (leadsName(verb)) {
    return settleModifier(source, verb, around);
  }
  // 뿌려 먹는 간장, 보관 용기, 바삭하고 고소한 김.
  const runsIntoName =
    (mood === 'bare' &&
      !verb.nominal &&
      leadsName(next) &&
      !isVerb(next, 'remain')) ||
    (mood === 'link' &&
      !canWrite(verb) &&
      sense !== 'arrive' &&
      source.text.endsWith('고', verb.end) &&
      next?.kind === 'word' &&
      next.describes);
  const isNoun =
    (verb.nominal
      ? mood === 'bare'
      : verb.end - verb.start === 1 &&
        !/[ㅆ샀썼뒀놨]/.test(source.text.charAt(verb.start))) &&
    next?.kind === 'word' &&
    previous?.kind !== 'amount' &&
    (writeFollows || previous?.kind === 'word' || !verb.nominal);
  if (runsIntoName || isNoun) {
    return runsIntoName ? describing(verb) : asWord(verb);
  }
  const leavesSome =
    isVerb(verb, 'use') &&
    (isVerb(next, 'remain') ||
      /^ ?남[긴겨]/.test(source.text.slice(verb.end, verb.end + 3)));
  if (leavesSome && leadsName(next) && previous?.kind !== 'amount') {
    return asAside(verb, 'manner');
  }
  const isManner =
    isVerb(verb, 'prepare', 'make', 'arrive') ||
    (sense === 'freeze' && writeFollows);
  const joinsOn =
    mood === 'link' || (mood === 'bare' && next !== undefined && writeFollows);
  if (isManner && (joinsOn || (writeFollows && verb.past && mood === 'done'))) {
    return writeFollows || sense !== 'arrive' ? asAside(verb, 'manner') : verb;
  }
  const isBackground =
    !canWrite(verb) && !isVerb(verb, 'undo', 'delete', 'show');
  const isStatement =
    /^(?:done|present|bare|hearsay)$/.test(mood) &&
    !isVerb(verb, 'remain', 'exist');
  if (
    mood === 'reason' ||
    (sense === 'runOut' && mood === 'link' && !verb.past && writeFollows)
  ) {
    return asAside(verb, 'reason');
  }
  return isBackground &&
    ((mood === 'link' && (writeFollows || !isVerb(verb, 'remain', 'exist'))) ||
      (isStatement && writeFollows))
    ? asAside(verb, 'reason')
    : verb;
}

function settleCue(
  source: Source,
  token: CueToken,
  {previous, next}: Neighbours,
): Token {
  const {cue, particle} = token;
  const beforeWord = next?.kind === 'word' || isCue(next, 'soft', 'person');
  switch (cue) {
    case 'when':
      return asAside(token, 'when');
    case 'while':
      return asAside(token, 'reason');
    case 'person':
      return !particle &&
        (beforeWord || next?.kind === 'amount') &&
        previous?.kind !== 'amount'
        ? optional(token)
        : asAside(token, 'who');
    case 'soft': {
      const afterAside = previous?.kind === 'aside';
      const isTime = /^(?:아침|점심|저녁|오전|오후|새벽)$/.test(
        stemOf(source, token),
      );
      if (
        particle === 'at' ||
        particle === 'to' ||
        (isTime &&
          (afterAside || next?.kind === 'verb' || next?.kind === 'aside'))
      ) {
        return asAside(token, 'when');
      }
      return afterAside &&
        previous.about === 'origin' &&
        isPronoun(source, token)
        ? {...token, cue: 'filler'}
        : optional(token);
    }
    case 'about': {
      const isMeasure =
        next?.kind === 'amount' &&
        'unit' in next.amount &&
        MEASURES.has(next.amount.unit ?? '');
      const rounds =
        isMeasure ||
        (next?.kind === 'amount' && stemOf(source, token) === '한');
      return rounds ? {...token, cue: 'filler'} : asWord(token);
    }
    case 'yes':
      return {...token, cue: 'filler'};
    case 'urgent':
    case 'usually':
      return beforeWord && cue === 'urgent'
        ? {...asWord(token), describes: true, optional: true}
        : token;
    default:
      return token;
  }
}

/** Sets aside the words that say only when, who, where from, how or why. */
export function settleAsides(source: Source, tokens: Token[]): Token[] {
  const writes = tokens.map(
    it =>
      canWrite(it) &&
      it.kind === 'verb' &&
      !leadsName(it) &&
      it.mood !== 'reason',
  );
  const lastWrite = writes.lastIndexOf(true);
  const buys = tokens.some((it, index) => writes[index] && isVerb(it, 'buy'));
  const result: Token[] = [];
  tokens.forEach((token, index) => {
    const around = {
      previous: result[index - 1],
      next: tokens[index + 1],
      lastWrite,
      index,
      buys,
    };
    result.push(
      token.kind === 'verb'
        ? settleVerb(source, token, around)
        : token.kind === 'cue'
          ? settleCue(source, token, around)
          : token,
    );
  });
  return result;
}

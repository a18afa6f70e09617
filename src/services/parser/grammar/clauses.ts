import type {Action} from '../../../types/command';
import {
  isCue,
  isMark,
  isVerb,
  particleOf,
  type Source,
  type Token,
  type VerbToken,
} from '../tokens';
import type {Sense} from '../words/verbs';

/** What a clause does, when it is not an action. */
type Talk = 'query' | 'undo' | 'unreal' | 'remark' | 'unknown';

export interface Clause {
  stance: Action | 'freeze' | Talk;
  verb: VerbToken | null;
  tokens: Token[];
}

interface Piece extends Omit<Clause, 'stance'> {
  asked: boolean;
}

const STANCES: Record<Sense, Clause['stance']> = {
  put: 'add',
  stow: 'add',
  buy: 'add',
  record: 'add',
  arrive: 'add',
  use: 'use',
  deduct: 'use',
  runOut: 'use',
  discard: 'discard',
  move: 'move',
  freeze: 'freeze',
  change: 'edit',
  delete: 'delete',
  undo: 'undo',
  do: 'mention',
  remain: 'recount',
  exist: 'query',
  lack: 'query',
  show: 'query',
  make: 'remark',
  prepare: 'remark',
  spoil: 'remark',
  feel: 'remark',
  other: 'unknown',
};

/** The app can be told to store or move a thing, but not to buy or eat it. */
const PAST_ONLY: readonly Sense[] = ['buy', 'use', 'runOut', 'arrive'];

export const isTalk = (stance: Clause['stance']): stance is Talk =>
  /^(?:query|undo|unreal|remark|unknown)$/.test(stance);

export const hasWords = (tokens: Token[]): boolean =>
  tokens.some(({kind}) => kind === 'word');

export const hasContent = (tokens: Token[]): boolean =>
  tokens.some(({kind}) => /^(?:word|amount|place|date)$/.test(kind));

const hasNumber = (tokens: Token[]): boolean =>
  tokens.some(it => it.kind === 'amount' && it.amount.kind === 'exact');

/** `우유 2개 냉장고` on a line of its own owes nothing to the verb on the next. */
function standsAlone(
  tokens: Token[],
  mark: Token,
  verb: VerbToken | undefined,
): boolean {
  const last = tokens[tokens.length - 1];
  const stores =
    last?.kind === 'place' && last.particle !== 'from' && hasWords(tokens);
  if (
    !verb ||
    (STANCES[verb.sense] === 'add' &&
      /^(?:done|request|bare|link|present)$/.test(verb.mood))
  ) {
    return false;
  }
  return (
    (stores && verb.sense !== 'move') ||
    (isMark(mark, 'stop', 'line') &&
      /^(?:remark|unknown)$/.test(STANCES[verb.sense]) &&
      hasContent(tokens))
  );
}

function splitAtVerbs(tokens: Token[]): Piece[] {
  const pieces: Piece[] = [];
  const verbs = tokens.filter(it => it.kind === 'verb');
  let current: Token[] = [];
  let verbsSeen = 0;
  const close = (verb: VerbToken | null, asked: boolean): void => {
    pieces.push({verb, tokens: current, asked});
    current = [];
  };
  for (const token of tokens) {
    const last = pieces[pieces.length - 1];
    if (token.kind === 'verb') {
      close(token, false);
      verbsSeen++;
    } else if (isMark(token, 'question')) {
      if (
        (last &&
          !current.some(({kind}) => kind !== 'mark' && kind !== 'aside')) ||
        (last?.verb && !hasWords(last.tokens))
      ) {
        last.asked = true;
      } else {
        close(null, true);
      }
    } else if (
      isMark(token, 'stop', 'line', 'comma') &&
      standsAlone(current, token, verbs[verbsSeen])
    ) {
      close(null, false);
    } else {
      current.push(token);
    }
  }
  if (current.some(({kind}) => kind !== 'mark')) {
    close(null, false);
  }
  return pieces;
}

function asksAboutStock({tokens, verb}: Piece): boolean {
  const isCommand =
    verb !== null &&
    !isTalk(STANCES[verb.sense]) &&
    /^(?:done|request|bare|link)$/.test(verb.mood);
  return tokens.some(
    token =>
      isCue(token, 'where', 'howMuch') ||
      (isCue(token, 'what', 'urgent') && !(isCommand && hasWords(tokens))),
  );
}

function verblessStance(
  {text}: Source,
  {tokens, asked}: Piece,
): Clause['stance'] {
  const last = tokens
    .filter(it => it.kind !== 'mark' && !isCue(it, 'filler'))
    .pop();
  const particles = tokens.map(particleOf);
  const asksCount = last?.kind === 'amount' && last.role === 'asks';
  if (asked || asksCount || particles.includes('asking')) {
    return 'query';
  }
  if (
    tokens.some(it => it.kind === 'word' && text.startsWith('몇', it.start)) ||
    particles.includes('hearsay') ||
    tokens.some(it => isCue(it, 'none', 'drop', 'usually'))
  ) {
    return 'unreal';
  }
  return last?.kind === 'aside' && last.about === 'reason'
    ? 'remark'
    : 'mention';
}

/** The verb's own meaning, where the words before it allow that meaning. */
function senseStance(
  {tokens, asked}: Piece,
  verb: VerbToken,
): Clause['stance'] {
  const last = tokens[tokens.length - 1];
  switch (verb.sense) {
    case 'stow':
      return tokens.some(
        it => /^(?:at|to)$/.test(particleOf(it) ?? '') && it.kind === 'place',
      )
        ? 'add'
        : 'unknown';
    case 'arrive':
      return hasNumber(tokens) ? 'add' : 'remark';
    case 'do':
      if (last?.kind === 'place' && last.isState) {
        return 'freeze';
      }
      return (last?.kind === 'word' && !last.particle) ||
        verb.mood !== 'request'
        ? 'unknown'
        : 'mention';
    case 'remain':
      return tokens.some(
        it =>
          it.kind === 'amount' &&
          it.role !== 'please' &&
          (it.amount.kind !== 'vague' || it.amount.unit === null) &&
          it.amount.kind !== 'all',
      )
        ? 'recount'
        : 'query';
    case 'exist': {
      // `냉장고에 우유 2개 있어` tells the app of something it does not know.
      const isNews =
        hasNumber(tokens) &&
        tokens.some(({kind}) => kind === 'place') &&
        !tokens.some(it => it.kind === 'word' && it.inStock);
      return isNews && hasWords(tokens) && !asked && verb.mood !== 'question'
        ? 'add'
        : 'query';
    }
    case 'show':
      return verb.past ? 'remark' : 'query';
    case 'undo':
    case 'delete':
      return verb.past && !verb.nominal ? 'remark' : STANCES[verb.sense];
    default:
      return STANCES[verb.sense];
  }
}

function stanceOf(
  piece: Piece,
  next: Clause | undefined,
  source: Source,
): Clause['stance'] {
  const {asking, text} = source;
  const {verb, tokens, asked} = piece;
  if (asksAboutStock(piece)) {
    return 'query';
  }
  if (tokens.some(it => isCue(it, 'suppose', 'why', 'except'))) {
    return 'unreal';
  }
  if (!verb) {
    return verblessStance(source, piece);
  }
  const stance = senseStance(piece, verb);
  const {mood, past, sense, nominal} = verb;
  if (stance === 'query' || stance === 'remark' || stance === 'unknown') {
    return stance;
  }
  if ((asked && mood !== 'request') || mood === 'question') {
    return stance === 'recount' ? 'query' : 'unreal';
  }
  switch (mood) {
    case 'done':
      return stance;
    case 'plan':
      // Asked where, `실온에 둘게` is an answer.
      return asking === 'place' &&
        sense === 'put' &&
        !hasWords(tokens) &&
        /[게께]요?$/.test(text.slice(verb.start, verb.end))
        ? stance
        : 'unreal';
    case 'negation':
      return sense === 'remain' &&
        tokens.some(it => particleOf(it) === 'butFor')
        ? stance
        : 'unreal';
    case 'hearsay':
      // 먹었다고 적어줘 is the user's own word.
      return past &&
        next?.verb &&
        isVerb(next.verb, 'record', 'do') &&
        !next.verb.past &&
        !hasContent(next.tokens)
        ? stance
        : 'unreal';
    case 'link': {
      if (past) {
        return stance;
      }
      if (!next?.verb) {
        return stance === 'add' ? stance : 'unreal';
      }
      const contrasts = next.verb.mood === 'negation' && hasWords(next.tokens);
      return !isTalk(next.stance) ||
        contrasts ||
        (next.stance !== 'unreal' && next.verb.past)
        ? stance
        : 'unreal';
    }
    case 'request':
    case 'bare':
    case 'present': {
      const isHabit = tokens.some(it => isCue(it, 'usually'));
      const needsPast =
        PAST_ONLY.includes(sense) ||
        (mood !== 'request' && /^(?:discard|remain)$/.test(sense));
      const isRunning = sense === 'deduct' && mood === 'present';
      return nominal || !(isHabit || needsPast || isRunning)
        ? stance
        : 'unreal';
    }
    default:
      return 'unreal';
  }
}

/** Cuts the tokens at each verb, and says what each clause does. */
export function readClauses(source: Source, tokens: Token[]): Clause[] {
  const clauses: Clause[] = [];
  // A linking verb takes its tense from the next, so they are read from the end.
  for (const piece of splitAtVerbs(tokens).reverse()) {
    const stance = stanceOf(piece, clauses[clauses.length - 1], source);
    clauses.push({stance, verb: piece.verb, tokens: piece.tokens});
  }
  return clauses.reverse();
}

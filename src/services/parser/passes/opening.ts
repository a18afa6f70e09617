import type {Signal} from '../reading';
import {asAside, type Source, type Token} from '../tokens';
import {isCue, isKind, isVerb, isWord, lastOf} from '../tokenTests';

export interface Opening {
  /** The rest of the message, less anything it takes back. */
  tokens: Token[];
  signal: Signal | null;
  correcting: boolean;
  rejectedName: string | null;
  /** Something was denied, and nothing said in its place. */
  denies: boolean;
}

const SIGNALS = ['yes', 'no', 'none', 'drop', 'greeting', 'thanks'] as const;
/** `어 아니` is a no, and `네 첫 번째` a pick. */
const WEAK_SIGNALS: readonly Signal['kind'][] = ['yes', 'greeting', 'thanks'];
const REPLACEMENT_REACH = 5;

function signalOf(token: Token): Signal | null {
  if (token.kind === 'pick') {
    return {kind: 'pick', index: token.index};
  }
  const kind =
    token.kind === 'cue' ? SIGNALS.find(cue => cue === token.cue) : undefined;
  return kind ? {kind} : null;
}

function isWordless(token: Token | undefined): boolean {
  return (
    token !== undefined &&
    (token.kind === 'mark' ||
      signalOf(token) !== null ||
      isCue(token, 'filler', 'sorry', 'and', 'when'))
  );
}

/** Takes the slot that 말고 or 아니 rejects off the end of `kept`. */
function takeRejected(
  kept: Token[],
  replacement: Token | undefined,
  isOutright: boolean,
): Token[] {
  let end = kept.length;
  while (isWordless(kept[end - 1])) {
    end--;
  }
  const kind = kept[end - 1]?.kind;
  // `사과 2개 아니 3개` swaps like for like; any other 아니 is an interjection.
  if (!kind || (!isOutright && kind !== replacement?.kind)) {
    return [];
  }
  const swapsItem =
    kind === 'word' || (kind === 'amount' && replacement?.kind === 'word');
  let start = end - 1;
  while (swapsItem && kept[start - 1]?.kind === 'word') {
    start--;
  }
  return kept.splice(start).slice(0, end - start);
}

function reject(
  source: Source,
  opening: Opening,
  cue: Token,
  following: Token[],
  hasBegun: boolean,
): void {
  const replacement = following.find(it => !isWordless(it));
  const rejected = takeRejected(
    opening.tokens,
    replacement,
    isCue(cue, 'instead'),
  );
  const words = rejected.filter(isWord);
  const last = lastOf(words);
  if (last?.kind === 'word') {
    opening.rejectedName = source.typed.slice(words[0]?.start, last.stemEnd);
  }
  opening.correcting ||= rejected.length > 0 || !opening.tokens.some(isWord);
  opening.denies ||= !replacement || (rejected.length === 0 && hasBegun);
}

/** Asked for a date, `없어` and `날짜 몰라` are whole answers. */
function declinesDate({asking}: Source, tokens: Token[]): boolean {
  return (
    asking === 'date' &&
    tokens.some(it => isCue(it, 'none') || isVerb(it, 'lack')) &&
    !tokens.some(it => isKind(it, 'date', 'word'))
  );
}

/** Reads the yes, no or pick that opens a message, and what it takes back. */
export function readOpening(source: Source, tokens: Token[]): Opening {
  const opening: Opening = {
    tokens: [],
    signal: null,
    correcting: false,
    rejectedName: null,
    denies: false,
  };
  if (declinesDate(source, tokens)) {
    return {...opening, signal: {kind: 'none'}};
  }
  let hasBegun = false;
  tokens.forEach((token, index) => {
    const signal = signalOf(token);
    const cue = token.kind === 'cue' ? token.cue : null;
    hasBegun ||= !isWordless(token) && cue !== 'instead';
    if (cue === 'instead' || (hasBegun && cue === 'no')) {
      reject(
        source,
        opening,
        token,
        tokens.slice(index + 1, index + 1 + REPLACEMENT_REACH),
        hasBegun,
      );
    } else if (cue === 'sorry') {
      opening.correcting ||= !hasBegun;
    } else if (signal && (!hasBegun || signal.kind === 'pick')) {
      opening.signal = WEAK_SIGNALS.includes(signal.kind)
        ? (opening.signal ?? signal)
        : signal;
      opening.correcting ||= signal.kind === 'no';
    } else {
      opening.tokens.push(
        cue === 'greeting' || cue === 'thanks'
          ? asAside(token, 'manner')
          : token,
      );
    }
  });
  return opening;
}

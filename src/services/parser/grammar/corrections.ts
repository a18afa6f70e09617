import type {Signal} from '../reading';
import {asAside, isCue, isVerb, type Source, type Token} from '../tokens';
import type {Cue} from '../words/cues';

export interface Opening {
  tokens: Token[];
  signal: Signal | null;
  correcting: boolean;
  rejectedName: string | null;
  /** Something was denied, and nothing said in its place. */
  denies: boolean;
}

const SIGNALS = ['yes', 'no', 'none', 'drop', 'greeting', 'thanks'] as const;
const WORDLESS: Cue[] = ['filler', 'sorry', 'and', 'when', ...SIGNALS];

function signalOf(token: Token): Signal | null {
  if (token.kind === 'pick') {
    return {kind: 'pick', index: token.index};
  }
  const kind = SIGNALS.find(cue => isCue(token, cue));
  return kind ? {kind} : null;
}

const isWordless = (token: Token): boolean =>
  token.kind === 'mark' || token.kind === 'pick' || isCue(token, ...WORDLESS);

/** Takes the slot that 말고 or 아니 rejects off the end of `kept`. */
function takeRejected(
  kept: Token[],
  replacement: Token | undefined,
  isOutright: boolean,
): Token[] {
  let end = kept.length;
  while (end > 0 && isWordless(kept[end - 1] as Token)) {
    end--;
  }
  const kind = kept[end - 1]?.kind;
  // `사과 2개 아니 3개` swaps like for like; any other 아니 is an interjection.
  if (!kind || (!isOutright && kind !== replacement?.kind)) {
    return [];
  }
  let start = end - 1;
  const swapsItem = kind === 'amount' && replacement?.kind === 'word';
  while ((kind === 'word' || swapsItem) && kept[start - 1]?.kind === 'word') {
    start--;
  }
  return kept.splice(start).slice(0, end - start);
}

/** Reads the yes, no or pick that opens a message, and what it takes back. */
export function readOpening(source: Source, scanned: Token[]): Opening {
  const opening: Opening = {
    tokens: [],
    signal: null,
    correcting: false,
    rejectedName: null,
    denies: false,
  };
  const {tokens} = opening;
  const hasNoDate = scanned.some(it => isCue(it, 'none') || isVerb(it, 'lack'));
  if (
    source.asking === 'date' &&
    hasNoDate &&
    !scanned.some(({kind}) => kind === 'date' || kind === 'word')
  ) {
    return {...opening, signal: {kind: 'none'}};
  }
  let opened = false;
  scanned.forEach((token, index) => {
    const signal = signalOf(token);
    opened ||= !isWordless(token) && !isCue(token, 'instead');
    if (isCue(token, 'instead') || (opened && isCue(token, 'no'))) {
      const replacement = scanned
        .slice(index + 1, index + 6)
        .find(it => !isWordless(it));
      const rejected = takeRejected(
        tokens,
        replacement,
        isCue(token, 'instead'),
      );
      const words = rejected.filter(({kind}) => kind === 'word');
      const [first, last] = [words[0], words[words.length - 1]];
      if (first && last?.kind === 'word') {
        opening.rejectedName = source.typed.slice(first.start, last.stemEnd);
      }
      opening.correcting ||= !tokens.some(({kind}) => kind === 'word');
      opening.denies ||= !replacement || (rejected.length === 0 && opened);
    } else if (isCue(token, 'sorry')) {
      opening.correcting ||= !opened;
    } else if (signal && (!opened || signal.kind === 'pick')) {
      // `어 아니` is a no, and `네 첫 번째` a pick.
      const isWeaker = /^(?:yes|greeting|thanks)$/.test(signal.kind);
      opening.signal = isWeaker ? (opening.signal ?? signal) : signal;
      opening.correcting ||= signal.kind === 'no';
    } else if (isCue(token, 'greeting', 'thanks')) {
      tokens.push(asAside(token, 'manner'));
    } else {
      tokens.push(token);
    }
  });
  return opening;
}

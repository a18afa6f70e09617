import {readTerseDay} from '../readers/calendarDay';
import {dateToken} from '../readers/date';
import {dayReading} from '../readers/dayReading';
import {
  asAside,
  asWord,
  type CueToken,
  type DateToken,
  type Source,
  type Span,
  type Token,
} from '../tokens';
import {
  isCue,
  isDateWord,
  isKind,
  isMark,
  isVerb,
  lastOf,
  unitOf,
} from '../tokenTests';
import type {Cue} from '../words/cues';

/** A bare 3일 after a date word could be three days or the 3rd. */
const LONGEST_DOUBTFUL_DAY = 7;

export function unreadableDate(source: Source, {start, end}: Span): DateToken {
  return dateToken(source, start, dayReading(end, null, 'deadline'));
}

/** A date, or a bare number read again as one: 3.15, 260315. */
export function asDate(
  source: Source,
  token: Token | undefined,
): DateToken | undefined {
  if (token?.kind !== 'amount') {
    return token?.kind === 'date' ? token : undefined;
  }
  const reading =
    token.inDigits && unitOf(token) === null
      ? readTerseDay(source, token.start)
      : undefined;
  return reading?.end === token.stemEnd
    ? {
        ...dateToken(source, token.start, reading),
        end: token.end,
        particle: token.particle,
      }
    : undefined;
}

function labelled(token: DateToken, cue: Cue): Token {
  if (cue === 'madeOn') {
    return asAside(token, 'when');
  }
  const {date, shape, particle, hasMonthAndDay} = token;
  const kind = cue === 'sellBy' || cue === 'useBy' ? cue : null;
  const isDoubtful =
    shape === 'dayOfMonth' &&
    particle !== 'to' &&
    Number(date.day?.slice(-2)) <= LONGEST_DOUBTFUL_DAY;
  const estimated = date.estimated && !(kind && hasMonthAndDay);
  return {
    ...token,
    shape: 'deadline',
    date: {day: isDoubtful ? null : date.day, kind, estimated, text: date.text},
  };
}

/** 유통기한 지나서, 유통기한 한참 남은, 유통기한 넉넉한 우유: talk of the date that gives none. */
function isRemark(next: Token | undefined, after: Token | undefined): boolean {
  switch (next?.kind) {
    case 'word':
      return next.describes === true;
    case 'amount':
      return next.amount.kind !== 'exact' && after?.kind === 'verb';
    case 'verb':
      return !isVerb(next, 'put', 'change', 'record');
    default:
      return isKind(next, 'aside') || isCue(next, 'urgent', 'howMuch');
  }
}

/** What a date word with no date beside it stands for, and whether it takes in `next`. */
function withoutDate(
  source: Source,
  tokens: Token[],
  word: CueToken,
  ahead: number,
): [Token, boolean] {
  const next = tokens[ahead];
  if (isCue(next, 'none') || isVerb(next, 'lack')) {
    return [asAside(word, 'manner'), true];
  }
  // `우유 유통기한` asks for it.
  if (!next && !tokens.some(it => isKind(it, 'amount', 'verb'))) {
    return [{...word, cue: 'howMuch'}, false];
  }
  if (word.cue === 'madeOn' && !word.particle) {
    return [asWord(word), false];
  }
  if (isRemark(next, tokens[ahead + 1])) {
    return [asAside(word, 'when'), next?.kind === 'word'];
  }
  const takesNext = isKind(next, 'word', 'amount');
  const date = unreadableDate(source, takesNext && next ? next : word);
  return [
    labelled(date, word.cue === 'madeOn' ? 'checkBy' : word.cue),
    takesNext,
  ];
}

/** Joins 유통기한 and its like to their dates. One with no date is an unread date. */
export function applyDateWords(source: Source, tokens: Token[]): Token[] {
  const result: Token[] = [];
  let resume = 0;
  tokens.forEach((token, index) => {
    if (index < resume) {
      return;
    }
    if (token.kind !== 'cue' || !isDateWord(token)) {
      result.push(token);
      return;
    }
    let ahead = index + 1;
    while (
      isCue(tokens[ahead], 'filler', 'about', 'checkBy') ||
      isMark(tokens[ahead], 'sign')
    ) {
      ahead++;
    }
    const date = asDate(source, tokens[ahead]);
    const previous = lastOf(result);
    if (token.particle === 'because') {
      result.push(asAside(token, 'reason'));
    } else if (date) {
      result.push({...labelled(date, token.cue), start: token.start});
      resume = ahead + 1;
    } else if (previous?.kind === 'date') {
      result[result.length - 1] = labelled(previous, token.cue);
    } else {
      const [settled, takesNext] = withoutDate(source, tokens, token, ahead);
      result.push(settled);
      resume = takesNext ? ahead + 1 : resume;
    }
  });
  return result;
}

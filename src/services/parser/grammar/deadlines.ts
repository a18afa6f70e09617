import {readTerseDay} from '../readers/calendarDay';
import {dateToken} from '../readers/date';
import {
  asAside,
  asWord,
  type CueToken,
  type DateToken,
  isCue,
  isVerb,
  phrase,
  type Source,
  type Span,
  type Token,
} from '../tokens';

/** A bare 3일 after a date word could be three days or the 3rd. */
const LONGEST_DOUBTFUL_DAY = 7;

export const isDateWord = (token: Token | undefined): token is CueToken =>
  isCue(token, 'sellBy', 'useBy', 'checkBy', 'madeOn');

export function unreadableDate({typed}: Source, {start, end}: Span): DateToken {
  const date = {
    day: null,
    kind: null,
    estimated: true,
    text: typed.slice(start, end),
  };
  return {
    kind: 'date',
    ...phrase(start, end),
    date,
    shape: 'deadline',
    hasMonthAndDay: false,
  };
}

/** A bare number read again as a date: 3.15, 260315. */
export function asDate(
  source: Source,
  token: Token | undefined,
): DateToken | undefined {
  if (token?.kind !== 'amount') {
    return token?.kind === 'date' ? token : undefined;
  }
  const isBare =
    token.inDigits && 'unit' in token.amount && token.amount.unit === null;
  const reading = isBare ? readTerseDay(source, token.start) : undefined;
  return reading?.end === token.stemEnd
    ? {
        ...dateToken(source, token.start, reading),
        end: token.end,
        particle: token.particle,
      }
    : undefined;
}

function labelled(token: DateToken, {cue}: CueToken): Token {
  if (cue === 'madeOn') {
    return asAside(token, 'when');
  }
  const kind = cue === 'sellBy' || cue === 'useBy' ? cue : null;
  const isDoubtful =
    token.shape === 'dayOfMonth' &&
    token.particle !== 'to' &&
    Number(token.date.day?.slice(-2)) <= LONGEST_DOUBTFUL_DAY;
  const estimated = token.date.estimated && !(kind && token.hasMonthAndDay);
  const day = isDoubtful ? null : token.date.day;
  return {
    ...token,
    shape: 'deadline',
    date: {...token.date, day, kind, estimated},
  };
}

const isPadding = (token: Token | undefined): boolean =>
  isCue(token, 'filler', 'about', 'checkBy') ||
  (token?.kind === 'mark' && token.mark === 'sign');

/** Joins 유통기한 and its like to their dates. One with no date is an unread date. */
function applyDateWords(source: Source, tokens: Token[]): Token[] {
  const result: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] as Token;
    if (!isDateWord(token)) {
      result.push(token);
      continue;
    }
    let ahead = index + 1;
    while (isPadding(tokens[ahead])) {
      ahead++;
    }
    const [next, previous] = [tokens[ahead], result[result.length - 1]];
    const date = asDate(source, next);
    const isRemark =
      next?.kind === 'verb' ||
      next?.kind === 'aside' ||
      isCue(next, 'none', 'urgent', 'howMuch');
    if (token.particle === 'because') {
      result.push(asAside(token, 'reason'));
    } else if (date) {
      result.push({...labelled(date, token), start: token.start});
      index = ahead;
    } else if (previous?.kind === 'date') {
      result[result.length - 1] = labelled(previous, token);
    } else if (isCue(next, 'none') || isVerb(next, 'lack')) {
      result.push(asAside(token, 'manner'));
      index = ahead;
    } else if (
      !next &&
      !tokens.some(it => it.kind === 'amount' || it.kind === 'verb')
    ) {
      result.push({...token, cue: 'howMuch'});
    } else if (token.cue === 'madeOn' && !token.particle) {
      result.push(asWord(token));
    } else if (
      (isRemark && !isVerb(next, 'put', 'change', 'record')) ||
      isRemarkOnDate(next, tokens[ahead + 1])
    ) {
      result.push(asAside(token, 'when'));
    } else {
      const swallows = next?.kind === 'word' || next?.kind === 'amount';
      index = swallows ? ahead : index;
      result.push(
        labelled(unreadableDate(source, swallows ? next : token), {
          ...token,
          cue: token.cue === 'madeOn' ? 'checkBy' : token.cue,
        }),
      );
    }
  }
  return result;
}

/** 유통기한 한참 지나서, 유통기한 넉넉한 우유. */
function isRemarkOnDate(
  next: Token | undefined,
  after: Token | undefined,
): boolean {
  return next?.kind === 'word'
    ? next.describes === true
    : next?.kind === 'amount' &&
        next.amount.kind !== 'exact' &&
        after?.kind === 'verb';
}

const leadsName = (token: Token | undefined): boolean =>
  token?.kind === 'verb' && /^(?:earlier|intended)$/.test(token.mood);

interface Setting {
  /** A name has been said in this sentence. */
  named: boolean;
  hasPastVerb: boolean;
  correcting: boolean;
}

/** Whether a date with no date word is a deadline, a "when", or part of a name. */
function settleDate(
  source: Source,
  tokens: Token[],
  index: number,
  setting: Setting,
): Token {
  const token = tokens[index] as DateToken;
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const {shape, particle, date, hasMonthAndDay} = token;
  const deadline: DateToken = {...token, shape: 'deadline'};
  // `벌써 금요일이네` tells the day, where `아니 금요일이야` sets a date.
  const isStated =
    particle === 'to' ||
    (particle === 'copula' && (setting.named || setting.correcting));
  if (
    particle === 'copula' &&
    !isStated &&
    shape !== 'deadline' &&
    !source.asking
  ) {
    return asAside(token, 'when');
  }
  const isLast = !next || next.kind === 'mark' || next.kind === 'place';
  const followsSlot = previous?.kind === 'amount' || previous?.kind === 'place';
  if (
    shape === 'deadline' ||
    source.asking === 'date' ||
    (particle === 'at' && isVerb(next, 'show'))
  ) {
    return deadline;
  }
  if (shape === 'length' || shape === 'dayOfMonth') {
    const isSpelt = !/\d/.test(date.text) && shape === 'dayOfMonth';
    if (particle === 'at' || (leadsName(next) && next?.start !== token.end)) {
      return asAside(token, 'when');
    }
    if (
      !isSpelt &&
      (isStated ||
        (followsSlot && next?.kind !== 'word' && next?.kind !== 'amount'))
    ) {
      return shape === 'length' || isStated
        ? deadline
        : unreadableDate(source, token);
    }
    return {...asWord(token), optional: !isSpelt};
  }
  const isMonth = /월의?$/.test(source.text.slice(token.start, token.end));
  if (particle === 'of' || (isMonth && next?.kind === 'word')) {
    return asWord(token);
  }
  if (isStated || (hasMonthAndDay && !particle && isLast)) {
    return deadline;
  }
  const hasPassed = date.day !== null && date.day <= source.today;
  const couldBePast =
    shape === 'weekday' || hasMonthAndDay || /^[이요]번/.test(date.text);
  const tellsWhen =
    particle === 'at' || !setting.named || isVerb(next, 'buy', 'arrive', 'use');
  const introduces = tokens.slice(index + 1, index + 4).some(leadsName);
  if (
    hasPassed ||
    (introduces && tellsWhen) ||
    leadsName(next) ||
    (couldBePast && tellsWhen && setting.hasPastVerb)
  ) {
    return hasPassed && followsSlot && !next && !setting.hasPastVerb
      ? unreadableDate(source, token)
      : asAside(token, 'when');
  }
  return tellsWhen && !(hasMonthAndDay && !particle)
    ? unreadableDate(source, token)
    : deadline;
}

/** After this, every date left among the tokens is a deadline. */
export function settleDates(
  source: Source,
  scanned: Token[],
  correcting: boolean,
): Token[] {
  const tokens = applyDateWords(source, scanned);
  const setting: Setting = {
    named: false,
    correcting,
    hasPastVerb: tokens.some(it => it.kind === 'verb' && it.past),
  };
  const stores = tokens.some(
    it =>
      isVerb(it, 'put', 'buy', 'record') ||
      (it.kind === 'place' && it.particle !== 'from'),
  );
  const result: Token[] = [];
  tokens.forEach((token, index) => {
    const previous = result[result.length - 1];
    // Beside an add, `나흘 안에 써야 해` is only a way to give the date.
    const isDuty =
      token.kind === 'verb' &&
      isVerb(token, 'use', 'deduct', 'discard', 'spoil', 'record') &&
      /^(?:plan|intended|describing|unsure)$/.test(token.mood) &&
      token.sense !== 'record';
    if (isDuty && previous?.kind === 'date' && (stores || !setting.named)) {
      result[result.length - 1] = {
        ...previous,
        end: token.end,
        particle: 'copula',
      };
    } else if (!(
      isCue(token, 'filler') &&
      previous?.kind === 'date' &&
      isVerb(tokens[index + 1], 'use', 'deduct')
    )) {
      result.push(
        token.kind === 'date'
          ? settleDate(source, tokens, index, setting)
          : token,
      );
    }
    setting.named ||= token.kind === 'word';
  });
  return result;
}

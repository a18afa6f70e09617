import {
  asAside,
  asWord,
  type DateToken,
  type Source,
  type Token,
} from '../tokens';
import {hasMood, isCue, isKind, isVerb, lastOf, lettersOf} from '../tokenTests';
import {applyDateWords, unreadableDate} from './dateWords';

interface Setting {
  source: Source;
  tokens: Token[];
  /** A name has been said by this point. */
  named: boolean;
  hasPastVerb: boolean;
  correcting: boolean;
}

const INTRODUCTION_REACH = 3;

const asDeadline = (token: DateToken): DateToken => ({
  ...token,
  shape: 'deadline',
});

/** 산, 먹을: a date before one of these says when that was or will be. */
const introducesName = (token: Token | undefined): boolean =>
  hasMood(token, 'earlier', 'intended');

/** 3일, 일주일, 하루: by itself a date only where nothing else could be meant. */
function settleLength(
  {source, tokens}: Setting,
  token: DateToken,
  index: number,
  isStated: boolean,
): Token {
  const next = tokens[index + 1];
  if (
    token.particle === 'at' ||
    (introducesName(next) && next?.start !== token.end)
  ) {
    return asAside(token, 'when');
  }
  // 오일 is oil before it is the fifth.
  if (token.shape === 'dayOfMonth' && !/\d/.test(token.date.text)) {
    return asWord(token);
  }
  if (
    isStated ||
    (isKind(tokens[index - 1], 'amount', 'place') &&
      !isKind(next, 'word', 'amount'))
  ) {
    return token.shape === 'length' || isStated
      ? asDeadline(token)
      : unreadableDate(source, token);
  }
  return asWord(token, 'optional');
}

/** 오늘, 금요일, 3월 5일: a deadline after the name, and a "when" before it. */
function settleDay(
  {source, tokens, named, hasPastVerb}: Setting,
  token: DateToken,
  index: number,
  isStated: boolean,
): Token {
  const {shape, particle, date, hasMonthAndDay} = token;
  const next = tokens[index + 1];
  // 오늘의 커피, 3월 햇양파.
  if (
    particle === 'of' ||
    (next?.kind === 'word' && lettersOf(source, token).endsWith('월'))
  ) {
    return asWord(token);
  }
  const isPlainDate = hasMonthAndDay && !particle;
  if (isStated || (isPlainDate && (!next || isKind(next, 'mark', 'place')))) {
    return asDeadline(token);
  }
  const tellsWhen =
    particle === 'at' || !named || isVerb(next, 'buy', 'arrive', 'use');
  if (date.day !== null && date.day <= source.today) {
    const endsAdd =
      !next && !hasPastVerb && isKind(tokens[index - 1], 'amount', 'place');
    return endsAdd ? unreadableDate(source, token) : asAside(token, 'when');
  }
  const couldBePast =
    hasPastVerb &&
    (shape === 'weekday' || hasMonthAndDay || /^[이요]번/.test(date.text));
  const introduces = tokens
    .slice(index + 1, index + 1 + INTRODUCTION_REACH)
    .some(introducesName);
  if (introducesName(next) || (tellsWhen && (introduces || couldBePast))) {
    return asAside(token, 'when');
  }
  return tellsWhen && !isPlainDate
    ? unreadableDate(source, token)
    : asDeadline(token);
}

/** Whether a date with no date word is a deadline, a "when", or part of a name. */
function settleDate(setting: Setting, token: DateToken, index: number): Token {
  const {source, tokens, named, correcting} = setting;
  const {shape, particle} = token;
  if (shape === 'deadline') {
    return token;
  }
  // `벌써 금요일이네` tells the day, where `아니 금요일이야` sets a date.
  const isStated =
    particle === 'to' || (particle === 'copula' && (named || correcting));
  if (particle === 'copula' && !isStated && !source.asking) {
    return asAside(token, 'when');
  }
  if (
    source.asking === 'date' ||
    (particle === 'at' && isVerb(tokens[index + 1], 'show'))
  ) {
    return asDeadline(token);
  }
  return (
    shape === 'length' || shape === 'dayOfMonth' ? settleLength : settleDay
  )(setting, token, index, isStated);
}

function isDuty(token: Token): boolean {
  return (
    isVerb(token, 'use', 'deduct', 'discard', 'spoil') &&
    hasMood(token, 'plan', 'intended', 'describing', 'unsure')
  );
}

/** After this, every date left among the tokens is a deadline. */
export function settleDates(
  source: Source,
  said: Token[],
  correcting: boolean,
): Token[] {
  const tokens = applyDateWords(source, said);
  const hasPastVerb = tokens.some(it => it.kind === 'verb' && it.past);
  const setting: Setting = {
    source,
    tokens,
    named: false,
    hasPastVerb,
    correcting,
  };
  const stores = tokens.some(it =>
    it.kind === 'place'
      ? it.particle !== 'from'
      : it.kind === 'verb' && isVerb(it, 'put', 'buy', 'record'),
  );
  const result: Token[] = [];
  tokens.forEach((token, index) => {
    const previous = lastOf(result);
    if (
      previous?.kind === 'date' &&
      isDuty(token) &&
      (stores || !setting.named)
    ) {
      // Beside an add, `나흘 안에 써야 해` is only a way to give the date.
      result[result.length - 1] = {
        ...previous,
        end: token.end,
        particle: 'copula',
      };
    } else if (!(
      previous?.kind === 'date' &&
      isCue(token, 'filler') &&
      isVerb(tokens[index + 1], 'use', 'deduct')
    )) {
      result.push(
        token.kind === 'date' ? settleDate(setting, token, index) : token,
      );
    }
    setting.named ||= token.kind === 'word';
  });
  return result;
}

import type {Source, Token} from '../tokens';
import {
  canWrite,
  hasMood,
  hasParticle,
  isCount,
  isCue,
  isDateWord,
  isKind,
  isKnownThing,
  isMark,
  isVerb,
  isWord,
  leadsName,
} from '../tokenTests';
import {INTERJECTION} from '../words/cues';
import {LOOSE_SENTENCE_END, RETRACTION} from '../words/endings';

function bearsOnStock(source: Source, token: Token): boolean {
  switch (token.kind) {
    case 'amount':
      return isCount(token);
    case 'date':
      return token.shape === 'deadline' || token.hasMonthAndDay;
    case 'word':
      return isKnownThing(source, token);
    case 'verb':
      return (
        canWrite(token) || isVerb(token, 'undo', 'delete', 'show', 'remain')
      );
    case 'cue':
      return (
        isDateWord(token) ||
        isCue(
          token,
          'no',
          'instead',
          'suppose',
          'where',
          'howMuch',
          'urgent',
          'except',
        )
      );
    default:
      return isKind(token, 'place', 'pick');
  }
}

function endsSentence(token: Token | undefined): boolean {
  if (token?.kind === 'verb') {
    return token.mood === 'link'
      ? token.past
      : !leadsName(token) && !hasMood(token, 'reason');
  }
  return isMark(token, 'stop') || hasParticle(token, 'copula');
}

function endsChatter(
  {text}: Source,
  tokens: Token[],
  token: Token,
  index: number,
): boolean {
  if (token.kind === 'verb') {
    return (
      endsSentence(token) && isVerb(token, 'feel', 'other', 'exist', 'lack')
    );
  }
  if (
    token.kind === 'word' &&
    INTERJECTION.test(text.slice(token.start, token.end))
  ) {
    return (
      tokens.slice(0, index).every(it => isKind(it, 'cue', 'mark')) &&
      tokens[index + 1]?.kind !== 'amount'
    );
  }
  if (isMark(token, 'stop') || text.charAt(token.start) === '~') {
    // It may close a name that the next sentence stores, or stand inside one.
    const isInsideName =
      tokens[index - 1]?.kind === 'word' &&
      /[가-힣]/.test(text.charAt(token.end));
    return !isInsideName && tokens.slice(index).some(isWord);
  }
  // 타쿠미야 is a brand, but not after 아이고.
  const isBrand =
    token.kind === 'word' && token.end - token.stemEnd === 1 && index === 0;
  return endsSentence(token) && !isBrand;
}

/** How many tokens open the message with talk such as `아 피곤하다` or `좋은 아침!` */
function leadingChatter(
  source: Source,
  tokens: Token[],
  first: number,
): number {
  const head = tokens.slice(0, first);
  const length =
    head
      .map((token, index) => endsChatter(source, tokens, token, index))
      .lastIndexOf(true) + 1;
  const onlyAnswers = head
    .slice(0, length)
    .every(token => isKind(token, 'cue', 'mark'));
  return onlyAnswers ? 0 : length;
}

function isTrailingChatter(
  source: Source,
  said: Token[],
  tail: Token[],
): boolean {
  const last = said[said.length - 1];
  const letters = source.text.slice(last?.end);
  if (!LOOSE_SENTENCE_END.test(letters) || RETRACTION.test(letters)) {
    return false;
  }
  const followsCommand =
    last?.kind === 'date' && said.some(it => canWrite(it) && endsSentence(it));
  const isClosed =
    endsSentence(last) || isMark(tail[0], 'stop', 'line') || followsCommand;
  const mayHoldName =
    !source.asking && !said.some(isWord) && !hasParticle(last, 'copula');
  const saysMore = tail.some(
    it =>
      (it.kind === 'amount' && it.amount.kind !== 'vague') ||
      (it.kind === 'date' && it.date.day !== source.today) ||
      hasParticle(it, 'at'),
  );
  return isClosed && !mayHoldName && !saysMore;
}

/** Drops the sentences around a command that name no goods, amount, place or date. */
export function dropChatter(source: Source, tokens: Token[]): Token[] {
  const first = tokens.findIndex(token => bearsOnStock(source, token));
  if (first < 0) {
    return tokens;
  }
  const end =
    tokens.length -
    tokens
      .slice()
      .reverse()
      .findIndex(token => bearsOnStock(source, token));
  const hasTail =
    end < tokens.length &&
    isTrailingChatter(source, tokens.slice(0, end), tokens.slice(end));
  return tokens.slice(
    leadingChatter(source, tokens, first),
    hasTail ? end : tokens.length,
  );
}

import {
  isCue,
  isMark,
  isVerb,
  particleOf,
  type Source,
  stemOf,
  type Token,
} from '../tokens';
import {isGoods} from '../words/goods';
import {canWrite} from './asides';
import {isDateWord} from './deadlines';

/** Talk that takes back or quotes what was just said, so it cannot be skipped. */
const RETRACTION =
  /라고|생각[하했한]|착각|상상|치[자고]|꿈|거짓|농담|장난|뻥|아니|아닌|않|(?:^| )[안못] |줘|주세요|\?/;

/** How a sentence may end, loosely: it is asked only of words past a whole command. */
const SENTENCE_END =
  /[다네지야라자어아요해임음함뻔줄끝듯중각군걸래까나니데고워][ .!~]*$/;

function bearsOnStock(source: Source, token: Token): boolean {
  switch (token.kind) {
    case 'amount':
      return (
        token.amount.kind === 'exact' ||
        ('unit' in token.amount && token.amount.unit !== null)
      );
    case 'date':
      return token.shape === 'deadline' || token.hasMonthAndDay;
    case 'word':
      return token.inStock === true || isGoods(stemOf(source, token));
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
      return token.kind === 'place' || token.kind === 'pick';
  }
}

function endsSentence(token: Token | undefined): boolean {
  if (token?.kind === 'verb') {
    return (
      !/^(?:link|reason|earlier|describing|intended)$/.test(token.mood) ||
      (token.mood === 'link' && token.past)
    );
  }
  return isMark(token, 'stop') || particleOf(token) === 'copula';
}

/** `아 피곤하다`, `좋은 아침!`: how many tokens open the message with a sentence about nothing kept. */
function leadingChatter(
  source: Source,
  tokens: Token[],
  first: number,
): number {
  const head = tokens.slice(0, first);
  const closes = (token: Token, index: number): boolean => {
    // 타쿠미야 is a brand, but not after 아이고.
    const isBrand =
      token.kind === 'word' && token.end - token.stemEnd === 1 && index === 0;
    const isOwnSentence =
      token.kind === 'verb'
        ? isVerb(token, 'feel', 'other', 'exist', 'lack')
        : !isBrand;
    // A stop may also close a name that the next sentence stores.
    const isNamed =
      isMark(token, 'stop') &&
      !tokens.slice(index).some(it => it.kind === 'word');
    return (
      endsSentence(token) &&
      isOwnSentence &&
      !isNamed &&
      !(
        isMark(token, 'stop') &&
        /^[가-힣]/.test(source.text.charAt(token.end)) &&
        head[index - 1]?.kind === 'word'
      )
    );
  };
  const last = head.map(closes).lastIndexOf(true);
  const onlyAnswers = head
    .slice(0, last + 1)
    .every(({kind}) => kind === 'cue' || kind === 'mark');
  return onlyAnswers ? 0 : last + 1;
}

function hasTrailingChatter(
  source: Source,
  tokens: Token[],
  last: number,
): boolean {
  const tail = tokens.slice(last + 1);
  const said = tokens.slice(0, last + 1);
  const letters = source.text.slice(tokens[last]?.end);
  const isClosed =
    endsSentence(tokens[last]) ||
    isMark(tail[0], 'stop', 'line') ||
    (tokens[last]?.kind === 'date' &&
      said.some(it => canWrite(it) && endsSentence(it)));
  const lacksName =
    !source.asking &&
    !said.some(({kind}) => kind === 'word') &&
    particleOf(tokens[last]) !== 'copula';
  const saysMore = tail.some(
    it =>
      (it.kind === 'amount' && it.amount.kind !== 'vague') ||
      (it.kind === 'date' && it.date.day !== source.today) ||
      particleOf(it) === 'at',
  );
  return (
    isClosed &&
    !lacksName &&
    !saysMore &&
    SENTENCE_END.test(letters) &&
    !RETRACTION.test(letters)
  );
}

/** Drops the sentences around a command that name no goods, amount, place or date. */
export function dropChatter(source: Source, tokens: Token[]): Token[] {
  const bears = tokens.map(token => bearsOnStock(source, token));
  const [first, last] = [bears.indexOf(true), bears.lastIndexOf(true)];
  if (first < 0) {
    return tokens;
  }
  return tokens.slice(
    leadingChatter(source, tokens, first),
    hasTrailingChatter(source, tokens, last) ? last + 1 : tokens.length,
  );
}

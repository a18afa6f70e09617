import {readNoun} from '../readers/unknownWord';
import {isCue, particleOf, type Source, stemOf, type Token} from '../tokens';
import {GLUED_COUNTERS} from '../words/counters';
import {isGoods} from '../words/goods';
import {canWrite} from './asides';

const leadsName = (token: Token): boolean =>
  token.kind === 'verb' && /^(?:describing|earlier|intended)$/.test(token.mood);

/** A token that plainly closes what was typed before it. */
const closes = (token: Token): boolean =>
  token.kind === 'mark' ||
  /^(?:at|join|from|to)$/.test(particleOf(token) ?? '') ||
  (token.kind === 'date' && token.shape === 'deadline') ||
  (canWrite(token) && token.kind === 'verb' && token.past && !leadsName(token));

/** Whether the last piece of a typed word is grammar, as in 우유2개 or 사과먹음. */
function endsInGrammar(source: Source, pieces: Token[]): boolean {
  const [before, last] = pieces.slice(-2);
  if (!before || !last) {
    return true;
  }
  const isKnown =
    before.kind !== 'word' ||
    before.inStock === true ||
    isGoods(stemOf(source, before));
  switch (last.kind) {
    case 'word':
      return (
        last.inStock === true ||
        (pieces.length === 2 && before.kind === 'place')
      );
    case 'amount':
      // 미세모 and 진열장 only look like three 모 and ten 장.
      return (
        isKnown ||
        last.inDigits ||
        !('unit' in last.amount) ||
        GLUED_COUNTERS.has(last.amount.unit ?? '개')
      );
    case 'verb':
      return leadsName(last)
        ? (before.kind !== 'amount' && before.kind !== 'word') ||
            (isKnown && before.kind === 'word')
        : true;
    case 'date':
      return (
        last.shape === 'deadline' ||
        last.hasMonthAndDay ||
        before.kind !== 'cue'
      );
    case 'cue':
      return !(
        isCue(before, 'greeting', 'soft', 'person') && !particleOf(before)
      );
    default:
      return true;
  }
}

/**
 * Where the message has spaces, what stands between two of them is one name
 * unless it ends in grammar: 콜라500ml캔 and 닭한마리칼국수 were cut in error.
 */
export function mendCutWords(source: Source, tokens: Token[]): Token[] {
  if (source.cramped) {
    return tokens;
  }
  const result: Token[] = [];
  let pieces: Token[] = [];
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    const opensWithPlace = pieces.length === 0 && token.kind === 'place';
    pieces.push(token);
    if (
      closes(token) ||
      opensWithPlace ||
      next?.start !== token.end ||
      next.kind === 'mark'
    ) {
      const start = pieces[0]?.start ?? token.start;
      const isWhole = token.kind === 'mark' || endsInGrammar(source, pieces);
      result.push(
        ...(isWhole
          ? pieces
          : [readNoun(source.text.slice(start, token.end), start)]),
      );
      pieces = [];
    }
  });
  return result;
}

import {readNoun} from '../readers/unknownWord';
import type {Source, Token} from '../tokens';
import {
  canWrite,
  hasParticle,
  isCue,
  isKind,
  isKnownThing,
  leadsName,
  particleOf,
  unitOf,
} from '../tokenTests';
import {GLUED_COUNTERS} from '../words/counters';
import {STOCK_SENSES} from '../words/verbs';

/** A token that plainly closes what was typed before it. */
function closes(token: Token): boolean {
  switch (token.kind) {
    case 'mark':
      return true;
    case 'verb':
      return canWrite(token) && token.past && !leadsName(token);
    default:
      return (
        (token.kind === 'date' && token.shape === 'deadline') ||
        hasParticle(token, 'at', 'join', 'from', 'to')
      );
  }
}

/** Whether the last piece of a typed word is grammar, as in 우유2개 or 사과먹음. */
function endsInGrammar(source: Source, before: Token, last: Token): boolean {
  const followsStranger =
    before.kind === 'word' && !isKnownThing(source, before);
  switch (last.kind) {
    case 'word':
      return last.inStock === true;
    case 'amount':
      // 미세모 and 진열장 only look like three 모 and ten 장.
      return (
        !followsStranger ||
        last.inDigits ||
        GLUED_COUNTERS.has(unitOf(last) ?? '개')
      );
    case 'verb':
      if (
        isCue(before, 'greeting', 'soft', 'none', 'about', 'person') &&
        !particleOf(before)
      ) {
        return STOCK_SENSES.has(last.sense) && !leadsName(last);
      }
      return !leadsName(last) || !(followsStranger || isKind(before, 'amount'));
    case 'date':
      return (
        last.shape === 'deadline' ||
        last.hasMonthAndDay ||
        before.kind !== 'cue'
      );
    case 'cue':
      return (
        !isCue(before, 'greeting', 'soft', 'person') ||
        particleOf(before) !== null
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
  let firstPiece = 0;
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    const before = index > firstPiece ? tokens[index - 1] : undefined;
    const isLastPiece =
      next?.start !== token.end ||
      next.kind === 'mark' ||
      closes(token) ||
      (!before && token.kind === 'place');
    if (!isLastPiece) {
      return;
    }
    const pieces = tokens.slice(firstPiece, index + 1);
    const start = pieces[0]?.start ?? token.start;
    if (before && !endsInGrammar(source, before, token)) {
      result.push(readNoun(source.text.slice(start, token.end), start));
    } else {
      pieces.forEach(piece => result.push(piece));
    }
    firstPiece = index + 1;
  });
  return result;
}

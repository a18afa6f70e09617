import type {Source, Token, VerbToken} from '../tokens';
import {hasMood, isKind, isMark, isWord, lastOf} from '../tokenTests';
import {type Clause, hasContent, STANCES} from './clause';
import {type Piece, stanceOf} from './stance';

/** `우유 2개 냉장고` on a line of its own owes nothing to the verb on the next. */
function standsAlone(
  tokens: Token[],
  mark: Token,
  verb: VerbToken | undefined,
): boolean {
  const stance = verb && STANCES[verb.sense];
  if (
    !verb ||
    (stance === 'add' &&
      hasMood(verb, 'done', 'request', 'bare', 'link', 'present'))
  ) {
    return false;
  }
  const last = lastOf(tokens);
  if (
    last?.kind === 'place' &&
    last.particle !== 'from' &&
    stance !== 'move' &&
    tokens.some(isWord)
  ) {
    return true;
  }
  return (
    (stance === 'remark' || stance === 'unknown') &&
    isMark(mark, 'stop', 'line') &&
    hasContent(tokens)
  );
}

/** The ? of `먹었어 사과?` goes with the verb before. */
function questionsLast(last: Piece, since: Token[]): boolean {
  return (
    since.every(token => isKind(token, 'mark', 'aside')) ||
    (last.verb !== null && !last.tokens.some(isWord))
  );
}

function splitAtVerbs(tokens: Token[]): Piece[] {
  const pieces: Piece[] = [];
  const comingVerbs = tokens.filter(it => it.kind === 'verb').reverse();
  let current: Token[] = [];
  const close = (verb: VerbToken | null, asked: boolean): void => {
    pieces.push({verb, tokens: current, asked});
    current = [];
  };
  tokens.forEach(token => {
    const last = lastOf(pieces);
    const mark = token.kind === 'mark' ? token.mark : 'sign';
    if (token.kind === 'verb') {
      close(token, false);
      comingVerbs.pop();
    } else if (mark === 'question' && last && questionsLast(last, current)) {
      last.asked = true;
    } else if (
      mark === 'question' ||
      (mark !== 'sign' && standsAlone(current, token, lastOf(comingVerbs)))
    ) {
      close(null, mark === 'question');
    } else {
      current.push(token);
    }
  });
  if (current.some(({kind}) => kind !== 'mark')) {
    close(null, false);
  }
  return pieces;
}

/** Cuts the tokens at each verb, and says what each clause does. */
export function readClauses(source: Source, tokens: Token[]): Clause[] {
  let next: Clause | undefined;
  // A linking verb takes its tense from the next, so they are read from the end.
  return splitAtVerbs(tokens)
    .reverse()
    .map(piece => {
      next = {
        stance: stanceOf(source, piece, next),
        verb: piece.verb,
        tokens: piece.tokens,
      };
      return next;
    })
    .reverse();
}

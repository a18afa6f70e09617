import type {Span} from '../tokens';
import {hasMood, isExact, isVerb, isWord, lastOf} from '../tokenTests';
import {type Clause, hasContent, isTalk, tokensOf} from './clause';

/** `먹었어, 아니 안 먹었어`, or a wondering that names nothing new. */
function takesBack({verb, tokens}: Clause, clauses: Clause[]): boolean {
  if (!verb) {
    return true;
  }
  if (verb.mood === 'negation') {
    return (
      !tokens.some(isWord) &&
      clauses.some(it => !isTalk(it.stance) && it.verb?.sense === verb.sense)
    );
  }
  return !hasMood(verb, 'plan') && !hasContent(tokens);
}

/** Talk beside a command is harmless unless it counts something or could be taking it back. */
function castsDoubt(
  clause: Clause,
  followsCommand: boolean,
  clauses: Clause[],
): boolean {
  const {stance, tokens} = clause;
  switch (stance) {
    case 'unreal':
      return followsCommand && takesBack(clause, clauses);
    case 'remark':
      return tokens.some(isExact);
    case 'unknown':
      return (
        followsCommand ||
        tokens.some(isExact) ||
        hasContent(tokens.filter(({kind}) => kind !== 'amount'))
      );
    default:
      return stance === 'undo';
  }
}

function spanOf(clause: Clause): Span {
  const said = tokensOf([clause]).filter(({kind}) => kind !== 'mark');
  return {start: said[0]?.start ?? 0, end: lastOf(said)?.end ?? 0};
}

/** The clauses that count as unread. `command` is the first that gave a command, if any did. */
export function doubtfulSpans(
  clauses: Clause[],
  command: Clause | undefined,
): Span[] {
  const first = command ? clauses.indexOf(command) : -1;
  return clauses
    .filter((clause, index) =>
      command
        ? castsDoubt(clause, index > first, clauses)
        : clause.stance === 'unknown' || isVerb(clause.verb, 'do'),
    )
    .map(spanOf);
}

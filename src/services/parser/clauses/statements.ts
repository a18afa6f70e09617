import type {Token} from '../tokens';
import {
  hasMood,
  isPlace,
  isVerb,
  isWord,
  lastOf,
  particleOf,
} from '../tokenTests';
import {
  type Clause,
  type Deed,
  hasContent,
  isTalk,
  type Stance,
} from './clause';

/** Neighbouring clauses that do one thing: `우유 사서 냉장고에 넣었어`. */
export interface Statement {
  deed: Deed;
  clauses: Clause[];
}

const isAdd = (stance: Stance): boolean =>
  stance === 'add' || stance === 'mention' || stance === 'freeze';

const stores = (tokens: Token[]): boolean =>
  tokens.some(isWord) &&
  tokens.some(it => isPlace(it) && particleOf(it) !== 'from');

/** `밥 먹고 우유 마셨어`: a linked verb about nothing in stock only says when. */
function setsTheScene({stance, verb, tokens}: Clause): boolean {
  return (
    stance === 'use' &&
    hasMood(verb, 'link') &&
    !tokens.some(
      it => (it.kind === 'word' && it.inStock) || it.kind === 'amount',
    )
  );
}

function continues(
  {deed, clauses}: Statement,
  {stance, verb, tokens}: Clause,
  previous: Clause | undefined,
): boolean {
  if (isAdd(deed) && isAdd(stance)) {
    return true;
  }
  if (verb) {
    // 먹었다고 적어줘, 폐기 처리.
    return isVerb(verb, 'record', 'do') && !tokens.some(isWord);
  }
  // Words with no verb go with the clause just before, and not past other talk.
  return lastOf(clauses) === previous && !stores(tokens);
}

/** Groups the clauses that change the stock by what they do together. */
export function groupStatements(clauses: Clause[]): Statement[] {
  const statements: Statement[] = [];
  clauses.forEach((clause, index) => {
    const {stance, verb, tokens} = clause;
    if (
      isTalk(stance) ||
      !(verb || hasContent(tokens)) ||
      (index < clauses.length - 1 && setsTheScene(clause))
    ) {
      return;
    }
    const last = lastOf(statements);
    if (last && continues(last, clause, clauses[index - 1])) {
      last.clauses.push(clause);
      last.deed =
        last.deed === 'mention' || stance === 'freeze' ? stance : last.deed;
    } else {
      statements.push({deed: stance, clauses: [clause]});
    }
  });
  return statements;
}

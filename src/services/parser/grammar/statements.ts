import {isVerb, particleOf, type Token} from '../tokens';
import {type Clause, hasContent, hasWords, isTalk} from './clauses';
import type {Statement} from './commands';

const isAdd = (action: Statement['action']): boolean =>
  action === 'add' || action === 'mention' || action === 'freeze';

const stores = (tokens: Token[]): boolean =>
  hasWords(tokens) &&
  tokens.some(it => it.kind === 'place' && particleOf(it) !== 'from');

/** `밥 먹고 우유 마셨어`: a linked verb about nothing in stock only says when. */
function setsTheScene(
  {stance, verb, tokens}: Clause,
  isLast: boolean,
): boolean {
  const isConcrete = tokens.some(
    it => (it.kind === 'word' && it.inStock) || it.kind === 'amount',
  );
  return !isLast && stance === 'use' && verb?.mood === 'link' && !isConcrete;
}

function continues(
  statement: Statement,
  {stance, verb, tokens}: Clause,
): boolean {
  if (isAdd(statement.action) && !isTalk(stance) && isAdd(stance)) {
    return true;
  }
  if (verb) {
    // 먹었다고 적어줘, 폐기 처리.
    return isVerb(verb, 'record', 'do') && !hasWords(tokens);
  }
  return !stores(tokens);
}

/** Groups the clauses that change the stock by what they do together. */
export function groupStatements(clauses: Clause[]): Statement[] {
  const statements: Statement[] = [];
  clauses.forEach((clause, index) => {
    const {stance, verb, tokens} = clause;
    const last = statements[statements.length - 1];
    const isEmpty = !verb && !hasContent(tokens);
    if (
      isTalk(stance) ||
      isEmpty ||
      setsTheScene(clause, index === clauses.length - 1)
    ) {
      return;
    }
    // Words with no verb go with the clause just before, and not past other talk.
    const follows =
      last?.clauses[last.clauses.length - 1] === clauses[index - 1];
    if (
      last &&
      (follows || verb || isAdd(last.action)) &&
      continues(last, clause)
    ) {
      last.clauses.push(clause);
      last.action =
        last.action === 'mention' || stance === 'freeze' ? stance : last.action;
    } else {
      statements.push({action: stance, clauses: [clause]});
    }
  });
  return statements;
}

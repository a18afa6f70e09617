import type {Command} from '../../types/command';
import {normalizeName} from '../../utils/names';
import {settleAsides} from './grammar/asides';
import {
  type Clause,
  hasContent,
  hasWords,
  isTalk,
  readClauses,
} from './grammar/clauses';
import {isNotGoods, readCommands, readNames} from './grammar/commands';
import {readOpening} from './grammar/corrections';
import {settleDates} from './grammar/deadlines';
import {mendCutWords} from './grammar/cutWords';
import {dropChatter} from './grammar/chatter';
import {reclaimNamePieces} from './grammar/namePieces';
import {readQuery} from './grammar/query';
import {groupStatements} from './grammar/statements';
import type {ParseContext, Reading} from './reading';
import {isGoods} from './words/goods';
import {scan} from './scan';
import {sourceOf} from './source';
import {isVerb, particleOf, type Source, type Span, type Token} from './tokens';

function spanOf({tokens, verb}: Clause): Span {
  const said = [
    ...tokens.filter(({kind}) => kind !== 'mark'),
    ...(verb ? [verb] : []),
  ];
  return {start: said[0]?.start ?? 0, end: said[said.length - 1]?.end ?? 0};
}

/** Talk beside a command is harmless unless it could be taking the command back. */
function castsDoubt(
  clause: Clause,
  isAfter: boolean,
  clauses: Clause[],
): boolean {
  const {stance, verb, tokens} = clause;
  const counts = tokens.some(
    it => it.kind === 'amount' && it.amount.kind === 'exact',
  );
  switch (stance) {
    case 'unreal': {
      const repeats = clauses.some(
        it => !isTalk(it.stance) && it.verb?.sense === verb?.sense,
      );
      return (
        isAfter &&
        (!verb ||
          (repeats && verb.mood === 'negation' && !hasWords(tokens)) ||
          (verb.mood !== 'plan' &&
            verb.mood !== 'negation' &&
            !hasContent(tokens)))
      );
    }
    case 'remark':
      return counts;
    case 'unknown':
      return (
        isAfter ||
        counts ||
        hasContent(tokens.filter(({kind}) => kind !== 'amount'))
      );
    case 'undo':
      return true;
    default:
      return false;
  }
}

/** `사과 2개 먹고 1개 버렸어`: a later verb with no name means the same thing. */
function carryNames(commands: Command[]): Command[] {
  let previous: Command | undefined;
  return commands.map(command => {
    const inherits =
      command.name === null &&
      previous !== undefined &&
      previous.action !== command.action;
    const isOpen =
      inherits && command.amount === null && command.action === 'discard';
    previous = inherits
      ? {
          ...command,
          name: previous?.name ?? null,
          amount: isOpen ? {kind: 'vague', unit: null} : command.amount,
        }
      : command;
    return previous;
  });
}

/** `돈 다 썼어` and `냉장고 소리 최악` have the shape of commands, and are none. */
function isAboutGoods(
  {action, name, amount, place, date}: Command,
  {stockNames, asking}: ParseContext,
  correcting: boolean,
  isListed: boolean,
): boolean {
  if (!name || stockNames.has(normalizeName(name))) {
    return true;
  }
  const words = name.split(' ');
  const isCounted = amount?.kind === 'exact' && amount.unit !== null;
  if (
    words.length > 1
      ? isCounted || (action === 'add' && place)
      : isCounted && place
  ) {
    return true;
  }
  if (action !== 'mention' || asking || correcting) {
    return !isNotGoods(name);
  }
  // With no verb, an unknown word needs a count or a real place to be an item.
  const isAnchored =
    isGoods(name) || Boolean(place?.id) || isCounted || Boolean(date?.kind);
  return (isAnchored || isListed) && !words.some(isNotGoods);
}

function firstName(source: Source, tokens: Token[]): string | null {
  const found = readNames(source, tokens, {
    action: 'use',
    buysOnly: false,
  }).find(it => it.kind === 'name');
  return found?.name ?? null;
}

/** Reads one Korean message. It never throws, and never guesses at a write. */
export function parseMessage(message: string, context: ParseContext): Reading {
  const source = sourceOf(message, context);
  const scanned = scan(source);
  const {tokens, signal, rejectedName, denies, ...opening} = readOpening(
    source,
    dropChatter(
      source,
      reclaimNamePieces(source, mendCutWords(source, scanned)),
    ),
  );
  const clauses = readClauses(
    source,
    settleAsides(source, settleDates(source, tokens, opening.correcting)),
  );
  const has = (stance: Clause['stance']): boolean =>
    clauses.some(it => it.stance === stance);
  const reading: Reading = {
    commands: [],
    query: null,
    signal,
    correcting: opening.correcting,
    stating: tokens.some(
      it => particleOf(it) === 'copula' || particleOf(it) === 'to',
    ),
    rejectedName,
    unreal: has('unreal') || has('query') || denies,
    unread: [],
  };

  const undo = clauses.find(
    ({stance, tokens: said}) =>
      stance === 'undo' || (stance === 'delete' && !hasWords(said)),
  );
  if (
    undo &&
    clauses.every(
      it => it === undo || !hasContent(it.tokens) || it.verb === null,
    )
  ) {
    return {
      ...reading,
      signal: {kind: 'undo'},
      rejectedName: firstName(source, undo.tokens),
    };
  }

  const statements = groupStatements(clauses);
  const read = statements.map(statement => readCommands(source, statement));
  const isVerbless = statements.every(({action}) => action === 'mention');
  if (has('query') && isVerbless) {
    const query = readQuery(source, clauses, scanned);
    return {
      ...reading,
      query,
      unreal: query !== null,
      unread: query ? [] : [source.typed],
    };
  }
  const isComplete = read.some(({commands}) =>
    commands.some(it => it.name && it.amount && it.place),
  );
  const commands =
    isVerbless && !isComplete && clauses.some(({stance}) => isTalk(stance))
      ? []
      : carryNames(read.flatMap(it => it.commands)).filter(command =>
          isAboutGoods(
            command,
            context,
            rejectedName !== null,
            read.some(it => it.commands.length > 1),
          ),
        );
  const firstCommand = clauses.indexOf(statements[0]?.clauses[0] as Clause);
  const doubts = clauses.filter((clause, index) =>
    commands.length > 0
      ? castsDoubt(clause, index > firstCommand, clauses)
      : clause.stance === 'unknown' || isVerb(clause.verb ?? undefined, 'do'),
  );
  const unread = [...read.flatMap(it => it.unread), ...doubts.map(spanOf)].map(
    ({start, end}) => source.typed.slice(start, end),
  );
  return {
    ...reading,
    commands,
    unread: denies && commands.length > 0 ? [source.typed] : unread,
  };
}

import {type Clause, hasContent, isTalk, type Stance} from './clauses/clause';
import {doubtfulSpans} from './clauses/doubts';
import {readQuery} from './clauses/query';
import {readClauses} from './clauses/split';
import {groupStatements, type Statement} from './clauses/statements';
import {readCommands} from './items/commands';
import {carryNames, isAboutGoods} from './items/plausible';
import {readNames} from './items/readNames';
import {settleAsides} from './passes/asides';
import {dropChatter} from './passes/chatter';
import {mendCutWords} from './passes/cutWords';
import {settleDates} from './passes/deadlines';
import {reclaimNamePieces} from './passes/namePieces';
import {type Opening, readOpening} from './passes/opening';
import type {ParseContext, Reading} from './reading';
import {scan} from './scan';
import {sourceOf} from './source';
import type {Source, Span, Token} from './tokens';
import {hasParticle, isWord, stemOf} from './tokenTests';

const isVerbless = (statements: Statement[]): boolean =>
  statements.every(({deed}) => deed === 'mention');

/** `취소`, `우유 취소` or `방금 거 지워줘`, with no command beside it. */
function readUndo(source: Source, clauses: Clause[]): Partial<Reading> | null {
  const undo = clauses.find(
    ({stance, tokens}) =>
      stance === 'undo' || (stance === 'delete' && !tokens.some(isWord)),
  );
  if (
    !undo ||
    clauses.some(it => it !== undo && it.verb && hasContent(it.tokens))
  ) {
    return null;
  }
  const name = readNames(source, undo.tokens, {
    action: 'use',
    buysOnly: false,
  }).find(it => it.kind === 'name');
  return {signal: {kind: 'undo'}, rejectedName: name?.name ?? null};
}

function readQuestion(
  source: Source,
  clauses: Clause[],
  scanned: Token[],
): Partial<Reading> {
  const query = readQuery(source, clauses, scanned);
  return {query, unreal: query !== null, unread: query ? [] : [source.typed]};
}

function readDeeds(
  source: Source,
  clauses: Clause[],
  statements: Statement[],
  opening: Opening,
): Partial<Reading> {
  const read = statements.map(statement => readCommands(source, statement));
  const all = carryNames(read);
  // Beside other talk, words with no verb count only as a whole add.
  const isMereTalk =
    isVerbless(statements) &&
    clauses.some(({stance}) => isTalk(stance)) &&
    !all.some(it => it.name && it.amount && it.place);
  const isExpected =
    source.asking !== null ||
    opening.rejectedName !== null ||
    read.some(it => it.commands.length > 1);
  const commands = isMereTalk
    ? []
    : all.filter(command => isAboutGoods(command, source, isExpected));
  if (opening.denies && commands.length > 0) {
    return {commands, unread: [source.typed]};
  }
  const spans: Span[] = read.flatMap(it => it.unread);
  const doubts = doubtfulSpans(
    clauses,
    commands.length > 0 ? statements[0]?.clauses[0] : undefined,
  );
  return {
    commands,
    unread: spans
      .concat(doubts)
      .map(({start, end}) => source.typed.slice(start, end)),
  };
}

/** Reads one Korean message. It never throws, and never guesses at a write. */
export function parseMessage(message: string, context: ParseContext): Reading {
  const source = sourceOf(message, context);
  const scanned = scan(source);
  const opening = readOpening(
    source,
    dropChatter(
      source,
      reclaimNamePieces(source, mendCutWords(source, scanned)),
    ),
  );
  const {tokens, signal, correcting, rejectedName, denies} = opening;
  const clauses = readClauses(
    source,
    settleAsides(source, settleDates(source, tokens, correcting)),
  );
  const statements = groupStatements(clauses);
  const has = (stance: Stance): boolean =>
    clauses.some(it => it.stance === stance);

  const reading: Reading = {
    commands: [],
    query: null,
    signal,
    correcting,
    stating: tokens.some(
      it =>
        hasParticle(it, 'copula', 'to') ||
        (isWord(it) && hasParticle(it, 'topic')),
    ),
    rejectedName,
    unreal: denies || has('unreal') || has('query'),
    unread: [],
    stockNames: scanned.flatMap(it =>
      it.kind === 'word' && it.inStock ? stemOf(source, it) : [],
    ),
  };
  const asks = has('query') && isVerbless(statements);
  return Object.assign(
    reading,
    readUndo(source, clauses) ??
      (asks
        ? readQuestion(source, clauses, scanned)
        : readDeeds(source, clauses, statements, opening)),
  );
}

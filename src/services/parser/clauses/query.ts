import {dropBackground} from '../items/background';
import {readNames} from '../items/readNames';
import type {Query} from '../reading';
import type {NameToken, Source, Token} from '../tokens';
import {
  hasMood,
  isCue,
  isDateWord,
  isKnownThing,
  isVerb,
  isWord,
} from '../tokenTests';
import {isNotGoods} from '../words/nouns';
import {type Clause, tokensOf} from './clause';

/** With no name given, any of these asks what should be eaten first. */
function speaksOfDates(token: Token): boolean {
  const isDuty =
    isVerb(token, 'use') &&
    hasMood(token, 'plan', 'question', 'unsure', 'describing');
  const isDeadline = token.kind === 'date' && token.shape === 'deadline';
  return (
    isDuty ||
    isDeadline ||
    isDateWord(token) ||
    isVerb(token, 'spoil', 'discard')
  );
}

function looksForStock(token: Token): boolean {
  const asksCount = token.kind === 'amount' && token.role === 'asks';
  return (
    asksCount ||
    isVerb(token, 'exist', 'remain', 'lack') ||
    isCue(token, 'where') ||
    isDateWord(token)
  );
}

/** Beside a name in stock, or a question that needs no name, unknown words are only talk. */
function namesAsked(tokens: Token[], needsNone: boolean): NameToken[] {
  const found = tokens
    .filter(it => it.kind === 'name')
    .filter(it => it.inStock || !(it.slight || isNotGoods(it.name)));
  const stocked = found.filter(({inStock}) => inStock);
  const isList =
    found.some(({particle}) => particle === 'join') ||
    tokens.some(({kind}) => kind === 'mark');
  return needsNone || (stocked.length > 0 && !isList) ? stocked : found;
}

/**
 * Null for a question that is not about the stock, such as `오늘 날씨 어때?`
 * `scanned` is the whole message, before any of its words were set aside.
 */
export function readQuery(
  source: Source,
  clauses: Clause[],
  scanned: Token[],
): Query | null {
  const {tokens} = dropBackground(
    readNames(source, tokensOf(clauses), {action: 'query', buysOnly: false}),
  );
  const place = tokens.find(token => token.kind === 'place')?.place ?? null;
  const saysUrgent = scanned.some(token => isCue(token, 'urgent'));
  const asksWhat = scanned.some(token => isCue(token, 'what'));
  const names = namesAsked(tokens, saysUrgent || (asksWhat && place !== null));
  const urgent =
    saysUrgent || (names.length === 0 && scanned.some(speaksOfDates));
  const isAboutStock =
    names.length > 0
      ? Boolean(place?.id) ||
        scanned.some(looksForStock) ||
        names.some(name => isKnownThing(source, name))
      : place !== null ||
        urgent ||
        (asksWhat &&
          !scanned.some(it => isWord(it) || isVerb(it, 'do', 'other')));
  return isAboutStock
    ? {names: names.map(({name}) => name), place, urgent}
    : null;
}

import type {Query} from '../reading';
import {isCue, isVerb, type Source, type Token} from '../tokens';
import {isGoods} from '../words/goods';
import {dropBackground} from './background';
import type {Clause} from './clauses';
import {isNotGoods, readNames} from './commands';
import {isDateWord} from './deadlines';

/** With no name given, any of these asks what should be eaten first. */
function speaksOfDates(token: Token): boolean {
  const isDuty =
    token.kind === 'verb' &&
    /^(?:plan|question|unsure|describing)$/.test(token.mood) &&
    isVerb(token, 'use');
  const isDeadline = token.kind === 'date' && token.shape === 'deadline';
  return (
    isDuty ||
    isDeadline ||
    isDateWord(token) ||
    isVerb(token, 'spoil', 'discard')
  );
}

/** `scanned` is the whole message, before any of its words were set aside. */
export function readQuery(
  source: Source,
  clauses: Clause[],
  scanned: Token[],
): Query | null {
  const said = clauses.flatMap(({tokens, verb}) =>
    verb ? [...tokens, verb] : tokens,
  );
  const {tokens} = dropBackground(
    readNames(source, said, {action: 'query', buysOnly: false}),
  );
  const found = tokens.flatMap(token =>
    token.kind === 'name' &&
    (token.inStock || !(token.slight || isNotGoods(token.name)))
      ? [token]
      : [],
  );
  const stocked = found.filter(({inStock}) => inStock);
  const isListed =
    found.some(({particle}) => particle === 'join') ||
    tokens.some(({kind}) => kind === 'mark');
  const hasUrgentCue = scanned.some(token => isCue(token, 'urgent'));
  const asksWhat =
    scanned.some(token => isCue(token, 'what')) &&
    tokens.some(({kind}) => kind === 'place');
  const names = (
    hasUrgentCue || asksWhat || (stocked.length > 0 && !isListed)
      ? stocked
      : found
  ).map(({name}) => name);
  const place = tokens.find(token => token.kind === 'place')?.place ?? null;
  const urgent =
    hasUrgentCue || (names.length === 0 && scanned.some(speaksOfDates));
  const looksFor = scanned.some(
    it =>
      isVerb(it, 'exist', 'remain', 'lack') ||
      isCue(it, 'where') ||
      isDateWord(it) ||
      (it.kind === 'amount' && it.role === 'asks'),
  );
  // `오늘 날씨 어때?` is a question too, but not one about the stock.
  const isAboutStock =
    names.length > 0
      ? looksFor ||
        stocked.length > 0 ||
        names.some(isGoods) ||
        Boolean(place?.id)
      : place !== null ||
        urgent ||
        (scanned.some(it => isCue(it, 'what')) &&
          !scanned.some(it => it.kind === 'word' || isVerb(it, 'do', 'other')));
  return isAboutStock ? {names, place, urgent} : null;
}

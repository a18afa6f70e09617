import {readAmounts} from './readers/amount';
import {readDates} from './readers/date';
import {placeReader} from './readers/place';
import {readVerbs} from './readers/verb';
import {
  isPunctuation,
  readCues,
  readMark,
  readStockNames,
  readUnknown,
} from './readers/word';
import type {Candidate, Grip, Source, Token} from './tokens';
import {isGoods, LONGEST_GOODS} from './words/goods';
import {INSEPARABLE} from './words/nouns';

/** One way to have read the text up to some point. */
interface Path {
  cost: number;
  previous: Path | null;
  /** Null for letters of an unknown word. */
  token: Token | null;
  start: number;
  end: number;
}

/** The best path to a point for each grip it can end with, then in a word. */
type Arrivals = (Path | undefined)[];

const IN_WORD = 3;
const LETTER_COST = 10;
const TOKEN_COST = 2;
const OTHER_VERB_COST = 0.5;
const PARTICLE_LETTER_COST = 0.01;
/** Settles ties: 말고 is "not" before it is a verb, and no item hides the fridge. */
const SURCHARGES: Partial<Record<Token['kind'], number>> = {
  verb: 0.5,
  word: 0.25,
};

/** 봉지요 is 봉지 + 요 before it is 봉 + 지요. */
function costOf(token: Token): number {
  const particle = 'stemEnd' in token ? token.end - token.stemEnd : 0;
  const strays =
    token.kind === 'verb' && token.sense === 'other' ? OTHER_VERB_COST : 0;
  return (
    TOKEN_COST +
    strays +
    (SURCHARGES[token.kind] ?? 0) +
    particle * PARTICLE_LETTER_COST
  );
}

/** A token typed with a space inside was not run together with a name. */
function gripsOf(
  {text}: Source,
  {token, left, right}: Candidate,
): [Grip, Grip] {
  const letters = text.slice(token.start, token.end);
  if (!letters.includes(' ')) {
    return [left, right];
  }
  const startsClearly =
    token.kind === 'verb' ||
    /^\d/.test(letters) ||
    (token.kind === 'date' && /^\S\S/.test(letters)) ||
    (token.kind === 'amount' &&
      isGoods(
        text.slice(Math.max(0, token.start - LONGEST_GOODS), token.start),
      ));
  const loosen = (grip: Grip): Grip => (grip === 2 ? 1 : grip);
  return [
    startsClearly ? left : loosen(left),
    /^\S+ \S$| \S$/.test(letters) ? 0 : loosen(right),
  ];
}

function cheapest(
  arrivals: Arrivals,
  accepts: (state: number) => boolean,
): Path | undefined {
  let best: Path | undefined;
  arrivals.forEach((path, state) => {
    if (path && accepts(state) && (!best || path.cost < best.cost)) {
      best = path;
    }
  });
  return best;
}

function tokensOf(source: Source, last: Path | undefined): Token[] {
  const groups: Token[][] = [];
  for (let path = last ?? null; path?.previous; path = path.previous) {
    groups.push(
      path.token ? [path.token] : readUnknown(source, path.start, path.end),
    );
  }
  return groups.reverse().flat();
}

/**
 * Cuts the text into tokens, leaving as few letters unexplained as it can
 * without cutting where neither side is sure of its edge. Linear in its length.
 */
export function scan(source: Source): Token[] {
  const {text} = source;
  const readers = [
    readAmounts,
    readDates,
    placeReader(source.places),
    readCues,
    readVerbs,
    readMark,
  ];
  const table: Arrivals[] = Array.from({length: text.length + 1}, () => []);
  const arrive = (state: number, path: Path): void => {
    const arrivals = table[path.end];
    if (arrivals && path.cost < (arrivals[state]?.cost ?? Infinity)) {
      arrivals[state] = path;
    }
  };
  arrive(2, {cost: 0, previous: null, token: null, start: 0, end: 0});

  for (let start = 0; start < text.length; start++) {
    const arrivals = table[start] ?? [];
    if (text.charAt(start) === ' ') {
      table[start + 1] = [undefined, undefined, cheapest(arrivals, () => true)];
      continue;
    }
    const startsFreely = arrivals[1] ?? arrivals[2];
    const canCut =
      startsFreely || !INSEPARABLE.has(text.slice(start - 1, start + 1));
    const candidates = [
      ...(canCut ? readers.flatMap(read => read(source, start)) : []),
      ...(startsFreely ? readStockNames(source, start) : []),
    ];
    for (const candidate of candidates) {
      const {token} = candidate;
      const [left, right] = gripsOf(source, candidate);
      const previous = cheapest(
        arrivals,
        state => (state % IN_WORD) + left >= 2,
      );
      if (previous) {
        const cost = previous.cost + costOf(token);
        arrive(right, {cost, previous, token, start, end: token.end});
      }
    }
    if (!isPunctuation(text, start)) {
      const [opened, word] = [arrivals[2], arrivals[IN_WORD]];
      if (word) {
        arrive(IN_WORD, {
          ...word,
          cost: word.cost + LETTER_COST,
          end: start + 1,
        });
      }
      if (opened) {
        const cost = opened.cost + LETTER_COST + TOKEN_COST;
        arrive(IN_WORD, {
          cost,
          previous: opened,
          token: null,
          start,
          end: start + 1,
        });
      }
    }
  }
  return tokensOf(
    source,
    cheapest(table[text.length] ?? [], () => true),
  );
}

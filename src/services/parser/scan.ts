import {amountReader, portionReader} from './readers/amount';
import {cueReader, pickReader} from './readers/cue';
import {dateReader} from './readers/date';
import {isPunctuation, markReader} from './readers/mark';
import {isDigitAt} from './readers/number';
import {type ParticleMatch, particlesAfter} from './readers/particle';
import {placeReader} from './readers/place';
import type {Cursor, Grip, Reader} from './readers/reader';
import {readStockNames} from './readers/stockName';
import {readUnknown} from './readers/unknownWord';
import {verbReader} from './readers/verb';
import type {Source, Token} from './tokens';
import {isGoods, LONGEST_GOODS} from './words/goods';
import {INSEPARABLE} from './words/nouns';

/** One way to have read the text up to `end`. */
interface Path {
  cost: number;
  previous: Path | null;
  /** Null for letters of an unknown word. */
  token: Token | null;
  particle: ParticleMatch | null;
  start: number;
  end: number;
}

/** A path ends on a grip of 0, 1 or 2, or inside an unknown word. */
const IN_WORD = 3;
const STATES = 4;

const LETTER_COST = 10;
const TOKEN_COST = 2;
/** The rest settle ties: 봉지요 is 봉지 + 요, 말고 is "not", and no item hides the fridge. */
const PARTICLE_LETTER_COST = 0.01;
const STOCK_NAME_COST = 0.25;
const VERB_COST = 0.5;

const READERS_BY_INITIAL = new Map<string, Reader[]>();
[
  amountReader,
  portionReader,
  dateReader,
  pickReader,
  cueReader,
  verbReader,
  markReader,
].forEach(reader =>
  new Set(reader.initials).forEach(letter =>
    READERS_BY_INITIAL.set(letter, [
      ...(READERS_BY_INITIAL.get(letter) ?? []),
      reader,
    ]),
  ),
);

function costOf(token: Token, end: number): number {
  if (token.kind === 'verb') {
    return TOKEN_COST + VERB_COST * (token.sense === 'other' ? 2 : 1);
  }
  const particle = 'stemEnd' in token ? end - token.stemEnd : 0;
  return (
    TOKEN_COST +
    particle * PARTICLE_LETTER_COST +
    (token.kind === 'word' ? STOCK_NAME_COST : 0)
  );
}

/** A token with a space inside was not typed onto a name, unless it clearly starts here. */
function spacedLeftGrip(
  {text}: Source,
  {kind, start}: Token,
  grip: Grip,
): Grip {
  const startsClearly =
    kind === 'verb' ||
    isDigitAt(text, start) ||
    (kind === 'date' && text.charAt(start + 1) !== ' ') ||
    (kind === 'amount' &&
      isGoods(text.slice(Math.max(0, start - LONGEST_GOODS), start)));
  return grip === 2 && !startsClearly ? 1 : grip;
}

function spacedRightGrip({text}: Source, end: number, grip: Grip): Grip {
  return text.charAt(end - 2) === ' ' || grip === 0 ? 0 : 1;
}

function cheaper(a: Path | undefined, b: Path | undefined): Path | undefined {
  return a && (!b || a.cost <= b.cost) ? a : b;
}

/** The cheapest path to each point, for each state it can end in. */
class Lattice {
  private readonly paths: (Path | undefined)[];

  constructor(private readonly source: Source) {
    this.paths = new Array((source.text.length + 1) * STATES);
    this.paths[2] = {
      cost: 0,
      previous: null,
      token: null,
      particle: null,
      start: 0,
      end: 0,
    };
  }

  at(point: number, state: number): Path | undefined {
    return this.paths[point * STATES + state];
  }

  /** The best path that a token with this grip may follow. */
  before(point: number, grip: Grip): Path | undefined {
    const loose = cheaper(
      grip > 0 ? this.at(point, 1) : undefined,
      this.at(point, 2),
    );
    return grip === 2
      ? cheaper(cheaper(this.at(point, 0), loose), this.at(point, IN_WORD))
      : loose;
  }

  crossSpace(point: number): void {
    this.paths[(point + 1) * STATES + 2] = this.before(point, 2);
  }

  addToken(
    token: Token,
    particle: ParticleMatch | null,
    left: Grip,
    right: Grip,
  ): void {
    const {source} = this;
    const {start} = token;
    const end = particle?.end ?? token.end;
    const isSpaced = source.text.slice(start, end).includes(' ');
    const previous = this.before(
      start,
      isSpaced ? spacedLeftGrip(source, token, left) : left,
    );
    if (previous) {
      const cost = previous.cost + costOf(token, end);
      this.keep(isSpaced ? spacedRightGrip(source, end, right) : right, {
        cost,
        previous,
        token,
        particle,
        start,
        end,
      });
    }
  }

  addLetter(point: number): void {
    const word = this.at(point, IN_WORD);
    const opened = this.at(point, 2);
    const goesOn = word && (!opened || word.cost <= opened.cost + TOKEN_COST);
    const previous = goesOn ? word.previous : opened;
    if (previous) {
      const cost =
        LETTER_COST + (goesOn ? word.cost : previous.cost + TOKEN_COST);
      this.keep(IN_WORD, {
        cost,
        previous,
        token: null,
        particle: null,
        start: goesOn ? word.start : point,
        end: point + 1,
      });
    }
  }

  tokens(): Token[] {
    const {source} = this;
    const groups: Token[][] = [];
    for (
      let path = this.before(source.text.length, 2);
      path?.previous;
      path = path.previous
    ) {
      const {token, particle, start, end} = path;
      if (token && particle) {
        Object.assign(token, {end, particle: particle.value});
      }
      groups.push(token ? [token] : readUnknown(source, start, end));
    }
    return groups.reverse().flat();
  }

  private keep(state: number, path: Path): void {
    const index = path.end * STATES + state;
    this.paths[index] = cheaper(this.paths[index], path);
  }
}

/**
 * Cuts the text into tokens, leaving as few letters unexplained as it can
 * without cutting where neither side is sure of its edge. Linear in its length.
 */
export function scan(source: Source): Token[] {
  const {text} = source;
  const lattice = new Lattice(source);
  const places = placeReader(source.places);
  const cursor: Cursor = {
    source,
    start: 0,
    isMidWord: false,
    offer(token, left, right, afterParticle) {
      if (lattice.before(token.start, left)) {
        lattice.addToken(token, null, left, right);
        if (afterParticle) {
          particlesAfter(source, token).forEach(it =>
            lattice.addToken(token, it, left, it.isFirm ? afterParticle : 1),
          );
        }
      }
    },
  };
  const read = (reader: Reader): void => reader.read(cursor);

  for (let start = 0; start < text.length; start++) {
    const letter = text.charAt(start);
    if (letter === ' ') {
      lattice.crossSpace(start);
      continue;
    }
    cursor.start = start;
    cursor.isMidWord = !lattice.before(start, 1);
    if (
      !cursor.isMidWord ||
      !INSEPARABLE.has(text.slice(start - 1, start + 1))
    ) {
      if (places.initials.includes(letter)) {
        read(places);
      }
      READERS_BY_INITIAL.get(letter)?.forEach(read);
    }
    if (!cursor.isMidWord) {
      readStockNames(cursor);
    }
    if (!isPunctuation(text, start)) {
      lattice.addLetter(start);
    }
  }
  return lattice.tokens();
}

import type {AmountToken, MarkToken, Source, Token} from './tokens';
import type {Cue} from './words/cues';
import type {Mood} from './words/endings';
import {isGoods} from './words/goods';
import type {Particle} from './words/particles';
import {type Sense, WRITING_SENSES} from './words/verbs';

/** A neighbour may be past either end of the message. */
type Maybe = Token | null | undefined;

export function isKind(token: Maybe, ...kinds: Token['kind'][]): boolean {
  return token ? kinds.includes(token.kind) : false;
}

export function isCue(token: Maybe, ...cues: Cue[]): boolean {
  return token?.kind === 'cue' && cues.includes(token.cue);
}

export function isVerb(token: Maybe, ...senses: Sense[]): boolean {
  return token?.kind === 'verb' && senses.includes(token.sense);
}

export function isMark(token: Maybe, ...marks: MarkToken['mark'][]): boolean {
  return token?.kind === 'mark' && marks.includes(token.mark);
}

export function hasMood(token: Maybe, ...moods: Mood[]): boolean {
  return token?.kind === 'verb' && moods.includes(token.mood);
}

export function particleOf(token: Maybe): Particle | null {
  return token && 'particle' in token ? token.particle : null;
}

export function hasParticle(token: Maybe, ...particles: Particle[]): boolean {
  const particle = particleOf(token);
  return particle !== null && particles.includes(particle);
}

/** A verb that describes the word after it: 먹는, 산, 먹을. */
export function leadsName(token: Maybe): boolean {
  return (
    token?.kind === 'verb' &&
    (token.mood === 'describing' ||
      token.mood === 'earlier' ||
      token.mood === 'intended')
  );
}

/** A verb whose sense could change the stock, whatever its mood. */
export function canWrite(token: Maybe): boolean {
  return token?.kind === 'verb' && WRITING_SENSES.has(token.sense);
}

export function isDateWord(token: Maybe): boolean {
  return (
    token?.kind === 'cue' &&
    isCue(token, 'sellBy', 'useBy', 'checkBy', 'madeOn')
  );
}

export function isExact(token: Maybe): boolean {
  return token?.kind === 'amount' && token.amount.kind === 'exact';
}

export function unitOf({amount}: AmountToken): string | null {
  return amount.kind === 'exact' || amount.kind === 'vague'
    ? amount.unit
    : null;
}

/** A number, or a vague one with a counter; not 조금, 반 or 다. */
export function isCount(token: Maybe): token is AmountToken {
  return (
    token?.kind === 'amount' &&
    (token.amount.kind === 'exact' || unitOf(token) !== null)
  );
}

export function lengthOf({start, end}: Token): number {
  return end - start;
}

export function lettersOf({text}: Source, {start, end}: Token): string {
  return text.slice(start, end);
}

/** The token's letters less its particle and spaces, for looking up in a word list. */
export function stemOf({text}: Source, token: Token): string {
  const stem = text.slice(
    token.start,
    'stemEnd' in token ? token.stemEnd : token.end,
  );
  return stem.includes(' ') ? stem.split(' ').join('') : stem;
}

/** A word or name that is surely a thing: it is in stock, or ends in a known noun. */
export function isKnownThing(source: Source, token: Maybe): boolean {
  if (token?.kind === 'name') {
    return token.inStock || isGoods(token.name);
  }
  return (
    token?.kind === 'word' &&
    (token.inStock === true || isGoods(stemOf(source, token)))
  );
}

export function isWord({kind}: Token): boolean {
  return kind === 'word';
}

export function isName({kind}: Token): boolean {
  return kind === 'name';
}

export function isPlace({kind}: Token): boolean {
  return kind === 'place';
}

export function lastOf<T>(list: readonly T[]): T | undefined {
  return list[list.length - 1];
}

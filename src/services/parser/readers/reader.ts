import type {Source, Token} from '../tokens';

/**
 * How safely a token's edge can be told without a space. Two tokens may touch
 * when their grips add up to 2, and an unknown word has none.
 */
export type Grip = 0 | 1 | 2;

/** Where a reader is to look, and how it reports each token that could start there. */
export interface Cursor {
  source: Source;
  start: number;
  /** Inside a word, where only a token with a full grip can start. */
  isMidWord: boolean;
  /** With `afterParticle` the token may take a particle, and then has that grip. */
  offer(token: Token, left: Grip, right: Grip, afterParticle?: Grip): void;
}

export interface Reader {
  /** It is called only at these letters. */
  initials: string;
  read(cursor: Cursor): void;
}

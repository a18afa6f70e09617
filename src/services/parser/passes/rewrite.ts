import type {Source, Token} from '../tokens';

/** Where a token stands. */
export interface Spot {
  source: Source;
  index: number;
  /** As this pass has rewritten it. */
  previous: Token | undefined;
  next: Token | undefined;
}

/** Replaces each token in turn. */
export function rewrite(
  source: Source,
  tokens: Token[],
  replace: (token: Token, spot: Spot) => Token,
): Token[] {
  let previous: Token | undefined;
  return tokens.map((token, index) => {
    previous = replace(token, {
      source,
      index,
      previous,
      next: tokens[index + 1],
    });
    return previous;
  });
}

import {isCue, isMark, particleOf, type Token} from '../tokens';

const isReason = (token: Token): boolean =>
  token.kind === 'aside' && token.about === 'reason';

const isBreak = (token: Token | undefined): boolean =>
  !token ||
  token.kind === 'mark' ||
  token.kind === 'verb' ||
  isCue(token, 'and') ||
  particleOf(token) === 'join';

/** In `동네 마트에서 사과`, the words before the aside are the aside's. */
function dropShadowedNames(tokens: Token[]): Token[] {
  const isShadowed = (index: number): boolean => {
    const token = tokens[index];
    return (
      token?.kind === 'name' &&
      tokens[index + 1]?.kind === 'aside' &&
      !/^(?:object|join|also)$/.test(token.particle ?? '')
    );
  };
  let named = false;
  return tokens.filter((token, index) => {
    if (token.kind !== 'name') {
      named &&= !isBreak(token);
      return true;
    }
    let ahead = index + 1;
    while (
      tokens[ahead]?.kind === 'aside' ||
      (tokens[ahead]?.kind === 'place' &&
        tokens[ahead + 1]?.kind === 'name' &&
        !token.particle)
    ) {
      ahead++;
    }
    const follower = tokens[ahead];
    const isOutranked =
      follower?.kind === 'name' &&
      !(token.inStock && !follower.inStock && isShadowed(ahead));
    const hasOwnAmount =
      follower?.kind === 'amount' && tokens[index - 1]?.kind === 'amount';
    const dropped =
      isShadowed(index) && (isOutranked || (named && !hasOwnAmount));
    named = dropped ? named : token.particle !== 'join';
    return !dropped;
  });
}

export interface Foreground {
  tokens: Token[];
  /** Amounts that were said in a reason and then went unused. */
  unread: Token[];
}

/**
 * In `우유가 없어서 2팩 샀어`, what comes before the reason only fills in what
 * the rest leaves out.
 */
function foregroundOf(sentence: Token[]): Foreground {
  const cut = sentence.map(isReason).lastIndexOf(true);
  const main = sentence.slice(cut + 1);
  const said = new Set(main.map(({kind}) => kind));
  const before = sentence.slice(0, cut + 1).filter(
    (token, index) =>
      // 조금 상해서: the 조금 says how spoilt, not how many.
      !(
        token.kind === 'amount' &&
        token.amount.kind === 'vague' &&
        sentence[index + 1]?.kind === 'aside'
      ),
  );
  if (!said.has('name')) {
    const kept = before.filter(
      ({kind}) =>
        kind === 'name' ||
        !said.has(kind) ||
        kind === 'aside' ||
        kind === 'mark',
    );
    return {tokens: [...kept, ...main], unread: []};
  }
  // 우유 2개랑 세일해서 산 계란: the list before the reason still counts.
  const listEnd = before
    .map(
      (token, index) =>
        isBreak(token) &&
        before[index - (token.kind === 'amount' ? 0 : 1)]?.kind === 'amount',
    )
    .lastIndexOf(true);
  const dropped = before.slice(listEnd + 1);
  return {
    tokens: [...before.slice(0, listEnd + 1), ...main],
    unread: dropped.filter(
      it =>
        it.kind === 'amount' &&
        it.amount.kind === 'exact' &&
        it.amount.unit !== null,
    ),
  };
}

/** The tokens of a command, without its asides and the words that go with them. */
export function dropBackground(tokens: Token[]): Foreground {
  const result: Foreground = {tokens: [], unread: []};
  let sentence: Token[] = [];
  tokens.forEach((token, index) => {
    sentence.push(token);
    const afterReason = index > 0 && isReason(tokens[index - 1] as Token);
    if (
      token.kind === 'verb' ||
      (isMark(token, 'stop', 'line') && !afterReason) ||
      index === tokens.length - 1
    ) {
      const trails =
        result.tokens.some(({kind}) => kind === 'name') &&
        sentence
          .filter(({kind}) => kind !== 'mark')
          .slice(-1)
          .some(isReason);
      const {tokens: kept, unread} = foregroundOf(sentence);
      result.tokens.push(
        ...(trails
          ? []
          : dropShadowedNames(kept).filter(({kind}) => kind !== 'aside')),
      );
      result.unread.push(...unread);
      sentence = [];
    }
  });
  return result;
}

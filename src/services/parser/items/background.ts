import type {Token} from '../tokens';
import {
  hasParticle,
  isCue,
  isExact,
  isMark,
  isName,
  lastOf,
  particleOf,
  unitOf,
} from '../tokenTests';

export interface Foreground {
  tokens: Token[];
  /** Amounts that were said in a reason and then went unused. */
  unread: Token[];
}

const isReason = (token: Token | undefined): boolean =>
  token?.kind === 'aside' && token.about === 'reason';

function isBreak(token: Token): boolean {
  return (
    token.kind === 'mark' ||
    token.kind === 'verb' ||
    particleOf(token) === 'join' ||
    isCue(token, 'and')
  );
}

/** In `동네 마트에서 사과`, the words before the aside are the aside's. */
function dropAsides(tokens: Token[]): Token[] {
  const isShadowed = (index: number): boolean =>
    tokens[index + 1]?.kind === 'aside' &&
    !hasParticle(tokens[index], 'object', 'join', 'also');
  let isNamed = false;
  return tokens.filter((token, index) => {
    if (token.kind !== 'name') {
      isNamed &&= !isBreak(token);
      return token.kind !== 'aside';
    }
    if (isShadowed(index)) {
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
      if (isOutranked || (isNamed && !hasOwnAmount)) {
        return false;
      }
    }
    isNamed = token.particle !== 'join';
    return true;
  });
}

/** In `우유가 없어서 2팩 샀어`, what comes before the reason only fills in what the rest leaves out. */
function foregroundOf(sentence: Token[]): Foreground {
  const cut = sentence.map(isReason).lastIndexOf(true) + 1;
  const main = sentence.slice(cut);
  // 조금 상해서: the 조금 says how spoilt, not how many.
  const before = sentence
    .slice(0, cut)
    .filter(
      (it, index) =>
        !(
          it.kind === 'amount' &&
          it.amount.kind === 'vague' &&
          sentence[index + 1]?.kind === 'aside'
        ),
    );
  if (!main.some(isName)) {
    const isUnsaid = ({kind}: Token): boolean =>
      kind === 'aside' || kind === 'mark' || !main.some(it => it.kind === kind);
    return {tokens: before.filter(isUnsaid).concat(main), unread: []};
  }
  // 우유 2개랑 세일해서 산 계란: the list before the reason still counts.
  const listEnd =
    before
      .map(
        (it, index) =>
          isBreak(it) &&
          (it.kind === 'amount' || before[index - 1]?.kind === 'amount'),
      )
      .lastIndexOf(true) + 1;
  return {
    tokens: before.slice(0, listEnd).concat(main),
    unread: before
      .slice(listEnd)
      .filter(it => it.kind === 'amount' && isExact(it) && unitOf(it) !== null),
  };
}

/** The tokens of a command, without its asides and the words that go with them. */
export function dropBackground(tokens: Token[]): Foreground {
  const result: Foreground = {tokens: [], unread: []};
  let start = 0;
  tokens.forEach((token, index) => {
    const endsSentence =
      token.kind === 'verb' ||
      (token.kind === 'mark' &&
        isMark(token, 'stop', 'line') &&
        !isReason(tokens[index - 1]));
    if (endsSentence || index === tokens.length - 1) {
      const sentence = tokens.slice(start, index + 1);
      const {tokens: kept, unread} = foregroundOf(sentence);
      // `버렸어, 냄새가 심해서`: a reason given afterwards.
      const isAfterthought =
        isReason(lastOf(sentence.filter(({kind}) => kind !== 'mark'))) &&
        result.tokens.some(isName);
      result.tokens.push(...(isAfterthought ? [] : dropAsides(kept)));
      result.unread.push(...unread);
      start = index + 1;
    }
  });
  return result;
}

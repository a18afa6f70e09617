import type {Cursor} from './reader';

type Longest = ReadonlyMap<string, number>;

const longestByNames = new WeakMap<ReadonlySet<string>, Longest>();

/** For each first letter, the length of the longest name in stock. */
function longestOf(names: ReadonlySet<string>): Longest {
  const known = longestByNames.get(names);
  if (known) {
    return known;
  }
  const longest = new Map<string, number>();
  names.forEach(name =>
    longest.set(
      name.charAt(0),
      Math.max(name.length, longest.get(name.charAt(0)) ?? 0),
    ),
  );
  longestByNames.set(names, longest);
  return longest;
}

/** Names in stock are kept whole, whatever they hold. */
export function readStockNames({source, start, offer}: Cursor): void {
  const {text, stockNames, cramped} = source;
  const longest = longestOf(stockNames).get(text.charAt(start)) ?? 0;
  let name = '';
  for (
    let end = start + 1;
    end <= text.length && name.length < longest;
    end++
  ) {
    const letter = text.charAt(end - 1);
    name += letter === ' ' ? '' : letter;
    if (letter !== ' ' && stockNames.has(name)) {
      offer(
        {kind: 'word', start, end, stemEnd: end, particle: null, inStock: true},
        1,
        1,
        cramped ? 2 : 1,
      );
    }
  }
}

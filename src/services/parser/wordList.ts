export interface Match<T> {
  end: number;
  value: T;
}

interface Node<T> {
  next: Map<string, Node<T>>;
  values: T[];
}

const newNode = <T>(): Node<T> => ({next: new Map(), values: []});

/** Word lists are written with spaces between entries and none inside them. */
export function split(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Finds words in a text however they are spaced: 다음주, 다음 주. */
export class WordList<T> {
  private readonly root = newNode<T>();

  constructor(entries: readonly (readonly [string, T])[]) {
    for (const [word, value] of entries) {
      let node = this.root;
      for (const letter of word.split('')) {
        const child = node.next.get(letter) ?? newNode<T>();
        node.next.set(letter, child);
        node = child;
      }
      node.values.push(value);
    }
  }

  /** Shortest first. */
  allAt(text: string, start: number): Match<T>[] {
    const matches: Match<T>[] = [];
    let node: Node<T> | undefined = this.root;
    for (let at = start; node && at < text.length; at++) {
      const letter = text.charAt(at);
      if (letter !== ' ') {
        node = node.next.get(letter);
        node?.values.forEach(value => matches.push({end: at + 1, value}));
      }
    }
    return matches;
  }

  at(text: string, start: number): Match<T> | undefined {
    return this.allAt(text, start).pop();
  }
}

/** Each word stands for itself. */
export function listOf(list: string): WordList<string> {
  return new WordList(split(list).map(word => [word, word]));
}

export function entriesOf<K extends string>(
  groups: Partial<Record<K, string>>,
): [string, K][] {
  return (Object.entries(groups) as [K, string][]).flatMap(([key, list]) =>
    split(list).map((word): [string, K] => [word, key]),
  );
}

/** Each word stands for the name of its group. */
export function grouped<K extends string>(
  groups: Partial<Record<K, string>>,
): WordList<K> {
  return new WordList(entriesOf(groups));
}

/** Each word stands for the number of its group. */
export function numbered(groups: Record<number, string>): WordList<number> {
  return new WordList(
    entriesOf<string>(groups).map(([word, key]) => [word, Number(key)]),
  );
}

/** Finds the longest entry that a word ends with. */
export class SuffixList<T> {
  private readonly values: Map<string, T>;
  private readonly longest: number;

  constructor(entries: readonly (readonly [string, T])[]) {
    this.values = new Map(entries);
    this.longest = Math.max(...entries.map(([suffix]) => suffix.length));
  }

  of(word: string): {length: number; value: T} | undefined {
    for (let n = Math.min(this.longest, word.length); n > 0; n--) {
      const value = this.values.get(word.slice(-n));
      if (value !== undefined) {
        return {length: n, value};
      }
    }
    return undefined;
  }
}

export function suffixesOf(list: string): SuffixList<string> {
  return new SuffixList(split(list).map(word => [word, word]));
}

export function setOf(list: string): ReadonlySet<string> {
  return new Set(split(list));
}

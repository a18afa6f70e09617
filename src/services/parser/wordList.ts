export interface Match<T> {
  end: number;
  value: T;
}

interface Node<T> {
  next: Map<number, Node<T>>;
  values: T[];
}

const SPACE = 32;
const NO_MATCHES: readonly never[] = [];

const newNode = <T>(): Node<T> => ({next: new Map(), values: []});

/** Word lists are written with spaces between entries and none inside them. */
export function split(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Finds words in a text however they are spaced: 다음주, 다음 주. */
export class WordList<T> {
  readonly words: readonly string[];
  private readonly root = newNode<T>();

  constructor(entries: readonly (readonly [string, T])[]) {
    this.words = entries.map(entry => entry[0]);
    entries.forEach(entry => {
      const word = entry[0];
      let node = this.root;
      for (let at = 0; at < word.length; at++) {
        const child = node.next.get(word.charCodeAt(at)) ?? newNode<T>();
        node.next.set(word.charCodeAt(at), child);
        node = child;
      }
      node.values.push(entry[1]);
    });
  }

  /** The letters that its words begin with. */
  initials(): string {
    return String.fromCharCode(...this.root.next.keys());
  }

  /** Shortest first. */
  allAt(text: string, start: number): readonly Match<T>[] {
    let matches: Match<T>[] | undefined;
    let node: Node<T> | undefined = this.root;
    for (let at = start; node && at < text.length; at++) {
      const code = text.charCodeAt(at);
      if (code !== SPACE) {
        node = node.next.get(code);
        for (let index = 0; node && index < node.values.length; index++) {
          (matches ??= []).push({end: at + 1, value: node.values[index] as T});
        }
      }
    }
    return matches ?? NO_MATCHES;
  }

  /** The longest. */
  at(text: string, start: number): Match<T> | undefined {
    const matches = this.allAt(text, start);
    return matches[matches.length - 1];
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
  /** For each last letter, the length of the longest entry that ends in it. */
  private readonly longest = new Map<string, number>();

  constructor(entries: readonly (readonly [string, T])[]) {
    this.values = new Map(entries);
    this.values.forEach((_, suffix) => {
      const last = suffix.slice(-1);
      this.longest.set(
        last,
        Math.max(suffix.length, this.longest.get(last) ?? 0),
      );
    });
  }

  of(word: string): {length: number; value: T} | undefined {
    const longest = this.longest.get(word.charAt(word.length - 1)) ?? 0;
    for (let length = Math.min(longest, word.length); length > 0; length--) {
      const value = this.values.get(word.slice(-length));
      if (value !== undefined) {
        return {length, value};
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

export interface PatternMatch {
  end: number;
  groups: RegExpExecArray;
}

/** Matches a sticky pattern at one point of the text. */
export function matchAt(
  pattern: RegExp,
  text: string,
  start: number,
): PatternMatch | undefined {
  pattern.lastIndex = start;
  const groups = pattern.exec(text);
  return groups ? {end: pattern.lastIndex, groups} : undefined;
}

/** A group of digits as a number, and 0 when it did not match. */
export function numberIn({groups}: PatternMatch, group: number): number {
  return Number(groups[group] ?? 0);
}

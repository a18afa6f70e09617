export type ItemSort = 'date' | 'name' | 'recent';

/** A part of a text, from `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Finds what a query matches in a name or memo, as that is shown. */
export type Highlighter = (text: string) => Span | null;

import type {ItemFields} from './stock';

export type ItemSort = 'date' | 'name' | 'recent';

/** A part of a text, from `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Finds what a query matches in a name or memo, as that is shown. */
export type Highlighter = (text: string) => Span | null;

/** An item's fields as the form holds them, with quantity and date as typed. */
export interface ItemDraft extends Omit<ItemFields, 'quantity' | 'date'> {
  quantity: string;
  date: string;
}

import type {DateKind, Hundredths} from './stock';
import type {Day} from './time';

export interface ExactAmount {
  kind: 'exact';
  quantity: Hundredths;
  /** Null when only a number was said. */
  unit: string | null;
}

export type Amount =
  | ExactAmount
  /** 두세 개, 조금, or a number that could not be read. */
  | {kind: 'vague'; unit: string | null}
  | {kind: 'all'}
  | {kind: 'half'};

export interface SaidPlace {
  /** Null for a place that does not exist yet. */
  id: string | null;
  name: string;
}

export interface SaidDate {
  /** Null when a date was meant but could not be read. */
  day: Day | null;
  /** Null when no date word was said. */
  kind: Extract<DateKind, 'sellBy' | 'useBy'> | null;
  estimated: boolean;
  text: string;
}

export type Action =
  | 'add'
  | 'use'
  | 'discard'
  | 'move'
  /** Says how much is left. */
  | 'recount'
  | 'edit'
  | 'delete'
  /** No verb: an add, an answer or a correction, as the conversation stands. */
  | 'mention';

/** What was said about one item. Null is always "not said". */
export interface Command {
  action: Action;
  name: string | null;
  amount: Amount | null;
  /** The 500ml of `콜라 500ml 3병`. */
  size: string | null;
  /** Where it goes. */
  place: SaidPlace | null;
  /** Where it is now. */
  from: SaidPlace | null;
  date: SaidDate | null;
  /** Its 다 is said of the lots that have gone off, not of every one. */
  someLots?: boolean;
  /** An add of something in stock that was only handled: `대파 썰어서 냉동실에`. */
  mayBeMove?: boolean;
}

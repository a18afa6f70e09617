import type {Day, Instant} from './time';

/** A quantity times 100, so that all arithmetic is on whole numbers. */
export type Hundredths = number;

export type DateKind = 'sellBy' | 'useBy' | 'checkBy' | 'none';

export type ItemStatus = 'active' | 'depleted' | 'deleted';

/** What a person can say or edit about an item. */
export interface ItemFields {
  name: string;
  quantity: Hundredths;
  unit: string;
  placeId: string;
  /** `none` exactly when there is no date. */
  dateKind: DateKind;
  date: Day | null;
  dateEstimated: boolean;
  memo: string;
}

/** One lot: buying the same thing again makes another item. */
export interface Item extends ItemFields {
  id: string;
  normalizedName: string;
  status: ItemStatus;
  createdAt: Instant;
  /** For an item that is no longer active, when it left the stock. */
  updatedAt: Instant;
}

export type BuiltInPlaceId = 'fridge' | 'freezer' | 'pantry' | 'bathroom';

export interface Place {
  id: string;
  /** A built-in place is named after its id until renamed; show `placeLabel`. */
  name: string;
  builtIn: boolean;
  sortOrder: number;
  /** A deleted place is kept so that history can name it. */
  deleted: boolean;
}

export type TakeKind = 'use' | 'discard';

export interface UsageEvent {
  id: string;
  itemId: string;
  kind: TakeKind | 'add';
  quantity: Hundredths;
  /** The item's unit at the time, which can change later. */
  unit: string;
  createdAt: Instant;
  undoneAt: Instant | null;
}

/** A record before and after a change; null where it does not exist. */
export interface Revision<T> {
  before: T | null;
  after: T | null;
}

/** Everything one action does to the stock. It is saved, and undone, whole. */
export interface StockChange {
  id: string;
  items: Revision<Item>[];
  events: Revision<UsageEvent>[];
  places: Revision<Place>[];
}

export interface Stock {
  /** Active items, oldest first. */
  items: readonly Item[];
  /** In display order, deleted ones included. */
  places: readonly Place[];
}

export interface UndoOffer {
  change: StockChange;
  committedAt: Instant;
}

export type FieldProblem =
  | 'nameEmpty'
  | 'nameTooLong'
  | 'quantityInvalid'
  | 'unitInvalid'
  | 'placeMissing'
  | 'dateInvalid'
  | 'memoTooLong';

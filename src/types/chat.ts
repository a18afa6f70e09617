import type {Hundredths, ItemFields, Place} from './stock';
import type {Instant} from './time';

export type Intent =
  | 'add'
  | 'queryLocation'
  | 'queryPlace'
  | 'queryUrgent'
  | 'use'
  | 'discard'
  | 'edit'
  | 'move'
  | 'undo'
  | 'answer'
  | 'unknown';

/** The parser's output as a report shows it, one for each item. Quantity is a plain decimal. */
export interface ParseRecord {
  intent: Intent;
  name: string | null;
  quantity: number | null;
  unit: string | null;
  place: string | null;
  dateText: string | null;
  date: string | null;
  dateKind: ItemFields['dateKind'];
}

/** A tap sends `say` exactly as if it had been typed. */
export interface Chip {
  label: string;
  say: string;
}

/** A lot as a reply showed it. It stays so when the item changes or goes. */
export interface LotView extends Omit<ItemFields, 'placeId'> {
  itemId: string;
  place: Pick<Place, 'id' | 'name'>;
}

export interface CardLine {
  /** Null for a new lot. */
  before: LotView | null;
  /** Null when an add was undone. Used up is a quantity of 0. */
  after: LotView | null;
  /** Worded remarks: other lots in stock, a date that has passed… */
  notes: string[];
  /** Date choices for an undated new lot, or "the rest too" after a use. */
  chips: Chip[];
}

/** An item of the draft, with what is known so far. */
export interface DraftLine extends Pick<
  ItemFields,
  'date' | 'dateKind' | 'dateEstimated'
> {
  name: string | null;
  quantity: Hundredths | null;
  unit: string | null;
  place: LotView['place'] | null;
}

export type QuestionTopic =
  'name' | 'place' | 'amount' | 'date' | 'which' | 'confirm';

/** Where the whole of a long answer can be seen. */
export type AnswerLink =
  {to: 'inventory'; query: string; placeId: string | null} | {to: 'expiring'};

export type Reply =
  | {kind: 'saved'; changeId: string; lines: CardLine[]}
  | {kind: 'ask'; about: QuestionTopic; draft: DraftLine[]; chips: Chip[]}
  /** `lots` are the first few matches; the message's `itemIds` has them all. */
  | {kind: 'answer'; lots: LotView[]; link: AnswerLink | null}
  /** `lots` are items to open instead, as when it is too late to undo. */
  | {kind: 'declined'; lots: LotView[]};

export interface ChatMessage {
  id: string;
  role: 'user' | 'app';
  text: string;
  intent: Intent | null;
  /** On an app message: the `ParseRecord`s of `sourceText`, as JSON. */
  parsedJson: string | null;
  /** On an app message: what the user had written. */
  sourceText: string | null;
  itemIds: string[];
  reply: Reply | null;
  createdAt: Instant;
}

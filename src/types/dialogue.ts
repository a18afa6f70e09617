import type {Chip} from './chat';
import type {Command, ExactAmount} from './command';
import type {StockChange} from './stock';
import type {Day} from './time';

/** A command, with what later answers have settled about it. */
export interface DraftCommand extends Command {
  /** The lots it is about, where a name would not say. */
  lotIds?: string[];
  /** It goes for each of several lots. */
  everyLot?: boolean;
  /** What one unit of the lot holds: the 30개 of a 판. */
  packSize?: ExactAmount;
  /** The user has agreed to create its place. */
  createsPlace?: boolean;
}

/** The card that the next message may still correct. */
export interface LastCard {
  /** Only this message's card chips are live. */
  messageId: string;
  day: Day;
  /** An add holds the lot it made in `lotIds`. */
  commands: DraftCommand[];
  /** The card's own change, then those of its corrections. */
  changes: StockChange[];
}

/** Commands that are saved together once no question is left. */
export interface Draft {
  commands: DraftCommand[];
  /** Words the parser could not read. The user must agree to go without them. */
  unread: string[];
  /** With `redo`, the card's changes are taken back before the commands run. */
  corrects: {card: LastCard; redo: boolean} | null;
}

/** Why a draft cannot be saved yet. */
export type Doubt =
  | 'name'
  | 'nameTooLong'
  | 'place'
  | 'amount'
  | 'packSize'
  | 'date'
  | 'nearName'
  | 'whichPlace'
  | 'whichLot'
  | 'newOrMoved'
  | 'newPlace'
  | 'unread';

/** A chip of a question, and what choosing it settles. */
export interface Option extends Chip {
  patch: Partial<DraftCommand>;
  /** The item it stands for, by which it can also be chosen. */
  name?: string;
}

export interface Question {
  /** Only this message's answer chips are live. */
  messageId: string;
  doubt: Doubt;
  draft: Draft;
  /** Which of the draft's commands it is about. */
  index: number;
  /** For an amount: the unit that a bare number is in. */
  unit: string | null;
  options: Option[];
}

/** The state of the conversation, stored with it. */
export interface Dialogue {
  question: Question | null;
  lastCard: LastCard | null;
}

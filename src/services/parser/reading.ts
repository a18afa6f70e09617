import type {QuestionTopic} from '../../types/chat';
import type {Command, SaidPlace} from '../../types/command';
import type {Place} from '../../types/stock';
import type {Day} from '../../types/time';

export interface ParseContext {
  today: Day;
  /** Without the deleted ones. */
  places: readonly Place[];
  /** The `normalizedName`s in stock. */
  stockNames: ReadonlySet<string>;
  asking: QuestionTopic | null;
}

export interface Query {
  names: string[];
  place: SaidPlace | null;
  urgent: boolean;
}

export type Signal =
  | {kind: 'yes' | 'no' | 'none' | 'drop' | 'undo' | 'greeting' | 'thanks'}
  /** Counted from 0; -1 is the last. */
  | {kind: 'pick'; index: number};

/** All that the parser made of one message. */
export interface Reading {
  commands: Command[];
  query: Query | null;
  signal: Signal | null;
  /** The message takes something back: 아니…, …말고. */
  correcting: boolean;
  /** It says what something is or should be: 3개야, 냉동실로, 배는. */
  stating: boolean;
  /** The 사과 of `사과 말고 배`, or of `사과 취소`. */
  rejectedName: string | null;
  /** A negation, question, plan or hearsay, which must never be written. */
  unreal: boolean;
  /** The stretches of the message that no rule accounts for. */
  unread: string[];
  /** The names in stock that it mentions, normalized. */
  stockNames: string[];
}

import type {ChatMessage} from '../../types/chat';
import type {Dialogue} from '../../types/dialogue';
import type {ScheduledReminder, Settings} from '../../types/settings';
import type {Item, Stock, StockChange, UsageEvent} from '../../types/stock';
import type {Instant} from '../../types/time';

/** What the app keeps in memory. Its size does not grow with history. */
export interface Snapshot extends Stock {
  settings: Settings;
  dialogue: Dialogue;
  /** The latest messages, newest first. */
  messages: readonly ChatMessage[];
}

/** Everything in it is written in one transaction, or nothing is. */
export interface Write {
  change?: StockChange;
  /** Oldest first. */
  messages?: readonly ChatMessage[];
  dialogue?: Dialogue;
  settings?: Settings;
  /** Replaces the record of what is scheduled. */
  reminders?: readonly ScheduledReminder[];
  /** Purges items that left the stock before this time. */
  purgeBefore?: Instant;
}

export interface WriteResult {
  /** The ids in stock, oldest first, when an item came back among them. */
  order: string[] | null;
}

export interface Archive {
  /** In any status, until purged. */
  item(id: string): Promise<Item | null>;
  /** Newest first. */
  usageOf(itemId: string): Promise<UsageEvent[]>;
  /** Latest first. */
  depletedSince(time: Instant): Promise<Item[]>;
  /** One page, newest first. */
  messagesBefore(messageId: string): Promise<ChatMessage[]>;
  reminders(): Promise<ScheduledReminder[]>;
}

export interface Repository extends Archive {
  load(): Promise<Snapshot>;
  /** Rejects with a `Refusal` past the item limit, or when the disk is full. */
  write(write: Write): Promise<WriteResult>;
  /** Back to a fresh install. */
  erase(): Promise<Snapshot>;
  /** Leaves nothing that was deleted readable in the file or its journals. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

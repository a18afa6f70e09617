import type {
  LiveStatusContent,
  MailDraft,
  ReminderContent,
} from '../../types/device';
import type {Language, ScheduledReminder} from '../../types/settings';
import type {Instant} from '../../types/time';
import type {OnDeviceParser} from '../parser/model';

export type PendingReminder = Omit<ScheduledReminder, 'id'>;

export interface ReminderScheduler {
  /** How many reminders the OS keeps pending. */
  limit: number;
  cancelAll(): Promise<void>;
  /** Does nothing without permission. */
  schedule(
    itemId: string,
    fireAt: Instant,
    content: ReminderContent,
  ): Promise<void>;
  pending(): Promise<PendingReminder[]>;
}

export interface LiveStatus {
  isSupported(): Promise<boolean>;
  /** Replaces one that an earlier launch left showing. */
  start(content: LiveStatusContent): Promise<void>;
  update(content: LiveStatusContent): Promise<void>;
  /** Harmless when nothing is showing. */
  end(): Promise<void>;
}

export interface Notifications {
  isAllowed(): Promise<boolean>;
  /** Shows the system's prompt, and resolves to the answer. */
  request(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Names the kinds of notification that the system's settings list. */
  nameChannels(names: {reminders: string; liveStatus: string}): Promise<void>;
  /** Takes delivered reminders off the screen. */
  dismissAll(): Promise<void>;
  /** The listener also hears of a tap that launched the app. */
  onTap(listener: (itemId: string) => void): () => void;
}

/** The part of AsyncStorage that flags need. */
export interface FlagStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything the app asks of the phone, apart from SQLite and the time. */
export interface Device {
  /** False in the browser preview, where nothing scheduled is ever shown. */
  deliversAlerts: boolean;
  language: Language;
  scheduler: ReminderScheduler;
  liveStatus: LiveStatus;
  notifications: Notifications;
  flagStorage: FlagStorage;
  model: OnDeviceParser | null;
  /** Opens the mail composer. Rejects when there is no mail app. */
  openMail(draft: MailDraft): Promise<void>;
  copyText(text: string): void;
  /** Resolves once the screen has had time to show a change. */
  afterPaint(): Promise<void>;
}

import type {Instant} from './time';

export type Language = 'en' | 'ko';

export interface Settings {
  leadDays: number;
  reminderHour: number;
  liveActivityOn: boolean;
  /** Null follows the phone. */
  language: Language | null;
  lastScheduleAt: Instant | null;
}

export interface ScheduledReminder {
  id: string;
  itemId: string;
  fireAt: Instant;
  osNotificationId: string;
}

import type {ChatMessage} from '../../types/chat';
import type {Dialogue} from '../../types/dialogue';
import type {ScheduledReminder, Settings} from '../../types/settings';
import type {Item, Place, UsageEvent} from '../../types/stock';
import {Table} from './table';

export const PLACES = new Table<Place>('places', {
  id: 'plain',
  name: 'plain',
  builtIn: 'flag',
  sortOrder: 'plain',
  deleted: 'flag',
});

export const ITEMS = new Table<Item>('items', {
  id: 'plain',
  name: 'plain',
  normalizedName: 'plain',
  quantity: 'plain',
  unit: 'plain',
  placeId: 'plain',
  dateKind: 'plain',
  date: 'plain',
  dateEstimated: 'flag',
  memo: 'plain',
  status: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
});

export const USAGE_EVENTS = new Table<UsageEvent>('usageEvents', {
  id: 'plain',
  itemId: 'plain',
  kind: 'plain',
  quantity: 'plain',
  unit: 'plain',
  createdAt: 'plain',
  undoneAt: 'plain',
});

export const MESSAGES = new Table<ChatMessage>('messages', {
  id: 'plain',
  role: 'plain',
  text: 'plain',
  intent: 'plain',
  parsedJson: 'plain',
  sourceText: 'plain',
  itemIds: 'json',
  reply: 'json',
  createdAt: 'plain',
});

export const DIALOGUE = new Table<Dialogue>('dialogue', {
  question: 'json',
  lastCard: 'json',
});

export const SETTINGS = new Table<Settings>('settings', {
  leadDays: 'plain',
  reminderHour: 'plain',
  liveActivityOn: 'flag',
  language: 'plain',
  lastScheduleAt: 'plain',
});

export const REMINDERS = new Table<ScheduledReminder>('reminders', {
  id: 'plain',
  itemId: 'plain',
  fireAt: 'plain',
  osNotificationId: 'plain',
});

/** Each comes before the tables it refers to. */
export const ALL_TABLES = [
  REMINDERS,
  SETTINGS,
  DIALOGUE,
  MESSAGES,
  USAGE_EVENTS,
  ITEMS,
  PLACES,
];

import type {ItemSort} from './inventory';

export type TabName = 'Chat' | 'Inventory' | 'Expiring' | 'Settings';

/** Small preferences, kept outside the database. */
export interface Flags {
  notificationsAsked: boolean;
  lastTab: TabName;
  sort: ItemSort;
}

export type PermissionStatus = 'unasked' | 'granted' | 'denied';

export type ParserStatus = 'onDevice' | 'basic';

export interface ReminderContent {
  title: string;
  body: string;
}

export interface LiveStatusContent {
  title: string;
  lines: {name: string; detail: string; date: string}[];
}

export interface MailDraft {
  to: string;
  subject: string;
  body: string;
}

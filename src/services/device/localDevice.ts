import type {
  LiveStatusContent,
  MailDraft,
  ReminderContent,
} from '../../types/device';
import type {
  Device,
  FlagStorage,
  LiveStatus,
  Notifications,
  PendingReminder,
  ReminderScheduler,
} from './device';
import {createTapRelay} from './tapRelay';

type LocalReminder = PendingReminder & ReminderContent;

interface LocalNotifications extends Notifications {
  /** The switch in the system's settings. */
  allowed: boolean;
  /** How the system's prompt will be answered. */
  grantsWhenAsked: boolean;
  timesAsked: number;
  timesSettingsOpened: number;
  /** With no listener yet, this is the tap that launches the app. */
  tap(itemId: string): void;
}

interface LocalScheduler extends ReminderScheduler {
  pending(): Promise<LocalReminder[]>;
}

interface LocalLiveStatus extends LiveStatus {
  supported: boolean;
  showing: LiveStatusContent | null;
  calls: ('start' | 'update' | 'end')[];
}

/** A phone held in memory, with what it was asked to do left open to read. */
export interface LocalDevice extends Device {
  scheduler: LocalScheduler;
  liveStatus: LocalLiveStatus;
  notifications: LocalNotifications;
  openedMail: MailDraft[];
  copiedText: string[];
}

const PENDING_LIMIT = 64;

function createNotifications(): LocalNotifications {
  return {
    ...createTapRelay(),
    allowed: false,
    grantsWhenAsked: true,
    timesAsked: 0,
    timesSettingsOpened: 0,
    async isAllowed() {
      return this.allowed;
    },
    async request() {
      this.timesAsked += 1;
      this.allowed = this.grantsWhenAsked;
      return this.allowed;
    },
    async openSystemSettings() {
      this.timesSettingsOpened += 1;
    },
    async nameChannels() {},
    async dismissAll() {},
  };
}

function createScheduler(notifications: LocalNotifications): LocalScheduler {
  const reminders = new Map<string, LocalReminder>();
  return {
    limit: PENDING_LIMIT,
    cancelAll: async () => reminders.clear(),
    async schedule(itemId, fireAt, content) {
      if (notifications.allowed) {
        const osNotificationId = `local-${itemId}`;
        reminders.set(itemId, {itemId, fireAt, osNotificationId, ...content});
      }
    },
    pending: async () => [...reminders.values()],
  };
}

function createLiveStatus(): LocalLiveStatus {
  return {
    supported: true,
    showing: null,
    calls: [],
    async isSupported() {
      return this.supported;
    },
    async start(content) {
      this.calls.push('start');
      this.showing = content;
    },
    async update(content) {
      this.calls.push('update');
      this.showing = content;
    },
    async end() {
      this.calls.push('end');
      this.showing = null;
    },
  };
}

function createFlagStorage(): FlagStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

/** Hand the same one to `openServices` again to relaunch on the same phone. */
export function createLocalDevice({
  language = 'en',
  model = null,
}: Partial<Pick<Device, 'language' | 'model'>> = {}): LocalDevice {
  const notifications = createNotifications();
  const openedMail: MailDraft[] = [];
  const copiedText: string[] = [];
  return {
    deliversAlerts: true,
    language,
    model,
    notifications,
    scheduler: createScheduler(notifications),
    liveStatus: createLiveStatus(),
    flagStorage: createFlagStorage(),
    openedMail,
    copiedText,
    async openMail(draft) {
      openedMail.push(draft);
    },
    copyText(text) {
      copiedText.push(text);
    },
    async afterPaint() {},
  };
}

import type {
  AndroidChannel,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';

const LATE_CANCEL_MS = 50;
const DENIED = 0;
const AUTHORIZED = 1;

/**
 * Notifee's native half, with its faults, for the library's own JavaScript to
 * run on. It is written from the library's source, not recorded from a phone.
 */
export function createNativeNotifee(os: 'android' | 'ios') {
  const limit = os === 'android' ? 50 : 64;
  const triggers = new Map<
    string,
    {notification: Notification; trigger: TimestampTrigger}
  >();
  const displayed = new Map<string, Notification>();
  const channels = new Map<string, AndroidChannel & {blocked?: boolean}>();
  const state = {
    triggers,
    displayed,
    channels,
    allowed: true,
    cancelEnds: true,
    launchedBy: null as Notification | null,
  };
  const settings = async () => ({
    authorizationStatus: state.allowed ? AUTHORIZED : DENIED,
  });

  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission() {
      state.allowed = true;
      return settings();
    },
    openNotificationSettings: jest.fn(async () => {}),
    getInitialNotification: async () =>
      state.launchedBy && {notification: state.launchedBy},
    async createChannels(list: AndroidChannel[]) {
      list.forEach(it => channels.set(it.id, {...channels.get(it.id), ...it}));
    },
    isChannelBlocked: async (id: string) => channels.get(id)?.blocked ?? false,
    async createTriggerNotification(
      notification: Notification,
      trigger: TimestampTrigger,
    ) {
      triggers.set(String(notification.id), {notification, trigger});
      if (triggers.size > limit) {
        triggers.delete([...triggers.keys()][0] ?? '');
      }
    },
    getTriggerNotifications: async () => [...triggers.values()],
    getTriggerNotificationIds: async () => [...triggers.keys()],
    async cancelTriggerNotifications() {
      if (os === 'ios') {
        triggers.clear();
      } else if (state.cancelEnds) {
        setTimeout(() => triggers.clear(), LATE_CANCEL_MS);
      }
    },
    async displayNotification(notification: Notification) {
      if (
        state.allowed &&
        channels.has(notification.android?.channelId ?? '')
      ) {
        displayed.set(String(notification.id), notification);
      }
    },
    cancelDisplayedNotifications: async () => displayed.clear(),
    async cancelAllNotificationsWithIds(ids: string[]) {
      ids.forEach(id => displayed.delete(id));
    },
  };
  return Object.assign(state, {nativeModule});
}

import notifee from '@notifee/react-native';
import {unawaited} from '../../utils/unawaited';
import {commonParts} from './commonParts';
import type {Device} from './device';
import {escapeHtml} from './notifee/android';
import {ongoingNotification} from './notifee/liveStatus';
import {notifeeNotifications} from './notifee/notifications';
import {createNotifeeScheduler} from './notifee/scheduler';
import {listenForReminderTaps, relayTapOn} from './notifee/taps';

const PENDING_LIMIT = 50;

export function createDevice(): Device {
  listenForReminderTaps();
  // From a cold start, Android gives the tap here and not as an event.
  unawaited(
    notifee
      .getInitialNotification()
      .then(launch => relayTapOn(launch?.notification)),
  );
  return {
    ...commonParts(),
    deliversAlerts: true,
    scheduler: createNotifeeScheduler(PENDING_LIMIT, escapeHtml),
    liveStatus: ongoingNotification,
    notifications: {
      ...notifeeNotifications,
      openSystemSettings: () => notifee.openNotificationSettings(),
    },
    // Android's model reports usage to Google, and nothing may leave the phone.
    model: null,
  };
}

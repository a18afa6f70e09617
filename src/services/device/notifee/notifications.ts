import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
} from '@notifee/react-native';
import type {Notifications} from '../device';
import {LIVE_STATUS_CHANNEL, REMINDER_CHANNEL} from './android';
import {reminderTaps} from './taps';

export async function isAllowed(): Promise<boolean> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(REMINDER_CHANNEL))
  );
}

/** Notifee ignores channels on iOS. */
export const notifeeNotifications: Omit<Notifications, 'openSystemSettings'> = {
  isAllowed,
  async request() {
    await notifee.requestPermission();
    return isAllowed();
  },
  nameChannels: names =>
    notifee.createChannels([
      {
        id: REMINDER_CHANNEL,
        name: names.reminders,
        importance: AndroidImportance.DEFAULT,
        sound: 'default',
      },
      {
        // Quiet, but not of low importance: that hides it from the lock screen.
        id: LIVE_STATUS_CHANNEL,
        name: names.liveStatus,
        importance: AndroidImportance.DEFAULT,
        visibility: AndroidVisibility.PUBLIC,
        vibration: false,
        lights: false,
        badge: false,
      },
    ]),
  dismissAll: () => notifee.cancelDisplayedNotifications(),
  onTap: reminderTaps.onTap,
};

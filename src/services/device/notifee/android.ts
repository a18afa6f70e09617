import type {NotificationAndroid} from '@notifee/react-native';

export const REMINDER_CHANNEL = 'reminders';
export const LIVE_STATUS_CHANNEL = 'live-status';

export const ANDROID_BASICS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  // Without a press action, a tap does not open the app.
  pressAction: {id: 'default'},
};

/** Android reads a notification's text as HTML. */
export function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {createTapRelay} from '../tapRelay';

export const reminderTaps = createTapRelay();

export function relayTapOn(notification: Notification | undefined): void {
  const itemId = notification?.data?.itemId;
  if (typeof itemId === 'string') {
    reminderTaps.tap(itemId);
  }
}

async function relayPress({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    relayTapOn(detail.notification);
  }
}

/** Must run as the entry file loads: a tap can come before any screen exists. */
export function listenForReminderTaps(): void {
  notifee.onBackgroundEvent(relayPress);
  notifee.onForegroundEvent(relayPress);
}

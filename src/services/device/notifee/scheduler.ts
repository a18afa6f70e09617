import notifee, {
  AlarmType,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import type {ReminderScheduler} from '../device';
import {pause} from '../pause';
import {ANDROID_BASICS, REMINDER_CHANNEL} from './android';
import {isAllowed} from './notifications';

const CANCEL_POLL_MS = 20;
const CANCEL_LIMIT_MS = 5000;

async function hasPending(): Promise<boolean> {
  return (await notifee.getTriggerNotificationIds()).length > 0;
}

/**
 * Android's cancel resolves early and goes on to take newer reminders with it.
 * An empty list shows that it is done, so with none pending it is not started.
 */
async function cancelAll(): Promise<void> {
  if (!(await hasPending())) {
    return;
  }
  await notifee.cancelTriggerNotifications();
  const deadline = performance.now() + CANCEL_LIMIT_MS;
  while (await hasPending()) {
    if (performance.now() >= deadline) {
      throw new Error('The old reminders were not cancelled');
    }
    await pause(CANCEL_POLL_MS);
  }
}

/** `asPlainText` makes the phone show a name exactly as it was typed. */
export function createNotifeeScheduler(
  limit: number,
  asPlainText: (text: string) => string = text => text,
): ReminderScheduler {
  return {
    limit,
    cancelAll,
    async schedule(itemId, fireAt, {title, body}) {
      if (!(await isAllowed())) {
        return;
      }
      await notifee.createTriggerNotification(
        {
          id: `reminder-${itemId}`,
          title: asPlainText(title),
          body: asPlainText(body),
          data: {itemId},
          android: {...ANDROID_BASICS, channelId: REMINDER_CHANNEL},
          ios: {sound: 'default'},
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          // Fires in Doze, and needs no exact-alarm permission.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    },
    async pending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({notification, trigger}) => ({
        itemId: String(notification.data?.itemId),
        fireAt: (trigger as TimestampTrigger).timestamp,
        osNotificationId: String(notification.id),
      }));
    },
  };
}

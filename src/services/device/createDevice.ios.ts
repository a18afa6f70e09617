import {Linking} from 'react-native';
import {findAppleModel} from './appleModel';
import {commonParts} from './commonParts';
import type {Device} from './device';
import {createLiveActivity} from './liveActivity';
import {notifeeNotifications} from './notifee/notifications';
import {createNotifeeScheduler} from './notifee/scheduler';
import {listenForReminderTaps} from './notifee/taps';

const PENDING_LIMIT = 64;

export function createDevice(): Device {
  listenForReminderTaps();
  return {
    ...commonParts(),
    deliversAlerts: true,
    scheduler: createNotifeeScheduler(PENDING_LIMIT),
    liveStatus: createLiveActivity(),
    notifications: {
      ...notifeeNotifications,
      openSystemSettings: () => Linking.openSettings(),
    },
    model: findAppleModel(),
  };
}

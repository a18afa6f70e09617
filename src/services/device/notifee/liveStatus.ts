import notifee, {AndroidStyle, AndroidVisibility} from '@notifee/react-native';
import type {LiveStatusContent} from '../../../types/device';
import type {LiveStatus} from '../device';
import {ANDROID_BASICS, escapeHtml, LIVE_STATUS_CHANNEL} from './android';

const NOTIFICATION_ID = 'live-status';

async function show({title, lines}: LiveStatusContent): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: escapeHtml(title),
    body: escapeHtml(lines.map(({name, date}) => `${name} ${date}`).join(', ')),
    android: {
      ...ANDROID_BASICS,
      channelId: LIVE_STATUS_CHANNEL,
      ongoing: true,
      onlyAlertOnce: true,
      autoCancel: false,
      visibility: AndroidVisibility.PUBLIC,
      style: {
        type: AndroidStyle.INBOX,
        lines: lines.map(({name, detail, date}) =>
          escapeHtml(`${date} ${name} · ${detail}`),
        ),
      },
    },
  });
}

/** Android's live status: one ongoing notification. */
export const ongoingNotification: LiveStatus = {
  isSupported: async () => true,
  start: show,
  update: show,
  end: () => notifee.cancelDisplayedNotification(NOTIFICATION_ID),
};

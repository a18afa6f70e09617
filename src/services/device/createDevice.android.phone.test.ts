import {bootPhone} from '../../testing/fakePhone';
import {openHousehold} from '../../testing/household';

const EVENT = 'app.notifee.notification-event';
const DISMISSED = 0;
const PRESS = 1;

const eventFor = (type: number, itemId?: string) => ({
  type,
  detail: {notification: {data: {itemId}}},
});

test('the live status is one ongoing notification, in plain text', async () => {
  const {device, notifee} = bootPhone('android');
  const home = await openHousehold(device);
  const first = await home.put({name: '<i>우유', date: '2026-03-10'});
  const second = await home.put({name: 'M&M', date: '2026-03-09'});
  expect([...notifee.displayed.values()]).toMatchObject([
    {
      title: 'Use these first',
      body: 'M&amp;M 3/9, &lt;i&gt;우유 3/10',
      android: {
        ongoing: true,
        onlyAlertOnce: true,
        autoCancel: false,
        asForegroundService: false,
        style: {
          lines: [
            '3/9 M&amp;M · Fridge · 2개',
            '3/10 &lt;i&gt;우유 · Fridge · 2개',
          ],
        },
      },
    },
  ]);

  await home.stock.delete(first.id);
  await home.stock.delete(second.id);
  await home.settled();
  expect(notifee.displayed.size).toBe(0);
});

test('the live status appears once permission is given', async () => {
  const {device, notifee} = bootPhone('android');
  notifee.allowed = false;
  const home = await openHousehold(device);
  expect(home.permission.get()).toBe('unasked');
  await home.put({date: '2026-03-10'});
  expect(notifee.displayed.size).toBe(1);
});

test('a blocked reminder channel counts as reminders off', async () => {
  const {device, notifee} = bootPhone('android');
  notifee.channels.set('reminders', {id: 'reminders', name: '', blocked: true});
  expect(await device.notifications.isAllowed()).toBe(false);
  await device.notifications.openSystemSettings();
  expect(notifee.nativeModule.openNotificationSettings).toHaveBeenCalled();
});

test('the tap that launched the app is held for the screens, once', async () => {
  const {device} = bootPhone('android', {}, notifee => {
    notifee.launchedBy = {data: {itemId: 'milk'}};
  });
  await new Promise(setImmediate);
  const opened = jest.fn();
  device.notifications.onTap(opened)();
  device.notifications.onTap(opened);
  expect(opened.mock.calls).toEqual([['milk']]);
});

test('a tap counts from the background, and other events do not', async () => {
  const {device, native, headlessTasks} = bootPhone('android');
  const opened = jest.fn();
  device.notifications.onTap(opened);
  const [, task] = headlessTasks.mock.calls.find(([name]) => name === EVENT)!;
  await task()(eventFor(PRESS, 'milk'));
  native.DeviceEventEmitter.emit(EVENT, eventFor(DISMISSED, 'tofu'));
  native.DeviceEventEmitter.emit(EVENT, eventFor(PRESS));
  expect(opened.mock.calls).toEqual([['milk']]);
});

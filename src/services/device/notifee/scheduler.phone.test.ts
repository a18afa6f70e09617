import {itemFields} from '../../../testing/core';
import {bootPhone} from '../../../testing/fakePhone';
import {openHousehold} from '../../../testing/household';
import {localTime} from '../../../testing/timeZones';
import {addDays} from '../../../utils/days';

const CONTENT = {title: 'title', body: 'body'};
const TOMORROW = () => localTime('2026-03-11 09:00');

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(localTime('2026-03-10 08:00'));
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  {os: 'android', limit: 50, title: '&lt;b&gt;M&amp;M is due tomorrow'},
  {os: 'ios', limit: 64, title: '<b>M&M is due tomorrow'},
] as const)('on $os', ({os, limit, title}) => {
  test(`the earliest ${limit} reminders are kept`, async () => {
    const {device} = bootPhone(os);
    const home = await openHousehold(device);
    for (let index = 79; index >= 0; index--) {
      const date = addDays('2026-03-12', Math.floor(index / 2));
      await home.stock.add(itemFields({date}));
    }
    await home.settled();
    const times = (await device.scheduler.pending()).map(it => it.fireAt);
    expect(times).toHaveLength(limit);
    expect(Math.min(...times)).toBe(TOMORROW());
    expect(Math.max(...times)).toBe(
      localTime(`${addDays('2026-03-11', limit / 2 - 1)} 09:00`),
    );
  });

  test('a name that looks like HTML shows as typed', async () => {
    const {device, notifee} = bootPhone(os);
    const home = await openHousehold(device);
    const {id} = await home.put({name: '<b>M&M', date: '2026-03-20'});
    expect([...notifee.triggers.values()]).toMatchObject([
      {notification: {title, data: {itemId: id}}},
    ]);
  });

  test('a time that has just passed does not stop the rest', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const {device} = bootPhone(os);
    const home = await openHousehold(device);
    jest.mocked(Date.now).mockReturnValue(localTime('2026-03-10 09:00'));
    await home.stock.add(itemFields({date: '2026-03-11'}));
    const {id} = await home.put({date: '2026-03-12'});
    expect(String(warn.mock.calls[0])).toMatch('must be in the future');
    expect(await home.store.archive.reminders()).toMatchObject([
      {itemId: id, fireAt: TOMORROW(), osNotificationId: `reminder-${id}`},
    ]);
  });

  test('without permission, scheduling does nothing', async () => {
    const {device, notifee} = bootPhone(os);
    notifee.allowed = false;
    await device.scheduler.schedule('item', TOMORROW(), CONTENT);
    expect(await device.scheduler.pending()).toEqual([]);
    expect(await device.notifications.request()).toBe(true);
  });
});

describe('on Android alone', () => {
  afterEach(() => jest.useRealTimers());

  test('a reminder has an inexact alarm, a channel, an icon and a press', async () => {
    const {device, notifee} = bootPhone('android');
    await (await openHousehold(device)).put({date: '2026-03-20'});
    const {AlarmType} = require('@notifee/react-native');
    expect(notifee.channels.get('reminders')?.name).toBe('Expiry reminders');
    expect([...notifee.triggers.values()]).toMatchObject([
      {
        trigger: {alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
        notification: {
          android: {
            channelId: 'reminders',
            smallIcon: 'ic_notification',
            pressAction: {id: 'default', launchActivity: 'default'},
          },
        },
      },
    ]);
  });

  test.each([{before: ['old']}, {before: []}])(
    'the late cancel takes no new reminder (pending before: $before)',
    async ({before}) => {
      const {scheduler} = bootPhone('android').device;
      jest.useFakeTimers({doNotFake: ['Date']});
      for (const itemId of before) {
        await scheduler.schedule(itemId, TOMORROW(), CONTENT);
      }
      const replaced = scheduler
        .cancelAll()
        .then(() => scheduler.schedule('new', TOMORROW(), CONTENT));
      await jest.runAllTimersAsync();
      await replaced;
      expect(await scheduler.pending()).toMatchObject([{itemId: 'new'}]);
    },
  );

  test('a cancel that never ends does not hold up later runs', async () => {
    const {device, notifee} = bootPhone('android');
    jest.useFakeTimers({doNotFake: ['Date']});
    await device.scheduler.schedule('old', TOMORROW(), CONTENT);
    notifee.cancelEnds = false;
    const outcome = device.scheduler.cancelAll().catch(String);
    await jest.runAllTimersAsync();
    expect(await outcome).toMatch('not cancelled');
  });
});

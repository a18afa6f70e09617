import {itemFields} from '../../testing/core';
import {type Household, openHousehold} from '../../testing/household';
import {inEveryZone, localTime} from '../../testing/timeZones';
import type {Item} from '../../types/stock';
import {missesReminder} from '../../utils/reminders';
import {createLocalDevice, type LocalDevice} from '../device/localDevice';

let device: LocalDevice;
let home: Household;

async function open(): Promise<void> {
  device = createLocalDevice();
  device.notifications.allowed = true;
  home = await openHousehold(device);
}

async function pending() {
  await home.settled();
  return device.scheduler.pending();
}

const pendingIds = async () => (await pending()).map(({itemId}) => itemId);

const misses = (item: Item): boolean =>
  missesReminder(
    item,
    home.store.get().settings,
    home.clock(),
    home.reminders.get(),
  );

afterEach(() => jest.restoreAllMocks());

inEveryZone(() => {
  beforeEach(open);

  test('a reminder is worded for the day it fires, and recorded', async () => {
    const {id} = await home.put({date: '2026-03-15', dateEstimated: true});
    const reminder = {itemId: id, fireAt: localTime('2026-03-14 09:00')};
    expect(await pending()).toMatchObject([
      {
        ...reminder,
        title: '사과 is due tomorrow',
        body: 'Fridge · 2개 · Check by Sun, Mar 15 · estimate — check package',
      },
    ]);
    expect(await home.store.archive.reminders()).toMatchObject([reminder]);
    expect(home.store.get().settings.lastScheduleAt).toBe(home.clock());
  });

  test('reminders follow the settings and the name of the place', async () => {
    await home.put({date: '2026-03-15', dateKind: 'useBy'});
    await home.changeSettings({leadDays: 3, reminderHour: 20, language: 'ko'});
    await home.settled();
    await home.stock.renamePlace('fridge', '큰 냉장고');
    expect(await pending()).toMatchObject([
      {
        fireAt: localTime('2026-03-12 20:00'),
        title: '사과, 3일 남았어요',
        body: '큰 냉장고 · 2개 · 소비기한 3월 15일 (일)',
      },
    ]);
  });

  test('a date comes into the window on a return to the app', async () => {
    const {id} = await home.put({date: '2026-06-08'});
    expect(await pendingIds()).toEqual([]);
    home.setTime('2026-04-10 08:00');
    await home.enterForeground();
    expect(await pendingIds()).toEqual([id]);
  });

  test('an item saved after its reminder time misses it', async () => {
    home.setTime('2026-03-10 10:00');
    expect(misses(await home.put({date: '2026-03-11'}))).toBe(true);
    expect(misses(await home.put({date: '2026-03-12'}))).toBe(false);
    expect(misses(await home.put())).toBe(false);
  });

  test('a reminder that went out on time was not missed', async () => {
    const item = await home.put({date: '2026-03-12'});
    home.setTime('2026-03-11 10:00');
    home = await home.relaunch();
    await home.stock.take(item.id, 'use', 100);
    expect(await pending()).toEqual([]);
    expect(misses(item)).toBe(false);
    expect(misses({...item, date: '2026-03-11'})).toBe(true);
  });

  test('a longer lead can make an item miss its reminder', async () => {
    const item = await home.put({date: '2026-03-13'});
    await home.changeSettings({leadDays: 7});
    expect(await pending()).toEqual([]);
    expect(misses(item)).toBe(true);
  });
});

describe('as the stock changes', () => {
  beforeEach(open);

  test('of three, one used up and one deleted leave one reminder', async () => {
    const used = await home.put({date: '2026-03-15'});
    const deleted = await home.put({date: '2026-03-16'});
    const kept = await home.put({date: '2026-03-17'});
    await home.stock.take(used.id, 'use', used.quantity);
    await home.stock.delete(deleted.id);
    expect(await pendingIds()).toEqual([kept.id]);
  });

  test('undoing a use brings back every field and the reminder', async () => {
    const item = await home.put({
      placeId: 'freezer',
      memo: '국거리',
      date: '2026-03-20',
    });
    const before = await pending();
    const change = await home.stock.take(item.id, 'use', item.quantity);
    expect(await pending()).toEqual([]);
    await home.stock.undo(change.id);
    expect(await pending()).toEqual(before);
    expect(home.store.get().items).toEqual([item]);
  });

  test('a burst is one run, and its record starts no other', async () => {
    let paint = (): void => {};
    jest
      .spyOn(device, 'afterPaint')
      .mockReturnValueOnce(new Promise(resolve => (paint = resolve)));
    const runs = jest.spyOn(device.scheduler, 'cancelAll');
    for (const date of ['2026-03-15', '2026-03-16', '2026-03-17']) {
      await home.stock.add(itemFields({date}));
    }
    expect(runs).not.toHaveBeenCalled();
    paint();
    expect(await pending()).toHaveLength(3);
    expect(runs).toHaveBeenCalledTimes(1);
  });

  test('saves do not wait for a run, and the next run does', async () => {
    let finish = (): void => {};
    const runs = jest
      .spyOn(device.scheduler, 'cancelAll')
      .mockReturnValueOnce(new Promise(resolve => (finish = resolve)));
    for (const date of ['2026-03-15', '2026-03-16', '2026-03-17']) {
      await home.stock.add(itemFields({date}));
      await new Promise(setImmediate);
    }
    expect(runs).toHaveBeenCalledTimes(1);
    finish();
    expect(await pending()).toHaveLength(3);
    expect(runs).toHaveBeenCalledTimes(2);
  });

  test('a failed run fails no save, and the next makes up for it', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const fault = new Error('No alarm service');
    jest.spyOn(device.scheduler, 'cancelAll').mockRejectedValueOnce(fault);
    await home.put({date: '2026-03-15'});
    expect(warn).toHaveBeenCalledWith(fault);
    await home.put({date: '2026-03-16'});
    expect(await pending()).toHaveLength(2);
  });

  test('a reminder that the phone dropped is scheduled again', async () => {
    jest.spyOn(device.scheduler, 'schedule').mockResolvedValueOnce();
    const {id} = await home.put({date: '2026-03-15'});
    expect(await pendingIds()).toEqual([id]);
  });

  test('an add undone in mid-run leaves no reminder or record', async () => {
    const warn = jest.spyOn(console, 'warn');
    const listed = device.scheduler.pending;
    jest.spyOn(device.scheduler, 'pending').mockImplementationOnce(async () => {
      await home.stock.undo(home.store.get().undo!.change.id);
      return listed();
    });
    await home.put({date: '2026-03-15'});
    expect(await pending()).toEqual([]);
    expect(await home.store.archive.reminders()).toEqual([]);
    expect(warn).not.toHaveBeenCalled();
  });
});

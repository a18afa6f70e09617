import {type Household, openHousehold} from '../../testing/household';
import {createLocalDevice, type LocalDevice} from '../device/localDevice';

let device: LocalDevice;
let home: Household;

async function shownNames(): Promise<string[] | undefined> {
  await home.settled();
  return device.liveStatus.showing?.lines.map(({name}) => name);
}

beforeEach(async () => {
  device = createLocalDevice();
  device.notifications.allowed = true;
  home = await openHousehold(device);
  device.liveStatus.calls.length = 0;
});

afterEach(() => jest.restoreAllMocks());

test('it shows the three most urgent items, with dates', async () => {
  await home.put({name: '달걀', date: '2026-03-13'});
  await home.put({name: '우유', date: '2026-03-11', placeId: 'pantry'});
  await home.put({name: '두부', date: '2026-03-09'});
  await home.put({name: '사과', date: '2026-03-12'});
  expect(device.liveStatus.showing).toEqual({
    title: 'Use these first',
    lines: [
      {name: '두부', detail: 'Fridge · 2개', date: '3/9'},
      {name: '우유', detail: 'Pantry · 2개', date: '3/11'},
      {name: '사과', detail: 'Fridge · 2개', date: '3/12'},
    ],
  });
});

test('it starts, updates and ends, and otherwise is left alone', async () => {
  await home.put({name: '달걀', date: '2026-03-14'});
  const milk = await home.put({name: '우유', date: '2026-03-13'});
  await home.put({name: '휴지'});
  await home.stock.take(milk.id, 'use', 100);
  expect(await shownNames()).toEqual(['우유']);
  await home.stock.take(milk.id, 'use', 100);
  expect(await shownNames()).toBeUndefined();
  expect(device.liveStatus.calls).toEqual(['start', 'update', 'end']);
});

test('the toggle ends it and starts it', async () => {
  await home.put({date: '2026-03-11'});
  await home.changeSettings({liveActivityOn: false});
  expect(await shownNames()).toBeUndefined();
  await home.changeSettings({liveActivityOn: true});
  expect(await shownNames()).toEqual(['사과']);
});

test('a launch starts it for an item that has become urgent', async () => {
  await home.put({date: '2026-03-20'});
  home.setTime('2026-03-17 00:00');
  home = await home.relaunch();
  expect(await shownNames()).toEqual(['사과']);
});

test('a return to the app starts one that the system had ended', async () => {
  await home.put({date: '2026-03-11'});
  device.liveStatus.showing = null;
  await home.enterForeground();
  expect(await shownNames()).toEqual(['사과']);
});

test('a failed start spares the reminders, and is tried again', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.liveStatus, 'start').mockRejectedValueOnce(new Error());
  await home.put({date: '2026-03-12'});
  expect(await device.scheduler.pending()).toHaveLength(1);
  await home.put({name: '휴지'});
  expect(await shownNames()).toEqual(['사과']);
});

test('without support it is never called', async () => {
  device.liveStatus.supported = false;
  await home.put({date: '2026-03-11'});
  expect(home.liveStatusSupported.get()).toBe(false);
  expect(device.liveStatus.calls).toEqual([]);
});

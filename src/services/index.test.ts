import fs from 'node:fs';
import {createCannedModel} from '../testing/cannedModel';
import {expectRefusal, userMessage} from '../testing/core';
import {openHousehold} from '../testing/household';
import {withTempFile} from '../testing/tempFile';
import {createLocalDevice} from './device/localDevice';

const databaseFile = withTempFile();

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  test('is asked for when the first dated item is saved', async () => {
    const device = createLocalDevice();
    const home = await openHousehold(device);
    await home.put();
    expect(home.permission.get()).toBe('unasked');
    await home.put({date: '2026-03-15'});
    expect(home.permission.get()).toBe('granted');
    expect(await device.scheduler.pending()).toHaveLength(1);
  });

  test('is asked for when an edit gives the first date', async () => {
    const device = createLocalDevice();
    const home = await openHousehold(device);
    await home.stock.edit((await home.put()).id, {date: '2026-03-15'});
    expect(device.notifications.timesAsked).toBe(1);
  });

  test('once refused is not asked for again, even after a relaunch', async () => {
    const device = createLocalDevice();
    device.notifications.grantsWhenAsked = false;
    let home = await openHousehold(device);
    await home.put({date: '2026-03-15'});
    home = await home.relaunch();
    await home.put({date: '2026-03-16'});
    expect(home.permission.get()).toBe('denied');
    expect(device.notifications.timesAsked).toBe(1);
    expect(await device.scheduler.pending()).toEqual([]);
  });

  test('taken away in the system settings is noticed on return', async () => {
    const device = createLocalDevice();
    const home = await openHousehold(device);
    await home.put({date: '2026-03-15'});
    device.notifications.allowed = false;
    await home.enterForeground();
    expect(home.permission.get()).toBe('denied');
    expect(await device.scheduler.pending()).toEqual([]);
  });
});

describe('flags', () => {
  test('are there as soon as the services open', async () => {
    const home = await openHousehold(createLocalDevice());
    home.flags.change({sort: 'name'});
    home.flags.change({lastTab: 'Expiring'});
    expect((await home.relaunch()).flags.get()).toEqual({
      sort: 'name',
      lastTab: 'Expiring',
      notificationsAsked: false,
    });
  });

  test('that cannot be read do not stop the app', async () => {
    const device = createLocalDevice();
    await device.flagStorage.setItem('flags', '{"sort":');
    expect((await openHousehold(device)).flags.get().sort).toBe('date');
  });
});

test('the parser status follows the model, on each return', async () => {
  const model = createCannedModel();
  const home = await openHousehold(createLocalDevice({model}));
  expect(home.parserStatus.get()).toBe('onDevice');
  model.available = false;
  await home.enterForeground();
  expect(home.parserStatus.get()).toBe('basic');
});

test('going to the background ends Undo', async () => {
  const home = await openHousehold(createLocalDevice());
  const change = await home.stock.take((await home.put()).id, 'use', 100);
  home.enterBackground();
  await expectRefusal(home.stock.undo(change.id), 'undoExpired');
});

test('the permission prompt does not end Undo', async () => {
  const device = createLocalDevice();
  device.notifications.request = () => new Promise(() => {});
  const home = await openHousehold(device);
  await home.put({date: '2026-03-20'});
  home.enterBackground();
  await home.stock.undo(home.store.get().undo!.change.id);
  expect(home.store.get().items).toEqual([]);
});

test('a return to the app purges history older than 30 days', async () => {
  const home = await openHousehold(createLocalDevice());
  const {id} = await home.put();
  await home.stock.delete(id);
  home.setTime('2026-04-09 07:59');
  await home.enterForeground();
  expect(await home.stock.item(id)).not.toBeNull();
  home.setTime('2026-04-09 08:01');
  await home.enterForeground();
  expect(await home.stock.item(id)).toBeNull();
});

test('deleting all data leaves nothing, in the file or on the phone', async () => {
  const device = createLocalDevice();
  const home = await openHousehold(device, databaseFile());
  const fresh = {state: home.store.get(), flags: home.flags.get()};
  const dismissAll = jest.spyOn(device.notifications, 'dismissAll');
  await home.put({name: '비밀두부', date: '2026-03-12'});
  await home.stock.addPlace('비밀창고');
  await home.store.commit(() => ({messages: [userMessage('m', '비밀대화')]}));
  await home.changeSettings({leadDays: 0});
  home.flags.change({sort: 'name'});
  expect(fs.readFileSync(databaseFile()).includes('비밀')).toBe(true);

  await home.deleteAllData();

  expect(fs.readFileSync(databaseFile()).includes('비밀')).toBe(false);
  expect(await device.scheduler.pending()).toEqual([]);
  expect(device.liveStatus.showing).toBeNull();
  expect(dismissAll).toHaveBeenCalled();
  const reopened = await home.relaunch();
  expect({state: reopened.store.get(), flags: reopened.flags.get()}).toEqual(
    fresh,
  );
});

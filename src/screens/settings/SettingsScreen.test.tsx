import {fireEvent, screen} from '@testing-library/react-native';
import {createLocalDevice} from '../../services/device/localDevice';
import {createCannedModel} from '../../testing/cannedModel';
import {itemFields} from '../../testing/core';
import {launchApp, type RunningApp} from '../../testing/launchApp';
import {localTime} from '../../testing/timeZones';
import type {ItemFields} from '../../types/stock';

let app: RunningApp;

async function launch(device = createLocalDevice()): Promise<void> {
  app = await launchApp({device});
  await app.openTab('settings');
}

const tap = (name: string | RegExp, role = 'button') =>
  app.press(screen.getByRole(role, {name}));

const put = (fields: Partial<ItemFields>) =>
  app.perform(() => app.services.stock.add(itemFields(fields)));

async function namePlace(name: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Place name'), name);
  await tap('Save');
}

afterEach(() => jest.restoreAllMocks());

describe('reminders', () => {
  test('permission can be asked for here', async () => {
    await launch();
    expect(screen.getByText('Reminders off')).toBeVisible();
    await tap('Allow notifications');
    expect(screen.getByText('Reminders on')).toBeVisible();
  });

  test('denied, then granted in the system settings: they are scheduled', async () => {
    await launch();
    const {notifications, scheduler} = app.device;
    notifications.grantsWhenAsked = false;
    await put({date: '2026-03-15'});
    await tap('Open system settings');
    expect(notifications.timesSettingsOpened).toBe(1);
    expect(await scheduler.pending()).toEqual([]);

    notifications.allowed = true;
    await app.leaveFor(5000);
    expect(screen.getByText('Reminders on')).toBeVisible();
    expect(await scheduler.pending()).toHaveLength(1);
  });

  test('the lead and the hour move the reminder, and are kept', async () => {
    await launch();
    await put({date: '2026-03-20'});
    await tap('Remind me, 1 day before');
    await tap('7 days before', 'radio');
    await tap('Reminder time, 09:00');
    await tap('00:00', 'radio');
    expect(await app.device.scheduler.pending()).toMatchObject([
      {fireAt: localTime('2026-03-13 00:00')},
    ]);
    await app.relaunch();
    expect(screen.getByText('7 days before')).toBeVisible();
    expect(screen.getByText('00:00')).toBeVisible();
  });

  test('a choice that cannot be saved says so and changes nothing', async () => {
    await launch();
    jest.spyOn(app.services.store, 'commit').mockRejectedValueOnce(new Error());
    await tap(/Remind me/);
    await tap('On the day', 'radio');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(screen.getByRole('radio', {name: '1 day before'})).toBeChecked();
  });

  test('the switch ends the live status', async () => {
    await launch();
    await put({date: '2026-03-11'});
    expect(app.device.liveStatus.showing).not.toBeNull();
    await app.perform(() =>
      fireEvent(screen.getByRole('switch'), 'valueChange', false),
    );
    expect(app.device.liveStatus.showing).toBeNull();
  });

  test('the switch is hidden where there is no support', async () => {
    const device = createLocalDevice();
    device.liveStatus.supported = false;
    await launch(device);
    expect(screen.queryByText('Live activity')).toBeNull();
  });
});

describe('places', () => {
  beforeEach(() => launch());

  test('one can be added, renamed and deleted', async () => {
    await tap('Add place');
    await namePlace('  김치냉장고 ');
    await tap('Rename 김치냉장고');
    await namePlace('베란다');
    await tap('Delete 베란다');
    expect(screen.getByText('베란다')).toBeOnTheScreen();
    await tap('Delete');
    expect(screen.queryByText(/베란다|김치냉장고/)).toBeNull();
  });

  test.each([
    ['  ', 'A place name needs 1 to 20 characters.'],
    ['가'.repeat(21), 'A place name needs 1 to 20 characters.'],
    ['fridge', 'There is already a place with that name.'],
    ['냉 장고', 'There is already a place with that name.'],
  ])('the name %j is refused, and can be put right', async (name, reason) => {
    await tap('Add place');
    await namePlace(name);
    expect(screen.getByRole('alert')).toHaveTextContent(reason);
    await namePlace('가'.repeat(20));
    expect(app.services.store.get().places).toHaveLength(5);
  });

  test('one in use cannot be deleted, and the message says why', async () => {
    await put({placeId: 'pantry'});
    await tap('Delete Pantry');
    expect(screen.getByText(/Items are still kept there/)).toBeVisible();
    expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  });

  test('a built-in name saved unchanged still follows the language', async () => {
    await tap('Rename Fridge');
    await tap('Save');
    await tap('Language, Same as phone');
    await tap('한국어', 'radio');
    expect(screen.getByText('냉장고')).toBeVisible();
  });
});

test('the parser status is true to the model', async () => {
  const model = createCannedModel();
  await launch(createLocalDevice({model}));
  expect(screen.getByText('On-device AI')).toBeVisible();
  model.available = false;
  await app.leaveFor(5000);
  expect(screen.getByText('Basic parser')).toBeVisible();
});

test('deleting all data asks first', async () => {
  await launch();
  await put({date: '2026-03-12'});
  await tap('Delete all data');
  await tap('Cancel');
  expect(app.services.store.get().items).toHaveLength(1);

  await tap('Delete all data');
  await tap('Delete all');
  expect(screen.getByText('All data was deleted.')).toBeVisible();
  expect(await app.device.scheduler.pending()).toEqual([]);
  await app.relaunch();
  expect(app.services.store.get().items).toEqual([]);
});

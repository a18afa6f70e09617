import {screen} from '@testing-library/react-native';
import {createLocalDevice} from '../services/device/localDevice';
import {itemFields} from '../testing/core';
import {launchApp} from '../testing/launchApp';

const TOFU = itemFields({name: '두부', memo: '찌개용'});

test('a fresh install opens on Chat, and a relaunch on the last tab', async () => {
  const app = await launchApp();
  expect(screen.getByTestId('tab-chat')).toBeSelected();

  await app.openTab('expiring');
  await app.relaunch();
  expect(screen.getByTestId('tab-expiring')).toBeSelected();
});

test('the tabs follow a change of language at once', async () => {
  const app = await launchApp();
  await app.perform(() => app.services.changeSettings({language: 'ko'}));
  expect(screen.getByTestId('tab-chat')).toHaveAccessibleName('채팅');
});

describe('a tap on a reminder', () => {
  test('opens its item while the app is running', async () => {
    const app = await launchApp({seed: ({stock}) => stock.add(TOFU)});
    const {id} = app.services.store.get().items[0]!;
    await app.perform(() => app.device.notifications.tap(id));
    expect(screen.getByText('찌개용')).toBeVisible();
    expect(screen.getByTestId('item-edit')).toBeVisible();
  });

  test('opens its item from a cold start', async () => {
    const app = await launchApp({seed: ({stock}) => stock.add(TOFU)});
    const {id} = app.services.store.get().items[0]!;
    await app.relaunch(() => app.device.notifications.tap(id));
    expect(screen.getByText('찌개용')).toBeVisible();
    expect(screen.getByTestId('item-edit')).toBeVisible();
  });

  test('says so when the item has gone', async () => {
    const device = createLocalDevice();
    device.notifications.tap('purged-long-ago');
    await launchApp({device});
    expect(screen.getByText(/no longer in stock/)).toBeVisible();
  });
});

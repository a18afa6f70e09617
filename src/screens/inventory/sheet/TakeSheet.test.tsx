import {fireEvent, screen} from '@testing-library/react-native';
import {MOTION_MS} from '../../../constants/layout';
import {createLocalDevice} from '../../../services/device/localDevice';
import {
  type InventoryApp,
  openInventory,
  rowNames,
} from '../../../testing/inventoryScreens';
import type {ItemFields} from '../../../types/stock';

/** As a screen reader does it. */
async function openSheet(
  lot: Partial<ItemFields> = {},
  options?: Parameters<typeof openInventory>[1],
): Promise<InventoryApp> {
  const inventory = await openInventory([lot], options);
  await inventory.app.perform(() =>
    fireEvent(screen.getByTestId('item-row'), 'accessibilityAction', {
      nativeEvent: {actionName: 'use'},
    }),
  );
  await inventory.app.pass(MOTION_MS);
  return inventory;
}

const confirmButton = () => screen.getByTestId('sheet-confirm');
const button = (name: string) => screen.getByRole('button', {name});

describe('the sheet', () => {
  test('opens at 0.5 when 0.5 is left, and goes no higher', async () => {
    const {type} = await openSheet({quantity: 50, unit: '모'});
    expect(confirmButton()).toHaveTextContent('Use 0.5모');
    expect(button('More')).toBeDisabled();
    for (const typed of ['0.6', '0', '', 'x']) {
      await type('sheet-amount', typed);
      expect(
        screen.getByText('Enter an amount from 0.01 to 0.5모.'),
      ).toBeVisible();
      expect(confirmButton()).toBeDisabled();
    }
  });

  test('steps to suit the unit, and discards', async () => {
    const {tap, choose, confirmSheet, items} = await openSheet({
      quantity: 60_000,
      unit: 'g',
    });
    expect(button('Less')).toBeDisabled();
    await tap('More');
    expect(confirmButton()).toHaveTextContent('Use 100g');
    await tap('Half');
    await tap('Less');
    await choose('Discard');
    expect(screen.getByText('350g will be left')).toBeVisible();
    await confirmSheet();
    expect(screen.queryByTestId('sheet-confirm')).toBeNull();
    expect(screen.getByText('Discarded 사과 250g')).toBeVisible();
    expect(items()).toMatchObject([{quantity: 35_000}]);
  });

  test('stays open when the write fails, and takes once for two taps', async () => {
    const {app, tapId, items} = await openSheet({quantity: 500});
    app.sqlite.failOn(/UPDATE items/);
    await tapId('sheet-confirm');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);
    app.sqlite.failOn(null);
    await tapId('sheet-confirm');
    await tapId('sheet-confirm');
    expect(items()).toMatchObject([{quantity: 400}]);
  });
});

describe('Undo', () => {
  async function finishOff(
    ...setUp: Parameters<typeof openSheet>
  ): Promise<InventoryApp> {
    const inventory = await openSheet(...setUp);
    await inventory.tap('All');
    await inventory.confirmSheet();
    expect(rowNames()).toEqual([]);
    return inventory;
  }

  test('brings back every field, and the reminder', async () => {
    const device = createLocalDevice();
    device.notifications.allowed = true;
    const lot = {
      placeId: 'freezer',
      memo: '소분',
      date: '2026-03-20',
      dateEstimated: true,
    };
    const {app, tap, items} = await finishOff(lot, {device});
    expect(await device.scheduler.pending()).toEqual([]);
    await app.pass(9000);
    await tap('Undo');
    expect(items()).toMatchObject([{...lot, quantity: 200, status: 'active'}]);
    expect(await device.scheduler.pending()).toHaveLength(1);
    expect(screen.queryByTestId('snackbar-undo')).toBeNull();
  });

  test('goes after 10 s', async () => {
    const {app} = await finishOff();
    await app.pass(10_000);
    expect(screen.queryByTestId('snackbar-undo')).toBeNull();
  });

  test('goes when the app is left', async () => {
    const {app} = await finishOff();
    await app.leaveFor(1000);
    expect(screen.queryByTestId('snackbar-undo')).toBeNull();
  });

  test('is checked against the clock at the tap', async () => {
    const {tap, items} = await finishOff();
    jest.setSystemTime(Date.now() + 11_000);
    await tap('Undo');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'It is too late to undo that.',
    );
    expect(items()).toEqual([]);
  });
});

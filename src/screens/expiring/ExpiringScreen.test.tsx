import {screen, within} from '@testing-library/react-native';
import {createLocalDevice} from '../../services/device/localDevice';
import {itemFields} from '../../testing/core';
import {launchApp, type RunningApp} from '../../testing/launchApp';
import {inEveryZone} from '../../testing/timeZones';
import type {ItemFields} from '../../types/stock';

const MINUTE = 60_000;

async function launchWith(
  now: string,
  items: Partial<ItemFields>[],
): Promise<RunningApp> {
  const device = createLocalDevice();
  device.notifications.allowed = true;
  const app = await launchApp({
    now,
    device,
    seed: ({stock}) => Promise.all(items.map(it => stock.add(itemFields(it)))),
  });
  await app.openTab('expiring');
  return app;
}

/** The group headings and the items' names, from top to bottom. */
function outline(): string[] {
  const list = within(screen.getByTestId('expiring-list'));
  const headings = list.queryAllByRole('heading');
  return list
    .getAllByText(/./)
    .filter(
      node =>
        headings.includes(node) ||
        list.queryAllByText(/^[가-힣]+$/).includes(node),
    )
    .map(node => node.children.join(''));
}

test('each item is in one group, most urgent first', async () => {
  await launchWith('2026-03-10T08:00', [
    {name: '이레', date: '2026-03-17'},
    {name: '나흘', date: '2026-03-14'},
    {name: '사흘', date: '2026-03-13'},
    {name: '하루', date: '2026-03-11'},
    {name: '여드레', date: '2026-03-18'},
    {name: '휴지'},
  ]);
  expect(outline()).toEqual([
    'Within 3 days',
    '하루',
    '사흘',
    'Within 7 days',
    '나흘',
    '이레',
  ]);
});

test('with nothing due, it says so and leads to the inventory', async () => {
  const app = await launchWith('2026-03-10T08:00', [{date: '2026-04-01'}]);
  expect(screen.getByText('Nothing is due in the next 7 days.')).toBeVisible();
  await app.press(screen.getByRole('button', {name: 'See inventory'}));
  expect(screen.getByTestId('inventory-search')).toBeVisible();
});

test('a tap opens the item', async () => {
  const app = await launchWith('2026-03-10T08:00', [
    {date: '2026-03-12', memo: '씻어 둠'},
  ]);
  await app.press(screen.getByTestId('item-row'));
  expect(screen.getByText('씻어 둠')).toBeVisible();
});

inEveryZone(() => {
  test('an item is under Today at 23:59 and Overdue at 00:00', async () => {
    const app = await launchWith('2026-03-08T23:59', [{date: '2026-03-08'}]);
    expect(outline()).toEqual(['Today', '사과']);
    await app.pass(MINUTE);
    expect(outline()).toEqual(['Overdue', '사과']);
  });

  test('the groups move on after a night in the background', async () => {
    const app = await launchWith('2026-03-10T22:00', [{date: '2026-03-11'}]);
    await app.leaveFor(8 * 60 * MINUTE);
    expect(outline()).toEqual(['Today', '사과']);
  });

  test("yesterday's date is Overdue, with no reminder", async () => {
    const app = await launchWith('2026-03-10T00:30', [{date: '2026-03-09'}]);
    expect(outline()).toEqual(['Overdue', '사과']);
    expect(await app.device.scheduler.pending()).toEqual([]);
  });

  test('03-07 to 03-09 is two days, across a clock change too', async () => {
    await launchWith('2026-03-07T23:30', [{date: '2026-03-09'}]);
    expect(screen.getByText('2 days left')).toBeVisible();
  });

  test('every kind of date shows here, in reminders and live status', async () => {
    const {device} = await launchWith('2026-03-10T08:00', [
      {name: '우유', date: '2026-03-11', dateKind: 'sellBy'},
      {name: '두부', date: '2026-03-12', dateKind: 'useBy'},
      {name: '김치', date: '2026-03-13', dateKind: 'checkBy'},
    ]);
    expect(outline()).toEqual(['Within 3 days', '우유', '두부', '김치']);
    expect(await device.scheduler.pending()).toHaveLength(3);
    expect(device.liveStatus.showing?.lines).toHaveLength(3);
  });
});

import {screen} from '@testing-library/react-native';
import {itemFields} from '../testing/core';
import {launchApp} from '../testing/launchApp';
import {
  inEveryZone,
  localTime,
  restoreZone,
  travelTo,
} from '../testing/timeZones';

afterEach(restoreZone);

test('10-02 saved in Seoul is still 10-02 in Los Angeles', async () => {
  travelTo('Asia/Seoul');
  const app = await launchApp({now: '2026-09-25T00:30'});
  await app.perform(() =>
    app.services.stock.add(itemFields({date: '2026-10-02'})),
  );
  await app.relaunch(() => travelTo('America/Los_Angeles'));

  expect(await app.device.scheduler.pending()).toMatchObject([
    {fireAt: localTime('2026-10-01 09:00')},
  ]);
  await app.openTab('inventory');
  expect(screen.getByTestId('item-row')).toHaveTextContent(/Fri, Oct 2/);
  await app.press(screen.getByTestId('item-row'));
  await app.press(screen.getByTestId('item-edit'));
  await app.press(screen.getByRole('button', {name: 'Calendar'}));
  expect(screen.getByRole('radio', {name: 'Fri, Oct 2'})).toBeChecked();
});

inEveryZone(() => {
  test.each(['00:30', '23:30'])('at %s on 03-10, 내일 is 03-11', async time => {
    const app = await launchApp({now: `2026-03-10T${time}`});
    await app.say('우유 1병 냉장고에 내일까지');
    expect(app.services.store.get().items[0]?.date).toBe('2026-03-11');
  });

  test('late on 03-07, 모레 is 03-09, across a clock change too', async () => {
    const app = await launchApp({now: '2026-03-07T23:30'});
    await app.say('우유 1병 냉장고에 모레까지');
    expect(app.services.store.get().items[0]?.date).toBe('2026-03-09');
  });

  test('the card and Item Detail say when a reminder is missed', async () => {
    const app = await launchApp({now: '2026-03-10T09:01'});
    await app.say('우유 1병 냉장고에 내일까지');
    expect(screen.getByTestId('item-card')).toHaveTextContent(/No reminder/);
    await app.press(screen.getByTestId('item-card'));
    expect(screen.getByTestId('item-edit')).toBeVisible();
    expect(screen.getByText(/No reminder/)).toBeVisible();
  });

  test('and neither does once it has gone out on time', async () => {
    const app = await launchApp({now: '2026-03-10T08:59'});
    await app.say('우유 1병 냉장고에 내일까지');
    await app.leaveFor(3_600_000);
    expect(screen.queryByText(/No reminder/)).toBeNull();
    await app.press(screen.getByTestId('item-card'));
    expect(screen.getByTestId('item-edit')).toBeVisible();
    expect(screen.queryByText(/No reminder/)).toBeNull();
  });
});

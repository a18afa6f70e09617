import {screen, within} from '@testing-library/react-native';
import {createLocalDevice} from '../../services/device/localDevice';
import {latestBubble, tapChip} from '../../testing/chatScreen';
import {itemFields} from '../../testing/core';
import {launchApp, type RunningApp} from '../../testing/launchApp';

const ADD_APPLES = '사과 2개를 냉장고에 내일까지 담아줘';
const NO_REMINDER = /No reminder/;

const card = () => latestBubble().getByTestId('item-card');
const undoChip = () => screen.queryByRole('button', {name: 'Undo'});
const stockOf = (app: RunningApp) => app.services.store.get().items;

describe('a card', () => {
  test('shows what was saved, and is still there after a relaunch', async () => {
    const app = await launchApp();
    await app.say(ADD_APPLES);
    await app.relaunch();

    for (const words of [
      '사과',
      '2개',
      'Fridge',
      'Check by Wed, Mar 11',
      'Tomorrow',
      'estimate — check package',
    ]) {
      expect(within(card()).getByText(words)).toBeVisible();
    }
    expect(screen.getByText(ADD_APPLES)).toBeVisible();
  });

  test('is in Korean on a Korean phone', async () => {
    const app = await launchApp({device: createLocalDevice({language: 'ko'})});
    await app.say('우유 1병 냉장고 유통기한 3월 20일');
    expect(card()).toHaveAccessibleName(
      '우유, 1병, 냉장고, 10일 남음, 유통기한 3월 20일 (금)',
    );
    expect(latestBubble().getByText('오전 8:00')).toBeVisible();
  });

  test('opens Item Detail', async () => {
    const app = await launchApp();
    await app.say(ADD_APPLES);
    await app.press(card());
    expect(screen.getByTestId('item-edit')).toBeVisible();
  });

  test.each([
    ['사과 1개 먹었어', /2개 → 1개/],
    ['사과 냉동실로 옮겼어', /Fridge → Freezer/],
    ['사과 유통기한 3월 20일로 바꿔줘', /No date → Sell by Fri, Mar 20/],
  ])('shows before and after for %s', async (message, change) => {
    const app = await launchApp({seed: ({stock}) => stock.add(itemFields())});
    await app.say(message);
    expect(card()).toHaveTextContent(change);
    expect(within(card()).getAllByText(/→/)).toHaveLength(1);
  });

  test('keeps what it showed, and says when the item has gone', async () => {
    const app = await launchApp();
    await app.say(ADD_APPLES);
    const {id} = stockOf(app)[0]!;

    await app.perform(() => app.services.stock.edit(id, {date: '2026-04-01'}));
    expect(card()).toHaveTextContent(/Mar 11/);
    expect(card()).not.toHaveTextContent(/Tomorrow|No longer in stock/);

    await app.perform(() => app.services.stock.delete(id));
    expect(card()).toHaveTextContent(/사과2개.*No longer in stock/);
  });

  test('says that there is no reminder only if its time had passed', async () => {
    const app = await launchApp({now: '2026-03-10T08:59'});
    await app.say(ADD_APPLES);
    await app.pass(2 * 60_000);
    await app.say('우유 1병 냉장고에 내일까지');
    expect(card()).toHaveTextContent(NO_REMINDER);
    expect(screen.getAllByText(NO_REMINDER)).toHaveLength(1);
  });

  test('counts its days down at midnight and on return to the app', async () => {
    const app = await launchApp({now: '2026-03-10T23:59'});
    await app.say(ADD_APPLES);
    await app.pass(60_000);
    expect(within(card()).getByText('Today')).toBeVisible();
    await app.leaveFor(48 * 3_600_000);
    expect(within(card()).getByText('2 days overdue')).toBeVisible();
  });
});

describe('date chips', () => {
  const firstChipOf = (app: RunningApp, line: number): string => {
    const {reply} = app.services.store.get().messages[0]!;
    return reply?.kind === 'saved' ? reply.lines[line]!.chips[0]!.label : '';
  };

  test('date an undated item in one tap, and then go', async () => {
    const app = await launchApp();
    await app.say('우유 1병 냉장고');
    const name = firstChipOf(app, 0);
    await tapChip(app, name);
    expect(stockOf(app)).toMatchObject([{date: expect.any(String)}]);
    expect(screen.queryByLabelText(name)).toBeNull();
  });

  test('are folded on a card of several, and date only their own line', async () => {
    const app = await launchApp();
    await app.say('우유 1병, 두부 1모 냉장고');
    const name = firstChipOf(app, 1);
    expect(screen.queryByLabelText(name)).toBeNull();

    await tapChip(app, 'Add date to 두부');
    await tapChip(app, name);
    expect(stockOf(app)).toMatchObject([
      {name: '우유', date: null},
      {name: '두부', date: expect.any(String)},
    ]);
    expect(screen.getByLabelText('Add date to 우유')).toBeVisible();
    expect(screen.queryByLabelText(name)).toBeNull();
  });
});

describe('the Undo chip', () => {
  test('reverses the whole message', async () => {
    const app = await launchApp();
    await app.say('우유 1병, 두부 1모 냉장고');
    await tapChip(app, 'Undo');
    expect(stockOf(app)).toEqual([]);
    expect(latestBubble().getAllByText('Taken back out')).toHaveLength(2);
    expect(undoChip()).toBeNull();
  });

  test('goes at ten seconds', async () => {
    const app = await launchApp();
    await app.say(ADD_APPLES);
    await app.pass(9_999);
    expect(undoChip()).toBeVisible();
    await app.pass(1);
    expect(undoChip()).toBeNull();
  });

  test('goes when the app is left', async () => {
    const app = await launchApp();
    await app.say(ADD_APPLES);
    await app.leaveFor(1_000);
    expect(undoChip()).toBeNull();
  });

  test('is only on the latest change', async () => {
    const app = await launchApp();
    await app.say(ADD_APPLES);
    await app.say('사과 1개 먹었어');
    expect(screen.getAllByRole('button', {name: 'Undo'})).toHaveLength(1);
    await tapChip(app, 'Undo');
    expect(stockOf(app)).toMatchObject([{quantity: 200}]);
  });
});

import {fireEvent, screen, within} from '@testing-library/react-native';
import {MAX_ACTIVE_ITEMS} from './constants/limits';
import type {Services} from './services';
import {createLocalDevice} from './services/device/localDevice';
import {itemFields} from './testing/core';
import {launchApp, type RunningApp} from './testing/launchApp';
import {localTime} from './testing/timeZones';

const LIMIT_MESSAGE =
  'Active item limit (1,000) reached — use or delete items first.';

let app: RunningApp;

const withApples = ({stock}: Services) => stock.add(itemFields());
const stockNow = () => app.services.store.get().items;
const tap = (name: string) => app.press(screen.getByRole('button', {name}));
const tapId = (testID: string) => app.press(screen.getByTestId(testID));

const type = (testID: string, text: string) =>
  app.perform(() => fireEvent.changeText(screen.getByTestId(testID), text));

// The conversation is rendered newest first.
const latestReply = () => screen.getAllByTestId('app-bubble')[0]!;

async function takeBothApples(): Promise<string> {
  app = await launchApp({seed: withApples});
  const {id} = stockNow()[0]!;
  await app.openTab('inventory');
  await tapId('item-row');
  await tap('Use');
  await type('sheet-amount', '2');
  await tapId('sheet-confirm');
  expect(stockNow()).toEqual([]);
  return id;
}

const CHECKS: Record<string, () => Promise<void>> = {
  async '1. Empty app'() {
    app = await launchApp();
    await app.openTab('inventory');
    expect(
      screen.getByText('No items yet — tell me in Chat or tap +'),
    ).toBeVisible();
    expect(stockNow()).toEqual([]);
  },

  async '2. Add by chat'() {
    app = await launchApp({now: '2026-03-10T08:00'});
    expect(app.services.parserStatus.get()).toBe('basic');
    await app.say('사과 2개를 냉장고에 내일까지 담아줘');
    expect(stockNow()).toMatchObject([
      {
        name: '사과',
        quantity: 200,
        unit: '개',
        placeId: 'fridge',
        date: '2026-03-11',
        dateEstimated: true,
      },
    ]);
    const card = within(screen.getByTestId('item-card'));
    expect(card.getByText('사과')).toBeVisible();
    expect(card.getByText('estimate — check package')).toBeVisible();
  },

  async '3. Missing place'() {
    app = await launchApp();
    await app.say('우유 1병 담아줘');
    expect(latestReply()).toHaveTextContent(/Which storage place/);
    expect(stockNow()).toEqual([]);
    await app.say('냉장고');
    expect(stockNow()).toMatchObject([
      {name: '우유', quantity: 100, unit: '병', placeId: 'fridge'},
    ]);
    expect(screen.getByTestId('item-card')).toHaveTextContent(/우유/);
  },

  async '4. Location query'() {
    app = await launchApp({seed: withApples});
    await app.say('사과 어디에 있어?');
    expect(latestReply()).toHaveTextContent(/Fridge/);
    expect(latestReply()).toHaveTextContent(/2개/);
  },

  async '5. Use and undo'() {
    const id = await takeBothApples();
    await app.pass(9000);
    await tapId('snackbar-undo');
    expect(stockNow()).toMatchObject([{id, quantity: 200, status: 'active'}]);
  },

  async '6. Undo expiry'() {
    const id = await takeBothApples();
    expect(screen.getByTestId('snackbar-undo')).toBeOnTheScreen();
    await app.pass(11_000);
    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
    expect(await app.services.stock.item(id)).toMatchObject({
      quantity: 0,
      status: 'depleted',
    });
  },

  async '7. Reminder scheduling'() {
    const device = createLocalDevice();
    device.notifications.allowed = true;
    app = await launchApp({
      device,
      async seed({stock}) {
        await stock.add(itemFields({date: '2026-03-15'}));
        await stock.add(itemFields({date: '2026-06-08'}));
      },
    });
    // One left over from before, which the launch must replace.
    await app.relaunch(async () => {
      await device.scheduler.cancelAll();
      await device.scheduler.schedule('stale', Infinity, {title: '', body: ''});
    });
    expect(await device.scheduler.pending()).toMatchObject([
      {itemId: stockNow()[0]?.id, fireAt: localTime('2026-03-14 09:00')},
    ]);
  },

  async '8. Limit'() {
    app = await launchApp({
      async seed({stock}) {
        for (let count = 0; count < MAX_ACTIVE_ITEMS; count++) {
          await stock.add(itemFields({name: `품목${count}`}));
        }
      },
    });
    await app.say('사과 1개 냉장고에 담아줘');
    expect(screen.getByText(LIMIT_MESSAGE)).toBeVisible();

    await app.openTab('inventory');
    await tapId('inventory-add');
    await type('form-name', '사과');
    await tapId('form-save');
    expect(screen.getByText(LIMIT_MESSAGE)).toBeVisible();
    expect(stockNow()).toHaveLength(1000);
  },

  async '9. Search and edit'() {
    app = await launchApp({
      async seed(services) {
        await withApples(services);
        await services.stock.add(itemFields({name: '두부'}));
      },
    });
    await app.openTab('inventory');
    await type('inventory-search', '두');
    await tapId('item-row');
    await tapId('item-edit');
    await type('form-memo', '찌개용');
    await tapId('form-save');

    await app.relaunch();
    await type('inventory-search', '두');
    await tapId('item-row');
    expect(screen.getByText('찌개용')).toBeVisible();
  },
};

test.each(Object.entries(CHECKS))('%s', (_, check) => check());

describe('10. Offline', () => {
  const network = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  // It stays cut for the rest of this file.
  beforeAll(() => {
    Object.assign(globalThis, {
      fetch: network,
      XMLHttpRequest: network,
      WebSocket: network,
    });
  });

  test.each(Object.entries(CHECKS))('%s', async (_, check) => {
    await check();
    expect(network).not.toHaveBeenCalled();
  });
});

test('11. Report draft', async () => {
  app = await launchApp();
  await app.say('사과 2개 냉장고에 담아줘');
  fireEvent(latestReply(), 'longPress');
  await tap('Report parse error');
  expect(screen.getByDisplayValue('사과 2개 냉장고에 담아줘')).toBeVisible();
  expect(app.device.openedMail).toEqual([]);

  await tap('Open mail');
  expect(app.device.openedMail).toMatchObject([
    {
      body: expect.stringMatching(
        /사과 2개 냉장고에 담아줘[^]+"intent": "add"/,
      ),
    },
  ]);
});

test('12. Denied permission', async () => {
  const device = createLocalDevice();
  device.notifications.grantsWhenAsked = false;
  app = await launchApp({device, seed: ({permission}) => permission.request()});
  await app.openTab('settings');
  expect(screen.getByText('Reminders off')).toBeVisible();
  expect(screen.getByText('Open system settings')).toBeVisible();

  await app.openTab('chat');
  await app.say('사과 2개 냉장고에 3월 20일까지 담아줘');
  expect(stockNow()).toMatchObject([{name: '사과', date: '2026-03-20'}]);
  expect(await device.scheduler.pending()).toEqual([]);
});

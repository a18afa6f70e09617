import {MESSAGE_PAGE_SIZE} from '../../constants/limits';
import {
  openTestCore,
  savedState,
  type TestCore,
  userMessage,
} from '../../testing/core';

let core: TestCore;

beforeEach(async () => {
  core = await openTestCore();
});
afterEach(() => jest.restoreAllMocks());

test('subscribers hear of a write once, after it is committed', async () => {
  const execute = jest.spyOn(core.driver, 'execute');
  const heard: unknown[] = [];
  core.store.subscribe(() =>
    heard.push([execute.mock.lastCall![0], core.store.get().items.length]),
  );
  await core.put();
  expect(heard).toEqual([['COMMIT', 1]]);
});

test('a subscriber that throws neither fails the write nor silences the others', async () => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('A screen broke');
  const other = jest.fn();
  core.store.subscribe(() => {
    throw fault;
  });
  core.store.subscribe(other);
  await expect(core.put()).resolves.toMatchObject({name: '사과'});
  expect(other).toHaveBeenCalledTimes(1);
  expect(report).toHaveBeenCalledWith(fault);
});

test('a write leaves the identity of what it did not change', async () => {
  await core.put();
  const {id} = await core.put();
  const before = core.store.get();
  await core.stock.take(id, 'use', 100);
  const after = core.store.get();
  expect(after.items[0]).toBe(before.items[0]);
  for (const part of ['places', 'messages', 'settings', 'dialogue'] as const) {
    expect(after[part]).toBe(before[part]);
  }
});

test('writes begun together each see the one before', async () => {
  const {id} = await core.put({quantity: 200});
  const results = await Promise.allSettled(
    [1, 2, 3].map(() => core.stock.take(id, 'use', 100)),
  );
  expect(results.map(({status}) => status)).toEqual([
    'fulfilled',
    'fulfilled',
    'rejected',
  ]);
  expect(await core.stock.item(id)).toMatchObject({quantity: 0});
});

test('an item that comes back takes its old position', async () => {
  const items = [await core.put(), await core.put(), await core.put()];
  const use = await core.stock.take(items[1]!.id, 'use', 200);
  await core.stock.undo(use.id);
  expect(core.store.get().items).toEqual(items);
  expect(savedState(await openTestCore(core.driver))).toEqual(savedState(core));
});

test('older messages load in pages, with none repeated or skipped', async () => {
  const messages = Array.from({length: MESSAGE_PAGE_SIZE * 2 + 5}, (_, index) =>
    userMessage(`m${index}`),
  );
  await core.store.commit(() => ({messages}));
  const {store} = await openTestCore(core.driver);
  expect(store.get().messages).toHaveLength(MESSAGE_PAGE_SIZE);

  await store.commit(() => ({messages: [userMessage('new')]}));
  expect(
    await Promise.all([store.loadOlderMessages(), store.loadOlderMessages()]),
  ).toEqual([true, false]);
  expect(store.get().messages).toEqual(
    [...messages, userMessage('new')].reverse(),
  );
});

import 'fake-indexeddb/auto';
import {IDBFactory, IDBObjectStore} from 'fake-indexeddb';
import {createStore, values} from 'idb-keyval';
import initSqlJs from 'sql.js';
import {
  expectRefusal,
  openTestCore,
  savedState,
  userMessage,
} from '../../testing/core';
import {testRepositoryOn} from '../../testing/repositoryContract';
import {LONGEST_JOURNAL, openBrowserDriver} from './browserDriver';
import type {SqlDriver} from './driver';

const openDriver = async (): Promise<SqlDriver> =>
  openBrowserDriver(await initSqlJs());

const stored = () => values(createStore('gotgan', 'database'));

beforeEach(() => {
  Object.assign(globalThis, {indexedDB: new IDBFactory()});
});
afterEach(() => jest.restoreAllMocks());

describe('the repository on sql.js', () => {
  testRepositoryOn(openDriver);
});

test('has stored a write by the time it resolves, with no close', async () => {
  const core = await openTestCore(await openDriver());
  await core.put();
  expect(savedState(await openTestCore(await openDriver()))).toEqual(
    savedState(core),
  );
});

test('goes back to what was stored when the browser has no room', async () => {
  const core = await openTestCore(await openDriver());
  await core.put({name: '사과'});
  jest.spyOn(IDBObjectStore.prototype, 'put').mockImplementationOnce(() => {
    throw Object.assign(new Error(), {name: 'QuotaExceededError'});
  });
  await expectRefusal(core.put({name: '우유'}), 'storageFull');
  expect(await core.driver.execute('PRAGMA foreign_keys')).toEqual([
    {foreign_keys: 1},
  ]);

  await core.put({name: '두부'});
  const reloaded = await openTestCore(await openDriver());
  expect(reloaded.store.get().items).toMatchObject([
    {name: '사과'},
    {name: '두부'},
  ]);
  expect(savedState(reloaded)).toEqual(savedState(core));
});

test('opens whole after its journal has been folded into an image', async () => {
  const core = await openTestCore(await openDriver());
  for (let count = 0; count < LONGEST_JOURNAL + 5; count++) {
    await core.put({quantity: count + 1});
  }
  expect((await stored()).length).toBeLessThan(10);
  expect(savedState(await openTestCore(await openDriver()))).toEqual(
    savedState(core),
  );
});

test('leaves a rolled-back write out of what it stores', async () => {
  const core = await openTestCore(await openDriver());
  const kept = userMessage('kept');
  await expect(
    core.store.commit(() => ({
      messages: [userMessage('lost')],
      settings: {...core.store.get().settings, leadDays: 99},
    })),
  ).rejects.toThrow();
  await core.store.commit(() => ({messages: [kept]}));
  const reloaded = await openTestCore(await openDriver());
  expect(reloaded.store.get().messages).toEqual([kept]);
});

test('keeps nothing readable after an erase', async () => {
  const core = await openTestCore(await openDriver());
  const storedText = async () =>
    (await stored())
      .map(value =>
        Array.isArray(value)
          ? JSON.stringify(value)
          : Buffer.from(value).toString(),
      )
      .join();
  await core.put({name: '비밀 간식'});
  expect(await storedText()).toContain('비밀');
  await core.store.erase();
  expect(await storedText()).not.toContain('비밀');
});

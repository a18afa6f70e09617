import 'fake-indexeddb/auto';
import {IDBFactory, IDBObjectStore} from 'fake-indexeddb';
import initSqlJs from 'sql.js';
import {expectRefusal, openTestCore, savedState} from '../../testing/core';
import {testRepositoryOn} from '../../testing/repositoryContract';
import {openBrowserDriver} from './browserDriver';
import type {SqlDriver} from './driver';

const openDriver = async (): Promise<SqlDriver> =>
  openBrowserDriver(await initSqlJs());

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

test('goes back to the stored image when the browser has no room', async () => {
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

test('stores an image with nothing readable after an erase', async () => {
  const core = await openTestCore(await openDriver());
  const put = jest.spyOn(IDBObjectStore.prototype, 'put');
  const storedText = (): string =>
    Buffer.from(put.mock.lastCall![0]).toString();
  await core.put({name: '비밀 간식'});
  expect(storedText()).toContain('비밀');
  await core.store.erase();
  expect(storedText()).not.toContain('비밀');
});

import {expectRefusal, openTestCore} from '../../testing/core';
import {
  installNativeSqlite,
  type NativeSqlite,
} from '../../testing/nativeSqlite';
import {testRepositoryOn} from '../../testing/repositoryContract';
import {openDriver} from './openDriver';

let native: NativeSqlite;

beforeEach(() => {
  native = installNativeSqlite();
});

describe('the repository on the phone binding', () => {
  testRepositoryOn(openDriver);
});

test('goes on working after a native error', async () => {
  const core = await openTestCore(await openDriver());
  native.failOn(/INSERT INTO usageEvents/);
  await expect(core.put()).rejects.toMatchObject({message: 'disk I/O error'});
  native.failOn(null);
  await core.put({name: '두부'});
  expect(await core.driver.execute('SELECT name FROM items')).toEqual([
    {name: '두부'},
  ]);
  await core.store.close();
});

test('rejects, and does not hang, when every read fails', async () => {
  const core = await openTestCore(await openDriver());
  native.failOn(/^SELECT/);
  await expect(core.stock.usageOf('any')).rejects.toMatchObject({
    message: 'disk I/O error',
  });
  native.failOn(null);
  await core.store.close();
});

test("knows a full disk by the binding's error", async () => {
  const core = await openTestCore(await openDriver());
  native.database.pragma('max_page_count = 1');
  const fill = Array.from({length: 50}, () =>
    core.put({memo: '가'.repeat(200)}),
  );
  await expectRefusal(Promise.all(fill), 'storageFull');
  await core.store.close();
});

import fs from 'node:fs';
import path from 'node:path';
import {TEXT} from '../../constants/text';
import {
  dump,
  expectRefusal,
  openTestCore,
  savedState,
  type TestCore,
  userMessage,
} from '../../testing/core';
import {withTempFile} from '../../testing/tempFile';
import {failureLabel} from '../../utils/labels';
import {MIGRATIONS} from './migrations';
import {openNodeDriver} from './nodeDriver';

const PAGE = 4096;

const file = withTempFile();

/** The database and its journals, by file name. */
function filesOnDisk(): Record<string, Buffer> {
  const folder = path.dirname(file());
  return Object.fromEntries(
    fs
      .readdirSync(folder)
      .map(name => [name, fs.readFileSync(path.join(folder, name))]),
  );
}

async function openFilled(journal: string = 'DELETE'): Promise<TestCore> {
  const driver = openNodeDriver(file());
  await driver.execute(`PRAGMA journal_mode = ${journal}`);
  const core = await openTestCore(driver);
  const place = await core.stock.addPlace('비밀 창고');
  for (let count = 0; count < 20; count++) {
    const {id} = await core.put({
      name: `비밀 간식 ${count}`,
      memo: '비밀'.repeat(100),
      placeId: place.id,
    });
    await core.stock.edit(id, {memo: '비밀 메모'});
    await core.store.commit(() => ({
      messages: [userMessage(id, '비밀 이야기'.repeat(300))],
    }));
  }
  return core;
}

async function changeWithSql(sql: string): Promise<void> {
  const driver = openNodeDriver(file());
  await driver.execute(sql);
  await driver.close();
}

function overwrite(start: number, end: number): void {
  fs.writeFileSync(file(), fs.readFileSync(file()).fill('garbage', start, end));
}

describe.each(['WAL', 'PERSIST', 'TRUNCATE', 'DELETE'])(
  'with a %s journal',
  journal => {
    test('an erase leaves nothing readable, while the app is still open', async () => {
      const core = await openFilled(journal);
      const readable = (): string[] =>
        Object.entries(filesOnDisk()).flatMap(([name, bytes]) =>
          bytes.includes('비밀') ? name : [],
        );
      expect(readable()).not.toEqual([]);
      await core.store.erase();
      expect(readable()).toEqual([]);
      await core.store.close();
    });

    test('a full disk refuses the write by name, and it saves once there is room', async () => {
      const core = await openFilled(journal);
      const before = [core.store.get(), await dump(core.driver)];
      const bytes = fs.readFileSync(file());
      const write = (): Promise<unknown> =>
        core.store.commit(({settings}) => ({
          settings: {...settings, leadDays: 5},
          messages: [
            userMessage('short'),
            userMessage('long', '가'.repeat(PAGE * 10)),
          ],
        }));
      // SQLite takes a smaller cap to mean the present size, and reports it as a full disk.
      await core.driver.execute('PRAGMA max_page_count = 1');
      await expectRefusal(write(), 'storageFull');
      expect(
        await write().catch(error => failureLabel(error, TEXT.en)),
      ).toMatch(/storage is full/);
      expect([core.store.get(), await dump(core.driver)]).toEqual(before);
      expect(fs.readFileSync(file()).equals(bytes)).toBe(true);

      await core.driver.execute('PRAGMA max_page_count = 100000');
      await write();
      await core.store.close();
      const reopened = await openTestCore(openNodeDriver(file()));
      expect(savedState(reopened)).toEqual(savedState(core));
      await reopened.store.close();
    });
  },
);

test.each<[string, () => unknown, object]>([
  ['is not a database', () => overwrite(0, PAGE), {code: 'SQLITE_NOTADB'}],
  [
    'has damaged tables',
    () => overwrite(PAGE, PAGE * 12),
    {code: 'SQLITE_CORRUPT'},
  ],
  [
    'was cut short',
    () => fs.truncateSync(file(), PAGE * 5),
    {code: 'SQLITE_CORRUPT'},
  ],
  [
    'has lost its version',
    () => changeWithSql('PRAGMA user_version = 0'),
    {code: 'SQLITE_ERROR'},
  ],
  [
    'has lost its settings',
    () => changeWithSql('DELETE FROM settings'),
    {message: expect.stringContaining('settings')},
  ],
  [
    'is from a newer version',
    () => changeWithSql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`),
    {name: 'OpenFailure', reason: 'newerFormat'},
  ],
])(
  'a file that %s does not open, and is closed and left alone',
  async (_, damage, error) => {
    await (await openFilled()).store.close();
    await damage();
    const before = fs.readFileSync(file());
    const driver = openNodeDriver(file());
    const close = jest.spyOn(driver, 'close');

    await expect(openTestCore(driver)).rejects.toMatchObject(error);
    expect(close).toHaveBeenCalledTimes(1);
    expect(
      Object.values(filesOnDisk()).map(bytes => bytes.equals(before)),
    ).toEqual([true]);
  },
);

import {dump, openTestCore} from '../../testing/core';
import type {SqlDriver} from './driver';
import {migrate, MIGRATIONS} from './migrations';

const ADD_BARCODE = ["ALTER TABLE items ADD COLUMN barcode TEXT DEFAULT ''"];
const ADD_SHOPS = ['CREATE TABLE shops (name TEXT)'];

let driver: SqlDriver;

const format = async (): Promise<unknown> => [
  await driver.execute('PRAGMA user_version'),
  await driver.execute('SELECT sql FROM sqlite_master'),
];

beforeEach(async () => {
  const core = await openTestCore();
  await core.put({memo: '아침용'});
  await core.changeSettings({leadDays: 3});
  driver = core.driver;
});

test('an upgrade runs each later step once and keeps everything', async () => {
  const before = await dump(driver);
  const later = [...MIGRATIONS, ADD_BARCODE, ADD_SHOPS];
  await migrate(driver, later);
  await migrate(driver, later);
  expect(await driver.execute('PRAGMA user_version')).toEqual([
    {user_version: later.length},
  ]);
  expect(await dump(driver)).toEqual({
    ...before,
    items: [{...before.items![0], barcode: ''}],
  });
});

test('an interrupted upgrade rolls back, and can be run again', async () => {
  const before = [await format(), await dump(driver)];
  const broken = ['DELETE FROM items', 'SELECT * FROM nowhere'];
  await expect(
    migrate(driver, [...MIGRATIONS, ADD_BARCODE, broken]),
  ).rejects.toMatchObject({code: 'SQLITE_ERROR'});
  expect([await format(), await dump(driver)]).toEqual(before);

  await migrate(driver, [...MIGRATIONS, ADD_BARCODE]);
  expect(await driver.execute('SELECT barcode FROM items')).toHaveLength(1);
});

test.each([
  ["normalizedName = '사과'", 'itemsByName'],
  ["date < '2026-03-12'", 'itemsByDate'],
  ["status = 'active' ORDER BY seq", 'itemsByStatus'],
])('items WHERE %s are found by an index', async (condition, index) => {
  const plan = await driver.execute(
    `EXPLAIN QUERY PLAN SELECT * FROM items WHERE ${condition}`,
  );
  expect(plan).toMatchObject([{detail: expect.stringContaining(index)}]);
});

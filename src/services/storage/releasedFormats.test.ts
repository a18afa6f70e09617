import fs from 'node:fs';
import path from 'node:path';
import {dump, openTestCore, type TestCore} from '../../testing/core';
import {withTempFile} from '../../testing/tempFile';
import {MIGRATIONS} from './migrations';
import {openNodeDriver} from './nodeDriver';

const file = withTempFile();

/** Files as released versions left them. Never remake one: add a migration. */
const fixture = (format: number): string =>
  path.join(__dirname, `fixtures/format-${format}.db`);

test('the present format has a fixture with the same schema as a new database', async () => {
  const schema = 'SELECT name, sql FROM sqlite_master ORDER BY name';
  fs.copyFileSync(fixture(MIGRATIONS.length), file());
  const released = openNodeDriver(file());
  const {driver} = await openTestCore();
  expect(await released.execute(schema)).toEqual(await driver.execute(schema));
  await released.close();
});

describe('a filled database of format 1', () => {
  let core: TestCore;
  let rowsAsReleased: object;

  const stock = (): string[] =>
    core.store
      .get()
      .items.map(
        ({name, quantity, unit, date}) =>
          `${name} ${quantity / 100}${unit} ${date}`,
      );

  beforeEach(async () => {
    fs.copyFileSync(fixture(1), file());
    const driver = openNodeDriver(file());
    rowsAsReleased = await dump(driver);
    core = await openTestCore(driver);
  });
  afterEach(() => core.store.close());

  test('keeps every value of every row', async () => {
    expect(await dump(core.driver)).toMatchObject(rowsAsReleased);
  });

  test('opens with its stock, places, settings and reminders', async () => {
    const {items, places, settings} = core.store.get();
    expect(stock()).toEqual(['사과 2개 2026-03-13', '묵은지 1.5kg 2026-04-30']);
    expect(items).toMatchObject([
      {placeId: 'fridge', dateKind: 'checkBy', dateEstimated: true},
      {placeId: places[4]!.id, dateKind: 'useBy', memo: '찌개용 🌶'},
    ]);
    expect(places.slice(2)).toMatchObject([
      {id: 'pantry', name: '다용도실'},
      {id: 'bathroom'},
      {name: '김치냉장고', deleted: false},
      {name: '베란다', deleted: true},
    ]);
    expect(settings).toMatchObject({
      leadDays: 2,
      reminderHour: 18,
      liveActivityOn: false,
      language: 'ko',
    });
    expect(await core.store.archive.reminders()).toMatchObject(
      items.map(({id}) => ({itemId: id})),
    );
  });

  test('opens with its history and every kind of reply', async () => {
    const {items, messages} = core.store.get();
    expect(await core.stock.recentlyDepleted()).toMatchObject([{name: '귤'}]);
    expect(await core.stock.usageOf(items[0]!.id)).toMatchObject([
      {kind: 'use', undoneAt: null},
      {kind: 'discard', undoneAt: expect.any(Number)},
      {kind: 'add', quantity: 300},
    ]);
    expect(messages).toHaveLength(22);
    expect(new Set(messages.flatMap(({reply}) => reply?.kind ?? []))).toEqual(
      new Set(['saved', 'ask', 'answer', 'declined']),
    );
  });

  test('takes the answer to its open question', async () => {
    await core.chat.send('냉장고');
    expect(stock()).toContain('우유 2팩 2026-03-20');
  });

  test('takes a correction to its last card', async () => {
    await core.chat.send('아니 2개');
    expect(stock()).toContain('사과 1개 2026-03-13');
  });
});

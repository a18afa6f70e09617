import {MAX_ACTIVE_ITEMS, MESSAGE_PAGE_SIZE} from '../constants/limits';
import {StockPlan} from '../services/stock/stockPlan';
import type {SqlDriver} from '../services/storage/driver';
import type {Repository} from '../services/storage/repository';
import {openRepository} from '../services/storage/sqlRepository';
import type {ChatMessage} from '../types/chat';
import type {Item, StockChange} from '../types/stock';
import {dump, expectRefusal, itemFields, NOON, userMessage} from './core';

/**
 * What the repository must do on every driver. `openDriver` must give an empty
 * database in each test, and the same one again after a close.
 */
export function testRepositoryOn(openDriver: () => Promise<SqlDriver>): void {
  let driver: SqlDriver;
  let repository: Repository;

  const open = async (): Promise<void> => {
    driver = await openDriver();
    repository = await openRepository(driver);
  };
  const restart = (): Promise<void> => repository.close().then(open);
  const planned = async (
    steps: (plan: StockPlan) => unknown,
    now = NOON,
  ): Promise<StockChange> => {
    const plan = new StockPlan(await repository.load(), now);
    steps(plan);
    return plan.change();
  };
  const save = async (...args: Parameters<typeof planned>): Promise<Item[]> => {
    const change = await planned(...args);
    await repository.write({change});
    return change.items.map(({after}) => after!);
  };

  beforeEach(open);
  afterEach(() => repository.close());

  test('starts with the four places and the default settings', async () => {
    const {places, ...rest} = await repository.load();
    expect(places.map(({id}) => id).join()).toBe(
      'fridge,freezer,pantry,bathroom',
    );
    expect(rest).toEqual({
      items: [],
      messages: [],
      dialogue: {question: null, lastCard: null},
      settings: {
        leadDays: 1,
        reminderHour: 9,
        liveActivityOn: true,
        language: null,
        lastScheduleAt: null,
      },
    });
  });

  test('keeps every part of a write across a restart', async () => {
    const change = await planned(plan => {
      const placeId = plan.addPlace('김치냉장고').id;
      plan.add(
        itemFields({
          placeId,
          quantity: 999_999,
          date: '2026-03-11',
          dateKind: 'useBy',
          dateEstimated: true,
        }),
      );
    });
    const item = change.items[0]!.after!;
    const reply: ChatMessage = {
      ...userMessage('reply'),
      role: 'app',
      intent: 'add',
      itemIds: [item.id],
      reply: {kind: 'saved', changeId: change.id, lines: []},
    };
    const settings = {
      leadDays: 0,
      reminderHour: 23,
      liveActivityOn: false,
      language: 'ko',
      lastScheduleAt: NOON,
    } as const;
    const reminders = [
      {id: 'r', itemId: item.id, fireAt: NOON + 1, osNotificationId: '7'},
    ];
    await repository.write({
      change,
      messages: [userMessage('said'), reply],
      settings,
      reminders,
    });
    await restart();

    expect(await repository.load()).toEqual({
      items: [item],
      places: expect.arrayContaining([change.places[0]!.after]),
      messages: [reply, userMessage('said')],
      dialogue: {question: null, lastCard: null},
      settings,
    });
    expect(await repository.usageOf(item.id)).toEqual([
      change.events[0]!.after,
    ]);
    expect(await repository.reminders()).toEqual(reminders);
  });

  test.each([
    "'); DROP TABLE items; --",
    '100% _ ? :a "b" \\',
    '007',
    '1e3',
    'null',
    '🍎'.repeat(40),
  ])('keeps %s as text', async text => {
    const [item] = await save(plan =>
      plan.add(itemFields({name: text, memo: text})),
    );
    await repository.write({messages: [userMessage('said', text)]});
    await restart();
    expect(await repository.item(item!.id)).toMatchObject({
      name: text,
      memo: text,
    });
    expect((await repository.load()).messages[0]!.text).toBe(text);
  });

  test('saves none of a write whose last part fails', async () => {
    const before = await dump(driver);
    const {settings} = await repository.load();
    const write = {
      change: await planned(plan => plan.add(itemFields())),
      messages: [userMessage('said')],
    };
    await expect(
      repository.write({...write, settings: {...settings, leadDays: 8}}),
    ).rejects.toMatchObject({
      message: expect.stringContaining('CHECK'),
    });
    expect(await dump(driver)).toEqual(before);

    await repository.write(write);
    expect((await repository.load()).items).toHaveLength(1);
  });

  test.each<[string, Partial<Item>]>([
    ['a place that does not exist', {placeId: 'attic'}],
    ['a negative quantity', {quantity: -1}],
    ['nothing left', {quantity: 0}],
    ['a date kind and no date', {dateKind: 'useBy'}],
  ])('will not hold an active item with %s', async (_, fault) => {
    const change = await planned(plan => plan.add(itemFields()));
    Object.assign(change.items[0]!.after!, fault);
    await expect(repository.write({change})).rejects.toMatchObject({
      message: expect.stringContaining('constraint failed'),
    });
    expect((await repository.load()).items).toEqual([]);
  });

  test('checks the limit against the database, not the plan', async () => {
    await save(plan => {
      for (let count = 1; count < MAX_ACTIVE_ITEMS; count++) {
        plan.add(itemFields());
      }
    });
    const change = await planned(plan => plan.add(itemFields()));
    await save(plan => plan.add(itemFields()));
    await expectRefusal(
      repository.write({change, messages: [userMessage('said')]}),
      'itemLimit',
    );
    const {items, messages} = await repository.load();
    expect([items.length, messages.length]).toEqual([MAX_ACTIVE_ITEMS, 0]);
  });

  test('gives messages a page at a time, newest first', async () => {
    const messages = Array.from({length: MESSAGE_PAGE_SIZE + 2}, (_, index) =>
      userMessage(`m${index}`),
    );
    await repository.write({messages});
    expect((await repository.load()).messages).toEqual(
      messages.slice(2).reverse(),
    );
    expect(await repository.messagesBefore('m2')).toEqual([
      messages[1],
      messages[0],
    ]);
    expect(await repository.messagesBefore('m0')).toEqual([]);
  });

  test('purges only what left the stock before the time, with its events', async () => {
    const [kept, old, recent] = await save(plan =>
      [1, 2, 3].map(() => plan.add(itemFields())),
    );
    await save(plan => plan.take(old!.id, 'use', 200), NOON + 1);
    await save(plan => plan.take(recent!.id, 'use', 200), NOON + 2);
    expect(await repository.depletedSince(NOON + 2)).toMatchObject([
      {id: recent!.id},
    ]);

    await repository.write({purgeBefore: NOON + 2});
    expect(await repository.item(old!.id)).toBeNull();
    expect(await repository.usageOf(old!.id)).toEqual([]);
    expect(await repository.usageOf(recent!.id)).toHaveLength(2);
    expect((await repository.load()).items).toEqual([kept]);
  });

  test('never lets a read see a write that goes on to fail', async () => {
    const change = await planned(plan => plan.add(itemFields()));
    const twice = [userMessage('same'), userMessage('same')];
    const write = repository
      .write({change, messages: twice})
      .catch(() => 'failed');
    const reads = [1, 2, 3, 4].map(() =>
      repository.item(change.items[0]!.after!.id),
    );
    expect(await Promise.all([write, ...reads])).toEqual([
      'failed',
      null,
      null,
      null,
      null,
    ]);
  });

  test('erases back to a fresh install', async () => {
    const [fresh, freshRows] = [await repository.load(), await dump(driver)];
    await save(plan =>
      plan.add(itemFields({placeId: plan.addPlace('베란다').id})),
    );
    await repository.write({
      messages: [userMessage('said')],
      settings: {...fresh.settings, leadDays: 3},
    });
    expect(await repository.erase()).toEqual(fresh);
    await repository.scrub();
    await restart();
    expect(await dump(driver)).toEqual(freshRows);
  });
}

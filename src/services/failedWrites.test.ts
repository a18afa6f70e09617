import {dump, openTestCore, savedState, type TestCore} from '../testing/core';
import type {Item} from '../types/stock';
import type {SqlDriver} from './storage/driver';
import {openNodeDriver} from './storage/nodeDriver';

const FAULT = new Error('disk I/O error');
const MONTH = 31 * 24 * 3_600_000;

/** Prepares a write, and returns it to be tried again and again. */
type Scenario = (core: TestCore, pork: Item) => Promise<() => Promise<unknown>>;

const saying =
  (...sentences: string[]): Scenario =>
  async ({chat}) => {
    for (const sentence of sentences.slice(0, -1)) {
      await chat.send(sentence);
    }
    return () => chat.send(sentences[sentences.length - 1]!);
  };

const doing =
  (write: (core: TestCore, pork: Item) => Promise<unknown>): Scenario =>
  async (core, pork) =>
  () =>
    write(core, pork);

const WRITES: Record<string, Scenario> = {
  'an add': doing(core => core.put()),
  'an edit': doing(({stock}, {id}) => stock.edit(id, {memo: '구이용'})),
  'a use': doing(({stock}, {id}) => stock.take(id, 'use', 100)),
  'a discard': doing(({stock}, {id}) => stock.take(id, 'discard', 900)),
  'a delete': doing(({stock}, {id}) => stock.delete(id)),
  'a new place': doing(({stock}) => stock.addPlace('베란다')),
  'a renamed place': doing(({stock}) => stock.renamePlace('pantry', '창고')),
  'a deleted place': doing(({stock}) => stock.deletePlace('pantry')),
  'a change of settings': doing(core => core.changeSettings({leadDays: 3})),
  'a record of reminders': doing(({store}, {id}) =>
    store.commit(({settings}) => ({
      settings: {...settings, lastScheduleAt: 1},
      reminders: [{id: 'r', itemId: id, fireAt: 2, osNotificationId: '3'}],
    })),
  ),
  'an undo': async ({stock}, {id}) => {
    const use = await stock.take(id, 'use', 900);
    return () => stock.undo(use.id);
  },
  'a purge': async ({stock, passTime}, {id}) => {
    await stock.delete(id);
    passTime(MONTH);
    return () => stock.purgeHistory();
  },
  'a message with several items': saying('냉장고에 사과 2개, 두부 1모 넣었어'),
  'a question': saying('두부 1모 샀어'),
  'an answer': saying('두부 1모 샀어', '냉장고'),
  'an answer that makes a place': saying('베란다에 귤 5개 뒀어', '응'),
  'a dropped draft': saying('두부 1모 샀어', '취소'),
  'a query': saying('삼겹살 어디에 있어?'),
  'a use across lots': saying(
    '냉장고에 삼겹살 2개 넣었어',
    '삼겹살 4개 먹었어',
  ),
  'a split': saying('삼겹살 1개 냉동실로 옮겼어'),
  'a correction': saying('냉장고에 사과 2개 넣었어', '아니 3개'),
  'a typed undo': saying('냉장고에 사과 2개 넣었어', '취소'),
  'the Undo chip': async ({chat, store}) => {
    await chat.send('삼겹살 다 먹었어');
    const {id} = store.get().undo!.change;
    return () => chat.undo(id);
  },
};

/**
 * Runs `write` with its step number `failAt` failing, and says whether it got
 * that far. Some faults make SQLite roll back by itself, and others do not.
 */
async function failsAt(
  failAt: number,
  rollsBack: boolean,
  driver: SqlDriver,
  write: () => Promise<unknown>,
): Promise<boolean> {
  const {execute} = driver;
  let step = 0;
  driver.execute = async (sql, params) => {
    if (step++ !== failAt) {
      return execute(sql, params);
    }
    if (rollsBack) {
      await execute('ROLLBACK').catch(() => undefined);
    }
    throw FAULT;
  };
  const error = await write().then(
    () => null,
    (thrown: unknown) => thrown,
  );
  driver.execute = execute;
  expect(error).toBe(step > failAt ? FAULT : null);
  return step > failAt;
}

describe.each([false, true])(
  'when SQLite rolls back by itself: %s',
  rollsBack => {
    test.each(Object.entries(WRITES))(
      '%s that fails at any statement changes nothing',
      async (_, prepare) => {
        const core = await openTestCore();
        const {store, driver} = core;
        const write = await prepare(
          core,
          await core.put({name: '삼겹살', quantity: 300, date: '2026-03-12'}),
        );
        const [state, rows] = [store.get(), await dump(driver)];
        const heard = jest.fn();
        store.subscribe(heard);

        let statement = 0;
        while (await failsAt(statement, rollsBack, driver, write)) {
          expect(store.get()).toBe(state);
          expect(await dump(driver)).toEqual(rows);
          statement += 1;
        }

        expect(statement).toBeGreaterThanOrEqual(3);
        expect(heard).toHaveBeenCalledTimes(1);
        expect(await dump(driver)).not.toEqual(rows);
        expect(savedState(await openTestCore(driver))).toEqual(
          savedState(core),
        );
      },
    );

    test('an erase that fails keeps everything or nothing, and shows which', async () => {
      const fresh = await dump((await openTestCore()).driver);
      const outcomes = new Set<string>();
      for (let statement = 0, failed = true; failed; statement++) {
        const core = await openTestCore();
        await core.chat.send('냉장고에 사과 2개 넣었어');
        const rows = await dump(core.driver);
        failed = await failsAt(
          statement,
          rollsBack,
          core.driver,
          core.store.erase,
        );
        const kept = core.store.get().items.length > 0;
        expect(await dump(core.driver)).toEqual(kept ? rows : fresh);
        outcomes.add(
          `${failed ? 'failed' : 'done'}, ${kept ? 'kept' : 'erased'}`,
        );
      }
      // The second is a failure to scrub the file, which the user must hear of.
      expect([...outcomes]).toEqual([
        'failed, kept',
        'failed, erased',
        'done, erased',
      ]);
    });

    test('a first launch that fails at any statement leaves the next one whole', async () => {
      const fresh = await dump((await openTestCore()).driver);
      for (let statement = 0, failed = true; failed; statement++) {
        const driver = {...openNodeDriver(), close: jest.fn(async () => {})};
        failed = await failsAt(statement, rollsBack, driver, () =>
          openTestCore(driver),
        );
        expect(driver.close).toHaveBeenCalledTimes(failed ? 1 : 0);
        expect(await dump((await openTestCore(driver)).driver)).toEqual(fresh);
      }
    });
  },
);

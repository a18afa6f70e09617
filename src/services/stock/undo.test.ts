import {UNDO_WINDOW_MS} from '../../constants/limits';
import {
  dump,
  expectRefusal,
  itemFields,
  NOON,
  openTestCore,
  savedState,
  type TestCore,
} from '../../testing/core';
import type {Item, StockChange} from '../../types/stock';
import {StockPlan} from './stockPlan';

let core: TestCore;
let pork: Item;

async function commit(
  steps: (plan: StockPlan) => unknown,
): Promise<StockChange> {
  const plan = new StockPlan(core.store.get(), core.clock());
  steps(plan);
  return (
    await core.store.commit(() => ({change: plan.change(), undoable: true}))
  ).change;
}

beforeEach(async () => {
  core = await openTestCore();
  pork = await core.put({
    name: '삼겹살',
    placeId: 'freezer',
    date: '2026-04-01',
    dateEstimated: true,
    memo: '구이용',
  });
  core.passTime(1000);
});

test('undoing a use restores every field and marks the event', async () => {
  const use = await core.stock.take(pork.id, 'use', 200);
  core.passTime(UNDO_WINDOW_MS);
  await core.stock.undo(use.id);
  expect(core.store.get().items).toEqual([pork]);
  expect(await core.stock.usageOf(pork.id)).toMatchObject([
    {kind: 'use', undoneAt: NOON + 1000 + UNDO_WINDOW_MS},
    {kind: 'add', undoneAt: null},
  ]);
});

test.each<[string, (plan: StockPlan) => unknown]>([
  ['an add', plan => plan.add(itemFields())],
  [
    'an add to a new place',
    plan => plan.add(itemFields({placeId: plan.addPlace('베란다').id})),
  ],
  [
    'an add that was at once used',
    plan => plan.take(plan.add(itemFields()).id, 'use', 200),
  ],
  ['an edit', plan => plan.edit(pork.id, {name: '목살', date: null})],
  ['a delete', plan => plan.delete(pork.id)],
  ['a move', plan => plan.move(pork.id, 'fridge', 200)],
  [
    'a split into a new place',
    plan => plan.move(pork.id, plan.addPlace('베란다').id, 50),
  ],
])('undoing %s leaves no trace', async (_, steps) => {
  const before = [savedState(core), await dump(core.driver)];
  const change = await commit(steps);
  expect(await dump(core.driver)).not.toEqual(before[1]);
  await core.stock.undo(change.id);
  expect([savedState(core), await dump(core.driver)]).toEqual(before);
});

test('one undo restores every lot of a change', async () => {
  const more = await core.put({name: '삼겹살'});
  const use = await commit(plan => {
    plan.take(pork.id, 'use', 200);
    plan.take(more.id, 'use', 100);
  });
  await core.stock.undo(use.id);
  expect(core.store.get().items).toEqual([pork, more]);
});

test.each<[string, (change: StockChange) => unknown]>([
  ['10 seconds have passed', () => core.passTime(UNDO_WINDOW_MS + 1)],
  ['the clock was set back', () => core.passTime(-1)],
  ['the app went to the background', () => core.store.withdrawUndo()],
  ['another item was added', () => core.put()],
  ['a place was changed', () => core.stock.renamePlace('freezer', '냉동고')],
  ['it was undone already', change => core.stock.undo(change.id)],
  ['all data was deleted', () => core.store.erase()],
])('undo is refused once %s', async (_, event) => {
  const use = await core.stock.take(pork.id, 'use', 100);
  await event(use);
  await expectRefusal(core.stock.undo(use.id), 'undoExpired');
});

test('the offer outlasts a refusal and a change of settings', async () => {
  const use = await core.stock.take(pork.id, 'use', 100);
  await expectRefusal(core.put({name: ''}), 'nameEmpty');
  await core.changeSettings({leadDays: 2});
  await core.stock.undo(use.id);
  expect(core.store.get().items).toEqual([pork]);
});

test('going to the background ends the offer of a write still under way', async () => {
  const writing = core.stock.take(pork.id, 'use', 100);
  core.store.withdrawUndo();
  await expectRefusal(core.stock.undo((await writing).id), 'undoExpired');
});

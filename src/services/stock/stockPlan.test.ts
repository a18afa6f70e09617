import {itemFields, NOON, openTestCore} from '../../testing/core';
import type {Item, Stock} from '../../types/stock';
import {StockPlan} from './stockPlan';

let stock: Stock;
let pork: Item;
let plan: StockPlan;

beforeEach(async () => {
  const core = await openTestCore();
  pork = await core.put({
    name: '삼겹살',
    quantity: 60_000,
    unit: 'g',
    date: '2026-03-12',
    dateEstimated: true,
    memo: '구이용',
  });
  stock = core.store.get();
  plan = new StockPlan(stock, NOON);
});

test.each([60_000, 90_000])(
  'moving %d hundredths moves the whole lot',
  quantity => {
    plan.move(pork.id, 'freezer', quantity);
    expect(plan.change()).toMatchObject({
      items: [{before: pork, after: {...pork, placeId: 'freezer'}}],
      events: [],
    });
  },
);

test('moving a part splits the lot, and both keep the date', () => {
  const {id} = plan.move(pork.id, 'freezer', 20_000);
  expect(id).not.toBe(pork.id);
  expect(plan.activeItems(() => true)).toEqual([
    {...pork, quantity: 40_000},
    {...pork, id, quantity: 20_000, placeId: 'freezer'},
  ]);
  expect(plan.change().events).toEqual([]);
});

test('each step sees the last, and the change holds their sum', () => {
  expect(plan.take(pork.id, 'use', 50_000)).toBe(50_000);
  expect(plan.take(pork.id, 'discard', 50_000)).toBe(10_000);
  expect(plan.activeItems(() => true)).toEqual([]);
  expect(plan.change().items).toEqual([
    {before: pork, after: {...pork, quantity: 0, status: 'depleted'}},
  ]);
  expect(stock.items).toEqual([pork]);
});

test('a place can be deleted once the plan has emptied it', () => {
  expect(() => plan.deletePlace('fridge')).toThrow('placeInUse');
  plan.move(pork.id, 'freezer', pork.quantity);
  plan.deletePlace('fridge');
  expect(() => plan.add(itemFields({placeId: 'fridge'}))).toThrow(
    'placeMissing',
  );
});

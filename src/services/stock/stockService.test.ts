import {MAX_ACTIVE_ITEMS} from '../../constants/limits';
import {
  expectRefusal,
  itemFields,
  NOON,
  openTestCore,
  type TestCore,
} from '../../testing/core';
import type {RefusalReason} from '../../types/refusal';
import type {ItemFields} from '../../types/stock';
import {StockPlan} from './stockPlan';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

let core: TestCore;

beforeEach(async () => {
  core = await openTestCore();
});

describe('adding', () => {
  test('tidies the fields and records the event', async () => {
    const item = await core.put({
      name: ' 방울  Tomato '.normalize('NFD'),
      unit: ' 팩',
      memo: ' 씻음\n',
    });
    expect(core.store.get().items).toMatchObject([
      {
        name: '방울 Tomato',
        normalizedName: '방울tomato',
        unit: '팩',
        memo: '씻음',
        status: 'active',
        createdAt: NOON,
      },
    ]);
    expect(await core.stock.usageOf(item.id)).toMatchObject([
      {kind: 'add', quantity: 200, unit: '팩'},
    ]);
  });

  test('the same thing again makes another lot', async () => {
    const lots = [await core.put(), await core.put()];
    expect(core.store.get().items).toEqual(lots);
  });

  test('keeps date, kind and estimate in step', async () => {
    expect(
      await core.put({dateKind: 'useBy', dateEstimated: true}),
    ).toMatchObject({dateKind: 'none', dateEstimated: false});
    expect(
      await core.put({dateKind: 'none', date: '1999-12-31'}),
    ).toMatchObject({dateKind: 'checkBy'});
  });

  test.each<[Partial<ItemFields>, RefusalReason]>([
    [{name: ' \u200b\n'}, 'nameEmpty'],
    [{name: '가'.repeat(41)}, 'nameTooLong'],
    [{quantity: 0}, 'quantityInvalid'],
    [{quantity: 1.5}, 'quantityInvalid'],
    [{quantity: NaN}, 'quantityInvalid'],
    [{quantity: 1_000_000}, 'quantityInvalid'],
    [{unit: ''}, 'unitInvalid'],
    [{placeId: 'attic'}, 'placeMissing'],
    [{date: '2026-02-30'}, 'dateInvalid'],
    [{memo: '가'.repeat(201)}, 'memoTooLong'],
  ])('refuses %j', async (fields, reason) => {
    await expectRefusal(core.put(fields), reason);
    expect(core.store.get().items).toEqual([]);
  });
});

describe('editing', () => {
  test('changes only the fields given, so it cannot bring back used stock', async () => {
    const item = await core.put();
    await core.stock.take(item.id, 'use', 100);
    core.passTime(HOUR);
    await core.stock.edit(item.id, {name: '홍 옥'});
    expect(core.store.get().items).toEqual([
      {
        ...item,
        name: '홍 옥',
        normalizedName: '홍옥',
        quantity: 100,
        updatedAt: NOON + HOUR,
      },
    ]);
  });

  test('a date picked by hand is not an estimate', async () => {
    const {id} = await core.put({date: '2026-03-11', dateEstimated: true});
    await core.stock.edit(id, {memo: '아침용', date: '2026-03-11'});
    expect(await core.stock.item(id)).toMatchObject({dateEstimated: true});
    await core.stock.edit(id, {date: '2026-03-20'});
    expect(await core.stock.item(id)).toMatchObject({dateEstimated: false});
  });

  test('to 0 depletes the item', async () => {
    const {id} = await core.put();
    await core.stock.edit(id, {quantity: 0});
    expect(await core.stock.recentlyDepleted()).toMatchObject([{id}]);
  });
});

describe.each(['use', 'discard'] as const)('a %s', kind => {
  test('counts in exact hundredths', async () => {
    const {id} = await core.put({quantity: 30});
    await core.stock.take(id, kind, 10);
    await core.stock.take(id, kind, 20);
    expect(await core.stock.item(id)).toMatchObject({
      quantity: 0,
      status: 'depleted',
    });
    expect(core.store.get().items).toEqual([]);
  });

  test('of more than remains records what was there', async () => {
    const {id} = await core.put({quantity: 50});
    await core.stock.take(id, kind, 300);
    expect(await core.stock.usageOf(id)).toMatchObject([
      {kind, quantity: 50},
      {kind: 'add'},
    ]);
  });

  test.each([0, -100, 0.5, NaN])(
    'of %d hundredths is refused',
    async amount => {
      const {id} = await core.put();
      await expectRefusal(core.stock.take(id, kind, amount), 'quantityInvalid');
    },
  );
});

test('a deleted item leaves the stock and can no longer be changed', async () => {
  const {id} = await core.put();
  await core.stock.delete(id);
  expect(core.store.get().items).toEqual([]);
  expect(await core.stock.item(id)).toMatchObject({status: 'deleted'});
  expect(await core.stock.recentlyDepleted()).toEqual([]);
  await expectRefusal(core.stock.edit(id, {quantity: 100}), 'itemGone');
  await expectRefusal(core.stock.take(id, 'use', 100), 'itemGone');
  await expectRefusal(core.stock.delete(id), 'itemGone');
});

test('only active items count towards the limit', async () => {
  const plan = new StockPlan(core.store.get(), NOON);
  const [used, deleted, moved] = Array.from({length: MAX_ACTIVE_ITEMS}, () =>
    plan.add(itemFields()),
  );
  await core.store.commit(() => ({change: plan.change()}));
  await expectRefusal(core.put(), 'itemLimit');

  const split = new StockPlan(core.store.get(), NOON);
  split.move(moved!.id, 'freezer', 100);
  await expectRefusal(
    core.store.commit(() => ({change: split.change()})),
    'itemLimit',
  );

  await core.stock.take(used!.id, 'use', 200);
  await core.stock.delete(deleted!.id);
  await core.put();
  await core.put();
  await expectRefusal(core.put(), 'itemLimit');
  expect(core.store.get().items).toHaveLength(MAX_ACTIVE_ITEMS);
});

test('history lasts 30 days from when an item left the stock', async () => {
  const [kept, used, deleted] = [
    await core.put(),
    await core.put(),
    await core.put(),
  ];
  core.passTime(100 * DAY);
  await core.stock.take(used.id, 'use', 200);
  await core.stock.delete(deleted.id);
  const remaining = async (): Promise<unknown[]> => {
    await core.stock.purgeHistory();
    const items = await Promise.all(
      [kept, used, deleted].map(({id}) => core.stock.item(id)),
    );
    return items.map(item => item?.status);
  };

  core.passTime(30 * DAY);
  expect(await remaining()).toEqual(['active', 'depleted', 'deleted']);
  expect(await core.stock.recentlyDepleted()).toHaveLength(1);
  core.passTime(1);
  expect(await core.stock.recentlyDepleted()).toEqual([]);
  expect(await remaining()).toEqual(['active', undefined, undefined]);
});

describe('places', () => {
  test('a new one comes last, and can be renamed', async () => {
    const {id} = await core.stock.addPlace(' 김치냉장고 ');
    await core.stock.renamePlace(id, '김치 냉장고');
    expect(core.store.get().places.slice(4)).toMatchObject([
      {id, name: '김치 냉장고', builtIn: false},
    ]);
  });

  test.each<[string, RefusalReason]>([
    [' ', 'placeNameInvalid'],
    ['가'.repeat(21), 'placeNameInvalid'],
    ['냉 장고', 'placeNameTaken'],
    ['FRIDGE', 'placeNameTaken'],
  ])('the name "%s" is refused', async (name, reason) => {
    await expectRefusal(core.stock.addPlace(name), reason);
    await expectRefusal(core.stock.renamePlace('pantry', name), reason);
  });

  test('only an empty one can be deleted, and history keeps its name', async () => {
    const place = await core.stock.addPlace('베란다');
    const {id} = await core.put({placeId: place.id});
    await expectRefusal(core.stock.deletePlace(place.id), 'placeInUse');
    await core.stock.take(id, 'use', 200);
    await core.stock.deletePlace(place.id);

    expect(core.store.get().places).toContainEqual({...place, deleted: true});
    await expectRefusal(core.put({placeId: place.id}), 'placeMissing');
    expect((await core.stock.addPlace('베란다')).id).not.toBe(place.id);
  });
});

import {fireEvent, screen} from '@testing-library/react-native';
import {MAX_ACTIVE_ITEMS} from '../../constants/limits';
import {
  type InventoryApp,
  openInventory,
  rowNames,
} from '../../testing/inventoryScreens';
import type {ItemFields} from '../../types/stock';

async function startAdding(
  lots: Partial<ItemFields>[] = [],
): Promise<InventoryApp> {
  const inventory = await openInventory(lots);
  await inventory.tap('Add item');
  await inventory.type('form-name', '두부');
  return inventory;
}

async function startEditing(
  lot: Partial<ItemFields> = {},
): Promise<InventoryApp> {
  const inventory = await openInventory([lot]);
  await inventory.tapId('item-row');
  await inventory.tapId('item-edit');
  return inventory;
}

const alerts = (): unknown[] =>
  screen.queryAllByRole('alert').map(({children}) => children[0]);

describe('adding', () => {
  test('saves every field as people type it', async () => {
    const {type, pick, choose, tapId, items} = await startAdding();
    await type('form-name', '  국산  두부 ');
    await type('form-quantity', '1,000');
    await choose('g');
    await pick('form-place', 'Freezer');
    await pick('form-date-kind', 'Use by');
    await type('form-date', '29.3.5');
    expect(screen.getByText('Mon, Mar 5, 2029')).toBeVisible();
    await type('form-memo', '찌개용');
    await tapId('form-save');
    expect(rowNames()).toEqual(['국산 두부']);
    expect(items()).toMatchObject([
      {
        quantity: 100_000,
        unit: 'g',
        placeId: 'freezer',
        dateKind: 'useBy',
        date: '2029-03-05',
        dateEstimated: false,
        memo: '찌개용',
      },
    ]);
  });

  test('says what is wrong beside each field, until it is put right', async () => {
    const {type, tapId, items} = await startAdding();
    await type('form-name', ' ');
    await type('form-quantity', '0');
    await type('form-unit', '');
    await type('form-date', '2027-02-30');
    await type('form-memo', '가'.repeat(201));
    expect(alerts()).toEqual([]);
    await tapId('form-save');
    expect(alerts()).toEqual([
      'Enter a name.',
      'Enter a quantity from 0.01 to 9999.99.',
      'Enter a unit of up to 10 characters.',
      'Enter a real date, such as 2027-03-15.',
      'A memo can have up to 200 characters.',
    ]);
    await type('form-name', '두부');
    await type('form-quantity', '1.234');
    await type('form-unit', '모');
    await type('form-date', '');
    await type('form-memo', '');
    expect(alerts()).toEqual([
      'Enter a number with up to 2 decimals.',
      'Enter a date, or choose “No date”.',
    ]);
    expect(items()).toEqual([]);
  });

  test('takes name, unit and place from an earlier item', async () => {
    const {type, tap, tapId, items} = await startAdding([
      {name: '닭가슴살', unit: '팩', placeId: 'freezer'},
    ]);
    await type('form-name', 'ㄷㄱ');
    await tap('닭가슴살');
    await tapId('form-save');
    expect(items()[1]).toMatchObject({
      name: '닭가슴살',
      unit: '팩',
      placeId: 'freezer',
    });
  });

  test('makes a new place, and does not take 김치냉장고 for 냉장고', async () => {
    const {app, tap, tapId, pick, items} = await startAdding();
    await tap('New place');
    await app.perform(() =>
      fireEvent.changeText(screen.getByLabelText('Place name'), '김치냉장고'),
    );
    await tapId('dialog-confirm');
    await pick('form-place', 'Fridge');
    await pick('form-place', '김치냉장고');
    await tapId('form-save');
    expect(items()[0]?.placeId).not.toBe('fridge');
    expect(screen.getByRole('radio', {name: '김치냉장고 1'})).toBeVisible();
  });

  test.each([
    ['+3 days', '2026-03-13'],
    ['+1 week', '2026-03-17'],
    ['+1 month', '2026-04-10'],
  ])('%s is a check date on %s', async (shortcut, date) => {
    const {tap, tapId, items} = await startAdding();
    await tap(shortcut);
    await tapId('form-save');
    expect(items()).toMatchObject([
      {date, dateKind: 'checkBy', dateEstimated: false},
    ]);
  });

  test('keeps what was typed when the write fails, and saves once', async () => {
    const {app, tapId, items} = await startAdding();
    app.sqlite.failOn(/INSERT INTO items/);
    await tapId('form-save');
    expect(alerts()).toEqual([expect.stringMatching(/^Couldn't save/)]);
    app.sqlite.failOn(null);
    const save = screen.getByTestId('form-save');
    await app.perform(() =>
      [save, save].forEach(button => fireEvent.press(button)),
    );
    expect(items()).toMatchObject([{name: '두부'}]);
  });

  test('is refused at the limit', async () => {
    const {tapId} = await startAdding(Array(MAX_ACTIVE_ITEMS).fill({}));
    await tapId('form-save');
    expect(alerts()).toEqual([expect.stringMatching(/^Active item limit/)]);
  });
});

describe('editing', () => {
  const ESTIMATED = {date: '2026-03-11', dateEstimated: true};

  test('saves only what changed, so used stock does not come back', async () => {
    const {app, type, tapId, items} = await startEditing(ESTIMATED);
    await app.perform(() =>
      app.services.stock.take(items()[0]!.id, 'use', 100),
    );
    await type('form-quantity', ' 2.0 ');
    await type('form-memo', '선물');
    await tapId('form-save');
    expect(items()).toMatchObject([
      {quantity: 100, memo: '선물', ...ESTIMATED},
    ]);
  });

  test('says so when the item ran out meanwhile', async () => {
    const {app, type, tapId, items} = await startEditing();
    await app.perform(() =>
      app.services.stock.take(items()[0]!.id, 'use', 200),
    );
    await type('form-memo', '선물');
    await tapId('form-save');
    expect(alerts()).toEqual(['This item is no longer in stock.']);
    expect(items()).toEqual([]);
  });

  test.each([
    ['Wed, Mar 11', '2026-03-11'],
    ['Mon, Mar 9', '2026-03-09'],
  ])('picking %s on the calendar is no estimate', async (label, date) => {
    const {tap, choose, tapId, items} = await startEditing(ESTIMATED);
    await tap('Calendar');
    await tap('Next month');
    expect(screen.getByText('April 2026')).toBeVisible();
    await tap('Previous month');
    expect(screen.getByRole('radio', {name: 'Wed, Mar 11'})).toBeChecked();
    await choose(label);
    await tapId('form-save');
    expect(items()).toMatchObject([{date, dateEstimated: false}]);
  });

  test('"No date" removes the date', async () => {
    const {pick, tapId, items} = await startEditing(ESTIMATED);
    await pick('form-date-kind', 'No date');
    await tapId('form-save');
    expect(items()).toMatchObject([
      {date: null, dateKind: 'none', dateEstimated: false},
    ]);
  });

  test('to 0 asks first', async () => {
    const {type, tap, tapId, items} = await startEditing();
    await type('form-quantity', '0');
    await tapId('form-save');
    await tap('Cancel');
    expect(items()).toHaveLength(1);
    await tapId('form-save');
    await tap('Mark used up');
    expect(screen.getByText(/^Used up — /)).toBeVisible();
  });

  test('asks before leaving only when something would be lost', async () => {
    const {type, tap, tapId, goBack, items} = await startEditing();
    await tap('Cancel');
    await tapId('item-edit');
    await type('form-memo', '선물');
    await goBack();
    await tap('Keep editing');
    await tap('Cancel');
    await tap('Leave');
    expect(screen.queryByTestId('form-save')).toBeNull();
    expect(items()).toMatchObject([{memo: ''}]);
  });
});

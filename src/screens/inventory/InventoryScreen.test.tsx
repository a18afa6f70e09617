import {screen, within} from '@testing-library/react-native';
import {itemFields} from '../../testing/core';
import {openInventory, rowNames, rowOf} from '../../testing/inventoryScreens';

const SEARCH = 'inventory-search';
const STOCK = [
  {name: '순두부', date: '2026-03-11', dateEstimated: true},
  {name: '두부', date: '2026-03-20', memo: '된장찌개용'},
  {name: '계란', date: '2026-03-13'},
  {name: '만두', placeId: 'freezer', quantity: 999_999, unit: 'g'},
];

describe('a row', () => {
  test('says its quantity, place and days in words', async () => {
    await openInventory(STOCK);
    expect(rowOf('순두부')).toHaveTextContent(
      '순두부2개Fridge · Wed, Mar 11Tomorrow · est.',
    );
    expect(rowOf('만두')).toHaveTextContent('만두9999.99gFreezer');
  });

  test('follows midnight, and changes made elsewhere, at once', async () => {
    const {app} = await openInventory(STOCK, {now: '2026-03-11T23:59'});
    expect(rowOf('순두부')).toHaveTextContent(/Today/);
    await app.pass(60_000);
    expect(rowOf('순두부')).toHaveTextContent(/1 day overdue/);
    await app.perform(() => app.services.stock.add(itemFields({name: '배'})));
    expect(rowNames()).toContain('배');
  });
});

describe('search', () => {
  test('ranks and highlights as a word is composed', async () => {
    const {type, tap} = await openInventory(STOCK);
    for (const query of ['둡', '두부', 'ㄷㅂ']) {
      await type(SEARCH, query);
      expect(rowNames()).toEqual(['두부', '순두부']);
      expect(
        within(rowOf('순두부')).getByTestId('search-match'),
      ).toHaveTextContent('두부');
    }
    await tap('Clear search');
    expect(rowNames()).toHaveLength(4);
  });

  test('shows the part of a memo that matched', async () => {
    const memo = '엄마가 지난 주말에 보내 주신 것, 찌개용';
    const {type} = await openInventory([{name: '김치', memo}]);
    await type(SEARCH, '찌개');
    expect(rowOf('김치')).toHaveTextContent(/….*주신 것, 찌개용$/);
  });

  test('keeps its rows while a keypad passes through other syllables', async () => {
    const {app, type} = await openInventory(STOCK);
    for (const query of ['ㅁ', '미', '마', '만']) {
      await type(SEARCH, query);
      expect(rowNames()).toEqual(['만두']);
    }
    await type(SEARCH, '만화');
    await app.pass(1000);
    expect(screen.getByText('Nothing matches “만화”.')).toBeVisible();
  });

  test('reaches every match once typing pauses', async () => {
    const lots = Array.from({length: 12}, (_, n) => ({name: `우유 ${n}`}));
    const {app, type} = await openInventory(lots);
    await type(SEARCH, '우유');
    await app.pass(1000);
    expect(screen.getByTestId('item-list').props.data).toHaveLength(12);
  });

  test.each(['달걀', '게란'])('offers a near name for %s', async query => {
    const {type, tap} = await openInventory(STOCK);
    await type(SEARCH, query);
    await tap('계란');
    expect(rowNames()).toEqual(['계란']);
  });

  test('with no match adds that name, in the chosen place', async () => {
    const {type, tap, tapId, choose, items} = await openInventory(STOCK);
    await choose(/^Pantry/);
    await type(SEARCH, ' 참기름 ');
    await tap('Add “참기름”');
    await tapId('form-save');
    expect(rowNames()).toEqual(['참기름']);
    expect(items().at(-1)).toMatchObject({
      placeId: 'pantry',
      quantity: 100,
      unit: '개',
    });
  });

  test('follows a rename, and survives the edit', async () => {
    const {app, type, tapId, tap, choose, goBack} = await openInventory([
      {name: '방울 토마토'},
      {name: '방울양배추'},
    ]);
    await choose(/^Fridge/);
    await type(SEARCH, '방울');
    await app.press(rowOf('방울 토마토'));
    await tapId('item-edit');
    await type('form-name', '대추토마토');
    await tapId('form-save');
    await goBack();
    expect(rowNames()).toEqual(['방울양배추']);
    expect(screen.getByRole('radio', {name: 'Fridge 1'})).toBeChecked();
    await tap('Clear search');
    await type(SEARCH, '대추 토마토');
    expect(rowNames()).toEqual(['대추토마토']);
  });
});

describe('places', () => {
  test('count their matches, and lead to matches elsewhere', async () => {
    const {type, tap, choose} = await openInventory(STOCK);
    await choose('Freezer 1');
    expect(rowNames()).toEqual(['만두']);
    await type(SEARCH, '두부');
    expect(screen.getByRole('radio', {name: 'Fridge 2'})).toBeVisible();
    expect(screen.getByText('No match in Freezer.')).toBeVisible();
    await tap('Show 2 in other places');
    expect(rowNames()).toEqual(['두부', '순두부']);
  });

  test('fall back to all when the chosen one is deleted', async () => {
    const {app, choose} = await openInventory(STOCK);
    await choose('Bathroom 0');
    expect(screen.getByText('Nothing in Bathroom yet.')).toBeVisible();
    await app.perform(() => app.services.stock.deletePlace('bathroom'));
    expect(screen.getByRole('radio', {name: 'All 4'})).toBeChecked();
  });
});

test('the sort is remembered', async () => {
  const {app, choose} = await openInventory(STOCK);
  expect(rowNames()).toEqual(['순두부', '계란', '두부', '만두']);
  await choose('Recently added');
  expect(rowNames()).toEqual(['만두', '계란', '두부', '순두부']);
  await choose('Name');
  await app.relaunch();
  expect(rowNames()).toEqual(['계란', '두부', '만두', '순두부']);
});

test('an empty inventory leads to the chat', async () => {
  const {tap} = await openInventory([]);
  await tap('Open Chat');
  expect(screen.getByTestId('tab-chat')).toBeSelected();
});

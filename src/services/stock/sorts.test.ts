import {sampleItem} from '../../testing/sampleItem';
import type {ItemSort} from '../../types/inventory';
import type {Item} from '../../types/stock';
import {sortItems} from './sorts';

function order(sort: ItemSort, items: Partial<Item>[]): string[] {
  return sortItems(items.map(sampleItem), sort).map(({name}) => name);
}

describe('sortItems', () => {
  it('puts the earliest date first and undated items last', () => {
    expect(
      order('date', [
        {name: '소금', date: null},
        {name: '두부', date: '2026-03-20'},
        {name: '우유', date: '2026-03-09'},
      ]),
    ).toEqual(['우유', '두부', '소금']);
  });

  it('orders names as a Korean dictionary does', () => {
    const names = [
      '2분 카레',
      '17차',
      '가지',
      '간장',
      '깻잎',
      '대파',
      '대 파김치',
      'Äpfel',
      'banana',
      'CJ 햇반',
    ];
    expect(order('name', names.map(name => ({name})).reverse())).toEqual(names);
  });

  it('puts the latest addition first, also within one message', () => {
    expect(
      order('recent', [
        {name: '우유', createdAt: 2},
        {name: '두부', createdAt: 2},
        {name: '소금', createdAt: 1},
      ]),
    ).toEqual(['두부', '우유', '소금']);
  });
});

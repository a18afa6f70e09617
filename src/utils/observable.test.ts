import {createCell} from './observable';

test('a listener sees each new value until it unsubscribes', () => {
  const cell = createCell(0);
  const seen: number[] = [];
  const unsubscribe = cell.subscribe(() => seen.push(cell.get()));
  cell.set(1);
  unsubscribe();
  cell.set(2);
  expect([seen, cell.get()]).toEqual([[1], 2]);
});

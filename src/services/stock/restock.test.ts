import {restockFields} from './restock';
import {tidyFields} from './validation';

const pork = {name: '삼겹살', unit: 'g', placeId: 'fridge'};

test('a lot bought in kg and used up in g comes back as it was bought', () => {
  const usage = [
    {kind: 'use', quantity: 70000, unit: 'g', undoneAt: null},
    {kind: 'add', quantity: 100, unit: 'kg', undoneAt: null},
  ];
  expect(restockFields(pork, usage)).toMatchObject({quantity: 100, unit: 'kg'});
});

test.each([
  ['KG', 'kg'],
  [' mL', 'ml'],
  ['l', 'L'],
  ['Box', 'Box'],
])('the unit "%s" is stored as "%s"', (unit, stored) => {
  expect(tidyFields({...restockFields(pork, []), unit}).unit).toBe(stored);
});

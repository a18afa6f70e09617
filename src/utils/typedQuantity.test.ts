import {readQuantity} from './typedQuantity';

describe('readQuantity', () => {
  it.each([
    [' 2 ', 200],
    ['1,000', 100_000],
    ['9,999.99', 999_999],
    ['0.5', 50],
    ['.5', 50],
    ['0,5', 50],
    ['2.', 200],
    ['1.500', 150],
    ['1.15', 115],
    ['１２', 1200],
    ['1/2', 50],
    ['1 1/2', 150],
    ['1½', 150],
    ['반', 50],
    ['반 개', 50],
    ['3개', 300],
    ['0', 0],
  ])('reads %j', (typed, hundredths) => {
    expect(readQuantity(typed, '개')).toBe(hundredths);
  });

  it('takes the unit in any case or width', () => {
    expect(readQuantity('1.5 l', 'L')).toBe(150);
    expect(readQuantity('500㎖', 'ml')).toBe(50_000);
  });

  it.each([
    '',
    ' ',
    '.',
    '-1',
    '1e3',
    '0x10',
    '1.234',
    '1,0000',
    '1.2.3',
    '1 2',
    '1/0',
    '1kg',
    'g',
  ])('does not guess at %j', typed => {
    expect(readQuantity(typed, 'g')).toBeNull();
  });
});

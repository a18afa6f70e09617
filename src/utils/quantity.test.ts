import {fromHundredths, quantityLabel, toHundredths} from './quantity';

test('every quantity survives being shown as a decimal and read back', () => {
  const changed: number[] = [];
  for (let quantity = 0; quantity <= 999_999; quantity += 7) {
    if (toHundredths(fromHundredths(quantity)) !== quantity) {
      changed.push(quantity);
    }
  }
  expect(changed).toEqual([]);
});

test.each([
  [200, '개', '2개'],
  [50, '모', '0.5모'],
  [7, 'kg', '0.07kg'],
  [999_999, 'g', '9999.99g'],
])('%d hundredths of a %s read %s', (quantity, unit, label) => {
  expect(quantityLabel(quantity, unit)).toBe(label);
});

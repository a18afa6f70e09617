import {firstAmount, stepDown, stepFor, stepUp} from './steps';

describe('stepper steps', () => {
  it.each([
    [3000, '개', 100, 100],
    [100, '모', 25, 100],
    [50, '모', 25, 50],
    [60_000, 'g', 5000, 5000],
    [100_000, 'mL', 5000, 5000],
    [150, 'L', 10, 10],
    [1000, 'kg', 50, 50],
    [999_999, 'g', 50_000, 50_000],
  ])('%i hundredths of %s step by %i from %i', (left, unit, step, first) => {
    expect(stepFor(left, unit)).toBe(step);
    expect(firstAmount(left, unit)).toBe(first);
  });

  it('goes to round amounts, within what remains and above 0', () => {
    expect(stepUp(130, 100, 250)).toBe(200);
    expect(stepUp(200, 100, 250)).toBe(250);
    expect(stepUp(250, 100, 250)).toBe(250);
    expect(stepDown(250, 100)).toBe(200);
    expect(stepDown(100, 100)).toBe(100);
  });
});

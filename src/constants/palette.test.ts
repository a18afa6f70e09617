import {type Palette, PALETTES} from './palette';

type Colour = keyof Palette;

const GROUNDS: Colour[] = ['background', 'card', 'dialog', 'input'];

const GROUNDS_OF_INK: [Colour, Colour[]][] = [
  ['text', [...GROUNDS, 'blueTint', 'redTint', 'amberTint', 'greenTint']],
  ['secondary', [...GROUNDS, 'blueTint']],
  ['blue', [...GROUNDS, 'blueTint']],
  ['red', [...GROUNDS, 'redTint']],
  ['amber', [...GROUNDS, 'amberTint']],
  ['green', [...GROUNDS, 'greenTint']],
  ['onFill', ['primary', 'redFill', 'greenFill', 'snackbar']],
  ['snackbarAction', ['snackbar']],
];

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  test.each(GROUNDS_OF_INK)('%s keeps a contrast of 4.5', (ink, grounds) => {
    expect(
      grounds.filter(ground => contrast(palette[ink], palette[ground]) < 4.5),
    ).toEqual([]);
  });
});

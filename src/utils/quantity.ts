import type {Hundredths} from '../types/stock';

export function toHundredths(value: number): Hundredths {
  return Math.round(value * 100);
}

export const ONE: Hundredths = toHundredths(1);

export function fromHundredths(quantity: Hundredths): number {
  return quantity / 100;
}

/** `2개`, `0.5모`, `600g`. */
export function quantityLabel(quantity: Hundredths, unit: string): string {
  return `${fromHundredths(quantity)}${unit}`;
}

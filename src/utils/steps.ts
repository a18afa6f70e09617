import {measureNamed} from '../constants/units';
import type {Hundredths} from '../types/stock';
import {ONE, toHundredths} from './quantity';

const MOST_TAPS = 20;
const MEASURE_STEPS = [0.1, 0.5, 1, 5, 10, 50, 100, 500].map(toHundredths);

/**
 * Things that are counted go one at a time. A weight or volume goes by the
 * smallest round step that crosses what remains in twenty taps.
 */
export function stepFor(remaining: Hundredths, unit: string): Hundredths {
  if (measureNamed(unit)) {
    return MEASURE_STEPS.find(step => remaining <= step * MOST_TAPS) ?? ONE;
  }
  return remaining > ONE ? ONE : toHundredths(0.25);
}

/** One step, but a whole piece where the step is a part of the last one. */
export function firstAmount(remaining: Hundredths, unit: string): Hundredths {
  const usual = measureNamed(unit) ? stepFor(remaining, unit) : ONE;
  return remaining < ONE ? remaining : Math.min(usual, remaining);
}

/** The next multiple of the step, and never more than remains. */
export function stepUp(
  amount: Hundredths,
  step: Hundredths,
  remaining: Hundredths,
): Hundredths {
  return Math.min((Math.floor(amount / step) + 1) * step, remaining);
}

/** The multiple of the step below, or `amount` itself when that would be 0. */
export function stepDown(amount: Hundredths, step: Hundredths): Hundredths {
  return amount > step ? (Math.ceil(amount / step) - 1) * step : amount;
}

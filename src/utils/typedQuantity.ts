import type {Hundredths} from '../types/stock';
import {normalizeName, tidyName} from './names';
import {toHundredths} from './quantity';

const THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
/** Some regions' number pads have a comma in place of the point. */
const DECIMAL = /^(\d+\.?|\d*\.\d\d?0*|\d*,\d\d?)$/;
const FRACTION = /^(?:(\d+) )?(\d+) ?[/⁄] ?([1-9]\d*)$/;
const HALF = /^(반|절반|half)$/;

function withoutUnit(text: string, unit: string): string {
  const suffix = normalizeName(unit.normalize('NFKC'));
  const hasUnit = /^\D/.test(suffix) && text.endsWith(suffix);
  return hasUnit ? text.slice(0, -suffix.length).trim() : text;
}

/**
 * Reads `2`, `1,000`, `.5`, `1 1/2` or `반`, with or without the unit after
 * it. Null for anything else, a third decimal included.
 */
export function readQuantity(typed: string, unit: string): Hundredths | null {
  const plain = tidyName(typed.replace(/[¼-¾⅓⅔]/, ' $&').normalize('NFKC'));
  const text = withoutUnit(plain.toLowerCase(), unit);
  const digits = THOUSANDS.test(text) ? text.replace(/,/g, '') : text;
  if (DECIMAL.test(digits)) {
    return toHundredths(Number(digits.replace(',', '.')));
  }
  const [, whole = 0, above, below] = FRACTION.exec(text) ?? [];
  if (below) {
    return toHundredths(Number(whole) + Number(above) / Number(below));
  }
  return HALF.test(text) ? toHundredths(0.5) : null;
}

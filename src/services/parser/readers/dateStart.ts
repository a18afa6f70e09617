import {matchAt} from '../wordList';
import {DATE_OPENERS, LENGTH_UNITS} from '../words/calendar';
import {isDigitAt, NUMERAL_INITIALS, readNumbers} from './number';

export const DATE_INITIALS = NUMERAL_INITIALS + DATE_OPENERS.initials();

const NUMERIC_DATE = /\d+ ?[-./] ?\d|\d{4}/y;

/** A quick test that spares most words the whole grammar of dates. */
export function mayStartDate(text: string, start: number): boolean {
  return (
    DATE_OPENERS.at(text, start) !== undefined ||
    (isDigitAt(text, start) &&
      matchAt(NUMERIC_DATE, text, start) !== undefined) ||
    readNumbers(text, start).some(
      ({end}) =>
        LENGTH_UNITS.at(text, end) || /^ ?월/.test(text.slice(end, end + 2)),
    )
  );
}

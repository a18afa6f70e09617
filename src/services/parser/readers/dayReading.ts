import type {Day} from '../../../types/time';
import type {DateToken} from '../tokens';

export interface DayReading extends Pick<
  DateToken,
  'shape' | 'hasMonthAndDay'
> {
  end: number;
  /** Null when the calendar has no such day. */
  day: Day | null;
  hasYear: boolean;
}

export function dayReading(
  end: number,
  day: Day | null,
  shape: DayReading['shape'] = 'day',
): DayReading {
  return {end, day, shape, hasYear: false, hasMonthAndDay: false};
}

/** The same day, said in more words or to another purpose. */
export function retold(
  {day, hasYear, hasMonthAndDay}: DayReading,
  end: number,
  shape: DayReading['shape'],
): DayReading {
  return {end, day, shape, hasYear, hasMonthAndDay};
}

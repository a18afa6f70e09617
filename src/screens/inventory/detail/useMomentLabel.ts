import moment from 'moment';
import {useText} from '../../../context/LanguageContext';
import {useToday} from '../../../context/TodayContext';
import type {Instant} from '../../../types/time';
import {dayOf} from '../../../utils/days';
import {dayLabel} from '../../../utils/labels';

/** Names an instant by its day and time. */
export function useMomentLabel(): (time: Instant) => string {
  const text = useText();
  const today = useToday();
  return time =>
    `${dayLabel(dayOf(time), today, text)} ${moment(time).format('HH:mm')}`;
}

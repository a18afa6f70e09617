import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import type {Day} from '../../types/time';
import {daysUntil} from '../../utils/days';
import {dayLabel} from '../../utils/labels';

export function DaySeparator({day}: {day: Day}): ReactElement {
  const text = useText();
  const today = useToday();
  const recent = text.chat.recentDays[daysUntil(today, day)];
  const date = dayLabel(day, today, text);
  return (
    <AppText size="caption" ink="secondary" role="heading" style={styles.day}>
      {recent ? `${recent} · ${date}` : date}
    </AppText>
  );
}

const styles = StyleSheet.create({
  day: {marginTop: SPACE.lg, marginBottom: SPACE.sm, textAlign: 'center'},
});

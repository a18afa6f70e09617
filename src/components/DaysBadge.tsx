import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../constants/layout';
import type {Ink, Palette} from '../constants/palette';
import {useText} from '../context/LanguageContext';
import {usePalette} from '../context/LookContext';
import {useToday} from '../context/TodayContext';
import type {Day} from '../types/time';
import {daysUntil} from '../utils/days';
import {AppText} from './AppText';

const RED_DAYS = 1;
const AMBER_DAYS = 3;

interface Props {
  date: Day;
  estimated?: boolean;
}

function coloursFor(days: number): {ink: Ink; ground: keyof Palette} {
  if (days <= RED_DAYS) {
    return {ink: 'red', ground: 'redTint'};
  }
  return days <= AMBER_DAYS
    ? {ink: 'amber', ground: 'amberTint'}
    : {ink: 'secondary', ground: 'input'};
}

export function DaysBadge({date, estimated = false}: Props): ReactElement {
  const {common} = useText();
  const days = daysUntil(date, useToday());
  const {ink, ground} = coloursFor(days);
  const backgroundColor = usePalette()[ground];
  const label = common.daysLeft(days);
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      <AppText size="caption" bold ink={ink}>
        {estimated ? common.estimated(label) : label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs / 2,
    borderRadius: RADIUS.pill,
  },
});

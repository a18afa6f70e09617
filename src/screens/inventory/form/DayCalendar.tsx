import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {Touchable} from '../../../components/Touchable';
import {RADIUS, SPACE, TOUCH_TARGET} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import {paletteStyles} from '../../../context/LookContext';
import {useToday} from '../../../context/TodayContext';
import type {Day} from '../../../types/time';
import {dayMoment} from '../../../utils/days';
import {dayLabel} from '../../../utils/labels';

/** Seven columns cannot widen with the text. */
const LARGEST_FONT_SCALE = 1.5;

const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

interface HeaderProps {
  month: {toString(format: string): string};
  addMonth: (count: number) => void;
}

/** The library's own header and days speak English, and read the system's clock. */
function MonthHeader({month, addMonth}: HeaderProps): ReactElement {
  const {item, stock} = useText();
  const first = dayMoment(month.toString('yyyy-MM-01'));
  return (
    <>
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          ink="blue"
          label={item.form.previousMonth}
          onPress={() => addMonth(-1)}
        />
        <AppText bold aria-live="polite" style={layout.column}>
          {first.format(item.form.monthFormat)}
        </AppText>
        <IconButton
          icon="chevron-right"
          ink="blue"
          label={item.form.nextMonth}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={layout.row}>
        {stock.weekdays.map(weekday => (
          <AppText
            key={weekday}
            size="caption"
            ink="secondary"
            style={layout.column}>
            {weekday[0]}
          </AppText>
        ))}
      </View>
    </>
  );
}

interface DayProps {
  date?: DateData;
  marking?: {selected?: boolean};
  onPress?: (date?: DateData) => void;
}

function DayCell({date, marking, onPress}: DayProps): ReactElement {
  const styles = useStyles();
  const text = useText();
  const today = useToday();
  const day = date?.dateString ?? today;
  const selected = marking?.selected ?? false;
  const restingInk = day < today ? 'secondary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={dayLabel(day, today, text)}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        day === today && styles.today,
        selected && styles.selected,
      ]}>
      <AppText
        size="detail"
        bold={selected || day === today}
        ink={selected ? 'onFill' : restingInk}
        maxFontSizeMultiplier={LARGEST_FONT_SCALE}>
        {date?.day}
      </AppText>
    </Touchable>
  );
}

interface Props {
  selected: Day | null;
  onPick: (day: Day) => void;
}

export function DayCalendar({selected, onPick}: Props): ReactElement {
  const today = useToday();
  return (
    <Calendar
      hideExtraDays
      initialDate={selected ?? today}
      markedDates={selected ? {[selected]: {selected: true}} : {}}
      onDayPress={({dateString}) => onPick(dateString)}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      theme={THEME}
      style={layout.calendar}
    />
  );
}

const layout = StyleSheet.create({
  // Room for six weeks, so that the arrows stay under the finger.
  calendar: {
    minHeight: 7 * TOUCH_TARGET + SPACE.xl,
    marginHorizontal: -SPACE.md,
    paddingLeft: 0,
    paddingRight: 0,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  column: {flex: 1, textAlign: 'center'},
});

const useStyles = paletteStyles(palette => ({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 0,
    borderRadius: RADIUS.card,
  },
  today: {backgroundColor: palette.blueTint},
  selected: {backgroundColor: palette.primary},
}));

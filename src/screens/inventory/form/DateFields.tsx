import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {DaysBadge} from '../../../components/DaysBadge';
import {TextField} from '../../../components/TextField';
import {SPACE} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import {useToday} from '../../../context/TodayContext';
import type {DateKind} from '../../../types/stock';
import {addDays, addMonths} from '../../../utils/days';
import {dayLabel} from '../../../utils/labels';
import {readDay} from '../../../utils/typedDay';
import {ChipStrip} from './ChipStrip';
import {DayCalendar} from './DayCalendar';
import {PickerField} from './PickerField';
import type {Draft} from './useDraft';

const DATE_KINDS: readonly DateKind[] = ['none', 'useBy', 'sellBy', 'checkBy'];

interface Props {
  draft: Draft;
  onCalendarShown: () => void;
}

export function DateFields({draft, onCalendarShown}: Props): ReactElement {
  const text = useText();
  const {fields, form} = text.item;
  const today = useToday();
  const [calendarOpen, setCalendarOpen] = useState(false);
  const {date, dateKind, dateEstimated} = draft.values;
  const day = readDay(date, today);
  const shortcuts = [
    {label: form.shortcuts.days, day: addDays(today, 3)},
    {label: form.shortcuts.week, day: addDays(today, 7)},
    {label: form.shortcuts.month, day: addMonths(today, 1)},
  ];

  function changeDate(typed: string): void {
    const needsKind = dateKind === 'none' && typed.trim() !== '';
    draft.change({
      date: typed,
      dateKind: needsKind ? 'checkBy' : dateKind,
      dateEstimated: false,
    });
  }

  function changeKind(kind: DateKind): void {
    if (kind === 'none') {
      draft.fill('date', '');
    }
    draft.change({dateKind: kind});
    setCalendarOpen(kind !== 'none' && day === null);
  }

  function pick(picked: string): void {
    draft.fill('date', picked);
    setCalendarOpen(false);
  }

  return (
    <>
      <PickerField
        testID="form-date-kind"
        icon="event-note"
        label={fields.dateKind}
        choices={DATE_KINDS.map(id => ({id, label: text.stock.dateKinds[id]}))}
        selectedId={dateKind}
        onChange={changeKind}
      />
      <View>
        <TextField
          {...draft.entryProps('date')}
          icon="event"
          placeholder={form.datePlaceholder}
          keyboardType="numbers-and-punctuation"
          onChangeText={changeDate}
        />
        {day && (
          <View style={styles.reading}>
            <AppText size="detail" ink="secondary">
              {dayLabel(day, today, text)}
            </AppText>
            <DaysBadge date={day} estimated={dateEstimated} />
          </View>
        )}
        <ChipStrip>
          <Chip
            icon={calendarOpen ? 'expand-less' : 'calendar-month'}
            label={form.calendar}
            aria-expanded={calendarOpen}
            onPress={() => {
              Keyboard.dismiss();
              setCalendarOpen(!calendarOpen);
            }}
          />
          {shortcuts.map(shortcut => (
            <Chip
              key={shortcut.label}
              label={shortcut.label}
              onPress={() => pick(shortcut.day)}
            />
          ))}
        </ChipStrip>
        {calendarOpen && (
          <View onLayout={onCalendarShown}>
            <DayCalendar selected={day} onPick={pick} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    marginTop: SPACE.sm,
  },
});

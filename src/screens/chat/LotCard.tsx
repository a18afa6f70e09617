import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {DaysBadge} from '../../components/DaysBadge';
import {Touchable} from '../../components/Touchable';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {useStore} from '../../context/ServicesContext';
import {useToday} from '../../context/TodayContext';
import {useActiveItem} from '../../context/useActiveItem';
import type {ChatMessage, LotView} from '../../types/chat';
import {daysUntil} from '../../utils/days';
import {missesReminder} from '../../utils/reminders';
import {useChatActions} from './ChatActions';
import {cardLabel, lotFacts} from './lotFacts';
import {LotSummary, type Remark} from './LotSummary';

interface Props {
  message: ChatMessage;
  lot: LotView;
  /** What the message did to the lot. An answer's lots have none. */
  change?: {before: LotView | null; removed: boolean; notes: string[]};
}

/** A lot as its message showed it, with a word on what has become of it. */
export function LotCard({message, lot, change}: Props): ReactElement {
  const text = useText();
  const today = useToday();
  const {openItem, report} = useChatActions();
  const item = useActiveItem(lot.itemId);
  const before = change?.before ?? null;
  const facts = lotFacts(lot, before, today, text);

  // Once the date has been changed, this card no longer speaks for it.
  const liveDate = item?.date === lot.date ? lot.date : null;
  const dateIsNews = change !== undefined && before?.date !== lot.date;
  const leadDays = useStore(({settings}) => settings.leadDays);
  const reminderHour = useStore(({settings}) => settings.reminderHour);
  const reminderMissed =
    dateIsNews &&
    missesReminder(
      {id: lot.itemId, date: liveDate},
      {leadDays, reminderHour},
      message.createdAt,
    );

  const remarks: Remark[] = [];
  if (lot.dateEstimated && item) {
    remarks.push({
      icon: 'info-outline',
      ink: 'amber',
      text: text.stock.estimate,
    });
  }
  if (reminderMissed) {
    remarks.push({
      icon: 'notifications-off',
      ink: 'secondary',
      text: text.alerts.reminderMissed,
    });
  }
  for (const note of change?.notes ?? []) {
    remarks.push({icon: 'info-outline', ink: 'secondary', text: note});
  }
  if (!item) {
    const {removed, usedUp, gone} = text.chat.marks;
    const left = lot.quantity === 0 ? usedUp : gone;
    remarks.push({
      icon: 'block',
      ink: 'secondary',
      text: change?.removed ? removed : left,
    });
  }

  return (
    <Touchable
      testID={change ? 'item-card' : 'item-answer'}
      aria-label={cardLabel(
        facts,
        liveDate && text.common.daysLeft(daysUntil(liveDate, today)),
        remarks.map(it => it.text),
      )}
      onPress={() => openItem(lot.itemId)}
      onLongPress={() => report(message)}
      style={styles.card}>
      <LotSummary
        facts={facts}
        opens
        faint={!item}
        badge={liveDate && <DaysBadge date={liveDate} />}
        remarks={remarks}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({card: {padding: SPACE.md}});

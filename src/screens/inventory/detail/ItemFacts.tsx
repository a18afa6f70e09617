import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {DaysBadge} from '../../../components/DaysBadge';
import {Divider} from '../../../components/Divider';
import {SPACE} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import {useToday} from '../../../context/TodayContext';
import {usePlaceLabel} from '../../../context/usePlaces';
import type {Item} from '../../../types/stock';
import {dayLabel} from '../../../utils/labels';
import {quantityLabel} from '../../../utils/quantity';
import {Fact} from './Fact';
import {useMomentLabel} from './useMomentLabel';

interface Props {
  item: Item;
  reminderMissed: boolean;
}

export function ItemFacts({item, reminderMissed}: Props): ReactElement {
  const text = useText();
  const {fields, detail} = text.item;
  const today = useToday();
  const momentLabel = useMomentLabel();
  const place = usePlaceLabel(item.placeId);
  const {date, status} = item;

  return (
    <>
      <View style={styles.summary}>
        <AppText size="title" bold role="heading">
          {item.name}
        </AppText>
        {status === 'active' ? (
          <View style={styles.state}>
            <AppText size="title" bold ink="blue" style={styles.quantity}>
              {quantityLabel(item.quantity, item.unit)}
            </AppText>
            {date && <DaysBadge date={date} estimated={item.dateEstimated} />}
          </View>
        ) : (
          <AppText ink="amber">{detail.gone[status]}</AppText>
        )}
      </View>
      <Divider />
      <Fact icon="kitchen" label={fields.place} value={place} />
      <Fact
        icon="event"
        label={date ? text.stock.dateKinds[item.dateKind] : fields.date}
        value={date ? dayLabel(date, today, text) : text.stock.dateKinds.none}>
        {item.dateEstimated && (
          <AppText size="detail" ink="amber">
            {text.stock.estimate}
          </AppText>
        )}
        {reminderMissed && (
          <AppText size="detail" ink="secondary">
            {text.alerts.reminderMissed}
          </AppText>
        )}
      </Fact>
      <Fact
        icon="notes"
        label={fields.memo}
        value={item.memo || detail.noMemo}
      />
      <AppText size="caption" ink="secondary">
        {`${fields.createdAt} ${momentLabel(item.createdAt)}\n`}
        {`${fields.updatedAt} ${momentLabel(item.updatedAt)}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACE.xs},
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  quantity: {flexShrink: 1},
});

import {Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {SPACE} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import type {UsageEvent} from '../../../types/stock';
import {quantityLabel} from '../../../utils/quantity';
import {useMomentLabel} from './useMomentLabel';

const LOOKS = {
  add: {sign: '+', ink: 'green'},
  use: {sign: '−', ink: 'blue'},
  discard: {sign: '−', ink: 'red'},
} as const;

function UsageRow({event}: {event: UsageEvent}): ReactElement {
  const {events, undone} = useText().item.detail;
  const time = useMomentLabel()(event.createdAt);
  const isUndone = event.undoneAt !== null;
  const {sign, ink} = LOOKS[event.kind];
  return (
    <View accessible testID="usage-row">
      <View style={styles.line}>
        <AppText ink={isUndone ? 'secondary' : 'text'}>
          {isUndone ? undone(events[event.kind]) : events[event.kind]}
        </AppText>
        <AppText
          bold
          ink={isUndone ? 'secondary' : ink}
          style={[styles.amount, isUndone && styles.struck]}>
          {sign + quantityLabel(event.quantity, event.unit)}
        </AppText>
      </View>
      <AppText size="detail" ink="secondary">
        {time}
      </AppText>
    </View>
  );
}

export function UsageHistory({
  usage,
}: {
  usage: readonly UsageEvent[];
}): ReactElement {
  const {detail} = useText().item;
  return (
    <Card style={styles.card}>
      <AppText bold role="heading">
        {detail.history}
      </AppText>
      {usage.length === 0 && (
        <AppText ink="secondary">{detail.noHistory}</AppText>
      )}
      {usage.map(event => (
        <Fragment key={event.id}>
          <Divider />
          <UsageRow event={event} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACE.md},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  amount: {flexShrink: 1},
  struck: {textDecorationLine: 'line-through'},
});

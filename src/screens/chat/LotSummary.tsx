import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {ICON_SIZE, SPACE} from '../../constants/layout';
import type {Ink} from '../../constants/palette';
import {TYPE} from '../../constants/typography';
import type {Fact, LotFacts} from './lotFacts';

export interface Remark {
  icon: IconName;
  ink: Ink;
  text: string;
}

interface Props {
  facts: LotFacts;
  /** For a lot that is not in stock: a draft, or one that has gone. */
  faint: boolean;
  badge?: ReactNode;
  remarks: Remark[];
}

function worded({value, was}: Fact, size: 'body' | 'detail'): ReactNode {
  return was === undefined ? (
    value
  ) : (
    <>
      <AppText size={size} ink="secondary">
        {was} →{' '}
      </AppText>
      <AppText size={size} ink="blue" bold>
        {value}
      </AppText>
    </>
  );
}

function Detail({icon, fact}: {icon: IconName; fact: Fact}): ReactElement {
  return (
    <View style={styles.detail}>
      <View style={styles.detailIcon}>
        <Icon name={icon} size="small" />
      </View>
      <AppText size="detail" ink="secondary" style={styles.shrinks}>
        {worded(fact, 'detail')}
      </AppText>
    </View>
  );
}

export function LotSummary({
  facts,
  faint,
  badge,
  remarks,
}: Props): ReactElement {
  const {name, quantity, place, date, memo} = facts;
  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <AppText bold ink={faint ? 'secondary' : 'text'} style={styles.shrinks}>
          {worded(name, 'body')}
        </AppText>
        {quantity && (
          <AppText
            bold
            ink={faint ? 'secondary' : 'blue'}
            style={styles.shrinks}>
            {worded(quantity, 'body')}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        <Detail icon="place" fact={place} />
        {badge}
      </View>
      {date && <Detail icon="event" fact={date} />}
      {memo && <Detail icon="notes" fact={memo} />}
      {remarks.map(({icon, ink, text}) => (
        <View key={text} style={styles.detail}>
          <Icon name={icon} size="small" ink={ink} />
          <AppText size="caption" ink={ink} style={styles.shrinks}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACE.xs},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  detail: {flexDirection: 'row', flexShrink: 1, gap: SPACE.xs},
  detailIcon: {paddingTop: (TYPE.detail.lineHeight - ICON_SIZE.small) / 2},
  shrinks: {flexShrink: 1},
});
